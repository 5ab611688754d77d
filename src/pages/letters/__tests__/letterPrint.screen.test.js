import { screen, waitFor } from '@testing-library/react-native';

import { createSentLetter } from '../../../../test/letters/letterFactories';
import { openTab, renderLetters } from '../../../../test/letters/letterScreens';
import { pressControl } from '../../../../test/renderApp';

jest.mock('~/pages/letters/editor/dom/PaperEditor', () => require('../../../../test/letters/FakePaperEditor'));

async function openSentLetterPrintSheet() {
    const app = await renderLetters({ letters: [createSentLetter()] });
    await openTab(app.user, 'Sent');
    await pressControl(app.user, 'Spring');
    await pressControl(app.user, 'Save or print');
    return app;
}

function waitForSheetToClose() {
    return waitFor(() => expect(screen.queryByRole('button', { name: 'Save as PDF' })).toBeNull());
}

test('a sent letter is shared as a PDF, and no file remains', async () => {
    const { user, services } = await openSentLetterPrintSheet();

    await pressControl(user, 'Save as PDF');
    await waitForSheetToClose();

    expect(services.sharing.sharedFiles).toMatchObject([
        { fileUri: expect.stringMatching(/Spring\.pdf$/), mimeType: 'application/pdf' },
    ]);
    expect(services.cacheStore.files.size).toBe(0);
});

test('closing the sheet while the PDF is rendered opens no print screen', async () => {
    const { user, services } = await openSentLetterPrintSheet();
    const runWithPdf = jest.spyOn(services.printer, 'runWithPdf');
    let resolveFontUrl;
    const fontUrl = new Promise(resolve => (resolveFontUrl = resolve));
    services.printer.getFontUrl = () => fontUrl;

    await pressControl(user, 'Print');
    await pressControl(user, 'Close');
    resolveFontUrl('font.ttf');

    await waitFor(() => expect(runWithPdf.mock.results[0].value).rejects.toMatchObject({ code: 'cancelled' }));
    expect(services.printer.printedFiles).toEqual([]);
    expect(screen.queryByText(/Something went wrong/)).toBeNull();
});
