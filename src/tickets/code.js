const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
const CODE_LENGTH = 12;
// RFC 4648 leaves these digits out because people read them for letters.
const LETTERS_BY_SIMILAR_DIGIT = { 0: 'O', 1: 'I', 8: 'B' };

export const EXAMPLE_CODE = 'ABCD-EFGH-2345';

export const CODE_PATTERN_SOURCE = `[${BASE32_ALPHABET}]{${CODE_LENGTH}}`;
const CODE_PATTERN = new RegExp(`^${CODE_PATTERN_SOURCE}$`);

/** Returns the 12 base32 characters of a ticket. They are a hash of its random `id`, so every draw prints the same code. */
export async function createTicketCode(crypto, id) {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(id));
    // 256 is a multiple of the alphabet's length, so the remainder has no bias.
    return Array.from(new Uint8Array(digest, 0, CODE_LENGTH), byte => BASE32_ALPHABET[byte % BASE32_ALPHABET.length]).join(
        '',
    );
}

/** Returns `code` as it is printed, in groups of four. */
export function formatTicketCode(code) {
    return code.replace(/.{4}(?=.)/g, '$&-');
}

/** Returns the code in `typedText`, whatever its case, width, spaces and dashes, or null when it is not a code. */
export function parseTypedCode(typedText) {
    const code = typedText
        .normalize('NFKC')
        .toUpperCase()
        .replace(/[\s\p{Pd}]/gu, '')
        .replace(/[018]/g, digit => LETTERS_BY_SIMILAR_DIGIT[digit]);
    return CODE_PATTERN.test(code) ? code : null;
}
