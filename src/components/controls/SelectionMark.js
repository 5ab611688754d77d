import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { ICON_SIZES, RADII, SPACING } from '~/global/theme';

import { GUIDE_COLORS } from './guideStyles';

/** The circle in the corner of a selectable picture. When selected it shows `number`, or a tick without one. */
export default function SelectionMark({ isSelected, number }) {
    const { colors } = useTheme();

    return (
        <View aria-hidden style={[styles.mark, isSelected && { backgroundColor: colors.primary }]}>
            {isSelected && !number && <Icon source="check-bold" size={ICON_SIZES.sm} color={colors.onPrimary} />}
            {isSelected && number > 0 && (
                <Text variant="labelSmall" allowFontScaling={false} style={{ color: colors.onPrimary }}>
                    {number}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    mark: {
        position: 'absolute',
        top: SPACING.sm,
        right: SPACING.sm,
        width: ICON_SIZES.lg,
        height: ICON_SIZES.lg,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderRadius: RADII.full,
        borderColor: GUIDE_COLORS.line,
        backgroundColor: GUIDE_COLORS.halo,
    },
});
