import { readFile } from 'node:fs/promises';

import { chooseFiles, pressControl } from '../previewActions.mjs';
import { SAMPLE_LETTER, startWithDrafts } from '../sampleDrafts.mjs';

const PASSPHRASE = 'four quiet paper boats';

async function openBackupScreen(page) {
    await pressControl(page, 'Settings');
    await pressControl(page, /^Letter backup/);
}

async function submitPassphrase(page, passphrase) {
    await page.getByLabel('New passphrase').fill(passphrase);
    await page.getByLabel('Repeat passphrase').fill(passphrase);
    await pressControl(page, 'Create backup');
}

async function editSampleLetter(page) {
    await pressControl(page, 'Back');
    await pressControl(page, 'Back');
    await pressControl(page, SAMPLE_LETTER.title);
    await page.getByLabel('Title').fill('A second thought');
    await pressControl(page, 'Back');
}

export async function captureFlow({ page, captureScreen }) {
    await pressControl(page, 'Letters', 'radio');
    await startWithDrafts(page);
    await openBackupScreen(page);
    await captureScreen('form');
    await submitPassphrase(page, 'aaaaaaaaaa');
    await page.getByText('too easy to guess').waitFor();
    await captureScreen('guessable');

    const [download] = await Promise.all([page.waitForEvent('download'), submitPassphrase(page, PASSPHRASE)]);
    await captureScreen('created');

    await editSampleLetter(page);
    await openBackupScreen(page);
    const buffer = await readFile(await download.path());
    await chooseFiles(page, 'Choose a backup file', {
        name: download.suggestedFilename(),
        mimeType: 'application/octet-stream',
        buffer,
    });
    await pressControl(page, 'Restore');
    await page.getByText('open this backup').waitFor();
    await captureScreen('wrong-passphrase');

    await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
    await pressControl(page, 'Restore');
    await page.getByText('1 letter restored').waitFor();
    await captureScreen('restored');
}
