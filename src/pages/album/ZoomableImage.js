import { StyleSheet, View } from 'react-native';
import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { Image } from 'expo-image';

import { SPACING } from '~/global/theme';
import { getLongEdge, getShortEdge } from '~/graphics/geometry';

const MIN_DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE_RATIO = 3;

/** Fits the image at `uri`, which has the proportions of `size`, and lets the user zoom into it. */
export default function ZoomableImage({ uri, size, label }) {
    // A panorama or a long screenshot needs more magnification before its short edge fills the screen.
    const doubleTapScale = Math.max(MIN_DOUBLE_TAP_SCALE, getLongEdge(size) / getShortEdge(size) / 2);

    return (
        <View testID="creation-image" style={styles.area}>
            <Zoomable
                testID="zoomable"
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
        </View>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1, overflow: 'hidden' },
    image: { flex: 1, margin: SPACING.md, pointerEvents: 'none' },
});
