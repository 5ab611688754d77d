// Hermes has no Script property, so these are the ranges of Han characters and of kana.
const HAN_CLASS = '\\u2e80-\\u2fdf\\u3400-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{323af}';
const KANA_CLASS = '\\u3040-\\u30ff';
const LETTER_CLASS = `${HAN_CLASS}${KANA_CLASS}`;
const FULL_WIDTH_CLASS = '\\u3000-\\u302f\\ufe30-\\ufe4f\\uff00-\\uffef';
// Marks that Latin fonts have too, in other forms.
const SHARED_MARK_CLASS = '“”‘’…—·';

const LETTER_PATTERN = new RegExp(`[${LETTER_CLASS}]`, 'gu');
const KANA_PATTERN = new RegExp(`[${KANA_CLASS}]`, 'u');
const RUN_PATTERN = new RegExp(
    `([“‘…—]*[${LETTER_CLASS}${FULL_WIDTH_CLASS}][${LETTER_CLASS}${FULL_WIDTH_CLASS}${SHARED_MARK_CLASS}]*)`,
    'u',
);
// Unicode's line breaking keeps the other closing marks off the start of a line, but allows a break before these.
const BREAKABLE_MARK_PATTERN = /[—～·]/g;
const WORD_JOINER = '\u2060';

/** Returns the Han characters and kana of `text`. */
export function listChineseLetters(text) {
    return text.match(LETTER_PATTERN) ?? [];
}

/** Returns whether `text` has a Han character or kana. */
export function hasChineseLetters(text) {
    return text.search(LETTER_PATTERN) >= 0;
}

/** Returns the language tag that selects the regional forms of the Han characters in `text`. */
export function getHanLocale(text) {
    return KANA_PATTERN.test(text) ? 'ja' : 'zh-Hans';
}

/** Splits `text` into `{ text, isChinese }`. A quotation mark, dash or ellipsis that touches Chinese belongs to it. */
export function splitChineseRuns(text) {
    return text
        .split(RUN_PATTERN)
        .map((runText, index) => ({ text: runText, isChinese: index % 2 === 1 }))
        .filter(run => run.text !== '');
}

/** Returns a Chinese run in which no line can start with a closing mark. */
export function preventLeadingMarks(runText) {
    return runText.replace(BREAKABLE_MARK_PATTERN, `${WORD_JOINER}$&`);
}
