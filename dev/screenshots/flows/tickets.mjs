import { dragOnCanvas, openTool, saveCreation, waitForEditor } from '../editorActions.mjs';
import { addLibraryPhotos, pressControl } from '../previewActions.mjs';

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

async function readTicketPayload(page) {
    const { id, code, signature } = await page.evaluate(async () => {
        const { keyValueStore } = window.services;
        const stubKey = (await keyValueStore.listKeys()).find(key => key.startsWith('ticketStub:'));
        return JSON.parse(await keyValueStore.getItem(stubKey));
    });
    return `TKT1.${id}.${code}.${Buffer.from(signature, 'base64').toString('base64url')}`;
}

async function captureWallet({ page, captureScreen }) {
    await pressControl(page, 'Ticket Stubs');
    await captureScreen('stubs-empty');

    await openTool(page, 'Make a ticket', [2]);
    await captureScreen('ticket-specimen');
    await fillFields(page, { Title: 'A Weekend Away', Seat: '14A', Venue: 'The front door' });
    await pressControl(page, 'Style', 'tab');
    await pressControl(page, 'Boarding Pass', 'radio');
    await saveAndReturn(page);

    await openTool(page, 'New ticket', [1]);
    await fillFields(page, { Title: 'Midsummer Night', Seat: 'Anywhere on the long sofa', Venue: 'The Old Boathouse' });
    await captureScreen('ticket-form-error');
    await fillFields(page, { Seat: 'F12' });
    await saveAndReturn(page);
    await page.getByText('Saved to Photos').waitFor({ state: 'hidden' });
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
    const textsByStatus = { valid: await readTicketPayload(page), unknown: UNKNOWN_PAYLOAD, invalid: 'TKT1.edited' };
    await pressControl(page, 'Scan & Verify');
    await captureScreen('scan');

    for (const [status, text] of Object.entries(textsByStatus)) {
        await page.evaluate(scannedText => window.services.camera.emitCode(scannedText), text);
        await captureScreen(`scan-${status}`);
        await pressControl(page, 'Check another ticket');
    }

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
    await page
        .getByRole('button', { name: /^Stamp Studio, / })
        .nth(1)
        .click();
    await page.getByRole('button', { name: 'Remove stamp' }).waitFor();
    await captureScreen('postcard-stamped');
    await saveAndReturn(page);
}

export async function captureFlow(flow) {
    await addLibraryPhotos(flow.page, flow.photos);
    await captureWallet(flow);
    await captureScanner(flow);
    await captureStamps(flow);
    await captureStampedPostcard(flow);
    await captureReveal(flow);
}
