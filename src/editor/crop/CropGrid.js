import { StyleSheet, View } from 'react-native';

import { GUIDE_COLORS, GUIDE_OUTLINE_STYLE } from '~/components/controls/guideStyles';
import { getRectStyle } from '~/editor/canvas/canvasGeometry';

/** Outlines `rect` on the canvas, with a rule-of-thirds grid. */
export default function CropGrid({ rect, rotationDegrees = 0 }) {
    return (
        <View style={[GUIDE_OUTLINE_STYLE, getRectStyle(rect), { transform: [{ rotate: `${rotationDegrees}deg` }] }]}>
            <View style={[styles.third, styles.middleColumn]} />
            <View style={[styles.third, styles.middleRow]} />
        </View>
    );
}

const styles = StyleSheet.create({
    third: { position: 'absolute', borderColor: GUIDE_COLORS.faintLine },
    middleColumn: { top: 0, bottom: 0, left: '33.3%', right: '33.3%', borderLeftWidth: 1, borderRightWidth: 1 },
    middleRow: { left: 0, right: 0, top: '33.3%', bottom: '33.3%', borderTopWidth: 1, borderBottomWidth: 1 },
});
