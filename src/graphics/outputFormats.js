import { limitSize } from './geometry';
import { getCroppedSize } from './photoTransform';

export const MAX_PHOTO_EDGE_PX = 4096;
export const PREVIEW_PHOTO_EDGE_PX = 1600;
export const PRINT_DPI = 300;

export const OUTPUT_FORMATS = {
    jpeg: { extension: 'jpg', mimeType: 'image/jpeg' },
    png: { extension: 'png', mimeType: 'image/png' },
    gif: { extension: 'gif', mimeType: 'image/gif' },
    pdf: { extension: 'pdf', mimeType: 'application/pdf' },
};

/** Returns the key of OUTPUT_FORMATS for the extension of `fileName`. */
export function getFileFormat(fileName) {
    return Object.keys(OUTPUT_FORMATS).find(format => fileName.endsWith(`.${OUTPUT_FORMATS[format].extension}`));
}

/** Paper sizes in pixels at PRINT_DPI. */
export const PAGE_SIZES = {
    a3: { width: 3508, height: 4961 },
    a4: { width: 2480, height: 3508 },
    a6: { width: 1240, height: 1748 },
    letter: { width: 2550, height: 3300 },
    postcard: { width: 1800, height: 1200 },
};

/** The `getOutputSize` of a tool that exports at the resolution of its cropped photo. */
export function getSourceSize({ photos }) {
    return limitSize(getCroppedSize(photos[0]), MAX_PHOTO_EDGE_PX);
}
