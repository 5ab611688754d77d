import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

/** Returns the zoom that `sharedZoom` holds. */
export function readZoom({ scale, centerX, centerY }) {
    'worklet';
    return { scale: scale.get(), centerX: centerX.get(), centerY: centerY.get() };
}

/** Stores `zoom` in `sharedZoom`, which stops any momentum. */
export function writeZoom(sharedZoom, zoom) {
    'worklet';
    sharedZoom.scale.set(zoom.scale);
    sharedZoom.centerX.set(zoom.centerX);
    sharedZoom.centerY.set(zoom.centerY);
}

/**
 * Returns the `sharedZoom` that gestures move, and `reportZoom`, which passes its value to `onZoomChange`. It follows any
 * `zoom` but a reported one, which may arrive after the next gesture has begun.
 */
export function useSharedZoom(zoom, onZoomChange) {
    const scale = useSharedValue(zoom.scale);
    const centerX = useSharedValue(zoom.centerX);
    const centerY = useSharedValue(zoom.centerY);
    const sharedZoom = useMemo(() => ({ scale, centerX, centerY }), [scale, centerX, centerY]);
    const [reportedZooms] = useState(() => new WeakSet());
    const { isFullWidth } = zoom;

    const reportZoom = useCallback(
        gestureZoom => {
            const nextZoom = { ...gestureZoom, isFullWidth };
            reportedZooms.add(nextZoom);
            onZoomChange(nextZoom);
        },
        [reportedZooms, isFullWidth, onZoomChange],
    );

    useEffect(() => {
        if (!reportedZooms.delete(zoom)) {
            writeZoom(sharedZoom, zoom);
        }
    }, [reportedZooms, sharedZoom, zoom]);

    return { sharedZoom, reportZoom };
}
