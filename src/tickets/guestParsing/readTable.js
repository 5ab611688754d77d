import {
    getColumnRole,
    isNameLabel,
    isSeat,
    MAX_TITLE_ROW_COUNT,
    parseRows,
    removeListMarker,
    TOTAL_PATTERN,
} from './cells';

const DELIMITERS = ['\t', ';', '|', ',', '，'];
// These can also be part of a name, or stand between the names on a line.
const AMBIGUOUS_DELIMITERS = [';', ',', '，'];

// A label that is also used as a guest's name or category.
const CATEGORY_PATTERN = /^(?:guest|host|attendee|participant)$/i;
const REPLY_PATTERN = /^(?:y(?:es)?|no?|maybe|true|false|paid|confirmed|是|否)$/i;
const TELEPHONE_PATTERN = /^[+(]?\d[\d ()-]{6,}$/;
const ROW_NUMBER_PATTERN = /^\d*$/;
const CAPITALIZED_WORD_PATTERN = /^\p{Lu}[\p{L}'’-]*\p{Ll}$/u;

function isHeaderRow(row, rows) {
    const labelIndex = row.findIndex(isNameLabel);
    if (labelIndex === -1) {
        return false;
    }
    if (!CATEGORY_PATTERN.test(row[labelIndex]) || row.filter(getColumnRole).length > 1) {
        return true;
    }
    return !row.some(isSeat) && !rows.some(other => other[labelIndex] === row[labelIndex] && other.join() !== row.join());
}

function joinNameParts(parts) {
    return parts.join(parts.every(part => /^[\u3400-\u9fff]*$/.test(part)) ? '' : ' ').trim();
}

// A row has more cells than its header when its name holds an unquoted comma.
function mergeExcessCells(row, header) {
    const nameIndex = header.findIndex(isNameLabel);
    const endIndex = nameIndex + 1 + Math.max(0, row.length - header.length);
    return [...row.slice(0, nameIndex), row.slice(nameIndex, endIndex).filter(Boolean).join(', '), ...row.slice(endIndex)];
}

function readLabelledRows([header, ...rows], delimiter) {
    const roles = header.map(getColumnRole);
    const nameRoles = [roles.includes('givenName') ? 'givenName' : 'name', 'familyName'];
    const isFamilyNameFirst = header[roles.indexOf('familyName')]?.startsWith('姓');
    const nameIndexes = (isFamilyNameFirst ? nameRoles.reverse() : nameRoles).map(role => roles.indexOf(role));

    return rows
        .filter(row => row.join() !== header.join() && !row.some(cell => TOTAL_PATTERN.test(cell)))
        .map(row => (delimiter === ',' && !isSeat(row[roles.indexOf('seat')] ?? '') ? mergeExcessCells(row, header) : row))
        .map(row => ({
            name: joinNameParts(nameIndexes.map(index => row[index] ?? '')),
            seat: row.filter((cell, index) => cell && roles[index] === 'seat').join(' / '),
        }));
}

// Returns the cells that can be a name or a seat.
function listGuestCells(row) {
    const startIndex = row.findIndex(cell => !ROW_NUMBER_PATTERN.test(removeListMarker(cell)));
    if (startIndex === -1) {
        return [];
    }
    const isIgnored = cell => [CATEGORY_PATTERN, REPLY_PATTERN, TELEPHONE_PATTERN].some(pattern => pattern.test(cell));
    return [removeListMarker(row[startIndex]), ...row.slice(startIndex + 1).filter(cell => cell && !isIgnored(cell))];
}

function readUnlabelledRows(rows) {
    const entries = rows
        .map(listGuestCells)
        .map(cells => ({ texts: cells.filter(cell => !isSeat(cell)), seat: cells.find(isSeat) }))
        .filter(({ texts }) => texts.length > 0 && !TOTAL_PATTERN.test(texts[0]));

    if (entries.length === 1 && entries[0].texts.length > 2 && !entries[0].seat) {
        return entries[0].texts.map(name => ({ name }));
    }
    const hasFamilyNameColumn = entries.every(({ texts: [first, second = ''] }) =>
        [first, second].every(text => CAPITALIZED_WORD_PATTERN.test(text)),
    );
    const nameCellCount = hasFamilyNameColumn ? 2 : 1;
    return entries.map(({ texts, seat }) => ({
        name: texts.slice(0, nameCellCount).join(' '),
        seat: seat ?? texts[nameCellCount],
    }));
}

function isUnlabelledTable({ rows, delimiter }, text) {
    if (!AMBIGUOUS_DELIMITERS.includes(delimiter)) {
        // A word processor puts a tab after each list marker.
        return delimiter !== '\t' || rows.some(row => row.map(removeListMarker).filter(Boolean).length > 1);
    }
    const hasSeats = rows.some(row => row.slice(1).some(isSeat));
    if (delimiter === ';') {
        return hasSeats;
    }
    // Unlike typed text, CSV has no space after a comma outside quotes.
    const isCsv = rows.every(row => row.length === rows[0].length) && !text.replace(/"[^"]*"/g, '').includes(', ');
    return isCsv && rows.length > 1 && (hasSeats || rows.every(([cell]) => ROW_NUMBER_PATTERN.test(cell)));
}

/** Returns the `[{ name, seat }]` of spreadsheet columns, with or without a header, or null when `text` has no columns. */
export function readTable(text) {
    const tables = DELIMITERS.filter(delimiter => text.includes(delimiter)).map(delimiter => ({
        delimiter,
        rows: parseRows(text, delimiter),
    }));

    for (const { rows, delimiter } of tables) {
        const headerIndex = rows
            .slice(0, MAX_TITLE_ROW_COUNT + 1)
            .findIndex(row => row.length > 1 && isHeaderRow(row, rows));
        if (headerIndex !== -1) {
            return readLabelledRows(rows.slice(headerIndex), delimiter);
        }
    }
    const table = tables.find(candidate => isUnlabelledTable(candidate, text));
    return table ? readUnlabelledRows(table.rows) : null;
}
