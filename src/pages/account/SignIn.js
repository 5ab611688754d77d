import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import FormTextField from '~/components/forms/FormTextField';
import PasswordField from '~/components/forms/PasswordField';
import ScrollScreen from '~/components/layout/ScrollScreen';
import Notice from '~/components/status/Notice';
import { SPACING } from '~/global/theme';

import ProviderButtons from './ProviderButtons';
import { MIN_PASSWORD_LENGTH, SIGN_IN_MODES } from './signInModes';
import { useSignInForm } from './useSignInForm';

function ModeLinks({ modeId, onSelect }) {
    const { t } = useLingui();
    if (modeId !== 'signIn') {
        return <AppButton mode="text" label={t`Sign in instead`} onPress={() => onSelect('signIn')} />;
    }
    return (
        <View style={styles.links}>
            <AppButton mode="text" label={t`Create an account`} onPress={() => onSelect('signUp')} />
            <AppButton mode="text" label={t`Forgot password?`} onPress={() => onSelect('passwordReset')} />
        </View>
    );
}

export default function SignIn() {
    const { t } = useLingui();
    const { colors } = useTheme();
    const { form, modeId, resetEmail, isRunning, selectMode, submitForm, signInWithProvider, cancelRequest } =
        useSignInForm();
    const { heading, body, submitLabel, progressLabel } = SIGN_IN_MODES[modeId];
    const hasPassword = modeId !== 'passwordReset';
    const isNewPassword = modeId === 'signUp';

    return (
        <ScrollScreen>
            <View style={styles.introduction}>
                <Text variant="headlineMedium" role="heading">
                    {t(heading)}
                </Text>
                <Text variant="bodyLarge" style={{ color: colors.onSurfaceVariant }}>
                    {t(body)}
                </Text>
            </View>
            {resetEmail && (
                <Notice
                    icon="email-check-outline"
                    message={t`If ${resetEmail} has an account, a reset link is on its way.`}
                />
            )}
            <FormTextField
                control={form.control}
                name="email"
                label={t`Email`}
                inputMode="email"
                autoCapitalize="none"
                autoComplete="email"
                autoCorrect={false}
                // iOS suggests saved passwords only beside a username field.
                textContentType="username"
                enterKeyHint={hasPassword ? 'next' : 'send'}
                submitBehavior="submit"
                onSubmitEditing={hasPassword ? () => form.setFocus('password') : submitForm}
            />
            {hasPassword && (
                <PasswordField
                    control={form.control}
                    isNewPassword={isNewPassword}
                    counterText={isNewPassword ? t`At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
                    enterKeyHint="go"
                    onSubmitEditing={submitForm}
                />
            )}
            <View style={styles.actions}>
                <AppButton label={t(isRunning ? progressLabel : submitLabel)} isBusy={isRunning} onPress={submitForm} />
                {isRunning ? (
                    <AppButton mode="text" label={t`Cancel`} onPress={cancelRequest} />
                ) : (
                    <ModeLinks modeId={modeId} onSelect={selectMode} />
                )}
            </View>
            {hasPassword && <ProviderButtons isDisabled={isRunning} onSelect={signInWithProvider} />}
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    introduction: { gap: SPACING.sm, marginVertical: SPACING.sm },
    actions: { gap: SPACING.sm, marginTop: SPACING.sm },
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
