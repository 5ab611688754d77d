import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { check, object, pipe, string } from 'valibot';

import AppButton from '~/components/controls/AppButton';
import FormTextField from '~/components/forms/FormTextField';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import AppDialog from '~/components/overlays/AppDialog';

/** Asks for one line of text. `onSubmit(text)` may be async, and runs only for a text that `rule.isValid` accepts. */
export default function TextPromptDialog({
    title,
    submitLabel,
    initialText = '',
    rule,
    onSubmit,
    onDismiss,
    ...fieldProps
}) {
    const schema = object({ text: pipe(string(), check(rule.isValid, rule.errorMessage)) });
    const { control, handleSubmit } = useForm({
        defaultValues: { text: initialText },
        resolver: standardSchemaResolver(schema),
    });
    const [submitText, isSubmitting] = useAsyncAction('submitText', () => handleSubmit(({ text }) => onSubmit(text))());

    const actions = (
        <>
            <AppButton mode="tonal" label="Cancel" onPress={onDismiss} />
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
