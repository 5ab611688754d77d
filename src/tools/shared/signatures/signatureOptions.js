import { msg } from '@lingui/core/macro';

import { FONT_FAMILIES } from '~/global/fonts';
import { FOIL_COLORS } from '~/graphics/materials/foil';
import { getPhotoLightness } from '~/graphics/photoColors';

import { getOption } from '../getOption';

export const SIZE_RANGE = { min: 0.1, max: 0.9 };

export const CORNER_PRESETS = [
    { id: 'bottomRight', title: msg`Bottom right`, position: { positionX: 0.98, positionY: 0.98 } },
    { id: 'bottomLeft', title: msg`Bottom left`, position: { positionX: 0.02, positionY: 0.98 } },
    { id: 'topRight', title: msg`Top right`, position: { positionX: 0.98, positionY: 0.02 } },
    { id: 'topLeft', title: msg`Top left`, position: { positionX: 0.02, positionY: 0.02 } },
];
export const POSITION_PRESETS = [
    ...CORNER_PRESETS,
    { id: 'center', title: msg`Centre`, position: { positionX: 0.5, positionY: 0.5 } },
];

export const SIGNATURE_FONTS = [
    { id: 'script', title: msg`Script`, fontFamily: FONT_FAMILIES.script },
    { id: 'pen', title: msg`Pen`, fontFamily: FONT_FAMILIES.handwriting },
    { id: 'italic', title: msg({ message: 'Italic', context: 'signature' }), fontFamily: FONT_FAMILIES.letterItalic },
    { id: 'serif', title: msg`Serif`, fontFamily: FONT_FAMILIES.heading },
];

export const INKS = [
    { id: 'white', title: msg`White`, color: '#FFFFFF', isLight: true },
    { id: 'black', title: msg`Black`, color: '#17151A', isLight: false },
    { id: 'gold', title: msg`Gold`, color: '#DDB55C', isLight: true, foilColors: FOIL_COLORS.gold },
    { id: 'blue', title: msg`Blue`, color: '#16348C', isLight: false },
    { id: 'red', title: msg`Red`, color: '#B01E1A', isLight: false },
    { id: 'rose', title: msg({ message: 'Rose', context: 'ink' }), color: '#FFC4CC', isLight: true },
    { id: 'green', title: msg`Green`, color: '#14523A', isLight: false },
];

const BRIGHT_PHOTO_LIGHTNESS = 0.68;

/** Returns the chosen one of INKS. */
export function getInk({ inkId }) {
    return getOption(INKS, inkId);
}

/** Returns black for a bright photo and white for any other. */
export function selectDefaultInkId(photo) {
    return getPhotoLightness([photo]) > BRIGHT_PHOTO_LIGHTNESS ? 'black' : 'white';
}
