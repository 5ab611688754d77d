import { useEffect } from 'react';
import { FormProvider, useController, useForm, useFormContext } from 'react-hook-form';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import TextField from '~/components/forms/TextField';
import ControlRow from '~/editor/controls/ControlRow';
import DateControl from '~/editor/controls/DateControl';
import { findTextError } from '~/editor/controls/textLimits';
import { useTextParam } from '~/editor/controls/useTextParam';
import { useEditor } from '~/editor/session/editorContext';

function TicketField({ name, ...inputProps }) {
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
            label={limits.label}
            initialValue={value}
            counterText={`${countGraphemes(value)} / ${limits.maxLength}`}
            errorMessage={fieldState.error?.message}
            onChangeText={changeText}
            onBlur={handleBlur}
            {...inputProps}
        />
    );
}

/** The title, date, seat and venue of a ticket. */
export default function TicketForm() {
    const form = useForm({ mode: 'onBlur' });
    const getNextKeyProps = nextName => ({
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
    });

    return (
        <FormProvider {...form}>
            <TicketField
                name="title"
                placeholder="What is the occasion?"
                autoCapitalize="words"
                {...getNextKeyProps('seat')}
            />
            <ControlRow>
                <DateControl name="date" label="Date" />
                <TicketField name="seat" placeholder="Optional" autoCorrect={false} {...getNextKeyProps('venue')} />
            </ControlRow>
            <TicketField name="venue" placeholder="Optional" autoCapitalize="words" enterKeyHint="done" />
        </FormProvider>
    );
}
