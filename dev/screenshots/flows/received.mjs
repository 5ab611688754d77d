import { pressControl, signUpAccount } from '../previewActions.mjs';
import { sendSampleLetter } from '../sendSampleLetter.mjs';

const OPENING_DELAY_MS = 300_000_000;
const PASSWORD = 'sweet pea';

function openLink(page, link) {
    return page.evaluate(url => window.services.links.emitUrl(url), link);
}

function revokeLetter(page, letterId) {
    return page.evaluate(id => window.services.sharedLetters.revokeSharedLetter(id), letterId);
}

async function captureEmptyStates({ page, captureScreen }) {
    await page.getByText('Nothing received yet').waitFor();
    await captureScreen('empty');

    await pressControl(page, 'Paste link');
    await page.getByRole('textbox', { name: 'Letter link' }).fill('https://example.com');
    await pressControl(page, 'Open link');
    await captureScreen('link-error');
    await pressControl(page, 'Close');

    await pressControl(page, 'Scan code');
    await captureScreen('scanner');
    await pressControl(page, 'Use a link instead');
    await page.evaluate(() => window.services.camera.setPermission('denied'));
    await pressControl(page, 'Scan code');
    await captureScreen('scanner-denied');
    await pressControl(page, 'Use a link instead');
}

async function captureLinkOnlyLetters({ page, captureScreen, receiveLetter }) {
    const { id } = await receiveLetter({ from: 'Next door', envelopeId: 'meadow', paletteId: 'sage', canKeep: false });
    await page.getByText('Tap the envelope').waitFor();
    await captureScreen('addressed');
    await pressControl(page, 'Open the letter');
    await page.getByText('Page 1 of 3').waitFor();
    await captureScreen('not-keepable');
    await revokeLetter(page, id);

    const opensAt = new Date(Date.now() + OPENING_DELAY_MS).toISOString();
    await receiveLetter({ envelopeId: 'starlight', paletteId: 'midnight', opensAt });
    await page.getByRole('timer').waitFor();
    await captureScreen('countdown');
}

async function captureKeptLetter({ page, captureScreen, receiveLetter }) {
    const encryptionOptions = { password: PASSWORD, passwordHint: 'Your favourite flower' };
    const names = { to: 'Grandma', from: 'all of us' };
    const { id, link } = await receiveLetter({
        ...names,
        envelopeId: 'airmail',
        paletteId: 'sky',
        canKeep: true,
        encryptionOptions,
    });
    const passwordInput = page.getByLabel('Password', { exact: true });
    await passwordInput.fill('tulip');
    await pressControl(page, 'Unlock');
    await page.getByText(/not the password/).waitFor();
    await captureScreen('wrong-password');

    await passwordInput.fill(PASSWORD);
    await pressControl(page, 'Unlock');
    await page.getByText('Page 1 of 3').waitFor();
    await captureScreen('open');
    await pressControl(page, 'Larger text');
    await pressControl(page, 'Keep');
    await page.getByText(/^Kept in Received/).waitFor();
    await captureScreen('kept');

    await revokeLetter(page, id);
    await openLink(page, link);
    await page.getByText('Read your kept copy').waitFor();
    await captureScreen('revoked-but-kept');
}

async function captureList({ page, captureScreen }) {
    await page.getByText(/Taken back/).waitFor();
    await captureScreen('list');
    await page.getByRole('searchbox').fill('atlas');
    await captureScreen('search');
    await pressControl(page, 'Clear search');
    await pressControl(page, /^Delete /);
    await page.getByText('Undo').waitFor();
    await captureScreen('deleted');
    await pressControl(page, 'Back');
    await pressControl(page, 'Recently Deleted');
    await captureScreen('recently-deleted');
}

export async function captureFlow({ page, captureScreen }) {
    const { uid } = await signUpAccount(page);

    async function receiveLetter(options) {
        const letter = await sendSampleLetter(page, uid, options);
        await openLink(page, letter.link);
        return letter;
    }

    await pressControl(page, 'Letters', 'radio');
    await pressControl(page, 'Received');
    await captureEmptyStates({ page, captureScreen });
    await pressControl(page, 'Back');
    await captureLinkOnlyLetters({ page, captureScreen, receiveLetter });
    await captureKeptLetter({ page, captureScreen, receiveLetter });
    await pressControl(page, 'Back');
    await pressControl(page, 'Received');
    await captureList({ page, captureScreen });
}
