import { exportArtwork } from '~/graphics/exportArtwork';
import { getRectCenter } from '~/graphics/geometry';

import { flowingLightFanTool } from '..';
import { limitRenderSize } from '../../../../test/editor/limitRenderSize';
import { findPixelBounds, getPixel, listLumas } from '../../../../test/pixels/measurePixels';
import { createSolidPhoto, createTestPhoto, readPhotoFile } from '../../../../test/pixels/photoFactories';
import { readGif } from '../../../../test/pixels/readGif';
import { createTestArtwork, renderPixels } from '../../../../test/pixels/renderPixels';
import { getFanLayout, getFanOutputSize, getFanPhotoFrame, SPREAD_RANGE } from '../fanLayout';
import { SPEEDS } from '../fanTimeline';

const FRAME_COUNT = 31;
const CLOSED_FRAME_INDEX = 8;
const RENDER_EDGE_PX = 120;
const CARD_COLORS = [
    [255, 0, 0],
    [0, 255, 0],
    [0, 0, 255],
    [255, 255, 0],
    [255, 0, 255],
    [0, 255, 255],
    [255, 255, 255],
];

function createRedPhotos(photoCount) {
    return Array.from({ length: photoCount }, () => createSolidPhoto({ color: 'red' }));
}

function renderFrame(frameIndex, options) {
    return renderPixels(flowingLightFanTool, {
        ...options,
        animationProgress: frameIndex / FRAME_COUNT,
        maxEdgePx: RENDER_EDGE_PX,
    });
}

function measureFanWidth(pixels) {
    return findPixelBounds(pixels, ([red, green]) => red > 200 && green < 60).width;
}

afterEach(() => jest.restoreAllMocks());

test.each([2, 4, 7])('the open fan of %i photos shows the middle of each, from left to right', photoCount => {
    const expectedColors = CARD_COLORS.slice(0, photoCount);
    const photos = expectedColors.map(color => createTestPhoto({ getColor: () => color }));
    const artwork = createTestArtwork(flowingLightFanTool, { photos, outputFormat: 'gif' });
    const scale = RENDER_EDGE_PX / getFanOutputSize(artwork).width;
    const centers = photos.map((_, photoIndex) => getRectCenter(getFanPhotoFrame(artwork, photoIndex).rect));

    const pixels = renderFrame(0, { photos });

    // Rounding each channel discards the shadow of the neighbouring card.
    const colors = centers
        .sort((first, second) => first.x - second.x)
        .map(({ x, y }) =>
            getPixel(pixels, x * scale, y * scale)
                .slice(0, 3)
                .map(value => Math.round(value / 255) * 255),
        );
    expect(colors).toEqual(expectedColors);
});

test('a single photo spans the whole open fan', () => {
    const photo = createTestPhoto({ width: 96, getColor: x => (x < 48 ? [255, 0, 0] : [0, 0, 255]) });

    const pixels = renderFrame(0, { photos: [photo] });

    const redBounds = findPixelBounds(pixels, ([red, green]) => red > 200 && green < 60);
    expect(redBounds.x).toBeLessThan(pixels.width * 0.1);
    expect(redBounds.x + redBounds.width).toBeLessThanOrEqual(pixels.width / 2);
});

test('a greater spread opens the fan wider', () => {
    const photos = createRedPhotos(5);

    const [narrowWidth, wideWidth] = [0.2, 0.9].map(spread =>
        measureFanWidth(renderFrame(0, { photos, params: { spread } })),
    );

    expect(wideWidth).toBeGreaterThan(narrowWidth * 1.4);
});

test.each([1, 2, 3, 4, 5, 6, 7])('a fan of %i photos stays inside the output at any spread', photoCount => {
    for (const spread of [SPREAD_RANGE.min, 0.5, SPREAD_RANGE.max]) {
        const context = { photos: Array(photoCount).fill({}), params: { spread }, outputFormat: 'gif' };
        const outputSize = getFanOutputSize(context);

        const { x, y, width, height } = getFanLayout(context).bounds;

        expect(Math.min(x, y, outputSize.width - x - width, outputSize.height - y - height)).toBeGreaterThan(20);
    }
});

test('the light moves across the cards from left to right', () => {
    const photos = [createSolidPhoto({ color: 'black' })];
    const renderLumas = lightPosition =>
        listLumas(renderFrame(0, { photos, params: { dragPose: { openness: 1, lightPosition } } }));
    const unlitLumas = renderLumas(1);

    const [leftX, middleX, rightX] = [0.3, 0.5, 0.7].map(lightPosition => {
        const litColumns = renderLumas(lightPosition).flatMap((luma, index) =>
            luma - unlitLumas[index] > 60 ? [index % RENDER_EDGE_PX] : [],
        );
        return litColumns.reduce((sum, column) => sum + column) / litColumns.length / RENDER_EDGE_PX;
    });

    expect(middleX - leftX).toBeGreaterThan(0.2);
    expect(rightX - middleX).toBeGreaterThan(0.2);
});

test.each(SPEEDS)('at speed %f every delay is a multiple of 10 ms and at least 20 ms', speed => {
    const delaysMs = flowingLightFanTool.getFrameDelaysMs({ params: { speed } });

    expect(delaysMs.filter(delayMs => delayMs % 10 !== 0 || delayMs < 20)).toEqual([]);
});

test('half the speed doubles every delay', () => {
    const [delaysMs, slowDelaysMs] = [1, 0.5].map(speed => flowingLightFanTool.getFrameDelaysMs({ params: { speed } }));

    expect(slowDelaysMs).toEqual(delaysMs.map(delayMs => 2 * delayMs));
});

describe('the GIF', () => {
    const photos = createRedPhotos(4);
    const readFileNames = [];
    let gif;

    function readFile(fileName) {
        readFileNames.push(fileName);
        return readPhotoFile(fileName);
    }

    beforeAll(async () => {
        limitRenderSize(48);
        const artwork = createTestArtwork(flowingLightFanTool, { photos, params: { speed: 2 } });
        gif = readGif((await exportArtwork(artwork, { readFile })).bytes);
    });

    test('loops from the open fan through the closed one and back', () => {
        const widths = gif.frames.map(measureFanWidth);

        expect(gif).toMatchObject({ loopCount: 0, frames: { length: FRAME_COUNT } });
        expect(widths[CLOSED_FRAME_INDEX]).toBeLessThan(widths[0] / 2);
        expect(widths.at(-1)).toBe(widths[0]);
    });

    test('lasts 1440 ms at speed 2', () => {
        expect(gif.frames.reduce((sum, frame) => sum + frame.delayMs, 0)).toBe(1440);
    });

    test('reads each photo once for all of its frames', () => {
        expect(readFileNames).toHaveLength(photos.length);
    });
});
