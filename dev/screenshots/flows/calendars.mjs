import { waitForEditor } from '../editorActions.mjs';
import { addLibraryPhotos, chooseFiles, pressControl } from '../previewActions.mjs';

const UNREADABLE_FILE_INDEX = 2;
const DAY_POINT = { x: 0.5, y: 0.8 };

async function openWithUnreadableFile({ page, photos }) {
    const buffers = photos.slice(0, 5).toSpliced(UNREADABLE_FILE_INDEX, 0, Buffer.from('not a photo'));
    await pressControl(page, 'Photo Calendar');
    await chooseFiles(
        page,
        'Browse',
        buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
    );
    await pressControl(page, 'Continue with the rest');
    await waitForEditor(page);
}

async function capturePhotos({ page, captureScreen }) {
    await pressControl(page, 'Photos', 'tab');
    await pressControl(page, /, no photo$/, 'radio');
    await captureScreen('gap');
    await pressControl(page, 'Choose');
    await page
        .getByLabel(/^Library photo/)
        .last()
        .click();
    await page.getByRole('textbox', { name: 'Caption' }).fill('The last warm weekend');
    await captureScreen('caption');
}

async function captureYearlyDates({ page, captureScreen }) {
    const canvas = page.getByTestId('artwork-canvas');
    const nameInput = page.getByRole('textbox', { name: 'Name' });
    await pressControl(page, 'Dates', 'tab');
    await captureScreen('dates-empty');

    const { width, height } = await canvas.boundingBox();
    await canvas.click({ position: { x: DAY_POINT.x * width, y: DAY_POINT.y * height } });
    await nameInput.fill('Grandma’s birthday');
    await pressControl(page, 'Same lunar date', 'radio');
    await captureScreen('date-new');
    await pressControl(page, 'Save');

    await pressControl(page, 'Add date');
    await nameInput.fill('Wedding anniversary');
    await pressControl(page, 'Save');
    await pressControl(page, 'Edit Wedding anniversary');
    await captureScreen('date-edit');
    await pressControl(page, 'Remove');
    await page.getByText('Undo', { exact: true }).click();
    await page.getByRole('checkbox', { name: /^Wedding anniversary/ }).waitFor();
    await captureScreen('dates');
}

/** Makes a school-year calendar from a selection with one unreadable file, and captures each step. */
export async function captureFlow(flow) {
    const { page, photos, captureScreen } = flow;
    await addLibraryPhotos(page, photos);
    await openWithUnreadableFile(flow);
    await pressControl(page, 'Sep', 'radio');
    await captureScreen('months');
    await capturePhotos(flow);
    await captureYearlyDates(flow);

    await pressControl(page, 'Page', 'tab');
    for (const label of ['Week numbers', 'Lunar dates', 'Solar terms', 'Cover']) {
        await pressControl(page, label, 'switch');
    }
    await page.getByRole('textbox', { name: 'Cover title' }).fill('Our family year');
    await captureScreen('cover');
    await pressControl(page, 'Export');
    await captureScreen('export-year');
}
