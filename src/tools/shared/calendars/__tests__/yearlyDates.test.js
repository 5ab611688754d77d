import { deleteYearlyDate, saveYearlyDate } from '~/store/actions/yearlyDates';
import { createStore } from '~/store/createStore';
import { glassCalendarTool } from '~/tools/glassCalendar';
import { photoCalendarTool } from '~/tools/photoCalendar';

import { limitRenderSize } from '../../../../../test/editor/limitRenderSize';
import { openTestEditor } from '../../../../../test/editor/openTestEditor';
import { createScenePhoto } from '../../../../../test/pixels/photoFactories';
import { createTestArtwork } from '../../../../../test/pixels/renderPixels';
import { createTestServices } from '../../../../../test/services/createTestServices';
import { getCalendarPage } from '../calendarPage';
import { findDayAtPoint, getPageLayout } from '../pageLayout';
import { findNextOccurrence, listOccurrences } from '../yearlyDates/occurrences';
import { listSelectableDates } from '../yearlyDates/storedDates';

const BIRTHDAY = { id: 'birthday', title: 'Birthday', calendarSystem: 'solar', month: 2, day: 29, isLeapMonth: false };
const FESTIVAL = { id: 'festival', title: 'Festival', calendarSystem: 'lunar', month: 12, day: 8, isLeapMonth: false };

afterEach(() => jest.restoreAllMocks());

test.each([
    ['29 February', 2028, BIRTHDAY, ['2028-02-29']],
    ['29 February', 2027, BIRTHDAY, ['2027-02-28']],
    ['lunar 12/30', 2024, { ...FESTIVAL, day: 30 }, ['2024-02-09']],
    ['lunar 12/30', 2028, { ...FESTIVAL, day: 30 }, ['2028-01-25']],
    ['lunar 5/5, before a leap month 5,', 2028, { ...FESTIVAL, month: 5, day: 5 }, ['2028-05-28']],
    ['lunar 12/8', 2022, FESTIVAL, ['2022-01-10', '2022-12-30']],
    ['lunar 12/8', 2023, FESTIVAL, []],
])('lists the occurrences of %s in %i', (_, year, recurrence, expectedIsoDates) => {
    expect(listOccurrences(recurrence, year)).toEqual(expectedIsoDates);
});

test('the next occurrence can be after the last month of the calendar', () => {
    expect(findNextOccurrence(FESTIVAL, new Date(2023, 0))).toBe('2024-01-18');
});

// Each point was read from the picture of that style.
test.each([
    ['wall', photoCalendarTool, { x: 0.37, y: 0.8 }],
    ['desk', photoCalendarTool, { x: 0.752, y: 0.72 }],
    ['bottom', glassCalendarTool, { x: 0.38, y: 0.84 }],
    ['top', glassCalendarTool, { x: 0.38, y: 0.28 }],
    ['left', glassCalendarTool, { x: 0.167, y: 0.725 }],
    ['right', glassCalendarTool, { x: 0.75, y: 0.725 }],
])('a tap on the 13th in the style %s finds that day', (styleId, tool, point) => {
    const artwork = createTestArtwork(tool, {
        photos: [createScenePhoto()],
        params: { styleId, year: 2027, startMonthIndex: 0 },
    });

    const day = findDayAtPoint(getCalendarPage(artwork), getPageLayout(tool.styles, artwork.params), point);

    expect(day.isoDate).toBe('2027-01-13');
});

test('a calendar lists its own copies and the other stored dates, in the order of its pages', () => {
    const records = [{ ...BIRTHDAY, title: 'Renamed' }, FESTIVAL];

    expect(listSelectableDates(records, { year: 2027, startMonthIndex: 8, yearlyDates: [BIRTHDAY] })).toEqual([
        { yearlyDate: FESTIVAL, isIncluded: false, isStored: true },
        { yearlyDate: BIRTHDAY, isIncluded: true, isStored: false },
    ]);
});

describe('with a stored date', () => {
    const { image, ...photo } = createScenePhoto();
    let services;
    let store;

    beforeEach(async () => {
        services = createTestServices();
        store = createStore(services);
        limitRenderSize(32);
        await store.dispatch(saveYearlyDate(BIRTHDAY));
    });

    async function exportCalendar() {
        const { exportAll } = await openTestEditor(services, photoCalendarTool, { photos: [photo], store });
        return (await exportAll())[0];
    }

    async function listCalendarDates(tool, options) {
        const { session } = await openTestEditor(services, tool, options);
        return session.getState().params.yearlyDates;
    }

    test.each([photoCalendarTool, glassCalendarTool])('a new $title has it', async tool => {
        expect(await listCalendarDates(tool, { photos: [photo] })).toEqual([BIRTHDAY]);
    });

    test('an exported calendar keeps its dates when the records change', async () => {
        const sourceCreation = await exportCalendar();

        await store.dispatch(deleteYearlyDate(BIRTHDAY.id));
        await store.dispatch(saveYearlyDate(FESTIVAL));

        expect(await listCalendarDates(photoCalendarTool, { sourceCreation })).toEqual([BIRTHDAY]);
    });

    test('a creation without yearlyDates opens with an empty list', async () => {
        const creation = await exportCalendar();
        const { yearlyDates, ...params } = creation.params;

        expect(await listCalendarDates(photoCalendarTool, { sourceCreation: { ...creation, params } })).toEqual([]);
    });
});
