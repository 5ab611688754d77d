import { msg } from '@lingui/core/macro';

import { isTall } from '../photoKinds';

export const SHAPES = [
    { id: 'rectangle', title: msg`Box`, icon: 'vector-rectangle' },
    { id: 'oval', title: msg`Oval`, icon: 'ellipse-outline' },
    { id: 'brush', title: msg`Brush`, icon: 'brush' },
];

export const DRAW_TAB_ID = 'draw';
export const ADJUST_TAB_ID = 'adjust';

const DEFAULT_BRUSH_WIDTH = 0.06;

/** Returns the shape that the next drag draws. Outside the tab that shows the choice, that is a rectangle. */
export function selectShape({ view, toolView }) {
    return (view.tabId === DRAW_TAB_ID && toolView.shape) || SHAPES[0].id;
}

/** Returns the width of the next stroke, as a fraction of the photo's short edge. */
export function selectBrushWidth({ toolView }) {
    return toolView.brushWidth ?? DEFAULT_BRUSH_WIDTH;
}

/**
 * Returns what a drag with one finger does: 'draw', 'adjust' or 'scroll'. Only 'adjust' changes an existing region, so
 * drawing cannot uncover anything.
 */
export function selectDragMode({ photos, view }) {
    if (view.tabId === ADJUST_TAB_ID) {
        return 'adjust';
    }
    return view.tabId !== DRAW_TAB_ID && isTall(photos[0]) ? 'scroll' : 'draw';
}
