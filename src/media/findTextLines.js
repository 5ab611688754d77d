import { getHeight, getWidth } from './textLines/boxes';
import { measureBackgroundLevel, measureBackgroundSpread, measureFill } from './textLines/boxSamples';
import { convertToLuma, findEdgeComponents } from './textLines/findEdgeComponents';
import { groupGlyphs } from './textLines/groupGlyphs';

const MIN_GLYPH_SIZE_PX = 3;
const MAX_GLYPH_HEIGHT_PX = 260;
const MIN_LINE_HEIGHT_PX = 8;
const MIN_SHAPE_SIZE_PX = 24;
const MIN_SHAPE_FILL = 0.8;
const PADDING_PER_HEIGHT = 0.06;

// Rejects specks, large pictures and separators.
function hasGlyphSize(component) {
    const width = getWidth(component);
    const height = getHeight(component);
    const isSeparator = (height < MIN_LINE_HEIGHT_PX && width > 20 * height) || height > 14 * width;
    return Math.min(width, height) >= MIN_GLYPH_SIZE_PX && height <= MAX_GLYPH_HEIGHT_PX && !isSeparator;
}

// The border of a bubble or a field. Glyphs that touch are wide too, but dense.
function isOutline(component) {
    const width = getWidth(component);
    const height = getHeight(component);
    return width > 2 * height && component.pixelCount < 0.22 * width * height;
}

// An avatar, an icon, an emoji or a short bubble.
function isFilled(luma, component, backgroundLevel) {
    const height = getHeight(component);
    return (
        height >= MIN_SHAPE_SIZE_PX &&
        getWidth(component) >= 0.8 * height &&
        measureFill(luma, component, backgroundLevel) >= MIN_SHAPE_FILL
    );
}

function createGlyph(luma, component) {
    const { left, top, right, bottom } = component;
    const backgroundLevel = measureBackgroundLevel(luma, component);
    const isShape = isOutline(component) || isFilled(luma, component, backgroundLevel);
    return { left, top, right, bottom, maxGlyphHeight: bottom - top, backgroundLevel, isShape };
}

// Details of a photo pass the tests for a glyph, but seldom form a long line on a plain background.
function isTextLine(luma, box) {
    if (box.isShape || getHeight(box) < MIN_LINE_HEIGHT_PX) {
        return false;
    }
    const aspectRatio = getWidth(box) / getHeight(box);
    const isMostlyPlain = aspectRatio >= 0.4 && measureBackgroundSpread(luma, box, 0.7) <= Math.min(24, 2 + 3 * aspectRatio);
    return isMostlyPlain || (aspectRatio >= 3 && measureBackgroundSpread(luma, box, 0.5) <= 2);
}

function convertToPaddedRect(box, { width, height }) {
    const padding = Math.ceil(PADDING_PER_HEIGHT * getHeight(box));
    const x = Math.max(0, box.left - padding - 1);
    const y = Math.max(0, box.top - padding - 1);
    return {
        x,
        y,
        width: Math.min(width, box.right + padding - 1) - x,
        height: Math.min(height, box.bottom + padding - 1) - y,
    };
}

/**
 * Returns one `{ x, y, width, height }` in pixels, from the top down, for each line of text in a screenshot's RGBA pixels.
 * Connected edges are taken as glyphs, which are merged into words and then into lines.
 */
export function findTextLines(pixels) {
    const luma = convertToLuma(pixels);
    const glyphs = findEdgeComponents(luma)
        .filter(hasGlyphSize)
        .map(component => createGlyph(luma, component));

    return groupGlyphs(glyphs, luma.height)
        .filter(box => isTextLine(luma, box))
        .map(box => convertToPaddedRect(box, luma))
        .sort((first, second) => first.y - second.y || first.x - second.x);
}
