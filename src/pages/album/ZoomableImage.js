import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Image } from 'expo-image';

import ZoomableArea from '~/components/zoom/ZoomableArea';
import { INITIAL_ZOOM } from '~/components/zoom/zoomGeometry';

/** Fits the image at `uri`, which has the proportions of `size`, and lets the user zoom into it. */
export default function ZoomableImage({ uri, size, label }) {
    const [zoom, setZoom] = useState(INITIAL_ZOOM);

    // The view keeps its unzoomed size, because expo-image decodes the file again whenever that size changes.
    function renderImage({ x, y, width, height }) {
        const transform = [{ translateX: x }, { translateY: y }, { scale: zoom.scale }];
        return (
            <Image
                accessible
                alt={label}
                source={uri}
                cachePolicy="none"
                allowDownscaling={false}
                style={[
                    styles.image,
                    { width: Math.round(width / zoom.scale), height: Math.round(height / zoom.scale), transform },
                ]}
            />
        );
    }

    return (
        <ZoomableArea
            testID="creation-image"
            contentSize={size}
            zoom={zoom}
            onZoomChange={setZoom}
            renderContent={renderImage}
        />
    );
}

const styles = StyleSheet.create({
    image: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none', transformOrigin: 'top left' },
});
