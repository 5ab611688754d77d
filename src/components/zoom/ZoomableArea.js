import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { SPACING } from '~/global/theme';
import { createRect, insetRect } from '~/graphics/geometry';

import { createZoomGestures } from './createZoomGestures';
import PanButtons from './PanButtons';
import { getContentRect, panZoom } from './zoomGeometry';

function GestureSurface({ layout, zoom, onZoomChange, interaction, renderContent }) {
    const [{ gesture, setArea }] = useState(createZoomGestures);
    const contentRect = getContentRect(layout, zoom);

    useLayoutEffect(() => {
        setArea({ layout, zoom, contentRect, onZoomChange, interaction });
    });

    return (
        <>
            <GestureDetector gesture={gesture}>
                <View collapsable={false} style={StyleSheet.absoluteFill}>
                    {renderContent(contentRect)}
                </View>
            </GestureDetector>
            <PanButtons
                bounds={layout.bounds}
                contentRect={contentRect}
                onPan={offset => onZoomChange(currentZoom => panZoom(layout, currentZoom, offset))}
            />
        </>
    );
}

/**
 * Fits content of `contentSize` and zooms it by pinch, drag and double tap. `onZoomChange` receives an updater of `zoom`.
 * The optional `interaction` is offered each gesture first, with points in fractions of the content: `handleTap(point)`
 * returns a boolean, `startDrag(point)` returns `{ move, end }` or null, and `startPinch()` returns `{ change }` or null.
 */
export default function ZoomableArea({ contentSize, testID, ...surfaceProps }) {
    const [bounds, setBounds] = useState(null);
    const hasArea = bounds !== null && bounds.width > 0 && bounds.height > 0;

    function handleLayout({ nativeEvent }) {
        setBounds(insetRect(createRect(nativeEvent.layout), SPACING.md));
    }

    return (
        <View testID={testID} onLayout={handleLayout} style={styles.area}>
            {hasArea && contentSize && <GestureSurface layout={{ contentSize, bounds }} {...surfaceProps} />}
        </View>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1, overflow: 'hidden' },
});
