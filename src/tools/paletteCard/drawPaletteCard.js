import { sortPaletteByLightness } from '~/color/palette';
import { getOption } from '~/tools/shared/getOption';

import { getCardContent, getCardPalette } from './cardContent';
import { POSTER_STYLE } from './posterStyle';
import { STRIP_STYLE } from './stripStyle';
import { SWATCHES_STYLE } from './swatchesStyle';

export const PALETTE_CARD_STYLES = [STRIP_STYLE, SWATCHES_STYLE, POSTER_STYLE];

/** Returns the layout of the chosen style. Every style's layout has a `size` and a `photoRect`. */
export function getPaletteCardLayout({ photos: [photo], params }) {
    const colorCount = sortPaletteByLightness(getCardPalette(photo, params)).length;
    return getOption(PALETTE_CARD_STYLES, params.styleId).getLayout(photo, colorCount);
}

/** Draws the photo with its named colours. */
export function drawPaletteCard(canvas, { photos, params }) {
    const style = getOption(PALETTE_CARD_STYLES, params.styleId);
    style.drawCard(canvas, getPaletteCardLayout({ photos, params }), getCardContent(photos[0], params));
}
