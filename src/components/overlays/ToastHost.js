import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import Touchable from '~/components/controls/Touchable';
import { ICON_SIZES, MIN_TARGET_SIZE, RADII, SPACING } from '~/global/theme';

function ToastCard({ icon, message, action }) {
    const { colors } = useTheme();
    const textStyle = { color: colors.inverseOnSurface };

    function handleAction() {
        Toast.hide();
        action.onPress();
    }

    return (
        <View style={[styles.card, { backgroundColor: colors.inverseSurface, borderColor: colors.outline }]}>
            <Icon source={icon} size={ICON_SIZES.md} color={colors.inverseOnSurface} />
            <Text variant="bodyMedium" style={[styles.message, textStyle]}>
                {message}
            </Text>
            {action && (
                <Touchable onPress={handleAction} style={styles.action}>
                    <Text variant="labelLarge" style={[styles.actionLabel, textStyle]}>
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}

function renderToast(icon, { isVisible, text1, props }) {
    return isVisible ? <ToastCard icon={icon} message={text1} action={props.action} /> : null;
}

const TOAST_CONFIG = {
    info: toast => renderToast('information-outline', toast),
    error: toast => renderToast('alert-circle-outline', toast),
};

/** Draws toasts below the header, where neither the keyboard nor a screen's controls are. */
export default function ToastHost() {
    const insets = useSafeAreaInsets();

    return <Toast type="info" config={TOAST_CONFIG} topOffset={insets.top + MIN_TARGET_SIZE + SPACING.xl} />;
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        marginHorizontal: SPACING.lg,
        paddingHorizontal: SPACING.lg,
        borderWidth: 1,
        borderRadius: RADII.md,
    },
    message: { flexShrink: 1, paddingVertical: SPACING.md },
    action: { alignItems: 'center', justifyContent: 'center' },
    actionLabel: { textDecorationLine: 'underline' },
});
