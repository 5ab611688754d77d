import { bubbleStampTool } from '~/tools/bubbleStamp';
import { stampStudioTool } from '~/tools/stampStudio';
import { getPostmarkPosition } from '~/tools/stampStudio/drawStampStudio';

import { createSolidPhoto } from '../../../../test/pixels/photoFactories';
import { createTestArtwork } from '../../../../test/pixels/renderPixels';

const BOTTOM_RIGHT_SUBJECT = { x: 0.6, y: 0.45, width: 0.4, height: 0.55 };

describe.each([
    ['no subject', 'right', {}],
    ['a subject at the bottom right', 'left', { subject: BOTTOM_RIGHT_SUBJECT }],
    ['that subject flipped', 'right', { subject: BOTTOM_RIGHT_SUBJECT, crop: { isFlipped: true } }],
])('with %s, the default side is %s', (description, expectedSide, fields) => {
    const photos = [createSolidPhoto({ color: 'gray', ...fields })];
    const getSide = x => (x < 0.5 ? 'left' : 'right');

    test('for a bubble', () => {
        expect(getSide(bubbleStampTool.createDefaultParams({ photos }).positionX)).toBe(expectedSide);
    });

    test('for a postmark', () => {
        expect(getSide(getPostmarkPosition(createTestArtwork(stampStudioTool, { photos })).postmarkX)).toBe(expectedSide);
    });
});
