import { addHours } from 'date-fns/addHours';

import { logError } from '~/global/logger';
import { subscribeToForeground } from '~/global/subscribeToForeground';
import { CREATION_RECORD } from '~/storage/creationRecord';
import {
    compactDraft,
    EDITOR_DRAFT_RECORD,
    expandDraft,
    listDocumentPhotos,
    listPhotoFileNames,
} from '~/storage/editorDraftRecord';
import { readOrQuarantineRecord } from '~/storage/quarantine';
import { getRecordKey, readAllRecords, removeRecords, writeRecords } from '~/storage/records';

import { deleteFiles } from './deleteFiles';

const SENSITIVE_DRAFT_LIFETIME_HOURS = 24;

const lockedDraftIdsByStore = new WeakMap();

function getLockedDraftIds({ keyValueStore }) {
    lockedDraftIdsByStore.set(keyValueStore, lockedDraftIdsByStore.get(keyValueStore) ?? new Set());
    return lockedDraftIdsByStore.get(keyValueStore);
}

/** Returns the store that holds a photo's file: the media store for a source of `sourceCreation`, or else the cache. */
export function getPhotoStore({ cacheStore, mediaStore }, sourceCreation, fileName) {
    return sourceCreation?.sourceUris.includes(fileName) ? mediaStore : cacheStore;
}

/** Resolves with a predicate for whether both files of one of `photos` exist. */
export async function createAvailabilityCheck(services, sourceCreation, photos) {
    const fileNames = listPhotoFileNames(photos);
    const flags = await Promise.all(fileNames.map(name => getPhotoStore(services, sourceCreation, name).hasFile(name)));
    const existingFileNames = new Set(fileNames.filter((_, index) => flags[index]));
    return photo => listPhotoFileNames([photo]).every(fileName => existingFileNames.has(fileName));
}

function writeDraft(keyValueStore, draft) {
    const expiresAt = draft.isSensitive ? addHours(new Date(), SENSITIVE_DRAFT_LIFETIME_HOURS).toISOString() : undefined;
    return writeRecords(keyValueStore, [{ recordType: EDITOR_DRAFT_RECORD, record: { expiresAt, ...compactDraft(draft) } }]);
}

function removeDraft(keyValueStore, id) {
    return removeRecords(keyValueStore, [{ recordType: EDITOR_DRAFT_RECORD, id }]);
}

async function listPendingItems(keyValueStore, { document: { items }, expiresAt }) {
    if (expiresAt && Date.parse(expiresAt) <= Date.now()) {
        return [];
    }
    const getCreationKey = item => getRecordKey(CREATION_RECORD, item.id);
    const valuesByKey = new Map(await keyValueStore.getItems(items.map(getCreationKey)));
    return items.filter(item => !valuesByKey.get(getCreationKey(item)));
}

// Removes what is exported or expired from a stored draft, with its working copies. Resolves with the rest, or with null.
async function pruneDraft({ cacheStore, keyValueStore }, record) {
    const storedDraft = expandDraft(record);
    const items = await listPendingItems(keyValueStore, storedDraft);
    const draft = { ...storedDraft, document: { ...storedDraft.document, items } };
    const usedFileNames = listPhotoFileNames(listDocumentPhotos(draft.document));
    const storedFileNames = listPhotoFileNames(listDocumentPhotos(storedDraft.document));

    await deleteFiles(
        cacheStore,
        storedFileNames.filter(fileName => !usedFileNames.includes(fileName)),
    );
    if (items.length === 0) {
        await removeDraft(keyValueStore, draft.id);
        return null;
    }
    // A migrated draft has no expiresAt, so its lifetime starts here.
    if (items.length < storedDraft.document.items.length || (draft.isSensitive && !draft.expiresAt)) {
        await writeDraft(keyValueStore, draft).catch(error => logError('pruneDraft', error));
    }
    return draft;
}

/**
 * Resolves with the draft `draftId`, or null. The system can empty the cache, so its items hold only the photos whose files
 * still exist, and `missingPhotoCount` counts the others.
 */
export function loadEditorDraft(draftId, sourceCreation) {
    return async (dispatch, getState, services) => {
        const record = await readOrQuarantineRecord(services.keyValueStore, EDITOR_DRAFT_RECORD, draftId);
        const draft = record && (await pruneDraft(services, record));
        if (!draft) {
            return null;
        }
        const photos = listDocumentPhotos(draft.document);
        const isAvailable = await createAvailabilityCheck(services, sourceCreation, photos);
        const items = draft.document.items.map(item => ({ ...item, photos: item.photos.filter(isAvailable) }));
        const missingPhotoCount = photos.filter(photo => !isAvailable(photo)).length;
        return { ...draft, document: { ...draft.document, items }, missingPhotoCount };
    };
}

/** Stores the draft `{ id, document, pageIndex, isSensitive }`. */
export function saveEditorDraft(draft) {
    return (dispatch, getState, { keyValueStore }) =>
        writeDraft(keyValueStore, { ...draft, updatedAt: new Date().toISOString() });
}

/** Deletes the working copies of `photos`. A creation's own sources are in the media store, and stay. */
export function deleteWorkingPhotos(photos) {
    return (dispatch, getState, { cacheStore }) => deleteFiles(cacheStore, listPhotoFileNames(photos));
}

/** Removes the draft `draftId`, and then the working copies of `photos`. */
export function discardEditorDraft(draftId, photos) {
    return async (dispatch, getState, { keyValueStore }) => {
        await removeDraft(keyValueStore, draftId);
        await dispatch(deleteWorkingPhotos(photos));
    };
}

/** Exempts the draft of an open editor from pruneEditorDrafts, until the returned function is called. */
export function lockEditorDraft(draftId) {
    return (dispatch, getState, services) => {
        getLockedDraftIds(services).add(draftId);
        return () => getLockedDraftIds(services).delete(draftId);
    };
}

/**
 * Deletes expired drafts and the exported items of the others. Resolves with the names of the files that drafts may still
 * use, or with null when an unreadable draft could use any.
 */
export function pruneEditorDrafts() {
    return async (dispatch, getState, services) => {
        const { records, unreadableCount } = await readAllRecords(services.keyValueStore, EDITOR_DRAFT_RECORD);
        for (const record of records) {
            if (!getLockedDraftIds(services).has(record.id)) {
                await pruneDraft(services, record);
            }
        }
        const photos = records.flatMap(record => listDocumentPhotos(expandDraft(record).document));
        return unreadableCount > 0 ? null : listPhotoFileNames(photos);
    };
}

/** Prunes the drafts on each return to the foreground, because a process can outlive them. Returns the function that stops it. */
export function startDraftExpiry() {
    return dispatch =>
        subscribeToForeground(() => dispatch(pruneEditorDrafts()).catch(error => logError('pruneEditorDrafts', error)));
}
