import { pressControl } from './previewActions.mjs';

const BATCH_TIMEOUT_MS = 480_000;

/** Opens the guest list of the ticket in the editor, and pastes `text` into it. */
export async function pasteGuestList(page, text) {
    await page.evaluate(copiedText => window.services.clipboard.copyText(copiedText), text);
    await pressControl(page, 'Guests', 'tab');
    await pressControl(page, 'Add a guest list');
    await pressControl(page, 'Paste');
}

/** Exports the tickets in the editor and waits for their event. */
export async function exportTickets(page) {
    await pressControl(page, 'Export all');
    await pressControl(page, 'Save to Album');
    await page.getByRole('button', { name: 'Scan tickets' }).waitFor({ timeout: BATCH_TIMEOUT_MS });
}

/** Presses the button `name`, and resolves with the path of the file that it shares. */
export async function downloadFile(page, name) {
    const [download] = await Promise.all([
        page.waitForEvent('download', { timeout: BATCH_TIMEOUT_MS }),
        pressControl(page, name),
    ]);
    return download.path();
}

/** Reports one camera frame that holds a QR code of `text`. */
export function emitScannedCode(page, text) {
    return page.evaluate(scannedText => window.services.camera.emitCode(scannedText), text);
}
