import { chooseFiles, pressControl, startDrag } from '../previewActions.mjs';
import { recordClip } from '../recordClip.mjs';

async function chooseVideo(page, buffer) {
    await chooseFiles(page, /^Choose a(nother)? video$/, { name: 'clip.mp4', mimeType: 'video/mp4', buffer });
}

// Runs in the page. The next save waits until resumeSave is called.
function suspendNextSave() {
    const { video } = window.services;
    const { extractFrame } = video;
    const resumption = new Promise(resolve => (window.resumeSave = resolve));
    video.extractFrame = (uri, time) => resumption.then(() => extractFrame(uri, time));
}

export async function captureFlow({ page, photos, captureScreen }) {
    await pressControl(page, 'Video to Live Photo');
    await captureScreen('start');

    await chooseVideo(page, await recordClip(page, photos[0], 0.5));
    await page.getByText('That video is too short').waitFor();
    await captureScreen('rejected');

    await chooseVideo(page, await recordClip(page, photos[0], 5, { syncIntervalSeconds: 3 }));
    await page.getByText('can only start at a mark').waitFor();
    await captureScreen('sparse-starts');

    await chooseVideo(page, await recordClip(page, photos[0], 8));
    await page.getByText('can only start at a mark').waitFor({ state: 'hidden' });
    await startDrag(page, page.getByTestId('filmstrip'), [
        { x: 0.25, y: 0.5 },
        { x: 0.46, y: 0.5 },
    ]);
    await page.getByText('First frame').waitFor();
    await captureScreen('trimming');
    await page.mouse.up();
    await pressControl(page, 'Shorter');
    await pressControl(page, 'Next frame');
    await captureScreen('key-frame');

    await page.evaluate(suspendNextSave);
    await pressControl(page, 'Save live photo');
    await captureScreen('saving');
    await page.evaluate(() => window.resumeSave());
    await page.getByText('Saved to Photos').waitFor();
    await page.getByText('Saved to Photos').waitFor({ state: 'hidden' });
    await captureScreen('viewer');
    await pressControl(page, 'Share');
    await captureScreen('share');
}
