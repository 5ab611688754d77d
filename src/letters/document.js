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

function isArrayOf(value, isItem) {
    return Array.isArray(value) && value.every(isItem);
}

function isMark(mark) {
    return MARK_TYPES.includes(mark?.type);
}

function isInlineNode(node) {
    if (node?.type !== 'text') {
        return node?.type === 'hardBreak';
    }
    return typeof node.text === 'string' && node.text !== '' && (!node.marks || isArrayOf(node.marks, isMark));
}

function isParagraph(node) {
    return node?.type === 'paragraph' && (!node.content || isArrayOf(node.content, isInlineNode));
}

function isPage(node) {
    return node?.type === 'doc' && isArrayOf(node.content, isParagraph);
}

function copyInlineNode({ type, text, marks }) {
    return type === 'text' ? { type, text, ...(marks && { marks: marks.map(mark => ({ type: mark.type })) }) } : { type };
}

function copyParagraph({ type, content }) {
    return { type, ...(content && { content: content.map(copyInlineNode) }) };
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

/** Returns whether `value` is 1 to MAX_PAGE_COUNT pages that hold only the wire format's nodes and marks. */
export function arePagesValid(value) {
    return isArrayOf(value, isPage) && value.length >= 1 && value.length <= MAX_PAGE_COUNT;
}

function parsePages(value) {
    assertValid(arePagesValid(value), `pages to be 1 to ${MAX_PAGE_COUNT} doc nodes with known nodes and marks`);
    return value.map(({ type, content }) => ({ type, content: content.map(copyParagraph) }));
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
