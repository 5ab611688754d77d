import { choosePhotos, waitForEditor } from '../editorActions.mjs';
import { addLibraryPhotos, pressControl } from '../previewActions.mjs';

const MAX_PHOTO_COUNT = 9;
const EXPORT_TIMEOUT_MS = 300_000;

async function captureEditing({ page, photos, captureScreen }) {
    await pressControl(page, 'Instant Journal');
    await page
        .getByLabel(/^Library photo/)
        .first()
        .waitFor();
    await captureScreen('picker');
    await pressControl(page, 'Select several');
    await choosePhotos(page, [...photos.keys()].slice(0, MAX_PHOTO_COUNT));
    await captureScreen('style');
    await pressControl(page, 'Caption', 'tab');
    await page.getByRole('textbox', { name: 'Caption' }).fill('First light');
    await pressControl(page, 'Photo 2', 'radio');
    await page.getByRole('textbox', { name: 'Caption' }).fill('On the way home');
    await captureScreen('caption');
    await pressControl(page, 'Photo', 'tab');
    await captureScreen('photos');
}

async function captureDraft({ page, captureScreen }) {
    await pressControl(page, 'Back');
    await pressControl(page, 'Keep for later');
    await pressControl(page, 'Instant Journal');
    await page.getByRole('button', { name: 'Carry on editing' }).waitFor();
    await captureScreen('resume');
    await pressControl(page, 'Discard and start again');
    await captureScreen('discard');
    await pressControl(page, 'Cancel');
    await pressControl(page, 'Carry on editing');
    await waitForEditor(page);
}

// Runs in the page. The second output file waits for `window.failWrite()`.
function interceptSecondOutput() {
    const { mediaStore } = window.services;
    const { saveFile } = mediaStore;
    let outputCount = 0;

    mediaStore.saveFile = (fileName, bytes) => {
        if (!fileName.startsWith('deckle-') || ++outputCount !== 2) {
            return saveFile(fileName, bytes);
        }
        return new Promise((resolve, reject) => {
            window.failWrite = () => reject(Object.assign(new Error('no space'), { code: 'disk-full' }));
        });
    };
}

async function captureExport({ page, captureScreen }) {
    await page.evaluate(interceptSecondOutput);
    await pressControl(page, 'Export all');
    await captureScreen('export');
    await pressControl(page, 'Save to Photos and Album');
    await page.waitForFunction(() => Boolean(window.failWrite));
    await captureScreen('progress');
    await page.evaluate(() => window.failWrite());
    await captureScreen('failure');
    await pressControl(page, 'OK');
    await pressControl(page, 'Export all');
    await pressControl(page, 'Save to Photos and Album');
    await page.getByRole('button', { name: 'Select', exact: true }).waitFor({ timeout: EXPORT_TIMEOUT_MS });
    await captureScreen('album');
}

async function captureEditAgain({ page, captureScreen }) {
    await page
        .getByLabel(/^Instant Journal, /)
        .first()
        .click();
    await pressControl(page, 'Edit again');
    await waitForEditor(page);
    await pressControl(page, 'Photo', 'tab');
    await captureScreen('single-photo');
    await pressControl(page, 'Export');
    await captureScreen('edit-again');
}

export async function captureFlow(flow) {
    const { page, photos, captureScreen } = flow;
    await addLibraryPhotos(page, photos);
    await captureEditing(flow);
    await captureDraft(flow);
    await captureExport(flow);
    await pressControl(page, 'Select');
    await pressControl(page, 'Select all');
    await captureScreen('selection');
    await pressControl(page, 'Done');
    await captureEditAgain(flow);
}
