import { spawnSync } from 'node:child_process';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { launchBrowser } from '../../dev/scripts/lib/browser.mjs';
import { openGallery } from '../../dev/scripts/lib/galleryPage.mjs';
import { getMeanDifference } from '../pixels/measurePixels';
import { drawScenePhoto } from './drawScenePhoto';

const SCRIPT_PATH = path.join(__dirname, '../../dev/scripts/gallery.mjs');
const PHONE_PREVIEW_EDGE_PX = 640;
const COMPARISON_SIZE = { width: 320, height: 240 };
// The mean difference per channel, out of 255, that paper grain finer than a preview pixel accounts for.
const PREVIEW_TOLERANCE = 3;

jest.setTimeout(300_000);

let browser;
let scratchPage;
let directory;
let photoPath;

function runGalleryCommand(...options) {
    const commandArguments = [SCRIPT_PATH, '--output-directory', path.join(directory, 'output'), ...options];
    return spawnSync(process.execPath, commandArguments, { encoding: 'utf8' });
}

async function decodeForComparison({ bytes }) {
    const data = await scratchPage.evaluate(
        async ({ fileBytes, width, height }) => {
            const resizeOptions = { resizeWidth: width, resizeHeight: height, resizeQuality: 'high' };
            const context = new OffscreenCanvas(width, height).getContext('2d');
            context.drawImage(await createImageBitmap(new Blob([fileBytes]), resizeOptions), 0, 0);
            return context.getImageData(0, 0, width, height).data;
        },
        { fileBytes: new Uint8Array(bytes), ...COMPARISON_SIZE },
    );
    return { data, ...COMPARISON_SIZE };
}

beforeAll(async () => {
    directory = await mkdtemp(path.join(os.tmpdir(), 'deckle-gallery-'));
    photoPath = path.join(directory, 'scene.jpg');
    browser = await launchBrowser();
    scratchPage = await browser.newPage();
    await writeFile(photoPath, await drawScenePhoto(browser));
});

afterAll(async () => {
    await browser.close();
    await rm(directory, { recursive: true });
});

test('the gallery command writes a file per style and a contact sheet', async () => {
    const { status } = runGalleryCommand(
        '--photo',
        photoPath,
        '--tool',
        'paletteCard',
        '--style',
        'swatches',
        '--style',
        'strip',
    );

    expect(status).toBe(0);
    expect(await readdir(path.join(directory, 'output'))).toEqual([
        'contact-sheet.png',
        'paletteCard-strip.jpg',
        'paletteCard-swatches.jpg',
    ]);
});

test('the gallery command exits 1 with the user’s message for a rejected photo', async () => {
    const emptyPath = path.join(directory, 'empty.jpg');
    await writeFile(emptyPath, '');

    expect(runGalleryCommand('--photo', emptyPath)).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('That file is empty.'),
    });
});

// The CPU is too slow to render these tools at the size of a real preview, so this comparison needs the GPU.
describe('a phone-sized preview', () => {
    let gallery;
    let photo;

    beforeAll(async () => {
        gallery = await openGallery(browser);
        photo = await gallery.importPhoto(photoPath);
    });

    test.each(['photoSketch', 'photoPainting'])('of %s has the strokes of its export', async toolId => {
        const request = { entry: { toolId }, photos: [photo], maxEdgePx: PHONE_PREVIEW_EDGE_PX };

        const previewPixels = await decodeForComparison(await gallery.callGallery('previewEntry', request));
        const exportPixels = await decodeForComparison(await gallery.callGallery('exportEntry', request));

        expect(getMeanDifference(previewPixels, exportPixels)).toBeLessThan(PREVIEW_TOLERANCE);
    });
});
