import { StyleSheet, View } from 'react-native';
import Slider from '@react-native-community/slider';
import { Text, useTheme } from 'react-native-paper';

import { MIN_TARGET_SIZE, OPACITIES, SPACING } from '~/global/theme';

import AppIconButton from './AppIconButton';

/**
 * A labelled slider between two buttons that do the same without a drag. `decreaseButton` and `increaseButton` are props of
 * AppIconButton, `valueText` is for screen readers, and `children` go under the label.
 */
export default function SliderRow({
    label,
    valueText,
    decreaseButton,
    increaseButton,
    isDisabled,
    children,
    ...sliderProps
}) {
    const { colors } = useTheme();

    return (
        <View style={styles.row}>
            <View style={styles.caption}>
                <Text aria-hidden variant="labelMedium" style={{ color: colors.onSurfaceVariant }}>
                    {label}
                </Text>
                {children}
            </View>
            <AppIconButton color={colors.onSurfaceVariant} isDisabled={isDisabled} {...decreaseButton} />
            <Slider
                tapToSeek
                disabled={isDisabled}
                accessibilityLabel={label}
                accessibilityValue={{ text: valueText }}
                minimumTrackTintColor={colors.primary}
                maximumTrackTintColor={colors.outline}
                thumbTintColor={colors.primary}
                style={[styles.track, isDisabled && styles.disabled]}
                {...sliderProps}
            />
            <AppIconButton color={colors.onSurfaceVariant} isDisabled={isDisabled} {...increaseButton} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
    caption: { minWidth: '22%', maxWidth: '45%' },
    disabled: { opacity: OPACITIES.disabled },
    track: { flex: 1, height: MIN_TARGET_SIZE },
});
