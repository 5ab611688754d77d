import { getOverlapShare, insetRect } from '~/graphics/geometry';

import { privacyMosaicTool } from '..';
import {
    cropPixels,
    findPixelBounds,
    getLumaDeviation,
    getMeanColor,
    getPixel,
} from '../../../../test/pixels/measurePixels';
import { createGradientPhoto, createSolidPhoto, createTestPhoto } from '../../../../test/pixels/photoFactories';
import { readPixels } from '../../../../test/pixels/renderPixels';
import { createPixelRegion, createSecretPhoto, isInRect, renderMosaic, SECRET_RECT, SIZE } from './mosaicFactories';

test('pixels away from the regions are unchanged', () => {
    const photo = createGradientPhoto(SIZE);
    const lowerRect = { x: 0, y: 50, width: SIZE.width, height: 48 };

    const pixels = renderMosaic(photo, { regions: [createPixelRegion(SECRET_RECT)] });

    expect(cropPixels(pixels, lowerRect)).toEqual(cropPixels(readPixels(photo), lowerRect));
});

test('a cover stays on its pixels when the photo is rotated and flipped', () => {
    const getColor = (x, y) => (isInRect(SECRET_RECT, x, y) ? [255, 0, 0] : [255, 255, 255]);
    const photo = createTestPhoto({ ...SIZE, getColor, crop: { quarterTurns: 1, isFlipped: true, zoom: 1.2 } });

    const [redBounds, coverBounds] = [[], [createPixelRegion(SECRET_RECT)]].map(regions =>
        findPixelBounds(renderMosaic(photo, { styleId: 'solid', regions }), ([, green]) => green < 128),
    );

    expect(getOverlapShare(redBounds, coverBounds)).toBe(1);
    expect(getOverlapShare(coverBounds, insetRect(redBounds, -3))).toBe(1);
});

test('an oval leaves the corners of its bounds uncovered', () => {
    const photo = createSolidPhoto({ ...SIZE, color: 'white' });

    const pixels = renderMosaic(photo, { styleId: 'solid', regions: [createPixelRegion({ x: 0, y: 0, ...SIZE }, 'oval')] });

    expect([getPixel(pixels, 4, 4)[0], getPixel(pixels, 65, 4)[0]]).toEqual([255, 22]);
});

test.each([
    ['decorates an oval', { shape: 'oval' }, true],
    ['skips a short line of text', { isTextLine: true }, false],
])('the Emoji fill %s', (_, regionFields, isDrawn) => {
    const regions = [{ ...createPixelRegion({ x: 40, y: 20, width: 50, height: 60 }), ...regionFields }];

    const pixels = renderMosaic(createSolidPhoto({ ...SIZE, color: 'blue' }), { styleId: 'emoji', regions });

    expect(getPixel(pixels, 65, 32)[0] > 200).toBe(isDrawn);
});

test('the Emoji fill draws within an elongated box', () => {
    const boxRect = { x: 10, y: 30, width: 100, height: 30 };
    const regions = [createPixelRegion(boxRect)];

    const pixels = renderMosaic(createSolidPhoto({ ...SIZE, color: 'blue' }), { styleId: 'emoji', regions });

    const emojiBounds = findPixelBounds(pixels, ([red]) => red > 200);
    expect(getOverlapShare(emojiBounds, boxRect)).toBe(1);
});

test.each([
    [1170, 2532, 16],
    [1170, 4096, 16],
    [4032, 3024, 40],
])('the default block of a %i × %i photo is %i px', (width, height, expectedSizePx) => {
    expect(privacyMosaicTool.createDefaultParams({ photos: [{ width, height }] }).blockSizePx).toBe(expectedSizePx);
});

test('Secure fills a region with varied blocks of the surrounding colour', () => {
    const photo = createSolidPhoto({ ...SIZE, color: 'rgb(200, 100, 50)' });

    const pixels = cropPixels(renderMosaic(photo, { regions: [createPixelRegion(SECRET_RECT)] }), SECRET_RECT);

    expect(getMeanColor(pixels)).toEqual([200, 100, 50, 255].map(value => expect.closeTo(value, -1)));
    expect(getLumaDeviation(pixels)).toBeGreaterThan(4);
});

test('Classic fills a block with the mean of its pixels', () => {
    const photo = createSecretPhoto('noise', () => true);
    const blockRect = { x: 48, y: 24, width: 24, height: 24 };

    const pixels = renderMosaic(photo, { styleId: 'classic', blockSizePx: 24, regions: [createPixelRegion(blockRect)] });

    const expectedColor = getMeanColor(cropPixels(readPixels(photo), blockRect));
    expect(getPixel(pixels, 50, 30)).toEqual(expectedColor.map(value => expect.closeTo(value, -0.4)));
    expect(getLumaDeviation(cropPixels(pixels, blockRect))).toBeCloseTo(0);
});
