import { getMeanDifference, getPixel } from '../../../test/pixels/measurePixels';
import { drawPixels } from '../../../test/pixels/renderPixels';
import { drawRotated } from '../canvasState';
import { getRectCenter } from '../geometry';
import { fillAroundRects, getOccludedRect } from '../occlusion';
import { createPaint } from '../paint';
import { createRectPath } from '../paths';

const SIZE = { width: 200, height: 200 };
const SQUARE = { x: 20, y: 20, width: 160, height: 160 };

test('fillAroundRects leaves the rectangles empty', () => {
    const pixels = drawPixels(SIZE, canvas => fillAroundRects(canvas, SIZE, [SQUARE], createPaint({ color: 'red' })));

    expect([getPixel(pixels, 19, 100), getPixel(pixels, 20, 100)]).toEqual([
        [255, 0, 0, 255],
        [0, 0, 0, 0],
    ]);
});

test.each([
    ['a tilted square', SQUARE, { tiltDegrees: -10, cornerRadius: 0 }],
    ['a circle', SQUARE, { tiltDegrees: 0, cornerRadius: 80 }],
    ['a tilted horizontal strip', { x: 10, y: 96, width: 180, height: 8 }, { tiltDegrees: 10, cornerRadius: 0 }],
    ['a tilted vertical strip', { x: 96, y: 10, width: 8, height: 180 }, { tiltDegrees: 10, cornerRadius: 0 }],
])('skipping the background in the occluded rectangle of %s changes no pixel', (_, rect, options) => {
    function drawCard(canvas, skippedRects) {
        fillAroundRects(canvas, SIZE, skippedRects, createPaint({ color: 'red' }));
        drawRotated(canvas, options.tiltDegrees, getRectCenter(rect), () =>
            canvas.drawPath(createRectPath(rect, options.cornerRadius), createPaint({ color: 'blue' })),
        );
    }

    const pixels = drawPixels(SIZE, canvas => drawCard(canvas, [getOccludedRect(rect, options)]));
    const expectedPixels = drawPixels(SIZE, canvas => drawCard(canvas, []));

    expect(getMeanDifference(pixels, expectedPixels)).toBe(0);
});
