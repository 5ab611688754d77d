import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUIDE_COLORS, GUIDE_OUTLINE_STYLE } from '~/components/controls/guideStyles';
import { convertToCanvasRect, getRectStyle } from '~/editor/canvas/canvasGeometry';
import { useCanvasGestures } from '~/editor/canvas/useCanvasGestures';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { RADII } from '~/global/theme';
import { createSquare, listCorners } from '~/graphics/geometry';

import { selectDragMode } from './drawingTools';
import { selectSelectedRegion } from './regionActions';
import { handleRegionTap, startRegionDrag } from './regionGestures';
import { getRegionBounds } from './regions';

const HANDLE_RADIUS_PT = 6;

/** Draws, selects, moves and resizes regions, and outlines the selected one. */
export default function PrivacyMosaicOverlay({ artworkRect }) {
    const { session } = useEditor();
    const region = useEditorState(selectSelectedRegion);
    const dragMode = useEditorState(selectDragMode);
    const dragHandlerRef = useRef(null);

    useCanvasGestures({
        onTap: point => handleRegionTap(session, point, artworkRect),
        onDragStart(point) {
            dragHandlerRef.current = startRegionDrag(session, point, artworkRect);
        },
        onDrag: point => dragHandlerRef.current(point),
    });

    if (!region) {
        return null;
    }
    const rect = convertToCanvasRect(artworkRect, getRegionBounds(region, artworkRect));
    const handleCenters = dragMode === 'move' && region.shape === 'rectangle' ? listCorners(rect) : [];

    return (
        <>
            <View style={[GUIDE_OUTLINE_STYLE, getRectStyle(rect)]} />
            {handleCenters.map((center, index) => (
                <View
                    key={index}
                    style={[GUIDE_OUTLINE_STYLE, styles.handle, getRectStyle(createSquare(center, HANDLE_RADIUS_PT))]}
                />
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    handle: { borderRadius: RADII.full, backgroundColor: GUIDE_COLORS.line },
});
