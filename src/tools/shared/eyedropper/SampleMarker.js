import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '~/global/theme';
import { getTextColor } from '~/tools/shared/colorCards/cardStock';

/** A ring around the sampled `point` that contrasts with the colour `hex` under it. */
export default function SampleMarker({ point, hex }) {
    return <View style={[styles.marker, { left: point.x, top: point.y, borderColor: getTextColor(hex) }]} />;
}

const styles = StyleSheet.create({
    marker: {
        position: 'absolute',
        width: SPACING.lg,
        height: SPACING.lg,
        margin: -SPACING.lg / 2,
        borderWidth: 2,
        borderRadius: RADII.full,
    },
});
