import { parseLetterLink } from '~/letters/link';

import SAMPLE_LETTER from '../../dev/samples/letter.json';
import { pressControl } from '../../dev/screenshots/previewActions.mjs';
import VERSION_1_LETTER from '../fixtures/version1/sentLetter.json';
import { createLetterContent, createPage, createParagraph, createText, MARKUP_TEXTS } from '../letters/contentFactories';
import { getHeading, listAxeViolations, openEnvelope, setUpWebReader } from './setUpWebReader';

jest.mock('firebase-functions/logger');

let firestore;
let server;
let page;

setUpWebReader(context => ({ firestore, server, page } = context));

async function visitLetter(content) {
    const letter = await server.publishLetter({ content });
    await page.goto(letter.link);
    await page.getByRole('button', { name: 'Open the letter' }).waitFor();
    return letter;
}

async function readLetter(content) {
    const letter = await visitLetter(content);
    await openEnvelope(page);
    return letter;
}

function getStyle(locator, propertyName) {
    return locator.evaluate((element, name) => getComputedStyle(element)[name], propertyName);
}

describe('opening', () => {
    test('the animation ends on the letter, and a double click counts one open', async () => {
        await page.emulateMedia({ reducedMotion: 'no-preference' });
        const { getOpenCount } = await visitLetter();

        await openEnvelope(page, () => page.getByRole('button', { name: 'Open the letter' }).dblclick());

        expect(await getHeading(page)).toBe('Spring');
        expect(await getOpenCount()).toBe(1);
    });

    test('a click animates the seal, the flap and a card with the title', async () => {
        await page.emulateMedia({ reducedMotion: 'no-preference' });
        await visitLetter();

        const animatedLayers = await page.getByRole('button', { name: 'Open the letter' }).evaluate(async button => {
            button.click();
            await new Promise(requestAnimationFrame);
            const layers = [...document.querySelectorAll('.layer')].filter(layer => layer.getAnimations().length > 0);
            return layers.map(layer => ({ name: layer.classList[1], title: layer.dataset.title }));
        });

        expect(animatedLayers).toEqual([
            { name: 'open-flap' },
            { name: 'card', title: 'Spring' },
            { name: 'closed-flap' },
            { name: 'seal' },
        ]);
    });

    test('a letter in wire format 1 opens', async () => {
        const { id, link, sharedLetter, content } = VERSION_1_LETTER;
        await firestore.doc(`sharedLetters/${id}`).set(sharedLetter);
        await page.goto(link.replace('https://letters.example.com', server.readerUrl));

        await openEnvelope(page);

        expect(await getHeading(page)).toBe(content.title);
    });

    test('the envelope shows To and From as text', async () => {
        await visitLetter(createLetterContent({ to: 'Anna', from: MARKUP_TEXTS[0] }));

        expect(await page.getByRole('main').innerText()).toContain(`To Anna\nFrom ${MARKUP_TEXTS[0]}`);
    });

    test('a mail scanner that runs the script counts no open and finds no text', async () => {
        const { getOpenCount } = await visitLetter();

        expect(await page.content()).not.toMatch(/Spring|garden/);
        expect(await getOpenCount()).toBe(0);
    });

    test.each([
        ['a slash and a tracking query', link => link.replace('#', '/?utm_source=chat#')],
        ['a percent-encoded fragment', link => link.replace('#k=', '%23k%3D')],
        ['trailing punctuation', link => `${link}).`],
    ])('a link with %s opens and is counted', async (description, alterLink) => {
        const { link, getOpenCount } = await server.publishLetter();
        await page.goto(alterLink(link));

        await openEnvelope(page);

        expect(await getHeading(page)).toBe('Spring');
        expect(await getOpenCount()).toBe(1);
    });

    test('the letter is readable when every request after the first fails', async () => {
        await page.route(/\.woff2$|\/open$/, route => route.abort());
        await visitLetter();

        await pressControl(page, 'Open the letter');

        expect(await page.getByRole('article').innerText()).toContain('The garden is in bloom.');
    });

    test('no request leaves the origin or contains the key, the title or the body', async () => {
        const requests = [];
        page.on('request', request => requests.push(request));

        const { link } = await readLetter();

        const secretPattern = new RegExp(`${link.split('#k=')[1]}|Spring|garden`);
        expect(requests.length).toBeGreaterThan(1);
        for (const request of requests) {
            expect(request.url().startsWith(server.readerUrl)).toBe(true);
            expect(JSON.stringify([request.url(), await request.allHeaders(), request.postData()])).not.toMatch(
                secretPattern,
            );
        }
    });

    test('an envelope with Chinese names requests only Latin fonts', async () => {
        const fontNames = [];
        page.on('request', request => fontNames.push(...(request.url().match(/(?<=fonts\/)\D+(?=-)/) ?? [])));

        await visitLetter(createLetterContent({ to: '王小明', from: '奶奶' }));
        await page.evaluate('document.fonts.ready');

        expect(new Set(fontNames)).toEqual(new Set(['eb-garamond-latin', 'caveat-latin']));
    });

    test('nothing violates the content security policy or throws', async () => {
        const errorMessages = [];
        page.on('console', message => errorMessages.push(message.text()));
        page.on('pageerror', error => errorMessages.push(error.message));

        await readLetter(SAMPLE_LETTER);

        expect(errorMessages).toEqual([]);
    });
});

