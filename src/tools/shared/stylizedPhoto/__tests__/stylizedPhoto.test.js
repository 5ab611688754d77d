import { convertToRadians } from '~/graphics/geometry';
import { runWithRenderTarget } from '~/graphics/passes';
import { createShader, drawShader } from '~/graphics/shaders';
import { createArtboard, renderPhotoLayer } from '~/graphics/stylization/artboard';
import { FLOW_SKSL, renderFlow } from '~/graphics/stylization/flow';
import { photoPaintingTool } from '~/tools/photoPainting';
import { photoSketchTool } from '~/tools/photoSketch';

import {
    cropPixels,
    getLumaDeviation,
    getMeanColor,
    getMeanDifference,
    getMeanLuma,
    listLumas,
} from '../../../../../test/pixels/measurePixels';
import { createGrayPhoto, createScenePhoto, createSolidPhoto } from '../../../../../test/pixels/photoFactories';
import { drawPixels, readPixels, renderPixels } from '../../../../../test/pixels/renderPixels';

const SIZE = { width: 48, height: 48 };
const CENTER_RECT = { x: 8, y: 8, width: 32, height: 32 };
const TOOLS = [photoSketchTool, photoPaintingTool];
const STYLE_IDS = TOOLS.flatMap(tool => tool.styles.map(style => style.id));

function renderStyle(styleId, photo, strength = 100) {
    const tool = TOOLS.find(({ styles }) => styles.some(style => style.id === styleId));
    return renderPixels(tool, { photos: [photo], params: { styleId, strength } });
}

function renderFlatColor(styleId, color) {
    return cropPixels(renderStyle(styleId, createSolidPhoto({ ...SIZE, color })), CENTER_RECT);
}

function renderGrayLevels(styleId, getLevel) {
    return renderStyle(styleId, createGrayPhoto(SIZE, getLevel));
}

function getColumnLuma(pixels, x, width) {
    return getMeanLuma(cropPixels(pixels, { ...CENTER_RECT, x, width }));
}

/** Returns how much the centre differs from itself when shifted, which is least along the direction of its strokes. */
function getShiftDifference(pixels, shiftX, shiftY) {
    const shiftedRect = { ...CENTER_RECT, x: CENTER_RECT.x + shiftX, y: CENTER_RECT.y + shiftY };
    return getMeanDifference(cropPixels(pixels, CENTER_RECT), cropPixels(pixels, shiftedRect));
}

describe.each(['pencil', 'oil'])('%s strength', styleId => {
    const photo = createScenePhoto({ width: 32, height: 24 });

    test('0 returns the source pixels', () => {
        expect(renderStyle(styleId, photo, 0)).toEqual(readPixels(photo));
    });

    test('increases the difference from the photo monotonically', () => {
        const [low, middle, high] = [10, 50, 100].map(strength =>
            getMeanDifference(renderStyle(styleId, photo, strength), readPixels(photo)),
        );

        expect(low).toBeLessThan(middle);
        expect(middle).toBeLessThan(high);
    });
});

describe.each(STYLE_IDS)('%s', styleId => {
    test('keeps an edge at its position', () => {
        const pixels = renderGrayLevels(styleId, x => (x < 24 ? 30 : 230));

        expect(getColumnLuma(pixels, 26, 2) - getColumnLuma(pixels, 21, 2)).toBeGreaterThan(100);
    });

    test('renders a white photo of one pixel as a light pixel', () => {
        expect(getMeanLuma(renderStyle(styleId, createSolidPhoto({ width: 1, height: 1, color: 'white' })))).toBeGreaterThan(
            180,
        );
    });
});

test('the artboard has the same size in a preview and an export', () => {
    const outputSize = { width: 4096, height: 3072 };

    const previewArtboard = runWithRenderTarget({ pixelScale: 750 / 4096 }, () => createArtboard(outputSize));

    expect(previewArtboard.width).toBeCloseTo(createArtboard(outputSize).width);
});

