import { PathOp, Skia } from '@shopify/react-native-skia';

import { FONT_FAMILIES } from '~/global/fonts';

import { countUndisposedObjects } from '../../../test/pixels/countUndisposedObjects';
import {
    cropPixels,
    findPixelBounds,
    getLumaDeviation,
    getMeanColor,
    getMeanDifference,
    getPixel,
    listPixels,
} from '../../../test/pixels/measurePixels';
import { createGradientPhoto, createGrayPhoto } from '../../../test/pixels/photoFactories';
import { drawPixels, readPixels } from '../../../test/pixels/renderPixels';
import { createRandom } from '../createRandom';
import { createRect, fitRect, limitSize } from '../geometry';
import { decodeImage, samplePixels } from '../images';
import { createDeckledPath } from '../materials/deckledEdge';
import { drawPaper } from '../materials/paper';
import { drawShadow } from '../materials/shadows';
import { createLinearGradient, createPaint } from '../paint';
import { combinePaths, createRectPath } from '../paths';
import { drawPhoto } from '../photoPlacement';
import { runInResourceScope } from '../resourceScope';
import { createShader, drawImage, drawShader, getColorUniform } from '../shaders';
import { drawText, layoutText } from '../typography/text';

const SIZE = { width: 64, height: 64 };
const isVisible = ([, , , alpha]) => alpha > 32;

function createCheckerboardPhoto() {
    return createGrayPhoto({ width: 255, height: 255 }, (x, y) => 255 * ((x + y) % 2));
}

describe('resource scope', () => {
    test('disposes its objects when the task throws', async () => {
        const failingTask = () => {
            createPaint({ strokeWidth: 2, dashIntervals: [2, 2], blurSigma: 1 });
            throw new Error('draw failed');
        };

        const undisposedCount = await countUndisposedObjects(() =>
            expect(() => runInResourceScope(failingTask)).toThrow('draw failed'),
        );

        expect(undisposedCount).toBe(0);
    });

    test('does not dispose an object that was not tracked', async () => {
        expect(await countUndisposedObjects(() => runInResourceScope(() => Skia.Paint()))).toBe(1);
    });

    test('throws when an object is tracked outside a scope', () => {
        expect(() => createPaint()).toThrow('outside runInResourceScope');
    });
});

describe('geometry', () => {
    test.each([
        [
            { width: 8160, height: 6144 },
            { width: 4096, height: 3084 },
        ],
        [
            { width: 640, height: 480 },
            { width: 640, height: 480 },
        ],
        [
            { width: 1, height: 20000 },
            { width: 1, height: 4096 },
        ],
    ])('limitSize turns %j into %j', (size, expectedSize) => {
        expect(limitSize(size, 4096)).toEqual(expectedSize);
    });

    test('fitRect centres the size in the bounds', () => {
        expect(fitRect({ width: 2, height: 1 }, { x: 10, y: 10, width: 40, height: 40 })).toEqual({
            x: 10,
            y: 20,
            width: 40,
            height: 20,
        });
    });
});

describe('shaders', () => {
    const TINT_SKSL =
        'uniform float gain; uniform float3 tint; half4 main(float2 position) { return half4(tint * gain, 1.0); }';

    test('uniforms are matched by name, in any order', () => {
        const pixels = drawPixels(SIZE, canvas =>
            drawShader(canvas, createShader(TINT_SKSL, { tint: getColorUniform('#204060'), gain: 2 }), createRect(SIZE)),
        );

        expect(getPixel(pixels, 5, 5)).toEqual([64, 128, 192, 255]);
    });

    test('a linear gradient runs from its first colour to its last', () => {
        const gradient = { start: { x: 8, y: 0 }, end: { x: 56, y: 0 }, colors: ['red', 'blue'] };

        const pixels = drawPixels(SIZE, canvas => drawShader(canvas, createLinearGradient(gradient), createRect(SIZE)));

        expect(getPixel(pixels, 0, 0)).toEqual([255, 0, 0, 255]);
        expect(getPixel(pixels, 63, 0)).toEqual([0, 0, 255, 255]);
    });

    test('a missing uniform is named in the error', () => {
        expect(() => runInResourceScope(() => createShader(TINT_SKSL, { gain: 1 }))).toThrow('"tint"');
    });

    test('drawImage averages fine detail in a large reduction', () => {
        const size = { width: 15, height: 15 };

        const pixels = drawPixels(size, canvas => drawImage(canvas, createCheckerboardPhoto().image, createRect(size)));

        expect(getLumaDeviation(pixels)).toBeLessThan(2);
    });
});

describe('images', () => {
    test('samplePixels returns only colours that the image has', () => {
        const sample = runInResourceScope(() => samplePixels(createCheckerboardPhoto().image, 20));

        expect(new Set(listPixels(sample).map(([red]) => red))).toEqual(new Set([0, 255]));
    });

    test('decodeImage rejects bytes that are not an image', () => {
        expect(() => runInResourceScope(() => decodeImage(Uint8Array.of(1, 2, 3)))).toThrow(
            expect.objectContaining({ code: 'image-unreadable' }),
        );
    });
});

describe('photo placement', () => {
    const photo = createGradientPhoto({ width: 128, height: 64 });

    test('a frame of the same size shows the source pixels', () => {
        expect(drawPixels(photo, canvas => drawPhoto(canvas, photo, createRect(photo)))).toEqual(readPixels(photo));
    });
});

