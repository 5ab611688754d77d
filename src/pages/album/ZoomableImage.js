import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { Image } from 'expo-image';
import { useSharedValue } from 'react-native-reanimated';

import { SPACING } from '~/global/theme';
import { createRect, getLongEdge, getShortEdge, insetRect } from '~/graphics/geometry';

import ImagePanButtons from './ImagePanButtons';

const MIN_DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE_RATIO = 3;

/** Fits the image at `uri`, which has the proportions of `size`, and lets the user zoom into it. */
export default function ZoomableImage({ uri, size, label }) {
    const zoomableRef = useRef(null);
    const sharedScale = useSharedValue(1);
    const [bounds, setBounds] = useState(null);
    // A panorama or a long screenshot needs more magnification before its short edge fills the screen.
    const doubleTapScale = Math.max(MIN_DOUBLE_TAP_SCALE, getLongEdge(size) / getShortEdge(size) / 2);

    function handleLayout({ nativeEvent }) {
        setBounds(insetRect(createRect(nativeEvent.layout), SPACING.md));
    }

    return (
        <View testID="creation-image" onLayout={handleLayout} style={styles.area}>
            <Zoomable
                ref={zoomableRef}
                testID="zoomable"
                scale={sharedScale}
                isDoubleTapEnabled
                doubleTapScale={doubleTapScale}
                maxScale={MAX_SCALE_RATIO * doubleTapScale}
            >
                <Image
                    accessible
                    alt={label}
                    source={uri}
                    cachePolicy="none"
                    contentFit="contain"
                    allowDownscaling={false}
                    style={styles.image}
                />
            </Zoomable>
            {bounds && <ImagePanButtons zoomableRef={zoomableRef} sharedScale={sharedScale} size={size} bounds={bounds} />}
        </View>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1, overflow: 'hidden' },
    image: { flex: 1, margin: SPACING.md, pointerEvents: 'none' },
});
