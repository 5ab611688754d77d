import { lrgb as convertToLinearRgb } from 'culori/require';

import { convertBytesToRgb } from '~/color/hex';

import { lightAndColorTool } from '..';
import { getPixel, listPixels } from '../../../../test/pixels/measurePixels';
import { createSolidPhoto, createTestPhoto } from '../../../../test/pixels/photoFactories';
import { readPixels, renderPixels } from '../../../../test/pixels/renderPixels';
import { computeHistogram } from '../histogram';
import { createNeutralCurve, moveCurvePoint } from '../toneCurve';

function adjustColor(color, params) {
    const photo = createSolidPhoto({ color, width: 2, height: 2 });
    return getPixel(renderPixels(lightAndColorTool, { photos: [photo], params, outputFormat: 'png' }), 0, 0);
}

// The index of each result is the grey level that it came from.
function adjustGrayRamp(params) {
    const photo = createTestPhoto({ width: 256, height: 1, getColor: x => [x, x, x] });
    return listPixels(renderPixels(lightAndColorTool, { photos: [photo], params }));
}

function getLuminance(color) {
    const { r, g, b } = convertToLinearRgb(convertBytesToRgb(...color));
    return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

test('neutral settings change no pixel', () => {
    const photo = createTestPhoto({
        width: 256,
        height: 32,
        getColor: (x, y) => [x, (x * y) % 256, (x * 7 + y * 31) % 256],
    });

    expect(renderPixels(lightAndColorTool, { photos: [photo] })).toEqual(readPixels(photo));
});

test('exposure +1 doubles linear light', () => {
    const colors = adjustGrayRamp({ exposure: 1 });

    for (const level of [5, 60, 118, 180]) {
        expect(getLuminance(colors[level]) / getLuminance([level, level, level])).toBeCloseTo(2, 1);
    }
});

test('light that exceeds white clips to white', () => {
    expect(adjustColor('#F0F0F0', { exposure: 2 })).toEqual([255, 255, 255, 255]);
});

test('a positive temperature turns grey amber', () => {
    const [red, green, blue] = adjustColor('#808080', { temperature: 60 });

    expect(red).toBeGreaterThan(green + 10);
    expect(blue).toBeLessThan(green - 10);
});

test('a positive tint turns grey magenta', () => {
    const [red, green, blue] = adjustColor('#808080', { tint: 60 });

    expect(red).toBe(blue);
    expect(green).toBeLessThan(red - 10);
});

test('temperature and tint keep the luminance of grey', () => {
    expect(getLuminance(adjustColor('#808080', { temperature: -100, tint: 100 }))).toBeCloseTo(
        getLuminance([128, 128, 128]),
    );
});

test('a PNG keeps its transparency', () => {
    expect(adjustColor('#40404080', { exposure: 1 })[3]).toBe(128);
});

describe('curves', () => {
    const liftedShadows = moveCurvePoint(createNeutralCurve(), 1, { tone: 0.2, value: 0.5 });

    test("a point's amount applies in full at its tone", () => {
        expect(adjustGrayRamp({ exposureCurve: liftedShadows })[51]).toEqual(adjustGrayRamp({ exposure: 1 })[51]);
    });

    test.each(['exposureCurve', 'temperatureCurve', 'tintCurve'])(
        'a shadow point of %s does not change the highlights',
        name => {
            const [colors, neutralColors] = [adjustGrayRamp({ [name]: liftedShadows }), adjustGrayRamp({})];

            expect(colors[51]).not.toEqual(neutralColors[51]);
            expect(colors.slice(128)).toEqual(neutralColors.slice(128));
        },
    );

    test("a point's tone is clamped below its neighbour's", () => {
        expect(moveCurvePoint(createNeutralCurve(), 1, { tone: 0.9, value: 0 })[1].tone).toBe(0.4);
    });

    test("a point's value is clamped to 1", () => {
        expect(moveCurvePoint(createNeutralCurve(), 1, { tone: 0.25, value: 3 })[1].value).toBe(1);
    });

    test('an end point keeps its tone', () => {
        expect(moveCurvePoint(createNeutralCurve(), 4, { tone: 0.9, value: -0.5 })[4]).toEqual({ tone: 1, value: -0.5 });
    });
});

test('the histogram counts visible pixels by luma, on a square-root scale', () => {
    const [black, white, transparentGrey] = [
        [0, 0, 0, 255],
        [255, 255, 255, 255],
        [128, 128, 128, 0],
    ];

    const heights = computeHistogram([black, black, black, black, white, transparentGrey].flat());

    expect(heights).toEqual([1, ...Array(62).fill(0), 0.5]);
});
