import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Divider, Text, useTheme } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import { useServices } from '~/global/ServicesContext';
import { MIN_TARGET_SIZE, RADII, SPACING } from '~/global/theme';

/** A button for each federated provider of this build. Apple's has no disabled state, so `onSelect` must ignore a repeat. */
export default function ProviderButtons({ isDisabled, onSelect }) {
    const { t } = useLingui();
    const { colors, dark: isDark } = useTheme();
    const { providerIds, AppleSignInButton } = useServices().federatedSignIn;

    if (providerIds.length === 0) {
        return null;
    }
    return (
        <View style={styles.container}>
            <View aria-hidden style={styles.separator}>
                <Divider style={styles.line} />
                <Text variant="labelMedium" style={{ color: colors.onSurfaceVariant }}>{t`or`}</Text>
                <Divider style={styles.line} />
            </View>
            {providerIds.includes('apple.com') && (
                <AppleSignInButton
                    isDark={isDark}
                    cornerRadius={RADII.md}
                    onPress={() => onSelect('apple.com')}
                    style={styles.appleButton}
                />
            )}
            {providerIds.includes('google.com') && (
                <AppButton
                    mode="tonal"
                    icon="google"
                    label={t`Continue with Google`}
                    isDisabled={isDisabled}
                    onPress={() => onSelect('google.com')}
                    style={[styles.googleButton, { backgroundColor: colors.surface, borderColor: colors.outline }]}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: SPACING.md },
    separator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    line: { flex: 1 },
    appleButton: { height: MIN_TARGET_SIZE },
    googleButton: { borderWidth: 1 },
});
