import { clamp } from 'react-native-reanimated';

import {
    convertToRadians,
    createRect,
    fitRect,
    getRectCenter,
    insetRect,
    listCorners,
    ORIGIN,
    rotatePoint,
} from '~/graphics/geometry';

export const SPREAD_RANGE = { min: 0.1, max: 1 };

const OUTPUT_SIZES = { gif: { width: 960, height: 720 }, jpeg: { width: 2880, height: 2160 } };
const MARGIN_FRACTION = 0.04;
const MAX_TOTAL_DEGREES = 160;
const MAX_STEP_DEGREES = 40;

// Lengths are in card heights. A rib reaches from the pivot to the foot of its card.
const PHOTO_CARD = { width: 0.72, baseRibLength: 0.16, ribLengthPerCard: 0.055, subjectHeight: 0.6, maxShift: 0.16 };
// A single photo is spread over several narrow cards, like the painting on a folding fan.
const SLICED_CARDS = { cardCount: 9, cardWidth: 0.46, ribLength: 0.22 };
export const TASSEL_LENGTH = 0.3;

function getCardMetrics(photoCount) {
    const ribLength = PHOTO_CARD.baseRibLength + photoCount * PHOTO_CARD.ribLengthPerCard;
    return photoCount === 1 ? SLICED_CARDS : { cardCount: photoCount, cardWidth: PHOTO_CARD.width, ribLength };
}

// The bounds, around a pivot at the origin, of everything that the cards pass over as they open to `angles`.
function getSweptBounds(cardRect, angles) {
    const corners = angles.flatMap(degrees => listCorners(cardRect).map(corner => rotatePoint(corner, degrees, ORIGIN)));
    const right = Math.max(...corners.map(corner => corner.x));
    const top = -Math.hypot(cardRect.x, cardRect.y);
    return { x: -right, y: top, width: 2 * right, height: Math.max(...corners.map(corner => corner.y)) - top };
}

// Each card but the top one is partly covered by its inner neighbour. Its photo extends past the card's outer edge, which
// brings the middle of the photo into the part that shows.
function listPhotoRects(cardRect, angles, stepDegrees) {
    const subjectRadius = PHOTO_CARD.subjectHeight - cardRect.y - cardRect.height;
    const coveredWidth = cardRect.width - subjectRadius * convertToRadians(stepDegrees);
    const shift = clamp(coveredWidth / 2, 0, PHOTO_CARD.maxShift);
    const topIndex = Math.floor(angles.length / 2);

    return angles.map((_, cardIndex) => {
        const direction = Math.sign(cardIndex - topIndex);
        return insetRect({ ...cardRect, x: cardRect.x + direction * shift }, -Math.abs(direction) * shift, 0);
    });
}

/** Returns the size of the GIF, or of the still, which is the same picture three times as large. */
export function getFanOutputSize({ outputFormat }) {
    return OUTPUT_SIZES[outputFormat];
}

/** Returns the `pivot`, the open `angles` and `bounds` of the cards, and their `cardRect` and `photoRects` when upright. */
export function getFanLayout(context) {
    const { photos, params } = context;
    const { cardCount, cardWidth, ribLength } = getCardMetrics(photos.length);
    const stepDegrees = params.spread * Math.min(MAX_STEP_DEGREES, MAX_TOTAL_DEGREES / (cardCount - 1));
    const angles = Array.from({ length: cardCount }, (_, index) => (index - (cardCount - 1) / 2) * stepDegrees);
    const cardRect = { x: -cardWidth / 2, y: -1 - ribLength, width: cardWidth, height: 1 };
    const bounds = getSweptBounds(cardRect, angles);

    const outputSize = getFanOutputSize(context);
    const contentRect = insetRect(createRect(outputSize), outputSize.width * MARGIN_FRACTION);
    const fanRect = fitRect({ width: bounds.width, height: TASSEL_LENGTH - bounds.y }, contentRect);
    const scale = fanRect.width / bounds.width;
    const pivot = { x: outputSize.width / 2, y: fanRect.y - bounds.y * scale };
    const convertToOutput = ({ x, y, width, height }) => ({
        x: pivot.x + x * scale,
        y: pivot.y + y * scale,
        width: width * scale,
        height: height * scale,
    });
    return {
        pivot,
        angles,
        cardRect: convertToOutput(cardRect),
        photoRects: listPhotoRects(cardRect, angles, stepDegrees).map(convertToOutput),
        bounds: { ...convertToOutput(bounds), isRound: true },
    };
}

/** Returns where the open fan shows the photo at `photoIndex`: on its card, or across all cards if it is the only one. */
export function getFanPhotoFrame(context, photoIndex) {
    const { pivot, angles, photoRects, bounds } = getFanLayout(context);
    if (context.photos.length === 1) {
        return { photoIndex, rect: bounds };
    }
    const { width, height } = photoRects[photoIndex];
    const center = rotatePoint(getRectCenter(photoRects[photoIndex]), angles[photoIndex], pivot);
    const rect = { x: center.x - width / 2, y: center.y - height / 2, width, height };
    return { photoIndex, rect, rotationDegrees: angles[photoIndex] };
}
