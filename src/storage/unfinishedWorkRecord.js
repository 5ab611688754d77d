import { CREATION_RECORD } from './creationRecord';
import { getRecordKey } from './records';

/**
 * An edit that has not been exported. Its `id` is the tool's id for new work, or the id of the creation that is being
 * edited again. `creationId` is the id that its export gets, so an existing creation with that id marks it as finished.
 */
export const UNFINISHED_WORK_RECORD = {
    kind: 'unfinishedWork',
    fieldTypes: { id: 'string', creationId: 'string', photos: 'array', params: 'object', updatedAt: 'string' },
    migrations: [],
};

/** Returns the names of the files of `photos`. */
export function listPhotoFileNames(photos) {
    return photos.flatMap(photo => [photo.fileName, photo.previewFileName]);
}

/** Resolves with whether the creation of `work` exists, readable or not. */
export async function checkWorkExported(keyValueStore, work) {
    return (await keyValueStore.getItem(getRecordKey(CREATION_RECORD, work.creationId))) !== null;
}
