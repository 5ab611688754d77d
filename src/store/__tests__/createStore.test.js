import { createAsyncThunk } from '@reduxjs/toolkit';

import { getLogEntries } from '~/global/logger';

import { createStore } from '../createStore';

test('a rejected thunk is logged', async () => {
    const runRequest = createAsyncThunk('request', () => Promise.reject(new Error('failed')));

    await createStore({}).dispatch(runRequest());

    expect(getLogEntries().at(-1).message).toBe('request/rejected: Error: failed');
});

test('an aborted thunk is not logged', async () => {
    const expectedEntries = getLogEntries();
    const runRequest = createAsyncThunk('request', () => new Promise(() => {}));
    const request = createStore({}).dispatch(runRequest());

    request.abort();
    await request;

    expect(getLogEntries()).toEqual(expectedEntries);
});
