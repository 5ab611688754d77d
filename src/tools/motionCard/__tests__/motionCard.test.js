import { getContrastRatio } from '~/color/tones';
import { getFrameDelaysMs, getOutputSize } from '~/graphics/artwork';

import { motionCardTool } from '..';
import { limitRenderSize } from '../../../../test/editor/limitRenderSize';
import { cropPixels, getMeanLuma, getPixel } from '../../../../test/pixels/measurePixels';
import { createGradientPhoto, createScenePhoto, createSolidPhoto } from '../../../../test/pixels/photoFactories';
import { readGif } from '../../../../test/pixels/readGif';
import { createTestArtwork, exportTestFile, renderPixels } from '../../../../test/pixels/renderPixels';
import { getCardColors } from '../cardColors';
import { listFrames, LOOP_STYLES, STEP_DURATIONS_MS } from '../timeline';

const CHANNEL_NAMES = ['red', 'green', 'blue'];
const RGB_PHOTOS = ['#D01010', '#10D010', '#1010D0'].map(color => createSolidPhoto({ color }));
const FASTEST_SPEED = STEP_DURATIONS_MS.length - 1;

async function exportGif(params, { photos = RGB_PHOTOS, maxEdgePx = 64 } = {}) {
    limitRenderSize(maxEdgePx);
    const bytes = await exportTestFile(motionCardTool, { photos, params });
    return readGif(bytes);
}

function getDominantChannel(frame, xFraction = 0.5) {
    const color = getPixel(frame, xFraction * frame.width, frame.height / 2).slice(0, 3);
    return CHANNEL_NAMES[color.indexOf(Math.max(...color))];
}

function sumValues(values) {
    return values.reduce((sum, value) => sum + value);
}

test.each([
    ['loop', ['red', 'green', 'blue']],
    ['bounce', ['red', 'green', 'blue', 'green']],
])('at the highest speed, %s has the frames %j without transitions', async (styleId, expectedChannels) => {
    const { frames } = await exportGif({ styleId, speed: FASTEST_SPEED });

    expect(frames.map(frame => [getDominantChannel(frame), frame.delayMs])).toEqual(
        expectedChannels.map(name => [name, 200]),
    );
});

test('a static photo is one long frame, followed by the short frames of its transition', async () => {
    const stepDelaysMs = [1000, 40, 40, 40, 40, 40];

    const { frames } = await exportGif({ styleId: 'loop' });

    expect(frames.map(frame => frame.delayMs)).toEqual([...stepDelaysMs, ...stepDelaysMs, ...stepDelaysMs]);
});

test.each([
    ['loop', ['blue', 'red']],
    ['bounce', ['red', 'green']],
])('halfway back to the first photo, %s shows %j from left to right', async (styleId, expectedChannels) => {
    const halfwayFrame = (await exportGif({ styleId })).frames.at(-3);

    expect([0.2, 0.8].map(xFraction => getDominantChannel(halfwayFrame, xFraction))).toEqual(expectedChannels);
});

test('crossfade blends the last photo into the first', async () => {
    const { frames, width, height } = await exportGif({ styleId: 'crossfade' });

    const [red, , blue] = getPixel(frames.at(-3), width / 2, height / 2);

    expect(Math.min(red, blue)).toBeGreaterThan(95);
    expect(Math.max(red, blue)).toBeLessThan(130);
});

describe.each(LOOP_STYLES)('$id, for every photo count and speed,', ({ id: styleId }) => {
    const timelines = [2, 3, 4, 5, 6].flatMap(photoCount =>
        STEP_DURATIONS_MS.map((stepMs, speed) => {
            const photos = Array(photoCount).fill(RGB_PHOTOS[0]);
            const stepCount = styleId === 'bounce' ? 2 * photoCount - 2 : photoCount;
            const delaysMs = getFrameDelaysMs(createTestArtwork(motionCardTool, { photos, params: { styleId, speed } }));
            return { delaysMs, expectedDurationMs: stepCount * stepMs };
        }),
    );

    test('has at most 30 frames', () => {
        expect(timelines.filter(({ delaysMs }) => delaysMs.length > 30)).toEqual([]);
    });

    test('lasts exactly as long as its steps', () => {
        expect(timelines.filter(({ delaysMs, expectedDurationMs }) => sumValues(delaysMs) !== expectedDurationMs)).toEqual(
            [],
        );
    });

    // A GIF stores hundredths of a second, and viewers slow down a delay of less than two.
    test('has only delays that are multiples of 10 ms and at least 20 ms', () => {
        const delaysMs = timelines.flatMap(timeline => timeline.delaysMs);

        expect(delaysMs.filter(delayMs => delayMs % 10 !== 0 || delayMs < 20)).toEqual([]);
    });
});

test('the card has the hue of the current photo', async () => {
    const restFrames = (await exportGif({})).frames.filter(frame => frame.delayMs > 100);

    expect(restFrames.map(frame => getDominantChannel(frame, 0))).toEqual(CHANNEL_NAMES);
});

test("the card's colour is constant at the highest speed", async () => {
    const { frames } = await exportGif({ speed: FASTEST_SPEED });

    expect(new Set(frames.map(frame => String(getPixel(frame, 0, 0)))).size).toBe(1);
});

test.each(['#000000', '#FFFFFF', '#FFE600', '#008000', '#0000FF'])('the title is legible with a photo of %s', color => {
    const artwork = createTestArtwork(motionCardTool, { photos: Array(2).fill(createSolidPhoto({ color })) });

    const { bottom, ink } = getCardColors(artwork.photos, listFrames(artwork)[0]);

    expect(getContrastRatio(ink, bottom)).toBeGreaterThan(7);
});

test('a gradient in a full-size GIF has no banding', async () => {
    const photos = [createScenePhoto({ width: 800, height: 600 }), createGradientPhoto()];
    const params = { speed: FASTEST_SPEED };

    const { frames, width, height } = await exportGif(params, { photos, maxEdgePx: Infinity });

    const expectedPixels = renderPixels(motionCardTool, { photos, params, maxEdgePx: Infinity });
    const blockErrors = Array.from({ length: 60 }, (_, blockIndex) => {
        const rect = { x: 100, y: 40 + 4 * blockIndex, width: 4, height: 4 };
        return getMeanLuma(cropPixels(frames[0], rect)) - getMeanLuma(cropPixels(expectedPixels, rect));
    });
    // The edge of a band is a jump in the error from one block to the next.
    const errorJumps = blockErrors.slice(1).map((error, index) => Math.abs(error - blockErrors[index]));
    expect({ width, height }).toEqual({ width: 834, height: 692 });
    expect(Math.max(...errorJumps)).toBeLessThan(1.5);
});

test('reordering the photos keeps the shape of the card', () => {
    const photos = [createGradientPhoto({ width: 40, height: 60 }), ...RGB_PHOTOS];
    const getCardSize = orderedPhotos => getOutputSize(createTestArtwork(motionCardTool, { photos: orderedPhotos }));

    expect(getCardSize(photos.toReversed())).toEqual(getCardSize(photos));
});

test('cropping pauses the animation on the selected photo', () => {
    const artwork = createTestArtwork(motionCardTool, { photos: RGB_PHOTOS, params: { styleId: 'bounce' } });

    const { animationProgress } = motionCardTool.getPhotoFrame({ ...artwork, selectedPhotoIndex: 2 });

    const pixels = renderPixels(motionCardTool, { ...artwork, animationProgress, maxEdgePx: 64 });
    expect([0.1, 0.9].map(xFraction => getDominantChannel(pixels, xFraction))).toEqual(['blue', 'blue']);
});
