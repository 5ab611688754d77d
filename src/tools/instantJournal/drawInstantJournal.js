import { createRectTransform, mapRect } from '~/graphics/affineTransform';
import { drawScaled } from '~/graphics/canvasState';
import { createRect } from '~/graphics/geometry';
import { fillAroundRects, getOccludedRect } from '~/graphics/occlusion';
import { createPaint } from '~/graphics/paint';
import { getOption } from '~/tools/shared/getOption';
import { getShownDate } from '~/tools/shared/prints/printDate';

import { BACKDROPS, NO_BACKDROP, STYLE_BACKDROP_ID } from './backdrops';
import { FILM_STYLE } from './filmStyle';
import { CLASSIC_STYLE, SQUARE_STYLE, WIDE_STYLE } from './linenStyles';
import { arrangeScene } from './sceneLayout';
import { TAPED_STYLE } from './tapedStyle';

export const JOURNAL_STYLES = [CLASSIC_STYLE, SQUARE_STYLE, WIDE_STYLE, TAPED_STYLE, FILM_STYLE];

/** Returns the result of arrangeScene, whose rectangles are not yet turned by its `tiltDegrees`. */
export function getJournalLayout({ photos, params }) {
    return arrangeScene(getOption(JOURNAL_STYLES, params.styleId).getLayout(photos[0]), params);
}

/** Returns the frame in which the photo is cropped. */
export function getJournalPhotoFrame(context) {
    const { photoRect, scale, tiltDegrees } = getJournalLayout(context);
    const rect = mapRect(createRectTransform(createRect({ width: scale, height: scale })), photoRect);
    return { photoIndex: 0, rect, rotationDegrees: tiltDegrees };
}

/** Returns the backdrop that the parameters select. */
export function getBackdrop({ backdropId, styleId, tintHex }) {
    return backdropId === STYLE_BACKDROP_ID
        ? getOption(JOURNAL_STYLES, styleId).getBackdrop(tintHex)
        : getOption(BACKDROPS, backdropId);
}

function drawBackdrop(canvas, { sceneSize, photoRect, tiltDegrees }, { color, createSurfaceShader }) {
    const paint = createPaint({ color, shader: createSurfaceShader?.(sceneSize, color) });
    fillAroundRects(canvas, sceneSize, [getOccludedRect(photoRect, { tiltDegrees })], paint);
}

/** Draws the photo as a captioned print or film strip on its backdrop. */
export function drawInstantJournal(canvas, { photos, params }) {
    const layout = getJournalLayout({ photos, params });
    const backdrop = getBackdrop(params);
    const { styleId, caption, tintHex, locale } = params;
    const content = {
        photo: photos[0],
        caption: caption.trim(),
        date: getShownDate(params),
        locale,
        tintHex,
        backdropColor: backdrop.color,
    };

    drawScaled(canvas, layout.sceneSize, createRect(layout.outputSize), () => {
        if (backdrop !== NO_BACKDROP) {
            drawBackdrop(canvas, layout, backdrop);
        }
        getOption(JOURNAL_STYLES, styleId).drawPrint(canvas, layout, content);
    });
}
