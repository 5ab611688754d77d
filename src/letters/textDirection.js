const LETTER_PATTERN = /\p{L}/u;

/** Matches a character of the Unicode blocks whose letters have the bidirectional class R or AL. */
export const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/** Returns whether the first letter of `text` belongs to a right-to-left script, as HTML's dir="auto" decides. */
export function isRightToLeft(text) {
    return RIGHT_TO_LEFT_PATTERN.test(LETTER_PATTERN.exec(text)?.[0] ?? '');
}
