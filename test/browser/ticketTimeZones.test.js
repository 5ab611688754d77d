import { openTool, saveCreation } from '../../dev/screenshots/editorActions.mjs';
import { addLibraryPhotos, chooseFiles, pressControl } from '../../dev/screenshots/previewActions.mjs';
import { launchBrowser, openPreview } from '../../dev/scripts/lib/browser.mjs';
import { drawScenePhoto } from './drawScenePhoto';

let browser;
let page;

beforeAll(async () => {
    browser = await launchBrowser();
    page = await openPreview(browser, { reducedMotion: 'reduce' });
    await addLibraryPhotos(page, [await drawScenePhoto(browser)]);
}, 300_000);

afterAll(() => browser.close());

async function exportTicket(isoDate) {
    await openTool(page, 'Photo Ticket', [0]);
    await page.getByLabel('Title', { exact: true }).fill('Harbour Picnic');
    await pressControl(page, /^Date, /);
    await page.getByLabel('Selected date').fill(isoDate);
    await pressControl(page, 'OK');
    await saveCreation(page);
    await page.getByText('Saved to Photos').waitFor();
    await pressControl(page, 'Back');
    return page.evaluate(() => window.services.photoLibrary.savedImages[0].bytes);
}

async function scanPicture(bytes) {
    await pressControl(page, 'Scan & Verify');
    await chooseFiles(page, 'Scan an image file', { name: 'ticket.png', mimeType: 'image/png', buffer: Buffer.from(bytes) });
}

test('a ticket for 1 March that is made in Auckland is Valid for 1 March in Honolulu', async () => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
    const bytes = await exportTicket('2027-03-01');

    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Honolulu' });
    await scanPicture(bytes);

    await page.getByRole('heading', { name: 'Valid', exact: true }).waitFor();
    expect(await page.getByText(/^\d+ \w+ 2027$/).textContent()).toBe('1 Mar 2027');
    expect(await page.evaluate(() => new Date().getTimezoneOffset())).toBe(600);
}, 180_000);
