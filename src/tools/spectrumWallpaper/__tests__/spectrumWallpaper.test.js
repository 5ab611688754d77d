import { convertHexToBytes } from '~/color/hex';
import { mixColors } from '~/color/tones';

import { spectrumWallpaperTool } from '..';
import { cropPixels, getLumaDeviation, getMeanColor, getMeanLuma } from '../../../../test/pixels/measurePixels';
import { renderPixels } from '../../../../test/pixels/renderPixels';
import { listWallpaperColors } from '../colorOrder';

// An odd height puts one row exactly at the middle.
const SCREEN_SIZE = { width: 120, height: 255 };

function createPalettePhoto(hexes) {
    return { palette: hexes.map(hex => ({ hex, weight: 1 / hexes.length })) };
}

function renderWallpaper(hexes, params) {
    const photos = [createPalettePhoto(hexes)];
    return renderPixels(spectrumWallpaperTool, { photos, params: { grain: 0, ...params }, screenSize: SCREEN_SIZE });
}

function cropRow(pixels, y) {
    return cropPixels(pixels, { x: 0, y, width: pixels.width, height: 1 });
}

function getRoundedColor(pixels) {
    return getMeanColor(pixels).slice(0, 3).map(Math.round);
}

test("the wallpaper has the screen's size", () => {
    expect(renderWallpaper(['#336699'])).toMatchObject(SCREEN_SIZE);
});

test('colours are blended in OKLab', () => {
    const middleRow = cropRow(renderWallpaper(['#1428C8', '#F0DC28']), 127);

    expect(getRoundedColor(middleRow)).toEqual(convertHexToBytes(mixColors('#1428C8', '#F0DC28', 0.5)));
});

test('a gradient over four grey levels is dithered, so no row is a whole level from the next', () => {
    const pixels = renderWallpaper(['#404040', '#444444']);

    const rowLumas = Array.from({ length: pixels.height }, (_, y) => getMeanLuma(cropRow(pixels, y)));

    expect(Math.max(...rowLumas.slice(1).map((luma, y) => Math.abs(luma - rowLumas[y])))).toBeLessThan(0.3);
});

test('colorOrder sets the colours from top to bottom', () => {
    const pixels = renderWallpaper(['#1428C8', '#F0DC28'], { colorOrder: [1, 0] });

    expect(getRoundedColor(cropRow(pixels, 0))).toEqual([240, 220, 40]);
    expect(getRoundedColor(cropRow(pixels, 254))).toEqual([20, 40, 200]);
});

test('the default order is a nearest-neighbour path from the darkest colour', () => {
    const photos = [createPalettePhoto(['#FF9966', '#669977', '#B85540', '#3E473C', '#486648'])];

    const hexes = listWallpaperColors({ photos, params: spectrumWallpaperTool.createDefaultParams() });

    expect(hexes).toEqual(['#3E473C', '#486648', '#669977', '#B85540', '#FF9966']);
});

test('grain adds texture', () => {
    const [flatDeviation, grainDeviation] = [0, 100].map(grain => getLumaDeviation(renderWallpaper(['#808080'], { grain })));

    expect(grainDeviation).toBeGreaterThan(2 * flatDeviation);
});

test('grain keeps the mean luma', () => {
    expect(getMeanLuma(renderWallpaper(['#808080'], { grain: 100 }))).toBeCloseTo(128, 0);
});

describe.each(spectrumWallpaperTool.styles)('$id', ({ id: styleId }) => {
    test('a one-colour photo gives that colour', () => {
        expect(getRoundedColor(renderWallpaper(['#336699'], { styleId }))).toEqual([51, 102, 153]);
    });

    test('a transparent photo gives white', () => {
        expect(getRoundedColor(renderWallpaper([], { styleId }))).toEqual([255, 255, 255]);
    });
});
