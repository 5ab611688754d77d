import { createPhonePage } from '../../scripts/lib/browser.mjs';
import { importSource } from '../../scripts/lib/importSource.mjs';
import { pressControl, signUpAccount } from '../previewActions.mjs';
import { sendSampleLetter } from '../sendSampleLetter.mjs';

const { changeKeyCharacter } = await importSource('test/letters/publishLetter.js');

const THEME_VARIANTS = [
    { envelopeId: 'classic', paletteId: 'ivory', stationeryId: 'deckle' },
    { envelopeId: 'airmail', paletteId: 'sky', stationeryId: 'ruled' },
    { envelopeId: 'meadow', paletteId: 'sage', stationeryId: 'botanical' },
    { envelopeId: 'starlight', paletteId: 'midnight', stationeryId: 'gilded' },
];

async function createLinks(page) {
    const { uid } = await signUpAccount(page);
    const letters = await Promise.all(THEME_VARIANTS.map(themeIds => sendSampleLetter(page, uid, themeIds)));
    const revokedLetter = await sendSampleLetter(page, uid);
    await page.evaluate(id => window.services.sharedLetters.revokeSharedLetter(id), revokedLetter.id);

    const [{ id, link }] = letters;
    return {
        letterLinks: letters.map(letter => letter.link),
        errorStates: [
            { name: 'revoked', link: revokedLetter.link, text: /took it back/ },
            { name: 'not-found', link: link.replace(id, 'A'.repeat(id.length)), text: /It was deleted/ },
            { name: 'incomplete', link: link.slice(0, -1), text: /link is incomplete/ },
            { name: 'wrong-key', link: changeKeyCharacter(link), text: /can’t be decrypted/ },
        ],
    };
}

// Both readers have the same controls and states.
async function captureReader({ page, openLink, capture }, { letterLinks, errorStates }) {
    for (const [index, { envelopeId, stationeryId }] of THEME_VARIANTS.entries()) {
        await openLink(letterLinks[index]);
        await page.getByRole('button', { name: 'Open the letter' }).waitFor();
        await capture(`envelope-${envelopeId}`);
        await pressControl(page, 'Open the letter');
        await page.getByText('Page 1 of 3').waitFor();
        await capture(`page-${stationeryId}`);
    }
    await pressControl(page, 'Next page');
    await capture('second-page');

    for (const { name, link, text } of errorStates) {
        await openLink(link);
        await page.getByText(text).waitFor();
        await capture(name);
    }
}

export async function captureFlow({ page, captureScreen, browser, contextOptions }) {
    const links = await createLinks(page);

    const webPage = await createPhonePage(browser, contextOptions);
    const captureWebScreen = stateName => captureScreen(`web-${stateName}`, webPage);
    await captureReader({ page: webPage, openLink: link => webPage.goto(link), capture: captureWebScreen }, links);
    await webPage.close();

    const openLink = link => page.evaluate(url => window.services.links.emitUrl(url), link);
    await captureReader({ page, openLink, capture: captureScreen }, links);

    await page.evaluate(() => window.services.connectivity.setOnline(false));
    await openLink(links.letterLinks[0]);
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen('offline');
}
