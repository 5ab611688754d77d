import { createPaint } from '~/graphics/paint';
import { createPolygonPath, parseSvgPath } from '~/graphics/paths';

import { advanceNode, rotateNode, traceStem } from './nodes';

const SHAPE_LENGTH = 100;

/** SVG outlines that start at the origin and extend SHAPE_LENGTH units to the right. */
export const SHAPES = {
    leaf: 'M0 0C18-28 62-28 100 0C66 20 22 26 0 0Z',
    blade: 'M0 0C16-13 55-10 100 2C58 7 20 11 0 0Z',
    petal: 'M0 0C25-48 100-58 100 0C100 58 25 48 0 0Z',
    lotusPetal: 'M0 0C14-36 66-34 100 0C66 34 14 36 0 0Z',
    fruit: 'M6 0C-8-42 30-62 56-58C84-54 98-26 100 0C98 26 84 54 56 58C30 62-8 42 6 0Z',
    ginkgo: 'M0-1L36-2Q54-8 62-46C84-44 104-22 98-5L82 0L98 5C104 22 84 44 62 46Q54 8 36 2L0 1Z',
    maple: `M0-1L30-1Q20-8 16-22Q28-19 35-11Q30-28 37-46Q50-30 48-14Q60-34 82-36Q76-16 57-6Q78-13 100 0
        Q78 13 57 6Q76 16 82 36Q60 34 48 14Q50 30 37 46Q30 28 35 11Q28 19 16 22Q20 8 30 1L0 1Z`,
    swallow: `M100 0Q92-8 80-7Q74-44 26-66Q54-36 56-8L40-4L0-18L28 0L0 18L40 4L56 8Q54 36 26 66Q74 44 80 7Q92 8 100 0Z`,
    goose: 'M0-6Q30-24 50 2Q68-28 100-16Q70-16 51 13Q30-12 0-6Z',
    pineTier: 'M0 0Q52-22 92-78Q98-56 90-42Q104-30 95-12Q106 4 94 18Q104 36 90 46Q98 60 92 78Q52 22 0 0Z',
};

/** Creates the drawing functions of a scene. Paints and outlines are reused, because a plant repeats them many times. */
export function createSceneBrush(canvas) {
    const paintsByColor = {};
    const pathsByShape = {};

    function getPaint(color) {
        paintsByColor[color] ??= createPaint({ color });
        return paintsByColor[color];
    }

    function drawShape(shape, node, length, color) {
        pathsByShape[shape] ??= parseSvgPath(shape);
        canvas.save();
        canvas.translate(node.x, node.y);
        canvas.rotate(node.degrees, 0, 0);
        canvas.scale(length / SHAPE_LENGTH, length / SHAPE_LENGTH);
        canvas.drawPath(pathsByShape[shape], getPaint(color));
        canvas.restore();
    }

    function drawStem(nodes, [startWidth, endWidth], color) {
        const traceSide = degrees =>
            nodes.map(node =>
                advanceNode(rotateNode(node, degrees), (startWidth + (endWidth - startWidth) * node.progress) / 2),
            );
        const outline = createPolygonPath([...traceSide(-90), ...traceSide(90).reverse()]);
        canvas.drawPath(outline, getPaint(color));
    }

    function drawLine(node, length, width, color) {
        drawStem(traceStem(node, { length, segmentCount: 1, getTurnDegrees: () => 0 }), [width, width / 2], color);
    }

    function drawDot({ x, y }, radius, color) {
        canvas.drawCircle(x, y, radius, getPaint(color));
    }

    return { drawShape, drawStem, drawLine, drawDot };
}
