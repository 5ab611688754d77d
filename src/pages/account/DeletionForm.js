import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useForm } from 'react-hook-form';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import * as v from 'valibot';

import AppButton from '~/components/controls/AppButton';
import Touchable from '~/components/controls/Touchable';
import PasswordField from '~/components/forms/PasswordField';
import ScrollScreen from '~/components/layout/ScrollScreen';
import { useServices } from '~/global/ServicesContext';
import { ICON_SIZES, RADII, SPACING } from '~/global/theme';
import { deleteAccount } from '~/store/actions/accountDeletion';

import DeletionSummary from './DeletionSummary';
import { currentPasswordSchema } from './signInModes';

const passwordResolver = standardSchemaResolver(v.object({ password: currentPasswordSchema }));

const INSTRUCTIONS_BY_PROVIDER_ID = {
    password: msg`This can’t be undone. Enter your password to confirm.`,
    'apple.com': msg`This can’t be undone. Apple will ask you to confirm.`,
    'google.com': msg`This can’t be undone. Google will ask you to confirm.`,
};

function DeleteLocalCheckbox({ isChecked, onChange }) {
    const { t } = useLingui();
    const { colors } = useTheme();

    return (
        <Touchable
            role="checkbox"
            aria-label={t`Delete local letters too`}
            aria-checked={isChecked}
            onPress={() => onChange(!isChecked)}
            style={[styles.checkbox, { backgroundColor: colors.surfaceVariant }]}
        >
            <Icon
                source={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={ICON_SIZES.lg}
                color={isChecked ? colors.error : colors.onSurfaceVariant}
            />
            <Text variant="bodyLarge" style={styles.checkboxLabel}>{t`Delete local letters too`}</Text>
        </Touchable>
    );
}

/** Lists what deleting the account of `user` removes, and takes their password or provider as the confirmation. */
export default function DeletionForm({ user, isRunning, runRequest }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const { federatedSignIn } = useServices();
    const [shouldDeleteLocalLetters, setShouldDeleteLocalLetters] = useState(false);
    const providerId = federatedSignIn.providerIds.find(id => user.providerIds.includes(id)) ?? 'password';
    const hasPassword = providerId === 'password';
    const form = useForm({ defaultValues: { password: '' }, resolver: hasPassword ? passwordResolver : undefined });

    async function requestDeletion({ password }) {
        const credential = hasPassword
            ? { providerId, email: user.email, password }
            : await federatedSignIn.requestCredential(providerId);
        if (credential) {
            await dispatch(deleteAccount({ credential, shouldDeleteLocalLetters }));
        }
    }

    function handleFailure(error) {
        if (!hasPassword || error.code !== 'wrong-credentials') {
            throw error;
        }
        form.setError('password', { message: msg`That password isn’t right.` }, { shouldFocus: true });
    }

    const submitForm = () => runRequest(() => form.handleSubmit(requestDeletion)().catch(handleFailure));

    return (
        <ScrollScreen contentStyle={styles.content}>
            <DeletionSummary user={user} shouldDeleteLocalLetters={shouldDeleteLocalLetters} />
            <DeleteLocalCheckbox isChecked={shouldDeleteLocalLetters} onChange={setShouldDeleteLocalLetters} />
            <Text variant="bodyLarge">{t(INSTRUCTIONS_BY_PROVIDER_ID[providerId])}</Text>
            {hasPassword && <PasswordField control={form.control} enterKeyHint="done" />}
            <AppButton isDestructive label={t`Delete my account`} isBusy={isRunning} onPress={submitForm} />
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    content: { paddingTop: SPACING.xl },
    checkbox: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md, borderRadius: RADII.md },
    checkboxLabel: { flex: 1 },
});
