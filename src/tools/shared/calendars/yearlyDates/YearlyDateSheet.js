import { useState } from 'react';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useController, useForm } from 'react-hook-form';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';

import AppButton from '~/components/controls/AppButton';
import FormTextField from '~/components/forms/FormTextField';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import BottomSheet from '~/components/overlays/BottomSheet';
import ConfirmDialog from '~/components/overlays/ConfirmDialog';
import ControlRow from '~/editor/controls/ControlRow';
import { useEditorState } from '~/editor/session/editorContext';

import { getStartDate } from '../calendarPage';
import { findNextOccurrence, listCalendarOccurrences } from './occurrences';
import RecurrenceFields from './RecurrenceFields';
import { useYearlyDateActions } from './useYearlyDateActions';

const MAX_TITLE_LENGTH = 40;
const FORM_SCHEMA = v.looseObject({
    title: v.pipe(
        v.string(),
        v.trim(),
        v.nonEmpty(msg`Give this date a name.`),
        v.check(title => countGraphemes(title) <= MAX_TITLE_LENGTH, msg`Use ${MAX_TITLE_LENGTH} characters or fewer.`),
    ),
});

function listDatesOnSameDay(recurrence, yearlyDates, startDate) {
    const isoDate = findNextOccurrence(recurrence, startDate);
    return yearlyDates.filter(other => listCalendarOccurrences(other, startDate).includes(isoDate));
}

function getEditLabel({ title }) {
    return msg`Edit ${title}`;
}

/** Edits or removes `yearlyDate`. One without an `id` is new, and the sheet then also lists the dates that its day has. */
export default function YearlyDateSheet({ yearlyDate: { id, title, ...recurrence } }) {
    const { t } = useLingui();
    const { openDate, closeDate, saveDate, removeDate } = useYearlyDateActions();
    const params = useEditorState(state => state.params);
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
    const { control, handleSubmit, getValues } = useForm({
        defaultValues: { title, recurrence },
        resolver: standardSchemaResolver(FORM_SCHEMA),
    });
    const { field: recurrenceField } = useController({ control, name: 'recurrence' });
    const startDate = getStartDate(params);
    const existingDates = id ? [] : listDatesOnSameDay(recurrence, params.yearlyDates, startDate);

    async function saveAndClose(values) {
        await saveDate({ id, title: values.title, ...values.recurrence });
        closeDate();
    }

    const [submitForm, isSaving] = useAsyncAction('saveYearlyDate', () => handleSubmit(saveAndClose)());
    const [removeAndClose] = useAsyncAction('removeYearlyDate', () => removeDate(id).then(closeDate));
    const requestClose = () => (getValues('title').trim() === title ? closeDate() : setIsConfirmingDiscard(true));

    const footer = (
        <ControlRow>
            {id && <AppButton mode="text" isDestructive label={t`Remove`} onPress={removeAndClose} />}
            <AppButton label={t`Save`} isBusy={isSaving} onPress={submitForm} />
        </ControlRow>
    );

    return (
        <>
            <BottomSheet title={id ? t`Edit yearly date` : t`Add a yearly date`} footer={footer} onDismiss={requestClose}>
                {existingDates.map(other => (
                    <AppButton
                        key={other.id}
                        mode="tonal"
                        icon="pencil-outline"
                        label={t(getEditLabel(other))}
                        onPress={() => openDate(other)}
                    />
                ))}
                <FormTextField
                    control={control}
                    name="title"
                    label={t`Name`}
                    placeholder={t`Mum’s birthday`}
                    autoFocus={!id && existingDates.length === 0}
                    enterKeyHint="done"
                />
                <RecurrenceFields
                    recurrence={recurrenceField.value}
                    startDate={startDate}
                    onChange={recurrenceField.onChange}
                />
            </BottomSheet>
            {isConfirmingDiscard && (
                <ConfirmDialog
                    title={t`Discard what you typed?`}
                    message={t`It hasn’t been saved.`}
                    confirmLabel={t`Discard`}
                    onConfirm={closeDate}
                    onDismiss={() => setIsConfirmingDiscard(false)}
                />
            )}
        </>
    );
}
