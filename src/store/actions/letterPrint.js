import { assertNotAborted } from '~/errors/assertNotAborted';
import { createPrintDocument } from '~/media/letterPrint/createPrintDocument';

async function openLetterPdf(printer, { letter, signal }, openFile) {
    await printer.runWithPdf(await createPrintDocument(printer, letter), fileUri => {
        assertNotAborted(signal);
        return openFile(fileUri);
    });
}

/** Offers a PDF of `letter`, which needs only its title, pages and theme ids, in the share sheet. No file remains. */
export function shareLetterPdf(letter, { signal } = {}) {
    return (dispatch, getState, { printer, sharing }) =>
        openLetterPdf(printer, { letter, signal }, fileUri => sharing.shareFile(fileUri, 'application/pdf'));
}

/** Opens the system's print screen for `letter`. No file remains. */
export function printLetter(letter, { signal } = {}) {
    return (dispatch, getState, { printer }) => openLetterPdf(printer, { letter, signal }, printer.printFile);
}
