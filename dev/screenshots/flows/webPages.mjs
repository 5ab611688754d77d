import { createAdminClients } from '../../../test/services/createAdminClients.js';
import { getReaderUrl, PROJECT_ID } from '../../localConfig.js';
import { createPhonePage } from '../../scripts/lib/browser.mjs';
import { importSource } from '../../scripts/lib/importSource.mjs';

const { default: SAMPLE_LETTER } = await importSource('dev/samples/letter.json');
const { prepareSharedLetter } = await importSource('test/letters/publishLetter.js');

const CONTENT = {
    ...SAMPLE_LETTER,
    envelopeId: 'lace',
    paletteId: 'blush',
    to: 'Grandma',
    from: 'all of us',
    canKeep: true,
};
const OPENING_DELAY_MS = 300_000_000;

async function storeLetter({ encryptionOptions, ...fields }) {
    const { id, link, sharedLetter } = await prepareSharedLetter({
        readerUrl: getReaderUrl(),
        content: CONTENT,
        encryptionOptions,
    });
    const { firestore, closeClients } = createAdminClients(PROJECT_ID);
    await firestore.doc(`sharedLetters/${id}`).set({ ...sharedLetter, ...fields });
    await closeClients();
    return link;
}

// A page has one language, so its controls are found by what is the same in all of them.
async function capturePages(page, captureScreen) {
    await page.goto(await storeLetter({}));
    await page.getByRole('button').waitFor();
    await captureScreen('sealed');

    await page.goto(await storeLetter({ expiresAt: new Date(0) }));
    await captureScreen('expired');

    await page.goto(await storeLetter({ opensAt: new Date(Date.now() + OPENING_DELAY_MS) }));
    await page.getByRole('timer').waitFor();
    await captureScreen('scheduled');

    await page.goto(await storeLetter({ encryptionOptions: { password: 'tulip', passwordHint: 'Your favourite flower' } }));
    await page.locator('#password').fill('daisy');
    await page.keyboard.press('Enter');
    await page.getByRole('alert').filter({ hasText: /./ }).waitFor();
    await captureScreen('wrong-password');

    await page.locator('#password').fill('tulip');
    await page.keyboard.press('Enter');
    await page.locator('.size-button').last().click();
    await captureScreen('larger-text');
    await page.getByRole('contentinfo').scrollIntoViewIfNeeded();
    await captureScreen('actions');

    await page.goto(`${getReaderUrl()}/privacy`);
    await captureScreen('privacy');
    await page.goto(`${getReaderUrl()}/delete-account`);
    await captureScreen('delete-account');
}

export async function captureFlow({ browser, contextOptions, locale, captureScreen }) {
    const page = await createPhonePage(browser, { ...contextOptions, locale });
    await capturePages(page, stateName => captureScreen(stateName, page));
    await page.close();
}
