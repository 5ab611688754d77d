import { createCirclesPath } from '../paths';

const ROW_COUNT = 7;
const ADVANCE_COLUMN_COUNT = 6;
const DOT_RADIUS_RATIO = 0.46;

// Five columns per glyph, from the left. Bit 0 of a column is its top dot.
const GLYPH_COLUMNS = {
    0: [0x3e, 0x41, 0x41, 0x41, 0x3e],
    1: [0x00, 0x42, 0x7f, 0x40, 0x00],
    2: [0x42, 0x61, 0x51, 0x49, 0x46],
    3: [0x22, 0x41, 0x49, 0x49, 0x36],
    4: [0x18, 0x14, 0x12, 0x7f, 0x10],
    5: [0x27, 0x45, 0x45, 0x45, 0x39],
    6: [0x3c, 0x4a, 0x49, 0x49, 0x30],
    7: [0x01, 0x71, 0x09, 0x05, 0x03],
    8: [0x36, 0x49, 0x49, 0x49, 0x36],
    9: [0x06, 0x49, 0x49, 0x29, 0x1e],
    N: [0x7f, 0x04, 0x08, 0x10, 0x7f],
    '<': [0x08, 0x14, 0x22, 0x41, 0x00],
    '>': [0x00, 0x41, 0x22, 0x14, 0x08],
    '+': [0x08, 0x08, 0x3e, 0x08, 0x08],
    '.': [0x00, 0x60, 0x60, 0x00, 0x00],
    "'": [0x00, 0x00, 0x04, 0x03, 0x00],
    ' ': [],
};

function listDotRows(columnBits) {
    return Array.from({ length: ROW_COUNT }, (_, row) => row).filter(row => columnBits & (1 << row));
}

/** Returns the width of `text` in dots that are `dotPitch` apart. */
export function getDotMatrixWidth(text, dotPitch) {
    return text.length * ADVANCE_COLUMN_COUNT * dotPitch;
}

/** Creates the dots of `text` from the top left point `x`, `y`. It may hold only the characters of GLYPH_COLUMNS. */
export function createDotMatrixPath(text, { x, y, dotPitch }) {
    const dots = [...text].flatMap((character, characterIndex) =>
        GLYPH_COLUMNS[character].flatMap((columnBits, column) =>
            listDotRows(columnBits).map(row => ({
                x: x + (characterIndex * ADVANCE_COLUMN_COUNT + column) * dotPitch,
                y: y + row * dotPitch,
                radius: DOT_RADIUS_RATIO * dotPitch,
            })),
        ),
    );
    return createCirclesPath(dots);
}
