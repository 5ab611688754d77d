import { msg } from '@lingui/core/macro';
import { useForm } from 'react-hook-form';
import { useStore } from 'react-redux';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { normalizePassword } from '~/letters/cipher';
import { getSendOptions } from '~/letters/sendOptions';
import { isTextTooComplex } from '~/letters/textLimits';
import { MAX_NAME_LENGTH, MAX_PASSWORD_HINT_LENGTH } from '~/letters/validation';
import { letterCollection } from '~/store/reducers/collections';
import { selectSettings } from '~/store/reducers/settings';

import { createResolverResult } from '../createResolverResult';

function findTextError(text, maxLength) {
    if (countGraphemes(text.trim()) > maxLength) {
        return msg`Shorten this to ${maxLength} characters.`;
    }
    return isTextTooComplex(text) ? msg`This has too many stacked accents.` : null;
}

function validateOptions(values) {
    const { to, from, opensAt, hasPassword, password, passwordHint } = values;
    return createResolverResult(values, {
        to: findTextError(to, MAX_NAME_LENGTH),
        from: findTextError(from, MAX_NAME_LENGTH),
        opensAt: Date.parse(opensAt) <= Date.now() ? msg`Choose a time in the future.` : null,
        password: hasPassword && normalizePassword(password) === '' ? msg`Type a password, or turn it off.` : null,
        passwordHint: hasPassword ? findTextError(passwordHint, MAX_PASSWORD_HINT_LENGTH) : null,
    });
}

/** The form of a letter's send options. Its password is only in memory, where it lasts until the editor closes. */
export function useSendOptionsForm(letterId) {
    const store = useStore();
    const { control, getValues, handleSubmit, reset } = useForm({ resolver: validateOptions });

    /** Fills the form from the stored letter, unless it holds the choices of an earlier attempt. */
    function loadOptions() {
        const state = store.getState();
        const storedOptions = getSendOptions(letterCollection.selectById(state, letterId), selectSettings(state).lastFrom);
        reset({ ...storedOptions, password: '', ...getValues() });
    }

    return { control, getValues, handleSubmit, loadOptions };
}
