// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and emoji variation selectors. The marks of other
// scripts are kept, because there they make a different letter.
const IGNORED_MARK_PATTERN = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1\u05c2]|[\u064b-\u065f]|[\ufe0e\ufe0f]/g;
// Characters without a Unicode decomposition that people type in a plainer form.
const FOLDED_CHARACTERS = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ı: 'i',
    ς: 'σ',
    '‘': "'",
    '’': "'",
    '“': '"',
    '”': '"',
    '\n': ' ',
    '\t': ' ',
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join('')}]`, 'g');
// An offset is located in runs of code points first, so that a long letter takes few normalisation calls.
const OFFSET_STEP_PATTERNS = [/[^]{1,64}/gu, /[^]/gu];
const SNIPPET_PREFIX_LENGTH = 28;
const SNIPPET_SUFFIX_LENGTH = 120;

const searchTextsByLetter = new WeakMap();

/** Returns `text` without case, accents and typographic variants. */
export function normalizeSearchText(text) {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(IGNORED_MARK_PATTERN, '')
        .replace(FOLDED_CHARACTER_PATTERN, character => FOLDED_CHARACTERS[character]);
}

// A normalised query holds no line feed, so no match spans the title and the body.
function getSearchText(letter) {
    if (!searchTextsByLetter.has(letter)) {
        searchTextsByLetter.set(letter, `${normalizeSearchText(letter.title)}\n${normalizeSearchText(letter.plainText)}`);
    }
    return searchTextsByLetter.get(letter);
}

// A longer query matches no earlier than its prefix did, so typing a whole word scans each letter at most once.
function narrowResult({ letters, texts, offsets }, query) {
    const result = { query, letters: [], texts: [], offsets: [] };
    for (let index = 0; index < texts.length; index++) {
        const offset = texts[index].indexOf(query, offsets[index]);
        if (offset !== -1) {
            const matchIndex = result.letters.length;
            result.letters[matchIndex] = letters[index];
            result.texts[matchIndex] = texts[index];
            result.offsets[matchIndex] = offset;
        }
    }
    return result;
}

/** Indexes `letters` and returns `findLetters(query)`, which lists those whose title or plainText holds the query. */
export function createLetterSearch(letters) {
    // One result for each prefix of the last query that was searched, shortest first.
    const results = [{ query: '', letters, texts: letters.map(getSearchText), offsets: letters.map(() => 0) }];

    return function findLetters(typedQuery) {
        const query = normalizeSearchText(typedQuery).trim();
        while (!query.startsWith(results.at(-1).query)) {
            results.pop();
        }
        if (query !== results.at(-1).query) {
            results.push(narrowResult(results.at(-1), query));
        }
        return results.at(-1).letters;
    };
}

function findSourceOffset(text, normalizedOffset) {
    let sourceOffset = 0;
    let remainingLength = normalizedOffset;
    for (const stepPattern of OFFSET_STEP_PATTERNS) {
        for (const [step] of text.slice(sourceOffset).matchAll(stepPattern)) {
            const stepLength = normalizeSearchText(step).length;
            if (stepLength > remainingLength) {
                break;
            }
            remainingLength -= stepLength;
            sourceOffset += step.length;
        }
    }
    return sourceOffset;
}

function shortenPrefix(prefix) {
    if (prefix.length <= SNIPPET_PREFIX_LENGTH) {
        return prefix.trimStart();
    }
    // The cut can leave part of a word, or the second half of a surrogate pair.
    return `…${prefix.slice(-SNIPPET_PREFIX_LENGTH).replace(/^\S*\s+|^[\udc00-\udfff]/, '')}`;
}

/** Returns the first match of the query in `text` as it was written, as `{ prefix, match, suffix }`, or null. */
export function findSnippet(text, typedQuery) {
    const query = normalizeSearchText(typedQuery).trim();
    const offset = normalizeSearchText(text).indexOf(query);
    if (offset === -1) {
        return null;
    }
    const start = findSourceOffset(text, offset);
    const end = start + findSourceOffset(text.slice(start), query.length);
    const [prefix, match, suffix] = [
        shortenPrefix(text.slice(0, start)),
        text.slice(start, end),
        text.slice(end, end + SNIPPET_SUFFIX_LENGTH),
    ].map(part => part.replace(/\s+/g, ' '));
    return { prefix, match, suffix };
}
