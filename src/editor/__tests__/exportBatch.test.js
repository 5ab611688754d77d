import { findBlockedItem } from '~/editor/export/exportBatch';
import { CREATION_RECORD } from '~/storage/creationRecord';
import { readAllRecords } from '~/storage/records';
import { loadEditorDraft } from '~/store/actions/editorDrafts';
import { deleteUnreferencedFiles } from '~/store/actions/fileCleanup';
import { createStore } from '~/store/createStore';

import { createBatchTool, createDatedPhoto } from '../../../test/editor/createBatchTool';
import { openTestEditor } from '../../../test/editor/openTestEditor';
import { countUndisposedObjects } from '../../../test/pixels/countUndisposedObjects';
import { createTestServices } from '../../../test/services/createTestServices';
import { killAtCall, STORAGE_WRITE_METHODS } from '../../../test/services/interceptCalls';

const TOOL = createBatchTool();
const PHOTOS = [2001, 2002, 2003].map(createDatedPhoto);
const DATES = PHOTOS.map(photo => photo.capturedOn);

async function openBatch(services = createTestServices()) {
    return { ...(await openTestEditor(services, TOOL, { photos: PHOTOS })), services };
}

async function listExportedDates({ keyValueStore }) {
    const { records } = await readAllRecords(keyValueStore, CREATION_RECORD);
    return records.map(creation => creation.params.date).sort();
}

function listRemainingDates(session) {
    return session.getState().document.items.map(item => item.photos[0].capturedOn);
}

test('each item becomes a creation', async () => {
    const { services, exportAll } = await openBatch();

    await exportAll();

    expect(await listExportedDates(services)).toEqual(DATES);
});

test('a completed export deletes the draft with its working copies', async () => {
    const { services, exportAll } = await openBatch();

    await exportAll();

    expect(services.keyValueStore.items.has('unfinishedWork:print')).toBe(false);
    expect(services.cacheStore.files.size).toBe(0);
});

test('a batch of 30 leaves no Skia object undisposed', async () => {
    const photos = Array.from({ length: 30 }, (_, index) => createDatedPhoto(1990 + index));
    const { exportAll } = await openTestEditor(createTestServices(), TOOL, { photos });

    expect(await countUndisposedObjects(() => exportAll())).toBe(0);
});

describe('after the second item fails', () => {
    async function exportWithMissingPhoto() {
        const { services, session, exportAll } = await openBatch();
        session.updateParams({ styleId: 'wide' });
        services.cacheStore.files.delete(PHOTOS[1].fileName);
        await expect(exportAll()).rejects.toMatchObject({ code: 'file-missing' });
        return { services, session };
    }

    test('the first has a creation', async () => {
        const { services } = await exportWithMissingPhoto();

        expect(await listExportedDates(services)).toEqual(DATES.slice(0, 1));
    });

    test('the working copy of the first is deleted', async () => {
        const { services } = await exportWithMissingPhoto();

        expect(services.cacheStore.files.has(PHOTOS[0].fileName)).toBe(false);
    });

    test('undo does not restore the first to the editor', async () => {
        const { session } = await exportWithMissingPhoto();

        session.undo();

        expect(listRemainingDates(session)).toEqual(DATES.slice(1));
    });
});

test('a cancelled export continues without a duplicate', async () => {
    const { services, exportAll } = await openBatch();
    const controller = new AbortController();
    const options = { signal: controller.signal, onCreation: () => controller.abort() };
    await expect(exportAll(options)).rejects.toMatchObject({ code: 'cancelled' });

    expect(await exportAll()).toHaveLength(2);
    expect(await listExportedDates(services)).toEqual(DATES);
});

test('a disk that fills during a batch loses no item', async () => {
    const { services, exportAll } = await openBatch();
    const setDiskFull = isFull => [services.mediaStore, services.keyValueStore].forEach(store => store.setDiskFull(isFull));
    await expect(exportAll({ onCreation: () => setDiskFull(true) })).rejects.toMatchObject({ code: 'disk-full' });
    setDiskFull(false);

    const { session } = await openTestEditor(services, TOOL);

    expect(listRemainingDates(session)).toEqual(DATES.slice(1));
});

// The first three writes are those of the key index and the draft, before which there is no draft to resume.
test('after a kill at any later write, the draft contains exactly the items that have no creation', async () => {
    let killIndex = 3;
    for (let isKilled = true; isKilled; killIndex++) {
        const services = createTestServices();
        isKilled = await killAtCall(services, STORAGE_WRITE_METHODS, killIndex, async killedServices =>
            (await openBatch(killedServices)).exportAll(),
        );
        const { dispatch } = createStore(services);
        await dispatch(deleteUnreferencedFiles());

        const draft = await dispatch(loadEditorDraft(TOOL.id));

        const draftDates = draft?.document.items.map(item => item.photos[0].capturedOn) ?? [];
        expect([...(await listExportedDates(services)), ...draftDates]).toEqual(DATES);
    }
    expect(killIndex).toBeGreaterThan(PHOTOS.length * 4);
});

test('a PRO style is rejected without PRO, and nothing is stored', async () => {
    const { services, session, exportAll } = await openBatch();
    session.updateParams({ styleId: 'gold' });

    await expect(exportAll()).rejects.toMatchObject({ code: 'pro-required' });

    expect(services.mediaStore.files.size).toBe(0);
});

test('the item that blocks an export is found although another is on screen', async () => {
    const { services, editor, session } = await openBatch();
    session.updateItem(2, { params: { caption: 'abcdef' } });

    expect(await findBlockedItem(editor.listExportRequests(), services)).toEqual({
        itemIndex: 2,
        errorMessage: 'Caption: 1 character too many.',
    });
});
