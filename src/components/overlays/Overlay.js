import { use, useId, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { Portal, useTheme } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { OverlayStackContext } from './OverlayHost';

/** The theme of a Paper Modal in an Overlay, which draws the backdrop itself, so that it stays in place in a transition. */
export const MODAL_THEME = { colors: { backdrop: 'transparent' } };

const FADE_TRANSITION = { entering: FadeIn.duration(180), exiting: FadeOut.duration(180) };

function StackedOverlay({ transition = FADE_TRANSITION, hasBackdrop = true, children }) {
    const { colors } = useTheme();
    const overlayId = useId();
    const { overlayIds, setOverlayIds, shouldAnimateExit } = use(OverlayStackContext);
    const isCovered = overlayIds.slice(0, -1).includes(overlayId);
    const getAnimations = ({ entering, exiting }) => (shouldAnimateExit ? { entering, exiting } : { entering });

    useLayoutEffect(() => {
        setOverlayIds(ids => [...ids, overlayId]);
        return () => setOverlayIds(ids => ids.filter(id => id !== overlayId));
    }, [overlayId, setOverlayIds]);

    return (
        <Portal>
            {hasBackdrop && (
                <Animated.View
                    {...getAnimations(FADE_TRANSITION)}
                    style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
                />
            )}
            <Animated.View
                aria-hidden={isCovered}
                collapsable={false}
                {...getAnimations(transition)}
                style={StyleSheet.absoluteFill}
            >
                <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                    <View style={styles.fill}>{children}</View>
                </KeyboardAvoidingView>
            </Animated.View>
        </Portal>
    );
}

function ScreenOverlay(props) {
    return useIsFocused() ? <StackedOverlay {...props} /> : null;
}

/**
 * The modal layer of a dialog or sheet, above the keyboard. Screen readers reach only the front one, and it unmounts
 * `children` while another screen is in front of its own. `transition` is Reanimated's `{ entering, exiting }`.
 */
export default function Overlay(props) {
    // Inside another overlay or outside the navigator there is no screen, and useIsFocused would throw.
    const Layer = use(NavigationContext) ? ScreenOverlay : StackedOverlay;

    return <Layer {...props} />;
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
