const DEFAULT_TITLE = 'Deckle';
// A name holds 255 bytes. At 4 bytes a code point, this leaves room for a counter and an ending.
const MAX_TITLE_CODE_POINTS = 60;
// Control characters, unpaired surrogates, what Android's or Windows' storage rejects, and what a receiver can read as a URL's.
const UNSAFE_PATTERN = /[\p{Cc}\p{Cs}\\/:*?"<>|%#\s]+/gu;
// Direction overrides can disguise an extension.
const DIRECTION_CONTROL_PATTERN = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
// A leading dot hides a file.
const OUTER_PUNCTUATION_PATTERN = /^[. ]+|[. ]+$/g;
const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;

function sanitizeTitle(title) {
    const text = title.normalize('NFC').replace(DIRECTION_CONTROL_PATTERN, '').replace(UNSAFE_PATTERN, ' ');
    const codePoints = [...text.trim()].slice(0, MAX_TITLE_CODE_POINTS);
    return codePoints.join('').replace(OUTER_PUNCTUATION_PATTERN, '');
}

/** Returns a file name that is safe on iOS and Android for any `title`. `ending` includes the dot, as in '.pdf'. */
export function createFileName(title, ending, defaultTitle = DEFAULT_TITLE) {
    const safeTitle = sanitizeTitle(title);
    return `${ALPHANUMERIC_PATTERN.test(safeTitle) ? safeTitle : defaultTitle}${ending}`;
}

/** Creates a createFileName that never repeats a name, in any letter case: it adds " (2)", " (3)" and so on. */
export function createFileNameGenerator() {
    const usedNames = new Set();

    return (title, ending) => {
        let fileName = createFileName(title, ending);
        for (let count = 2; usedNames.has(fileName.toLowerCase()); count++) {
            fileName = createFileName(title, ` (${count})${ending}`);
        }
        usedNames.add(fileName.toLowerCase());
        return fileName;
    };
}
