import { msg } from '@lingui/core/macro';

import { setLightness } from '~/color/tones';
import { drawRotated } from '~/graphics/canvasState';
import { createRect, fitRect, getRectCenter, insetRect } from '~/graphics/geometry';
import { createDeckledPath } from '~/graphics/materials/deckledEdge';
import { drawPaper } from '~/graphics/materials/paper';
import { drawShadow } from '~/graphics/materials/shadows';
import { createRectPath } from '~/graphics/paths';
import { drawPhoto } from '~/graphics/photoPlacement';
import { createRowBelow, splitIntoColumns } from '~/graphics/rectLayout';
import { drawText } from '~/graphics/typography/text';
import { clampAspectRatio } from '~/tools/shared/aspectRatio';
import { createTopRow, FRAME_ASPECT_RATIO_RANGE, getCardSize } from '~/tools/shared/colorCards/cardLayout';
import { CARD_COLORS, drawCardStock, drawSwatch } from '~/tools/shared/colorCards/cardStock';
import { drawCaption, drawColorLabel, TEXT_STYLES } from '~/tools/shared/colorCards/cardText';

const CAPTION_HEIGHT_PX = 60;
const TITLE_HEIGHT_PX = 190;
const PHOTO_GAP_PX = 140;
const MAX_PHOTO_EDGE_PX = 1860;
const PRINT_BORDER_PX = 56;
const DECKLE_DEPTH_PX = 12;
const PRINT_ELEVATION_PX = 16;
const CHIP_SIZE = { width: 396, height: 640 };
const CHIP_GAP_PX = 30;
const CHIP_OVERLAP_PX = 40;
const CHIP_BORDER_PX = 14;
const CHIP_LABEL_HEIGHT_PX = 240;
const CHIP_PADDING_PX = 26;
const CHIP_ELEVATION_PX = 20;
const CHIP_TILTS_DEGREES = [-2.2, 1.2, -0.7, 1.6, -1.2];
const BACKGROUND_LIGHTNESS = 0.87;
const MAX_BACKGROUND_CHROMA = 0.022;

function getLayout(photo, colorCount) {
    const aspectRatio = clampAspectRatio(photo, FRAME_ASPECT_RATIO_RANGE);
    const captionRect = createTopRow(CAPTION_HEIGHT_PX);
    const titleRect = createRowBelow(captionRect, TITLE_HEIGHT_PX);
    const photoRow = createRowBelow(titleRect, Math.round(MAX_PHOTO_EDGE_PX / Math.max(1, aspectRatio)), PHOTO_GAP_PX);
    const chipRow = createRowBelow(photoRow, CHIP_SIZE.height, -CHIP_OVERLAP_PX);
    const chipsWidth = colorCount * (CHIP_SIZE.width + CHIP_GAP_PX) - CHIP_GAP_PX;
    return {
        size: getCardSize(chipRow),
        captionRect,
        titleRect,
        photoRect: fitRect({ width: aspectRatio, height: 1 }, photoRow),
        chipRects: splitIntoColumns(insetRect(chipRow, (chipRow.width - chipsWidth) / 2, 0), colorCount, CHIP_GAP_PX),
    };
}

function drawPrint(canvas, photoRect, photo) {
    const outline = createDeckledPath(insetRect(photoRect, -PRINT_BORDER_PX), { depth: DECKLE_DEPTH_PX });
    drawShadow(canvas, outline, { elevation: PRINT_ELEVATION_PX });
    drawPaper(canvas, outline, { color: CARD_COLORS.paper });
    drawPhoto(canvas, photo, photoRect);
}

function drawChip(canvas, chipRect, color) {
    const swatchRect = { ...chipRect, height: chipRect.height - CHIP_LABEL_HEIGHT_PX };
    drawShadow(canvas, createRectPath(chipRect), { elevation: CHIP_ELEVATION_PX });
    drawCardStock(canvas, chipRect);
    drawSwatch(canvas, insetRect(swatchRect, CHIP_BORDER_PX), color.hex);
    drawColorLabel(canvas, color, insetRect(createRowBelow(swatchRect, CHIP_LABEL_HEIGHT_PX), CHIP_PADDING_PX));
}

function drawCard(canvas, { size, captionRect, titleRect, photoRect, chipRects }, content) {
    const darkestHex = content.colors.at(-1).hex;
    drawCardStock(canvas, createRect(size), setLightness(darkestHex, BACKGROUND_LIGHTNESS, MAX_BACKGROUND_CHROMA));
    drawCaption(canvas, content.caption, captionRect, { align: 'center', color: CARD_COLORS.ink });
    drawText(canvas, content.title, titleRect, { ...TEXT_STYLES.title, align: 'center' });
    drawPrint(canvas, photoRect, content.photo);
    chipRects.forEach((chipRect, index) => {
        drawRotated(canvas, CHIP_TILTS_DEGREES[index], getRectCenter(chipRect), () =>
            drawChip(canvas, chipRect, content.colors[index]),
        );
    });
}

/** Paint chips laid over a deckle-edged print. */
export const SWATCHES_STYLE = { id: 'swatches', title: msg`Swatches`, isPro: false, getLayout, drawCard };
