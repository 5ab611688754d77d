import { createRowBelow } from '~/graphics/rectLayout';
import { clampAspectRatio } from '~/tools/shared/aspectRatio';
import { CONTENT_WIDTH_PX, createTopRow, getCardSize, GUTTER_PX } from '~/tools/shared/colorCards/cardLayout';
import { COLOR_LABEL_HEIGHT_PX } from '~/tools/shared/colorCards/cardText';

const PHOTO_ASPECT_RATIO_RANGE = { min: 0.85, max: 1.7 };
const SECTION_GAP_PX = 100;
const CAPTION_HEIGHT_PX = 60;
const TITLE_HEIGHT_PX = 230;
const NOTE_HEIGHT_PX = 80;
const SWATCH_HEIGHT_PX = 300;
export const MEDALLION = { diameter: 620, rightMargin: 70, overlap: 240, borderWidth: 22 };

/** Returns the card's `size` and the rectangles of its parts. The picture is the photo, or without one the scene. */
export function getSolarTermLayout({ photos: [photo] }) {
    const pictureRect = createTopRow(CONTENT_WIDTH_PX / (photo ? clampAspectRatio(photo, PHOTO_ASPECT_RATIO_RANGE) : 1));
    const textWidth = CONTENT_WIDTH_PX - (photo ? MEDALLION.diameter + 2 * MEDALLION.rightMargin : 0);
    const datesRect = { ...createRowBelow(pictureRect, CAPTION_HEIGHT_PX, SECTION_GAP_PX), width: textWidth };
    const titleRect = createRowBelow(datesRect, TITLE_HEIGHT_PX);
    const noteRect = createRowBelow(titleRect, NOTE_HEIGHT_PX);
    const swatchesRect = { ...createRowBelow(noteRect, SWATCH_HEIGHT_PX, SECTION_GAP_PX), width: CONTENT_WIDTH_PX };
    const labelsRect = createRowBelow(swatchesRect, COLOR_LABEL_HEIGHT_PX, GUTTER_PX);
    return { size: getCardSize(labelsRect), pictureRect, datesRect, titleRect, noteRect, swatchesRect, labelsRect };
}
