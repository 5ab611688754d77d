import { getMeanDifference } from '../../../test/pixels/measurePixels';
import { readPhotoFile } from '../../../test/pixels/photoFactories';
import { decodePixels, drawPixels } from '../../../test/pixels/renderPixels';
import { createTestGraphics } from '../../../test/services/createTestGraphics';
import { createPreviewRenderer } from '../createPreviewRenderer';
import { initializeGraphics } from '../graphicsService';
import { renderPass } from '../passes';
import { createArtwork, createCachedArtwork, exportFile, gradientPhoto } from './testArtworks';

beforeEach(() => initializeGraphics(createTestGraphics()));

let readFile;
let renderer;

beforeEach(() => {
    readFile = jest.fn(readPhotoFile);
    renderer = createPreviewRenderer({ readFile });
});

afterEach(() => renderer.dispose());

test('a recorded picture matches the export after the renderer is disposed', async () => {
    const artwork = createCachedArtwork({});
    const { picture, outputSize } = await renderer.recordPreview(artwork, { maxEdgePx: 128 });
    await renderer.dispose();

    const previewPixels = drawPixels(outputSize, canvas => canvas.drawPicture(picture));

    expect(getMeanDifference(previewPixels, decodePixels((await exportFile(artwork)).bytes))).toBe(0);
});

test('reads the preview copy once for concurrent frames', async () => {
    await Promise.all([1, 2, 3].map(() => renderer.recordPreview(createArtwork(), { maxEdgePx: 64 })));

    expect(readFile.mock.calls).toEqual([[gradientPhoto.previewFileName]]);
});

test('renders a pass at the resolution on screen', async () => {
    const onPass = jest.fn();

    await renderer.recordPreview(createCachedArtwork({ onPass }), { maxEdgePx: 32 });

    expect(onPass).toHaveBeenCalledWith({ width: 32, height: 24 });
});

test('renders a cached pass once per key', async () => {
    const onPass = jest.fn();

    for (const styleId of ['ink', 'ink', 'pencil', 'ink']) {
        await renderer.recordPreview(createCachedArtwork({ onPass, params: { styleId } }), { maxEdgePx: 64 });
    }

    expect(onPass).toHaveBeenCalledTimes(2);
});

test('passes the picture a non-texture copy of a pass', async () => {
    const copySpy = jest.spyOn(Object.getPrototypeOf(gradientPhoto.image), 'makeNonTextureImage');
    const drawArtwork = jest.fn((canvas, { outputSize }) => renderPass(outputSize, () => {}));

    await renderer.recordPreview(createArtwork({ drawArtwork }), { maxEdgePx: 64 });

    expect(drawArtwork.mock.results[0].value === copySpy.mock.results.at(-1).value).toBe(true);
    copySpy.mockRestore();
});

test('records again after a failed read', async () => {
    readFile.mockRejectedValueOnce(new Error('read failed'));

    await expect(renderer.recordPreview(createArtwork(), { maxEdgePx: 64 })).rejects.toThrow('read failed');
    await expect(renderer.recordPreview(createArtwork(), { maxEdgePx: 64 })).resolves.toHaveProperty('picture');
});
