import { attachPaper } from '~/letters/dom/attachPaper';

import { createButton, createElement } from '../createElement';
import { MESSAGES } from '../messages';
import { createToolbar } from './toolbar';

const TAGS_BY_MARK_TYPE = { bold: 'strong', italic: 'em', highlight: 'mark' };
const SHAPING_RUN_LENGTH = 500;
const CHUNK = `.{1,${SHAPING_RUN_LENGTH}}`;
// Where it can, a chunk ends after white space or else before a letter, so that no word or emoji is divided.
const CHUNK_PATTERN = new RegExp(`${CHUNK}(?:\\s|$)|${CHUNK}(?=\\p{L})|${CHUNK}`, 'gsu');

function createInlineNode(node) {
    if (node.type === 'hardBreak') {
        return createElement('br');
    }
    const markTypes = [...new Set(node.marks?.map(mark => mark.type))];
    return markTypes.reduce((child, markType) => createElement(TAGS_BY_MARK_TYPE[markType], {}, [child]), node.text);
}

// Chromium's line breaking can be quadratic in the length of the text that it shapes at once. An invisible wbr ends that run.
function createInlineNodes(nodes) {
    const chunks = nodes.flatMap(node => node.text?.match(CHUNK_PATTERN).map(text => ({ ...node, text })) ?? node);
    let runLength = 0;
    return chunks.flatMap(chunk => {
        runLength += chunk.text?.length ?? 0;
        if (runLength < SHAPING_RUN_LENGTH) {
            return createInlineNode(chunk);
        }
        runLength = 0;
        return [createInlineNode(chunk), createElement('wbr')];
    });
}

function createParagraph({ content = [] }) {
    const paragraph = createElement('p', { dir: 'auto' }, createInlineNodes(content));
    // A browser gives a final br no line of its own, but the editor does.
    if (paragraph.lastChild?.nodeName === 'BR') {
        paragraph.append(createElement('br'));
    }
    return paragraph;
}

function createPageElement(letter, pageIndex) {
    const content = createElement('div', { class: 'letter-content' }, [
        createElement('div', { class: 'letter-body' }, letter.pages[pageIndex].content.map(createParagraph)),
    ]);
    // Later pages repeat the title for screen readers alone. It takes the focus when its page is shown.
    const titleClass = pageIndex === 0 ? 'letter-title' : 'visually-hidden';
    content.prepend(createElement('h1', { class: titleClass, dir: 'auto', tabindex: -1 }, [letter.title]));

    // Automatic translation would upload the decrypted text to the browser's vendor.
    const pageElement = createElement('article', { class: 'letter-page', translate: 'no' }, [content]);
    attachPaper(pageElement, letter);
    return pageElement;
}

function createActions({ canKeep }, { id, key }) {
    const actions = createElement('div', { class: 'actions' }, [
        // A universal link to the page's own host stays in the browser, so this uses the app's scheme.
        createElement('a', { class: 'text-button', href: `deckle://l/${id}#k=${key}` }, [MESSAGES.openInApp]),
        createElement('p', {}, [MESSAGES.appHint]),
    ]);
    // A letter without canKeep was sent without that option, so printing is allowed.
    if (canKeep !== false) {
        actions.prepend(createButton({ class: 'text-button' }, () => print(), [MESSAGES.print]));
    }
    return actions;
}

/** Returns the pages of `letter` on their paper, one at a time. All of them are in the document, so that all print. */
export function createLetterView(letter, link) {
    const pageElements = letter.pages.map((_, pageIndex) => createPageElement(letter, pageIndex));
    return createElement('div', { class: 'letter-view' }, [
        ...pageElements,
        createToolbar(pageElements),
        createActions(letter, link),
    ]);
}
