import { dragOnCanvas, openTool, saveCreation, waitForEditor } from '../editorActions.mjs';
import { addLibraryPhotos, pressControl } from '../previewActions.mjs';
import { emitScannedCode, exportTickets, pasteGuestList } from '../ticketActions.mjs';

const GUEST_LIST =
    'Name\tSeat\nAda Lovelace\tA1\nHopper, Grace\tA2\n李清照\tA3\nAlan Turing\tTable 2\nMary Anning\t\nÉmilie du Châtelet\tB2';
const UNKNOWN_PAYLOAD = `TKT1.00000000-0000-4000-8000-000000000000.${'A'.repeat(12)}.${'A'.repeat(43)}`;

async function fillFields(page, textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) {
        await page.getByRole('textbox', { name: label, exact: true }).fill(text);
    }
}

async function saveAndReturn(page) {
    await saveCreation(page);
    await pressControl(page, 'Back');
}

async function readPayloadsByName(page) {
    const stubs = await page.evaluate(async () => {
        const { keyValueStore } = window.services;
        const stubKeys = (await keyValueStore.listKeys()).filter(key => key.startsWith('ticketStub:'));
        return (await keyValueStore.getItems(stubKeys)).map(([, json]) => JSON.parse(json));
    });
    const createPayload = ({ id, code, signature }) =>
        `TKT1.${id}.${code}.${Buffer.from(signature, 'base64').toString('base64url')}`;
    return Object.fromEntries(stubs.map(stub => [stub.guest ?? stub.title, createPayload(stub)]));
}

async function captureGuestEditor({ page, captureScreen }) {
    await openTool(page, 'Photo Ticket', [0]);
    await fillFields(page, { Title: 'The Harvest Supper', Venue: 'The Long Barn', Banner: 'You’re invited' });
    await pressControl(page, /^Starts, /);
    await pressControl(page, 'OK');
    await captureScreen('event-details');
    await pasteGuestList(page, GUEST_LIST);
    await captureScreen('guest-list');
    await pressControl(page, /^Add \d+ tickets$/);
    await captureScreen('guest-tickets');
    await exportTickets(page);
}

async function captureEvent({ page, captureScreen }) {
    await pressControl(page, 'Check in Ada Lovelace', 'checkbox');
    await pressControl(page, 'Share the ticket of Hopper, Grace');
    await pressControl(page, /^Alan Turing, /);
    await pressControl(page, 'Cancel ticket');
    await page.getByText('Saved to your Album').waitFor({ state: 'hidden' });
    await captureScreen('ticket-cancelled');
    await pressControl(page, 'Close');
    await captureScreen('event');

    for (const [buttonName, screenName] of [
        ['Print', 'event-print'],
        ['Door list', 'event-door-list'],
    ]) {
        await pressControl(page, buttonName);
        await captureScreen(screenName);
        await pressControl(page, 'Close');
    }
    await pressControl(page, 'Add guests');
    await captureScreen('event-add-guests');
    await pressControl(page, 'By quantity', 'radio');
    await fillFields(page, { 'Number of tickets': '1' });
    await pressControl(page, 'Add 1 ticket');
    await page.getByRole('searchbox').fill('7');
    await captureScreen('event-search');
    await pressControl(page, 'Back');
}

async function captureSingleTickets({ page, captureScreen }) {
    await pressControl(page, 'Ticket Stubs');
    await captureScreen('stubs-empty');

    await openTool(page, 'Make a ticket', [2]);
    await captureScreen('ticket-specimen');
    await fillFields(page, { Title: 'A Weekend Away', Seat: '14A', Venue: 'The front door' });
    await pressControl(page, /^Date, /);
    await page.getByLabel('Selected date').fill('2040-06-16');
    await pressControl(page, 'OK');
    await pressControl(page, 'Style', 'tab');
    await pressControl(page, 'Boarding Pass', 'radio');
    await saveAndReturn(page);

    await openTool(page, 'New ticket', [1]);
    await fillFields(page, { Title: 'Midsummer Night', Seat: 'Anywhere on the long sofa', Venue: 'The Old Boathouse' });
    await captureScreen('ticket-form-error');
    await fillFields(page, { Seat: 'F12' });
    await saveAndReturn(page);
    await pressControl(page, 'Back');
}

