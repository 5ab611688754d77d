import { restoreLetters } from '~/store/actions/letterDeletion';
import { sendLetter } from '~/store/actions/letterDelivery';
import { saveLetter, saveRemovedPage, saveSendOptions } from '~/store/actions/letters';

import { createLetterContent, createPage } from '../../../test/letters/contentFactories';
import { createSentLetter, createTestLetter, storeLetters } from '../../../test/letters/letterFactories';
import { startLetterDevice, startLetterStore } from '../../../test/letters/startLetterStore';
import { createTestServices } from '../../../test/services/createTestServices';

const letterId = 'letter';
const EDIT = { letterId, values: createLetterContent({ title: 'Summer' }) };

async function createServicesWithLetters(letters) {
    const services = createTestServices({ isSignedIn: true });
    await storeLetters(services, letters);
    return services;
}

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

    test('stores no new letter that contains only white space', async () => {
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
        await dispatch(sendLetter({ letterId: 'letter-0' }));

        expect((await startLetterStore(services)).listLetters().filter(letter => letter.plainText === text)).toHaveLength(
            30,
        );
    });
});

test('an autosave keeps the send options', async () => {
    const { dispatch, listLetters } = await startLetterDevice([createTestLetter({ id: letterId })]);
    const options = { to: 'Grandma', canKeep: false, expiryDays: 1 };
    await dispatch(saveSendOptions(letterId, options));

    await dispatch(saveLetter(EDIT));

    expect(listLetters()).toMatchObject([{ title: 'Summer', ...options }]);
});

test('initialNames set only the names that the send options have not changed', async () => {
    const { dispatch, listLetters } = await startLetterDevice([]);
    const values = createLetterContent({ initialNames: { to: 'Grandma', from: 'Your grandson' } });
    await dispatch(saveLetter({ letterId, values }));
    await dispatch(saveSendOptions(letterId, { to: 'Nana' }));

    await dispatch(saveLetter({ letterId, values: { ...values, title: 'Summer' } }));

    expect(listLetters()).toMatchObject([{ to: 'Nana', from: 'Your grandson' }]);
});

test('a page that is removed from a private letter stays private in Recently Deleted', async () => {
    const { dispatch, listDeletedLetters } = await startLetterDevice([
        createTestLetter({ id: letterId, status: 'private' }),
    ]);

    await dispatch(saveRemovedPage(letterId, createLetterContent({ pages: [createPage('Two')] })));

    expect(listDeletedLetters()).toMatchObject([{ status: 'private', plainText: 'Two' }]);
});

describe('Keep private on a draft', () => {
    const removePage = saveRemovedPage(letterId, createLetterContent({ title: 'Page 2' }));
    const keepPrivate = saveLetter({ ...EDIT, shouldKeepPrivate: true });

    test('makes its removed pages in Recently Deleted private', async () => {
        const { dispatch, listDeletedLetters } = await startLetterDevice([createTestLetter({ id: letterId })]);
        await dispatch(removePage);

        await dispatch(keepPrivate);

        expect(listDeletedLetters()).toMatchObject([{ status: 'private' }]);
    });

    test('leaves a removed page that was restored in Drafts', async () => {
        const { dispatch, listLetters } = await startLetterDevice([createTestLetter({ id: letterId })]);
        await dispatch(restoreLetters([await dispatch(removePage)]));

        await dispatch(keepPrivate);

        expect(listLetters().find(letter => letter.title === 'Page 2').status).toBe('draft');
    });
});
