import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import LockBadge, { getLockableLabel } from '~/components/controls/LockBadge';
import Touchable from '~/components/controls/Touchable';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import { ICON_SIZES, RADII, SPACING } from '~/global/theme';

/** One option of a radio group. */
export default function ChoiceChip({ title, icon, isSelected, isLocked = false, onPress }) {
    const translateText = useTranslateText();
    const { colors } = useTheme();
    const color = isSelected ? colors.inverseOnSurface : colors.onSurface;
    const backgroundColor = isSelected ? colors.inverseSurface : colors.surfaceVariant;

    return (
        <Touchable
            role="radio"
            aria-label={getLockableLabel(translateText(title), isLocked)}
            aria-checked={isSelected}
            onPress={onPress}
            style={styles.target}
        >
            <View style={[styles.chip, { backgroundColor }]}>
                {icon && <Icon source={icon} size={ICON_SIZES.sm} color={color} />}
                <Text variant="labelLarge" style={{ color }}>
                    {translateText(title)}
                </Text>
                {isLocked && <LockBadge />}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { justifyContent: 'center' },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.xs,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
        borderRadius: RADII.md,
    },
});
