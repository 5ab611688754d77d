import { msg } from '@lingui/core/macro';

import { createHarmony } from '~/color/harmonies';
import { nameColors } from '~/color/names';
import { sortPaletteByLightness } from '~/color/palette';
import { findMostVividColor } from '~/color/tones';
import { getI18n } from '~/global/locale';
import { translateColorNames } from '~/tools/shared/colorCards/translateColorNames';

const DEFAULT_HEXES = ['#C0432F', '#E0A93B', '#5B8C5A', '#2F7F9E', '#7B5AA6'];
const HARMONIES = [
    { id: 'complementary', title: msg`Complementary`, description: msg`Opposite on the wheel` },
    { id: 'analogous', title: msg`Analogous`, description: msg`Its nearest neighbours` },
    { id: 'triadic', title: msg`Triadic`, description: msg`Three, evenly spaced` },
];

/** Returns the suggested base colours: the photo's palette, or a default set without a photo. */
export function listSuggestedHexes(palette) {
    return palette ? sortPaletteByLightness(palette) : DEFAULT_HEXES;
}

/** Returns the most vivid suggestion. */
export function getDefaultHex(photos) {
    return findMostVividColor(listSuggestedHexes(photos[0]?.palette));
}

/** Returns the base colour. A stored creation can have a `pickedHex` of null. */
export function getBaseHex({ photos, params }) {
    return params.pickedHex ?? getDefaultHex(photos);
}

/** Returns the distinct colours of all three sets as `{ hex, name }`, the base colour first. */
export function listRelatedColors(baseHex) {
    return nameColors([...new Set(HARMONIES.flatMap(({ id }) => createHarmony(baseHex, id)))]);
}

/** Returns the named `baseColor` and its three `harmonies`, each `{ title, description, colors }`. */
export function getHarmonySets(baseHex, locale) {
    const i18n = getI18n(locale);
    const relatedColors = translateColorNames(listRelatedColors(baseHex), locale);
    const harmonies = HARMONIES.map(harmony => ({
        title: i18n._(harmony.title),
        description: i18n._(harmony.description),
        colors: createHarmony(baseHex, harmony.id).map(hex => relatedColors.find(color => color.hex === hex)),
    }));
    return { baseColor: relatedColors[0], harmonies };
}
