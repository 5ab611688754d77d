import * as fc from 'fast-check';

import { convertHexToBytes } from '../hex';
import { extractPalette } from '../palette';

function createSolidPixels(hex, pixelCount, alpha = 255) {
    return Array.from({ length: pixelCount }, () => [...convertHexToBytes(hex), alpha]);
}

function createGradientPixels(startHex, endHex, pixelCount) {
    const [startBytes, endBytes] = [startHex, endHex].map(convertHexToBytes);
    return Array.from({ length: pixelCount }, (_, index) => [
        ...startBytes.map((start, channel) => Math.round(start + ((endBytes[channel] - start) * index) / pixelCount)),
        255,
    ]);
}

function extractFiveColors(...pixelGroups) {
    return extractPalette(Uint8Array.from(pixelGroups.flat(2)), 5);
}

function listHexes(palette) {
    return palette.map(color => color.hex);
}

test('flat colours are returned with their pixel shares, in descending order', () => {
    const palette = extractFiveColors(createSolidPixels('#C83C28', 25), createSolidPixels('#1E5A96', 75));

    expect(palette).toEqual([
        { hex: '#1E5A96', weight: 0.75 },
        { hex: '#C83C28', weight: 0.25 },
    ]);
});

test('a red subject on 0.05 % of a grey photo is included', () => {
    const palette = extractFiveColors(createGradientPixels('#000000', '#FFFFFF', 9995), createSolidPixels('#D22832', 5));

    expect(listHexes(palette)).toContain('#D22832');
});

test('a red subject on 0.4 % of a colourful landscape is included', () => {
    const palette = extractFiveColors(
        createGradientPixels('#1E5AC8', '#D2E6FA', 4000),
        createGradientPixels('#0F3214', '#8CC83C', 4000),
        createGradientPixels('#78643C', '#F0DCA0', 1960),
        createSolidPixels('#E11E28', 40),
    );

    expect(listHexes(palette)).toContain('#E11E28');
});

test('a single vivid pixel is treated as noise', () => {
    const palette = extractFiveColors(createGradientPixels('#000000', '#FFFFFF', 20000), createSolidPixels('#D22832', 1));

    expect(listHexes(palette)).not.toContain('#D22832');
});

test('a grey photo gives five clearly distinct greys', () => {
    const hexes = listHexes(extractFiveColors(createGradientPixels('#000000', '#FFFFFF', 1024))).sort();

    const levels = hexes.map(hex => convertHexToBytes(hex)[0]);
    const gaps = levels.slice(1).map((level, index) => level - levels[index]);
    expect(hexes).toEqual(Array(5).fill(expect.stringMatching(/^#(..)\1\1$/)));
    expect(Math.min(...gaps)).toBeGreaterThan(24);
});

test('transparent pixels are ignored', () => {
    const palette = extractFiveColors(createSolidPixels('#000000', 90, 0), createSolidPixels('#F0A030', 10));

    expect(palette).toEqual([{ hex: '#F0A030', weight: 1 }]);
});

test('a fully transparent image has no colours', () => {
    expect(extractFiveColors(createSolidPixels('#FFFFFF', 16, 0))).toEqual([]);
});

describe.each([
    ['any colours', fc.nat(255)],
    ['nearly equal colours', fc.integer({ min: 200, max: 203 })],
])('with %s', (_, channel) => {
    const anyPixels = fc.array(fc.tuple(channel, channel, channel, fc.constant(255)), { minLength: 1, size: 'medium' });

    test('there are five distinct entries unless the image has fewer colours', () => {
        fc.assert(
            fc.property(anyPixels, pixels => {
                const expectedCount = Math.min(5, new Set(pixels.map(String)).size);

                expect(new Set(listHexes(extractFiveColors(pixels))).size).toBe(expectedCount);
            }),
        );
    });

    test('the result is the same on every run', () => {
        fc.assert(
            fc.property(anyPixels, pixels => {
                expect(extractFiveColors(pixels)).toEqual(extractFiveColors(pixels));
            }),
        );
    });
});
