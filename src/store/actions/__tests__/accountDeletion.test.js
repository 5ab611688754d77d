import { AppError } from '~/errors/AppError';
import { selectDeletionOutcome, selectIsDeletionUnconfirmed, selectUser, userChanged } from '~/store/reducers/account';
import { selectSettings } from '~/store/reducers/settings';

import { createLetterContent } from '../../../../test/letters/contentFactories';
import { createSentLetter, createTestLetter } from '../../../../test/letters/letterFactories';
import { startLetterDevice, startLetterStore } from '../../../../test/letters/startLetterStore';
import { FAULT_CASES, injectFaultAtEachStep } from '../../../../test/phone/injectFaults';
import { TEST_ACCOUNT } from '../../../../test/services/createMemoryBackendServices';
import { deleteAccount, finishAccountDeletions } from '../accountDeletion';
import { saveLetter } from '../letters';
import { updateSettings } from '../settings';

const OTHER_ACCOUNT = { ...TEST_ACCOUNT, uid: 'other-user', email: 'other@example.com' };
const OTHER_LETTER = createSentLetter({ title: 'Other', ownerId: OTHER_ACCOUNT.uid });
const LETTERS = [createSentLetter(), createTestLetter({ status: 'private' }), OTHER_LETTER];

const deleteWithLocalLetters = deleteAccount({ credential: TEST_ACCOUNT, shouldDeleteLocalLetters: true });
const listTitles = device => device.listLetters().map(letter => letter.title);

async function startUnconfirmedDeletion() {
    const device = await startLetterDevice(LETTERS);
    jest.spyOn(device.services.accountFunctions, 'deleteAccount').mockRejectedValueOnce(new AppError('timeout', 'no reply'));
    await expect(device.dispatch(deleteWithLocalLetters)).rejects.toMatchObject({ code: 'timeout' });
    return device;
}

async function launchApp(services) {
    const device = await startLetterStore(services);
    services.auth.subscribeToUser(user => device.dispatch(userChanged(user)));
    await device.dispatch(finishAccountDeletions());
    return device;
}

test("deleting local letters leaves another account's letter, and its link after that account signs in", async () => {
    const { dispatch, server, services } = await startLetterDevice(LETTERS);
    server.addAccount(OTHER_ACCOUNT);

    await dispatch(deleteWithLocalLetters);
    await services.auth.signIn(OTHER_ACCOUNT);

    expect((await launchApp(services)).listLetters()).toMatchObject([OTHER_LETTER]);
    expect([...server.letters.keys()]).toEqual([OTHER_LETTER.remoteId]);
});

test('deleting local letters removes lastFrom from the settings', async () => {
    const { dispatch, getState } = await startLetterDevice(LETTERS);
    await dispatch(updateSettings({ lastFrom: 'Dad' }));

    await dispatch(deleteWithLocalLetters);

    expect(selectSettings(getState()).lastFrom).toBeUndefined();
});

test('a deletion that was retried on a full disk marks its letters as revoked once there is space', async () => {
    const { dispatch, services } = await startLetterDevice([createSentLetter()]);
    const { accountFunctions, keyValueStore } = services;
    const sendDeletion = accountFunctions.deleteAccount;
    accountFunctions.deleteAccount = request => sendDeletion(request).then(() => keyValueStore.setDiskFull(true));
    await expect(dispatch(deleteAccount({ credential: TEST_ACCOUNT, shouldDeleteLocalLetters: false }))).rejects.toThrow();
    await dispatch(finishAccountDeletions()).catch(() => {});

    accountFunctions.deleteAccount = sendDeletion;
    keyValueStore.setDiskFull(false);

    expect((await launchApp(services)).listLetters()).toMatchObject([{ revoked: true }]);
});

describe('an unconfirmed deletion', () => {
    test('deletes no local letter', async () => {
        const device = await startUnconfirmedDeletion();

        expect(selectIsDeletionUnconfirmed(device.getState())).toBe(true);
        expect(device.listLetters()).toHaveLength(LETTERS.length);
    });

    test('is finished at the next launch', async () => {
        const { server, services } = await startUnconfirmedDeletion();

        const device = await launchApp(services);

        expect([server.accounts.size, selectUser(device.getState()), listTitles(device)]).toEqual([0, null, ['Other']]);
    });

    test('keeps a letter that was written after its request', async () => {
        jest.useFakeTimers({ advanceTimers: true });
        const { dispatch, services } = await startUnconfirmedDeletion();
        jest.advanceTimersByTime(1000);
        await dispatch(saveLetter({ letterId: 'new', values: createLetterContent({ title: 'New' }) }));
        jest.useRealTimers();

        expect(listTitles(await launchApp(services))).toEqual(['New', 'Other']);
    });

    test('is rejected under another account, and deletes nothing', async () => {
        const { server, services } = await startUnconfirmedDeletion();
        server.addAccount(OTHER_ACCOUNT);
        await services.auth.signIn(OTHER_ACCOUNT);

        const device = await launchApp(services);

        expect(selectDeletionOutcome(device.getState())).toBe('rejected');
        expect([server.accounts.size, device.listLetters().length]).toEqual([2, LETTERS.length]);
    });
});

test.each(FAULT_CASES)(
    'after a $fault on $platform at any step, a deletion is complete or has not started',
    async faultCase => {
        await injectFaultAtEachStep(faultCase, {
            setUp: services => startLetterDevice(LETTERS, services),
            runTask: (services, device) => device.dispatch(deleteWithLocalLetters),
            async verifyState(services) {
                const device = await launchApp(services);

                const state = [
                    services.server.accounts.size,
                    selectUser(device.getState())?.uid,
                    device.listLetters().length,
                ];
                expect([
                    [1, TEST_ACCOUNT.uid, LETTERS.length],
                    [0, undefined, 1],
                ]).toContainEqual(state);
            },
        });
    },
);
