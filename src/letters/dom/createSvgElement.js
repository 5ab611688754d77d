import { createSvgTree, getSvgAttributeName } from '~/letters/artwork/svgTree';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

let drawingCount = 0;

function convertNode({ tag, attributes, children }) {
    const element = document.createElementNS(SVG_NAMESPACE, tag);
    for (const [name, value] of Object.entries(attributes)) {
        element.setAttribute(getSvgAttributeName(name), value);
    }
    element.append(...children.map(convertNode));
    return element;
}

/** Returns `drawing` as a decorative DOM svg element. */
export function createSvgElement(drawing) {
    const element = convertNode(createSvgTree(drawing, `drawing-${drawingCount++}`));
    element.setAttribute('aria-hidden', 'true');
    return element;
}
