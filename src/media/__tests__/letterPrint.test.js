import { activateLocale } from '~/global/locale';
import { initializeGraphics } from '~/graphics/graphicsService';

import {
    createLetterContent,
    createPage,
    createParagraph,
    createText,
    MARKUP_TEXTS,
} from '../../../test/letters/contentFactories';
import { AMERICAN_PREFERENCES } from '../../../test/services/createFakeLocalization';
import { createMemoryDeviceServices } from '../../../test/services/createMemoryDeviceServices';
import { createTestGraphics } from '../../../test/services/createTestGraphics';
import { createPrintDocument } from '../letterPrint/createPrintDocument';
import { layoutPrintedPages } from '../letterPrint/layoutPrintedPages';

const LINES_PER_PAGE = 30;
const HARD_BREAK = { type: 'hardBreak' };
const { printer } = createMemoryDeviceServices();

function layoutTexts(...pages) {
    const printedPages = layoutPrintedPages(createLetterContent({ title: '', pages }));
    return printedPages.map(lines => lines.map(({ runs }) => runs.map(run => run.text).join('')));
}

beforeAll(() => initializeGraphics(createTestGraphics()));

describe('layoutPrintedPages', () => {
    test.each([
        ['English', 'The wisteria is in bloom. '],
        ['Chinese', '祝你生日快乐，'],
        ['Arabic', 'مرحبا بالعالم '],
        ['emoji', '👨‍👩‍👧 🇬🇧 👍 '],
        ['one long word', 'wwwww'],
    ])('a long page of %s continues on further printed pages and loses no character', (_, phrase) => {
        const text = phrase.repeat(300);

        const printedPages = layoutTexts(createPage(createParagraph(createText(phrase, 'bold'), text)));

        expect(printedPages.length).toBeGreaterThan(1);
        expect(printedPages.flat().join('')).toBe(phrase + text);
    });

    test('lines break between words, also after characters outside the BMP', () => {
        const lines = layoutTexts(createPage('é👍好 wisteria '.repeat(50))).flat();

        expect(lines.filter(line => /[a-z]$/.test(line))).toEqual([]);
    });

    test('each page with text starts a printed page', () => {
        expect(layoutTexts(createPage('One'), createPage(''), createPage('Two'))).toEqual([['One'], ['Two']]);
    });

    test('blank lines and hard breaks are kept', () => {
        const [lines] = layoutTexts(createPage(createParagraph('a', HARD_BREAK, HARD_BREAK, 'b', HARD_BREAK), '', 'c'));

        expect(lines.map(line => line.trim())).toEqual(['a', '', 'b', '', '', 'c']);
    });

    test('blank lines start no printed page', () => {
        const fullPage = Array(LINES_PER_PAGE).fill('Line');

        expect(layoutTexts(createPage(...fullPage, '', '', 'End', ...Array(40).fill('')))).toEqual([fullPage, ['End']]);
    });

    test.each([
        ['first', LINES_PER_PAGE - 1, [LINES_PER_PAGE - 1, 4]],
        ['last', LINES_PER_PAGE - 3, [LINES_PER_PAGE - 1, 2]],
    ])("a paragraph's %s line is not alone on a printed page", (_, precedingLineCount, expectedLineCounts) => {
        const paragraph = createParagraph('a', HARD_BREAK, 'b', HARD_BREAK, 'c', HARD_BREAK, 'd');

        const printedPages = layoutTexts(createPage(...Array(precedingLineCount).fill('Line'), paragraph));

        expect(printedPages.map(lines => lines.length)).toEqual(expectedLineCounts);
    });
});

describe('createPrintDocument', () => {
    test.each([...MARKUP_TEXTS, '</title><script>', '</style><script>'])('%s in any field stays text', async text => {
        const letter = createLetterContent({ title: text, pages: [createPage(text)], paletteId: text, stationeryId: text });

        expect((await createPrintDocument(printer, letter)).html).not.toMatch(/<(img|script)/);
    });

    test.each([
        ['Anna’s 30th: 生日', 'Anna’s 30th 生日.pdf'],
        ['../a/b', 'a b.pdf'],
        ['🎉', 'Letter.pdf'],
        ['好'.repeat(80), `${'好'.repeat(60)}.pdf`],
    ])('the title %s gives the file name %s', async (title, expectedFileName) => {
        expect((await createPrintDocument(printer, createLetterContent({ title }))).fileName).toBe(expectedFileName);
    });

    test('rejects a letter without text', async () => {
        const letter = createLetterContent({ title: ' ', pages: [createPage('')] });

        await expect(createPrintDocument(printer, letter)).rejects.toMatchObject({ code: 'letter-empty' });
    });
});

test('a phone in the United States prints on US Letter', async () => {
    activateLocale(AMERICAN_PREFERENCES);

    const printDocument = await createPrintDocument(printer, createLetterContent());

    expect(printDocument).toMatchObject({ width: 612, height: 792, html: expect.stringContaining('size: 612pt 792pt') });
});
