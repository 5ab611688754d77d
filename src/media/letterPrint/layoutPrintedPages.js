import { getPaperSizeId } from '~/global/locale';
import { getPaperLayout } from '~/letters/artwork/paper';
import { hasMark } from '~/letters/document';
import { splitFontRuns } from '~/letters/fontRuns';
import { splitParagraph } from '~/letters/textBlocks';

import { wrapParagraph } from './wrapParagraph';

// Every length is in points.

const PAPER_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
export const TEXT_STYLES = { title: { fontSize: 28, lineHeight: 38 }, body: { fontSize: 15, lineHeight: 24 } };
export const TITLE_SPACING = 12;

const TAB_TEXT = '    ';

/** Returns the `{ width, height }` of the paper in the phone's region. */
export function getPaperSize() {
    return PAPER_SIZES[getPaperSizeId()];
}

/** Returns the `{ x, y, width, height }` of the text on a printed page of the stationery of `themeIds`. */
export function getTextArea(themeIds) {
    const { width, height } = getPaperSize();
    const { marginXFraction, marginYFraction } = getPaperLayout(themeIds);
    const [x, y] = [marginXFraction, marginYFraction].map(fraction => Math.round(fraction * width));
    return { x, y, width: width - 2 * x, height: height - 2 * y };
}

function createBlockLines({ content, direction }, styleName, width) {
    const { fontSize, lineHeight } = TEXT_STYLES[styleName];
    const paragraphRuns = splitFontRuns(content).map(run => ({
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
        // Neither the first nor the last line of a paragraph is alone on its printed page.
        isBreakAllowed: index === 0 || (index > 1 && index < lines.length - 1),
    }));
}

function createLines(paragraph, styleName, width) {
    return splitParagraph(paragraph).flatMap(block => createBlockLines(block, styleName, width));
}

function paginateLines(lines, maxHeight) {
    const printedPages = [];
    let pageLines = [];
    for (const line of lines.slice(0, lines.findLastIndex(({ isBlank }) => !isBlank) + 1)) {
        const isPageFull = pageLines.reduce((sum, { height }) => sum + height, line.height) > maxHeight;
        if (!isPageFull) {
            pageLines.push(line);
        } else if (!line.isBlank) {
            const breakIndex = [...pageLines, line].findLastIndex(({ isBreakAllowed }) => isBreakAllowed);
            printedPages.push(pageLines.slice(0, breakIndex));
            pageLines = [...pageLines.slice(breakIndex), line];
        }
    }
    return pageLines.length > 0 ? [...printedPages, pageLines] : printedPages;
}

/**
 * Returns the printed pages of `letter`, each an array of lines. Every page with text starts one and continues on as many
 * as it needs. Blank lines at a page break are dropped. Skia's fonts must be loaded.
 */
export function layoutPrintedPages(letter) {
    const { width, height } = getTextArea(letter);
    const title = letter.title.trim();
    const titleLines = title === '' ? [] : createLines({ content: [{ text: title }] }, 'title', width);

    return letter.pages.flatMap((page, pageIndex) => {
        const bodyLines = page.content.flatMap(paragraph => createLines(paragraph, 'body', width));
        return paginateLines(pageIndex === 0 ? [...titleLines, ...bodyLines] : bodyLines, height);
    });
}
