/** Returns a text node with the marks `markTypes`. */
export function createText(text, ...markTypes) {
    return { type: 'text', text, ...(markTypes.length > 0 && { marks: markTypes.map(type => ({ type })) }) };
}

/** Returns a paragraph of `nodes`. A string is a text node without marks. */
export function createParagraph(...nodes) {
    const content = nodes.filter(node => node !== '').map(node => (typeof node === 'string' ? createText(node) : node));
    return { type: 'paragraph', ...(content.length > 0 && { content }) };
}

/** Returns a page of `paragraphs`. A string is a paragraph without marks. */
export function createPage(...paragraphs) {
    return { type: 'doc', content: paragraphs.map(item => (typeof item === 'string' ? createParagraph(item) : item)) };
}

/** Returns the wire-format fields of a valid one-page letter. */
export function createLetterContent(overrides) {
    return {
        title: 'Spring',
        pages: [createPage('The garden is in bloom.')],
        envelopeId: 'classic',
        paletteId: 'ivory',
        stationeryId: 'deckle',
        ...overrides,
    };
}

/** Texts that a reader must not interpret as HTML. */
export const MARKUP_TEXTS = ['<img src=x onerror=alert(1)>', '</script><script>alert(1)</script>'];
