import {
    CONTENT_WIDTH_PX,
    createColumnAfter,
    createRowBelow,
    createTopRow,
    getCardSize,
    getFrameAspectRatio,
} from '../colorCards/cardLayout';

const GUTTER_PX = 20;
const LARGE_SWATCH_HEIGHT_PX = 1200;
const SMALL_SWATCH_HEIGHT_PX = 350;
const MIN_STACKED_ASPECT_RATIO = 1.2;
const MAX_SIDE_PHOTO_SIZE = { width: 1300, height: 1560 };
const HARMONIES_GAP_PX = 130;
const HARMONIES_HEIGHT_PX = 1370;

function getHeaderLayout(photo) {
    if (!photo) {
        return { baseRect: createTopRow(LARGE_SWATCH_HEIGHT_PX) };
    }
    const aspectRatio = getFrameAspectRatio(photo);
    if (aspectRatio >= MIN_STACKED_ASPECT_RATIO) {
        const photoRect = createTopRow(CONTENT_WIDTH_PX / aspectRatio);
        return { photoRect, baseRect: createRowBelow(photoRect, SMALL_SWATCH_HEIGHT_PX, GUTTER_PX) };
    }
    const width = Math.min(MAX_SIDE_PHOTO_SIZE.width, Math.round(MAX_SIDE_PHOTO_SIZE.height * aspectRatio));
    const photoRect = { ...createTopRow(width / aspectRatio), width };
    return { photoRect, baseRect: createColumnAfter(photoRect, CONTENT_WIDTH_PX - width - GUTTER_PX, GUTTER_PX) };
}

/** Returns the card's `size`, `baseRect`, `harmoniesRect` and, with a photo, `photoRect`. */
export function getRelationshipLayout({ photos }) {
    const { photoRect, baseRect } = getHeaderLayout(photos[0]);
    const harmoniesRect = { ...createTopRow(HARMONIES_HEIGHT_PX), y: baseRect.y + baseRect.height + HARMONIES_GAP_PX };
    return { size: getCardSize(harmoniesRect), photoRect, baseRect, harmoniesRect };
}
