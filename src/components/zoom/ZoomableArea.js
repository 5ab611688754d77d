import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { SPACING } from '~/global/theme';
import { createRect, insetRect } from '~/graphics/geometry';

import { createZoomGestures } from './createZoomGestures';
import PanButtons from './PanButtons';
import { readZoom, useSharedZoom } from './sharedZoom';
import { getContentRect, panZoom } from './zoomGeometry';

function GestureSurface({ contentSize, bounds, zoom, onZoomChange, interaction, renderContent, renderOverlay }) {
    const { isFullWidth } = zoom;
    const layout = useMemo(() => ({ contentSize, bounds, isFullWidth }), [contentSize, bounds, isFullWidth]);
    const { sharedZoom, reportZoom } = useSharedZoom(zoom, onZoomChange);
    const sharedDrag = useSharedValue({ isActive: false });
    const gesture = useMemo(
        () => createZoomGestures({ layout, sharedZoom, sharedDrag, interaction, reportZoom }),
        [layout, sharedZoom, sharedDrag, interaction, reportZoom],
    );
    const contentRect = getContentRect(layout, zoom);
    const overlayStyle = useAnimatedStyle(() => {
        const { x, y, width } = getContentRect(layout, readZoom(sharedZoom));
        return { opacity: Math.hypot(x - contentRect.x, y - contentRect.y, width - contentRect.width) < 1 ? 1 : 0 };
    });

    return (
        <>
            <GestureDetector gesture={gesture}>
                <View collapsable={false} style={StyleSheet.absoluteFill}>
                    {renderContent({ bounds, isFullWidth, sharedZoom })}
                    <Animated.View style={[StyleSheet.absoluteFill, overlayStyle]}>
                        {renderOverlay(contentRect)}
                    </Animated.View>
                </View>
            </GestureDetector>
            <PanButtons
                bounds={bounds}
                contentRect={contentRect}
                onPan={offset => onZoomChange({ ...zoom, ...panZoom(layout, zoom, offset) })}
            />
        </>
    );
}

/**
 * Fits content of `contentSize` and zooms it by pinch, drag and double tap. `renderContent({ bounds, isFullWidth, sharedZoom })`
 * must follow the shared values. `renderOverlay(contentRect)` follows `zoom`, which changes when a gesture ends, and is hidden
 * until then. `interaction` takes over the gestures that it handles, with points in fractions of the content.
 */
export default function ZoomableArea({ contentSize, testID, ...surfaceProps }) {
    const [bounds, setBounds] = useState(null);
    const hasArea = bounds !== null && bounds.width > 0 && bounds.height > 0;

    function handleLayout({ nativeEvent }) {
        setBounds(insetRect(createRect(nativeEvent.layout), SPACING.md));
    }

    return (
        <View testID={testID} onLayout={handleLayout} style={styles.area}>
            {hasArea && contentSize && <GestureSurface contentSize={contentSize} bounds={bounds} {...surfaceProps} />}
        </View>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1, overflow: 'hidden' },
});
