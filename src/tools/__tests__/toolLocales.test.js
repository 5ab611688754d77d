import { activateLocale } from '~/global/locale';

import CHINESE_PARAMS from '../../../dev/samples/translations/zh-Hans';
import { listToolStyles, loadToolSample } from '../../../test/editor/toolSamples';
import { listDrawnTexts } from '../../../test/pixels/listDrawnTexts';
import { renderPixels } from '../../../test/pixels/renderPixels';
import { BRITISH_PREFERENCES } from '../../../test/services/createFakeLocalization';
import { photoCalendarTool } from '../photoCalendar';
import { photoTicketTool } from '../photoTicket';
import { TOOLS } from '../registry';
import { stampStudioTool } from '../stampStudio';

jest.mock('~/graphics/noise', () => require('../../../test/pixels/sawtoothNoise'));

const RENDER_EDGE_PX = 16;
// Names, codes, the French of every air mail label, and the Latin words of the Chinese samples.
const UNTRANSLATED_PATTERN = /Deckle( CHROME)?|RGB|HSL|#\w{6}|(\w{4}-){2}\w{4}|par avion|Anna|Jazz/gi;

function readDrawnText(tool, params) {
    const sample = loadToolSample(tool);
    const options = { photos: sample.photos, params: { ...sample.params, ...params } };
    return listDrawnTexts(() => renderPixels(tool, { ...options, maxEdgePx: RENDER_EDGE_PX }))
        .map(({ text }) => text)
        .join('\n');
}

describe.each(listToolStyles(TOOLS))('$tool.id in style $styleId', ({ tool, styleId }) => {
    test('prints no English on a Chinese creation, although the app is in English', () => {
        const text = readDrawnText(tool, { ...CHINESE_PARAMS[tool.id], styleId, locale: 'zh-Hans-CN' });

        expect(text.replace(UNTRANSLATED_PATTERN, '')).not.toMatch(/[a-z]{2}/i);
    });
});

test.each([
    ['en-GB', 'SAT 19 JUN 2027, 19:30'],
    ['en-US', 'SAT, JUN 19, 2027, 7:30 PM'],
    ['zh-Hans-CN', '2027年6月19日 周六 19:30'],
])('a ticket in %s starts on %s while the app is in Chinese', (locale, expectedText) => {
    activateLocale(BRITISH_PREFERENCES, 'zh-Hans');

    expect(readDrawnText(photoTicketTool, { time: '19:30', locale })).toContain(expectedText);
});

test.each([
    ['en-GB', '19 JUN\n2027'],
    ['zh-Hans-CN', '2027\n06.19'],
])('a postmark in %s has its date on two lines', (locale, expectedText) => {
    expect(readDrawnText(stampStudioTool, { locale })).toContain(expectedText);
});

test('a Chinese calendar names its lunar days, lunar months and solar terms', () => {
    const params = { year: 2027, startMonthIndex: 0, hasLunarDates: true, hasSolarTerms: true, locale: 'zh-Hans-CN' };

    expect(readDrawnText(photoCalendarTool, params).split('\n')).toEqual(
        expect.arrayContaining(['腊月', '初二', '廿三', '小寒']),
    );
});

test('a new calendar has the first weekday and the paper size of the region', () => {
    activateLocale({ ...BRITISH_PREFERENCES, regionCode: 'US', firstWeekday: 0 });

    expect(photoCalendarTool.createDefaultParams(loadToolSample(photoCalendarTool))).toMatchObject({
        firstWeekday: 0,
        paperSize: 'letter',
    });
});
