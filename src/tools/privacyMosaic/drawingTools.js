export const SHAPES = [
    { id: 'rectangle', title: 'Rectangle', icon: 'vector-rectangle' },
    { id: 'brush', title: 'Brush', icon: 'brush' },
];

const DEFAULT_BRUSH_RADIUS = 0.025;

/** Returns the shape that the next drag draws. */
export function selectShape({ view }) {
    return view.shape ?? SHAPES[0].id;
}

/** Returns the radius of the next stroke, as a fraction of the photo's long edge. */
export function selectBrushRadius({ view }) {
    return view.brushRadius ?? DEFAULT_BRUSH_RADIUS;
}
