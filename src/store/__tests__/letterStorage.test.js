import { encryptBackup } from '~/storage/letterBackup';
import { restoreLetterBackup } from '~/store/actions/letterBackup';
import { revokeLetter, sendLetter } from '~/store/actions/letterDelivery';
import { flushRequestQueue } from '~/store/actions/letterQueue';
import { deleteLetter, saveLetter } from '~/store/actions/letters';

import { createLetterContent, createPage } from '../../../test/letters/contentFactories';
import { createSentLetter, createTestLetter, storeLetters } from '../../../test/letters/letterFactories';
import { startLetterStore } from '../../../test/letters/startLetterStore';
import { createNodeCrypto } from '../../../test/services/createNodeCrypto';
import { createTestServices } from '../../../test/services/createTestServices';
import { killAtCall } from '../../../test/services/interceptCalls';

const letterId = 'letter';
const passphrase = 'four quiet paper boats';
const EDIT = { letterId, values: createLetterContent({ title: 'Summer' }) };
const WRITE_METHODS = {
    keyValueStore: ['setItems', 'removeItems'],
    sharedLetters: ['createSharedLetter', 'revokeSharedLetter', 'deleteSharedLetter'],
};

async function createServicesWithLetters(letters) {
    const services = createTestServices({ isSignedIn: true });
    await storeLetters(services, letters);
    return services;
}

function describeState(store, server) {
    const letters = store.listLetters().map(({ title, status, revoked }) => `${revoked ? 'revoked' : status} ${title}`);
    const links = [...server.letters.values()].map(({ revoked }) => (revoked ? 'revoked link' : 'working link'));
    return [...letters.sort(), ...links].join(', ');
}

/** Interrupts `runOperation` at every step, and returns the distinct states after a restart and `runAfterRestart`. */
async function listStatesAfterInterruption(letters, runOperation, runAfterRestart = () => {}) {
    const states = new Set();
    for (let killIndex = 0, isInterrupted = true; isInterrupted; killIndex++) {
        const services = await createServicesWithLetters(letters);
        isInterrupted = await killAtCall(services, WRITE_METHODS, killIndex, killedServices =>
            startLetterStore(killedServices).then(runOperation),
        );
        const restartedStore = await startLetterStore(services);
        await runAfterRestart(restartedStore);
        states.add(describeState(restartedStore, services.server));
    }
    return [...states];
}

describe('an interruption at any step', () => {
    test('of an autosave leaves the old letter or the new one', async () => {
        const states = await listStatesAfterInterruption([createTestLetter({ id: letterId })], ({ dispatch }) =>
            dispatch(saveLetter(EDIT)),
        );

        expect(states).toEqual(['draft Spring', 'draft Summer']);
    });

    test('of a send leaves a letter that the next send delivers exactly once', async () => {
        const runSend = ({ dispatch }) => dispatch(sendLetter({ letterId, expiryDays: null })).unwrap();

        const states = await listStatesAfterInterruption([createTestLetter({ id: letterId })], runSend, runSend);

        expect(states).toEqual(['sent Spring, working link']);
    });

    test('of a revoke leaves the letter and its link in agreement', async () => {
        const states = await listStatesAfterInterruption([createSentLetter({ id: letterId })], ({ dispatch }) =>
            dispatch(revokeLetter(letterId)),
        );

        expect(states).toEqual(['sent Spring, working link', 'revoked Spring, revoked link']);
    });

    test('of a delete leaves both the letter and its link, or neither', async () => {
        const states = await listStatesAfterInterruption([createSentLetter({ id: letterId })], async ({ dispatch }) => {
            await dispatch(deleteLetter(letterId));
            await dispatch(flushRequestQueue());
        });

        expect(states).toEqual(['sent Spring, working link', '']);
    });

    test('of a restore leaves none of its letters or all of them', async () => {
        const bytes = await encryptBackup(
            createNodeCrypto(),
            [createTestLetter(), createTestLetter({ title: 'Summer' })],
            passphrase,
        );

        const states = await listStatesAfterInterruption([], ({ dispatch }) =>
            dispatch(restoreLetterBackup({ bytes, passphrase })),
        );

        expect(states).toEqual(['', 'draft Spring, draft Summer']);
    });
});

