import { msg } from '@lingui/core/macro';

import {
    AMERICAN_PREFERENCES,
    BRITISH_PREFERENCES,
    CHINESE_PREFERENCES,
} from '../../../test/services/createFakeLocalization';
import { activateLocale, getAppLocale, getFirstWeekday, getI18n, getPaperSizeId, translateText } from '../locale';

test.each([
    [['zh-Hans-CN', 'en-GB'], 'CN', 'zh-Hans-CN'],
    [['zh-Hant-TW'], 'TW', 'zh-Hans-TW'],
    [['fr-FR', 'zh-CN', 'en-US'], 'FR', 'zh-Hans-FR'],
    [['fr-FR'], 'FR', 'en-FR'],
    [['en'], null, 'en'],
])('a phone with the languages %j in region %s has the locale %s', (languageTags, regionCode, expectedLocale) => {
    activateLocale({ ...BRITISH_PREFERENCES, languageTags, regionCode });

    expect(getAppLocale()).toBe(expectedLocale);
});

test('a chosen language keeps the first weekday and the paper size of the region', () => {
    activateLocale(AMERICAN_PREFERENCES, 'zh-Hans');

    expect([getAppLocale(), getFirstWeekday(), getPaperSizeId()]).toEqual(['zh-Hans-US', 0, 'letter']);
});

test("an unsupported chosen language falls back to the phone's", () => {
    activateLocale(CHINESE_PREFERENCES, 'cy');

    expect(getAppLocale()).toBe('zh-Hans-CN');
});

test('a creation without a locale stays English in a Chinese app', () => {
    activateLocale(CHINESE_PREFERENCES);

    expect([getI18n(undefined)._(msg`Language`), translateText(msg`Language`)]).toEqual(['Language', '语言']);
});

test('translateText does not parse a string as a message', () => {
    expect(translateText('Dear {name}')).toBe('Dear {name}');
});
