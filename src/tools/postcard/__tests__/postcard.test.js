import { resolveItem } from '~/editor/document/items';
import { convertCreationToDocument, openDocument } from '~/editor/document/openDocument';
import { convertToFractionRect, getOverlapShare } from '~/graphics/geometry';

import { postcardTool } from '..';
import { findChangedBounds } from '../../../../test/pixels/findChangedBounds';
import { listDrawnTexts } from '../../../../test/pixels/listDrawnTexts';
import { findPixelBounds, getMeanDifference } from '../../../../test/pixels/measurePixels';
import { createScenePhoto, createSolidPhoto } from '../../../../test/pixels/photoFactories';
import { createTestArtwork, renderPixels } from '../../../../test/pixels/renderPixels';

jest.mock('~/graphics/noise', () => require('../../../../test/pixels/sawtoothNoise'));

const RENDER_OPTIONS = { maxEdgePx: 120 };
const BACK_PAGE = { ...RENDER_OPTIONS, outputFormat: 'pdf', pageIndex: 1 };

function isMagenta([red, green, blue]) {
    return red > 200 && green < 60 && blue > 200;
}

test('three of the six styles need PRO', () => {
    expect(postcardTool.styles.map(style => style.isPro)).toEqual([false, false, false, true, true, true]);
});

test('the output has the photo in its upper half', () => {
    const pixels = renderPixels(postcardTool, { ...RENDER_OPTIONS, photos: [createSolidPhoto({ color: 'magenta' })] });
    const bounds = findPixelBounds(pixels, isMagenta);

    expect(bounds.y + bounds.height).toBeLessThan(pixels.height / 2);
    expect(bounds.width).toBeGreaterThan(0.8 * pixels.width);
});

describe('a stamp', () => {
    let pixels;
    let bounds;

    beforeAll(() => {
        const stamp = createSolidPhoto({ color: 'magenta', width: 80, height: 40, role: 'stamp' });
        pixels = renderPixels(postcardTool, { ...BACK_PAGE, photos: [createScenePhoto(), stamp] });
        bounds = findPixelBounds(pixels, isMagenta);
    });

    test('is at the top right of the back', () => {
        expect(bounds.x).toBeGreaterThan(0.7 * pixels.width);
        expect(bounds.y + bounds.height).toBeLessThan(0.42 * pixels.height);
    });

    test('keeps its aspect ratio', () => {
        expect(bounds.width / bounds.height).toBeCloseTo(2, 0);
    });
});

test.each(postcardTool.styles)('the front of the $id style shows the photo', ({ id }) => {
    const [darkFront, lightFront] = ['#101010', '#E0E0E0'].map(color =>
        renderPixels(postcardTool, {
            photos: [createSolidPhoto({ color })],
            params: { styleId: id },
            outputFormat: 'pdf',
            ...RENDER_OPTIONS,
        }),
    );

    expect(getMeanDifference(darkFront, lightFront)).toBeGreaterThan(20);
});

test.each([
    ['one long word', 'W'.repeat(400)],
    ['40 lines', 'WWWWWWWWW\n'.repeat(40)],
])('a message of %s stays left of the address', (_, message) => {
    const photos = [createScenePhoto()];
    const blankPixels = renderPixels(postcardTool, { ...BACK_PAGE, photos });
    const pixels = renderPixels(postcardTool, { ...BACK_PAGE, photos, params: { message } });

    const { x, width } = findChangedBounds(pixels, blankPixels);
    expect(x + width).toBeLessThan(0.55 * pixels.width);
});

describe('orientation', () => {
    const portraitPhoto = { width: 300, height: 400 };

    test.each([
        ['landscape', { width: 400, height: 300 }],
        ['portrait', portraitPhoto],
        ['landscape', { ...portraitPhoto, crop: { quarterTurns: 1 } }],
    ])('defaults to %s for the photo %j', (expectedOrientation, photo) => {
        expect(postcardTool.createDefaultParams({ photos: [photo] }).orientation).toBe(expectedOrientation);
    });

    test('a stored postcard without one stays landscape, 6 × 4 in', () => {
        const creation = { photos: [portraitPhoto], params: { styleId: 'classic', caption: '', message: '', address: '' } };
        const storedDocument = convertCreationToDocument(postcardTool, creation, { id: 'new', outputFormat: 'pdf' });

        const document = openDocument(postcardTool, storedDocument);

        const item = resolveItem(postcardTool, document, document.items[0]);
        expect(postcardTool.getOutputSize(item)).toEqual({ width: 1800, height: 1200 });
    });
});

test.each([
    ['a6', 'portrait', { width: 1240, height: 1748 }],
    ['6x4', 'portrait', { width: 1200, height: 1800 }],
    ['7x5', 'landscape', { width: 2100, height: 1500 }],
])('the front of a %s %s card alone is %j px', (sizeId, orientation, expectedSize) => {
    const params = { sizeId, orientation, isBackShown: false };

    expect(postcardTool.getOutputSize({ params, outputFormat: 'jpeg' })).toEqual(expectedSize);
});

test('the crop frame of a portrait 7 × 5 in card is where its photo is drawn', () => {
    const options = { photos: [createSolidPhoto({ color: 'magenta' })], params: { sizeId: '7x5', orientation: 'portrait' } };
    const artwork = createTestArtwork(postcardTool, options);
    const pixels = renderPixels(postcardTool, { ...RENDER_OPTIONS, ...options });

    const frameRect = convertToFractionRect(postcardTool.getPhotoFrame(artwork).rect, postcardTool.getOutputSize(artwork));

    const drawnRect = convertToFractionRect(findPixelBounds(pixels, isMagenta), pixels);
    expect(Math.min(getOverlapShare(frameRect, drawnRect), getOverlapShare(drawnRect, frameRect))).toBeGreaterThan(0.93);
});

test.each([
    ['', 1],
    ['Anytown', 0],
])('with the address %j, the prompt for it is printed %i times', (address, expectedCount) => {
    const texts = listDrawnTexts(() =>
        renderPixels(postcardTool, { ...BACK_PAGE, photos: [createScenePhoto()], params: { address } }),
    );

    expect(texts.filter(({ text }) => text.includes('ADDRESS'))).toHaveLength(expectedCount);
});

describe('a front without a caption', () => {
    function listFrontTexts(params) {
        const options = { ...RENDER_OPTIONS, photos: [createScenePhoto()], params, outputFormat: 'pdf' };
        return [...new Set(listDrawnTexts(() => renderPixels(postcardTool, options)).map(({ text }) => text))].filter(
            Boolean,
        );
    }

    test.each([
        ['greetings', ['GREETINGS']],
        ['travelPoster', []],
    ])('in the %s style prints %j', (styleId, expectedTexts) => {
        expect(listFrontTexts({ styleId })).toEqual(expectedTexts);
    });

    test('of a version 1 creation keeps its stock caption', () => {
        expect(listFrontTexts({ styleId: 'travelPoster', ...postcardTool.legacyParams })).toEqual(['SEE THE WORLD']);
    });
});
