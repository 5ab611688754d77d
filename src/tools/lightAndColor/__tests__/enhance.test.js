import { lightAndColorTool } from '..';
import { getPixel, listPixels } from '../../../../test/pixels/measurePixels';
import { createGrayPhoto, createSolidPhoto, createTestPhoto, readPhotoFile } from '../../../../test/pixels/photoFactories';
import { renderPixels } from '../../../../test/pixels/renderPixels';

const RAMP_SIZE = { width: 128, height: 4 };

function renderPhoto(photo, params) {
    return renderPixels(lightAndColorTool, { photos: [photo], params });
}

async function renderWithAuto(photo) {
    return renderPhoto(
        photo,
        await lightAndColorTool.deriveParams({ photos: [photo], params: { isAuto: true }, readFile: readPhotoFile }),
    );
}

function listLevels(pixels) {
    return listPixels(pixels)
        .slice(0, pixels.width)
        .map(([, green]) => green);
}

test.each([
    [100, -1],
    [-100, 1],
])('contrast %d moves shadows in direction %d, and highlights in the other', (contrast, direction) => {
    const levels = listLevels(
        renderPhoto(
            createGrayPhoto(RAMP_SIZE, x => 2 * x),
            { contrast },
        ),
    );

    expect([Math.sign(levels[32] - 64), Math.sign(levels[96] - 192)]).toEqual([direction, -direction]);
});

test('saturation -100 leaves only luma', () => {
    const pixels = renderPhoto(createSolidPhoto({ color: 'rgb(200, 100, 50)' }), { saturation: -100 });

    expect(getPixel(pixels, 0, 0)).toEqual([124, 124, 124, 255]);
});

describe('Auto', () => {
    test('stretches an underexposed photo to the full tonal range', async () => {
        const levels = listLevels(await renderWithAuto(createGrayPhoto(RAMP_SIZE, x => 20 + x)));

        expect([levels[0], levels.at(-1)]).toEqual([0, 255]);
    });

    test('changes a photo with a full tonal range by less than 5 levels', async () => {
        const levels = listLevels(await renderWithAuto(createGrayPhoto(RAMP_SIZE, x => 2 * x)));

        expect(Math.max(...levels.map((level, x) => Math.abs(level - 2 * x)))).toBeLessThan(5);
    });

    test('reduces a colour cast', async () => {
        const photo = createTestPhoto({ ...RAMP_SIZE, getColor: x => [1.7 * x, 1.85 * x, 2 * x] });

        const [red, , blue] = getPixel(await renderWithAuto(photo), 100, 0);

        expect(blue - red).toBeLessThan(15);
    });

    test('measures only the cropped part', async () => {
        const photo = createGrayPhoto({ width: 64, height: 32 }, x => (x < 32 ? 5 * x : 255));

        const levels = listLevels(await renderWithAuto({ ...photo, crop: { aspectRatio: 1, centerX: 0 } }));

        expect(levels.at(-1)).toBe(255);
    });

    test.each([
        ['black', 0],
        ['white', 255],
    ])('keeps a %s photo unchanged', async (color, level) => {
        expect(getPixel(await renderWithAuto(createSolidPhoto({ color })), 0, 0)).toEqual([level, level, level, 255]);
    });
});
