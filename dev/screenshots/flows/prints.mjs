import { importSource } from '../../scripts/lib/importSource.mjs';
import { discardEdit, dragOnCanvas, openTool, saveCreation } from '../editorActions.mjs';
import { addLibraryPhotos, pressControl } from '../previewActions.mjs';

const { default: signatureSample } = await importSource('dev/samples/customSignature.js');
const { default: backSample } = await importSource('dev/samples/photoBack.js');
const { PAD_SIZE } = await importSource('src/tools/shared/signatures/strokes.js');

async function fillField(page, name, text) {
    await pressControl(page, name, 'tab');
    await page.getByRole('textbox', { name }).fill(text);
}

async function drawSampleSignature(page) {
    const { x, y, width, height } = await page.getByLabel('Signature pad').boundingBox();
    const scale = Math.min(width / PAD_SIZE.width, height / PAD_SIZE.height);
    const moveMouse = ([padX, padY]) =>
        page.mouse.move(x + padX * scale, y + height / 2 + (padY - PAD_SIZE.height / 2) * scale);

    for (const [firstPoint, ...laterPoints] of signatureSample.params.strokes) {
        await moveMouse(firstPoint);
        await page.mouse.down();
        for (const point of laterPoints) {
            await moveMouse(point);
        }
        await page.mouse.up();
    }
}

async function captureSignatures({ page, captureScreen }) {
    await openTool(page, 'Custom Signature');
    await captureScreen('signature-empty');
    await drawSampleSignature(page);
    await captureScreen('signature-drawn');
    await saveCreation(page);
    await pressControl(page, 'Back');

    await openTool(page, 'Bubble Stamp', [1]);
    await captureScreen('bubble-last-signature');
    await page.getByRole('radio', { name: 'Type' }).click();
    await page.getByRole('textbox', { name: 'Signature' }).fill(signatureSample.params.signatureText);
    await captureScreen('bubble-typed');
    await pressControl(page, 'Position', 'tab');
    await dragOnCanvas(page, [
        { x: 0.8, y: 0.6 },
        { x: 0.6, y: 0.5 },
    ]);
    await captureScreen('bubble-moved');
    await discardEdit(page);
}

async function captureJournal({ page, captureScreen }) {
    await openTool(page, 'Instant Journal', [2]);
    await fillField(page, 'Caption', 'A caption that runs on for a few more characters than will fit here');
    await captureScreen('journal-caption-too-long');
    await discardEdit(page);
}

async function capturePhotoBack({ page, captureScreen }) {
    await openTool(page, 'Photo Backs', [2]);
    await fillField(page, 'Notes', backSample.params.notes);
    await captureScreen('back-notes');
    await pressControl(page, 'Layout', 'tab');
    await page.getByRole('radio', { name: 'PDF' }).click();
    await captureScreen('back-duplex');
    await saveCreation(page);
    await pressControl(page, 'Next page');
    await captureScreen('back-pdf-viewer');
}

/** Captures signing by hand and by keyboard, a caption over its limit, and a photo back with notes and as a PDF. */
export async function captureFlow(flow) {
    await addLibraryPhotos(flow.page, flow.photos);
    await captureSignatures(flow);
    await captureJournal(flow);
    await capturePhotoBack(flow);
}
