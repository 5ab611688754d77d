import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useStore } from 'react-redux';

import { showErrorToast } from '~/global/toast';
import { createEmptyPage } from '~/letters/document';
import { DEFAULT_THEME_IDS } from '~/letters/themes';
import { MAX_TITLE_LENGTH } from '~/letters/validation';
import { saveLetter } from '~/store/actions/letters';
import { letterCollection } from '~/store/reducers/collections';

import { useAutosave } from './useAutosave';
import { validateLetterForm } from './validateLetterForm';

const EMPTY_LETTER = { title: '', pages: [createEmptyPage()], ...DEFAULT_THEME_IDS };

// In the form, each page has a key, which stays the same when other pages are added or removed.
function createFormValues(letter) {
    const { title, pages, envelopeId, paletteId, stationeryId } = { ...EMPTY_LETTER, ...letter };
    const keyedPages = pages.map((page, pageIndex) => ({ ...page, key: String(pageIndex) }));
    return { title, pages: keyedPages, envelopeId, paletteId, stationeryId };
}

/** The autosaved form of the letter `letterId`, which need not exist yet. Typing does not render the screen again. */
export function useLetterForm(letterId, initialNames) {
    const dispatch = useDispatch();
    const store = useStore();
    const [defaultValues] = useState(() => ({
        ...createFormValues(letterCollection.selectById(store.getState(), letterId)),
        initialNames,
    }));
    const { control, formState, getValues, handleSubmit, setValue } = useForm({
        defaultValues,
        resolver: validateLetterForm,
    });
    const [envelopeId, paletteId, stationeryId] = useWatch({ control, name: ['envelopeId', 'paletteId', 'stationeryId'] });
    const autosave = useAutosave(() => dispatch(saveLetter({ letterId, values: getValues() })));
    const titleError = formState.errors.title?.message ?? null;
    const hideErrorRef = useRef(null);

    function showErrorUntilEdit(message) {
        hideErrorRef.current = showErrorToast(message);
    }

    function setField(fieldName, value, options) {
        hideErrorRef.current?.();
        hideErrorRef.current = null;
        setValue(fieldName, value, options);
        autosave.scheduleSave();
    }

    // A title that is too long is reported as it is typed; a missing one only on Send or Keep private.
    function setTitle(title) {
        setField('title', title, { shouldValidate: titleError !== null || title.length > MAX_TITLE_LENGTH });
    }

    return {
        themeIds: { envelopeId, paletteId, stationeryId },
        titleError,
        submitCount: formState.submitCount,
        autosave,
        getValues,
        handleSubmit,
        setField,
        setTitle,
        showErrorUntilEdit,
    };
}
