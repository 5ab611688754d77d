import { FontWeight, Skia, TextAlign, TextDirection } from '@shopify/react-native-skia';

import { CHINESE_HANDWRITING_FAMILY, FONT_FAMILIES } from '~/global/fonts';

import { getGraphicsService } from '../graphicsService';
import { trackResource } from '../resourceScope';
import { getChineseFace } from './chineseFaces';
import { getHanLocale, hasChineseLetters, preventLeadingMarks, splitChineseRuns } from './chineseRuns';

const TEXT_ALIGNS = {
    start: TextAlign.Start,
    center: TextAlign.Center,
    end: TextAlign.End,
    left: TextAlign.Left,
    right: TextAlign.Right,
};
// The first letter sets a paragraph's direction. The ranges hold Hebrew, Arabic and their neighbouring scripts.
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*(?=\p{L})[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;
const DEFAULT_CHINESE_LINE_HEIGHT = 1.28;
// Chinese has no ascenders and descenders, so lines that are as close as Latin capitals would touch.
const MIN_CHINESE_LINE_HEIGHT_EM = 1.18;
const MAX_CHINESE_LETTER_SPACING_EM = 0.16;
const MIDLINE_ELLIPSIS = '⋯';

let isLegacyTypography = false;

/** Runs the synchronous `draw`. With `isLegacy`, Chinese is a plain font fallback, as in creations stored without a locale. */
export function runWithTypography({ isLegacy = false }, draw) {
    isLegacyTypography = isLegacy;
    try {
        return draw();
    } finally {
        isLegacyTypography = false;
    }
}

function createTextStyle(text, { fontFamily, fontSize, color = 'black', lineHeight, letterSpacing = 0 }) {
    return {
        fontFamilies: getGraphicsService().resolveFontFamilies(fontFamily, text),
        fontSize,
        color: Skia.Color(color),
        // Letter spacing would break the joins of Arabic script.
        letterSpacing: RIGHT_TO_LEFT_PATTERN.test(text) ? 0 : letterSpacing,
        // Native Skia throws on a property whose value is undefined.
        ...(lineHeight && { heightMultiplier: lineHeight, halfLeading: true }),
    };
}

function createChineseTextStyle(text, face, { fontSize, color = 'black', letterSpacing = 0 }) {
    const systemFamily = getGraphicsService().resolveChineseFontFamily(face);
    return {
        fontFamilies: face.isHandwritten ? [CHINESE_HANDWRITING_FAMILY, systemFamily] : [systemFamily],
        fontSize: face.scale * fontSize,
        // Skia emboldens a system font that has no bold face.
        fontStyle: { weight: face.isBold ? FontWeight.Bold : FontWeight.Normal },
        locale: getHanLocale(text),
        color: Skia.Color(color),
        letterSpacing: Math.max(0, Math.min(letterSpacing, MAX_CHINESE_LETTER_SPACING_EM * fontSize)),
    };
}

function layoutChineseRuns(text, style) {
    const { fontFamily, fontSize, lineHeight = DEFAULT_CHINESE_LINE_HEIGHT } = style;
    const face = getChineseFace(fontFamily, text);
    const chineseTextStyle = createChineseTextStyle(text, face, style);

    function createRun({ text: runText, isChinese }) {
        if (!isChinese) {
            return { text: runText, textStyle: createTextStyle(runText, style) };
        }
        // The dots of U+2026 are on the baseline in the handwriting and in Android's default font.
        return { text: preventLeadingMarks(runText.replaceAll('…', MIDLINE_ELLIPSIS)), textStyle: chineseTextStyle };
    }

    return {
        runs: splitChineseRuns(text).map(createRun),
        // The strut gives every line one height and baseline, whichever fonts the line or the phone has.
        strutStyle: {
            strutEnabled: true,
            forceStrutHeight: true,
            // Native Skia ignores this and uses the system's font, whose baseline is near Caveat's.
            fontFamilies: [FONT_FAMILIES.handwriting],
            fontSize,
            heightMultiplier: Math.max(lineHeight, MIN_CHINESE_LINE_HEIGHT_EM * face.scale),
            halfLeading: true,
        },
    };
}

/**
 * Shapes `text`, with its Chinese matched to `style.fontFamily` in size and weight. Returns the `paragraph`, the
 * `shapedText` to which its indices refer, and `isChinese`.
 */
export function buildParagraph(text, { align = 'start', paint, ...style }) {
    const isChinese = !isLegacyTypography && hasChineseLetters(text);
    const { runs, ...lineStyle } = isChinese
        ? layoutChineseRuns(text, style)
        : { runs: [{ text, textStyle: createTextStyle(text, style) }] };
    const paragraphStyle = {
        ...lineStyle,
        textAlign: TEXT_ALIGNS[align],
        textDirection: RIGHT_TO_LEFT_PATTERN.test(text) ? TextDirection.RTL : TextDirection.LTR,
    };

    const builder = trackResource(Skia.ParagraphBuilder.Make(paragraphStyle, getGraphicsService().fontProvider));
    // A style replaces the previous one. Without a pop, empty text still has the height of its font.
    for (const run of runs) {
        builder.pushStyle(run.textStyle, ...(paint ? [paint] : []));
        builder.addText(run.text);
    }
    return { paragraph: trackResource(builder.build()), shapedText: runs.map(run => run.text).join(''), isChinese };
}
