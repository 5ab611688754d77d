import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLingui } from '@lingui/react/macro';
import { useForm } from 'react-hook-form';
import { check, object, pipe, string } from 'valibot';

import AppButton from '~/components/controls/AppButton';
import FormTextField from '~/components/forms/FormTextField';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import AppDialog from '~/components/overlays/AppDialog';

/**
 * Asks for one line of text. `onSubmit(text)` runs only for a text that `rule.isValid` accepts. It may be async, and may
 * return an error message for the field.
 */
export default function TextPromptDialog({
    title,
    submitLabel,
    initialText = '',
    rule,
    onSubmit,
    onDismiss,
    ...fieldProps
}) {
    const { t } = useLingui();
    const schema = object({ text: pipe(string(), check(rule.isValid, rule.errorMessage)) });
    const { control, handleSubmit, setError } = useForm({
        defaultValues: { text: initialText },
        resolver: standardSchemaResolver(schema),
    });

    async function submitValidText({ text }) {
        const message = await onSubmit(text);
        if (message) {
            setError('text', { message });
        }
    }

    const [submitText, isSubmitting] = useAsyncAction('submitText', () => handleSubmit(submitValidText)());

    const actions = (
        <>
            <AppButton mode="tonal" label={t`Cancel`} onPress={onDismiss} />
            <AppButton label={submitLabel} isBusy={isSubmitting} onPress={submitText} />
        </>
    );

    return (
        <AppDialog title={title} actions={actions} onDismiss={onDismiss}>
            <FormTextField
                control={control}
                name="text"
                autoFocus
                enterKeyHint="done"
                onSubmitEditing={submitText}
                {...fieldProps}
            />
        </AppDialog>
    );
}
