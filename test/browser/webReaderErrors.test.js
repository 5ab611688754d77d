import { encodeJson, encryptBytes } from '~/letters/aesGcm';

import { pressControl } from '../../dev/screenshots/previewActions.mjs';
import { createLetterContent, createPage } from '../letters/contentFactories';
import { changeKeyCharacter } from '../letters/publishLetter';
import { createNodeCrypto } from '../services/createNodeCrypto';
import { getHeading, listAxeViolations, openEnvelope, setUpWebReader } from './setUpWebReader';

jest.mock('firebase-functions/logger');

let firestore;
let server;
let page;

setUpWebReader(context => ({ firestore, server, page } = context));

const keepLink = link => link;
const replaceId = link => link.replace(/[\w-]{22}#/, `${'A'.repeat(22)}#`);

test.each([
    ['a revoked letter', { revoked: true, ciphertext: '' }, keepLink, 'Letter no longer available', 'took it back'],
    ['an expired letter', { expiresAt: new Date(0) }, keepLink, 'Letter no longer available', 'has expired'],
    ['an unknown id', {}, replaceId, 'Letter no longer available', 'deleted or has expired'],
    ['a short key', {}, link => link.slice(0, -1), 'This link is incomplete', 'whole link'],
    ['a changed key', {}, changeKeyCharacter, 'This letter can’t be decrypted', 'key doesn’t match'],
])('%s shows its own message and no envelope', async (description, fields, alterLink, expectedHeading, expectedText) => {
    await page.goto(alterLink((await server.publishLetter(fields)).link));

    expect(await getHeading(page)).toBe(expectedHeading);
    expect(await page.getByRole('main').innerText()).toContain(expectedText);
    expect(await page.getByRole('button').count()).toBe(0);
});

test.each([
    ['195,000 combining marks', { pages: [createPage('\u0301'.repeat(195_000))] }, 'This letter can’t be shown'],
    ['alternating Latin and Hebrew', { pages: [createPage('aא'.repeat(130_000))] }, 'This letter can’t be shown'],
    ['a newer version', { version: 3 }, 'This letter needs a newer Deckle'],
])('a plaintext with %s is rejected', async (description, fields, expectedHeading) => {
    const encrypted = await encryptBytes(createNodeCrypto(), new Uint8Array(32), encodeJson(createLetterContent(fields)));
    const { id } = await server.publishLetter(encrypted);

    await page.goto(`${server.readerUrl}/l/${id}#k=${'A'.repeat(43)}`);

    expect(await getHeading(page)).toBe(expectedHeading);
});

test('entering the whole link after one without a fragment shows the letter', async () => {
    const { link } = await server.publishLetter();
    await page.goto(link.split('#')[0]);
    expect(await getHeading(page)).toBe('This link is incomplete');

    await page.goto(link);
    await openEnvelope(page);

    expect(await getHeading(page)).toBe('Spring');
});

test('Retry loads the letter after the database was unreachable', async () => {
    const { link } = await server.publishLetter();
    const unreachableCollection = { doc: () => ({ get: () => Promise.reject(new Error('unavailable')) }) };
    jest.spyOn(firestore, 'collection').mockReturnValueOnce(unreachableCollection);
    await page.goto(link);
    expect(await getHeading(page)).toBe('Deckle isn’t answering');

    await pressControl(page, 'Retry');
    await openEnvelope(page);

    expect(await getHeading(page)).toBe('Spring');
});

test('a page without WebCrypto shows the insecure-page error', async () => {
    await page.addInitScript('delete Crypto.prototype.subtle');

    await page.goto((await server.publishLetter()).link);

    expect(await getHeading(page)).toBe('This page is not secure');
});

test.each(['light', 'dark'])('axe finds no violation in an error in the %s scheme', async colorScheme => {
    await page.emulateMedia({ colorScheme });

    await page.goto(`${server.readerUrl}/l/`);

    expect(await listAxeViolations(page)).toEqual([]);
});
