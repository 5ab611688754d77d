import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import * as v from 'valibot';

import AppButton from '~/components/controls/AppButton';
import Touchable from '~/components/controls/Touchable';
import PasswordField from '~/components/forms/PasswordField';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import ScrollScreen from '~/components/layout/ScrollScreen';
import { useServices } from '~/global/ServicesContext';
import { ICON_SIZES, RADII, SPACING } from '~/global/theme';
import { showToast } from '~/global/toast';
import { closeScreen } from '~/navigation/closeScreen';
import { authorizeAccountDeletion, deleteAccount } from '~/store/actions/account';
import { selectUser } from '~/store/reducers/account';

import { ACCOUNT_ERROR_MESSAGES } from './accountErrors';
import DeletionSummary from './DeletionSummary';
import { IDENTITY_PROVIDERS } from './identityProviders';
import { currentPasswordSchema } from './signInModes';

const passwordResolver = standardSchemaResolver(v.object({ password: currentPasswordSchema }));

const ERROR_MESSAGES = {
    ...ACCOUNT_ERROR_MESSAGES,
    'recent-sign-in-required': 'That took a while, so we need to check it’s you again. Please try once more.',
    'wrong-account': 'That’s a different account. Choose the one you’re signed in with.',
};

function DeleteLocalCheckbox({ isChecked, onChange }) {
    const { colors } = useTheme();

    return (
        <Touchable
            role="checkbox"
            aria-label="Delete local letters too"
            aria-checked={isChecked}
            onPress={() => onChange(!isChecked)}
            style={[styles.checkbox, { backgroundColor: colors.surfaceVariant }]}
        >
            <Icon
                source={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={ICON_SIZES.lg}
                color={isChecked ? colors.error : colors.onSurfaceVariant}
            />
            <Text variant="bodyLarge" style={styles.checkboxLabel}>
                Delete local letters too
            </Text>
        </Touchable>
    );
}

export default function DeleteAccount({ navigation }) {
    const dispatch = useDispatch();
    const { federatedSignIn } = useServices();
    // The screen is still visible while it closes, after the user has been signed out.
    const [{ uid, email, providerIds }] = useState(useSelector(selectUser));
    const [shouldDeleteLocalLetters, setShouldDeleteLocalLetters] = useState(false);
    // After a lost reply the account may no longer exist to authenticate against, so a retry skips that step.
    const isAuthorizedRef = useRef(false);
    const providerId = federatedSignIn.providerIds.find(id => providerIds.includes(id)) ?? 'password';
    const hasPassword = providerId === 'password';
    const form = useForm({ defaultValues: { password: '' }, resolver: hasPassword ? passwordResolver : undefined });

    async function requestDeletion({ password }) {
        if (!isAuthorizedRef.current) {
            const credential = hasPassword
                ? { providerId, email, password }
                : await federatedSignIn.requestCredential(providerId);
            if (!credential) {
                return;
            }
            await dispatch(authorizeAccountDeletion(credential));
            isAuthorizedRef.current = true;
        }
        await dispatch(deleteAccount({ userId: uid, shouldDeleteLocalLetters }));
        showToast('Your account has been deleted.');
        closeScreen(navigation);
    }

    function handleFailure(error) {
        if (error.code === 'recent-sign-in-required') {
            isAuthorizedRef.current = false;
        }
        if (!hasPassword || error.code !== 'wrong-credentials') {
            throw error;
        }
        form.setError('password', { message: 'That password isn’t right.' }, { shouldFocus: true });
    }

    const [submitForm, isDeleting] = useAsyncAction(
        'deleteAccount',
        () => form.handleSubmit(requestDeletion)().catch(handleFailure),
        ERROR_MESSAGES,
    );

    return (
        <ScrollScreen contentStyle={styles.content}>
            <DeletionSummary email={email} shouldDeleteLocalLetters={shouldDeleteLocalLetters} />
            <DeleteLocalCheckbox isChecked={shouldDeleteLocalLetters} onChange={setShouldDeleteLocalLetters} />
            <Text variant="bodyLarge">
                This can’t be undone.{' '}
                {hasPassword
                    ? 'Enter your password to confirm.'
                    : `${IDENTITY_PROVIDERS[providerId].title} will ask you to confirm.`}
            </Text>
            {hasPassword && <PasswordField control={form.control} enterKeyHint="done" />}
            <AppButton isDestructive label="Delete my account" isBusy={isDeleting} onPress={submitForm} />
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    content: { paddingTop: SPACING.xl },
    checkbox: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md, borderRadius: RADII.md },
    checkboxLabel: { flex: 1 },
});
