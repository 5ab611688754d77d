import { getPaperSizeId } from '~/global/locale';
import { getPaperLayout } from '~/letters/artwork/paper';
import { getParagraphText, hasMark } from '~/letters/document';
import { splitFontRuns } from '~/letters/fontRuns';
import { isRightToLeft } from '~/letters/textDirection';

import { wrapParagraph } from './wrapParagraph';

// Every length is in points.

const SHEET_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
export const TEXT_STYLES = { title: { fontSize: 28, lineHeight: 38 }, body: { fontSize: 15, lineHeight: 24 } };
export const TITLE_SPACING = 12;

const TAB_TEXT = '    ';

/** Returns the `{ width, height }` of the paper in the phone's region. */
export function getSheetSize() {
    return SHEET_SIZES[getPaperSizeId()];
}

/** Returns the `{ x, y, width, height }` of the text on a sheet of the stationery of `themeIds`. */
export function getTextArea(themeIds) {
    const { width, height } = getSheetSize();
    const { marginXFraction, marginYFraction } = getPaperLayout(themeIds);
    const [x, y] = [marginXFraction, marginYFraction].map(fraction => Math.round(fraction * width));
    return { x, y, width: width - 2 * x, height: height - 2 * y };
}

function createLines(paragraph, styleName, width) {
    const { fontSize, lineHeight } = TEXT_STYLES[styleName];
    const direction = isRightToLeft(getParagraphText(paragraph)) ? 'rtl' : 'ltr';
    const paragraphRuns = splitFontRuns(paragraph.content ?? []).map(run => ({
        text: run.text.replaceAll('\t', TAB_TEXT),
        isFallback: run.isFallback,
        isBold: hasMark(run, 'bold'),
        isItalic: styleName === 'title' ? !run.isFallback : hasMark(run, 'italic'),
        isHighlighted: hasMark(run, 'highlight'),
    }));

    return wrapParagraph(paragraphRuns, { fontSize, width }).map((runs, index, lines) => ({
        runs,
        styleName,
        direction,
        height: lineHeight + (styleName === 'title' && index === lines.length - 1 ? TITLE_SPACING : 0),
        isBlank: runs.every(run => run.text.trim() === ''),
        // Neither the first nor the last line of a paragraph is alone on its sheet.
        canStartSheet: index === 0 || (index > 1 && index < lines.length - 1),
    }));
}

function paginateLines(lines, maxHeight) {
    const sheets = [];
    let sheet = [];
    for (const line of lines.slice(0, lines.findLastIndex(({ isBlank }) => !isBlank) + 1)) {
        const isSheetFull = sheet.reduce((sum, { height }) => sum + height, line.height) > maxHeight;
        if (!isSheetFull) {
            sheet.push(line);
        } else if (!line.isBlank) {
            const breakIndex = [...sheet, line].findLastIndex(({ canStartSheet }) => canStartSheet);
            sheets.push(sheet.slice(0, breakIndex));
            sheet = [...sheet.slice(breakIndex), line];
        }
    }
    return sheet.length > 0 ? [...sheets, sheet] : sheets;
}

/**
 * Returns the sheets of `letter`, each an array of lines. Every page with text starts a sheet and continues on as many as it
 * needs. Blank lines at a sheet break are dropped. Skia's fonts must be loaded.
 */
export function layoutSheets(letter) {
    const { width, height } = getTextArea(letter);
    const title = letter.title.trim();
    const titleLines = title === '' ? [] : createLines({ content: [{ text: title }] }, 'title', width);

    return letter.pages.flatMap((page, pageIndex) => {
        const bodyLines = page.content.flatMap(paragraph => createLines(paragraph, 'body', width));
        return paginateLines(pageIndex === 0 ? [...titleLines, ...bodyLines] : bodyLines, height);
    });
}
