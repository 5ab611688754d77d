import { createColumnAfter, createRowBelow } from '~/graphics/rectLayout';
import { clampAspectRatio, isLandscapePhoto } from '~/tools/shared/aspectRatio';
import {
    CONTENT_WIDTH_PX,
    createTopRow,
    FRAME_ASPECT_RATIO_RANGE,
    getCardSize,
    GUTTER_PX,
} from '~/tools/shared/colorCards/cardLayout';

const LARGE_SWATCH_HEIGHT_PX = 960;
const TONE_SCALE_HEIGHT_PX = 240;
const SMALL_SWATCH_HEIGHT_PX = 350;
const MAX_SIDE_PHOTO_SIZE = { width: 1300, height: 1560 };
const HARMONIES_GAP_PX = 130;
const HARMONIES_HEIGHT_PX = 1370;

function getHeaderLayout(photo) {
    if (!photo) {
        const baseRect = createTopRow(LARGE_SWATCH_HEIGHT_PX);
        return { baseRect, toneScaleRect: createRowBelow(baseRect, TONE_SCALE_HEIGHT_PX, GUTTER_PX) };
    }
    const aspectRatio = clampAspectRatio(photo, FRAME_ASPECT_RATIO_RANGE);
    if (isLandscapePhoto(photo)) {
        const photoRect = createTopRow(CONTENT_WIDTH_PX / aspectRatio);
        return { photoRect, baseRect: createRowBelow(photoRect, SMALL_SWATCH_HEIGHT_PX, GUTTER_PX) };
    }
    const width = Math.min(MAX_SIDE_PHOTO_SIZE.width, Math.round(MAX_SIDE_PHOTO_SIZE.height * aspectRatio));
    const photoRect = { ...createTopRow(width / aspectRatio), width };
    return { photoRect, baseRect: createColumnAfter(photoRect, CONTENT_WIDTH_PX - width - GUTTER_PX, GUTTER_PX) };
}

/** Returns the card's `size`, `baseRect`, `harmoniesRect` and either `photoRect` or, without a photo, `toneScaleRect`. */
export function getRelationshipLayout({ photos }) {
    const header = getHeaderLayout(photos[0]);
    const { y } = createRowBelow(header.toneScaleRect ?? header.baseRect, HARMONIES_HEIGHT_PX, HARMONIES_GAP_PX);
    const harmoniesRect = { ...createTopRow(HARMONIES_HEIGHT_PX), y };
    return { ...header, harmoniesRect, size: getCardSize(harmoniesRect) };
}
