import { rgb as convertToRgb } from 'culori/require';

const BOLD_SELECTOR = 'b, strong';
const ITALIC_SELECTOR = 'i, em';
const MIN_BOLD_WEIGHT = 600;
// A browser copies the page's own white, grey or near-black background with the text, and that is no highlight.
const MIN_HIGHLIGHT_CHROMA = 0.06;
const MIN_HIGHLIGHT_CHANNEL = 0.25;

function isHighlightColor({ r, g, b, alpha = 1 }) {
    const maxChannel = Math.max(r, g, b);
    return maxChannel >= MIN_HIGHLIGHT_CHANNEL && (maxChannel - Math.min(r, g, b)) * alpha >= MIN_HIGHLIGHT_CHROMA;
}

// Each reader returns undefined when the element inherits the value.

function readBold({ style: { fontWeight } }) {
    return /^(bold|normal|lighter|\d)/.test(fontWeight)
        ? fontWeight.startsWith('bold') || Number(fontWeight) >= MIN_BOLD_WEIGHT
        : undefined;
}

function readItalic({ style: { fontStyle } }) {
    return /^(italic|oblique|normal)/.test(fontStyle) ? fontStyle !== 'normal' : undefined;
}

function readHighlight(element) {
    const color = convertToRgb(element.style.backgroundColor || element.bgColor);
    return color && color.alpha !== 0 ? isHighlightColor(color) : undefined;
}

function readPreformatted({ style }) {
    const whiteSpace = style.whiteSpaceCollapse || style.whiteSpace;
    return whiteSpace && whiteSpace !== 'inherit' ? /^(pre|break-spaces)/.test(whiteSpace) : undefined;
}

/** Returns `{ isBold, isItalic, isHighlighted, isPreformatted }` for the text in `element`, from its tag and its style. */
export function readFormat(element, parentFormat) {
    return {
        isBold: readBold(element) ?? (element.matches(BOLD_SELECTOR) || parentFormat.isBold),
        isItalic: readItalic(element) ?? (element.matches(ITALIC_SELECTOR) || parentFormat.isItalic),
        isHighlighted: element.matches('mark') || (readHighlight(element) ?? parentFormat.isHighlighted),
        isPreformatted: readPreformatted(element) ?? (element.matches('pre') || parentFormat.isPreformatted),
    };
}
