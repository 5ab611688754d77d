import { AppError } from '~/errors/AppError';

export const MAX_PAGE_COUNT = 20;

const MARK_TYPES = ['bold', 'italic', 'highlight'];

// These parsers use no schema library, because the web reader inlines them and has a size budget. Each copies only the
// fields that it knows, so node and mark attributes never reach a renderer. No message quotes letter text.
function assertValid(isValid, expectation) {
    if (!isValid) {
        throw new AppError('invalid-document', `letter content is invalid: expected ${expectation}`);
    }
}

function parseString(value, fieldName) {
    assertValid(typeof value === 'string', `${fieldName} to be a string`);
    return value;
}

function parseArray(value, fieldName, parseItem) {
    assertValid(Array.isArray(value), `${fieldName} to be an array`);
    return value.map(parseItem);
}

function parseMark(mark) {
    assertValid(MARK_TYPES.includes(mark?.type), 'a mark of MARK_TYPES');
    return { type: mark.type };
}

function parseInlineNode(node) {
    if (node?.type === 'hardBreak') {
        return { type: 'hardBreak' };
    }
    assertValid(node?.type === 'text' && node.text !== '', 'a hardBreak or a non-empty text node');
    const marks = node.marks && { marks: parseArray(node.marks, 'marks', parseMark) };
    return { type: 'text', text: parseString(node.text, 'text'), ...marks };
}

function parseParagraph(node) {
    assertValid(node?.type === 'paragraph', 'a paragraph node');
    const content = node.content && { content: parseArray(node.content, 'content', parseInlineNode) };
    return { type: 'paragraph', ...content };
}

function parsePage(node) {
    assertValid(node?.type === 'doc', 'a doc node');
    return { type: 'doc', content: parseArray(node.content, 'content', parseParagraph) };
}

function parseOptionalString(value, fieldName) {
    return value[fieldName] && { [fieldName]: parseString(value[fieldName], fieldName) };
}

// These fields need the link's key but no password.
function parseEnvelopeFields(value) {
    return {
        envelopeId: parseString(value.envelopeId, 'envelopeId'),
        paletteId: parseString(value.paletteId, 'paletteId'),
        ...parseOptionalString(value, 'stationeryId'),
        ...parseOptionalString(value, 'to'),
        ...parseOptionalString(value, 'from'),
        ...(typeof value.canKeep === 'boolean' && { canKeep: value.canKeep }),
    };
}

/** Returns a letter's pages in the wire format, or throws the code 'invalid-document'. */
export function parsePages(value) {
    const pages = parseArray(value, 'pages', parsePage);
    assertValid(pages.length >= 1 && pages.length <= MAX_PAGE_COUNT, `1 to ${MAX_PAGE_COUNT} pages, not ${pages.length}`);
    return pages;
}

/** Returns the wire-format fields of `value` and nothing else, or throws the code 'invalid-document'. */
export function parseLetterContent(value) {
    const pages = parsePages(value?.pages);
    return { title: parseString(value.title, 'title'), pages, ...parseEnvelopeFields(value) };
}

/** Returns the wire-format fields of a letter with a password, or throws the code 'invalid-document'. */
export function parseProtectedLetter(value) {
    const { salt, nonce, ciphertext } = value.encryptedContent ?? {};
    return {
        ...parseEnvelopeFields(value),
        ...parseOptionalString(value, 'passwordHint'),
        encryptedContent: {
            salt: parseString(salt, 'salt'),
            nonce: parseString(nonce, 'nonce'),
            ciphertext: parseString(ciphertext, 'ciphertext'),
        },
    };
}

/** Returns a page with one empty paragraph. */
export function createEmptyPage() {
    return { type: 'doc', content: [{ type: 'paragraph' }] };
}

/** Returns whether the text node `node` carries the mark `markType`. */
export function hasMark(node, markType) {
    return node.marks?.some(mark => mark.type === markType) ?? false;
}

/** Returns the text of `paragraph`, with a line feed for each hard break. */
export function getParagraphText(paragraph) {
    return (paragraph.content ?? []).map(node => node.text ?? '\n').join('');
}

/** Returns the text of `pages` without marks, one line per paragraph. */
export function getPlainText(pages) {
    return pages.flatMap(page => page.content.map(getParagraphText)).join('\n');
}

/** Returns whether `page` holds nothing but white space. */
export function isPageEmpty(page) {
    return page.content.every(paragraph => getParagraphText(paragraph).trim() === '');
}
