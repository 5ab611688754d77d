import { dragOnCanvas, openTool, saveCreation, waitForEditor } from '../editorActions.mjs';
import { addLibraryPhotos, pressControl } from '../previewActions.mjs';

async function capturePicker({ page, captureScreen }, stateName, permission) {
    await page.evaluate(state => {
        window.services.photoLibrary.setPermission(state);
        window.services.photoLibrary.setPromptResult(state);
    }, permission);
    await pressControl(page, 'Privacy Mosaic');
    await page.getByRole('radio', { name: 'From Album' }).waitFor();
    await captureScreen(`picker-${stateName}`);
    await pressControl(page, 'Back');
}

async function captureMosaic({ page, captureScreen }) {
    await openTool(page, 'Privacy Mosaic', [3]);
    await pressControl(page, 'Export');
    await captureScreen('export-blocked');
    await dragOnCanvas(page, [
        { x: 0.38, y: 0.3 },
        { x: 0.64, y: 0.5 },
    ]);
    await captureScreen('rectangle');
    await pressControl(page, 'Draw', 'tab');
    await pressControl(page, 'Brush', 'radio');
    await dragOnCanvas(page, [
        { x: 0.3, y: 0.7 },
        { x: 0.5, y: 0.64 },
        { x: 0.7, y: 0.72 },
    ]);
    await pressControl(page, 'Zoom in');
    await captureScreen('brush-zoomed');
    await page.getByRole('button', { name: 'Hold to compare' }).hover();
    await page.mouse.down();
    await captureScreen('compare');
    await page.mouse.up();
}

async function captureDraft({ page, captureScreen }) {
    await pressControl(page, 'Back');
    await captureScreen('leave');
    await pressControl(page, 'Keep for later');
    await page.getByTestId('draft-thumbnail').waitFor();
    await captureScreen('unfinished');
    await pressControl(page, 'Privacy Mosaic');
    await page.getByRole('button', { name: 'Carry on editing' }).waitFor();
    await captureScreen('resume');
    await pressControl(page, 'Carry on editing');
    await waitForEditor(page);
}

async function captureContinue({ page, captureScreen }) {
    await pressControl(page, 'Continue in…');
    await captureScreen('continue');
    await pressControl(page, 'Postcard');
    await waitForEditor(page);
    await pressControl(page, 'Style', 'tab');
    await page
        .getByRole('radio', { name: /needs PRO$/ })
        .first()
        .click();
    await page.getByTestId('style-preview').waitFor();
    await captureScreen('support');
    await pressControl(page, 'Back');
    await page
        .getByRole('radio', { name: /^(?!.*needs PRO)/, checked: false })
        .first()
        .click();
    await pressControl(page, 'Back');
    await pressControl(page, 'Keep for later');
}

async function captureIncomingShare({ page, photos, captureScreen }) {
    const files = [photos[0], photos[1], Buffer.from('Not an image'), photos[2]];
    await page.evaluate(
        encodedFiles => {
            const { crypto, incomingShares, links } = window.services;
            incomingShares.sharePhotos(
                encodedFiles.map((base64, index) => ({
                    bytes: crypto.decodeBase64(base64),
                    fileName: `IMG_204${index}.jpg`,
                })),
            );
            links.emitUrl('deckle://expo-sharing');
        },
        files.map(bytes => bytes.toString('base64')),
    );
    await page.getByRole('checkbox', { name: 'Photo 1' }).waitFor();
    await captureScreen('shared');
    await pressControl(page, 'Postcard');
    await page.getByRole('button', { name: 'Keep it' }).waitFor();
    await page.getByTestId('draft-thumbnail').last().waitFor();
    await captureScreen('shared-conflict');
    await pressControl(page, 'Keep it');
    await pressControl(page, 'Instant Journal');
    await page.getByRole('button', { name: 'Continue with the rest' }).waitFor();
    await captureScreen('import-failure');
    await pressControl(page, 'Continue with the rest');
    await waitForEditor(page);
    await captureScreen('shared-batch');
}

export async function captureFlow(flow) {
    const { page, photos, captureScreen } = flow;
    await capturePicker(flow, 'undetermined', 'undetermined');
    await capturePicker(flow, 'denied', 'denied');
    await capturePicker(flow, 'empty', 'granted');
    await addLibraryPhotos(page, photos);
    await capturePicker(flow, 'limited', 'limited');
    await capturePicker(flow, 'granted', 'granted');

    await captureMosaic(flow);
    await captureDraft(flow);
    await pressControl(page, 'Export');
    await captureScreen('export');
    await pressControl(page, 'Close');
    await saveCreation(page);
    await captureScreen('saved');
    await captureContinue(flow);
    await captureIncomingShare(flow);
}