async function captureWallet({ page, captureScreen }) {
    await pressControl(page, 'Ticket Stubs');
    await page.getByText('1 ticket added').waitFor({ state: 'hidden' });
    await captureScreen('stubs');

    await pressControl(page, /^Midsummer Night/);
    await captureScreen('stub');
    await pressControl(page, 'Rename');
    await captureScreen('stub-rename');
    await pressControl(page, 'Cancel');
    await pressControl(page, 'Close');
    await pressControl(page, 'Back');
}

async function captureScanner({ page, captureScreen }) {
    const payloadsByName = await readPayloadsByName(page);
    const textsByStatus = {
        valid: payloadsByName['Hopper, Grace'],
        used: payloadsByName['Ada Lovelace'],
        cancelled: payloadsByName['Alan Turing'],
        'other-day': payloadsByName['A Weekend Away'],
        unknown: UNKNOWN_PAYLOAD,
        invalid: 'TKT1.edited',
    };
    await pressControl(page, 'Scan & Verify');
    await captureScreen('scan');

    for (const [status, text] of Object.entries(textsByStatus)) {
        await emitScannedCode(page, text);
        await captureScreen(`scan-${status}`);
    }
    await pressControl(page, 'Check in on scan', 'switch');
    await emitScannedCode(page, payloadsByName['李清照']);
    await captureScreen('scan-checked-in');

    await pressControl(page, 'Type the code');
    await pressControl(page, 'Check code');
    await captureScreen('scan-typed-error');
    await pressControl(page, 'Cancel');
    await pressControl(page, 'Back');
}

async function captureReveal({ page, captureScreen }) {
    await openTool(page, 'Ticket Reveal');
    await captureScreen('reveal-empty');
    await pressControl(page, 'A saved ticket');
    await page
        .getByRole('button', { name: /^Photo Ticket, / })
        .last()
        .click();
    await waitForEditor(page);
    await page.getByRole('button', { name: 'Scratch for me' }).waitFor();
    await dragOnCanvas(
        page,
        [0.1, 0.2, 0.22, 0.32, 0.34, 0.46].map((x, index) => ({ x, y: index % 2 ? 0.42 : 0.62 })),
    );
    await captureScreen('reveal-scratched');
    await pressControl(page, 'Scratch for me');
    await captureScreen('reveal-cleared');
}

async function captureStamps({ page, captureScreen }) {
    await pressControl(page, 'Stamp Collection');
    await captureScreen('stamps-empty');

    for (const [shapeIndex, shapeTitle] of ['Wide', 'Tall', 'Round'].entries()) {
        await openTool(page, 'New stamp', [shapeIndex + 1]);
        await pressControl(page, 'Shape', 'tab');
        await pressControl(page, shapeTitle, 'radio');
        await pressControl(page, 'Print', 'tab');
        await fillFields(page, { Inscription: `Summer No. ${shapeIndex + 1}` });
        await saveAndReturn(page);
    }
    await page.getByText('Saved to Photos').waitFor({ state: 'hidden' });
    await captureScreen('stamps');

    await pressControl(page, /^Summer No\. 2/);
    await captureScreen('stamp');
    await pressControl(page, 'Close');
    await pressControl(page, 'Back');
}

async function captureStampedPostcard({ page, captureScreen }) {
    await openTool(page, 'Postcard', [1]);
    await pressControl(page, 'Stamp', 'tab');
    await pressControl(page, 'Choose a stamp');
    await pressControl(page, 'Summer No. 2');
    await page.getByRole('button', { name: 'Remove stamp' }).waitFor();
    await captureScreen('postcard-stamped');
    await saveAndReturn(page);
}

export async function captureFlow(flow) {
    await addLibraryPhotos(flow.page, flow.photos);
    await captureSingleTickets(flow);
    await captureGuestEditor(flow);
    await captureEvent(flow);
    await captureWallet(flow);
    await captureScanner(flow);
    await captureStamps(flow);
    await captureStampedPostcard(flow);
    await captureReveal(flow);
}
