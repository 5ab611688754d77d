import axe from 'axe-core';

import SAMPLE_LETTER from '../../dev/samples/letter.json';
import { pressControl } from '../../dev/screenshots/previewActions.mjs';
import { createPhonePage, launchBrowser } from '../../dev/scripts/lib/browser.mjs';
import { createLetterContent, createPage, MARKUP_TEXTS } from '../letters/contentFactories';
import { changeKeyCharacter } from '../letters/publishLetter';
import { startReaderServer } from '../letters/startReaderServer';
import { createAdminClients } from '../services/createAdminClients';

jest.mock('firebase-functions/logger');

let browser;
let clients;
let server;
let page;

beforeAll(async () => {
    clients = createAdminClients();
    [browser, server] = await Promise.all([launchBrowser(), startReaderServer({ firestore: clients.firestore })]);
});

afterAll(async () => {
    await Promise.all([browser.close(), server.closeServer()]);
    await clients.closeClients();
});

beforeEach(async () => {
    page = await createPhonePage(browser, { viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' });
});

afterEach(() => page.close());

async function openEnvelope(activateEnvelope = () => pressControl(page, 'Open the letter')) {
    await Promise.all([page.waitForResponse(/\/open$/), activateEnvelope()]);
    await page.getByRole('article').waitFor();
}

async function visitLetter(content) {
    const letter = await server.publishLetter({ content });
    await page.goto(letter.link);
    await page.getByRole('button', { name: 'Open the letter' }).waitFor();
    return letter;
}

async function readLetter(content) {
    const letter = await visitLetter(content);
    await openEnvelope();
    return letter;
}

function getHeading() {
    return page.getByRole('heading').textContent();
}

function getStyle(locator, propertyName) {
    return locator.evaluate((element, name) => getComputedStyle(element)[name], propertyName);
}

async function listAxeViolations() {
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate('axe.run({ preload: false })');
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

describe('opening', () => {
    test('the animation ends on the letter, and a double click counts one open', async () => {
        await page.emulateMedia({ reducedMotion: 'no-preference' });
        const { getOpenCount } = await visitLetter();

        await openEnvelope(() => page.getByRole('button', { name: 'Open the letter' }).dblclick());

        expect(await getHeading()).toBe('Spring');
        expect(await getOpenCount()).toBe(1);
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

        await openEnvelope();

        expect(await getHeading()).toBe('Spring');
        expect(await getOpenCount()).toBe(1);
    });

    test('the letter is readable when every request after the first fails', async () => {
        await page.route(/\.woff2$|\/open$/, route => route.abort());
        await visitLetter();

        await pressControl(page, 'Open the letter');

        expect(await page.getByRole('article').innerText()).toContain('The garden is in bloom.');
    });

    test('no request leaves the origin or holds the key, the title or the body', async () => {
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

        await openEnvelope();

        expect(await getStyle(page.getByText('taller than the shed'), 'fontWeight')).toBe('700');
        expect(await getStyle(page.getByText('all at once'), 'fontStyle')).toBe('italic');
        expect(await getStyle(page.getByText('I must tell you first.'), 'backgroundColor')).toBe('rgb(90, 76, 38)');
    });

    test('shows markup in the title and body as text', async () => {
        await readLetter(createLetterContent({ title: MARKUP_TEXTS.join(''), pages: [createPage(...MARKUP_TEXTS)] }));

        expect(await getHeading()).toBe(MARKUP_TEXTS.join(''));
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
        expect(await page.getByRole('article').evaluate(sheet => sheet.scrollWidth - sheet.clientWidth)).toBe(0);
    });

    test('opens and turns its pages with the keyboard alone', async () => {
        await visitLetter(SAMPLE_LETTER);
        await page.keyboard.press('Tab');
        await openEnvelope(() => page.keyboard.press('Enter'));

        for (const key of ['Tab', 'Enter', 'ArrowRight', 'ArrowRight', 'ArrowLeft']) {
            await page.keyboard.press(key);
        }

        expect(await page.getByRole('status').textContent()).toBe('Page 2 of 3');
        expect(await page.getByRole('article').innerText()).toContain('Other news is small');
    });

    test('prints every page in black, without the controls', async () => {
        await readLetter({ ...SAMPLE_LETTER, paletteId: 'midnight' });

        await page.emulateMedia({ media: 'print' });

        expect(await page.locator('article:visible').count()).toBe(3);
        expect(await page.getByRole('button').count()).toBe(0);
        expect(await getStyle(page.getByText('My dear friend,'), 'color')).toBe('rgb(0, 0, 0)');
    });
});

describe('errors', () => {
    const keepLink = link => link;
    const replaceId = link => link.replace(/[\w-]{22}#/, `${'A'.repeat(22)}#`);

    test.each([
        ['a revoked letter', { revoked: true, ciphertext: '' }, keepLink, 'Letter no longer available', 'took it back'],
        ['an expired letter', { expiresAt: new Date(0) }, keepLink, 'Letter no longer available', 'has expired'],
        ['an unknown id', {}, replaceId, 'Letter no longer available', 'was deleted'],
        ['a short key', {}, link => link.slice(0, -1), 'This link is incomplete', 'whole link'],
        ['a changed key', {}, changeKeyCharacter, 'This letter can’t be decrypted', 'key doesn’t match'],
    ])('%s shows its own message and no envelope', async (description, fields, alterLink, expectedHeading, expectedText) => {
        await page.goto(alterLink((await server.publishLetter(fields)).link));

        expect(await getHeading()).toBe(expectedHeading);
        expect(await page.getByRole('main').innerText()).toContain(expectedText);
        expect(await page.getByRole('button').count()).toBe(0);
    });

    test('entering the whole link after one without a fragment shows the letter', async () => {
        const { link } = await server.publishLetter();
        await page.goto(link.split('#')[0]);
        expect(await getHeading()).toBe('This link is incomplete');

        await page.goto(link);
        await openEnvelope();

        expect(await getHeading()).toBe('Spring');
    });

    test('Retry loads the letter after the database was unreachable', async () => {
        const { link } = await server.publishLetter();
        const unreachableCollection = { doc: () => ({ get: () => Promise.reject(new Error('unavailable')) }) };
        jest.spyOn(clients.firestore, 'collection').mockReturnValueOnce(unreachableCollection);
        await page.goto(link);
        expect(await getHeading()).toBe('Deckle isn’t answering');

        await pressControl(page, 'Retry');
        await openEnvelope();

        expect(await getHeading()).toBe('Spring');
    });

    test('a page without WebCrypto says that it is not secure', async () => {
        await page.addInitScript('delete Crypto.prototype.subtle');

        await page.goto((await server.publishLetter()).link);

        expect(await getHeading()).toBe('This page is not secure');
    });
});

test.each(['light', 'dark'])(
    'axe finds no violation in the envelope, the pages or an error in the %s scheme',
    async colorScheme => {
        await page.emulateMedia({ colorScheme });

        await visitLetter(SAMPLE_LETTER);
        expect(await listAxeViolations()).toEqual([]);
        await openEnvelope();
        expect(await listAxeViolations()).toEqual([]);
        await pressControl(page, 'Next page');
        expect(await listAxeViolations()).toEqual([]);
        await page.goto(`${server.readerUrl}/l/`);
        expect(await listAxeViolations()).toEqual([]);
    },
);
