import { glassCalendarTool } from '~/tools/glassCalendar';
import { photoCalendarTool } from '~/tools/photoCalendar';

import { listDrawnTexts } from '../../../../../test/pixels/listDrawnTexts';
import { createScenePhoto } from '../../../../../test/pixels/photoFactories';
import { createTestArtwork, renderPixels } from '../../../../../test/pixels/renderPixels';

const SIX_POINTS_PX = 25;
const LONG_TITLES = {
    English: 'Great-aunt Wilhelmina’s 90th birthday',
    capitals: 'MUM AND DAD’S WEDDING ANNIVERSARY DO',
    Chinese: '外婆八十大寿全家在老房子一起吃长寿面别忘了提前订蛋糕和鲜花',
    unbroken: 'W'.repeat(37),
};

function createParams(styleId, title, days) {
    const yearlyDates = days.map((day, index) => ({
        id: String(index),
        title: `${title} ${index + 10}`,
        calendarSystem: 'solar',
        month: 5,
        day,
    }));
    return { styleId, year: 2027, startMonthIndex: 4, firstWeekday: 1, paperSize: 'a4', hasWeekNumbers: true, yearlyDates };
}

function listDrawnTitles(tool, params) {
    const texts = listDrawnTexts(() => renderPixels(tool, { photos: [createScenePhoto()], params, maxEdgePx: 40 }));
    return params.yearlyDates.map(({ title }) => texts.find(({ text }) => text.includes(title)));
}

function findExportError(tool, params) {
    return tool.findExportError(createTestArtwork(tool, { photos: [createScenePhoto()], params }));
}

describe.each([
    ['wall', photoCalendarTool],
    ['desk', photoCalendarTool],
    ['bottom', glassCalendarTool],
])('the %s style', (styleId, tool) => {
    const crowdedDays = [...Array(9).fill(12), 20, 20, 21];

    test.each(Object.keys(LONG_TITLES))('prints nine long %s titles of one day whole, at 6 pt or more', titleName => {
        const drawnTitles = listDrawnTitles(tool, createParams(styleId, LONG_TITLES[titleName], crowdedDays));

        expect(Math.min(...drawnTitles.map(({ fontSize }) => fontSize))).toBeGreaterThanOrEqual(SIX_POINTS_PX);
        expect(Math.max(...drawnTitles.map(({ boxFillRatio }) => boxFillRatio))).toBeLessThan(1.01);
    });

    test('exports a month with a short title on every day', () => {
        const days = Array.from({ length: 31 }, (_, dayIndex) => dayIndex + 1);

        expect(findExportError(tool, createParams(styleId, 'Birthday', days))).toBeNull();
    });

    test('blocks the export of a month whose titles would be under 6 pt', () => {
        const params = createParams(styleId, LONG_TITLES.English, Array(90).fill(12));

        expect(findExportError(tool, params)).toBe(
            'May has too many dates to print clearly. Shorten or untick some in Dates.',
        );
    });
});

test('a crowded wall cell shows the number of its notes', () => {
    const [firstTitle] = listDrawnTitles(photoCalendarTool, createParams('wall', 'Birthday', Array(9).fill(12)));

    expect(firstTitle.text).toMatch(/Birthday 13\n\+5 ↓$/);
});

test('a wall cell holds seven short titles without notes', () => {
    const drawnTitles = listDrawnTitles(photoCalendarTool, createParams('wall', 'Birthday', Array(7).fill(12)));

    expect(new Set(drawnTitles).size).toBe(1);
});
