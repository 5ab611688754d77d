import { extendBox } from './boxes';

function getArea({ left, top, right, bottom }) {
    return (right - left) * (bottom - top);
}

// A shape can join a line, as an emoji does, but it never sets a line's scale.
function isMainBox(box, otherBox) {
    return box.isShape === otherBox.isShape ? getArea(box) >= getArea(otherBox) : otherBox.isShape;
}

function mergeIfJoined(target, box, shouldJoin) {
    const mainBox = isMainBox(target, box) ? target : box;
    if (mainBox.isShape || !shouldJoin(mainBox, mainBox === box ? target : box)) {
        return false;
    }
    target.backgroundLevel = mainBox.backgroundLevel;
    target.maxGlyphHeight = Math.max(target.maxGlyphHeight, box.maxGlyphHeight);
    target.isShape = false;
    extendBox(target, box);
    return true;
}

// Sweeps from left to right. A box is compared only with the nearest box to its left in each row, so the time is linear.
function sweepBoxes(boxes, imageHeight, shouldJoin) {
    const nearestBoxesByRow = new Array(imageHeight).fill(null);
    const mergedBoxes = [];

    for (const box of boxes) {
        const reach = (box.bottom - box.top) >> 1;
        const neighbors = new Set(nearestBoxesByRow.slice(Math.max(0, box.top - reach), box.bottom + reach));
        const target = [...neighbors].find(neighbor => neighbor && mergeIfJoined(neighbor, box, shouldJoin)) ?? box;
        if (target === box) {
            mergedBoxes.push(box);
        }
        for (let y = target.top; y < target.bottom; y++) {
            const nearestBox = nearestBoxesByRow[y];
            if (!nearestBox || nearestBox.isShape || nearestBox.right < target.right) {
                nearestBoxesByRow[y] = target;
            }
        }
    }
    return mergedBoxes;
}

/** Merges neighbouring boxes, in place, until `shouldJoin(mainBox, otherBox)` holds for none. Returns those that remain. */
export function mergeBoxes(boxes, imageHeight, shouldJoin) {
    let remainingBoxes = [...boxes].sort((first, second) => first.left - second.left);
    let previousCount;
    do {
        previousCount = remainingBoxes.length;
        remainingBoxes = sweepBoxes(remainingBoxes, imageHeight, shouldJoin);
    } while (remainingBoxes.length < previousCount);
    return remainingBoxes;
}
