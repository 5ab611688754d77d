// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, the Arabic tatweel, and invisible characters such as
// soft hyphens, joiners and variation selectors. The marks of other scripts are kept: there they make a different letter.
const IGNORED_CHARACTER_PATTERN =
    /[\u0300-\u036f\u0591-\u05bd\u05c1-\u05c2\u064b-\u065f\ufe00-\ufe0f\u0640\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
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
    '„': '"',
    '\u02bc': "'",
    '\u2010': '-',
    '\u2012': '-',
    '\u2013': '-',
    '\u2014': '-',
    '\u2015': '-',
    '\u2212': '-',
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join('')}]`, 'g');
// An offset is located in runs of code points first, so that a long letter takes few normalisation calls.
const OFFSET_STEP_PATTERNS = [/[^]{1,64}/gu, /[^]/gu];
// Hermes normalises this many accented characters in about 16 ms.
const INDEX_BATCH_LENGTH = 100_000;
const SNIPPET_PREFIX_LENGTH = 28;
const SNIPPET_SUFFIX_LENGTH = 120;

const searchTextsByLetter = new WeakMap();

/** Returns `text` without case, accents, invisible characters and typographic variants. */
export function normalizeSearchText(text) {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(IGNORED_CHARACTER_PATTERN, '')
        .replace(FOLDED_CHARACTER_PATTERN, character => FOLDED_CHARACTERS[character]);
}

function listQueryWords(typedQuery) {
    return normalizeSearchText(typedQuery).match(/\S+/g) ?? [];
}

// A query word holds no line feed, so none matches across two fields.
function getSearchText(letter) {
    if (!searchTextsByLetter.has(letter)) {
        const { title, to, from, plainText } = letter;
        searchTextsByLetter.set(letter, normalizeSearchText([title, to, from, plainText].join('\n')));
    }
    return searchTextsByLetter.get(letter);
}

/**
 * Normalises about INDEX_BATCH_LENGTH characters of `letters` from `startIndex`, and returns the next batch's start index.
 * `createLetterSearch` reuses the results.
 */
export function indexLetterBatch(letters, startIndex) {
    let index = startIndex;
    for (let length = 0; index < letters.length && length < INDEX_BATCH_LENGTH; index++) {
        length += searchTextsByLetter.has(letters[index]) ? 0 : getSearchText(letters[index]).length;
    }
    return index;
}

// `query` lengthens the last word of the previous query or adds one word. `offsets` locate the last word: a longer word
// matches no earlier than its prefix did, so typing a whole word scans each letter at most once.
function narrowResult({ query: previousQuery, letters, texts, offsets }, query) {
    const word = query.slice(query.lastIndexOf(' ') + 1);
    const isNewWord = query[previousQuery.length] === ' ';
    const result = { query, letters: [], texts: [], offsets: [] };
    for (let index = 0; index < texts.length; index++) {
        const offset = texts[index].indexOf(word, isNewWord ? 0 : offsets[index]);
        if (offset !== -1) {
            const matchIndex = result.letters.length;
            result.letters[matchIndex] = letters[index];
            result.texts[matchIndex] = texts[index];
            result.offsets[matchIndex] = offset;
        }
    }
    return result;
}

/**
 * Indexes `letters` and returns `findLetters(query)`, which lists those that hold every word of the query, in any order, in
 * their `title`, `plainText` or optional `to` and `from`.
 */
export function createLetterSearch(letters) {
    // One result for each prefix of the last query that was searched, shortest first.
    const results = [{ query: '', letters, texts: letters.map(getSearchText), offsets: letters.map(() => 0) }];

    return function findLetters(typedQuery) {
        const query = [...new Set(listQueryWords(typedQuery))].join(' ');
        while (!query.startsWith(results.at(-1).query)) {
            results.pop();
        }
        while (query !== results.at(-1).query) {
            const wordEnd = `${query} `.indexOf(' ', results.at(-1).query.length + 1);
            results.push(narrowResult(results.at(-1), query.slice(0, wordEnd)));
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

/**
 * Returns the first match in `text`, as it was written, of the whole query or else of its longest matching word, as
 * `{ prefix, match, suffix }`. Returns null when no word matches.
 */
export function findSnippet(text, typedQuery) {
    const normalizedText = normalizeSearchText(text).replace(/\s/g, ' ');
    const words = listQueryWords(typedQuery);
    const query = [words.join(' '), ...words]
        .sort((first, second) => second.length - first.length)
        .find(candidate => normalizedText.includes(candidate));
    if (!query) {
        return null;
    }
    const start = findSourceOffset(text, normalizedText.indexOf(query));
    const end = start + findSourceOffset(text.slice(start), query.length);
    const [prefix, match, suffix] = [
        shortenPrefix(text.slice(0, start)),
        text.slice(start, end),
        text.slice(end, end + SNIPPET_SUFFIX_LENGTH),
    ].map(part => part.replace(/\s+/g, ' '));
    return { prefix, match, suffix };
}