describe('the letter', () => {
    test('shows bold, italic and highlight in the palette of the decrypted content', async () => {
        const { link } = await server.publishLetter({
            content: { ...SAMPLE_LETTER, paletteId: 'midnight' },
            paletteId: 'sky',
        });
        await page.goto(link);

        await openEnvelope(page);

        expect(await getStyle(page.getByText('taller than the shed'), 'fontWeight')).toBe('700');
        expect(await getStyle(page.getByText('all at once'), 'fontStyle')).toBe('italic');
        expect(await getStyle(page.getByText('I must tell you first.'), 'backgroundColor')).toBe('rgb(90, 76, 38)');
    });

    test('shows markup in the title and body as text', async () => {
        await readLetter(createLetterContent({ title: MARKUP_TEXTS.join(''), pages: [createPage(...MARKUP_TEXTS)] }));

        expect(await getHeading(page)).toBe(MARKUP_TEXTS.join(''));
        expect(await page.locator('article p').allTextContents()).toEqual(MARKUP_TEXTS);
        expect(await page.locator('main img, main script').count()).toBe(0);
    });

    test('gives each paragraph its own direction', async () => {
        await readLetter(createLetterContent({ pages: [createPage('مرحبا بالعالم', 'שלום עולם', '你好世界 🌷')] }));

        const paragraphs = await page.locator('article p').all();

        expect(await Promise.all(paragraphs.map(paragraph => getStyle(paragraph, 'direction')))).toEqual([
            'rtl',
            'rtl',
            'ltr',
        ]);
    });

    test('keeps blank lines and wraps a 300-character word at 320 px', async () => {
        await readLetter(createLetterContent({ title: 'W'.repeat(80), pages: [createPage('One', '', 'w'.repeat(300))] }));

        const [textLine, blankLine] = await page.locator('article p').all();

        expect(await getStyle(blankLine, 'height')).toBe(await getStyle(textLine, 'height'));
        expect(await page.getByRole('article').evaluate(article => article.scrollWidth - article.clientWidth)).toBe(0);
    });

    test.each([
        ['words', 'sweet peas '],
        ['Chinese with emoji', '好👨‍👩‍👧，'],
    ])(
        'divides a long paragraph of %s into runs, without changing its text or dividing a word',
        async (description, phrase) => {
            await readLetter(createLetterContent({ pages: [createPage(phrase.repeat(400))] }));

            const runTexts = await page.locator('article p').evaluate(({ innerHTML }) => innerHTML.split('<wbr>'));

            expect(runTexts.length).toBeGreaterThan(4);
            expect(runTexts.join('')).toBe(phrase.repeat(400));
            expect(runTexts.filter(text => /[^ ，]$/.test(text))).toEqual([]);
        },
    );

    test('opens and turns its pages with the keyboard alone', async () => {
        await visitLetter(SAMPLE_LETTER);
        await page.keyboard.press('Tab');
        await openEnvelope(page, () => page.keyboard.press('Enter'));

        for (const key of ['Tab', 'Enter', 'ArrowRight', 'ArrowRight', 'ArrowLeft']) {
            await page.keyboard.press(key);
        }

        expect(await page.getByRole('status').textContent()).toBe('Page 2 of 3');
        expect(await page.getByRole('article').innerText()).toContain('Other news is small');
    });

    test.each(['bold', 'italic'])('draws %s Chinese differently from plain Chinese', async markType => {
        await readLetter(
            createLetterContent({
                stationeryId: 'plain',
                pages: [createPage(createParagraph(createText('你好世界', markType)))],
            }),
        );
        const paragraph = page.locator('article p');
        const markedPixels = await paragraph.screenshot();

        await paragraph.evaluate(element => element.replaceChildren(element.textContent));

        expect(markedPixels.equals(await paragraph.screenshot())).toBe(false);
    });

    test('the largest text size applies to every page and does not overflow at 320 px', async () => {
        await readLetter(SAMPLE_LETTER);

        await page.getByRole('button', { name: 'Larger text' }).click({ clickCount: 3 });
        await pressControl(page, 'Next page');

        expect(await getStyle(page.getByRole('article'), 'fontSize')).toBe('33.25px');
        expect(await page.getByRole('button', { name: 'Larger text' }).isDisabled()).toBe(true);
        expect(await page.getByRole('article').evaluate(article => article.scrollWidth - article.clientWidth)).toBe(0);
    });

    test('Open in Deckle passes the id and the key to the app', async () => {
        const { link } = await readLetter();

        const appUrl = await page.getByRole('link', { name: 'Open in Deckle' }).getAttribute('href');

        expect(appUrl).toMatch(/^deckle:/);
        expect(parseLetterLink(appUrl)).toEqual(parseLetterLink(link));
    });

    test.each([true, undefined])('Print or save opens the print dialog when canKeep is %s', async canKeep => {
        await page.addInitScript('window.print = () => (window.hasPrinted = true)');
        await readLetter(createLetterContent({ canKeep }));

        await pressControl(page, 'Print or save');

        expect(await page.evaluate('window.hasPrinted')).toBe(true);
    });

    test('has no Print or save when canKeep is false', async () => {
        await readLetter(createLetterContent({ canKeep: false }));

        expect(await page.getByRole('button', { name: 'Print or save' }).count()).toBe(0);
    });

    test('prints every page in black, without the controls', async () => {
        await readLetter({ ...SAMPLE_LETTER, paletteId: 'midnight' });

        await page.emulateMedia({ media: 'print' });

        expect(await page.locator('article:visible').count()).toBe(3);
        expect(await page.getByRole('button').count()).toBe(0);
        expect(await getStyle(page.getByText('My dear friend,'), 'color')).toBe('rgb(0, 0, 0)');
    });
});

describe.each(['light', 'dark'])('in the %s scheme, axe finds no violation', colorScheme => {
    beforeEach(() => page.emulateMedia({ colorScheme }));

    test('in the envelope', async () => {
        await visitLetter(SAMPLE_LETTER);

        expect(await listAxeViolations(page)).toEqual([]);
    });

    test('in the first two pages', async () => {
        await readLetter(SAMPLE_LETTER);
        const firstPageViolations = await listAxeViolations(page);

        await pressControl(page, 'Next page');

        expect([...firstPageViolations, ...(await listAxeViolations(page))]).toEqual([]);
    });
});
