import { drawChatScreenshot } from '../drawnChat.mjs';
import { drawGroupPhoto } from '../drawnPeople.mjs';
import { discardEdit, dragOnCanvas, openTool, waitForEditor } from '../editorActions.mjs';
import { addLibraryPhotos, pressControl } from '../previewActions.mjs';

async function tapElement(page, locator) {
    const { x, y, width, height } = await locator.boundingBox();
    await page.mouse.click(x + width / 2, y + height / 2);
}

async function captureFaces({ page, captureScreen }) {
    await addLibraryPhotos(page, [await drawGroupPhoto(page.context().browser())]);
    await openTool(page, 'Privacy Mosaic', [0]);
    await page.getByRole('button', { name: /^Cover \d+ faces$/ }).waitFor();
    await captureScreen('faces-found');
    await tapElement(page, page.getByTestId('suggestion-outline').first());
    await pressControl(page, /^Cover \d+ faces$/);
    await captureScreen('faces-covered');
    await pressControl(page, 'Adjust area');
    await captureScreen('adjust');
    await pressControl(page, 'Resize');
    await captureScreen('resize');
    await pressControl(page, 'Fill', 'tab');
    await pressControl(page, 'Emoji', 'radio');
    await captureScreen('emoji');
    await discardEdit(page);
}

async function captureLongScreenshot({ page, captureScreen }) {
    await addLibraryPhotos(page, [await drawChatScreenshot(page.context().browser())]);
    await pressControl(page, 'Privacy Mosaic');
    await page
        .getByLabel(/^Library photo/)
        .first()
        .click();
    await page.getByRole('button', { name: 'Split into parts' }).waitFor();
    await captureScreen('split');
    await pressControl(page, 'Split into parts');
    await waitForEditor(page);
    await tapElement(page, page.getByTestId('suggestion-outline').nth(2));
    await captureScreen('line-covered');
    await dragOnCanvas(
        page,
        [0.8, 0.2].map(y => ({ x: 0.8, y })),
    );
    await pressControl(page, 'Cover text');
    await page.getByText(/^\d+ lines covered$/).waitFor();
    await pressControl(page, 'Draw', 'tab');
    await captureScreen('text-covered');
}

export async function captureFlow(flow) {
    await captureFaces(flow);
    await captureLongScreenshot(flow);
}
