import { containsBox, getGapX, getGapY, getHeight, getWidth } from './boxes';
import { mergeBoxes } from './mergeBoxes';

// Allows for a gradient, and keeps text apart from what lies outside its bubble.
const MAX_BACKGROUND_DIFFERENCE = 40;
const MIN_WORD_ASPECT_RATIO = 1.8;

function isElongated(box) {
    return getWidth(box) >= MIN_WORD_ASPECT_RATIO * getHeight(box);
}

function isWithinLineHeight(mainBox, box) {
    const unionHeight = Math.max(mainBox.bottom, box.bottom) - Math.min(mainBox.top, box.top);
    return (
        unionHeight <= (box.isShape ? 1.55 * getHeight(mainBox) : 1.8 * Math.max(mainBox.maxGlyphHeight, box.maxGlyphHeight))
    );
}

function isAdjacentLetter(mainBox, box) {
    const minHeight = Math.min(getHeight(mainBox), getHeight(box));
    const maxHeight = Math.max(getHeight(mainBox), getHeight(box));
    return (
        getGapX(mainBox, box) <= 0.35 * minHeight &&
        -getGapY(mainBox, box) >= 0.5 * minHeight &&
        maxHeight <= 2.5 * minHeight
    );
}

// A word without ascenders is half as high as its neighbour. So is text beside an icon, but across a wider gap.
function isAdjacentWord(mainBox, box) {
    const minHeight = Math.min(getHeight(mainBox), getHeight(box));
    const maxHeight = Math.max(getHeight(mainBox), getHeight(box));
    const centerOffset = Math.abs(mainBox.top + mainBox.bottom - box.top - box.bottom) / 2;
    const isIconCandidate = maxHeight > 1.35 * minHeight && !isElongated(getHeight(box) === maxHeight ? box : mainBox);
    const maxGap = isIconCandidate ? 0.7 * minHeight : 1.1 * maxHeight;
    return getGapX(mainBox, box) <= maxGap && centerOffset <= 0.29 * maxHeight && maxHeight <= 2 * minHeight;
}

// A mark is punctuation, an accent or a detached stroke of a Chinese character. Lengths are in heights of `mainBox`.
function isAdjacentMark(mainBox, box) {
    const unit = getHeight(mainBox);
    const [gapX, gapY] = [getGapX(mainBox, box) / unit, getGapY(mainBox, box) / unit];
    const [width, height] = [getWidth(box) / unit, getHeight(box) / unit];
    const isPunctuation = gapX <= 1.1 && (Math.max(width, height) <= 0.6 || (height <= 0.3 && width <= 3));
    const isStroke = gapX <= 0.15 && width <= 1.3 && height <= 1;
    // A dot below a line belongs to the next one.
    const isAccentOrUnderline = gapX < 0 && gapY <= 0.25 && height <= 0.4 && (box.top < mainBox.top || isElongated(box));
    return (isPunctuation || isStroke) && (gapY < 0 || isAccentOrUnderline);
}

// The median is weighted by width, so that the many specks of a photo do not outnumber the text.
function getMedianHeight(boxes) {
    let remainingWidth = boxes.reduce((sum, box) => sum + getWidth(box), 0) / 2;
    for (const box of boxes.sort((first, second) => getHeight(first) - getHeight(second))) {
        remainingWidth -= getWidth(box);
        if (remainingWidth <= 0) {
            return getHeight(box);
        }
    }
    return Infinity;
}

/** Merges `glyphs` into words and then into lines, and returns the boxes that remain. */
export function groupGlyphs(glyphs, imageHeight) {
    function mergeAdjacent(boxes, isAdjacent) {
        return mergeBoxes(boxes, imageHeight, (mainBox, box) => {
            const hasSameBackground = Math.abs(mainBox.backgroundLevel - box.backgroundLevel) <= MAX_BACKGROUND_DIFFERENCE;
            return (
                containsBox(mainBox, box) ||
                (hasSameBackground && isWithinLineHeight(mainBox, box) && isAdjacent(mainBox, box))
            );
        });
    }

    const phrases = mergeAdjacent(mergeAdjacent(glyphs, isAdjacentLetter), isAdjacentWord);
    // Beside an avatar, a whole word is as small as a mark is beside text.
    const maxCharacterHeight = 1.7 * getMedianHeight(phrases.filter(isElongated));
    const isMarkBase = box => isElongated(box) || getHeight(box) <= maxCharacterHeight;

    return mergeAdjacent(
        phrases,
        (mainBox, box) => isAdjacentWord(mainBox, box) || (isMarkBase(mainBox) && isAdjacentMark(mainBox, box)),
    );
}
