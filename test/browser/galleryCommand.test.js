import { spawnSync } from 'node:child_process';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { runWithBrowser } from '../../dev/scripts/lib/browser.mjs';
import { drawScenePhoto } from './drawScenePhoto';

const SCRIPT_PATH = path.join(__dirname, '../../dev/scripts/gallery.mjs');

jest.setTimeout(300_000);

let directory;
let photoPath;

function runGalleryCommand(...options) {
    const commandArguments = [SCRIPT_PATH, '--output-directory', path.join(directory, 'output'), ...options];
    return spawnSync(process.execPath, commandArguments, { encoding: 'utf8' });
}

beforeAll(async () => {
    directory = await mkdtemp(path.join(os.tmpdir(), 'deckle-gallery-'));
    photoPath = path.join(directory, 'scene.jpg');
    await writeFile(photoPath, await runWithBrowser(drawScenePhoto));
});

afterAll(() => rm(directory, { recursive: true }));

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
