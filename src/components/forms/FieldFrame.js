import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { useAnnouncement } from '~/components/hooks/useAnnouncement';
import { RADII, SPACING } from '~/global/theme';

/** The label, outline, counter and error message around a form control. */
export default function FieldFrame({ label, counterText, errorMessage, isFocused, style, children }) {
    const { colors } = useTheme();
    const outlineColor = isFocused ? colors.primary : colors.outline;
    const captionStyle = { color: colors.onSurfaceVariant };
    useAnnouncement(errorMessage);

    return (
        <View style={[styles.field, style]}>
            <View aria-hidden style={styles.caption}>
                <Text variant="labelMedium" style={[styles.label, captionStyle]}>
                    {label}
                </Text>
                <Text variant="labelMedium" style={captionStyle}>
                    {counterText}
                </Text>
            </View>
            <View
                style={[
                    styles.outline,
                    { backgroundColor: colors.surface, borderColor: errorMessage ? colors.error : outlineColor },
                ]}
            >
                {children}
            </View>
            {Boolean(errorMessage) && (
                <Text variant="bodySmall" role="alert" style={{ color: colors.error }}>
                    {errorMessage}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: SPACING.xs },
    caption: { flexDirection: 'row', gap: SPACING.sm },
    label: { flex: 1 },
    outline: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADII.md },
});
