import { Pressable, StyleSheet } from 'react-native';

import { useServices } from '~/global/ServicesContext';
import { MIN_TARGET_SIZE, OPACITIES } from '~/global/theme';

/** The base of every tappable control: a thumb-sized target with pressed and haptic feedback. */
export default function Touchable({
    role = 'button',
    isDisabled = false,
    isBusy = false,
    onPress,
    style,
    ...pressableProps
}) {
    const { haptics } = useServices();

    function handlePress() {
        haptics.playTap();
        onPress();
    }

    return (
        <Pressable
            role={role}
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            onPress={handlePress}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed, isDisabled && styles.disabled]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
    pressed: { opacity: OPACITIES.pressed },
    disabled: { opacity: OPACITIES.disabled },
});
