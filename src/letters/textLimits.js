import { getPlainText } from './document';
import { RIGHT_TO_LEFT_PATTERN } from './textDirection';

// Text layout takes quadratic time in each of these, so a crafted letter could freeze a reader for a minute. Lengths are in
// UTF-16 code units.
export const MAX_MARK_RUN_LENGTH = 200;
export const MAX_RIGHT_TO_LEFT_WORD_LENGTH = 2000;
export const MAX_DIRECTION_RUN_COUNT = 10_000;
// For the title, a name and the password hint, which the app limits to 80 graphemes or fewer.
export const MAX_FIELD_LENGTH = 4000;

// Joiners, the Thai and Lao vowel AM, skin tones and emoji tags also extend the cluster before them.
const LONG_MARK_RUN_PATTERN = /[\p{M}\u200C\u200D\u0E33\u0EB3\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]{9,}/gu;
const RIGHT_TO_LEFT = RIGHT_TO_LEFT_PATTERN.source;
const LONG_RIGHT_TO_LEFT_WORD_PATTERN = new RegExp(`${RIGHT_TO_LEFT}[^ \\n]{19,}`, 'gu');
const DIRECTION_RUN_PATTERNS = [
    // A right-to-left run continues through spaces, ASCII punctuation and the non-joiner of Persian.
    new RegExp(`(?:${RIGHT_TO_LEFT}+[ -/:-@\\u200C]*)+`, 'gu'),
    // Arabic numbers and directional formatting characters start a run of their own.
    /[\u0600-\u0605\u0660-\u066C\u06DD\u06F0-\u06F9]+|[\u200F\u202A-\u202E\u2066-\u2068]/g,
];

function listMatches(text, pattern) {
    return text.match(pattern) ?? [];
}

/** Returns whether `text`, which is one page, a title or a name, exceeds a limit that keeps its layout fast. */
export function isTextTooComplex(text) {
    return (
        listMatches(text, LONG_MARK_RUN_PATTERN).some(run => run.length > MAX_MARK_RUN_LENGTH) ||
        listMatches(text, LONG_RIGHT_TO_LEFT_WORD_PATTERN).some(word => word.length > MAX_RIGHT_TO_LEFT_WORD_LENGTH) ||
        DIRECTION_RUN_PATTERNS.some(pattern => listMatches(text, pattern).length > MAX_DIRECTION_RUN_COUNT)
    );
}

/** Returns whether any text of a letter exceeds the limits. Every field is optional. */
export function isLetterTooComplex({ title, to, from, passwordHint, pages = [] }) {
    const fieldTexts = [title, to, from, passwordHint].filter(Boolean);
    return (
        fieldTexts.some(text => text.length > MAX_FIELD_LENGTH || isTextTooComplex(text)) ||
        pages.some(page => isTextTooComplex(getPlainText([page])))
    );
}
