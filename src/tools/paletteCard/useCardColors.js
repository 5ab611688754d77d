import { useEffect, useMemo, useState } from 'react';

import { selectIsDragging } from '~/editor/session/createEditorSession';
import { useEditor, useEditorState, useParam } from '~/editor/session/editorContext';
import { useViewOverride } from '~/editor/session/useViewOverride';
import { logError } from '~/global/logger';

import { listCardColors } from './cardContent';
import { loadCardPalette } from './cardPalette';

function useCardPalette() {
    const { session, readFile } = useEditor();
    const photo = useEditorState(
        state => state.photos[0],
        (previous, next) => previous === next || selectIsDragging(session.getState()),
    );
    const styleId = useParam('styleId');
    const [palette, setPalette] = useState(photo.palette);

    useEffect(() => {
        let isCurrent = true;
        loadCardPalette(photo, styleId, readFile).then(
            nextPalette => isCurrent && setPalette(nextPalette),
            error => logError('loadCardPalette', error),
        );
        return () => {
            isCurrent = false;
        };
    }, [photo, styleId, readFile]);

    return palette;
}

/** Returns the colours that the card prints. */
export function useCardColors() {
    const fileName = useEditorState(state => state.photos[0].fileName);
    const palette = useCardPalette();
    const pickedColors = useParam('pickedColors');

    return listCardColors({ fileName }, { palette, pickedColors });
}

/** Keeps the preview's colours while the crop is dragged, because extracting them takes longer than a frame. */
export function useHeldPalette() {
    const heldPalette = useCardPalette();
    const isDragging = useEditorState(selectIsDragging);

    useViewOverride(
        'previewParams',
        useMemo(() => (isDragging ? { heldPalette } : undefined), [isDragging, heldPalette]),
    );
}
