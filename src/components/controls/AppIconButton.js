import { StyleSheet } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { ICON_SIZES, RADII } from '~/global/theme';

import Touchable from './Touchable';

/** A button that shows only an icon. `label` is its name for screen readers. */
export default function AppIconButton({ icon, label, color, style, ...props }) {
    const { colors } = useTheme();

    return (
        <Touchable aria-label={label} style={[styles.button, style]} {...props}>
            <Icon source={icon} size={ICON_SIZES.lg} color={color ?? colors.onSurface} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
