import { StyleSheet, View } from 'react-native';
import { Divider, Text, useTheme } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import { SPACING } from '~/global/theme';

import { IDENTITY_PROVIDERS } from './identityProviders';

export default function ProviderButtons({ providerIds, isDisabled, onSelect }) {
    const { colors } = useTheme();

    return (
        <View style={styles.container}>
            <View aria-hidden style={styles.separator}>
                <Divider style={styles.line} />
                <Text variant="labelMedium" style={{ color: colors.onSurfaceVariant }}>
                    or
                </Text>
                <Divider style={styles.line} />
            </View>
            {providerIds.map(providerId => (
                <AppButton
                    key={providerId}
                    mode="tonal"
                    icon={IDENTITY_PROVIDERS[providerId].icon}
                    label={`Continue with ${IDENTITY_PROVIDERS[providerId].title}`}
                    isDisabled={isDisabled}
                    onPress={() => onSelect(providerId)}
                    style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.outline }]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: SPACING.md },
    separator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    line: { flex: 1 },
    button: { borderWidth: 1 },
});
