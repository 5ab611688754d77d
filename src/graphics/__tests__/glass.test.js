import { cropPixels, getLumaDeviation, getMeanColor, getMeanLuma, getPixel } from '../../../test/pixels/measurePixels';
import { createSolidPhoto, createTestPhoto } from '../../../test/pixels/photoFactories';
import { drawPixels } from '../../../test/pixels/renderPixels';
import { createRect, insetRect } from '../geometry';
import { drawGlass, getGlassMaterial } from '../materials/glass';
import { createBlurredPhotoShader } from '../photoBlur';
import { drawPhoto } from '../photoPlacement';
import { drawShader } from '../shaders';

const SIZE = { width: 240, height: 200 };
const PANE_RECT = insetRect(createRect(SIZE), 20);
const FROSTED_RECT = insetRect(PANE_RECT, 60);
const BLUR_SIGMA_PX = 8;

function drawPane(photo) {
    return drawPixels(SIZE, canvas => {
        const blurredPhotoShader = createBlurredPhotoShader(photo, SIZE, BLUR_SIGMA_PX);
        drawPhoto(canvas, photo, createRect(SIZE));
        drawGlass(canvas, PANE_RECT, { blurredPhotoShader, material: getGlassMaterial(photo), cornerRadius: 60 });
    });
}

test('the photo is blurred only inside the pane', () => {
    const pixels = drawPane(createTestPhoto({ ...SIZE, getColor: x => (x % 8 < 4 ? [0, 0, 0] : [160, 160, 160]) }));

    expect(getLumaDeviation(cropPixels(pixels, FROSTED_RECT))).toBeLessThan(3);
    expect(getLumaDeviation(cropPixels(pixels, { ...createRect(SIZE), height: 10 }))).toBeGreaterThan(60);
});

test('the pane keeps each colour of the photo at its position', () => {
    const pixels = drawPane(
        createTestPhoto({ ...SIZE, getColor: x => (x < SIZE.width / 2 ? [200, 30, 30] : [30, 30, 200]) }),
    );
    const [leftRed, , leftBlue] = getPixel(pixels, 90, 100);
    const [rightRed, , rightBlue] = getPixel(pixels, 150, 100);

    expect(leftRed - leftBlue).toBeGreaterThan(80);
    expect(rightBlue - rightRed).toBeGreaterThan(80);
});

test('the edge that faces the light is brighter than the pane', () => {
    const pixels = drawPane(createSolidPhoto({ color: 'black' }));
    const edgeLuma = getMeanLuma(cropPixels(pixels, { ...FROSTED_RECT, y: PANE_RECT.y, height: 2 }));

    expect(edgeLuma - getMeanLuma(cropPixels(pixels, FROSTED_RECT))).toBeGreaterThan(60);
});

test.each([
    ['#F0E8D8', true],
    ['#203040', false],
])('a photo of %s gets glass with isPale %s', (color, isPale) => {
    expect(getGlassMaterial(createSolidPhoto({ color }))).toMatchObject({ isPale });
});

test('a blurred photo keeps its colour and opacity in the corners', () => {
    const photo = createSolidPhoto({ color: '#3060C0' });

    const pixels = drawPixels(SIZE, canvas =>
        drawShader(canvas, createBlurredPhotoShader(photo, SIZE, BLUR_SIGMA_PX), createRect(SIZE)),
    );

    expect(getMeanColor(cropPixels(pixels, { x: 0, y: 0, width: 2, height: 2 }))).toEqual([0x30, 0x60, 0xc0, 255]);
});
