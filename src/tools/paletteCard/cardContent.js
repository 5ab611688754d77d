import { nameColors } from '~/color/names';
import { sortPaletteByLightness } from '~/color/palette';
import { findMostVividColor } from '~/color/tones';
import { formatDisplayDate } from '~/global/dates';

/** Returns the photo's colours as `{ hex, name }`, from lightest to darkest. */
export function listCardColors(photo) {
    return nameColors(sortPaletteByLightness(photo.palette).reverse());
}

/** Returns the title of an untitled card: the names of the photo's most vivid and most common colours. */
export function suggestTitle(photo, colors) {
    const vividHex = findMostVividColor(colors.map(color => color.hex));
    const commonHex = photo.palette.find(color => color.hex !== vividHex)?.hex;
    return colors
        .filter(({ hex }) => hex === vividHex || hex === commonHex)
        .map(color => color.name)
        .join(' & ');
}

/** Returns what every style prints: `{ photo, colors, title, caption }`. */
export function getCardContent(photo, params) {
    const colors = listCardColors(photo);
    return {
        photo,
        colors,
        title: params.title.trim() || suggestTitle(photo, colors),
        caption: photo.capturedOn ? formatDisplayDate(photo.capturedOn, 'd MMMM yyyy') : 'A colour study',
    };
}
