import { openTool } from '../editorActions.mjs';
import { addLibraryPhotos, pressControl } from '../previewActions.mjs';

// Enough to take the photo below 150 dpi.
const ZOOM_STEP_COUNT = 6;

async function captureFirstStamp({ page, captureScreen }) {
    await pressControl(page, 'Stamp', 'tab');
    await pressControl(page, 'Choose a stamp');
    await captureScreen('no-stamps');
    await openTool(page, 'Make a stamp', [0]);
    await pressControl(page, 'Export');
    await pressControl(page, 'Save to Photos and Album');
    await page.getByRole('button', { name: 'Untitled stamp' }).waitFor();
    await captureScreen('stamp-names');
    await pressControl(page, 'Untitled stamp');
    await page.getByRole('button', { name: 'Remove stamp' }).waitFor();
}

/** Captures a portrait postcard, the first stamp made from it, and its export for a print shop. */
export async function captureFlow(flow) {
    const { page, captureScreen, photos } = flow;
    await addLibraryPhotos(page, photos);
    await openTool(page, 'Postcard', [1]);
    await captureScreen('styles');
    await captureFirstStamp(flow);

    await pressControl(page, 'Card', 'tab');
    await pressControl(page, 'Portrait', 'radio');
    await pressControl(page, '7 × 5 in', 'radio');
    await captureScreen('portrait');
    await pressControl(page, 'Crop', 'tab');
    await pressControl(page, 'Nudge');
    for (let stepIndex = 0; stepIndex < ZOOM_STEP_COUNT; stepIndex++) {
        await pressControl(page, 'Crop closer');
    }

    await pressControl(page, 'Export');
    await pressControl(page, 'PDF to print', 'radio');
    await pressControl(page, 'For a print shop', 'switch');
    await captureScreen('print-shop');
    await pressControl(page, 'Save to Album');
    await pressControl(page, 'Next page');
    await captureScreen('viewer');
}
