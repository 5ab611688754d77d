import { openTool } from '../../dev/screenshots/editorActions.mjs';
import { addLibraryPhotos, chooseFiles, pressControl } from '../../dev/screenshots/previewActions.mjs';
import { downloadFile, emitScannedCode, exportTickets, pasteGuestList } from '../../dev/screenshots/ticketActions.mjs';
import { launchBrowser, openPreview } from '../../dev/scripts/lib/browser.mjs';
import { layoutTicketPages } from '../../src/tickets/pageLayout';
import { rasterizePdfRects } from '../pixels/rasterizePdf';
import { readQrCode } from '../pixels/readQrCode';
import { drawScenePhoto } from './drawScenePhoto';

const GUEST_COUNT = 30;
const GUEST_NAMES = Array.from({ length: GUEST_COUNT }, (_, index) => `Guest ${index + 1}, Jr.`);
const GUEST_LIST = ['Name\tSeat', ...GUEST_NAMES.map((name, index) => `${name}\tA${index + 1}`)].join('\r\n');
const CINEMA_TICKET_SIZE = { width: 1080, height: 2320 };
// On a phone, one tap focuses the title and one closes the keyboard.
const KEYBOARD_TAP_COUNT = 2;

let browser;
let hostPage;
let tapCount;
let payloads;

async function createTickets(page) {
    await page.evaluate(() => {
        window.tapCount = 0;
        window.addEventListener('pointerdown', () => window.tapCount++, { capture: true });
    });
    await openTool(page, 'Photo Ticket', [0]);
    await page.getByLabel('Title', { exact: true }).fill('Harbour Picnic');
    await pasteGuestList(page, GUEST_LIST);
    await pressControl(page, `Add ${GUEST_COUNT} tickets`);
    await exportTickets(page);
    return page.evaluate(() => window.tapCount);
}

async function readPrintedPayloads(page) {
    await pressControl(page, 'Print');
    const filePath = await downloadFile(page, 'Share PDF');
    const pages = layoutTicketPages(Array(GUEST_COUNT).fill(CINEMA_TICKET_SIZE), 'a4');
    const ticketImages = pages.flatMap(({ cells }, pageIndex) =>
        rasterizePdfRects(filePath, { pageIndex, rects: cells.map(cell => cell.rect), dpi: 150 }),
    );
    return Promise.all(ticketImages.map(readQrCode));
}

async function checkInGuests(page, guests) {
    await pressControl(page, 'Scan tickets');
    await pressControl(page, 'Check in on scan', 'switch');
    for (const { name, payload } of guests) {
        await emitScannedCode(page, payload);
        await page.getByRole('heading', { name, exact: true }).waitFor();
    }
    await pressControl(page, 'Back');
}

async function shareDoorList(page) {
    await pressControl(page, 'Door list');
    return downloadFile(page, 'Share door list');
}

async function mergeDoorList(page, filePath) {
    await chooseFiles(page, 'Open the other phone’s list', filePath);
    return page.getByRole('radio', { name: /^Arrived/ }).textContent();
}

beforeAll(async () => {
    browser = await launchBrowser();
    hostPage = await openPreview(browser, { reducedMotion: 'reduce' });
    await addLibraryPhotos(hostPage, [await drawScenePhoto(browser)]);
    tapCount = await createTickets(hostPage);
    payloads = await readPrintedPayloads(hostPage);
}, 600_000);

afterAll(() => browser.close());

test('thirty named tickets take 10 taps from Home', () => {
    expect(tapCount + KEYBOARD_TAP_COUNT).toBe(10);
});

test('each printed ticket scans at 150 dpi', () => {
    expect(payloads).toEqual(Array(GUEST_COUNT).fill(expect.any(String)));
});

test('each printed ticket has its own code', () => {
    expect([...new Set(payloads)]).toEqual(payloads);
});

test('thirty tickets that are checked in on two phones count as 30 after a merge', async () => {
    const guests = GUEST_NAMES.map((name, index) => ({ name, payload: payloads[index] }));
    const doorPage = await openPreview(browser, { reducedMotion: 'reduce' });
    await pressControl(doorPage, 'Ticket Stubs');
    await chooseFiles(doorPage, 'Open a door list', await shareDoorList(hostPage));
    await pressControl(hostPage, 'Close');

    await checkInGuests(hostPage, guests.slice(0, 18));
    await checkInGuests(doorPage, guests.slice(16));
    const [hostListPath, doorListPath] = [await shareDoorList(hostPage), await shareDoorList(doorPage)];

    expect(await mergeDoorList(hostPage, doorListPath)).toBe('Arrived 30');
    expect(await mergeDoorList(doorPage, hostListPath)).toBe('Arrived 30');
}, 600_000);
