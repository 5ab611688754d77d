import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '~/storage/settingsRecord';

export const settingsSlice = createSlice({
    name: 'settings',
    initialState: { isLoaded: false, values: DEFAULT_SETTINGS },
    reducers: {
        settingsChanged: (state, { payload: values }) => ({ isLoaded: true, values }),
    },
    selectors: {
        selectSettings: state => state.values,
        selectAreSettingsLoaded: state => state.isLoaded,
        selectLetterTextScale: state => state.values.letterTextScale ?? 1,
    },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings, selectAreSettingsLoaded, selectLetterTextScale } = settingsSlice.selectors;
