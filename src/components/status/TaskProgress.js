import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import { RADII, SPACING } from '~/global/theme';

/** Shows how far a long task is, as a `fraction` from 0 to 1, with a button that cancels it. */
export default function TaskProgress({ label, fraction, onCancel }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const percent = Math.round(fraction * 100);

    return (
        <View style={styles.task}>
            <View style={styles.caption}>
                {/* The native spinner keeps turning while one step blocks the JavaScript thread. */}
                <ActivityIndicator aria-hidden color={colors.primary} />
                <Text variant="bodyLarge" style={styles.label}>
                    {label}
                </Text>
            </View>
            <View
                accessible
                role="progressbar"
                aria-label={label}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}
            >
                <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
            </View>
            <AppButton mode="tonal" label={t`Cancel`} onPress={onCancel} />
        </View>
    );
}

const styles = StyleSheet.create({
    task: { gap: SPACING.lg },
    caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    label: { flex: 1 },
    bar: { height: SPACING.xs, borderRadius: RADII.full },
});
