// A box is `{ left, top, right, bottom }` in pixels, with `right` and `bottom` exclusive. A negative gap is an overlap.

export const getWidth = box => box.right - box.left;
export const getHeight = box => box.bottom - box.top;
export const getGapX = (first, second) => Math.max(first.left, second.left) - Math.min(first.right, second.right);
export const getGapY = (first, second) => Math.max(first.top, second.top) - Math.min(first.bottom, second.bottom);

/** Returns whether `innerBox` lies wholly within `box`. */
export function containsBox(box, innerBox) {
    return (
        innerBox.left >= box.left && innerBox.right <= box.right && innerBox.top >= box.top && innerBox.bottom <= box.bottom
    );
}

/** Grows `box` to hold `otherBox`. */
export function extendBox(box, otherBox) {
    box.left = Math.min(box.left, otherBox.left);
    box.top = Math.min(box.top, otherBox.top);
    box.right = Math.max(box.right, otherBox.right);
    box.bottom = Math.max(box.bottom, otherBox.bottom);
}
