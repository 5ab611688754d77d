import { StyleSheet, View } from 'react-native';

import { GUIDE_COLORS, GUIDE_OUTLINE_STYLE } from '~/components/controls/guideStyles';
import { useEditor, useEditorState } from '~/editor/session/editorContext';

import { convertToCanvasRect, getRectStyle } from './canvasGeometry';

function convertToFractionRect({ x, y, width, height }, size) {
    return { x: x / size.width, y: y / size.height, width: width / size.width, height: height / size.height };
}

/** Outlines the frame of the photo that is being cropped, with a rule-of-thirds grid. */
export default function CropGrid({ artworkRect }) {
    const { selectPhotoFrame } = useEditor();
    const frame = useEditorState(selectPhotoFrame, (first, second) => JSON.stringify(first) === JSON.stringify(second));

    if (!frame) {
        return null;
    }
    const rect = convertToCanvasRect(artworkRect, convertToFractionRect(frame.rect, frame.outputSize));

    return (
        <View
            style={[
                GUIDE_OUTLINE_STYLE,
                getRectStyle(rect),
                { transform: [{ rotate: `${frame.rotationDegrees ?? 0}deg` }] },
            ]}
        >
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
