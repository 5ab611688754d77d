import { CREATION_RECORD, listOutputFileNames } from '~/storage/creationRecord';
import { listPhotoFileNames } from '~/storage/editorDraftRecord';
import { getIndexedStore } from '~/storage/keyIndex';
import { readRecord } from '~/storage/records';
import { STAMP_RECORD } from '~/storage/stampRecord';
import { createStore } from '~/store/createStore';

import { createTestDraft } from '../../../../test/editor/createTestDraft';
import { listDataKeys } from '../../../../test/listDataKeys';
import { createScenePhoto } from '../../../../test/pixels/photoFactories';
import { createMemoryDeviceServices } from '../../../../test/services/createMemoryDeviceServices';
import { interceptCalls, killAtCall, STORAGE_WRITE_METHODS } from '../../../../test/services/interceptCalls';
import { deleteCreations, saveCreation } from '../creations';
import { discardEditorDraft, loadEditorDraft, saveEditorDraft } from '../editorDrafts';
import { deleteUnreferencedFiles } from '../fileCleanup';

const BYTES = createScenePhoto({ width: 4, height: 3 }).image.encodeToBytes();
const PHOTO = { fileName: 'photo.jpg', previewFileName: 'photo-preview.jpg', width: 4, height: 3 };
const DRAFT_ID = 'stampStudio';

function runThunk(services, thunk) {
    return createStore(services).dispatch(thunk);
}

function createStampThunk(id) {
    const createRecords = ({ createdAt }) => [
        {
            recordType: STAMP_RECORD,
            record: { id, creationId: id, denomination: '1st', postmarkDate: '2027-01-01', createdAt },
        },
    ];
    const output = { bytes: BYTES, format: 'png', width: 1, height: 1, thumbnail: { bytes: BYTES, format: 'png' } };
    const extraFiles = { video: { bytes: BYTES, extension: 'mov' } };
    return saveCreation({ id, toolId: DRAFT_ID, params: {}, photos: [PHOTO], output, extraFiles, createRecords });
}

function saveStamp(services, id) {
    return runThunk(services, createStampThunk(id));
}

async function exportDraft(services) {
    await saveStamp(services, 'first');
    await runThunk(services, discardEditorDraft(DRAFT_ID, [PHOTO]));
}

async function createServicesWithDraft() {
    const services = createMemoryDeviceServices();
    await Promise.all(listPhotoFileNames([PHOTO]).map(fileName => services.cacheStore.saveFile(fileName, BYTES)));
    await runThunk(services, saveEditorDraft(createTestDraft({ id: DRAFT_ID, creationId: 'first', photos: [PHOTO] })));
    return services;
}

async function createServicesWithCreation() {
    const services = await createServicesWithDraft();
    await exportDraft(services);
    return services;
}

function listStoredNames({ keyValueStore, mediaStore, cacheStore }) {
    const [mediaFileNames, cacheFileNames] = [mediaStore, cacheStore].map(({ files }) => [...files.keys()].sort());
    return { keys: listDataKeys(keyValueStore).sort(), mediaFileNames, cacheFileNames };
}

// Returns the distinct states that the next launch leaves, over a kill at each write of `task`.
async function listStatesAfterKills(createServices, task) {
    const states = new Set();
    for (let killIndex = 0, isKilled = true; isKilled; killIndex++) {
        const services = await createServices();
        isKilled = await killAtCall(services, STORAGE_WRITE_METHODS, killIndex, task);
        await runThunk(services, deleteUnreferencedFiles());
        states.add(JSON.stringify(listStoredNames(services)));
    }
    return [...states].map(json => JSON.parse(json));
}

describe('export', () => {
    test('stores the output, the sources and the tool’s records', async () => {
        const services = await createServicesWithCreation();

        const creation = await readRecord(services.keyValueStore, CREATION_RECORD, 'first');

        expect(listStoredNames(services)).toEqual({
            keys: ['creation:first', 'stamp:first'],
            mediaFileNames: [...listOutputFileNames(creation), ...creation.sourceUris].sort(),
            cacheFileNames: [],
        });
    });

    test('a kill at any write leaves the draft or the complete creation', async () => {
        const expectedStates = [await createServicesWithDraft(), await createServicesWithCreation()].map(listStoredNames);

        expect(await listStatesAfterKills(createServicesWithDraft, exportDraft)).toEqual(expectedStates);
    });

    test.each([0, 1, 2, 3, 4, 5, 6])('a disk that fills at write %i leaves no record and no file', async fullIndex => {
        const services = await createServicesWithDraft();
        const fillingServices = interceptCalls(services, STORAGE_WRITE_METHODS, (writeIndex, runWrite) => {
            [services.mediaStore, services.keyValueStore].forEach(store => store.setDiskFull(writeIndex >= fullIndex));
            return runWrite();
        });

        await expect(saveStamp(fillingServices, 'first')).rejects.toMatchObject({ code: 'disk-full' });

        const { keys, mediaFileNames } = listStoredNames(services);
        expect(keys.filter(key => key.endsWith(':first'))).toEqual([]);
        expect(mediaFileNames).toEqual([]);
    });

    test('works when the pendingCleanup record is corrupt', async () => {
        const services = await createServicesWithDraft();
        services.keyValueStore.items.set('pendingCleanup:media', '{');

        expect(await saveStamp(services, 'first')).toMatchObject({ id: 'first' });
    });

    test('keeps its sources when the creation that shares them is deleted concurrently', async () => {
        const services = await createServicesWithCreation();
        const { saveFile } = services.mediaStore;
        services.mediaStore.saveFile = (...args) => new Promise(setImmediate).then(() => saveFile(...args));
        const { dispatch } = createStore(services);

        await Promise.all([dispatch(createStampThunk('second')), dispatch(deleteCreations(['first']))]);

        expect(await services.mediaStore.hasFile(PHOTO.fileName)).toBe(true);
    });

    test('a failure keeps the sources that an earlier creation uses', async () => {
        const services = await createServicesWithCreation();
        const { mediaFileNames } = listStoredNames(services);
        services.keyValueStore.setDiskFull(true);

        await expect(saveStamp(services, 'second')).rejects.toMatchObject({ code: 'disk-full' });

        expect(listStoredNames(services).mediaFileNames).toEqual(mediaFileNames);
    });
});

