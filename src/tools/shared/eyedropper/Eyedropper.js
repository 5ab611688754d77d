import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { convertToCanvasPoint } from '~/editor/canvas/canvasGeometry';
import { useCanvasGestures } from '~/editor/canvas/useCanvasGestures';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { usePhotoSample } from '~/editor/session/usePhotoSample';

import { locateOnPhoto, readColorAt } from './colorSampling';
import Loupe from './Loupe';
import SampleMarker from './SampleMarker';

const SAMPLE_EDGE_PX = 800;

function PhotoEyedropper({ photo, artworkRect, getLayout, pickedHex, onPick }) {
    const { session } = useEditor();
    const pixels = usePhotoSample(SAMPLE_EDGE_PX);
    const isSampling = useEditorState(state => state.toolView.isSampling);
    const [sample, setSample] = useState(null);
    const locatePoint = point => locateOnPhoto(photo, getLayout(session.getState()), point);
    const isPickable = point => pixels !== null && locatePoint(point).isOnPhoto;

    function pickColor(point) {
        const { cardPoint, photoPoint } = locatePoint(point);
        const hex = readColorAt(pixels, photoPoint);
        setSample({ cardPoint, photoPoint, hex });
        onPick(hex);
    }

    useCanvasGestures({
        onTap: point => isPickable(point) && pickColor(point),
        onDragStart: point => session.updateToolView({ isSampling: isPickable(point) }),
        onDrag: point => session.getState().toolView.isSampling && pickColor(point),
        onDragEnd: () => session.updateToolView({ isSampling: false }),
    });

    // After an undo or a typed value, the last sample no longer shows where the colour came from.
    if (!sample || (!isSampling && sample.hex !== pickedHex)) {
        return null;
    }
    const canvasPoint = convertToCanvasPoint(artworkRect, sample.cardPoint);
    return (
        <View style={styles.overlay}>
            <SampleMarker point={canvasPoint} hex={sample.hex} />
            {isSampling && <Loupe photo={photo} photoPoint={sample.photoPoint} canvasPoint={canvasPoint} hex={sample.hex} />}
        </View>
    );
}

/** Picks a colour from a card's photo by a tap, or by a drag with a loupe. `getLayout` returns its `size` and `photoRect`. */
export default function Eyedropper(props) {
    const photo = useEditorState(state => state.photos[0]);

    return photo ? <PhotoEyedropper key={photo.fileName} photo={photo} {...props} /> : null;
}

const styles = StyleSheet.create({
    overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
