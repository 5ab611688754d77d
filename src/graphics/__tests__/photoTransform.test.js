import { cropPixels, getLumaDeviation, getPixel, listPixels } from '../../../test/pixels/measurePixels';
import { createGradientPhoto, createGrayPhoto } from '../../../test/pixels/photoFactories';
import { drawPixels, readPixels } from '../../../test/pixels/renderPixels';
import { invertTransform, mapPoint, mapRect } from '../affineTransform';
import { createRect, getDistance, getOverlapShare, getRectCenter, listCorners, UNIT_RECT } from '../geometry';
import { getSourceSize } from '../outputFormats';
import { drawPhoto, drawSourcePhoto } from '../photoPlacement';
import { getPhotoTransform, getSubjectRect } from '../photoTransform';

const FRAME = createRect({ width: 64, height: 64 });
const PHOTO_SIZE = { width: 200, height: 100 };

function getPhotoBounds(fields, frame = FRAME) {
    return mapRect(getPhotoTransform({ ...PHOTO_SIZE, ...fields }, frame), UNIT_RECT);
}

function drawCroppedPhoto(photo) {
    const outputSize = getSourceSize({ photos: [photo] });
    return drawPixels(outputSize, canvas => drawSourcePhoto(canvas, photo, outputSize));
}

describe('a crop of only a centre and a zoom', () => {
    test('puts that centre at the centre of the frame', () => {
        const crop = { centerX: 0.75, centerY: 0.25, zoom: 4 };

        expect(getPhotoBounds({ crop })).toEqual({ x: -352, y: -32, width: 512, height: 256 });
    });

    test('is clamped where it would uncover the frame', () => {
        const crop = { centerX: 1.4, centerY: 0, zoom: 0.5 };

        expect(getPhotoBounds({ crop })).toEqual({ x: -64, y: 0, width: 128, height: 64 });
    });
});

describe('the default crop', () => {
    const subject = { x: 0.7, y: 0.3, width: 0.2, height: 0.4 };

    test('centres a photo that has no subject', () => {
        expect(getPhotoBounds({})).toEqual({ x: -32, y: 0, width: 128, height: 64 });
    });

    test('contains a subject near the edge', () => {
        expect(getOverlapShare(getSubjectRect({ ...PHOTO_SIZE, subject }, FRAME), FRAME)).toBeCloseTo(1);
    });

    test('moves the subject into the uncovered area', () => {
        const frame = { ...FRAME, uncoveredArea: { ...UNIT_RECT, width: 0.5 } };

        expect(getOverlapShare(getSubjectRect({ ...PHOTO_SIZE, subject }, frame), { ...FRAME, width: 32 })).toBeCloseTo(1);
    });
});

describe.each([
    { quarterTurns: 1 },
    { isFlipped: true, centerX: 0.3 },
    { straightenDegrees: 30, centerX: 1, centerY: 0 },
    { quarterTurns: 3, isFlipped: true, straightenDegrees: -12, zoom: 2, centerX: 0, centerY: 1 },
])('the crop %j', crop => {
    const inverseTransform = invertTransform(getPhotoTransform({ ...PHOTO_SIZE, crop }, FRAME));

    test('draws the point of the photo that the inverse transform returns', () => {
        const photo = createGradientPhoto({ ...PHOTO_SIZE, crop });
        const { x, y } = mapPoint(inverseTransform, { x: 10.5, y: 50.5 });

        const pixels = drawPixels(FRAME, canvas => drawPhoto(canvas, photo, FRAME));

        const [red, green] = getPixel(pixels, 10, 50);
        expect(Math.hypot(red - 255 * x, green - 255 * y)).toBeLessThan(4);
    });

    test('keeps each corner of the frame on the photo', () => {
        expect(getOverlapShare(mapRect(inverseTransform, FRAME), UNIT_RECT)).toBeCloseTo(1, 6);
    });
});

describe('the fit "whole"', () => {
    const crop = { fit: 'whole' };

    test('fits the photo in the frame', () => {
        expect(getPhotoBounds({ crop })).toEqual({ x: 0, y: 16, width: 64, height: 32 });
    });

    test('puts the corners of the photo on a round frame', () => {
        const [corner] = listCorners(getPhotoBounds({ crop }, { ...FRAME, isRound: true }));

        expect(getDistance(corner, getRectCenter(FRAME))).toBeCloseTo(32);
    });

    test('fills the rest of the frame with an opaque blur', () => {
        const photo = { ...createGrayPhoto(PHOTO_SIZE, x => (x % 16 < 8 ? 0 : 255)), crop };

        const pixels = drawPixels(FRAME, canvas => drawPhoto(canvas, photo, FRAME));

        expect(listPixels(pixels).filter(([, , , alpha]) => alpha < 255)).toEqual([]);
        expect(getLumaDeviation(cropPixels(pixels, { ...FRAME, height: 12 }))).toBeLessThan(5);
    });
});

describe('an output of the source size', () => {
    const photo = createGrayPhoto({ width: 40, height: 30 }, (x, y) => (x * 67 + y * 131) % 256);

    test('has the unchanged pixels of a crop that falls between pixels', () => {
        const crop = { centerX: 0.41, centerY: 0.52, zoom: 2.9, aspectRatio: 1 };
        const expectedPixels = cropPixels(readPixels(photo), { x: 11, y: 11, width: 10, height: 10 });

        expect(listPixels(drawCroppedPhoto({ ...photo, crop }))).toEqual(listPixels(expectedPixels));
    });

    test('has the top left pixel at the top right after a quarter turn', () => {
        const pixels = drawCroppedPhoto({ ...photo, crop: { quarterTurns: 1 } });

        expect(pixels).toMatchObject({ width: 30, height: 40 });
        expect(getPixel(pixels, 29, 0)).toEqual(getPixel(readPixels(photo), 0, 0));
    });
});
