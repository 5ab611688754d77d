import { readFile } from 'node:fs/promises';

import { getReaderUrl } from '../../dev/localConfig';
import { pressControl } from '../../dev/screenshots/previewActions.mjs';
import { createPhonePage, launchBrowser, openPreview } from '../../dev/scripts/lib/browser.mjs';
import { BLANK_LINE_SAMPLES, CLIPBOARD_SAMPLES } from '../letters/clipboardSamples';
import { readPdf } from '../pixels/readPdf';
import { createEmulatorAccount } from '../services/createEmulatorAccount';

let browser;
let page;
let body;

function listParagraphs(locator) {
    return locator.locator('p').allTextContents();
}

function pasteData(dataByType) {
    return body.evaluate((element, entries) => {
        const clipboardData = new DataTransfer();
        entries.forEach(([type, data]) => clipboardData.setData(type, data));
        element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
    }, Object.entries(dataByType));
}

async function typeWithMark(markLabel, text) {
    await pressControl(page, markLabel);
    await page.keyboard.insertText(text);
    await pressControl(page, markLabel);
}

async function turnPage(buttonName, expectedStatus) {
    await pressControl(page, buttonName);
    await page.getByText(expectedStatus).waitFor();
}

beforeAll(async () => {
    browser = await launchBrowser();
    page = await openPreview(browser, { viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' });
    body = page.getByRole('textbox', { name: 'Letter text' });
    await pressControl(page, 'Letters', 'radio');
}, 300_000);

afterAll(() => browser.close());

async function startLetter(title) {
    await pressControl(page, 'New letter');
    await page.getByLabel('Title', { exact: true }).fill(title);
    await page.keyboard.press('Enter');
}

afterEach(() => pressControl(page, 'Back'));

test('acceptance check 3: a letter of three pages is in Drafts after leaving, and reopens with its formatting', async () => {
    await startLetter('Spring');
    await page.keyboard.insertText('Dear ');
    await typeWithMark('Bold', 'friend');
    await turnPage('Add page', 'Page 2 of 2');
    await typeWithMark('Highlight', 'Lilac');
    await page.keyboard.insertText(' is out');
    await turnPage('Add page', 'Page 3 of 3');
    await typeWithMark('Italic', 'Yours');

    await pressControl(page, 'Back');
    await page.getByRole('tab', { name: 'Drafts', selected: true }).waitFor();
    await pressControl(page, 'Spring');

    expect(await page.getByLabel('Title', { exact: true }).inputValue()).toBe('Spring');
    expect(await body.locator('p').innerHTML()).toBe('Dear <strong>friend</strong>');
    await turnPage('Next page', 'Page 2 of 3');
    expect(await body.locator('p').innerHTML()).toBe('<mark>Lilac</mark> is out');
    await turnPage('Next page', 'Page 3 of 3');
    expect(await body.locator('p').innerHTML()).toBe('<em>Yours</em>');
});

test('each page has its own undo history', async () => {
    await startLetter('History');
    await page.keyboard.insertText('One');
    await turnPage('Add page', 'Page 2 of 2');
    await page.keyboard.insertText('Two');
    await turnPage('Previous page', 'Page 1 of 2');

    await pressControl(page, 'Undo typing');

    expect(await listParagraphs(body)).toEqual(['']);
    await turnPage('Next page', 'Page 2 of 2');
    expect(await listParagraphs(body)).toEqual(['Two']);
});

test('pasted HTML keeps its text and only the three marks', async () => {
    await startLetter('Rich paste');

    await pasteData({
        'text/html':
            '<h1 style="color:red"><b>a</b><i>b</i><mark>c</mark><u>d</u><a href="#e">e</a><img><script>f</script></h1>',
    });

    expect(await body.innerHTML()).toBe('<p dir="auto"><strong>a</strong><em>b</em><mark>c</mark>de</p>');
});

test.each(CLIPBOARD_SAMPLES)('a paste from $source keeps its structure as text', async ({ html, expectedLines }) => {
    await startLetter('Paste');

    await pasteData({ 'text/html': html });

    const readLines = paragraphs => paragraphs.map(paragraph => paragraph.textContent && paragraph.innerHTML);
    expect(await body.locator('p').evaluateAll(readLines)).toEqual(expectedLines);
});

test('each way to write a blank line pastes as exactly one', async () => {
    await startLetter('Blank lines');

    for (const html of BLANK_LINE_SAMPLES) {
        await page.keyboard.press('ControlOrMeta+A');
        await pasteData({ 'text/html': html });

        expect({ html, lines: await listParagraphs(body) }).toEqual({ html, lines: ['One', '', 'Two'] });
    }
});

test('a pasted word joins the line at the caret', async () => {
    await startLetter('Inline paste');
    await page.keyboard.insertText('Dear ');

    await pasteData({ 'text/html': '<meta charset="utf-8"><span>Anna</span>' });

    expect(await listParagraphs(body)).toEqual(['Dear Anna']);
});

test("the editor's own copy pastes with its spaces and blank lines", async () => {
    const lines = ['  One  two', '', '', 'Three'];
    await startLetter('Own copy');
    await pasteData({ 'text/plain': lines.join('\n') });

    for (const key of ['A', 'X', 'V']) {
        await page.keyboard.press(`ControlOrMeta+${key}`);
    }

    expect(await listParagraphs(body)).toEqual(lines);
});

test('emoji use the system font, although the letter font has glyphs for them', async () => {
    await startLetter('Emoji');

    const faceCounts = await page.evaluate(() =>
        Promise.all(['a', '👍✋❓🇬🇧'].map(async text => (await document.fonts.load("1em 'EB Garamond'", text)).length)),
    );

    expect(faceCounts).toEqual([1, 0]);
});

test('pasted plain text keeps its blank lines, asterisks and tags', async () => {
    const lines = ['**not bold**', '', '', '</script><b>text</b>'];
    await startLetter('Plain paste');

    await pasteData({ 'text/plain': lines.join('\r\n') });

    expect(await listParagraphs(body)).toEqual(lines);
});

test('a paste that takes the whole letter past its size limit is rejected with a message', async () => {
    const longText = 'long '.repeat(45_000);
    await startLetter('Large paste');
    await pasteData({ 'text/plain': longText });
    await turnPage('Add page', 'Page 2 of 2');
    await page.keyboard.insertText('Kept');

    await pasteData({ 'text/plain': longText });

    await page.getByText('That is more than one letter can hold, so it was not added').waitFor();
    expect(await listParagraphs(body)).toEqual(['Kept']);
});

test('a paste of 1,000 stacked marks is rejected', async () => {
    await startLetter('Stacked marks');
    await page.keyboard.insertText('Kept');

    await pasteData({ 'text/plain': `a${'\u0301'.repeat(1000)}` });

    expect(await listParagraphs(body)).toEqual(['Kept']);
});

test('a long page prints as A4 pages that hold all of its text, as text', async () => {
    const lines = Array.from({ length: 70 }, (_, index) => `<b>Line ${index + 1}</b> of the first draft`);
    await startLetter('To print');
    await pasteData({ 'text/plain': lines.join('\n') });
    await pressControl(page, 'Save or print');

    // The preview downloads the document that a phone renders. Android renders it in Chromium, without scripts.
    const [download] = await Promise.all([page.waitForEvent('download'), pressControl(page, 'Save as PDF')]);
    const printPage = await createPhonePage(browser, { javaScriptEnabled: false });
    await printPage.setContent(await readFile(await download.path(), 'utf8'));
    const { pages, pageTexts } = readPdf(await printPage.pdf({ preferCSSPageSize: true }));

    expect(pages).toMatchObject(Array(3).fill({ widthPt: expect.closeTo(595, 0), heightPt: expect.closeTo(842, 0) }));
    expect(pageTexts.join('\n').split('\n')).toEqual(['To print', ...lines]);
});

test('a letter in several scripts looks the same in the editor and in a second browser, and no request reveals it', async () => {
    const lines = ['مرحبا بالعالم', 'שלום עולם', '', '你好世界 👨‍👩‍👧', 'w'.repeat(300), 'The wisteria is in bloom.'];
    const describeParagraphs = locator =>
        locator.locator('p').evaluateAll(paragraphs =>
            paragraphs.map(paragraph => ({
                text: paragraph.textContent,
                direction: getComputedStyle(paragraph).direction,
                hasOverflow: paragraph.scrollWidth > paragraph.clientWidth || paragraph.clientWidth > innerWidth,
            })),
        );
    const expectedParagraphs = lines.map((text, index) => ({
        text,
        direction: index < 2 ? 'rtl' : 'ltr',
        hasOverflow: false,
    }));
    const recipientPage = await createPhonePage(browser, { viewport: page.viewportSize(), reducedMotion: 'reduce' });
    const requests = [];
    for (const recordedPage of [page, recipientPage]) {
        recordedPage.on('request', request => requests.push([request.url(), request.headers(), request.postData()]));
    }
    await page.evaluate(account => window.services.auth.signIn(account), await createEmulatorAccount());
    await startLetter('Many scripts');
    await pasteData({ 'text/plain': lines.join('\n') });
    expect(await describeParagraphs(body)).toEqual(expectedParagraphs);

    await pressControl(page, 'Send');
    await pressControl(page, 'Seal and send');
    const link = await page.getByText(getReaderUrl()).textContent();
    await recipientPage.goto(link);
    await pressControl(recipientPage, 'Open the letter');
    await recipientPage.getByRole('heading', { name: 'Many scripts' }).waitFor();

    expect(await describeParagraphs(recipientPage.getByRole('article'))).toEqual(expectedParagraphs);
    expect(JSON.stringify(requests)).toContain(':commit');
    expect(JSON.stringify(requests)).not.toMatch(new RegExp(`Many scripts|wisteria|${link.split('#k=')[1]}`));
});

test('a second rejected Keep private scrolls the title error back into view', async () => {
    const waitForErrorInView = () =>
        page.waitForFunction(() => document.querySelector('.title-error')?.getBoundingClientRect().top > 0);
    await startLetter('');
    await pasteData({ 'text/plain': 'A line\n'.repeat(60) });
    await pressControl(page, 'Send');
    await waitForErrorInView();
    await body.locator('p').last().scrollIntoViewIfNeeded();
    expect((await page.locator('.title-error').boundingBox()).y).toBeLessThan(0);

    await pressControl(page, 'Keep private');

    await waitForErrorInView();
});
