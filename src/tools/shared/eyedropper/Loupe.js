import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Image } from 'expo-image';
import { Text, useTheme } from 'react-native-paper';
import { clamp } from 'react-native-reanimated';

import { useEditor } from '~/editor/session/editorContext';
import { RADII, SPACING } from '~/global/theme';
import { getLongEdge, scaleSize } from '~/graphics/geometry';
import { getCrop } from '~/graphics/photoTransform';
import { getTextColor } from '~/tools/shared/colorCards/cardStock';

import SampleMarker from './SampleMarker';

const RADIUS_PT = 56;
const FINGER_CLEARANCE_PT = 92;
const MAGNIFIED_EDGE_PT = 1280;
const CENTER = { x: RADIUS_PT, y: RADIUS_PT };

// Near the top of the canvas, the loupe swings to the side that has more room.
function getLoupeCenter(point, canvasWidth) {
    const y = Math.max(RADIUS_PT, point.y - FINGER_CLEARANCE_PT);
    const sideOffset = Math.sqrt(Math.max(0, FINGER_CLEARANCE_PT ** 2 - (point.y - y) ** 2));
    const x = point.x < canvasWidth / 2 ? point.x + sideOffset : point.x - sideOffset;
    return { x: clamp(x, RADIUS_PT, canvasWidth - RADIUS_PT), y };
}

function createTranslation(x, y) {
    return { transform: [{ translateX: x }, { translateY: y }] };
}

function createOrientation({ quarterTurns, straightenDegrees, isFlipped }) {
    return { transform: [{ rotate: `${90 * quarterTurns + straightenDegrees}deg` }, { scaleX: isFlipped ? -1 : 1 }] };
}

/** Magnifies the photo around `photoPoint`, clear of the finger at `canvasPoint`, inside a ring of the colour `hex`. */
export default function Loupe({ photo, photoPoint, canvasPoint, hex }) {
    const { getPhotoUri } = useEditor();
    const { colors } = useTheme();
    const center = getLoupeCenter(canvasPoint, useWindowDimensions().width);
    const imageSize = scaleSize(photo, MAGNIFIED_EDGE_PT / getLongEdge(photo));
    const imageOffset = createTranslation(
        RADIUS_PT - photoPoint.x * imageSize.width,
        RADIUS_PT - photoPoint.y * imageSize.height,
    );
    const surfaceStyle = { backgroundColor: colors.surface, outlineColor: colors.surface };

    return (
        <View style={[styles.loupe, surfaceStyle, createTranslation(center.x - RADIUS_PT, center.y - RADIUS_PT)]}>
            <View style={[styles.lens, createOrientation(getCrop(photo))]}>
                <Image source={getPhotoUri(photo)} alt="" cachePolicy="memory" style={[imageSize, imageOffset]} />
            </View>
            <View style={[styles.lens, styles.ring, { borderColor: hex }]} />
            <SampleMarker point={CENTER} hex={hex} />
            <Text variant="labelSmall" style={[styles.value, { color: getTextColor(hex), backgroundColor: hex }]}>
                {hex}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    loupe: {
        position: 'absolute',
        width: 2 * RADIUS_PT,
        height: 2 * RADIUS_PT,
        alignItems: 'center',
        justifyContent: 'flex-end',
        borderRadius: RADII.full,
        outlineWidth: 2,
        outlineStyle: 'solid',
    },
    lens: { position: 'absolute', inset: 0, borderRadius: RADII.full, overflow: 'hidden' },
    ring: { borderWidth: SPACING.sm },
    value: { marginBottom: SPACING.sm, paddingHorizontal: SPACING.sm, borderRadius: RADII.full, overflow: 'hidden' },
});
