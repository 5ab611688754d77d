import { parse as parseDelimitedText } from 'papaparse';

const NAME_HEADER_PATTERN =
    /^(?:(?:full |your )?names?|(?:guest|attendee|invitee|participant)(?:s| list|(?:['’]s)? names?)?|who|姓名|名字|(?:宾客|賓客|嘉宾|嘉賓|来宾|來賓|客人)(?:姓名|名单|名單)?|名单|名單)$/;
const HEADER_PATTERNS = {
    name: NAME_HEADER_PATTERN,
    givenName: /^(?:(?:first|given) ?name|first|forename|名)$/,
    familyName: /^(?:(?:last|family) ?name|last|surname|姓|姓氏)$/,
    seat: /^(?:(?:seat|table|row)s?(?: ?(?:no\.?|number|#))?|座位号?|座位號|座号|座號|席位|桌号?|桌號|桌次|排)$/,
};
const INVISIBLE_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const LIST_MARKER_PATTERN =
    /^(?:[-–—*•·‣◦▪●○■□☐☑✓✔✅\uf0b7]\ufe0f? ?(?:\[[ x]?\])?|[①-⑳]|[(（]?[\d０-９]{1,3}[.)、．）:：](?!\d)|\d{1,3} [-–—] |#\d{1,3} ) ?/;
const BARE_NUMBER_PATTERN = /^(\d{1,3}) (?=\S)/;
// A comma is tried only under a header or before seats, because a name may hold one.
const COMMA_DELIMITERS = [',', '，'];
const COLUMN_DELIMITERS = ['\t', ';', '|'];
const SEAT_SOURCE = '(?:(?:seat|table|row) \\w{1,3}(?:,? seat \\w{1,3})?|[a-z]{0,2}-?\\d{1,3}[a-z]?|[\\d排桌座号號]{2,8})';
const TRAILING_SEAT_PATTERN = new RegExp(`^(.+?)(?: ?[,，:：] ?| [-–—] | (?=\\d+[排桌座号號]))(${SEAT_SOURCE})$`, 'i');
const ROW_NUMBER_PATTERN = /^\d*$/;
const RULE_PATTERN = /^(?:[-=_:\s]*|```\w*)$/;
const TOTAL_PATTERN = /^(?:total|合计|合計|总计|總計)(?:[:： ]+\d*)?$/i;
const MAX_TITLE_ROW_COUNT = 5;
const MAX_COMMAS_PER_NAME = 3;

function cleanCell(text) {
    return text
        .replace(INVISIBLE_PATTERN, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();
}

function removeListMarker(text) {
    return text.replace(LIST_MARKER_PATTERN, '');
}

function parseRows(text, delimiter) {
    const { data, errors } = parseDelimitedText(text, { delimiter, newline: '\n' });
    // A quotation mark that is not CSV quoting, as in "Bud" Smith, would join the lines after it.
    const rows = errors.length > 0 ? parseDelimitedText(text, { delimiter, newline: '\n', fastMode: true }).data : data;
    return rows.map(row => row.map(cleanCell)).filter(row => !RULE_PATTERN.test(row.join('')));
}

function getColumnRole(cell) {
    const label = cell
        .toLowerCase()
        .replaceAll('_', ' ')
        .replace(/ ?[:：*]$/, '');
    return Object.keys(HEADER_PATTERNS).find(role => HEADER_PATTERNS[role].test(label));
}

function isHeaderRow(row) {
    return row.some(cell => ['name', 'givenName', 'familyName'].includes(getColumnRole(cell)));
}

function findHeaderIndex(rows) {
    return rows.slice(0, MAX_TITLE_ROW_COUNT + 1).findIndex(row => row.length > 1 && isHeaderRow(row));
}

function joinNameParts(parts) {
    return parts.join(parts.every(part => /^[\u3400-\u9fff]*$/.test(part)) ? '' : ' ').trim();
}

function readLabelledRows([header, ...rows]) {
    const roles = header.map(getColumnRole);
    const nameRoles = [roles.includes('givenName') ? 'givenName' : 'name', 'familyName'];
    const isFamilyNameFirst = header[roles.indexOf('familyName')]?.startsWith('姓');
    const nameIndexes = (isFamilyNameFirst ? nameRoles.reverse() : nameRoles).map(role => roles.indexOf(role));

    return rows
        .filter(row => row.join() !== header.join() && !row.some(cell => TOTAL_PATTERN.test(cell)))
        .map(row => ({
            name: joinNameParts(nameIndexes.map(index => row[index] ?? '')),
            seat: row.filter((cell, index) => cell && roles[index] === 'seat').join(' / '),
        }));
}

// Without a header, the name is the first cell after any bullet or row number, and the seat is the next.
function readUnlabelledRow(row) {
    const nameIndex = row.findIndex(cell => !ROW_NUMBER_PATTERN.test(removeListMarker(cell)));
    const [name = '', seat = ''] = nameIndex === -1 ? [] : row.slice(nameIndex);
    return { name: removeListMarker(name), seat: seat.includes('@') ? '' : seat };
}

// What stands above a column's header, or above the first number of a list, is a title.
function removeHeadings(lines) {
    const firstLines = lines.slice(0, MAX_TITLE_ROW_COUNT + 1);
    const startIndex = Math.max(
        firstLines.findIndex(line => /^(?:names?|姓名)$/i.test(line)) + 1,
        firstLines.findIndex(line => /^1[.)、]/.test(line)),
        isHeaderRow(lines.slice(0, 1)) ? 1 : 0,
    );
    return lines.slice(startIndex).filter(line => !/[:：]$/.test(line) && !TOTAL_PATTERN.test(line));
}

function readLine(line) {
    const [, names = line, seat] = TRAILING_SEAT_PATTERN.exec(line) ?? [];
    const separator = names.split(',').length - 1 > MAX_COMMAS_PER_NAME ? /[,，]/ : '，';
    return names.split(separator).map(name => ({ name: name.trim().replace(/^"([^"]*)"$/, '$1'), seat }));
}

function readLines(text) {
    const lines = removeHeadings(parseRows(text, '\t').map(([line]) => line));
    const hasBareNumbers = lines.every((line, index) => Number(BARE_NUMBER_PATTERN.exec(line)?.[1]) === index + 1);

    return lines
        .map(line => (hasBareNumbers ? line.replace(BARE_NUMBER_PATTERN, '') : line))
        .flatMap(line => removeListMarker(line).split(/[、;；]/))
        .flatMap(line => readLine(line.replace(/[,，]$/, '').trim()));
}

function readGuests(text) {
    for (const delimiter of [...COLUMN_DELIMITERS, ...COMMA_DELIMITERS].filter(candidate => text.includes(candidate))) {
        const rows = parseRows(text, delimiter);
        const headerIndex = findHeaderIndex(rows);
        if (headerIndex !== -1) {
            return readLabelledRows(rows.slice(headerIndex));
        }
    }
    const delimiter = COLUMN_DELIMITERS.find(candidate => text.includes(candidate));
    // One line with semicolons is a row of names, as mail programs copy them.
    const isTable = delimiter && (delimiter !== ';' || text.trim().includes('\n'));
    return isTable ? parseRows(text, delimiter).map(readUnlabelledRow) : readLines(text);
}

/** Returns the `[{ name, seat }]` of a typed list or of spreadsheet columns, in order. `seat` is null when it is absent. */
export function parseGuestList(text) {
    return readGuests(text.normalize('NFC').replace(/\r\n?|[\u2028\u2029\v]/g, '\n'))
        .filter(({ name }) => name !== '')
        .map(({ name, seat }) => ({ name, seat: seat || null }));
}
