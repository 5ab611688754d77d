import { drawFooter, getFooterHeight, isFooterLegible } from '~/tools/shared/calendars/panelFooter';
import { estimateSmallLineCount } from '~/tools/shared/calendars/smallPrint';

// The yearly dates that a planner's cell cannot hold at MIN_FONT_SIZE_PX become notes under the grid.

// On A4 with week numbers.
const MIN_CELL_TEXT_WIDTH_PX = 266;
const MAX_CELL_LINE_COUNT = 7;
const CROWDED_CELL_LINE_COUNT = 4;
const LIST_LAYOUT = { width: 2180, columnCount: 3, maxRowCount: 5, maxHeight: 400 };

/** Returns the number of lines that `dateTitles` take in a cell at MIN_FONT_SIZE_PX. */
export function countCellLines(dateTitles) {
    return dateTitles.reduce((sum, title) => sum + estimateSmallLineCount(title, MIN_CELL_TEXT_WIDTH_PX), 0);
}

function countCellTitles(dateTitles) {
    return countCellLines(dateTitles) <= MAX_CELL_LINE_COUNT
        ? dateTitles.length
        : dateTitles.findIndex((_, index) => countCellLines(dateTitles.slice(0, index + 1)) > CROWDED_CELL_LINE_COUNT);
}

/** Returns the texts of a day's cell: the `dateTitles` that it holds, then the number of its notes, if any. */
export function listCellTexts(dateTitles) {
    const titleCount = countCellTitles(dateTitles);
    const noteCount = dateTitles.length - titleCount;
    return noteCount > 0 ? [...dateTitles.slice(0, titleCount), `+${noteCount} ↓`] : dateTitles;
}

function getNotesPage({ days }) {
    return { days: days.map(({ dateTitles }) => ({ dateTitles: dateTitles.slice(countCellTitles(dateTitles)) })) };
}

/** Returns the height of the page's notes, which is 0 without any. */
export function getNotesHeight(page) {
    return getFooterHeight(getNotesPage(page), LIST_LAYOUT);
}

/** Returns whether the page has room for its notes. */
export function areNotesLegible(page) {
    return isFooterLegible(getNotesPage(page), LIST_LAYOUT);
}

/** Draws the page's notes at the bottom of `plannerRect`. */
export function drawNotes(canvas, page, plannerRect, color) {
    drawFooter(canvas, getNotesPage(page), plannerRect, { listLayout: LIST_LAYOUT, color });
}
