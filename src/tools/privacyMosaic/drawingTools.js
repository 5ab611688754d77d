// What a drag on the canvas does. Only 'move' changes an existing region, so drawing cannot uncover anything.
export const DRAG_MODES = [
    { id: 'rectangle', title: 'Rectangle', icon: 'vector-rectangle' },
    { id: 'brush', title: 'Brush', icon: 'brush' },
    { id: 'move', title: 'Move', icon: 'cursor-move' },
];

const DEFAULT_BRUSH_RADIUS = 0.025;

/** Returns the id of the current drag mode. */
export function selectDragMode({ view }) {
    return view.dragMode ?? DRAG_MODES[0].id;
}

/** Returns the radius of the next stroke, as a fraction of the photo's long edge. */
export function selectBrushRadius({ view }) {
    return view.brushRadius ?? DEFAULT_BRUSH_RADIUS;
}
