import { buildParagraph } from './paragraph';

const ALIGN_FRACTIONS = { start: 0, left: 0, center: 0.5, end: 1, right: 1 };
const VERTICAL_ALIGN_FRACTIONS = { top: 0, center: 0.5, bottom: 1 };
// Two characters of one word. Scripts without case, such as Chinese, may break between any two letters.
const WORD_INTERIOR_PATTERN = /^[\p{Lu}\p{Ll}\d][\p{Lu}\p{Ll}\d\p{P}]$/u;
// A word that would need a smaller scale than this to fit on one line is broken across lines instead.
const MIN_WHOLE_WORD_SCALE = 0.5;
const BISECTION_STEP_COUNT = 6;

function findLargestScale(maxScale, isFitting) {
    if (isFitting(maxScale)) {
        return maxScale;
    }
    let lowerScale = maxScale / 2;
    while (!isFitting(lowerScale)) {
        lowerScale /= 2;
    }
    let upperScale = lowerScale * 2;
    for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
        const middleScale = (lowerScale + upperScale) / 2;
        if (isFitting(middleScale)) {
            lowerScale = middleScale;
        } else {
            upperScale = middleScale;
        }
    }
    return lowerScale;
}

function isInsideWord(text, index) {
    return index > 0 && WORD_INTERIOR_PATTERN.test(text.slice(index - 1, index + 1));
}

// Text shrinks by a wider layout that is drawn scaled down, so it is shaped only once.
function fitParagraph(text, { width, height = Infinity }, { maxLineCount = Infinity, minFontSize = 0, ...style }) {
    if (!(width > 0 && height > 0)) {
        throw new Error(`text box width ${width} and height ${height} must be positive`);
    }
    const { paragraph, shapedText, isChinese } = buildParagraph(text, style);
    paragraph.layout(Number.MAX_SAFE_INTEGER);
    // No scale removes a line break that the text itself holds.
    const allowedLineCount = Math.max(maxLineCount, paragraph.getLineMetrics().length);

    function layoutLines(candidateScale) {
        paragraph.layout(Math.ceil(width / candidateScale));
        return paragraph.getLineMetrics();
    }
    const isWithinBox = candidateScale =>
        layoutLines(candidateScale).length <= allowedLineCount && paragraph.getHeight() * candidateScale <= height;
    const hasWholeWords = candidateScale =>
        !layoutLines(candidateScale).some(line => isInsideWord(shapedText, line.startIndex));

    const boxScale = findLargestScale(1, isWithinBox);
    const fittedScale = hasWholeWords(boxScale * MIN_WHOLE_WORD_SCALE)
        ? findLargestScale(boxScale, candidateScale => hasWholeWords(candidateScale) && isWithinBox(candidateScale))
        : boxScale;
    const scale = Math.max(fittedScale, minFontSize / style.fontSize);
    const lineCount = layoutLines(scale).length;
    // Chinese breaks after any character, so a title would often leave one alone on its last line.
    if (!isChinese || lineCount === 1 || maxLineCount === Infinity) {
        return { paragraph, scale, unusedWidth: 0 };
    }
    const balancedScale = Math.max(
        scale,
        findLargestScale(
            2 * scale,
            candidateScale => layoutLines(candidateScale).length <= lineCount && hasWholeWords(candidateScale),
        ),
    );
    layoutLines(balancedScale);
    return { paragraph, scale, unusedWidth: width * (1 - scale / balancedScale) };
}

function getMetrics({ paragraph, scale }, fontSize) {
    return {
        width: Math.max(0, paragraph.getLongestLine()) * scale,
        height: paragraph.getHeight() * scale,
        fontSize: fontSize * scale,
        baselines: paragraph.getLineMetrics().map(line => line.baseline * scale),
    };
}

/** Returns the metrics that drawText would return for a box of `boxSize`, whose height is optional. */
export function layoutText(text, boxSize, style) {
    return getMetrics(fitParagraph(text, boxSize, style), style.fontSize);
}

/**
 * Draws all of `text` inside `rect`: it wraps, then shrinks until it fits the height and `style.maxLineCount`.
 * It overflows instead of shrinking below `style.minFontSize`. Chinese with a `maxLineCount` gets lines of even length.
 * Returns the `width`, `height` and `fontSize` as drawn, and the `baselines` measured from the top of the text.
 */
export function drawText(canvas, text, rect, { verticalAlign = 'top', ...style }) {
    const fittedText = fitParagraph(text, rect, style);
    const metrics = getMetrics(fittedText, style.fontSize);

    canvas.save();
    canvas.translate(
        rect.x + fittedText.unusedWidth * ALIGN_FRACTIONS[style.align ?? 'start'],
        rect.y + (rect.height - metrics.height) * VERTICAL_ALIGN_FRACTIONS[verticalAlign],
    );
    canvas.scale(fittedText.scale, fittedText.scale);
    fittedText.paragraph.paint(canvas, 0, 0);
    canvas.restore();
    return metrics;
}
