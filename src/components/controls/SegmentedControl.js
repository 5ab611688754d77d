import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { useTranslateText } from '~/components/hooks/useTranslateText';
import { ICON_SIZES, RADII, SPACING } from '~/global/theme';

import Touchable from './Touchable';

/** One choice among a few `options`, each `{ id, title, icon }` with an optional icon. */
export default function SegmentedControl({ label, options, selectedId, onSelect, style }) {
    const translateText = useTranslateText();
    const { colors } = useTheme();

    return (
        <View role="radiogroup" aria-label={label} style={[styles.group, { backgroundColor: colors.surfaceVariant }, style]}>
            {options.map(({ id, title, icon }) => {
                const isSelected = id === selectedId;
                const color = isSelected ? colors.inverseOnSurface : colors.onSurfaceVariant;
                return (
                    <Touchable
                        key={id}
                        role="radio"
                        aria-label={translateText(title)}
                        aria-checked={isSelected}
                        onPress={() => onSelect(id)}
                        style={[styles.segment, isSelected && { backgroundColor: colors.inverseSurface }]}
                    >
                        {icon && <Icon source={icon} size={ICON_SIZES.md} color={color} />}
                        <Text variant="labelLarge" style={[styles.title, { color }]}>
                            {translateText(title)}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.md },
    segment: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.sm,
        borderRadius: RADII.md,
    },
    title: { textAlign: 'center' },
});
