/** Returns the rectangle of `height` that lies `gap` below `rect` and has its width. */
export function createRowBelow(rect, height, gap = 0) {
    return { ...rect, y: rect.y + rect.height + gap, height };
}

/** Returns the rectangle of `width` that lies `gap` to the right of `rect` and has its height. */
export function createColumnAfter(rect, width, gap = 0) {
    return { ...rect, x: rect.x + rect.width + gap, width };
}

/** Divides `rect` into equal columns. */
export function splitIntoColumns(rect, columnCount, gap = 0) {
    const width = (rect.width - gap * (columnCount - 1)) / columnCount;
    return Array.from({ length: columnCount }, (_, index) => ({ ...rect, x: rect.x + index * (width + gap), width }));
}

/** Divides `rect` into equal rows. */
export function splitIntoRows(rect, rowCount, gap = 0) {
    const height = (rect.height - gap * (rowCount - 1)) / rowCount;
    return Array.from({ length: rowCount }, (_, index) => ({ ...rect, y: rect.y + index * (height + gap), height }));
}
