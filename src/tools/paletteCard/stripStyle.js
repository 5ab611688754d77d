import { msg } from '@lingui/core/macro';

import { createRect } from '~/graphics/geometry';
import { drawPhoto } from '~/graphics/photoPlacement';
import { createColumnAfter, createRowBelow, splitIntoColumns, splitIntoRows } from '~/graphics/rectLayout';
import { drawHairline } from '~/graphics/typography/hairline';
import { drawText } from '~/graphics/typography/text';
import { clampAspectRatio } from '~/tools/shared/aspectRatio';
import {
    CONTENT_WIDTH_PX,
    createTopRow,
    FRAME_ASPECT_RATIO_RANGE,
    getCardSize,
    GUTTER_PX,
} from '~/tools/shared/colorCards/cardLayout';
import { CARD_COLORS, drawCardStock, drawSwatch } from '~/tools/shared/colorCards/cardStock';
import { COLOR_LABEL_HEIGHT_PX, drawCaption, drawColorLabel, TEXT_STYLES } from '~/tools/shared/colorCards/cardText';

const STRIP_THICKNESS_PX = 340;
const LABEL_GAP_PX = 40;
const SIDE_LABEL_WIDTH_PX = 370;
const PORTRAIT_HEIGHT_PX = 1980;
const FOOTER_GAP_PX = 90;
const FOOTER_HEIGHT_PX = 210;
const CAPTION_WIDTH_PX = 600;
// Lifts the caption onto the title's baseline.
const CAPTION_LIFT_PX = 14;

function getLandscapeLayout(aspectRatio, colorCount) {
    const photoRect = createTopRow(CONTENT_WIDTH_PX / aspectRatio);
    const stripRect = createRowBelow(photoRect, STRIP_THICKNESS_PX, GUTTER_PX);
    const labelsRect = createRowBelow(stripRect, COLOR_LABEL_HEIGHT_PX, LABEL_GAP_PX);
    return {
        photoRect,
        swatchRects: splitIntoColumns(stripRect, colorCount, GUTTER_PX),
        labelRects: splitIntoColumns(labelsRect, colorCount, GUTTER_PX),
        footerRect: createRowBelow(labelsRect, FOOTER_HEIGHT_PX, FOOTER_GAP_PX),
    };
}

function getPortraitLayout(aspectRatio, colorCount) {
    const photoRect = { ...createTopRow(PORTRAIT_HEIGHT_PX), width: Math.round(PORTRAIT_HEIGHT_PX * aspectRatio) };
    const stripRect = createColumnAfter(photoRect, STRIP_THICKNESS_PX, GUTTER_PX);
    const labelsRect = createColumnAfter(stripRect, SIDE_LABEL_WIDTH_PX, LABEL_GAP_PX);
    const contentWidth = labelsRect.x + labelsRect.width - photoRect.x;
    return {
        photoRect,
        swatchRects: splitIntoRows(stripRect, colorCount, GUTTER_PX),
        labelRects: splitIntoRows(labelsRect, colorCount, GUTTER_PX),
        footerRect: { ...createRowBelow(photoRect, FOOTER_HEIGHT_PX, FOOTER_GAP_PX), width: contentWidth },
    };
}

function getLayout(photo, colorCount) {
    const aspectRatio = clampAspectRatio(photo, FRAME_ASPECT_RATIO_RANGE);
    const layout =
        aspectRatio < 1 ? getPortraitLayout(aspectRatio, colorCount) : getLandscapeLayout(aspectRatio, colorCount);
    return { ...layout, size: getCardSize(layout.footerRect) };
}

function drawFooter(canvas, footerRect, { title, caption }) {
    const titleRect = { ...footerRect, width: footerRect.width - CAPTION_WIDTH_PX };
    const captionRect = { ...footerRect, height: footerRect.height - CAPTION_LIFT_PX };
    drawHairline(canvas, footerRect, { color: CARD_COLORS.rule });
    drawText(canvas, title, titleRect, { ...TEXT_STYLES.title, align: 'left', verticalAlign: 'bottom' });
    drawCaption(canvas, caption, captionRect, { align: 'right', verticalAlign: 'bottom' });
}

function drawCard(canvas, { size, photoRect, swatchRects, labelRects, footerRect }, content) {
    drawCardStock(canvas, createRect(size));
    drawPhoto(canvas, content.photo, photoRect);
    content.colors.forEach((color, index) => {
        drawSwatch(canvas, swatchRects[index], color.hex);
        drawColorLabel(canvas, color, labelRects[index]);
    });
    drawFooter(canvas, footerRect, content);
}

/** A gallery print with a strip of colours along the photo's long edge. */
export const STRIP_STYLE = { id: 'strip', title: msg`Strip`, isPro: false, getLayout, drawCard };
