import { createSvgTree } from '~/letters/artwork/svgTree';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
// Presentation attributes are hyphenated in the DOM. Others, such as viewBox, keep their case.
const PRESENTATION_ATTRIBUTE_PATTERN = /^(clip|fill|stop|stroke)([A-Z])/;

let drawingCount = 0;

function convertNode({ tag, attributes, children }) {
    const element = document.createElementNS(SVG_NAMESPACE, tag);
    for (const [name, value] of Object.entries(attributes)) {
        const domName = name.replace(
            PRESENTATION_ATTRIBUTE_PATTERN,
            (_, prefix, letter) => `${prefix}-${letter.toLowerCase()}`,
        );
        element.setAttribute(domName, value);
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
