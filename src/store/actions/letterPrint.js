import { assertNotAborted } from '~/errors/assertNotAborted';
import { createPrintDocument } from '~/media/letterPrint/createPrintDocument';

async function createLetterPdf(printer, letter, signal) {
    const fileUri = await printer.createPdf(await createPrintDocument(printer, letter));
    if (signal?.aborted) {
        await printer.deletePdf(fileUri);
    }
    assertNotAborted(signal);
    return fileUri;
}

/**
 * Opens a PDF of `letter`, which needs only its title, pages and theme ids, in the share sheet. The file stays until the
 * next launch, because the receiving app can read it after the sheet has closed.
 */
export function shareLetterPdf(letter, { signal } = {}) {
    return async (dispatch, getState, { printer, sharing }) =>
        sharing.shareFile(await createLetterPdf(printer, letter, signal), 'application/pdf');
}

/** Opens the system's print screen for `letter`. No file remains. */
export function printLetter(letter, { signal } = {}) {
    return async (dispatch, getState, { printer }) => {
        const fileUri = await createLetterPdf(printer, letter, signal);
        await printer.printFile(fileUri).finally(() => printer.deletePdf(fileUri));
    };
}
