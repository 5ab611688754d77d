import { isNameLabel, MAX_TITLE_ROW_COUNT, parseRows, removeListMarker, SEAT_SOURCE, TOTAL_PATTERN } from './cells';

const HEADING_PATTERN = /[:：]$/;
const TABLE_HEADING_PATTERN = /^((?:table|row) (?:\d{1,3}|[a-z])|第?\d{1,3}[号號]?[桌排]) ?[:：]?$/i;
const BARE_NUMBER_PATTERN = /^(\d{1,3}) (?=\S)/;
// After a space alone, a plain number belongs to the name, as in Guest 2.
const TRAILING_SEAT_PATTERN = new RegExp(
    `^(.+?)(?: ?[,，:：(（] ?| [-–—] | (?=\\d+[排桌座号號]|[a-z]\\d|(?:seat|table) \\d))(${SEAT_SOURCE})[)）]?$`,
    'i',
);
const NAME_SUFFIX_PATTERN = /^(?:[JS]n?r|Dr|Esq|Ph\.?D|[BM]Sc|[A-Z.]{2,4})\.?$/;
// Two words, or a Chinese name.
const FULL_NAME_PATTERN = / |^[\u3400-\u9fff]{2,}$/;
const MAX_COMMAS_PER_NAME = 3;
const MAX_UNMARKED_TITLE_LINE_COUNT = 2;

// A list marker in a cell of its own is dropped, except for a number, which countTitleLines needs.
function joinCells(row) {
    return row.filter(cell => removeListMarker(cell) !== '' || /^\d/.test(cell)).join(' ');
}

// The lines above the first number of a list are its title, unless the list is only a section of the guests.
function countTitleLines(lines) {
    const lineCount = lines.findIndex(line => /^1[.)、]/.test(line));
    if (lineCount < 1) {
        return 0;
    }
    const lastLine = lines[lineCount - 1];
    const isMarkedTitle = lines[0].startsWith('#') || isNameLabel(lastLine);
    const isSection = HEADING_PATTERN.test(lastLine) || TABLE_HEADING_PATTERN.test(lastLine);
    return isMarkedTitle || (!isSection && lineCount <= MAX_UNMARKED_TITLE_LINE_COUNT) ? lineCount : 0;
}

function removeTitle(lines) {
    const firstLines = lines.slice(0, MAX_TITLE_ROW_COUNT + 1);
    const headerIndex = firstLines.findIndex(line => /^(?:names?|姓名)$/i.test(line));
    return lines.slice(Math.max(isNameLabel(lines[0] ?? '') ? 1 : 0, headerIndex + 1, countTitleLines(firstLines)));
}

// A name may hold commas, so they separate names only where no single name would look like that.
function splitNames(text, isOnlyLine) {
    const parts = text.split(/ ?[,，] ?/);
    const isShortList =
        isOnlyLine &&
        !parts.some(part => NAME_SUFFIX_PATTERN.test(part)) &&
        (parts.length > 2 || (parts.length === 2 && parts.every(part => FULL_NAME_PATTERN.test(part))));
    if (isShortList || parts.length > MAX_COMMAS_PER_NAME + 1) {
        return [...parts.slice(0, -1), ...parts.at(-1).split(/(?:^| )and /)];
    }
    return text.split(/ ?， ?/);
}

/** Returns the `[{ name, seat }]` of a typed list. A seat follows a name, or heads a group of names. */
export function readLines(text) {
    const lines = removeTitle(parseRows(text, '\t').map(joinCells));
    const hasBareNumbers = lines.every((line, index) => Number(BARE_NUMBER_PATTERN.exec(line)?.[1]) === index + 1);
    const entries = lines
        .map(line => (hasBareNumbers ? line.replace(BARE_NUMBER_PATTERN, '') : line))
        .flatMap(line => removeListMarker(line).split(/[、;；]/))
        .map(entry => entry.trim().replace(/ ?[,，]$/, ''));

    const guests = [];
    let groupSeat;
    for (const entry of entries) {
        if (TABLE_HEADING_PATTERN.test(entry) || HEADING_PATTERN.test(entry)) {
            groupSeat = TABLE_HEADING_PATTERN.exec(entry)?.[1];
        } else if (!TOTAL_PATTERN.test(entry)) {
            const [, namesText = entry, seat = groupSeat] = TRAILING_SEAT_PATTERN.exec(entry) ?? [];
            for (const name of splitNames(namesText, entries.length === 1)) {
                guests.push({ name: name.replace(/^"([^"]*)"$/, '$1'), seat });
            }
        }
    }
    return guests;
}
