import { createFakeLocalization } from '../../../test/services/createFakeLocalization';

function getDefaultPreferences(languageTag) {
    const locale = new Intl.Locale(languageTag).maximize();
    return {
        languageTags: [languageTag],
        regionCode: locale.region,
        // Intl numbers the days from Monday, 1, to Sunday, 7. Firefox has no getWeekInfo.
        firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
        is24HourClock: !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12,
    };
}

/** Creates a phone that has the browser's locale until `setLocale(languageTag)`. */
export function createBrowserLocalization() {
    const localization = createFakeLocalization(getDefaultPreferences(navigator.language));
    return { ...localization, setLocale: languageTag => localization.setPreferences(getDefaultPreferences(languageTag)) };
}
