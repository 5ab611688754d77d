import { createRectTransform, mapRect } from '~/graphics/affineTransform';
import { createRect, createSquare, getDistance, getOverlapShare, getRectCenter, UNIT_RECT } from '~/graphics/geometry';

import { createSolidPhoto, createTestPhoto } from '../../../test/pixels/photoFactories';
import { readPixels } from '../../../test/pixels/renderPixels';
import { findSubject } from '../findSubject';

const SIZE = { width: 96, height: 64 };
const DISC_RADIUS_PX = 9;
const SKIN_COLOR = [224, 166, 130];

async function findDiscShare(center, discColor, getBackgroundColor) {
    const getColor = (x, y) => (getDistance(center, { x, y }) < DISC_RADIUS_PX ? discColor : getBackgroundColor(x, y));
    const subject = await findSubject(readPixels(createTestPhoto({ ...SIZE, getColor })));
    return getOverlapShare(createSquare(center, DISC_RADIUS_PX), mapRect(createRectTransform(createRect(SIZE)), subject));
}

test.each([
    { x: 14, y: 30 },
    { x: 82, y: 16 },
    { x: 80, y: 48 },
])('contains a skin-coloured disc at %j', async center => {
    expect(await findDiscShare(center, SKIN_COLOR, () => [70, 90, 110])).toBeCloseTo(1);
});

test('prefers a plain object to a textured background', async () => {
    const getFoliageColor = (x, y) => (x > 48 && (x + y) % 2 === 0 ? [90, 130, 80] : [60, 100, 50]);

    expect(await findDiscShare({ x: 24, y: 32 }, [240, 240, 245], getFoliageColor)).toBeCloseTo(1);
});

test('returns the centre of a photo of one colour', async () => {
    const subject = await findSubject(readPixels(createSolidPhoto({ ...SIZE, color: '#203040' })));

    expect(getDistance(getRectCenter(subject), getRectCenter(UNIT_RECT))).toBeLessThan(0.06);
});

test.each([
    { width: 1, height: 1 },
    { width: 96, height: 2 },
    { width: 7, height: 96 },
])('stays inside a photo of %j', async size => {
    const subject = await findSubject(readPixels(createSolidPhoto({ ...size, color: 'gray' })));

    expect(getOverlapShare(subject, UNIT_RECT)).toBeCloseTo(1);
});
