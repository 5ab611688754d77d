/** Returns "1 letter" or "3 letters" for a `noun` with a regular plural. */
export function formatCount(count, noun) {
    return count === 1 ? `1 ${noun}` : `${count} ${noun}s`;
}
