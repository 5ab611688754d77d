import { clamp } from 'react-native-reanimated';

import { scaleSize } from '~/graphics/geometry';
import { getCroppedAspectRatio } from '~/graphics/photoTransform';

// A frame's encoding time grows with its area, so a photo of any shape gets the area of a square with this edge.
const PHOTO_EDGE_PX = 660;
const ASPECT_RATIO_RANGE = { min: 0.75, max: 1.6 };
const MARGIN_PX = 36;
const TITLE_GAP_PX = 22;
const TITLE_HEIGHT_PX = 92;
const PAGER_HEIGHT_PX = { titled: 66, untitled: 84 };
const PAGER_BOTTOM_OFFSET_PX = 42;

// The median suits most of the photos and does not change when they are reordered.
function getMedianAspectRatio(photos) {
    const aspectRatios = photos.map(getCroppedAspectRatio).sort((first, second) => first - second);
    const middleIndex = (photos.length - 1) / 2;
    return Math.sqrt(aspectRatios[Math.floor(middleIndex)] * aspectRatios[Math.ceil(middleIndex)]);
}

/** Returns the card's `outputSize`, `photoRect`, `titleRect` and `pagerCenter`. A card without a title is shorter. */
export function getCardLayout({ photos, params }) {
    const stretch = Math.sqrt(clamp(getMedianAspectRatio(photos), ASPECT_RATIO_RANGE.min, ASPECT_RATIO_RANGE.max));
    const photoRect = { x: MARGIN_PX, y: MARGIN_PX, ...scaleSize({ width: stretch, height: 1 / stretch }, PHOTO_EDGE_PX) };
    const photoBottom = photoRect.y + photoRect.height;
    const footerHeight = params.title.trim()
        ? TITLE_GAP_PX + TITLE_HEIGHT_PX + PAGER_HEIGHT_PX.titled
        : PAGER_HEIGHT_PX.untitled;
    const outputSize = { width: photoRect.width + 2 * MARGIN_PX, height: photoBottom + footerHeight };
    return {
        outputSize,
        photoRect,
        titleRect: { ...photoRect, y: photoBottom + TITLE_GAP_PX, height: TITLE_HEIGHT_PX },
        pagerCenter: { x: outputSize.width / 2, y: outputSize.height - PAGER_BOTTOM_OFFSET_PX },
    };
}
