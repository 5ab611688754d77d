import { groupParagraphs, splitInlineNodes } from '~/letters/textBlocks';

import { createElement } from '../createElement';

const TAGS_BY_MARK_TYPE = { bold: 'strong', italic: 'em', highlight: 'mark' };
const SHAPING_RUN_LENGTH = 500;

function createInlineNode(node) {
    if (node.type === 'hardBreak') {
        return createElement('br');
    }
    const markTypes = [...new Set(node.marks?.map(mark => mark.type))];
    return markTypes.reduce((child, markType) => createElement(TAGS_BY_MARK_TYPE[markType], {}, [child]), node.text);
}

// Chromium's line breaking can be quadratic in the length of the text that it shapes at once. An invisible wbr ends that run.
function createInlineNodes(nodes) {
    const runs = splitInlineNodes(nodes, SHAPING_RUN_LENGTH);
    return runs.flatMap(run => [createElement('wbr'), ...run.map(createInlineNode)]).slice(1);
}

// Each of `blocks` is a list of DOM nodes. A browser lays out a .text-block only when it is near the viewport.
function wrapBlocks(blocks) {
    return blocks.length > 1 ? blocks.map(nodes => createElement('div', { class: 'text-block' }, nodes)) : blocks.flat();
}

function createInlineContent(nodes) {
    return wrapBlocks(splitInlineNodes(nodes).map(createInlineNodes));
}

function createParagraph({ content = [] }) {
    const lastNode = content[content.length - 1];
    // A browser gives a final br no line of its own, but the editor does.
    const nodes = lastNode?.type === 'hardBreak' ? [...content, lastNode] : content;
    return createElement('p', { dir: 'auto' }, createInlineContent(nodes));
}

/** Returns the DOM nodes of `text`, which has no marks, such as a title. */
export function createTextContent(text) {
    return createInlineContent([{ type: 'text', text }]);
}

/** Returns the paragraphs of `page`, which is a document in the wire format. */
export function createPageBody(page) {
    const blocks = groupParagraphs(page.content).map(paragraphs => paragraphs.map(createParagraph));
    return createElement('div', { class: 'letter-body' }, wrapBlocks(blocks));
}
