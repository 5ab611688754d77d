import { AppError } from '~/errors/AppError';
import { importPhoto } from '~/media/importPhoto';
import { readOrQuarantineRecord } from '~/storage/quarantine';
import { removeRecords, writeRecords } from '~/storage/records';
import { checkWorkExported, listPhotoFileNames, UNFINISHED_WORK_RECORD } from '~/storage/unfinishedWorkRecord';

import { deleteFiles } from './fileCleanup';

/** Returns the store that holds a photo's file: the media store for a source of `sourceCreation`, or else the cache. */
export function getPhotoStore({ cacheStore, mediaStore }, sourceCreation, fileName) {
    return sourceCreation?.sourceUris.includes(fileName) ? mediaStore : cacheStore;
}

async function filterAvailablePhotos(services, sourceCreation, photos) {
    const hasFile = fileName => getPhotoStore(services, sourceCreation, fileName).hasFile(fileName);
    const flagsByPhoto = await Promise.all(photos.map(photo => Promise.all(listPhotoFileNames([photo]).map(hasFile))));
    return photos.filter((_, index) => flagsByPhoto[index].every(Boolean));
}

/**
 * Resolves with the unfinished work `workId`, or null. The system can empty the cache, so its `photos` are those whose
 * files still exist, and `missingPhotoCount` counts the others.
 */
export function loadUnfinishedWork(workId, sourceCreation) {
    return async (dispatch, getState, services) => {
        const work = await readOrQuarantineRecord(services.keyValueStore, UNFINISHED_WORK_RECORD, workId);
        if (!work || (await checkWorkExported(services.keyValueStore, work))) {
            return null;
        }
        const photos = await filterAvailablePhotos(services, sourceCreation, work.photos);
        return { ...work, photos, missingPhotoCount: work.photos.length - photos.length };
    };
}

/** Resolves with the `{ photos, params }` that Edit again opens. A creation without `photos` starts from its output. */
export function loadCreationDocument(creation) {
    return async (dispatch, getState, services) => {
        if (!creation.photos) {
            return { photos: [await importPhoto(services, { uri: services.mediaStore.getFileUri(creation.outputUri) })] };
        }
        const photos = await filterAvailablePhotos(services, creation, creation.photos);
        if (photos.length < creation.photos.length) {
            throw new AppError('file-missing', `creation has ${photos.length} of ${creation.photos.length} source photos`);
        }
        return { photos, params: creation.params };
    };
}

/** Stores `{ id, creationId, photos, params }` as unfinished work. */
export function saveUnfinishedWork(work) {
    return (dispatch, getState, { keyValueStore }) => {
        const record = { ...work, updatedAt: new Date().toISOString() };
        return writeRecords(keyValueStore, [{ recordType: UNFINISHED_WORK_RECORD, record }]);
    };
}

/** Deletes the working copies of `photos`. A creation's own sources are in the media store, and stay. */
export function deleteWorkingPhotos(photos) {
    return (dispatch, getState, { cacheStore }) => deleteFiles(cacheStore, listPhotoFileNames(photos));
}

/** Removes the unfinished work `workId`, and then the working copies of `photos`. */
export function discardUnfinishedWork(workId, photos) {
    return async (dispatch, getState, { keyValueStore }) => {
        await removeRecords(keyValueStore, [{ recordType: UNFINISHED_WORK_RECORD, id: workId }]);
        await dispatch(deleteWorkingPhotos(photos));
    };
}
