import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';

import { readZoom } from '~/components/zoom/sharedZoom';
import { getContentRect } from '~/components/zoom/zoomGeometry';

/** Shows a picture in a ZoomableArea. The UI thread redraws it when a shared value changes, without a React render. */
export default memo(function PictureView({ sharedPicture, sharedSize, bounds, isFullWidth, sharedZoom }) {
    const transform = useDerivedValue(() => {
        const contentSize = sharedSize.get();
        const { x, y, width } = getContentRect({ contentSize, bounds, isFullWidth }, readZoom(sharedZoom));
        return [{ translateX: x }, { translateY: y }, { scale: width / contentSize.width }];
    });

    // In Display P3, which iOS can use, a shader's colours would differ from the export's.
    return (
        <Canvas colorSpace="srgb" style={styles.view}>
            <Group transform={transform}>
                <Picture picture={sharedPicture} />
            </Group>
        </Canvas>
    );
});

const styles = StyleSheet.create({
    view: { flex: 1 },
});
