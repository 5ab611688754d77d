import { getSvgAttributeName } from '~/letters/artwork/svgTree';

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

function escapeText(text) {
    return String(text).replace(/[&<>"]/g, character => ENTITIES[character]);
}

/** Serialises a string, or an HTML or SVG node `{ tag, attributes, children }`. Every string and value is escaped. */
export function serializeNode(node) {
    if (typeof node === 'string') {
        return escapeText(node);
    }
    const attributes = Object.entries(node.attributes ?? {})
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => ` ${getSvgAttributeName(name)}="${escapeText(value)}"`);
    return `<${node.tag}${attributes.join('')}>${(node.children ?? []).map(serializeNode).join('')}</${node.tag}>`;
}
