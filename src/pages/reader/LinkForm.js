import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import AppButton from '~/components/controls/AppButton';
import FormTextField from '~/components/forms/FormTextField';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { useServices } from '~/global/ServicesContext';
import { SPACING } from '~/global/theme';
import { parseLetterLink } from '~/letters/link';

const linkFormSchema = v.object({
    link: v.pipe(
        v.string(),
        v.trim(),
        v.nonEmpty(msg`Paste the link you were sent.`),
        v.check(text => parseLetterLink(text) !== null, msg`That isn’t a letter link. Copy the whole link and try again.`),
    ),
});

/** A field for a letter link, or for a message that contains one. Calls `onSubmit(link)` for a valid one. */
export default function LinkForm({ onSubmit }) {
    const { t } = useLingui();
    const { clipboard } = useServices();
    const { control, handleSubmit, setValue } = useForm({
        defaultValues: { link: '' },
        resolver: standardSchemaResolver(linkFormSchema),
    });
    // The field is uncontrolled, so it shows a pasted value only under a new key.
    const [pasteCount, setPasteCount] = useState(0);
    const submitForm = handleSubmit(({ link }) => onSubmit(link));

    const [pasteLink] = useAsyncAction('pasteLink', async () => {
        setValue('link', await clipboard.readText());
        setPasteCount(pasteCount + 1);
        await submitForm();
    });

    return (
        <View style={styles.form}>
            <FormTextField
                key={pasteCount}
                control={control}
                name="link"
                label={t`Letter link`}
                placeholder="https://"
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="go"
                onSubmitEditing={() => submitForm()}
                accessory={<AppButton mode="text" label={t`Paste`} onPress={pasteLink} />}
            />
            <AppButton icon="email-open-outline" label={t`Open link`} onPress={submitForm} />
        </View>
    );
}

const styles = StyleSheet.create({
    form: { gap: SPACING.lg },
});
