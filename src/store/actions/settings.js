import { activateLocale } from '~/global/locale';
import { readOrQuarantineRecord } from '~/storage/quarantine';
import { writeRecords } from '~/storage/records';
import { DEFAULT_SETTINGS, SETTINGS_RECORD } from '~/storage/settingsRecord';
import { selectSettings, settingsChanged } from '~/store/reducers/settings';

function applySettings(settings) {
    return (dispatch, getState, { localization }) => {
        activateLocale(localization.getPreferences(), settings.languageId);
        dispatch(settingsChanged(settings));
    };
}

/** Follows the phone's language and region. Returns the function that stops it. */
export function startLocaleSync() {
    return (dispatch, getState, { localization }) =>
        localization.subscribeToPreferences(() =>
            activateLocale(localization.getPreferences(), selectSettings(getState()).languageId),
        );
}

/** Loads the stored settings. When they cannot be read, it applies the defaults before it rejects. */
export function loadSettings() {
    return async (dispatch, getState, { keyValueStore }) => {
        try {
            const storedSettings = await readOrQuarantineRecord(keyValueStore, SETTINGS_RECORD, DEFAULT_SETTINGS.id);
            dispatch(applySettings(storedSettings ?? DEFAULT_SETTINGS));
        } catch (error) {
            dispatch(applySettings(DEFAULT_SETTINGS));
            throw error;
        }
    };
}

/** Applies `changes` to the settings at once, then stores them. */
export function updateSettings(changes) {
    return async (dispatch, getState, { keyValueStore }) => {
        const record = { ...selectSettings(getState()), ...changes };

        dispatch(applySettings(record));
        await writeRecords(keyValueStore, [{ recordType: SETTINGS_RECORD, record }]);
    };
}

/** Stores the From with which the next letter starts. Undefined removes it. */
export function saveLastFrom(lastFrom) {
    return async (dispatch, getState) => {
        if (lastFrom !== selectSettings(getState()).lastFrom) {
            await dispatch(updateSettings({ lastFrom }));
        }
    };
}
