import { useEffect } from 'react';
import { useLingui } from '@lingui/react/macro';
import { FormProvider, useController, useForm, useFormContext } from 'react-hook-form';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import TextField from '~/components/forms/TextField';
import ControlRow from '~/editor/controls/ControlRow';
import DateControl from '~/editor/controls/DateControl';
import { findTextError } from '~/editor/controls/textLimits';
import { useTextParam } from '~/editor/controls/useTextParam';
import { useEditor, useParam } from '~/editor/session/editorContext';
import { getI18n } from '~/global/locale';
import { getOption } from '~/tools/shared/getOption';

import { TICKET_STYLES } from './drawPhotoTicket';
import StartTimeField from './StartTimeField';

function TicketField({ name, ...inputProps }) {
    const { t } = useLingui();
    const limits = useEditor().tool.textFields[name];
    const { inputKey, value, changeText, endTyping } = useTextParam(name);
    const { setValue, getFieldState } = useFormContext();
    const validateText = text => findTextError({ [name]: limits }, { [name]: text }) ?? true;
    const {
        field: { ref, onBlur },
        fieldState,
    } = useController({ name, defaultValue: value, rules: { validate: validateText } });

    // The session owns the text, because undo also changes it. An empty field is no error until it has been visited.
    useEffect(() => {
        const { isTouched, invalid } = getFieldState(name);
        setValue(name, value, { shouldValidate: value !== '' || isTouched || invalid });
    }, [setValue, getFieldState, name, value]);

    function handleBlur() {
        onBlur();
        endTyping();
    }

    return (
        <TextField
            key={inputKey}
            ref={ref}
            label={t(limits.label)}
            initialValue={value}
            counterText={`${countGraphemes(value)} / ${limits.maxLength}`}
            errorMessage={fieldState.error?.message}
            onChangeText={changeText}
            onBlur={handleBlur}
            {...inputProps}
        />
    );
}

/** The title, date, time, venue, seat and banner of a ticket. */
export default function TicketForm() {
    const { t } = useLingui();
    const form = useForm({ mode: 'onBlur' });
    const { defaultBanner } = getOption(TICKET_STYLES, useParam('styleId'));
    const locale = useParam('locale');
    const getNextKeyProps = nextName => ({
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
    });

    return (
        <FormProvider {...form}>
            <TicketField
                name="title"
                placeholder={t`What is the occasion?`}
                autoCapitalize="words"
                {...getNextKeyProps('venue')}
            />
            <ControlRow>
                <DateControl name="date" label={t`Date`} />
                <StartTimeField />
            </ControlRow>
            <ControlRow>
                <TicketField name="venue" placeholder={t`Optional`} autoCapitalize="words" {...getNextKeyProps('seat')} />
                <TicketField name="seat" placeholder={t`Optional`} autoCorrect={false} enterKeyHint="done" />
            </ControlRow>
            <TicketField name="banner" placeholder={getI18n(locale)._(defaultBanner)} enterKeyHint="done" />
        </FormProvider>
    );
}
