import { msg } from '@lingui/core/macro';

import { findMostVividColor, getLightness, setLightness } from '~/color/tones';
import { drawClipped } from '~/graphics/canvasState';
import { createRect, insetRect } from '~/graphics/geometry';
import { createPaint } from '~/graphics/paint';
import { createPath } from '~/graphics/paths';
import { drawPhoto } from '~/graphics/photoPlacement';
import { createRowBelow, splitIntoRows } from '~/graphics/rectLayout';
import { drawText } from '~/graphics/typography/text';
import { clampAspectRatio } from '~/tools/shared/aspectRatio';
import { drawCardStock, drawSwatch, getTextColor } from '~/tools/shared/colorCards/cardStock';
import { drawCaption, formatColorValues, TEXT_STYLES } from '~/tools/shared/colorCards/cardText';

const POSTER_SIZE = { width: 2400, height: 3600 };
const ARCH_RECT = { x: 250, y: 230, width: 1900, height: 2690 };
const TITLE_RECT = { x: 200, y: 3060, width: 2000, height: 250 };
const CAPTION_RECT = { x: 200, y: 3330, width: 2000, height: 60 };
const PHOTO_ASPECT_RATIO_RANGE = { min: 1, max: 1.2 };
const BAND_PADDING_PX = 70;
const BAND_NAME_SIZE_PX = 78;
const KEYLINE_OFFSET_PX = 34;
const KEYLINE_WIDTH_PX = 4;
const KEYLINE_LIGHTNESS = 0.8;
const MAX_KEYLINE_CHROMA = 0.07;
const BACKGROUND_LIGHTNESSES = { deep: 0.2, soft: 0.33 };
const MAX_BACKGROUND_CHROMA = 0.045;

function getLayout(photo, colorCount) {
    const photoHeight = Math.round(ARCH_RECT.width / clampAspectRatio(photo, PHOTO_ASPECT_RATIO_RANGE));
    const photoRect = { ...ARCH_RECT, height: photoHeight, isRound: true };
    const bandRects = splitIntoRows(createRowBelow(photoRect, ARCH_RECT.height - photoRect.height), colorCount);
    return { size: POSTER_SIZE, photoRect, bandRects };
}

function createArchPath({ x, y, width, height }) {
    return createPath(builder =>
        builder
            .moveTo(x, y + height)
            .arcToOval({ x, y, width, height: width }, 180, 180, false)
            .lineTo(x + width, y + height)
            .close(),
    );
}

// The background takes the lightness that is farther from the darkest band, so that the band stays visible.
function getBackgroundColor(darkestHex) {
    const { deep, soft } = BACKGROUND_LIGHTNESSES;
    return setLightness(darkestHex, getLightness(darkestHex) > (deep + soft) / 2 ? deep : soft, MAX_BACKGROUND_CHROMA);
}

function drawBand(canvas, bandRect, { hex, name }) {
    const textRect = insetRect(bandRect, BAND_PADDING_PX, 0);
    const color = getTextColor(hex);
    // The overlap hides the anti-aliased seam between bands.
    drawSwatch(canvas, insetRect(bandRect, -KEYLINE_WIDTH_PX), hex);
    drawText(canvas, name, textRect, { ...TEXT_STYLES.title, fontSize: BAND_NAME_SIZE_PX, color });
    drawText(canvas, formatColorValues(hex), textRect, { ...TEXT_STYLES.values, align: 'right', color });
}

function drawCard(canvas, { size, photoRect, bandRects }, { photo, colors, title, caption }) {
    const hexes = colors.map(color => color.hex);
    const backgroundColor = getBackgroundColor(hexes.at(-1));
    const keylineColor = setLightness(findMostVividColor(hexes), KEYLINE_LIGHTNESS, MAX_KEYLINE_CHROMA);

    drawCardStock(canvas, createRect(size), backgroundColor);
    drawClipped(canvas, createArchPath(ARCH_RECT), () => {
        drawPhoto(canvas, photo, photoRect);
        colors.forEach((color, index) => drawBand(canvas, bandRects[index], color));
    });
    canvas.drawPath(
        createArchPath(insetRect(ARCH_RECT, -KEYLINE_OFFSET_PX)),
        createPaint({ color: keylineColor, strokeWidth: KEYLINE_WIDTH_PX }),
    );
    drawText(canvas, title, TITLE_RECT, { ...TEXT_STYLES.display, align: 'center', color: getTextColor(backgroundColor) });
    drawCaption(canvas, caption, CAPTION_RECT, { align: 'center', color: keylineColor });
}

/** A dark 2:3 poster with an arched window, in which the photo rests on bands of its colours. */
export const POSTER_STYLE = { id: 'poster', title: msg`Poster`, isPro: true, getLayout, drawCard };
