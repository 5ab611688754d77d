import { findExportError } from '~/editor/export/exportChecks';
import { glassCalendarTool } from '~/tools/glassCalendar';
import { photoCalendarTool } from '~/tools/photoCalendar';

import { createScenePhoto } from '../../../../../test/pixels/photoFactories';
import { createTestArtwork, renderPixels } from '../../../../../test/pixels/renderPixels';

const STYLES = [photoCalendarTool, glassCalendarTool].flatMap(tool => tool.styles.map(({ id }) => [id, tool]));
const photos = [createScenePhoto()];

describe.each(STYLES)('the cover in style %s', (styleId, tool) => {
    const renderCover = coverTitle =>
        renderPixels(tool, {
            photos,
            params: { styleId, year: 2027, startMonthIndex: 8, hasCover: true, coverTitle },
            maxEdgePx: 24,
        });

    test('has the years as its title when that is blank', () => {
        expect(renderCover(' \n\u3000\t')).toEqual(renderCover('2027–2028'));
    });

    test.each(['Wß夏👨‍👩‍👧‍👦'.repeat(10), '\u200b'])('draws the title %j', coverTitle => {
        expect(renderCover(coverTitle)).not.toEqual(renderCover(''));
    });
});

test.each([
    [true, 'Cover title: 1 character too many.'],
    [false, null],
])('with hasCover %s, a title over the limit gives the export error %j', (hasCover, expectedError) => {
    const artwork = createTestArtwork(photoCalendarTool, { photos, params: { hasCover, coverTitle: 'x'.repeat(41) } });

    expect(findExportError(artwork)).toBe(expectedError);
});
