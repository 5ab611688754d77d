import { getCalendars, getLocales } from 'expo-localization';

import { emitAppState } from '../../../test/emitAppState';
import { createLocalization } from '../createLocalization';

jest.mock('expo-localization', () => ({
    getCalendars: jest.fn(),
    getLocales: jest.fn(),
    Weekday: { SUNDAY: 1, MONDAY: 2 },
}));

test('the preferences list the languages in order, and count weekdays from 0', () => {
    getLocales.mockReturnValue([
        { languageTag: 'zh-Hans-US', regionCode: 'US' },
        { languageTag: 'en-GB', regionCode: 'US' },
    ]);
    getCalendars.mockReturnValue([{ firstWeekday: 1, uses24hourClock: false }]);

    expect(createLocalization().getPreferences()).toEqual({
        languageTags: ['zh-Hans-US', 'en-GB'],
        regionCode: 'US',
        firstWeekday: 0,
        is24HourClock: false,
    });
});

test('a phone that reports no calendar settings gets Monday and a 24-hour clock', () => {
    getLocales.mockReturnValue([{ languageTag: 'en', regionCode: null }]);
    getCalendars.mockReturnValue([{ firstWeekday: null, uses24hourClock: null }]);

    expect(createLocalization().getPreferences()).toMatchObject({ firstWeekday: 1, is24HourClock: true });
});

test('a subscriber is called when the app returns to the foreground', () => {
    const listener = jest.fn();
    createLocalization().subscribeToPreferences(listener);

    emitAppState('active');

    expect(listener).toHaveBeenCalledTimes(1);
});
