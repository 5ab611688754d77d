import { photoCalendarTool } from '..';
import { listDrawnTexts } from '../../../../test/pixels/listDrawnTexts';
import { createScenePhoto } from '../../../../test/pixels/photoFactories';
import { renderPixels } from '../../../../test/pixels/renderPixels';

const PIXELS_PER_POINT = 300 / 72;
const TITLES = ['Grandma Margaret’s birthday', 'Our wedding anniversary', 'Uncle Christopher’s birthday'];

test('three yearly dates on one day of a six-row month print at 6 pt or more', () => {
    const yearlyDates = TITLES.map(title => ({ id: title, title, calendarSystem: 'solar', month: 5, day: 12 }));
    const params = { styleId: 'wall', year: 2027, startMonthIndex: 4, firstWeekday: 1, paperSize: 'letter', yearlyDates };

    const texts = listDrawnTexts(() =>
        renderPixels(photoCalendarTool, { photos: [createScenePhoto()], params, maxEdgePx: 40 }),
    );

    expect(texts.find(({ text }) => text.includes(TITLES[0])).fontSize).toBeGreaterThanOrEqual(6 * PIXELS_PER_POINT);
});
