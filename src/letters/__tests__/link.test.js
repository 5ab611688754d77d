import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/letters/contentArbitraries';
import { createLetterLink, parseLetterLink } from '../link';

const ID = '2j9LUAkc2Weo-K1MzFR2f_';
const KEY = '4OHi4-Tl5ufo6err7O3u7_Dx8vP09fb3-Pn6-_z9_v8';
const PAGE_URL = `https://letters.example.com/l/${ID}`;
const LINK = `${PAGE_URL}#k=${KEY}`;

test('createLetterLink puts the key in the fragment as unpadded base64url', () => {
    const shareKey = '4OHi4+Tl5ufo6err7O3u7/Dx8vP09fb3+Pn6+/z9/v8=';

    expect(createLetterLink({ readerUrl: 'https://letters.example.com', id: ID, shareKey })).toBe(LINK);
});

test.each([
    ['alone', LINK],
    ['on a host with a path prefix', `http://127.0.0.1:5001/demo/us-central1/serveReader/l/${ID}#k=${KEY}`],
    ['with the app scheme', `deckle://l/${ID}#k=${KEY}`],
    ['with a tracking query', `${PAGE_URL}?utm_source=chat&fbclid=IwAR0#k=${KEY}`],
    ['with an encoded space and hash in its query', `${PAGE_URL}?utm_campaign=%23spring%20sale#k=${KEY}`],
    ['with a slash before the fragment', `${PAGE_URL}/#k=${KEY}`],
    ['with a query after the fragment', `${LINK}?utm_source=mail`],
    ['with a percent-encoded fragment', `${PAGE_URL}%23k%3d${KEY}`],
    ['with percent-encoded key characters', `${PAGE_URL}#k=${KEY.replaceAll('-', '%2D').replaceAll('_', '%5F')}`],
    ['inside a redirect', `https://mail.example.com/?url=${encodeURIComponent(LINK)}&data=05`],
    ['inside two redirects', `https://mail.example.com/?url=${encodeURIComponent(encodeURIComponent(LINK))}`],
    ['in brackets', `(<${LINK}>).`],
    ['in Markdown emphasis', `_${LINK}_`],
    ['in a sentence with a percent sign', `100% for you: ${LINK}, open it!`],
    ['between Chinese characters', `给你的信${LINK}。`],
    ['before another link', `${LINK} https://letters.example.com/l/${'A'.repeat(22)}#k=${'A'.repeat(43)}`],
])('parseLetterLink reads a link %s', (description, text) => {
    expect(parseLetterLink(text)).toEqual({ id: ID, key: KEY });
});

test.each([
    ['no fragment', PAGE_URL],
    ['an empty key', `${PAGE_URL}#k=`],
    ['a key that is one character short', LINK.slice(0, -1)],
    ['only the key of a later link', `${PAGE_URL},https://letters.example.com/l/${'A'.repeat(22)}#k=${KEY}`],
])('parseLetterLink returns a null key for %s', (description, text) => {
    expect(parseLetterLink(text)).toEqual({ id: ID, key: null });
});

test.each(['', 'hello', 'https://example.com/', PAGE_URL.slice(0, -1), `${PAGE_URL}x#k=${KEY}`])(
    'parseLetterLink returns null for "%s"',
    text => {
        expect(parseLetterLink(text)).toBeNull();
    },
);

test('every created link parses back, whatever text surrounds it', () => {
    const createBytesArbitrary = length =>
        fc.uint8Array({ minLength: length, maxLength: length }).map(bytes => Buffer.from(bytes));
    const textArbitrary = fc.string({ unit: 'binary' });

    fc.assert(
        fc.property(
            createBytesArbitrary(16),
            createBytesArbitrary(32),
            textArbitrary,
            textArbitrary,
            (idBytes, keyBytes, prefix, suffix) => {
                const id = idBytes.toString('base64url');
                const link = createLetterLink({
                    readerUrl: 'https://example.com',
                    id,
                    shareKey: keyBytes.toString('base64'),
                });

                expect(parseLetterLink(prefix + link + suffix)).toEqual({ id, key: keyBytes.toString('base64url') });
            },
        ),
        PROPERTY_OPTIONS,
    );
});

test('no truncation of a link has a key', () => {
    const truncatedLinks = Array.from(LINK, (character, index) => LINK.slice(0, index));

    expect(truncatedLinks.filter(text => parseLetterLink(text)?.key)).toEqual([]);
});
