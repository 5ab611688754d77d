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

test("the PDF has the document's file name during the task, and is then deleted", async () => {
    const paths = await printer.runWithPdf(PRINT_DOCUMENT, () => [...disk.files.keys()]);

    expect(paths).toEqual([`${CachesDirectoryPath}/Print/Dear Anna.pdf`]);
    expect(disk.files.size).toBe(0);
});

test('a task that fails leaves no file', async () => {
    await expect(printer.runWithPdf(PRINT_DOCUMENT, () => Promise.reject(new Error('failed')))).rejects.toThrow('failed');

    expect(disk.files.size).toBe(0);
});

test('a disk that fills is reported and leaves no partial file', async () => {
    printToFileAsync.mockImplementation(async options => {
        await writePdf(options);
        disk.freeBytes = 0;
        throw new Error('An error occured while writing the PDF data');
    });

    await expect(printer.runWithPdf(PRINT_DOCUMENT, () => {})).rejects.toMatchObject({ code: 'disk-full' });
    expect(disk.files.size).toBe(0);
});

test('the next launch deletes the PDF of a killed process', async () => {
    await writePdf(PRINT_DOCUMENT);

    await deleteTemporaryCopies();

    expect(disk.files.size).toBe(0);
});

test("closing iOS's print sheet is not a failure", async () => {
    printAsync.mockRejectedValue(Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }));

    await expect(printer.printFile('file:///letter.pdf')).resolves.toBeUndefined();
});

test("the PDF exists until the user returns from Android's print screen", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    printAsync.mockResolvedValue();

    const job = printer.runWithPdf(PRINT_DOCUMENT, printer.printFile);
    await new Promise(setImmediate);
    const fileCountWhilePrinting = disk.files.size;
    emitAppState('active');
    await job;

    expect([fileCountWhilePrinting, disk.files.size]).toEqual([1, 0]);
});
