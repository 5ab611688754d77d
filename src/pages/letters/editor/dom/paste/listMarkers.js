const BULLET = '•';
const ROMAN_NUMERALS = Object.entries({
    m: 1000,
    cm: 900,
    d: 500,
    cd: 400,
    c: 100,
    xc: 90,
    l: 50,
    xl: 40,
    x: 10,
    ix: 9,
    v: 5,
    iv: 4,
    i: 1,
});
const MAX_ROMAN_NUMBER = 3999;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const STYLES_BY_TYPE = { a: 'lower-alpha', A: 'upper-alpha', i: 'lower-roman', I: 'upper-roman' };

export const LIST_INDENT = '    ';

function formatRomanNumeral(number) {
    const [numeral, value] = ROMAN_NUMERALS.find(entry => entry[1] <= number);
    return number === value ? numeral : numeral + formatRomanNumeral(number - value);
}

function formatCounter(number, listStyle) {
    if (listStyle.endsWith('roman') && number >= 1 && number <= MAX_ROMAN_NUMBER) {
        return formatRomanNumeral(number);
    }
    return (/(alpha|latin)$/.test(listStyle) && ALPHABET[number - 1]) || String(number);
}

function formatMarker(list, item, number) {
    const listStyle = item.style.listStyleType || list.style.listStyleType || STYLES_BY_TYPE[list.type] || 'decimal';
    if (listStyle === 'none') {
        return '';
    }
    if (list.matches('ul')) {
        return `${BULLET} `;
    }
    const counter = formatCounter(number, listStyle);
    return `${listStyle.startsWith('upper') ? counter.toUpperCase() : counter}. `;
}

/** Returns a Map from each item of a ul or ol element to the marker that a browser shows before it, as text. */
export function createListMarkers(list) {
    const items = [...list.children].filter(child => child.matches('li'));
    const step = list.reversed ? -1 : 1;
    let nextNumber = list.reversed && !list.hasAttribute('start') ? items.length : list.start;

    return new Map(
        items.map(item => {
            const number = item.hasAttribute('value') ? item.value : nextNumber;
            nextNumber = number + step;
            return [item, formatMarker(list, item, number)];
        }),
    );
}

/** Returns the marker in the span that Word writes at the start of a list paragraph. Its bullets are symbol-font letters. */
export function readWordListMarker(span) {
    const level = /level(\d)/.exec(span.closest('p')?.getAttribute('style'))?.[1] ?? 1;
    const text = span.textContent.trim();
    return `${LIST_INDENT.repeat(Math.max(level - 1, 0))}${/^\D$/.test(text) ? BULLET : text} `;
}
