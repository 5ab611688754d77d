import { invertTransform, mapPoint, mapRect } from '~/graphics/affineTransform';
import { createRect } from '~/graphics/geometry';
import { getSourceSize } from '~/graphics/outputFormats';
import { getCroppedSize, getDrawnPhotoSize, getPhotoTransform } from '~/graphics/photoTransform';

import { findHandle, getCropBox, resizeCrop } from '../cropBox';
import { flipCrop, MAX_CROP_ZOOM, moveCrop, reframeCrop, rotateCrop, zoomCrop } from '../cropGeometry';

const PHOTO = { width: 200, height: 100 };
const FRAME = { rect: createRect({ width: 100, height: 100 }) };
const PHOTO_POINT = { x: 0.45, y: 0.4 };
const ROTATED_CROP = { zoom: 3, quarterTurns: 1, straightenDegrees: 10, isFlipped: true };

function locatePhotoPoint(crop) {
    return mapPoint(getPhotoTransform({ ...PHOTO, crop }, FRAME.rect), PHOTO_POINT);
}

function matchApproximately(values) {
    return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, expect.closeTo(value)]));
}

describe('in a frame', () => {
    test.each([{ zoom: 2 }, ROTATED_CROP])('a photo with the crop %j follows a drag', crop => {
        const { x, y } = locatePhotoPoint(crop);

        const movedCrop = moveCrop({ ...PHOTO, crop }, FRAME, { x: 20, y: -8 });

        expect(locatePhotoPoint(movedCrop)).toEqual(matchApproximately({ x: x + 20, y: y - 8 }));
    });

    test('a drag stops where the photo would leave a gap', () => {
        expect(moveCrop(PHOTO, FRAME, { x: 500, y: 500 })).toMatchObject({ centerX: 0.25, centerY: 0.5, zoom: 1 });
    });

    test('the photo follows a drag in a rotated frame', () => {
        expect(moveCrop(PHOTO, { ...FRAME, rotationDegrees: 90 }, { x: 0, y: 20 }).centerX).toBeCloseTo(0.4);
    });

    test('zoom is limited', () => {
        expect(zoomCrop(PHOTO, FRAME, 99).zoom).toBe(MAX_CROP_ZOOM);
    });

    test('a pinch enlarges a straightened photo from its drawn size', () => {
        const photo = { ...PHOTO, crop: { straightenDegrees: 20 } };
        const { width } = getDrawnPhotoSize(photo, FRAME.rect);

        const crop = zoomCrop(photo, FRAME, 1.1);

        expect(getDrawnPhotoSize({ ...photo, crop }, FRAME.rect).width).toBeCloseTo(1.1 * width);
    });

    test('a flip mirrors a rotated photo horizontally', () => {
        const { x, y } = locatePhotoPoint(ROTATED_CROP);

        const crop = flipCrop({ ...PHOTO, crop: ROTATED_CROP }, FRAME);

        expect(locatePhotoPoint(crop)).toEqual(matchApproximately({ x: 100 - x, y }));
    });
});

describe('with a box', () => {
    const TOP_LEFT_HANDLE = { x: -1, y: -1 };

    function getCroppedArea(photo) {
        const rect = createRect(getCroppedSize(photo));
        return mapRect(invertTransform(getPhotoTransform(photo, rect)), rect);
    }

    test.each([undefined, ROTATED_CROP])('with the crop %j, a handle moves only its own corner', startCrop => {
        const photo = { ...PHOTO, crop: startCrop };
        const { x, y, width, height } = getCropBox(photo).rect;

        const crop = resizeCrop(photo, TOP_LEFT_HANDLE, { x: 12, y: 5 });

        const expectedRect = { x: x + 12, y: y + 5, width: width - 12, height: height - 5 };
        expect(getCropBox({ ...photo, crop }).rect).toEqual(matchApproximately(expectedRect));
    });

    test("a corner slides along the photo's edge", () => {
        const crop = resizeCrop(PHOTO, TOP_LEFT_HANDLE, { x: -50, y: 30 });

        expect(getSourceSize({ photos: [{ ...PHOTO, crop }] })).toEqual({ width: 200, height: 70 });
    });

    test('a handle stops before the opposite edge', () => {
        const crop = resizeCrop(PHOTO, TOP_LEFT_HANDLE, { x: 900, y: 900 });

        expect(getSourceSize({ photos: [{ ...PHOTO, crop }] })).toEqual({ width: 10, height: 10 });
    });

    test('a handle keeps a locked aspect ratio', () => {
        const photo = { ...PHOTO, crop: { aspectRatio: 1, isRatioLocked: true } };

        const crop = resizeCrop(photo, { x: 1, y: 0 }, { x: -30, y: 0 });

        expect(getSourceSize({ photos: [{ ...PHOTO, crop }] })).toEqual({ width: 70, height: 70 });
    });

    test('a quarter turn keeps the cropped area', () => {
        const photo = { ...PHOTO, crop: resizeCrop(PHOTO, TOP_LEFT_HANDLE, { x: 120, y: 50 }) };

        const crop = rotateCrop(photo, getCropBox(photo));

        expect(getCroppedArea({ ...photo, crop })).toEqual(matchApproximately(getCroppedArea(photo)));
    });

    test('a new aspect ratio centres the subject', () => {
        const photo = { ...PHOTO, subject: { x: 0.6, y: 0.3, width: 0.2, height: 0.4 } };

        const crop = reframeCrop(photo, getCropBox(photo), { aspectRatio: 1 });

        expect(getCroppedArea({ ...photo, crop })).toEqual(matchApproximately({ x: 0.45, y: 0, width: 0.5, height: 1 }));
    });

    test.each([
        [98, -4, { x: 1, y: -1 }],
        [50, 104, { x: 0, y: 1 }],
        [50, 50, null],
        [150, 50, null],
    ])('the handle at %d, %d is %j', (x, y, expectedHandle) => {
        expect(findHandle(FRAME.rect, { x, y }, 10)).toEqual(expectedHandle);
    });
});
