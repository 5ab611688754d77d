import { createRectTransform, invertTransform, mapPoint } from '~/graphics/affineTransform';
import { createRect, getBoundingRect, listCorners } from '~/graphics/geometry';
import { getSourceSize } from '~/graphics/outputFormats';
import { getPhotoTransform } from '~/graphics/photoTransform';

/** Converts a point from fractions of the artwork, which is the cropped `photo`, to fractions of the photo's file. */
export function convertToPhotoPoint(photo, artworkPoint) {
    const frame = createRect(getSourceSize({ photos: [photo] }));
    return mapPoint(invertTransform(getPhotoTransform(photo, frame)), mapPoint(createRectTransform(frame), artworkPoint));
}

/** Returns the part of the photo's file that holds a rectangle of the artwork. Straightening makes it the larger. */
export function convertToPhotoRect(photo, artworkRect) {
    return getBoundingRect(listCorners(artworkRect).map(corner => convertToPhotoPoint(photo, corner)));
}
