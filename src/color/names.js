import { getSquaredDistance } from './clustering';
import { NAMED_COLORS } from './colorNames';
import { convertToDin99, createCiede2000Metric } from './colorSpaces';
import { findMaximum } from './findMaximum';

// CIEDE2000 judges hue best but is slow, so it ranks only the names that are nearest in DIN99o.
const CANDIDATE_COUNT = 12;

const getColorDifference = createCiede2000Metric();
let namedColors;

// Converted on first use, which keeps the work out of app launch.
function getNamedColors() {
    namedColors ??= NAMED_COLORS.map(({ name, hex }) => ({ name, hex, ...convertToDin99(hex) }));
    return namedColors;
}

function findNearestName(hex, excludedNames) {
    const color = convertToDin99(hex);
    const candidates = getNamedColors()
        .filter(namedColor => !excludedNames.includes(namedColor.name))
        .map(namedColor => ({ namedColor, distance: getSquaredDistance(color, namedColor) }))
        .sort((first, second) => first.distance - second.distance)
        .slice(0, CANDIDATE_COUNT)
        .map(({ namedColor }) => namedColor);
    return findMaximum(candidates, candidate => -getColorDifference(hex, candidate.hex)).name;
}

/** Returns `{ hex, name }` for each colour: the message of the nearest name that no different, earlier colour has taken. */
export function nameColors(hexes) {
    const nameByHex = new Map();
    for (const hex of new Set(hexes)) {
        nameByHex.set(hex, findNearestName(hex, [...nameByHex.values()]));
    }
    return hexes.map(hex => ({ hex, name: nameByHex.get(hex) }));
}
