import { drawClipped } from '~/graphics/canvasState';
import { createLinearGradient, createPaint, createRadialGradient } from '~/graphics/paint';
import { createRectPath, parseSvgPath } from '~/graphics/paths';

function convertPoint([x, y]) {
    return { x, y };
}

function convertStopColor([, color, opacity]) {
    return (
        color +
        Math.round(opacity * 255)
            .toString(16)
            .padStart(2, '0')
    );
}

function convertPaint(paint) {
    if (typeof paint === 'string') {
        return { color: paint };
    }
    const stops = { colors: paint.stops.map(convertStopColor), positions: paint.stops.map(([offset]) => offset) };
    const shader =
        paint.type === 'radial'
            ? createRadialGradient({ center: convertPoint(paint.center), radius: paint.radius, ...stops })
            : createLinearGradient({ start: convertPoint(paint.from), end: convertPoint(paint.to), ...stops });
    return { shader };
}

function drawPattern(canvas, path, { tileSize, shapes }) {
    const { x, y, width, height } = path.getBounds();
    // A tile's paths are long, so they are parsed once for all tiles.
    const parsedShapes = shapes.map(shape => ({ ...shape, path: parseSvgPath(shape.d) }));
    drawClipped(canvas, path, () => {
        for (let tileY = 0; tileY < y + height; tileY += tileSize) {
            for (let tileX = 0; tileX < x + width; tileX += tileSize) {
                drawGroup(canvas, { offset: [tileX, tileY], shapes: parsedShapes });
            }
        }
    });
}

function drawPathShape(canvas, { d, path = parseSvgPath(d), fill, stroke, strokeWidth, opacity }) {
    if (fill?.type === 'pattern') {
        drawPattern(canvas, path, fill);
    } else if (fill) {
        canvas.drawPath(path, createPaint({ ...convertPaint(fill), opacity }));
    }
    if (stroke) {
        canvas.drawPath(path, createPaint({ ...convertPaint(stroke), opacity, strokeWidth }));
    }
}

function drawGroup(canvas, { shapes, clip, offset = [0, 0] }) {
    const drawShapes = () => shapes.forEach(shape => (shape.shapes ? drawGroup : drawPathShape)(canvas, shape));
    canvas.save();
    canvas.translate(...offset);
    if (clip) {
        drawClipped(canvas, parseSvgPath(clip), drawShapes);
    } else {
        drawShapes();
    }
    canvas.restore();
}

/** Draws a drawing of ~/letters/artwork with Skia, stretched over `rect`. Call it inside a resource scope. */
export function drawVectorDrawing(canvas, drawing, rect) {
    drawClipped(canvas, createRectPath(rect), () => {
        canvas.translate(rect.x, rect.y);
        canvas.scale(rect.width / drawing.width, rect.height / drawing.height);
        drawGroup(canvas, drawing);
    });
}
