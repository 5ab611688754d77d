const UINT32_RANGE = 2 ** 32;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const MULBERRY_INCREMENT = 0x6d2b79f5;

function hashText(text) {
    return [...text].reduce((hash, character) => Math.imul(hash ^ character.codePointAt(0), FNV_PRIME), FNV_OFFSET_BASIS);
}

/** Creates a Mulberry32 generator of numbers in [0, 1). The same `seed`, a number or a string, gives the same sequence. */
export function createRandom(seed) {
    let state = hashText(String(seed));
    return () => {
        state = (state + MULBERRY_INCREMENT) | 0;
        let mixed = Math.imul(state ^ (state >>> 15), state | 1);
        mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
        return ((mixed ^ (mixed >>> 14)) >>> 0) / UINT32_RANGE;
    };
}
