// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { LANGUAGES } from '~/locales/languages';

import { i18n, LiteralValuesI18n } from './i18n';

// A locale is the id of a language and the phone's region, as in en-US or zh-Hans-CN.

/** The locale of a creation that stores none. */
export const LEGACY_LOCALE = 'en-GB';

// The regions for which CLDR lists US Letter.
const LETTER_PAPER_REGION_PATTERN = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)$/;

const instancesByLocale = new Map();
let phonePreferences = null;

function findLanguage(languageTag) {
    const getLanguageCode = tag => tag.split('-')[0];
    return (
        LANGUAGES.find(({ id }) => `${languageTag}-`.startsWith(`${id}-`)) ??
        LANGUAGES.find(({ id }) => getLanguageCode(id) === getLanguageCode(languageTag))
    );
}

function chooseLanguage(languageTags) {
    return languageTags.map(findLanguage).find(Boolean) ?? LANGUAGES[0];
}

/** Applies the localization service's `preferences`. `languageId`, the choice in Settings, overrides their languages. */
export function activateLocale(preferences, languageId) {
    const language = chooseLanguage([languageId, ...preferences.languageTags].filter(Boolean));
    // Each activation renders every screen again.
    if (language.id === i18n.locale && JSON.stringify(preferences) === JSON.stringify(phonePreferences)) {
        return;
    }
    const [messages] = language.load();
    const locale = [language.id, preferences.regionCode].filter(Boolean).join('-');
    phonePreferences = preferences;
    i18n.loadAndActivate({ locale: language.id, locales: [locale], messages });
}

/** Returns the locale of the app's screens, which a new document stores as its `locale` parameter. */
export function getAppLocale() {
    return i18n.locales[0];
}

/** Returns the Lingui instance for a creation's stored `locale`, whatever the app's language is. */
export function getI18n(locale = LEGACY_LOCALE) {
    if (!instancesByLocale.has(locale)) {
        const { id, load } = chooseLanguage([locale]);
        const [messages] = load();
        instancesByLocale.set(
            locale,
            new LiteralValuesI18n({ locale: id, locales: [locale], messages: { [id]: messages } }),
        );
    }
    return instancesByLocale.get(locale);
}

/** Returns the date-fns locale that names the months and weekdays of `locale`. */
export function getDateLocale(locale = LEGACY_LOCALE) {
    const [, dateLocale] = chooseLanguage([locale]).load();
    return dateLocale;
}

/** Translates `text` if it is a `msg` descriptor. A string, such as "4:3" or a user's own words, is returned as it is. */
export function translateText(text) {
    return text?.id ? i18n._(text) : text;
}

/** Returns the first day of the phone's week. 0 is Sunday. */
export function getFirstWeekday() {
    return phonePreferences.firstWeekday;
}

export function is24HourClock() {
    return phonePreferences.is24HourClock;
}

/** Returns the office paper size of the phone's region: 'a4' or 'letter'. */
export function getPaperSizeId() {
    return LETTER_PAPER_REGION_PATTERN.test(getAppLocale()) ? 'letter' : 'a4';
}
