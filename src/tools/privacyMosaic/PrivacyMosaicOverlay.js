import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { GUIDE_COLORS, GUIDE_OUTLINE_STYLE } from '~/components/controls/guideStyles';
import { getRectStyle } from '~/editor/canvas/canvasGeometry';
import { useCanvasGestures } from '~/editor/canvas/useCanvasGestures';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { RADII } from '~/global/theme';
import { mapPoint } from '~/graphics/affineTransform';
import { createRect, createSquare, getRectCenter, listCorners } from '~/graphics/geometry';
import { getCrop, getDrawnPhotoSize, getPhotoTransform } from '~/graphics/photoTransform';

import { selectDragMode } from './editing/drawingTools';
import { selectSelectedRegion } from './editing/regionActions';
import { handleRegionTap, startRegionDrag } from './editing/regionGestures';
import { getPointBounds, getRegionBounds } from './regions';
import { selectOpenSuggestions } from './suggestions/suggestionSelectors';
import { useSuggestionActions } from './suggestions/useSuggestionActions';

const HANDLE_RADIUS_PT = 6;
// The search for text blocks the JavaScript thread, so it waits until the photo's preview has been drawn.
const SEARCH_DELAY_MS = 250;

function RegionOutline({ region, photo, artworkRect, style, testID }) {
    const bounds = getRegionBounds(region, photo);
    const displaySize = getDrawnPhotoSize(photo, artworkRect);
    const [width, height] = [bounds.width * displaySize.width, bounds.height * displaySize.height];
    const center = mapPoint(getPhotoTransform(photo, artworkRect), getRectCenter(bounds));
    const { quarterTurns, straightenDegrees } = getCrop(photo);

    return (
        <View
            testID={testID}
            style={[
                GUIDE_OUTLINE_STYLE,
                style,
                region.shape === 'oval' && styles.oval,
                getRectStyle({ x: center.x - width / 2, y: center.y - height / 2, width, height }),
                { transform: [{ rotate: `${90 * quarterTurns + straightenDegrees}deg` }] },
            ]}
        />
    );
}

// They are clipped, because a crop can leave some outside the artwork.
function SuggestionOutlines({ photo, artworkRect }) {
    const suggestions = useEditorState(selectOpenSuggestions, shallowEqual);
    const outlineProps = { photo, artworkRect: createRect(artworkRect), style: styles.suggestion };

    return (
        <View style={[styles.clip, getRectStyle(artworkRect)]}>
            {suggestions.map((region, index) => (
                <RegionOutline key={index} testID="suggestion-outline" region={region} {...outlineProps} />
            ))}
        </View>
    );
}

function SelectionOutline({ photo, artworkRect, hasHandles }) {
    const region = useEditorState(selectSelectedRegion);

    if (!region) {
        return null;
    }
    const corners = hasHandles && region.shape !== 'brush' ? listCorners(getPointBounds(region)) : [];
    const getHandleRect = corner => createSquare(mapPoint(getPhotoTransform(photo, artworkRect), corner), HANDLE_RADIUS_PT);

    return (
        <>
            <RegionOutline region={region} photo={photo} artworkRect={artworkRect} />
            {corners.map((corner, index) => (
                <View key={index} style={[GUIDE_OUTLINE_STYLE, styles.handle, getRectStyle(getHandleRect(corner))]} />
            ))}
        </>
    );
}

function useSuggestionSearch({ fileName }) {
    const { session } = useEditor();
    const { searchPhoto } = useSuggestionActions();

    useEffect(() => {
        const [photo] = session.getState().photos;
        const controller = new AbortController();
        const timeoutId = setTimeout(async () => {
            await searchPhoto('lines', photo, controller.signal);
            await searchPhoto('faces', photo, controller.signal);
        }, SEARCH_DELAY_MS);

        return () => {
            clearTimeout(timeoutId);
            controller.abort();
        };
    }, [session, searchPhoto, fileName]);
}

/** Searches the photo and outlines the suggestions, and draws, selects, moves and resizes regions. */
export default function PrivacyMosaicOverlay({ artworkRect }) {
    const { session } = useEditor();
    const photo = useEditorState(state => state.photos[0]);
    const dragMode = useEditorState(selectDragMode);
    const dragHandlerRef = useRef(null);
    const displaySize = getDrawnPhotoSize(photo, artworkRect);

    useSuggestionSearch(photo);
    useCanvasGestures({
        onTap: point => handleRegionTap(session, point, displaySize),
        onDragStart(point) {
            dragHandlerRef.current = startRegionDrag(session, point, displaySize);
        },
        onDrag: dragMode === 'scroll' ? undefined : point => dragHandlerRef.current(point),
    });

    return (
        <>
            <SuggestionOutlines photo={photo} artworkRect={artworkRect} />
            <SelectionOutline photo={photo} artworkRect={artworkRect} hasHandles={dragMode === 'adjust'} />
        </>
    );
}

const styles = StyleSheet.create({
    clip: { overflow: 'hidden', pointerEvents: 'none' },
    suggestion: { borderColor: GUIDE_COLORS.halo, outlineWidth: 2, outlineColor: GUIDE_COLORS.suggestion, borderRadius: 2 },
    oval: { borderRadius: '50%' },
    handle: { borderRadius: RADII.full, backgroundColor: GUIDE_COLORS.line },
});
