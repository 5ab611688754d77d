import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Image } from 'expo-image';
import { useTheme } from 'react-native-paper';

import { RADII, SPACING } from '~/global/theme';
import { getTilePicture } from '~/tools/tilePictures';

const SCREEN_HEIGHT_FRACTION = 0.26;
const FRAME_ASPECT_RATIO = 0.8;
// Each frame's distance from the front one, in drawing order.
const FRAME_OFFSETS = [-2, 2, -1, 1, 0];
const CHANGE_PER_OFFSET = { translationFraction: 0.2, rotationDegrees: 5, scale: 0.14, opacity: 0.36 };

/** The start screen's picture: a live photo in front of the frames before and after it. */
export default function FrameStack() {
    const { colors } = useTheme();
    const height = useWindowDimensions().height * SCREEN_HEIGHT_FRACTION;

    function renderFrame(offset) {
        const transform = [
            { translateX: offset * CHANGE_PER_OFFSET.translationFraction * height },
            { rotate: `${offset * CHANGE_PER_OFFSET.rotationDegrees}deg` },
            { scale: 1 - Math.abs(offset) * CHANGE_PER_OFFSET.scale },
        ];
        return (
            <View
                key={offset}
                style={[StyleSheet.absoluteFill, styles.frame, { transform, backgroundColor: colors.background }]}
            >
                <Image
                    source={getTilePicture('livePhoto')}
                    alt=""
                    style={[styles.picture, { opacity: 1 - Math.abs(offset) * CHANGE_PER_OFFSET.opacity }]}
                />
            </View>
        );
    }

    return (
        <View aria-hidden style={{ height, aspectRatio: FRAME_ASPECT_RATIO }}>
            {FRAME_OFFSETS.map(renderFrame)}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { padding: SPACING.xs, borderRadius: RADII.lg },
    picture: { flex: 1, borderRadius: RADII.lg - SPACING.xs },
});
