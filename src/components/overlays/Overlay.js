import { use, useId, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { Portal } from 'react-native-paper';

import { OverlayStackContext } from './OverlayHost';

function StackedOverlay({ children }) {
    const overlayId = useId();
    const [overlayIds, setOverlayIds] = use(OverlayStackContext);
    const isCovered = overlayIds.slice(0, -1).includes(overlayId);

    useLayoutEffect(() => {
        setOverlayIds(ids => [...ids, overlayId]);
        return () => setOverlayIds(ids => ids.filter(id => id !== overlayId));
    }, [overlayId, setOverlayIds]);

    return (
        <Portal>
            <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
                {children}
            </View>
        </Portal>
    );
}

function ScreenOverlay({ children }) {
    return useIsFocused() ? <StackedOverlay>{children}</StackedOverlay> : null;
}

/**
 * The modal layer of a dialog or sheet. Screen readers reach only the front one, and it unmounts `children` while another
 * screen is in front of its own.
 */
export default function Overlay({ children }) {
    // Inside another overlay or outside the navigator there is no screen, and useIsFocused would throw.
    const Layer = use(NavigationContext) ? ScreenOverlay : StackedOverlay;

    return <Layer>{children}</Layer>;
}
