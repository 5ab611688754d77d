// The Latin, Greek and Cyrillic subsets that the web reader loads. The bundled font files also have monochrome glyphs for
// flags, hands and other emoji, which these ranges leave to the system's fonts.
const LETTER_FONT_RANGES = [
    '0000-052F',
    '1C80-1C8A',
    '1D00-20C0',
    '2113',
    '2116',
    '2122',
    '2191',
    '2193',
    '2212',
    '2215',
    '2C60-2C7F',
    '2DE0-2DFF',
    'A640-A69F',
    'A720-A7FF',
];

const CHARACTER_CLASS = LETTER_FONT_RANGES.map(range => range.replace(/\w{4}/g, '\\u$&')).join('');
// U+FE0F turns the character before it, such as a digit or ©, into an emoji.
const FALLBACK_WORD = `(?:[${CHARACTER_CLASS}]\\ufe0f|[^${CHARACTER_CLASS}]+)`;
// A space or a joiner between two such words does not end the run.
const FALLBACK_RUN_PATTERN = new RegExp(`(${FALLBACK_WORD}(?:[ \\u200c\\u200d]?${FALLBACK_WORD})*)`);

/** Returns the CSS that declares the file at `url` as a face of the letter font, for LETTER_FONT_RANGES only. */
export function formatFontFaceRule({ url, isBold, isItalic }) {
    // Without font-display, WebKit hides the text while the font loads, and would print it hidden.
    return `@font-face {
        font-family: 'EB Garamond';
        font-display: swap;
        font-style: ${isItalic ? 'italic' : 'normal'};
        font-weight: ${isBold ? 700 : 400};
        src: url('${url}');
        unicode-range: ${LETTER_FONT_RANGES.map(range => `U+${range}`).join(', ')};
    }`;
}

/** Splits inline nodes into `{ text, marks, isFallback }`, where `isFallback` marks text that a system font must draw. */
export function splitFontRuns(nodes) {
    return nodes.flatMap(({ text = '\n', marks }) =>
        text
            .split(FALLBACK_RUN_PATTERN)
            .map((runText, index) => ({ text: runText, marks, isFallback: index % 2 === 1 }))
            .filter(run => run.text !== ''),
    );
}
