import { AppError } from '~/errors/AppError';

import { getLogEntries, logError, logWarning, MAX_LOG_ENTRY_COUNT } from '../logger';

const getLastMessage = () => getLogEntries().at(-1).message;

test.each([
    ['a letter link', 'https://letters.example.com/l/abc#k=def'],
    ['a share key', 'q83vEjRWeJCrze8SNFZ4kKvN7xI0VniQq83vEjRWeJA='],
    ['a letter id', 'q83vEjRWeJCrze8SNFZ4kK'],
    ['an email address', 'writer@example.com'],
])('%s is redacted', (description, secret) => {
    logError('send', new Error(`failed for ${secret} twice`));

    expect(getLastMessage()).toBe('send: Error: failed for [redacted] twice');
});

test('a cancellation is not logged', () => {
    const previousEntries = getLogEntries();

    logError('recordPreview', new AppError('cancelled', 'the preview renderer is disposed'));

    expect(getLogEntries()).toEqual(previousEntries);
});

test('a long action type is not redacted', () => {
    logWarning('settings/update/rejected');

    expect(getLastMessage()).toBe('settings/update/rejected');
});

test('the log drops its oldest entry when it is full', () => {
    for (let entryIndex = 0; entryIndex <= MAX_LOG_ENTRY_COUNT; entryIndex++) {
        logWarning(`entry ${entryIndex}`);
    }

    expect(getLogEntries()[0].message).toBe('entry 1');
});
