import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { convertToCanvasPoint } from '~/editor/canvas/canvasGeometry';
import { useCanvasGestures } from '~/editor/canvas/useCanvasGestures';
import { useEditor, useEditorState, useParam } from '~/editor/session/editorContext';
import { usePhotoSample } from '~/editor/session/usePhotoSample';

import { locateOnPhoto, readColorAt } from './eyedropper';
import Loupe from './Loupe';
import SampleMarker from './SampleMarker';

const SAMPLE_EDGE_PX = 800;

function Eyedropper({ photo, artworkRect }) {
    const { session } = useEditor();
    const pixels = usePhotoSample(SAMPLE_EDGE_PX);
    const pickedHex = useParam('pickedHex');
    const isSampling = useEditorState(state => state.view.isSampling);
    const [sample, setSample] = useState(null);
    const isPickable = point => pixels !== null && locateOnPhoto(photo, point).isOnPhoto;

    function pickColor(point) {
        const { cardPoint, photoPoint } = locateOnPhoto(photo, point);
        const hex = readColorAt(pixels, photoPoint);
        setSample({ cardPoint, photoPoint, hex });
        session.updateParams({ pickedHex: hex });
    }

    useCanvasGestures({
        onTap: point => isPickable(point) && pickColor(point),
        onDragStart: point => session.updateView({ isSampling: isPickable(point) }),
        onDrag: point => session.getState().view.isSampling && pickColor(point),
        onDragEnd: () => session.updateView({ isSampling: false }),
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

/** Picks the base colour from the card's photo by a tap, or by a drag with a loupe. */
export default function EyedropperOverlay({ artworkRect }) {
    const photo = useEditorState(state => state.photos[0]);

    return photo ? <Eyedropper key={photo.fileName} photo={photo} artworkRect={artworkRect} /> : null;
}

const styles = StyleSheet.create({
    overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
