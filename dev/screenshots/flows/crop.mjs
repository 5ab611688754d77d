import { discardEdit, dragOnCanvas, openTool } from '../editorActions.mjs';
import { addLibraryPhotos, pressControl, startDrag } from '../previewActions.mjs';

async function captureBox({ page, captureScreen }) {
    await openTool(page, 'Photo Backs', [0]);
    await pressControl(page, 'Crop', 'tab');
    await captureScreen('box');
    await dragOnCanvas(page, [
        { x: 0.07, y: 0.5 },
        { x: 0.4, y: 0.5 },
    ]);
    await startDrag(page, page.getByTestId('straighten-dial'), [
        { x: 0.7, y: 0.5 },
        { x: 0.4, y: 0.5 },
    ]);
    await page.mouse.up();
    await captureScreen('box-straightened');
    await pressControl(page, '1:1', 'radio');
    await pressControl(page, 'Flip');
    await pressControl(page, 'Nudge');
    await pressControl(page, 'Crop closer');
    await captureScreen('box-nudge');
    await pressControl(page, 'Style', 'tab');
    await captureScreen('box-result');
    await discardEdit(page);
}

async function captureFrame({ page, captureScreen }) {
    await openTool(page, 'Instant Journal', [1]);
    await pressControl(page, 'Crop', 'tab');
    await captureScreen('frame');
    await pressControl(page, 'Fit whole');
    await captureScreen('frame-whole');
    await pressControl(page, 'Backdrop', 'tab');
    await pressControl(page, 'None', 'radio');
    await pressControl(page, '1:1', 'radio');
    await captureScreen('backdrop');
}

export async function captureFlow(flow) {
    await addLibraryPhotos(flow.page, flow.photos);
    await captureBox(flow);
    await captureFrame(flow);
}
