import { sortPaletteByLightness } from '~/color/palette';

import { getCardContent } from './cardContent';
import { posterStyle } from './posterStyle';
import { stripStyle } from './stripStyle';
import { swatchesStyle } from './swatchesStyle';

const STYLES_BY_ID = { strip: stripStyle, swatches: swatchesStyle, poster: posterStyle };

/** Returns the layout of the chosen style. Every style's layout has a `size` and a `photoRect`. */
export function getPaletteCardLayout({ photos: [photo], params }) {
    return STYLES_BY_ID[params.styleId].getLayout(photo, sortPaletteByLightness(photo.palette).length);
}

/** Draws the photo with its named colours. */
export function drawPaletteCard(canvas, { photos, params }) {
    STYLES_BY_ID[params.styleId].drawCard(
        canvas,
        getPaletteCardLayout({ photos, params }),
        getCardContent(photos[0], params),
    );
}
