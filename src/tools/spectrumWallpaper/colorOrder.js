import { findNearestIndex } from '~/color/clustering';
import { convertToDin99 } from '~/color/colorSpaces';
import { sortPaletteByLightness } from '~/color/palette';

// Runs from the darkest colour to the lightest through nearest neighbours, because a blend of distant colours is dull.
function listColorsInDefaultOrder(photo) {
    const unusedColors = sortPaletteByLightness(photo.palette).map(hex => ({ hex, ...convertToDin99(hex) }));
    const orderedColors = [unusedColors.shift()];
    while (unusedColors.length > 1) {
        const nearestIndex = findNearestIndex(orderedColors.at(-1), unusedColors.slice(0, -1));
        orderedColors.push(...unusedColors.splice(nearestIndex, 1));
    }
    return [...orderedColors, ...unusedColors].map(color => color.hex);
}

/** Returns the photo's colours from top to bottom. `colorOrder` holds indices, so it also applies to a replaced photo. */
export function listWallpaperColors({ photos, params }) {
    const hexes = listColorsInDefaultOrder(photos[0]);
    const orderedHexes = params.colorOrder.flatMap(index => hexes[index] ?? []);
    return [...new Set([...orderedHexes, ...hexes])];
}

/** Returns the `colorOrder` that arranges the colours of `photo` as `orderedHexes`. */
export function getColorOrder(photo, orderedHexes) {
    const hexes = listColorsInDefaultOrder(photo);
    return orderedHexes.map(hex => hexes.indexOf(hex));
}
