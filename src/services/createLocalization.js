import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { subscribeToForeground } from '~/global/subscribeToForeground';

function getPreferences() {
    const locales = getLocales();
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    return {
        languageTags: locales.map(locale => locale.languageTag),
        regionCode: locales[0].regionCode,
        firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
        is24HourClock: uses24hourClock ?? true,
    };
}

/** Creates the service for the phone's language and region. They change while the app is in the background. */
export function createLocalization() {
    return { getPreferences, subscribeToPreferences: subscribeToForeground };
}
