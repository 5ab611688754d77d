/** Returns the first item with the highest `getScore(item, index)`, or undefined when `items` is empty. */
export function findMaximum(items, getScore) {
    const scores = items.map(getScore);
    return items[scores.indexOf(Math.max(...scores))];
}
