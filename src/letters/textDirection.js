const LETTER_PATTERN = /\p{L}/u;

/** Matches a character of the Unicode blocks whose letters have the bidirectional class R or AL. */
export const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/** Returns 'rtl' or 'ltr' for the script of the first letter of `text`, as HTML's dir="auto" does. */
export function getTextDirection(text) {
    return RIGHT_TO_LEFT_PATTERN.test(LETTER_PATTERN.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
}
