import { ClipOp } from '@shopify/react-native-skia';

/** Runs `draw` with the canvas clipped to `path`. */
export function drawClipped(canvas, path, draw) {
    canvas.save();
    canvas.clipPath(path, ClipOp.Intersect, true);
    draw();
    canvas.restore();
}

/** Runs `draw` with the canvas rotated clockwise by `degrees` around the point `center`. */
export function drawRotated(canvas, degrees, center, draw) {
    canvas.save();
    canvas.rotate(degrees, center.x, center.y);
    draw();
    canvas.restore();
}
