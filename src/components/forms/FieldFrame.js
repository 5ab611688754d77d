import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { useAnnouncement } from '~/components/hooks/useAnnouncement';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import { RADII, SPACING } from '~/global/theme';

/** The label, outline, counter and error message around a form control. `errorMessage` can be a `msg` descriptor. */
export default function FieldFrame({ label, counterText, errorMessage, isFocused, style, children }) {
    const translateText = useTranslateText();
    const errorText = translateText(errorMessage);
    const { colors } = useTheme();
    const outlineColor = isFocused ? colors.primary : colors.outline;
    const captionStyle = { color: colors.onSurfaceVariant };
    useAnnouncement(errorText);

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
                    {errorText}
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
