import { StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from 'react-native-paper';

import Envelope from '~/components/letters/Envelope';
import { getPaperShadow } from '~/components/letters/shadows';
import { PALETTES } from '~/letters/themes';
import { getTilePicture } from '~/tools/tilePictures';

const ENVELOPE_THEME_IDS = { envelopeId: 'starlight', paletteId: 'midnight' };
const PRINT_BORDER_COLOR = PALETTES[0].colors.paper;

// Lengths are fractions of the collage's width.
const COLLAGE_HEIGHT = 0.62;
const PRINT_BORDER_WIDTH = 0.014;
const ENVELOPE_PLACEMENT = { left: 0.3, top: 0.3, width: 0.4, angleDegrees: -4 };
const PRINT_PLACEMENTS = [
    { toolId: 'glassArchive', left: 0.06, top: 0.13, width: 0.33, angleDegrees: -10 },
    { toolId: 'glassCalendar', left: 0.61, top: 0.13, width: 0.33, angleDegrees: 9 },
    { toolId: 'flowingLightFan', left: 0.33, top: 0.05, width: 0.34, angleDegrees: 1 },
];

function getPlacementStyle({ left, top, width, angleDegrees }, collageWidth) {
    return {
        position: 'absolute',
        left: left * collageWidth,
        top: top * collageWidth,
        width: width * collageWidth,
        transform: [{ rotate: `${angleDegrees}deg` }],
    };
}

/** Prints made by the PRO tools and a PRO envelope, scattered as on a desk. */
export default function SupportCollage({ width }) {
    const { colors } = useTheme();
    const printStyle = {
        padding: PRINT_BORDER_WIDTH * width,
        backgroundColor: PRINT_BORDER_COLOR,
        boxShadow: getPaperShadow(ENVELOPE_PLACEMENT.width * width),
    };

    return (
        <View aria-hidden style={{ height: COLLAGE_HEIGHT * width }}>
            <LinearGradient colors={[colors.primaryContainer, colors.background]} style={StyleSheet.absoluteFill} />
            {PRINT_PLACEMENTS.map(placement => (
                <View key={placement.toolId} style={[getPlacementStyle(placement, width), printStyle]}>
                    <Image source={getTilePicture(placement.toolId)} style={styles.picture} />
                </View>
            ))}
            <Envelope
                themeIds={ENVELOPE_THEME_IDS}
                width={ENVELOPE_PLACEMENT.width * width}
                style={getPlacementStyle(ENVELOPE_PLACEMENT, width)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    picture: { width: '100%', aspectRatio: 1 },
});
