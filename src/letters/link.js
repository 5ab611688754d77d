// Chat and mail apps put a slash or a tracking query between the id and the fragment.
const LINK_PATTERN = /\/l\/([\w-]{22})(?![\w-])(?:\/*(?:[?&]\S*?)?#k=([\w-]{43}))?/;

// Printable ASCII other than the space. Each redirect wrapper encodes the percent sign again, as "%25".
const ENCODED_CHARACTER_PATTERN = /%(?:25)*(2[1-9a-f]|[3-7][0-9a-f])/gi;

// decodeURIComponent would throw on a stray percent sign in the text around a link.
function decodeAsciiEscapes(text) {
    return text.replace(ENCODED_CHARACTER_PATTERN, (escape, hexCode) => String.fromCharCode(parseInt(hexCode, 16)));
}

/** Converts standard base64 to unpadded base64url. */
export function convertToBase64Url(base64) {
    return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Returns `<readerUrl>/l/<id>#k=<key>`, where the key is the base64 `shareKey` as unpadded base64url. */
export function createLetterLink({ readerUrl, id, shareKey }) {
    return `${readerUrl}/l/${id}#k=${convertToBase64Url(shareKey)}`;
}

/**
 * Returns `{ id, key }` of the first letter link in `text`, on any host, or null when there is none. `key` is null when
 * it is missing or short.
 */
export function parseLetterLink(text) {
    const match = LINK_PATTERN.exec(decodeAsciiEscapes(text));
    return match && { id: match[1], key: match[2] ?? null };
}
