import { createContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import DoubleTapGuard from '~/components/controls/DoubleTapGuard';

/** Holds `{ overlayIds, setOverlayIds, shouldAnimateExit }`. `overlayIds` lists the open overlays from back to front. */
export const OverlayStackContext = createContext(null);

/** Draws each Overlay above `children`, and hides `children` from screen readers while one is open. */
export default function OverlayHost({ shouldAnimateExit, children }) {
    const [overlayIds, setOverlayIds] = useState([]);

    return (
        <OverlayStackContext value={{ overlayIds, setOverlayIds, shouldAnimateExit }}>
            <Portal.Host>
                <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.content}>
                    {children}
                </View>
            </Portal.Host>
            <DoubleTapGuard key={overlayIds.at(-1)} />
        </OverlayStackContext>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
});
