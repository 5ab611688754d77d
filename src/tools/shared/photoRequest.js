import { getLongEdge } from '~/graphics/geometry';
import { getDrawnPhotoSize } from '~/graphics/photoTransform';

/** Returns the entry of `getPhotoRequests` that decodes a photo just large enough to fill `rect` with its crop. */
export function createPhotoRequest(photos, { photoIndex, rect }) {
    return { photoIndex, maxEdgePx: getLongEdge(getDrawnPhotoSize(photos[photoIndex], rect)) };
}
