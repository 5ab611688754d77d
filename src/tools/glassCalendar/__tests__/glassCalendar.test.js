import { createRectTransform, mapRect } from '~/graphics/affineTransform';
import { getOverlapShare } from '~/graphics/geometry';
import { getSubjectRect } from '~/graphics/photoTransform';

import { glassCalendarTool } from '..';
import { createTestArtwork } from '../../../../test/pixels/renderPixels';

test.each([
    [0.05, 'right'],
    [0.65, 'left'],
])('a subject at x %d gets the default style %s', (x, expectedStyleId) => {
    const photo = { width: 300, height: 200, subject: { x, y: 0.2, width: 0.3, height: 0.5 } };

    expect(glassCalendarTool.createDefaultParams({ photos: [photo] }).styleId).toBe(expectedStyleId);
});

test.each(glassCalendarTool.styles.map(style => style.id))(
    'the pane at the %s leaves a central subject uncovered',
    styleId => {
        const photo = { width: 200, height: 200, subject: { x: 0.2, y: 0.2, width: 0.6, height: 0.6 } };

        const { rect } = glassCalendarTool.getPhotoFrame(
            createTestArtwork(glassCalendarTool, { photos: [photo], params: { styleId } }),
        );

        const uncoveredRect = mapRect(createRectTransform(rect), rect.uncoveredArea);
        expect(getOverlapShare(getSubjectRect(photo, rect), uncoveredRect)).toBeCloseTo(1);
    },
);
