import { screen, waitFor } from '@testing-library/react-native';

import { createSentLetter, createTestLetter } from '../../../../test/letters/letterFactories';
import { fillField, openTab, renderLetters } from '../../../../test/letters/letterScreens';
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
    return waitFor(() => expect(screen.queryByRole('button', { name: 'Save as PDF' })).not.toBeOnTheScreen());
}

test('a sent letter is shared as a PDF, which the receiving app can still read after the share sheet', async () => {
    const { user, services } = await openSentLetterPrintSheet();

    await pressControl(user, 'Save as PDF');
    await waitForSheetToClose();

    expect(services.sharing.sharedFiles).toMatchObject([
        { fileUri: expect.stringMatching(/Spring\.pdf$/), mimeType: 'application/pdf' },
    ]);
    expect(await services.cacheStore.hasFile('Spring.pdf')).toBe(true);
});

test('closing the sheet while the PDF is rendered opens no print screen', async () => {
    const { user, services } = await openSentLetterPrintSheet();
    const deletePdf = jest.spyOn(services.printer, 'deletePdf');
    let resolveFontUrl;
    const fontUrl = new Promise(resolve => (resolveFontUrl = resolve));
    services.printer.getFontUrl = () => fontUrl;

    await pressControl(user, 'Print');
    await pressControl(user, 'Close');
    resolveFontUrl('font.ttf');

    await waitFor(() => expect(deletePdf).toHaveBeenCalled());
    expect(services.printer.printedFiles).toEqual([]);
    expect(screen.queryByText(/Something went wrong/)).toBeNull();
});

test('the editor prints text that is not saved yet, and no file remains', async () => {
    const { user, services } = await renderLetters();
    await pressControl(user, 'New letter');
    await fillField(user, 'Letter text', 'Wisteria');

    await pressControl(user, 'Save or print');
    await pressControl(user, 'Print');
    await waitForSheetToClose();

    expect(String(Buffer.from(services.printer.printedFiles[0]))).toContain('Wisteria');
    expect(services.cacheStore.files.size).toBe(0);
});

test('a draft on PRO stationery opens Support for a free user', async () => {
    const { user } = await renderLetters({ letters: [createTestLetter({ stationeryId: 'gilded' })] });
    await pressControl(user, 'Spring');

    await pressControl(user, 'Save or print');

    expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});
