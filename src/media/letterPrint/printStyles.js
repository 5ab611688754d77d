import { getLetterFontFamily } from '~/global/fonts';
import { formatFontFaceRule } from '~/letters/fontRuns';
import { resolveLetterTheme } from '~/letters/themes';

import { getPaperSize, getTextArea, TEXT_STYLES, TITLE_SPACING } from './layoutPrintedPages';

const FONT_FACES = [{}, { isBold: true }, { isItalic: true }, { isBold: true, isItalic: true }];

function formatTextRule([styleName, { fontSize, lineHeight }]) {
    return `.${styleName} { height: ${lineHeight}pt; font: ${fontSize}pt/${lineHeight}pt 'EB Garamond', serif; }`;
}

/** Returns the CSS of a printed letter. `getFontUrl(fontFamily)` resolves to the URL of a bundled font. */
export async function createPrintStyles(themeIds, getFontUrl) {
    const { colors } = resolveLetterTheme(themeIds).palette;
    const { width, height } = getPaperSize();
    const { x, y } = getTextArea(themeIds);
    const fontFaceRules = await Promise.all(
        FONT_FACES.map(async face => formatFontFaceRule({ ...face, url: await getFontUrl(getLetterFontFamily(face)) })),
    );

    // A section is 1 pt shorter than the page, because a rounding error would otherwise add an empty page after each.
    // Ligatures are off, because a PDF writer may not map their glyphs back to text.
    return `${fontFaceRules.join('')}
        ${Object.entries(TEXT_STYLES).map(formatTextRule).join('')}
        @page { size: ${width}pt ${height}pt; margin: 0; }
        body { margin: 0; color: ${colors.ink}; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
        section { position: relative; box-sizing: border-box; width: ${width}pt; height: ${height - 1}pt; }
        section { padding: ${y}pt ${x}pt; overflow: hidden; }
        section + section { page-break-before: always; }
        svg { position: absolute; top: 0; left: 0; }
        p { position: relative; margin: 0; white-space: pre; }
        span { line-height: 1; font-variant-ligatures: no-common-ligatures; }
        .title { color: ${colors.accent}; }
        .title + .body { margin-top: ${TITLE_SPACING}pt; }
        .bold { font-weight: 700; }
        .italic { font-style: italic; }
        .highlight { background: ${colors.highlight}; }
        .ruled .body::after { content: ''; position: absolute; inset: 80% 0 auto; }
        .ruled .body::after { border-top: 0.75pt solid ${colors.accent}; opacity: 0.22; }`;
}
