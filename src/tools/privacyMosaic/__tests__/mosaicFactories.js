import { createRandom } from '~/graphics/createRandom';

import { privacyMosaicTool } from '..';
import { createTestPhoto } from '../../../../test/pixels/photoFactories';
import { renderPixels } from '../../../../test/pixels/renderPixels';
import { createRegion } from '../regions';

export const SIZE = { width: 130, height: 98 };
export const SECRET_RECT = { x: 37, y: 21, width: 50, height: 22 };

export function createPixelRegion({ x, y, width, height }, shape = 'rectangle') {
    return createRegion(shape, {
        x: x / SIZE.width,
        y: y / SIZE.height,
        width: width / SIZE.width,
        height: height / SIZE.height,
    });
}

export function isInRect({ x, y, width, height }, pixelX, pixelY) {
    return pixelX >= x && pixelX < x + width && pixelY >= y && pixelY < y + height;
}

// A gradient, with noise from `seed` wherever `isSecret(x, y)` holds.
export function createSecretPhoto(seed, isSecret, size = SIZE) {
    const getRandom = createRandom(seed);
    const getColor = (x, y) => (isSecret(x, y) ? [0, 0, 0].map(() => 255 * getRandom()) : [x, 2 * y, 128]);
    return createTestPhoto({ ...size, getColor });
}

export function renderMosaic(photo, params) {
    return renderPixels(privacyMosaicTool, { photos: [photo], params });
}
