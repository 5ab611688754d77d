import { randomBytes } from 'node:crypto';

import { startReaderServer } from '../../../test/letters/startReaderServer';
import { createAdminClients } from '../../../test/services/createAdminClients';
import { readLetter } from '../sharedLetters';

const PAST_DATE = new Date('2020-01-01T00:00:00Z');
const FUTURE_DATE = new Date('2100-01-01T00:00:00Z');
const MISSING_ID = 'A'.repeat(22);
const APP_LINK_SETTINGS = {
    appleAppId: 'TEAM.app.deckle',
    androidPackageName: 'app.deckle',
    androidCertificateFingerprints: ['AA:BB'],
};

let clients;
let server;

beforeAll(async () => {
    clients = createAdminClients();
    server = await startReaderServer({ firestore: clients.firestore, getAppLinkSettings: () => APP_LINK_SETTINGS });
});

afterAll(async () => {
    await server.closeServer();
    await clients.closeClients();
});

afterEach(() => jest.useRealTimers());

function fetchPath(path, options) {
    return fetch(server.readerUrl + path, options);
}

function postOpen(id) {
    return fetchPath(`/l/${id}/open`, { method: 'POST' });
}

async function readPageData(response) {
    return JSON.parse(/id="page-data" type="application\/json">(.*?)<\/script>/.exec(await response.text())[1]);
}

describe('the page', () => {
    test.each(['', '/', '?utm_source=chat', '%23k%3D'])(
        'at /l/<id>%s inlines the ciphertext and nonce alone',
        async suffix => {
            const { id, sharedLetter } = await server.publishLetter({ expiresAt: FUTURE_DATE });

            const response = await fetchPath(`/l/${id}${suffix}`);

            expect(response.status).toBe(200);
            expect(await readPageData(response)).toEqual({ ciphertext: sharedLetter.ciphertext, nonce: sharedLetter.nonce });
        },
    );

    test('is not cached, indexed or given as a referrer', async () => {
        const { headers } = await fetch((await server.publishLetter()).link);

        expect(Object.fromEntries(headers)).toMatchObject({
            'cache-control': 'no-store',
            'referrer-policy': 'no-referrer',
            'x-content-type-options': 'nosniff',
            'x-robots-tag': 'noindex, nofollow',
        });
    });

    test('allows only its own script and style, and no framing', async () => {
        const { headers } = await fetch((await server.publishLetter()).link);

        expect(headers.get('content-security-policy').split('; ')).toEqual(
            expect.arrayContaining([
                "default-src 'none'",
                expect.stringMatching(/^script-src 'sha256-\S+'$/),
                expect.stringMatching(/^style-src 'sha256-\S+'$/),
                "frame-ancestors 'none'",
            ]),
        );
    });

    test('is not compressed for a client that accepts no encoding', async () => {
        const { headers } = await fetchPath('/', { headers: { 'Accept-Encoding': 'identity' } });

        expect(headers.has('content-encoding')).toBe(false);
    });

    test.each([
        ['the largest ciphertext', randomBytes(393_216).toString('base64')],
        ['a ciphertext that holds markup', '</script><script>alert(1)</script>'],
    ])('transmits %s unchanged', async (description, ciphertext) => {
        const { link } = await server.publishLetter({ ciphertext });

        expect(await readPageData(await fetch(link))).toMatchObject({ ciphertext });
    });

    test.each([
        ['revoked', { revoked: true }],
        ['expired', { expiresAt: PAST_DATE }],
    ])('of a letter that is %s has no ciphertext', async (errorCode, fields) => {
        const response = await fetch((await server.publishLetter(fields)).link);

        expect(response.status).toBe(410);
        expect(await readPageData(response)).toEqual({ errorCode });
    });

    test.each([
        [`/l/${MISSING_ID}`, 'not-found'],
        ['/l/short', 'incomplete-link'],
        ['/', 'incomplete-link'],
    ])('at %s is a 404 with the code %s', async (path, errorCode) => {
        const response = await fetchPath(path);

        expect(response.status).toBe(404);
        expect(await readPageData(response)).toEqual({ errorCode });
    });
});

