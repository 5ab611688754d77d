import { selectLetterById } from '~/store/reducers/letters';
import { selectLockState } from '~/store/reducers/privateLock';

import { createLetterContent } from '../../../../test/letters/contentFactories';
import { createTestLetter } from '../../../../test/letters/letterFactories';
import { startLetterDevice, startLetterStore } from '../../../../test/letters/startLetterStore';
import { TEST_ACCOUNT } from '../../../../test/services/createMemoryBackendServices';
import { deleteAccount } from '../accountDeletion';
import { createLetterBackup } from '../letterBackup';
import { saveLetter } from '../letters';
import { disablePrivateLock, enablePrivateLock, loadPrivateLock, unlockPrivate } from '../privateLock';

const LETTERS = [createTestLetter({ id: 'private', status: 'private' }), createTestLetter({ id: 'draft' })];
const createBackup = createLetterBackup({ passphrase: 'four quiet paper boats' });

async function startLockedDevice() {
    const device = await startLetterDevice(LETTERS);
    await device.dispatch(enablePrivateLock());
    return device;
}

async function readLockStateAtLaunch(services) {
    const { dispatch, getState } = await startLetterStore(services);
    await Promise.allSettled([dispatch(loadPrivateLock())]);
    return selectLockState(getState());
}

test('the selectors omit a private letter while it is locked', async () => {
    const { getState, listLetters } = await startLockedDevice();

    expect([listLetters().length, selectLetterById(getState(), 'private')]).toEqual([1, undefined]);
});

test('the selectors include a private letter after the unlock', async () => {
    const { dispatch, listLetters } = await startLockedDevice();

    await dispatch(unlockPrivate());

    expect(listLetters()).toHaveLength(2);
});

test('a launch starts locked', async () => {
    const { dispatch, services } = await startLockedDevice();
    await dispatch(unlockPrivate());

    expect(await readLockStateAtLaunch(services)).toBe('locked');
});

test("a launch starts locked when the lock's record is corrupt", async () => {
    const { services } = await startLockedDevice();
    await services.keyValueStore.setItems([['privateLock:app', '{"isEnab']]);

    expect(await readLockStateAtLaunch(services)).toBe('locked');
});

test.each([
    ['an unlock', unlockPrivate()],
    ['turning the lock off', disablePrivateLock()],
    ['a backup', createBackup],
    ['deleting local letters with an account', deleteAccount({ credential: TEST_ACCOUNT, shouldDeleteLocalLetters: true })],
])('%s changes nothing when the prompt fails', async (_, thunk) => {
    const { dispatch, getState, services } = await startLockedDevice();
    const expectedItems = new Map(services.keyValueStore.items);
    services.localAuthentication.setFailureCode('authentication-failed');

    await expect(dispatch(thunk)).rejects.toMatchObject({ code: 'authentication-failed' });

    expect([selectLockState(getState()), services.keyValueStore.items, services.cacheStore.files.size]).toEqual([
        'locked',
        expectedItems,
        0,
    ]);
});

test('turning the lock off prompts even while it is unlocked', async () => {
    const { dispatch, services } = await startLockedDevice();
    await dispatch(unlockPrivate());

    await dispatch(disablePrivateLock());

    expect(services.localAuthentication.promptMessages.at(-1)).toMatch(/^Turn off/);
    expect(await readLockStateAtLaunch(services)).toBe('off');
});

test('a backup that starts while locked contains the private letters', async () => {
    const { dispatch } = await startLockedDevice();

    expect(await dispatch(createBackup)).toMatchObject({ letterCount: 2 });
});

test('an autosave while locked is stored, and the letter stays private', async () => {
    const { dispatch, getState } = await startLockedDevice();

    await dispatch(saveLetter({ letterId: 'private', values: createLetterContent({ title: 'Edited' }) }));
    await dispatch(unlockPrivate());

    expect(selectLetterById(getState(), 'private')).toMatchObject({ title: 'Edited', status: 'private' });
});

describe('on a phone without a passcode', () => {
    test('letters that were locked earlier unlock', async () => {
        const { dispatch, listLetters, services } = await startLockedDevice();
        services.localAuthentication.setHasPasscode(false);

        await dispatch(unlockPrivate());

        expect(listLetters()).toHaveLength(2);
    });

    test('the lock cannot be turned on', async () => {
        const { dispatch, services } = await startLetterDevice(LETTERS);
        services.localAuthentication.setHasPasscode(false);

        await expect(dispatch(enablePrivateLock())).rejects.toMatchObject({ code: 'passcode-not-set' });
    });
});
