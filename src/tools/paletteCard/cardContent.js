import { msg } from '@lingui/core/macro';

import { nameColors } from '~/color/names';
import { sortPaletteByLightness } from '~/color/palette';
import { findMostVividColor } from '~/color/tones';
import { DATE_FORMATS, formatDate } from '~/global/dates';
import { getI18n } from '~/global/locale';
import { translateColorNames } from '~/tools/shared/colorCards/translateColorNames';

/** Returns the palette of the cropped photo, which is derived, or else that of the whole photo. */
export function getCardPalette(photo, params) {
    return params.palette ?? photo.palette;
}

/** Returns the colours that the user picked, by swatch index. Those of a replaced photo do not apply. */
export function getPickedHexes(photo, { pickedColors }) {
    return pickedColors?.fileName === photo.fileName ? pickedColors.hexesByIndex : {};
}

/** Returns the swatches as `{ hex, name, rank }`, from lightest to darkest. A picked colour keeps its swatch's position. */
export function listCardColors(photo, params) {
    const palette = getCardPalette(photo, params);
    const extractedHexes = sortPaletteByLightness(palette).reverse();
    const pickedHexes = getPickedHexes(photo, params);
    const namedColors = nameColors(extractedHexes.map((hex, index) => pickedHexes[index] ?? hex));
    return translateColorNames(namedColors, params.locale).map((color, index) => ({
        ...color,
        rank: palette.findIndex(({ hex }) => hex === extractedHexes[index]),
    }));
}

/** Returns the title of an untitled card: the names of the photo's most vivid and most common colours. */
export function suggestTitle(colors, locale) {
    const vividHex = findMostVividColor(colors.map(color => color.hex));
    const commonHex = [...colors]
        .sort((first, second) => first.rank - second.rank)
        .find(color => color.hex !== vividHex)?.hex;
    const [firstName, secondName] = colors
        .filter(({ hex }) => hex === vividHex || hex === commonHex)
        .map(color => color.name);
    return secondName ? getI18n(locale)._(msg`${firstName} & ${secondName}`) : firstName;
}

/** Returns what every style prints: `{ photo, colors, title, caption }`. */
export function getCardContent(photo, params) {
    const { locale } = params;
    const colors = listCardColors(photo, params);
    return {
        photo,
        colors,
        title: params.title.trim() || suggestTitle(colors, locale),
        caption: photo.capturedOn
            ? formatDate(locale, photo.capturedOn, DATE_FORMATS.long)
            : getI18n(locale)._(msg`A colour study`),
    };
}
