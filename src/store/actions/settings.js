import { createAsyncThunk } from '@reduxjs/toolkit';

import { logError } from '~/global/logger';
import { readOrQuarantineRecord } from '~/storage/quarantine';
import { writeRecords } from '~/storage/records';
import { DEFAULT_SETTINGS, SETTINGS_RECORD } from '~/storage/settingsRecord';
import { selectSettings, settingsChanged } from '~/store/reducers/settings';

/** Loads the stored settings. The app starts with the defaults when they cannot be read. */
export const loadSettings = createAsyncThunk('settings/load', async (_, { dispatch, extra }) => {
    try {
        const storedSettings = await readOrQuarantineRecord(extra.keyValueStore, SETTINGS_RECORD, DEFAULT_SETTINGS.id);
        dispatch(settingsChanged(storedSettings ?? DEFAULT_SETTINGS));
    } catch (error) {
        logError('loadSettings', error);
        dispatch(settingsChanged(DEFAULT_SETTINGS));
    }
});

/** Applies `changes` to the settings at once, then stores them. */
export const updateSettings = createAsyncThunk('settings/update', async (changes, { dispatch, getState, extra }) => {
    const record = { ...selectSettings(getState()), ...changes };

    dispatch(settingsChanged(record));
    await writeRecords(extra.keyValueStore, [{ recordType: SETTINGS_RECORD, record }]);
});
