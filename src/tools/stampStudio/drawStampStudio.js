import { msg } from '@lingui/core/macro';

import { getI18n } from '~/global/locale';
import { drawBlurredPath, getCachedShader } from '~/graphics/cachedLayers';
import { drawClipped } from '~/graphics/canvasState';
import { createRect } from '~/graphics/geometry';
import { createPaperShader } from '~/graphics/materials/paper';
import { fillAroundRects } from '~/graphics/occlusion';
import { createPaint } from '~/graphics/paint';
import { getSubjectRect } from '~/graphics/photoTransform';
import { getOption } from '~/tools/shared/getOption';

import { CLASSIC_STYLE } from './classicStyle';
import { ENGRAVED_STYLE } from './engravedStyle';
import { findClearPostmarkPosition } from './postmark';
import { createStampOutline, getStampShape } from './stampShapes';

export const STAMP_STYLES = [CLASSIC_STYLE, ENGRAVED_STYLE];

// Without a darker rim, the teeth would disappear on a white background.
const RIM_PAINT_OPTIONS = { color: '#6B5B40', opacity: 0.35, strokeWidth: 7, blurSigma: 3 };

/** Returns the photo's frame in output pixels. */
export function getStampPhotoFrame({ params }) {
    return { photoIndex: 0, rect: getOption(STAMP_STYLES, params.styleId).getPhotoRect(getStampShape(params)) };
}

/** Returns the postmark's `{ postmarkX, postmarkY }`. Until the user moves it, it avoids the photo's subject. */
export function getPostmarkPosition({ photos, params }) {
    const subjectRect = getSubjectRect(photos[0], getStampPhotoFrame({ params }).rect);
    const { postmarkX, postmarkY } = findClearPostmarkPosition(getStampShape(params), subjectRect);
    return { postmarkX: params.postmarkX ?? postmarkX, postmarkY: params.postmarkY ?? postmarkY };
}

function getPrintedTexts({ inscription, denomination, locale }) {
    return {
        inscription: inscription.trim().toUpperCase() || getI18n(locale)._(msg`POSTAGE`),
        denomination: denomination.trim(),
    };
}

function drawStampPaper(canvas, { paperColor, listOccludedRects }, shape) {
    const paper = createPaperShader({ color: paperColor, grainSize: 4 });
    const shader = getCachedShader(['stampPaper', paperColor], createRect(shape), paper);
    fillAroundRects(canvas, shape, listOccludedRects(shape), createPaint({ shader }));
}

/** Draws the stamp. Its perforations stay transparent, and the postmark ends at its edge. */
export function drawStampStudio(canvas, { photos, params }) {
    const style = getOption(STAMP_STYLES, params.styleId);
    const shape = getStampShape(params);
    const outline = createStampOutline(shape, params.perforationSize);

    drawClipped(canvas, outline, () => drawStampPaper(canvas, style, shape));
    style.drawDesign(canvas, { photo: photos[0], shape, texts: getPrintedTexts(params), inkId: params.inkId });
    drawClipped(canvas, outline, () => {
        drawBlurredPath(canvas, outline, [RIM_PAINT_OPTIONS]);
        if (params.hasPostmark) {
            style.drawCancellation(canvas, { ...params, ...getPostmarkPosition({ photos, params }) }, shape);
        }
    });
}
