/** How many lines of a title can stand above a header or a numbered list. */
export const MAX_TITLE_ROW_COUNT = 5;

export const SEAT_SOURCE =
    '(?:(?:seat|table|row) \\w{1,3}(?:,? seat \\w{1,3})?|[a-z]{0,2}-?\\d{1,3}[a-z]?|[\\d排桌座号號]{1,7}[排桌座号號]|\\d{4}|vip|stalls|circle|balcony|standing)';
export const TOTAL_PATTERN = /^(?:total|合计|合計|总计|總計)(?:[:： ]+\d*)?$/i;

const SEAT_PATTERN = new RegExp(`^${SEAT_SOURCE}$`, 'i');
const HEADER_PATTERNS = {
    name: /^(?:(?:(?:full|your|guest|attendee|invitee|participant|student|child|member|employee|contact|customer)(?:['’]?s)? )?names?|(?:guest|attendee|invitee|participant)(?:s| list)?|who|姓名|名字|(?:宾客|賓客|嘉宾|嘉賓|来宾|來賓|客人)(?:姓名|名单|名單)?|名单|名單)$/,
    givenName: /^(?:(?:first|given) ?name|first|forename|名)$/,
    familyName: /^(?:(?:last|family) ?name|last|surname|姓|姓氏)$/,
    seat: /^(?:(?:seat|table|row)s?(?: ?(?:no\.?|number|#))?|座位号?|座位號|座号|座號|席位|桌号?|桌號|桌次|排)$/,
};
const INVISIBLE_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const LIST_MARKER_PATTERN =
    /^(?:[-–—*•·‣◦▪●○■□☐☑✓✔✅\uf0a7\uf0b7]\ufe0f? ?(?:\[[ x]?\])?|[①-⑳]|[(（]?[\d０-９]{1,3}[.)、．）:：](?!\d)|\d{1,3} [-–—] |#\d{1,3} |\(?[a-z]\)|(?:[a-z]\.|o)$) ?/;
const RULE_PATTERN = /^(?:[-=_:\s]*|```\w*)$/;

function cleanCell(text) {
    return text
        .replace(INVISIBLE_PATTERN, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();
}

/** Returns the rows of `text` that hold more than a rule, as lists of trimmed cells. */
export function parseRows(text, delimiter) {
    // Required here, so that the app does not evaluate this library at launch.
    const { parse: parseDelimitedText } = require('papaparse');
    const { data, errors } = parseDelimitedText(text, { delimiter, newline: '\n' });
    // A quotation mark that is not CSV quoting, as in "Bud" Smith, would join the lines after it.
    const rows = errors.length > 0 ? parseDelimitedText(text, { delimiter, newline: '\n', fastMode: true }).data : data;
    return rows.map(row => row.map(cleanCell)).filter(row => !RULE_PATTERN.test(row.join('')));
}

/** Returns `text` without its bullet, checkbox or list number. */
export function removeListMarker(text) {
    return text.replace(LIST_MARKER_PATTERN, '');
}

/** Returns whether `text` has the form of a seat, such as F12 or Table 3. */
export function isSeat(text) {
    return SEAT_PATTERN.test(text);
}

/** Returns 'name', 'givenName', 'familyName' or 'seat' for the label of such a column, and otherwise undefined. */
export function getColumnRole(cell) {
    const label = cell
        .toLowerCase()
        .replaceAll('_', ' ')
        .replace(/ ?[:：*]$/, '');
    return Object.keys(HEADER_PATTERNS).find(role => HEADER_PATTERNS[role].test(label));
}

/** Returns whether `cell` labels a column of names, or of a part of them. */
export function isNameLabel(cell) {
    return ['name', 'givenName', 'familyName'].includes(getColumnRole(cell));
}