test.each([30, 90, 135])('strokes follow stripes that run at %i degrees', expectedDegrees => {
    const DEGREES_SKSL = `${FLOW_SKSL}
        uniform shader flowLayer;
        half4 main(float2 position) {
            float2 tangent = decodeTangent(flowLayer.eval(position));
            return half4(degrees(atan(tangent.y, tangent.x)) / 255.0, 0.0, 0.0, 1.0);
        }`;
    const angle = convertToRadians(expectedDegrees);
    const photo = createGrayPhoto(SIZE, (x, y) => 128 + 100 * Math.sin((y * Math.cos(angle) - x * Math.sin(angle)) / 2));
    const artboard = { ...SIZE, pixelsPerUnit: 1 };

    const pixels = drawPixels(SIZE, canvas => {
        const flowLayer = renderFlow(artboard, renderPhotoLayer(artboard, photo));
        drawShader(canvas, createShader(DEGREES_SKSL, {}, [flowLayer]), CENTER_RECT);
    });

    expect(getMeanColor(cropPixels(pixels, CENTER_RECT))[0]).toBeCloseTo(expectedDegrees, -1);
});

describe('Photo Sketch', () => {
    test('Pencil maps white, grey and black to decreasing lumas', () => {
        const [white, grey, black] = ['white', 'grey', 'black'].map(color => getMeanLuma(renderFlatColor('pencil', color)));

        expect(white).toBeGreaterThan(240);
        expect(grey).toBeLessThan(white - 20);
        expect(black).toBeLessThan(100);
    });

    test('Pencil hatches a flat tone along the rising diagonal', () => {
        const pixels = renderGrayLevels('pencil', () => 110);

        expect(getShiftDifference(pixels, 1, 1)).toBeGreaterThan(1.5 * getShiftDifference(pixels, 1, -1));
    });

    test('Pencil widens the tonal range of a dark, flat photo', () => {
        const pixels = renderGrayLevels('pencil', x => (x < 24 ? 40 : 70));

        expect(getColumnLuma(pixels, 30, 10) - getColumnLuma(pixels, 8, 10)).toBeGreaterThan(60);
    });

    test('Ink draws only the boundary of two light areas', () => {
        const pixels = renderGrayLevels('ink', x => (x < 24 ? 215 : 255));

        expect(getColumnLuma(pixels, 23, 1)).toBeLessThan(100);
        expect(Math.min(getColumnLuma(pixels, 8, 8), getColumnLuma(pixels, 30, 8))).toBeGreaterThan(235);
    });

    test('Charcoal puts white chalk on toned paper', () => {
        const pixels = renderGrayLevels('charcoal', () => 255);

        expect(getColumnLuma(pixels, 0, 1)).toBeLessThan(215);
        expect(Math.max(...listLumas(pixels))).toBeGreaterThan(230);
    });

    test.each([
        ['pencil', false],
        ['coloredPencil', true],
    ])('%s keeps the hue of the photo: %s', (styleId, isHueExpected) => {
        const [red, , blue] = getMeanColor(renderFlatColor(styleId, '#2060d0'));

        expect(blue > red + 20).toBe(isHueExpected);
    });
});

describe('Photo Painting', () => {
    describe.each(['oil', 'watercolor', 'gouache'])('%s on a flat colour', styleId => {
        let pixels;

        beforeAll(() => {
            pixels = renderFlatColor(styleId, '#c05030');
        });

        test('keeps its hue', () => {
            const [red, green, blue] = getMeanColor(pixels);

            expect(red).toBeGreaterThan(green + 50);
            expect(green).toBeGreaterThan(blue);
        });

        test('adds texture', () => {
            expect(getLumaDeviation(pixels)).toBeGreaterThan(1);
        });
    });

    test('Watercolour does not darken a highlight', () => {
        expect(getMeanLuma(renderFlatColor('watercolor', '#fcfcfc'))).toBeGreaterThan(243);
    });

    test('Gouache raises the luma of black', () => {
        expect(Math.min(...listLumas(renderFlatColor('gouache', 'black')))).toBeGreaterThan(25);
    });
});
