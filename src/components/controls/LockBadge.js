import { StyleSheet, View } from 'react-native';
import { t } from '@lingui/core/macro';
import { Icon, Text, useTheme } from 'react-native-paper';

import { RADII, SPACING } from '~/global/theme';

/** Returns the screen-reader name of an item that may be locked. */
export function getLockableLabel(title, isLocked) {
    return isLocked ? t`${title}, needs PRO` : title;
}

/** Marks an item that needs PRO. The item's own label announces that to screen readers. `isCompact` leaves only the lock. */
export default function LockBadge({ isCompact = false, style }) {
    const { colors, fonts } = useTheme();

    return (
        <View
            aria-hidden
            style={[styles.badge, isCompact && styles.compactBadge, { backgroundColor: colors.inverseSurface }, style]}
        >
            <Icon source="lock" size={fonts.labelSmall.fontSize} color={colors.inverseOnSurface} />
            {!isCompact && (
                <Text variant="labelSmall" allowFontScaling={false} style={{ color: colors.inverseOnSurface }}>
                    PRO
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs / 2,
        paddingHorizontal: SPACING.xs,
        paddingVertical: SPACING.xs / 2,
        borderRadius: RADII.sm,
    },
    compactBadge: { paddingVertical: SPACING.xs, borderRadius: RADII.full },
});
