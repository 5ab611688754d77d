import { createContext, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import DoubleTapGuard from '~/components/controls/DoubleTapGuard';
import Touchable from '~/components/controls/Touchable';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import { ICON_SIZES, RADII, SPACING } from '~/global/theme';

// Room for a toast of four lines above a sheet of any height.
const MIN_AREA_HEIGHT = 120;

function ToastCard({ icon, message, action, onAction }) {
    const translateText = useTranslateText();
    const { colors } = useTheme();
    const textStyle = { color: colors.inverseOnSurface };

    return (
        <View
            style={[
                styles.card,
                !action && styles.passThrough,
                { backgroundColor: colors.inverseSurface, borderColor: colors.outline },
            ]}
        >
            <Icon source={icon} size={ICON_SIZES.md} color={colors.inverseOnSurface} />
            <Text variant="bodyMedium" style={[styles.message, textStyle]}>
                {translateText(message)}
            </Text>
            {action && (
                <Touchable onPress={() => onAction(action)} style={styles.action}>
                    <Text variant="labelLarge" style={[styles.actionLabel, textStyle]}>
                        {translateText(action.label)}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}

/** Sets the list of `{ id, top }` that holds each visible ToastAnchor, in points from the top of the screen. */
export const ToastAnchorContext = createContext(null);

/** Draws toasts over `children`, at the bottom of the screen but above the keyboard and every ToastAnchor. */
export default function ToastHost({ children }) {
    const insets = useSafeAreaInsets();
    const [anchors, setAnchors] = useState([]);
    const [actionPressCount, setActionPressCount] = useState(0);
    const anchorTop = Math.min(...anchors.map(anchor => anchor.top));
    const maxHeight = anchors.length > 0 ? Math.max(anchorTop, insets.top + MIN_AREA_HEIGHT) : undefined;

    function handleAction(action) {
        setActionPressCount(count => count + 1);
        Toast.hide();
        action.onPress();
    }

    function renderToast(icon, { isVisible, text1, props }) {
        return isVisible ? <ToastCard icon={icon} message={text1} action={props.action} onAction={handleAction} /> : null;
    }

    return (
        <ToastAnchorContext value={setAnchors}>
            {children}
            <DoubleTapGuard key={actionPressCount} />
            <KeyboardAvoidingView behavior="padding" style={styles.layer}>
                <View style={[styles.area, { maxHeight, marginBottom: insets.bottom }]}>
                    <Toast
                        type="info"
                        config={{
                            info: toast => renderToast('information-outline', toast),
                            error: toast => renderToast('alert-circle-outline', toast),
                        }}
                        position="bottom"
                        bottomOffset={SPACING.md}
                        avoidKeyboard={false}
                    />
                </View>
            </KeyboardAvoidingView>
        </ToastAnchorContext>
    );
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
    area: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
    passThrough: { pointerEvents: 'none' },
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
