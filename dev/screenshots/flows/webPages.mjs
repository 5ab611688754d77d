import { createAdminClients } from '../../../test/services/createAdminClients.js';
import { getReaderUrl, PROJECT_ID } from '../../localConfig.js';
import { importSource } from '../../scripts/lib/importSource.mjs';
import { pressControl } from '../previewActions.mjs';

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

export async function captureFlow({ page, captureScreen }) {
    await page.goto(await storeLetter({ opensAt: new Date(Date.now() + OPENING_DELAY_MS) }));
    await page.getByRole('timer').waitFor();
    await captureScreen('scheduled');

    await page.goto(await storeLetter({ encryptionOptions: { password: 'tulip', passwordHint: 'Your favourite flower' } }));
    await page.getByLabel('password').fill('daisy');
    await pressControl(page, 'Unlock');
    await page.getByText('That is not the password').waitFor();
    await captureScreen('wrong-password');

    await page.getByLabel('password').fill('tulip');
    await pressControl(page, 'Unlock');
    await pressControl(page, 'Larger text');
    await captureScreen('larger-text');
    await page.getByRole('contentinfo').scrollIntoViewIfNeeded();
    await captureScreen('actions');

    await page.goto(`${getReaderUrl()}/privacy`);
    await captureScreen('privacy');
    await page.goto(`${getReaderUrl()}/delete-account`);
    await captureScreen('delete-account');
}
