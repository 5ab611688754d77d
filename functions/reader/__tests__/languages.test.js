import { readdirSync } from 'node:fs';
import path from 'node:path';

import { LOCAL_SITE_SETTINGS } from '../../../dev/functions/siteSettings';
import SAMPLE_LETTER from '../../../dev/samples/letter.json';
import { startReaderServer } from '../../../test/letters/startReaderServer';
import { createAdminClients } from '../../../test/services/createAdminClients';

const MAX_PAGE_SIZE_BYTES = 22_000;
const CATALOG_DIRECTORY = path.resolve(__dirname, '../../../reader/locales/letter');
const LANGUAGE_IDS = readdirSync(CATALOG_DIRECTORY).map(fileName => path.basename(fileName, '.json'));

const { firestore, closeClients } = createAdminClients();
let server;

beforeAll(async () => {
    server = await startReaderServer({ firestore, getSiteSettings: () => LOCAL_SITE_SETTINGS });
});

afterAll(() => server.closeServer().then(closeClients));

async function fetchHtml(url, acceptLanguage) {
    return (await fetch(url, { headers: { 'Accept-Language': acceptLanguage } })).text();
}

test.each([
    ['zh-CN,zh;q=0.9,en;q=0.8', 'zh-Hans'],
    ['zh', 'zh-Hans'],
    ['zh-tw', 'zh-Hant'],
    ['zh-HK', 'zh-Hant'],
    ['zh-Hans-HK', 'zh-Hans'],
    ['pt-PT', 'pt'],
    ['en;q=0.5,ja', 'ja'],
    ['nl,de;q=0.7,en;q=0.3', 'de'],
    ['fr;q=0', 'en'],
    ['nl', 'en'],
    ['*', 'en'],
    ['../letter/ar', 'en'],
])('Accept-Language %s gets the page in %s', async (acceptLanguage, expectedLanguageId) => {
    const { link } = await server.publishLetter();

    expect(await fetchHtml(link, acceptLanguage)).toContain(`<html lang="${expectedLanguageId}"`);
});

test('the link preview is in the language of the request', async () => {
    const { link } = await server.publishLetter();

    expect(await fetchHtml(link, 'es')).toContain('property="og:title" content="Una carta para ti"');
});

test('a page holds no other language', async () => {
    const { link } = await server.publishLetter();

    expect(await fetchHtml(link, 'ko')).not.toMatch(/A letter for you|\p{Script=Han}|\p{Script=Arabic}{2}/u);
});

test('a browser that asks for Traditional Chinese gets the Chinese privacy policy', async () => {
    expect(await fetchHtml(`${server.readerUrl}/privacy`, 'zh-TW')).toContain('<h2>链接中的密钥</h2>');
});

describe.each(LANGUAGE_IDS)('in %s', languageId => {
    test.each([
        ['br', {}],
        ['gzip', {}],
        ['br', { password: 'tulip' }],
    ])(
        'the page of a three-page letter is at most 22 kB with %s and the options %j',
        async (encoding, encryptionOptions) => {
            const content = { ...SAMPLE_LETTER, to: 'Anna', from: 'Ben', canKeep: true };
            const { link } = await server.publishLetter({ content, encryptionOptions });

            const { headers } = await fetch(link, {
                headers: { 'Accept-Encoding': encoding, 'Accept-Language': languageId },
            });

            expect(headers.get('content-encoding')).toBe(encoding);
            expect(parseInt(headers.get('content-length'), 10)).toBeLessThanOrEqual(MAX_PAGE_SIZE_BYTES);
        },
    );
});
