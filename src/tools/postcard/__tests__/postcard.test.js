import { postcardTool } from '..';
import { findChangedBounds } from '../../../../test/pixels/findChangedBounds';
import { findPixelBounds, getMeanDifference } from '../../../../test/pixels/measurePixels';
import { createScenePhoto, createSolidPhoto } from '../../../../test/pixels/photoFactories';
import { renderPixels } from '../../../../test/pixels/renderPixels';
import { splitAddress } from '../postcardBack';

const RENDER_OPTIONS = { maxEdgePx: 120 };
const BACK_PAGE = { ...RENDER_OPTIONS, outputFormat: 'pdf', pageIndex: 1 };

function isMagenta([red, green, blue]) {
    return red > 200 && green < 60 && blue > 200;
}

test('three of the six styles need PRO', () => {
    expect(postcardTool.styles.map(style => style.isPro)).toEqual([false, false, false, true, true, true]);
});

test('the picture has the photo in its upper half', () => {
    const pixels = renderPixels(postcardTool, { ...RENDER_OPTIONS, photos: [createSolidPhoto({ color: 'magenta' })] });
    const bounds = findPixelBounds(pixels, isMagenta);

    expect(bounds.y + bounds.height).toBeLessThan(pixels.height / 2);
    expect(bounds.width).toBeGreaterThan(0.8 * pixels.width);
});

test('a stamp keeps its proportions at the top right of the back', () => {
    const stamp = createSolidPhoto({ color: 'magenta', width: 80, height: 40, role: 'stamp' });
    const pixels = renderPixels(postcardTool, { ...BACK_PAGE, photos: [createScenePhoto(), stamp] });
    const bounds = findPixelBounds(pixels, isMagenta);

    expect(bounds.x).toBeGreaterThan(0.7 * pixels.width);
    expect(bounds.y + bounds.height).toBeLessThan(0.42 * pixels.height);
    expect(bounds.width / bounds.height).toBeCloseTo(2, 0);
});

test.each(postcardTool.styles)('the front of the $title style shows the photo', ({ id }) => {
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

test.each([
    ['Flat 2, Mill House\n\n Anytown \n', ['Flat 2, Mill House', 'Anytown']],
    ['Flat 2, Mill House, Anytown\n', ['Flat 2', 'Mill House', 'Anytown']],
    ['上海市，示例路 12 号', ['上海市', '示例路 12 号']],
    ['  ', []],
])('the address %j is written as %j', (address, expectedLines) => {
    expect(splitAddress(address)).toEqual(expectedLines);
});
