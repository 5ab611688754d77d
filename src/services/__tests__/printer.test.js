import { Platform } from 'react-native';
import { printAsync, printToFileAsync } from 'expo-print';

import { FONT_FAMILIES } from '~/global/fonts';

import { emitAppState } from '../../../test/emitAppState';
import { createPrinter } from '../createPrinter';
import { deleteTemporaryCopies } from '../files/temporaryCopies';
import { addFile, CachesDirectoryPath, disk, mkdir, resetDisk } from './mocks/fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fileSystemMock'));
jest.mock('expo-asset', () => ({
    Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('react-native-quick-base64', () => require('./mocks/base64Mock'));
jest.mock('react-native-quick-crypto', () => require('node:crypto'));

const PRINT_DOCUMENT = { html: '<p>Dear Anna</p>', width: 595, height: 842, fileName: 'Dear Anna.pdf' };
const printer = createPrinter();

async function writePdf({ html }) {
    await mkdir(`${CachesDirectoryPath}/Print`);
    return { uri: addFile(`${CachesDirectoryPath}/Print/uuid.pdf`, html) };
}

beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    resetDisk();
    printToFileAsync.mockImplementation(writePdf);
});

test('a font is a data URL', async () => {
    addFile('/font.ttf', 'font');

    expect(await printer.getFontUrl(FONT_FAMILIES.letter)).toBe('data:font/ttf;base64,Zm9udA==');
});

test("a PDF has the document's file name", async () => {
    expect(await printer.createPdf(PRINT_DOCUMENT)).toMatch(/\/Dear%20Anna\.pdf$/);
});

test('deleting a PDF leaves another of the same name', async () => {
    const firstUri = await printer.createPdf(PRINT_DOCUMENT);
    await printer.createPdf(PRINT_DOCUMENT);

    await printer.deletePdf(firstUri);

    expect(disk.files.size).toBe(1);
});

test('a disk that fills is reported and leaves no partial file', async () => {
    printToFileAsync.mockImplementation(async options => {
        await writePdf(options);
        disk.freeBytes = 0;
        throw new Error('An error occured while writing the PDF data');
    });

    await expect(printer.createPdf(PRINT_DOCUMENT)).rejects.toMatchObject({ code: 'disk-full' });
    expect(disk.files.size).toBe(0);
});

test('the next launch deletes a PDF', async () => {
    await printer.createPdf(PRINT_DOCUMENT);

    await deleteTemporaryCopies();

    expect(disk.files.size).toBe(0);
});

test("closing iOS's print sheet is not a failure", async () => {
    printAsync.mockRejectedValue(Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }));

    await expect(printer.printFile('file:///letter.pdf')).resolves.toBeUndefined();
});

test("printFile resolves when the user returns from Android's print screen", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    printAsync.mockResolvedValue();
    const handleResolve = jest.fn();

    const job = printer.printFile('file:///letter.pdf').then(handleResolve);
    await new Promise(setImmediate);
    expect(handleResolve).not.toHaveBeenCalled();
    emitAppState('active');
    await job;

    expect(handleResolve).toHaveBeenCalled();
});
