import { getParagraphText } from './document';
import { getTextDirection } from './textDirection';

// Line breaking and bidirectional layout can take quadratic time in a block's length, in UTF-16 code units.
export const MAX_BLOCK_LENGTH = 5000;
// Each distinct character can cost a search of the device's fonts. The limit leaves room for long Chinese paragraphs.
export const MAX_DISTINCT_CHARACTER_COUNT = 1200;

// A block ends after its last line feed, or else after white space, before a letter, before an emoji or anywhere.
const BLOCK_PATTERN = /^(?:.*\n|.*\s|.+(?=\p{L})|.*[^\u200D](?=\p{Extended_Pictographic})|.+(?=.))/su;

/** Returns the start of `text` that is within both limits of a block. */
export function getFirstBlockText(text, maxLength = MAX_BLOCK_LENGTH) {
    const distinctCharacters = new Set();
    let length = 0;
    for (const character of text) {
        distinctCharacters.add(character);
        if (length + character.length > maxLength || distinctCharacters.size > MAX_DISTINCT_CHARACTER_COUNT) {
            return BLOCK_PATTERN.exec(text.slice(0, length))[0];
        }
        length += character.length;
    }
    return text;
}

/**
 * Divides `nodes` by the blocks of their concatenated `getText(node)`. Returns one list per block of `{ node, start, end }`,
 * with the offsets of the block in the node's text. `start` is positive for a node that began in an earlier block.
 */
function listBlockSlices(nodes, getText, maxLength) {
    let text = '';
    const nodeRanges = nodes.map(node => {
        const start = text.length;
        text += getText(node);
        return { node, start, end: text.length };
    });

    const blocks = [];
    let blockEnd = 0;
    while (blockEnd < text.length) {
        const blockStart = blockEnd;
        blockEnd += getFirstBlockText(text.slice(blockStart), maxLength).length;
        blocks.push(
            nodeRanges
                .filter(({ start, end }) => start < blockEnd && end > blockStart)
                .map(({ node, start }) => ({ node, start: Math.max(0, blockStart - start), end: blockEnd - start })),
        );
    }
    return blocks;
}

/** Returns `paragraphs` as one list per block. A paragraph stays whole, in the block where it starts. */
export function groupParagraphs(paragraphs) {
    return listBlockSlices(paragraphs, paragraph => `${getParagraphText(paragraph)}\n`)
        .map(slices => slices.filter(({ start }) => start === 0).map(({ node }) => node))
        .filter(group => group.length > 0);
}

/** Returns a paragraph's inline `nodes` as one list per block. A text node is divided where a block ends. */
export function splitInlineNodes(nodes, maxLength) {
    return listBlockSlices(nodes, node => node.text ?? '\n', maxLength).map(slices =>
        slices.map(({ node, start, end }) => (node.text ? { ...node, text: node.text.slice(start, end) } : node)),
    );
}

function removeFinalHardBreak(nodes) {
    return nodes.at(-1).type === 'hardBreak' ? nodes.slice(0, -1) : nodes;
}

/** Returns a paragraph as one or more blocks of `{ content, direction }`, each of which is laid out as a paragraph. */
export function splitParagraph(paragraph) {
    const direction = getTextDirection(getParagraphText(paragraph));
    const nodeLists = splitInlineNodes(paragraph.content ?? []);
    // The next block starts on a new line, so a hard break before it would add an empty one.
    const contents = [...nodeLists.slice(0, -1).map(removeFinalHardBreak), nodeLists.at(-1) ?? []];
    return contents.map(content => ({ content, direction }));
}
