import { choosePhotos, discardEdit, openTool } from '../editorActions.mjs';
import { addLibraryPhotos, pressControl, startDrag } from '../previewActions.mjs';

async function captureCurve({ page, captureScreen }) {
    const graph = page.getByLabel('Temperature curve');
    await openTool(page, 'Light & Colour');
    await pressControl(page, 'Auto', 'switch');
    await captureScreen('auto');
    await pressControl(page, 'Temperature', 'tab');
    await startDrag(page, graph, [
        { x: 0.28, y: 0.5 },
        { x: 0.22, y: 0.8 },
    ]);
    await page.mouse.up();
    await startDrag(page, graph, [
        { x: 0.72, y: 0.5 },
        { x: 0.72, y: 0.1 },
    ]);
    await page.mouse.up();
    await captureScreen('curve');
}

async function captureColorOrder({ page, captureScreen }) {
    await openTool(page, 'Spectrum Wallpaper');
    await pressControl(page, 'Colours', 'tab');
    await startDrag(page, page.getByLabel('Colour order'), [
        { x: 0.9, y: 0.5 },
        { x: 0.7, y: 0.5 },
    ]);
    await page.mouse.up();
    await captureScreen('wallpaper-order');
}

async function captureColorPicking({ page, captureScreen }) {
    await openTool(page, 'Colour Relationship');
    await pressControl(page, 'Hex', 'tab');
    await page.getByLabel('Hex value').fill('#12345');
    await page.getByLabel('Hex value').blur();
    await captureScreen('hex-error');

    await pressControl(page, 'Pick', 'tab');
    await pressControl(page, 'Pick from a photo');
    await choosePhotos(page, [0]);
    await startDrag(page, page.getByTestId('artwork-canvas'), [
        { x: 0.3, y: 0.2 },
        { x: 0.47, y: 0.2 },
    ]);
    await captureScreen('loupe');
    await page.mouse.up();
}

async function captureSwatchPicking({ page, captureScreen }) {
    await openTool(page, 'Palette Card', [0]);
    await pressControl(page, 'Crop', 'tab');
    await pressControl(page, 'Flip');
    await pressControl(page, 'Pick', 'tab');
    await startDrag(page, page.getByTestId('artwork-canvas'), [
        { x: 0.3, y: 0.4 },
        { x: 0.47, y: 0.4 },
    ]);
    await captureScreen('swatch');
    await page.mouse.up();
}

async function captureCopiedValue({ page, captureScreen }) {
    await openTool(page, 'Solar-Term Colours');
    await captureScreen('current-term');
    await page.getByRole('radio', { checked: false }).nth(10).click();
    await pressControl(page, 'Values', 'tab');
    await pressControl(page, /^Copy Hex/);
    await captureScreen('copied-value');
}

/** Captures the states of the colour tools that need a gesture or an input. */
export async function captureFlow(flow) {
    await addLibraryPhotos(flow.page, flow.photos.slice(-1));
    for (const captureState of [
        captureCurve,
        captureColorOrder,
        captureColorPicking,
        captureSwatchPicking,
        captureCopiedValue,
    ]) {
        await captureState(flow);
        await discardEdit(flow.page);
    }
}