describe('delete', () => {
    const EMPTY_STATE = { keys: [], mediaFileNames: [], cacheFileNames: [] };
    const deleteFirstCreation = services => runThunk(services, deleteCreations(['first']));

    test('a kill at any write leaves the complete creation or nothing', async () => {
        const expectedStates = [listStoredNames(await createServicesWithCreation()), EMPTY_STATE];

        expect(await listStatesAfterKills(createServicesWithCreation, deleteFirstCreation)).toEqual(expectedStates);
    });

    test('works on a full disk', async () => {
        const services = await createServicesWithCreation();
        services.keyValueStore.setDiskFull(true);

        await deleteFirstCreation(services);

        expect(listStoredNames(services)).toEqual(EMPTY_STATE);
    });

    test('keeps the sources that another creation uses', async () => {
        const services = await createServicesWithCreation();
        await saveStamp(services, 'second');

        await deleteFirstCreation(services);

        expect(await services.mediaStore.hasFile(PHOTO.fileName)).toBe(true);
    });

    test('keeps the sources that an unreadable creation names, and no others', async () => {
        const services = await createServicesWithCreation();
        services.keyValueStore.items.set('creation:damaged', `{"sourceUris":["${PHOTO.fileName}"],"par`);

        await deleteFirstCreation(services);

        expect(listStoredNames(services).mediaFileNames).toEqual([PHOTO.fileName]);
    });
});

describe('launch cleanup', () => {
    test.each([
        ['creation:first', createServicesWithCreation],
        [`unfinishedWork:${DRAFT_ID}`, createServicesWithDraft],
    ])('deletes no file when %s cannot be read', async (key, createServices) => {
        const services = await createServices();
        await killAtCall(services, STORAGE_WRITE_METHODS, 1, killedServices => saveStamp(killedServices, 'second'));
        services.keyValueStore.items.set(key, '{');
        const { mediaFileNames, cacheFileNames } = listStoredNames(services);

        await runThunk(services, deleteUnreferencedFiles());

        expect(listStoredNames(services)).toMatchObject({ mediaFileNames, cacheFileNames });
    });

    test('deletes the working copies of an exported draft although another draft cannot be read', async () => {
        const services = await createServicesWithDraft();
        await saveStamp(services, 'first');
        await getIndexedStore(services.keyValueStore).setItems([['unfinishedWork:postcard', '{']]);

        await runThunk(services, deleteUnreferencedFiles());

        expect(listStoredNames(services).cacheFileNames).toEqual([]);
    });

    test('keeps the files of an export that is in progress', async () => {
        const services = await createServicesWithDraft();
        let cleanup;
        const store = createStore(
            interceptCalls(services, STORAGE_WRITE_METHODS, async (writeIndex, runWrite) => {
                await runWrite();
                cleanup ??= services.mediaStore.files.size > 0 ? store.dispatch(deleteUnreferencedFiles()) : undefined;
                await new Promise(setImmediate);
            }),
        );

        await store.dispatch(createStampThunk('first'));
        await cleanup;

        const expectedFileNames = listStoredNames(await createServicesWithCreation()).mediaFileNames;
        expect(listStoredNames(services).mediaFileNames).toEqual(expectedFileNames);
    });

    test('creates a record for an output that has none, and deletes the interrupted export', async () => {
        const services = await createServicesWithCreation();
        const lostCreation = await readRecord(services.keyValueStore, CREATION_RECORD, 'first');
        services.keyValueStore.items.clear();
        await killAtCall(services, STORAGE_WRITE_METHODS, 3, killedServices => saveStamp(killedServices, 'second'));

        await runThunk(services, deleteUnreferencedFiles());

        expect(listStoredNames(services)).toMatchObject({
            keys: ['creation:first'],
            mediaFileNames: listOutputFileNames(lostCreation).sort(),
        });
    });

    test('lists no records after a normal exit', async () => {
        const services = await createServicesWithCreation();
        const listKeysSpy = jest.spyOn(services.keyValueStore, 'listKeys');

        await runThunk(services, deleteUnreferencedFiles());

        expect(listKeysSpy).not.toHaveBeenCalled();
    });
});

describe('an editor draft', () => {
    test('loses only its photos when the system empties the cache', async () => {
        const services = await createServicesWithDraft();
        services.cacheStore.files.clear();

        expect(await runThunk(services, loadEditorDraft(DRAFT_ID))).toMatchObject({
            document: { items: [{ photos: [] }] },
            missingPhotoCount: 1,
        });
    });

    test('is not loaded once its creation exists', async () => {
        const services = await createServicesWithDraft();
        await saveStamp(services, 'first');

        expect(await runThunk(services, loadEditorDraft(DRAFT_ID))).toBeNull();
    });

    test('does not block its tool when it is corrupt', async () => {
        const services = createMemoryDeviceServices();
        services.keyValueStore.items.set(`unfinishedWork:${DRAFT_ID}`, '{');

        expect(await runThunk(services, loadEditorDraft(DRAFT_ID))).toBeNull();
    });
});