describe.each([
    ['the page', '', readPageData],
    ['/l/<id>/data', '/data', response => response.json()],
])('%s of a letter with opensAt', (description, suffix, readData) => {
    async function fetchData(fields) {
        const { id, sharedLetter } = await server.publishLetter(fields);
        return { sharedLetter, data: await readData(await fetchPath(`/l/${id}${suffix}`)) };
    }

    test('has the time and the theme but no ciphertext before it', async () => {
        const { data } = await fetchData({ opensAt: FUTURE_DATE });

        expect(data).toEqual({
            opensAt: FUTURE_DATE.toISOString(),
            serverTime: expect.any(String),
            envelopeId: 'classic',
            paletteId: 'ivory',
        });
    });

    test('has the ciphertext after it', async () => {
        const { sharedLetter, data } = await fetchData({ opensAt: PAST_DATE });

        expect(data).toEqual({ ciphertext: sharedLetter.ciphertext, nonce: sharedLetter.nonce });
    });

    test.each([
        ['revoked', { opensAt: FUTURE_DATE, revoked: true }],
        ['expired', { opensAt: PAST_DATE, expiresAt: PAST_DATE }],
    ])('reports that it is %s', async (errorCode, fields) => {
        expect((await fetchData(fields)).data).toEqual({ errorCode });
    });
});

test('readLetter rejects within 15 s when Firestore never responds', async () => {
    jest.useFakeTimers();
    const unresponsiveFirestore = { collection: () => ({ doc: () => ({ get: () => new Promise(() => {}) }) }) };

    const pendingRead = readLetter(unresponsiveFirestore, MISSING_ID);
    jest.advanceTimersByTime(15_000);

    await expect(pendingRead).rejects.toThrow('READ_TIMEOUT_MS');
});

describe('the open count', () => {
    test('200 concurrent opens count 200', async () => {
        const { id, getOpenCount } = await server.publishLetter();

        await Promise.all(Array.from({ length: 200 }, () => postOpen(id)));

        expect(await getOpenCount()).toBe(200);
    });

    test('stops at 1,000', async () => {
        const { id, getOpenCount } = await server.publishLetter({ openCount: 999 });
        await postOpen(id);

        expect((await postOpen(id)).status).toBe(204);
        expect(await getOpenCount()).toBe(1000);
    });

    test('GET does not increment openCount', async () => {
        const { id, link, getOpenCount } = await server.publishLetter();

        await Promise.all([fetch(link), fetchPath(`/l/${id}/open`)]);

        expect(await getOpenCount()).toBe(0);
    });

    test.each([{ revoked: true }, { expiresAt: PAST_DATE }, { opensAt: FUTURE_DATE }])(
        'a letter with %j is not counted',
        async fields => {
            const { id, getOpenCount } = await server.publishLetter(fields);

            expect((await postOpen(id)).status).toBe(404);
            expect(await getOpenCount()).toBe(0);
        },
    );

    test('an open of a missing letter creates no document', async () => {
        expect((await postOpen(MISSING_ID)).status).toBe(404);
        expect((await clients.firestore.doc(`sharedLetters/${MISSING_ID}`).get()).exists).toBe(false);
    });
});

describe('other paths', () => {
    test.each(['', '/'])('a font URL resolves from /l/<id>%s and is cacheable', async suffix => {
        const pageResponse = await fetchPath(`/l/${MISSING_ID}${suffix}`);
        const [, fontUrl] = /url\("([^"]+\.woff2)"\)/.exec(await pageResponse.text());

        const { headers } = await fetch(new URL(fontUrl, pageResponse.url));

        expect(headers.get('content-type')).toBe('font/woff2');
        expect(headers.get('cache-control')).toContain('immutable');
    });

    test('an unknown font is a 404', async () => {
        expect((await fetchPath('/l/fonts/missing.woff2')).status).toBe(404);
    });

    test('apple-app-site-association assigns letter links to the app', async () => {
        const response = await fetchPath('/.well-known/apple-app-site-association');

        expect((await response.json()).applinks.details).toEqual([
            { appIDs: ['TEAM.app.deckle'], components: [{ '/': '/l/*' }] },
        ]);
    });

    test('assetlinks.json names the package and its certificates', async () => {
        const [statement] = await (await fetchPath('/.well-known/assetlinks.json')).json();

        expect(statement.target).toMatchObject({ package_name: 'app.deckle', sha256_cert_fingerprints: ['AA:BB'] });
    });

    test('DELETE is not allowed', async () => {
        expect((await fetchPath(`/l/${MISSING_ID}`, { method: 'DELETE' })).status).toBe(405);
    });
});
