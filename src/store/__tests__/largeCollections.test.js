import { LETTER_RECORD } from '~/storage/letterRecord';
import { deleteRecords, listRecords, saveRecords } from '~/store/actions/collections';
import { recoverLostCreations } from '~/store/actions/fileCleanup';
import { saveLetter } from '~/store/actions/letters';
import { createStore } from '~/store/createStore';
import { creationCollection, deliveryRequestCollection, letterCollection } from '~/store/reducers/collections';

import { createTestLetter, storeLetters } from '../../../test/letters/letterFactories';
import { createSimulatedPhone } from '../../../test/phone/createSimulatedPhone';
import storageBridge from '../../../test/phone/storageBridge';
import { createScenePhoto } from '../../../test/pixels/photoFactories';

async function openLetters(platform, letterCount) {
    const phone = await createSimulatedPhone(platform);
    const letters = Array.from({ length: letterCount }, () => createTestLetter());
    await storeLetters(phone.services, letters);
    const store = createStore(phone.services);
    // Launch loads the requests, which writes the key index once.
    await store.dispatch(listRecords(deliveryRequestCollection));
    await store.dispatch(listRecords(letterCollection));
    const runAutosave = () =>
        store.dispatch(saveLetter({ letterId: letters[0].id, values: { ...letters[0], title: 'Edited' } }));
    return { phone, store, letters, runAutosave };
}

async function measureAutosaveBytes(platform, letterCount) {
    const { phone, runAutosave } = await openLetters(platform, letterCount);
    phone.storage.writtenByteCount = 0;
    await runAutosave();
    return phone.storage.writtenByteCount;
}

afterEach(() => jest.restoreAllMocks());

test.each(['ios', 'android'])('an autosave on %s writes as few bytes among 5,000 letters as alone', async platform => {
    const byteCount = await measureAutosaveBytes(platform, 5000);

    expect(byteCount).toBe(await measureAutosaveBytes(platform, 1));
    expect(byteCount).toBeLessThan(1100);
});

test('an autosave does not copy the loaded records', async () => {
    const { store, runAutosave } = await openLetters('android', 200);
    const { recordsById } = store.getState().records.letter;

    await runAutosave();

    expect(store.getState().records.letter.recordsById).toBe(recordsById);
});

test('concurrent loads of a collection read each record once', async () => {
    const { services } = await createSimulatedPhone('android');
    await storeLetters(services, [createTestLetter()]);
    const multiGetSpy = jest.spyOn(storageBridge, 'multiGet');
    const { dispatch } = createStore(services);

    await Promise.all([dispatch(listRecords(letterCollection)), dispatch(listRecords(letterCollection))]);

    expect(multiGetSpy).toHaveBeenCalledTimes(1);
});

test('a collection reflects hundreds of saves and removals', async () => {
    const { store, letters } = await openLetters('android', 300);

    for (const [index, letter] of letters.entries()) {
        const change = { recordType: LETTER_RECORD, id: letter.id, record: { ...letter, title: 'Kept' } };
        await store.dispatch(index % 2 === 0 ? saveRecords([change]) : deleteRecords([change]));
    }

    expect(letterCollection.selectAll(store.getState()).map(letter => letter.title)).toEqual(Array(150).fill('Kept'));
});

test('2,000 lost creations are recovered with their thumbnails in one write', async () => {
    const { services } = await createSimulatedPhone('ios');
    const bytes = createScenePhoto({ width: 4, height: 3 }).image.encodeToBytes();
    for (let index = 0; index < 2000; index++) {
        const id = services.crypto.createUuid();
        await services.mediaStore.saveFile(`deckle-${id}.png`, bytes);
        await services.mediaStore.saveFile(`${id}-thumbnail.png`, bytes);
    }
    const multiSetSpy = jest.spyOn(storageBridge, 'multiSet');
    const { dispatch } = createStore(services);

    await dispatch(recoverLostCreations());

    const creations = await dispatch(listRecords(creationCollection));
    expect(creations.filter(({ id, thumbnailUri }) => thumbnailUri === `${id}-thumbnail.png`)).toHaveLength(2000);
    expect(multiSetSpy).toHaveBeenCalledTimes(1);
});
