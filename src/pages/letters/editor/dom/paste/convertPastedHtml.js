import { inlineStyleSheets } from './inlineStyleSheets';
import { isBlankLine, readLines } from './readLines';

const TAGS_BY_FORMAT = { isBold: 'strong', isItalic: 'em', isHighlighted: 'mark' };

function createElement(tag, children) {
    const element = document.createElement(tag);
    children.forEach(child => element.append(child));
    return element;
}

function createParagraph(line) {
    const createInlineNode = ({ text, format = {} }) =>
        Object.entries(TAGS_BY_FORMAT).reduce(
            (node, [name, tag]) => (format[name] ? createElement(tag, [node]) : node),
            text,
        );
    const paragraph = createElement('p', isBlankLine(line) ? [] : line.map(createInlineNode));
    paragraph.style.whiteSpace = 'pre-wrap';
    return paragraph;
}

/** Rewrites another app's clipboard HTML as one paragraph per line, with only the three marks. */
export function convertPastedHtml(html) {
    // A template's content is inert: it runs no script and loads no image.
    const template = document.createElement('template');
    template.innerHTML = html;
    inlineStyleSheets(template.content);

    return createElement('div', readLines(template.content).map(createParagraph)).innerHTML;
}