test.each([
    ['an autosave', createTestLetter, dispatch => dispatch(saveLetter(EDIT))],
    ['a send', createTestLetter, dispatch => dispatch(sendLetter({ letterId, expiryDays: null })).unwrap()],
    ['a revoke', createSentLetter, dispatch => dispatch(revokeLetter(letterId))],
    ['the delete of a sent letter', createSentLetter, dispatch => dispatch(deleteLetter(letterId))],
])('on a full disk, %s fails and changes nothing', async (_, createLetter, runOperation) => {
    const services = await createServicesWithLetters([createLetter({ id: letterId })]);
    const store = await startLetterStore(services);
    const expectedState = describeState(store, services.server);
    services.keyValueStore.setDiskFull(true);

    await expect(runOperation(store.dispatch)).rejects.toMatchObject({ code: 'disk-full' });
    expect(describeState(await startLetterStore(services), services.server)).toBe(expectedState);
});

test('a letter that is restored while its delete is queued stays, with its link revoked', async () => {
    const letter = createSentLetter({ id: letterId });
    const services = await createServicesWithLetters([letter]);
    const bytes = await encryptBackup(services.crypto, [letter], passphrase);
    const { dispatch } = await startLetterStore(services);

    await dispatch(deleteLetter(letterId));
    await dispatch(restoreLetterBackup({ bytes, passphrase }));

    expect(describeState(await startLetterStore(services), services.server)).toBe('revoked Spring, revoked link');
});

describe('saveLetter', () => {
    async function saveAndRestart(letters, edit) {
        const services = await createServicesWithLetters(letters);
        await (await startLetterStore(services)).dispatch(saveLetter(edit));
        return (await startLetterStore(services)).listLetters();
    }

    test('stores a letter that is not valid yet', async () => {
        const letters = await saveAndRestart([], { letterId, values: createLetterContent({ title: '' }) });

        expect(letters).toMatchObject([{ title: '', status: 'draft', plainText: 'The garden is in bloom.' }]);
    });

    test('stores no new letter that holds only white space', async () => {
        const values = createLetterContent({ title: ' ', pages: [createPage(' '), createPage('')] });

        expect(await saveAndRestart([], { letterId, values })).toEqual([]);
    });

    test('keeps a private letter private', async () => {
        const letters = await saveAndRestart([createTestLetter({ id: letterId, status: 'private' })], EDIT);

        expect(letters).toMatchObject([{ title: 'Summer', status: 'private' }]);
    });

    test('never changes a sent letter', async () => {
        const letter = createSentLetter({ id: letterId });

        expect(await saveAndRestart([letter], EDIT)).toMatchObject([letter]);
    });

    test('writes one record and reads none, however many letters there are', async () => {
        const services = await createServicesWithLetters(Array.from({ length: 200 }, () => createTestLetter()));
        const { dispatch } = await startLetterStore(services);
        const readSpies = ['getItem', 'getItems', 'listKeys'].map(name => jest.spyOn(services.keyValueStore, name));
        const writeSpy = jest.spyOn(services.keyValueStore, 'setItems');

        await dispatch(saveLetter(EDIT));

        expect(readSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
        expect(writeSpy.mock.calls).toEqual([[[[`letter:${letterId}`, expect.any(String)]]]]);
    });

    test("30 letters of 300 KB save, send and reopen within Android's storage limits", async () => {
        const services = await createServicesWithLetters([]);
        const { dispatch } = await startLetterStore(services);
        const text = 'long '.repeat(60_000);

        for (let index = 0; index < 30; index++) {
            await dispatch(
                saveLetter({ letterId: `letter-${index}`, values: createLetterContent({ pages: [createPage(text)] }) }),
            );
        }
        await dispatch(sendLetter({ letterId: 'letter-0', expiryDays: null })).unwrap();

        expect((await startLetterStore(services)).listLetters().filter(letter => letter.plainText === text)).toHaveLength(
            30,
        );
    });
});
