import { getLongEdge } from '~/graphics/geometry';
import { getPhotoRect } from '~/graphics/photoPlacement';

/** Returns the entry of `getPhotoRequests` that decodes a photo just large enough to fill `rect` with its crop. */
export function createPhotoRequest(photos, { photoIndex, rect }) {
    const photo = photos[photoIndex];
    return { photoIndex, maxEdgePx: getLongEdge(getPhotoRect(photo, rect, photo.crop)) };
}
