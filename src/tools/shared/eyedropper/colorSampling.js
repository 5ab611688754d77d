import { clamp } from 'react-native-reanimated';

import { convertBytesToRgb, formatHex } from '~/color/hex';
import { mixColors } from '~/color/tones';
import { invertTransform, mapPoint } from '~/graphics/affineTransform';
import { getPhotoTransform } from '~/graphics/photoTransform';
import { CARD_COLORS } from '~/tools/shared/colorCards/cardStock';

const CHANNEL_COUNT = 4;
const OPAQUE_ALPHA = 255;

/**
 * Moves `touchPoint` (fractions of the card) to the nearest point of the photo, and returns that as `cardPoint` and as
 * `photoPoint` (fractions of the photo). `isOnPhoto` says whether it was there already.
 */
export function locateOnPhoto(photo, { size, photoRect }, touchPoint) {
    const [touchX, touchY] = [touchPoint.x * size.width, touchPoint.y * size.height];
    const x = clamp(touchX, photoRect.x, photoRect.x + photoRect.width);
    const y = clamp(touchY, photoRect.y, photoRect.y + photoRect.height);
    return {
        isOnPhoto: x === touchX && y === touchY,
        cardPoint: { x: x / size.width, y: y / size.height },
        photoPoint: mapPoint(invertTransform(getPhotoTransform(photo, photoRect)), { x, y }),
    };
}

/** Returns the hex value that the card shows at `photoPoint`: transparent pixels show the paper. */
export function readColorAt({ data, width, height }, photoPoint) {
    const column = clamp(Math.floor(photoPoint.x * width), 0, width - 1);
    const row = clamp(Math.floor(photoPoint.y * height), 0, height - 1);
    const offset = (row * width + column) * CHANNEL_COUNT;
    const [red, green, blue, alpha] = data.subarray(offset, offset + CHANNEL_COUNT);
    return mixColors(CARD_COLORS.paper, formatHex(convertBytesToRgb(red, green, blue)), alpha / OPAQUE_ALPHA);
}
