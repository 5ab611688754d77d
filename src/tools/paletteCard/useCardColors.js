import { useMemo } from 'react';

import { selectIsDragging } from '~/editor/session/createEditorSession';
import { useEditorState, useParam } from '~/editor/session/editorContext';
import { useSettledState } from '~/editor/session/useSettledState';
import { useViewOverride } from '~/editor/session/useViewOverride';
import { useCropPalette } from '~/tools/shared/colorCards/useCropPalette';

import { listCardColors } from './cardContent';
import { getPaletteCardLayout } from './drawPaletteCard';

/** Returns the colours that the card prints, as of the last finished gesture. */
export function useCardColors() {
    const fileName = useEditorState(state => state.photos[0].fileName);
    const palette = useCropPalette(getPaletteCardLayout);
    const pickedColors = useSettledState(state => state.params.pickedColors);
    const locale = useParam('locale');

    return listCardColors({ fileName }, { palette, pickedColors, locale });
}

/** Keeps the preview's colours while the crop is dragged, because extracting them takes longer than a frame. */
export function useFrozenPalette() {
    const frozenPalette = useCropPalette(getPaletteCardLayout);
    const isDragging = useEditorState(selectIsDragging);

    useViewOverride(
        'previewParams',
        useMemo(() => (isDragging ? { frozenPalette } : undefined), [isDragging, frozenPalette]),
    );
}
