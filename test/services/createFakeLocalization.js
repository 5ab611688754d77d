import { createEmitter } from './createEmitter';

export const BRITISH_PREFERENCES = { languageTags: ['en-GB'], regionCode: 'GB', firstWeekday: 1, is24HourClock: true };
export const AMERICAN_PREFERENCES = { languageTags: ['en-US'], regionCode: 'US', firstWeekday: 0, is24HourClock: false };
export const CHINESE_PREFERENCES = { languageTags: ['zh-CN'], regionCode: 'CN', firstWeekday: 1, is24HourClock: true };

/** Creates the language and region of a phone, which `setPreferences` changes. */
export function createFakeLocalization(initialPreferences = BRITISH_PREFERENCES) {
    const changes = createEmitter();
    let preferences = initialPreferences;

    return {
        getPreferences: () => preferences,
        subscribeToPreferences: changes.subscribe,

        setPreferences(value) {
            preferences = value;
            changes.emit();
        },
    };
}
