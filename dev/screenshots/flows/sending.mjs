import { pressControl } from '../previewActions.mjs';
import { OTHER_DRAFTS, SAMPLE_LETTER, startWithDrafts } from '../sampleDrafts.mjs';

const OPTIONS_TITLE = 'Names, date and password';

async function openSendSheet(page, { title }) {
    await page.getByLabel('Drafts', { exact: true }).click();
    await pressControl(page, title);
    await pressControl(page, 'Send');
}

async function confirmSend(page) {
    await pressControl(page, 'Seal and send');
    await page.getByRole('button', { name: 'Share link' }).waitFor();
}

async function captureOptions({ page, captureScreen }) {
    await openSendSheet(page, SAMPLE_LETTER);
    await pressControl(page, OPTIONS_TITLE);
    await captureScreen('options');

    await page.getByLabel('To', { exact: true }).fill('Grandma');
    await page.getByLabel('From', { exact: true }).fill('Your favourite gardener');
    await pressControl(page, 'Open on a date', 'switch');
    await pressControl(page, /^Time, /);
    await page.getByLabel('Selected time').fill('18:30');
    await pressControl(page, 'OK');
    await pressControl(page, 'Ask for a password', 'switch');
    await pressControl(page, 'Done');
    await captureScreen('options-invalid');

    await page.getByLabel('Password', { exact: true }).fill('sweet peas');
    await page.getByLabel('Hint').fill('What grows by your gate');
    await pressControl(page, 'Done');
    await captureScreen('addressed');
    await pressControl(page, 'Preview');
    await captureScreen('preview');
    await pressControl(page, 'Skip the wait');
    await captureScreen('preview-password');
    await pressControl(page, 'Unlock');
    await captureScreen('preview-pages');
    await pressControl(page, 'Back');

    await confirmSend(page);
    await captureScreen('share');
    await pressControl(page, 'Revoke');
    await captureScreen('revoke');
    await pressControl(page, 'Cancel');
    await pressControl(page, 'Back');
}

async function removeLetterRecords(titles) {
    const { keyValueStore } = window.services;
    const entries = await keyValueStore.getItems((await keyValueStore.listKeys()).filter(key => key.startsWith('letter:')));
    await keyValueStore.removeItems(
        entries.filter(([, json]) => titles.includes(JSON.parse(json).title)).map(([key]) => key),
    );
}

async function captureSent({ page, captureScreen }) {
    for (const draft of OTHER_DRAFTS) {
        await openSendSheet(page, draft);
        await confirmSend(page);
        await pressControl(page, 'Back');
    }
    // Without their records, these letters are like ones from another phone.
    const [keptTitle, ...removedTitles] = OTHER_DRAFTS.map(({ title }) => title);
    await page.evaluate(removeLetterRecords, removedTitles);
    await page.reload();
    await page.getByText('2 links from other phones').waitFor();
    await captureScreen('sent');

    await pressControl(page, `Delete ${keptTitle}`);
    await captureScreen('delete');
    await pressControl(page, 'Cancel');

    await page.evaluate(() => window.services.connectivity.setOnline(false));
    await pressControl(page, '2 links from other phones');
    await page.getByRole('button', { name: 'Revoke' }).first().click();
    await pressControl(page, 'Revoke letter');
    await captureScreen('other-links');
    await pressControl(page, 'Back');
    await captureScreen('sent-offline');
}

async function captureSignedOut({ page, captureScreen }) {
    await page.evaluate(() => window.services.auth.signOut());
    await pressControl(page, OTHER_DRAFTS[0].title);
    await pressControl(page, 'Share');
    await page.getByRole('button', { name: 'Revoke' }).scrollIntoViewIfNeeded();
    await captureScreen('share-signed-out');
}

export async function captureFlow(flow) {
    await pressControl(flow.page, 'Letters', 'radio');
    await startWithDrafts(flow.page);
    await captureOptions(flow);
    await captureSent(flow);
    await captureSignedOut(flow);
}
