import { listFileNames } from '~/storage/creationRecord';
import { listPhotoFileNames } from '~/storage/editorDraftRecord';
import { createStore } from '~/store/createStore';
import { creationCollection, stampCollection, ticketStubCollection } from '~/store/reducers/collections';

import { loadDeletedItems } from '../../../../test/loadDeletedItems';
import { createSimulatedPhone } from '../../../../test/phone/createSimulatedPhone';
import { FAULT_CASES, injectFaultAtEachStep } from '../../../../test/phone/injectFaults';
import { listRecords } from '../collections';
import { deleteCreations, saveCreation } from '../creations';
import { deleteUnreferencedFiles } from '../fileCleanup';
import { purgeItems, restoreItems, softDeleteCreations } from '../recentlyDeleted';
import { renameRecord } from '../stubsAndStamps';

const CREATION_ID = 'first';
const FILE_BYTES = new Uint8Array(10_000);
const PHOTO = { fileName: 'photo.jpg', previewFileName: 'photo-preview.jpg', width: 4, height: 3 };
const LINKED_CASES = [
    { collection: stampCollection, fields: { denomination: '1st', postmarkDate: '2027-01-01' } },
    { collection: ticketStubCollection, fields: { title: 'Gig', date: '2027-01-01', code: 'A', signature: 'A' } },
];

async function exportCreation(services, { collection: { recordType }, fields }) {
    const output = {
        bytes: FILE_BYTES,
        format: 'png',
        width: 4,
        height: 3,
        thumbnail: { bytes: FILE_BYTES, format: 'png' },
    };
    const createRecords = ({ id, createdAt }) => [{ recordType, record: { ...fields, id, creationId: id, createdAt } }];
    const request = { id: CREATION_ID, toolId: 'tool', params: {}, photos: [PHOTO], output, createRecords };
    await createStore(services).dispatch(saveCreation(request));
}

async function storeWorkingPhoto({ cacheStore }) {
    await Promise.all(listPhotoFileNames([PHOTO]).map(fileName => cacheStore.saveFile(fileName, FILE_BYTES)));
}

async function changeDeletedItems(services, createThunk) {
    const { dispatch } = createStore(services);
    await dispatch(createThunk(await dispatch(loadDeletedItems())));
}

describe.each(LINKED_CASES)('a creation with a $collection.recordType.kind', linkedCase => {
    const { collection } = linkedCase;

    async function storeCreation(services) {
        await storeWorkingPhoto(services);
        await exportCreation(services, linkedCase);
    }

    async function storeDeletedCreation(services) {
        await storeCreation(services);
        await createStore(services).dispatch(softDeleteCreations([CREATION_ID]));
    }

    // Runs the launch cleanup and Restore all, and expects a complete creation or none. Returns its linked record.
    async function readConsistentRecord(services) {
        const { dispatch, getState } = createStore(services);
        await dispatch(deleteUnreferencedFiles());
        await dispatch(restoreItems(await dispatch(loadDeletedItems())));
        const creations = creationCollection.selectAll(getState());
        const fileNames = (await services.mediaStore.listFiles()).map(file => file.fileName);

        expect(creations.filter(creation => creation.tool !== 'tool')).toEqual([]);
        expect(fileNames.sort()).toEqual(creations.flatMap(listFileNames).sort());
        expect(collection.selectAll(getState())).toHaveLength(creations.length);
        return collection.selectById(getState(), CREATION_ID);
    }

    async function expectNoDataLoss(services) {
        expect(await readConsistentRecord(services)).toMatchObject(linkedCase.fields);
    }

    describe.each(FAULT_CASES)('and a $fault on $platform', faultCase => {
        test('is exported atomically, and a failure keeps its working photo', () =>
            injectFaultAtEachStep(faultCase, {
                setUp: storeWorkingPhoto,
                runTask: services => exportCreation(services, linkedCase),
                async verifyState(services, { hasSucceeded }) {
                    expect(await services.cacheStore.hasFile(PHOTO.fileName)).toBe(true);
                    const record = await readConsistentRecord(services);
                    expect(hasSucceeded && !record).toBe(false);
                },
            }));

        test('is intact after a rename', () =>
            injectFaultAtEachStep(faultCase, {
                setUp: storeCreation,
                async runTask(services) {
                    const { dispatch } = createStore(services);
                    await dispatch(listRecords(collection));
                    await dispatch(renameRecord(collection, CREATION_ID, 'Renamed'));
                },
                verifyState: services => expectNoDataLoss(services),
            }));

        test('is intact after a move to Recently Deleted', () =>
            injectFaultAtEachStep(faultCase, {
                setUp: storeCreation,
                runTask: services => createStore(services).dispatch(softDeleteCreations([CREATION_ID])),
                verifyState: services => expectNoDataLoss(services),
            }));

        test('is intact after a restore', () =>
            injectFaultAtEachStep(faultCase, {
                setUp: storeDeletedCreation,
                runTask: services => changeDeletedItems(services, restoreItems),
                verifyState: services => expectNoDataLoss(services),
            }));

        test('is purged atomically, and the purge never rejects', () =>
            injectFaultAtEachStep(faultCase, {
                setUp: storeDeletedCreation,
                runTask: services => changeDeletedItems(services, purgeItems),
                async verifyState(services, { hasSucceeded, error }) {
                    const record = await readConsistentRecord(services);
                    expect(error).toBeUndefined();
                    expect(hasSucceeded && Boolean(record)).toBe(false);
                },
            }));
    });

    test.each(['ios', 'android'])('is deleted on %s when the disk filled before any space was reserved', async platform => {
        const phone = await createSimulatedPhone(platform);
        await storeCreation(phone.services);
        phone.deleteReservedSpace();
        phone.setDiskFull(true);

        await createStore(phone.services).dispatch(deleteCreations([CREATION_ID]));

        expect(await readConsistentRecord(await phone.restartApp())).toBeUndefined();
    });
});