describe('paper', () => {
    const PAPER_RECT = { x: 12, y: 12, width: 40, height: 40 };

    test('has grain around its colour', () => {
        const pixels = drawPixels(SIZE, canvas => drawPaper(canvas, createRectPath(createRect(SIZE)), { color: '#e0d0c0' }));

        expect(getMeanColor(pixels)).toEqual([0xe0, 0xd0, 0xc0, 255].map(value => expect.closeTo(value, -1)));
        expect(getLumaDeviation(pixels)).toBeGreaterThan(1);
    });

    test('a shadow is darker below the paper than above it', () => {
        const pixels = drawPixels(SIZE, canvas => drawShadow(canvas, createRectPath(PAPER_RECT), { elevation: 4 }));

        expect(getPixel(pixels, 32, 55)[3]).toBeGreaterThan(2 * getPixel(pixels, 32, 8)[3]);
    });

    function drawDeckledPaper(seed) {
        return drawPixels(SIZE, canvas => canvas.drawPath(createDeckledPath(PAPER_RECT, { depth: 4, seed }), createPaint()));
    }

    test('a deckled edge stays inside the rectangle', () => {
        const overflow = drawPixels(SIZE, canvas => {
            const paperPath = createDeckledPath(PAPER_RECT, { depth: 4, seed: 1 });
            canvas.drawPath(combinePaths(paperPath, createRectPath(PAPER_RECT), PathOp.Difference), createPaint());
        });

        expect(findPixelBounds(overflow, isVisible)).toBeNull();
    });

    test('a deckled edge is inset by at most its depth', () => {
        expect(getMeanColor(cropPixels(drawDeckledPaper(1), { x: 16, y: 16, width: 32, height: 32 }))[3]).toBe(255);
    });

    test('a deckled edge depends only on its seed', () => {
        expect(drawDeckledPaper('spring')).toEqual(drawDeckledPaper('spring'));
        expect(drawDeckledPaper('spring')).not.toEqual(drawDeckledPaper('autumn'));
    });
});

test('createRandom is uniform over 0..1', () => {
    const values = Array.from({ length: 4000 }, createRandom(7));

    const quarterShares = [0, 1, 2, 3].map(
        quarter => values.filter(value => Math.floor(value * 4) === quarter).length / values.length,
    );

    expect(quarterShares).toEqual(Array(4).fill(expect.closeTo(0.25, 1)));
});

describe('text', () => {
    const PAGE_SIZE = { width: 240, height: 100 };
    const BOX = { x: 20, y: 20, width: 200, height: 60 };
    const STYLE = { fontFamily: FONT_FAMILIES.letter, fontSize: 20 };
    const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

    const renderText = (text, style) => drawPixels(PAGE_SIZE, canvas => drawText(canvas, text, BOX, { ...STYLE, ...style }));
    const getMetrics = (text, style) => runInResourceScope(() => layoutText(text, BOX, { ...STYLE, ...style }));

    test('wraps at full size while the text fits the box', () => {
        expect(getMetrics('The tide was out and the light was gold')).toMatchObject({
            fontSize: 20,
            baselines: { length: 2 },
        });
    });

    test('shrinks to keep within maxLineCount', () => {
        const { baselines, width } = getMetrics('The tide was out and the light was gold', { maxLineCount: 1 });

        expect(baselines).toHaveLength(1);
        expect(width / BOX.width).toBeCloseTo(1, 1);
    });

    test('shrinks rather than breaking a word', () => {
        expect(getMetrics('Unforgettable', { fontSize: 44, lineHeight: 0.6 }).baselines).toHaveLength(1);
    });

    test('keeps typed line breaks beyond maxLineCount', () => {
        expect(getMetrics('one\ntwo\nthree', { maxLineCount: 1 }).baselines).toHaveLength(3);
    });

    describe.each([
        ['a long paragraph', 'wish you were here '.repeat(20)],
        ['a 300-character word', 'w'.repeat(300)],
        ['many lines', 'line\n'.repeat(8)],
        ['Chinese', '春眠不觉晓处处闻啼鸟'.repeat(8)],
        ['emoji', `${'a'.repeat(59)}${FAMILY_EMOJI}`],
    ])('with %s', (_, text) => {
        test('stays inside the box', () => {
            const bounds = findPixelBounds(renderText(text), isVisible);

            expect(Math.min(bounds.x - BOX.x, bounds.y - BOX.y)).toBeGreaterThanOrEqual(-1);
            expect(bounds.x + bounds.width).toBeLessThanOrEqual(BOX.x + BOX.width + 1);
            expect(bounds.y + bounds.height).toBeLessThanOrEqual(BOX.y + BOX.height + 1);
        });

        test('draws the last character', () => {
            expect(getMeanDifference(renderText(`${text}1`), renderText(`${text}8`))).toBeGreaterThan(0);
        });
    });

    test('draws a joined emoji as one glyph', () => {
        expect(getMetrics(FAMILY_EMOJI).width).toBeCloseTo(getMetrics('🌷').width);
    });

    test('draws emoji in colour', () => {
        expect(findPixelBounds(renderText('🍎'), ([red, green, , alpha]) => alpha > 200 && red > green + 80)).not.toBeNull();
    });

    test('draws different Chinese characters with different glyphs', () => {
        expect(renderText('立春')).not.toEqual(renderText('冬至'));
    });

    test.each(['שלום', '1. مرحبا'])('starts %s at the right of the box', text => {
        expect(findPixelBounds(renderText(text), isVisible).x).toBeGreaterThan(PAGE_SIZE.width / 2);
    });

    test('centres in both directions', () => {
        const bounds = findPixelBounds(renderText('HOH', { align: 'center', verticalAlign: 'center' }), isVisible);

        expect([bounds.x + bounds.width / 2, bounds.y + bounds.height / 2]).toEqual([
            expect.closeTo(120, -1),
            expect.closeTo(50, -1),
        ]);
    });

    test('draws nothing for an empty string', () => {
        expect(findPixelBounds(renderText(''), isVisible)).toBeNull();
    });
});
