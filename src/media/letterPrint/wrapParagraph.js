import { Skia } from '@shopify/react-native-skia';

import { FONT_FAMILIES, getLetterFontFamily } from '~/global/fonts';
import { getGraphicsService } from '~/graphics/graphicsService';
import { runInResourceScope, trackResource } from '~/graphics/resourceScope';

// Unlike the letter font, this family has no emoji glyphs, so Skia measures a fallback run in the system's fonts.
const FALLBACK_BASE_FAMILY = FONT_FAMILIES.heading;
// The web view may choose a wider system font than Skia does. Chinese, Japanese and Korean have one width in every font.
const FALLBACK_WIDTH_FACTOR = 1.15;
const FIXED_WIDTH_PATTERN = /[\u2e80-\u9fff\uac00-\ud7af]/;

function createTextStyle(run, fontSize) {
    const fontFamily = run.isFallback ? FALLBACK_BASE_FAMILY : getLetterFontFamily(run);
    const isWidthUncertain = run.isFallback && !FIXED_WIDTH_PATTERN.test(run.text);
    return {
        fontFamilies: getGraphicsService().resolveFontFamilies(fontFamily, run.text),
        fontSize: isWidthUncertain ? fontSize * FALLBACK_WIDTH_FACTOR : fontSize,
    };
}

function listLineStartIndexes(runs, { fontSize, width }) {
    const builder = trackResource(Skia.ParagraphBuilder.Make({}, getGraphicsService().fontProvider));
    for (const run of runs) {
        builder.pushStyle(createTextStyle(run, fontSize));
        builder.addText(run.text);
        builder.pop();
    }
    const paragraph = trackResource(builder.build());
    paragraph.layout(width);
    return paragraph.getLineMetrics().map(line => line.startIndex);
}

/** Breaks a paragraph's `{ text, isBold, isItalic, isFallback }` runs into lines of at most `width`, each an array of runs. */
export function wrapParagraph(runs, { fontSize, width }) {
    const lineStartIndexes = runInResourceScope(() => listLineStartIndexes(runs, { fontSize, width }));
    const lines = [[]];
    let textIndex = 0;

    for (const run of runs) {
        const runStartIndex = textIndex;
        const runEndIndex = textIndex + run.text.length;
        while (textIndex < runEndIndex) {
            if (textIndex >= lineStartIndexes[lines.length]) {
                lines.push([]);
            }
            const endIndex = Math.min(runEndIndex, lineStartIndexes[lines.length] ?? Infinity);
            lines.at(-1).push({ ...run, text: run.text.slice(textIndex - runStartIndex, endIndex - runStartIndex) });
            textIndex = endIndex;
        }
    }
    return lines;
}
