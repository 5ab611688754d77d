import { cropPixels, getMeanColor, getMeanDifference, getPixel } from '../../../test/pixels/measurePixels';
import { readPhotoFile } from '../../../test/pixels/photoFactories';
import { readGif } from '../../../test/pixels/readGif';
import { decodePixels, readPixels } from '../../../test/pixels/renderPixels';
import { createTestGraphics } from '../../../test/services/createTestGraphics';
import { initializeGraphics } from '../graphicsService';
import { createPaint } from '../paint';
import { createArtwork, createCachedArtwork, exportFile, gradientPhoto } from './testArtworks';

beforeEach(() => initializeGraphics(createTestGraphics()));

function drawMovingSquare(canvas, { animationProgress }) {
    canvas.drawRect({ x: animationProgress * 120, y: 0, width: 40, height: 40 }, createPaint());
}
const movingArtwork = createArtwork({
    outputFormat: 'gif',
    getFrameDelaysMs: () => [500, 80, 120],
    drawArtwork: drawMovingSquare,
});

test('loops infinitely', async () => {
    expect(readGif((await exportFile(movingArtwork)).bytes).loopCount).toBe(0);
});

test('has one frame of the output size for each delay of the tool', async () => {
    const { frames } = readGif((await exportFile(movingArtwork)).bytes);

    expect(frames).toMatchObject([500, 80, 120].map(delayMs => ({ width: 128, height: 96, delayMs })));
});

test('each frame shows its own progress and nothing of the frame before', async () => {
    const { frames } = readGif((await exportFile(movingArtwork)).bytes);

    const darkColumns = frames.map(frame => [20, 60, 100].filter(x => getPixel(frame, x, 20)[0] < 128));

    expect(darkColumns).toEqual([[20], [60], [100]]);
});

test('an unchanged frame repeats the one before it', async () => {
    const { frames } = readGif((await exportFile(createCachedArtwork({ outputFormat: 'gif' }))).bytes);

    expect(getMeanDifference(frames[0], frames[2])).toBe(0);
});

test('a change of one pixel keeps its colour', async () => {
    function drawLatePixel(canvas, { animationProgress }) {
        if (animationProgress > 0) {
            canvas.drawRect({ x: 77, y: 55, width: 1, height: 1 }, createPaint({ color: 'red' }));
        }
    }
    const artwork = { ...movingArtwork, tool: { ...movingArtwork.tool, drawArtwork: drawLatePixel } };

    const { frames } = readGif((await exportFile(artwork)).bytes);

    const [red, green] = getPixel(frames[1], 77, 55);
    expect(red - green).toBeGreaterThan(240);
});

test('a gradient has no banding', async () => {
    const { bytes } = await exportFile(createArtwork({ outputFormat: 'gif', getFrameDelaysMs: () => [100] }));
    const [frame] = readGif(bytes).frames;
    const blocks = Array.from({ length: 28 }, (_, index) => ({ x: 8 + index * 4, y: 44, width: 4, height: 8 }));
    const getBlockRed = (pixels, block) => getMeanColor(cropPixels(pixels, block))[0];

    const errors = blocks.map(block => Math.abs(getBlockRed(frame, block) - getBlockRed(readPixels(gradientPhoto), block)));

    expect(Math.max(...errors)).toBeLessThan(5);
});

test('the thumbnail shows the frame at posterProgress', async () => {
    const artwork = { ...movingArtwork, tool: { ...movingArtwork.tool, posterProgress: 1 } };

    const { thumbnail } = await exportFile(artwork);

    expect(getPixel(decodePixels(thumbnail.bytes), 100, 20)[0]).toBeLessThan(10);
});

test('reports progress after each frame', async () => {
    const onProgress = jest.fn();

    await exportFile(movingArtwork, { onProgress });

    expect(onProgress.mock.calls).toEqual([[1 / 3], [2 / 3], [1]]);
});

test('stops at the next frame when the signal is aborted', async () => {
    const abortController = new AbortController();
    const onProgress = jest.fn(() => abortController.abort());

    await expect(exportFile(movingArtwork, { onProgress, signal: abortController.signal })).rejects.toMatchObject({
        code: 'cancelled',
    });
    expect(onProgress).toHaveBeenCalledTimes(1);
});

test('reads the photo once for all frames', async () => {
    const readFile = jest.fn(readPhotoFile);

    await exportFile(createCachedArtwork({ outputFormat: 'gif' }), { readFile });

    expect(readFile.mock.calls).toEqual([[gradientPhoto.fileName]]);
});

test('renders a cached pass once for all frames', async () => {
    const onPass = jest.fn();

    await exportFile(createCachedArtwork({ outputFormat: 'gif', onPass }));

    expect(onPass).toHaveBeenCalledTimes(1);
});
