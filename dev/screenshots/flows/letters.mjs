import { pressControl } from '../previewActions.mjs';
import { OTHER_DRAFTS, SAMPLE_LETTER, startWithDrafts } from '../sampleDrafts.mjs';

async function captureEmptyStates({ page, captureScreen }) {
    await pressControl(page, 'Letters', 'radio');
    for (const tabTitle of ['Private', 'Sent', 'Drafts']) {
        await page.getByLabel(tabTitle, { exact: true }).click();
        await captureScreen(`empty-${tabTitle.toLowerCase()}`);
    }
    await pressControl(page, 'New letter');
    await page.getByLabel('Title').waitFor();
    await captureScreen('editor-new');
    await pressControl(page, 'Send');
    await captureScreen('editor-invalid');
}

async function captureCollection({ page, captureScreen }) {
    await startWithDrafts(page);
    await captureScreen('drafts');

    await page.getByLabel('Search letters').fill('garden');
    await captureScreen('search');
    await page.getByLabel('Search letters').fill('submarine');
    await captureScreen('search-empty');
    await pressControl(page, 'Clear search');

    await pressControl(page, `Delete ${OTHER_DRAFTS[0].title}`);
    await captureScreen('delete');
}

async function captureEditor({ page, captureScreen }) {
    await pressControl(page, SAMPLE_LETTER.title);
    await page.getByLabel('Title').waitFor();
    await captureScreen('editor');

    await pressControl(page, 'Stationery');
    for (const [pickerTitle, themeTitle] of [
        ['Envelope', 'Airmail'],
        ['Palette', 'Sky'],
        ['Paper', 'Ruled'],
    ]) {
        await pressControl(page, pickerTitle, 'radio');
        await pressControl(page, themeTitle, 'radio');
        await captureScreen(`picker-${pickerTitle.toLowerCase()}`);
    }
    await pressControl(page, 'Close');

    await pressControl(page, 'Next page');
    await pressControl(page, 'Remove page');
    await captureScreen('editor-page-removed');
    await pressControl(page, 'Undo');
}

async function captureDelivery({ page, captureScreen }) {
    await pressControl(page, 'Send');
    await pressControl(page, '7 days', 'radio');
    await captureScreen('send');
    await pressControl(page, 'Seal and send');
    await page.getByRole('button', { name: 'Share link' }).waitFor();
    await captureScreen('share');

    await page.evaluate(() => window.services.connectivity.setOnline(false));
    await pressControl(page, 'Revoke');
    await captureScreen('revoke');
    await pressControl(page, 'Revoke letter');
    await page.getByText('The link still works').waitFor();
    await captureScreen('revoke-queued');
    await page.evaluate(() => window.services.connectivity.setOnline(true));
    await page.getByText('Letter revoked').waitFor();
    await captureScreen('revoked');

    await pressControl(page, 'Back');
    await captureScreen('sent');
    await pressControl(page, SAMPLE_LETTER.title);
    await captureScreen('sent-letter');
    await pressControl(page, 'Save or print');
    await captureScreen('print');
    await pressControl(page, 'Close');
    await pressControl(page, 'Back');
}

export async function captureFlow(flow) {
    await captureEmptyStates(flow);
    await captureCollection(flow);
    await captureEditor(flow);
    await captureDelivery(flow);
}
