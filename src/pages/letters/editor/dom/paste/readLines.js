import { createListMarkers, LIST_INDENT, readWordListMarker } from './listMarkers';
import { readFormat } from './readFormat';

// A line is an array of runs, and a run is `{ text, format }`. Nodes are first read as tokens: runs and these line ends.
// A line break ends a line even if it is empty. A block's boundary ends only a line that has text.
const LINE_BREAK = { isLineEnd: true };
const BLOCK_BOUNDARY = { isLineEnd: true };
// A boundary with a margin becomes MARGIN_LINE, which is kept only between two lines of text.
const MARGIN_BOUNDARY = { isLineEnd: true };
const MARGIN_LINE = [];
const MIN_BLANK_LINE_MARGINS = { px: 16, pt: 12, em: 1, rem: 1 };

const BLOCK_SELECTOR =
    'address, article, aside, blockquote, caption, dd, div, dt, figcaption, footer, h1, h2, h3, h4, h5, h6, header, li, p, pre, section, summary, td, th';
const IGNORED_SELECTOR = 'script, style, title, xml, svg, noscript, [hidden], .Apple-interchange-newline';
const WORD_LIST_MARKER_SELECTOR = '[style*="mso-list"][style*="Ignore"]';
const CELL_SEPARATOR = { text: ' | ' };
const SPACE = { text: ' ' };

/** Returns whether `line` holds nothing but white space. */
export function isBlankLine(line) {
    return line.every(run => /^[\s\u200b]*$/.test(run.text));
}

function joinLines(lines, separator) {
    return lines.flatMap((line, index) => (index === 0 ? line : [separator, ...line]));
}

function convertLinesToTokens(lines) {
    return [BLOCK_BOUNDARY, ...lines.flatMap(line => [...line, LINE_BREAK])];
}

// As in a browser, a space in text that is not preformatted disappears at either end of a line and after another space.
function groupLines(tokens) {
    const removeSpace = (run, pattern) =>
        run.format?.isPreformatted === false ? { ...run, text: run.text.replace(pattern, '') } : run;
    const lines = [];
    let line = [];

    for (const token of [...tokens, BLOCK_BOUNDARY]) {
        if (!token.isLineEnd) {
            const run = line.length === 0 || line.at(-1).text.endsWith(' ') ? removeSpace(token, /^ /) : token;
            if (run.text !== '') {
                line.push(run);
            }
        } else if (line.length > 0) {
            lines.push([...line.slice(0, -1), removeSpace(line.at(-1), / $/)]);
            line = [];
        } else if (token === LINE_BREAK) {
            lines.push([]);
        }
        if (token === MARGIN_BOUNDARY && lines.at(-1) !== MARGIN_LINE) {
            lines.push(MARGIN_LINE);
        }
    }
    const hasText = index => !isBlankLine(lines[index] ?? []);
    return lines.filter((candidate, index) => candidate !== MARGIN_LINE || (hasText(index - 1) && hasText(index + 1)));
}

function readText(text, format) {
    const lineTexts = format.isPreformatted ? text.split('\n') : [text.replace(/[ \t\n\f\r]+/g, ' ')];
    return joinLines(
        lineTexts.map(lineText => [{ text: lineText, format }]),
        LINE_BREAK,
    );
}

function removeAddressPrefix(address) {
    return address
        .trim()
        .toLowerCase()
        .replace(/^(https?:\/\/|mailto:|tel:)?(www\.)?|\/$|[\s()-]/g, '');
}

function readLink(link, format) {
    const tokens = readChildren(link, format);
    const address = link.getAttribute('href').trim();
    const lastRunIndex = tokens.findLastIndex(token => token.text?.trim());
    const isAddressHidden = removeAddressPrefix(link.textContent) !== removeAddressPrefix(address);
    if (lastRunIndex !== -1 && isAddressHidden && /^(https?|mailto|tel):/i.test(address)) {
        const { text } = tokens[lastRunIndex];
        const addressText = `(${address.replace(/^(mailto|tel):/i, '')})`;
        tokens.splice(lastRunIndex + 1, 0, { text: text.endsWith(' ') ? `${addressText} ` : ` ${addressText}` });
    }
    return tokens;
}

// A nested list is a child of an item, or, from Google Docs and Gmail, of the list itself.
function readList(list, format) {
    const markers = createListMarkers(list);
    const lines = [...list.childNodes].flatMap(child =>
        groupLines(readNode(child, format)).map((line, index) => [
            { text: index === 0 && markers.has(child) ? markers.get(child) : LIST_INDENT },
            ...line,
        ]),
    );
    return convertLinesToTokens(lines);
}

// A row with one cell of text, as in an email's layout, keeps that cell's lines. Any other row becomes one line.
function readRow(row, format) {
    const cells = [...row.cells].map(cell => groupLines(readNode(cell, format)));
    const hasText = lines => !lines.every(isBlankLine);
    if (cells.filter(hasText).length <= 1) {
        return convertLinesToTokens(cells.find(hasText) ?? [[]]);
    }
    const cellLines = cells.slice(0, cells.findLastIndex(hasText) + 1).map(lines =>
        joinLines(
            lines.filter(line => !isBlankLine(line)),
            SPACE,
        ),
    );
    return convertLinesToTokens([joinLines(cellLines, CELL_SEPARATOR)]);
}

function getBoundary(margin) {
    const [, size, unit] = /^([\d.]+)(\w+)$/.exec(margin) ?? [];
    return Number(size) >= MIN_BLANK_LINE_MARGINS[unit] ? MARGIN_BOUNDARY : BLOCK_BOUNDARY;
}

function readBlock(block, format) {
    const tokens = readChildren(block, format);
    const isEmptyParagraph = block.matches('p') && tokens.length === 0;
    return [
        getBoundary(block.style.marginTop),
        ...tokens,
        isEmptyParagraph ? LINE_BREAK : getBoundary(block.style.marginBottom),
    ];
}

// Gmail and chat apps draw an emoji as an image whose alternative text is the emoji.
function readImage({ alt }) {
    return /^[\p{Extended_Pictographic}\p{Regional_Indicator}]\P{L}*$/u.test(alt) ? [{ text: alt }] : [];
}

const READERS_BY_SELECTOR = [
    ['br', () => [LINE_BREAK]],
    ['img', readImage],
    ['a[href]', readLink],
    ['ol, ul', readList],
    ['tr', readRow],
    [BLOCK_SELECTOR, readBlock],
    [WORD_LIST_MARKER_SELECTOR, span => [{ text: readWordListMarker(span) }]],
];

function readNode(node, parentFormat) {
    if (node.nodeType === Node.TEXT_NODE) {
        return readText(node.data, parentFormat);
    }
    if (node.nodeType !== Node.ELEMENT_NODE || node.matches(IGNORED_SELECTOR) || node.style.display === 'none') {
        return [];
    }
    const readElement = READERS_BY_SELECTOR.find(([selector]) => node.matches(selector))?.[1] ?? readChildren;
    return readElement(node, readFormat(node, parentFormat));
}

function readChildren(parent, format) {
    return [...parent.childNodes].flatMap(child => readNode(child, format));
}

/** Returns the lines of text that `root` shows, with its list markers, cell boundaries and link addresses as text. */
export function readLines(root) {
    // A ProseMirror editor, such as this one, marks its copies and keeps their white space without a white-space style.
    return groupLines(readChildren(root, { isPreformatted: root.querySelector('[data-pm-slice]') !== null }));
}
