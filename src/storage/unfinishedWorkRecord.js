import * as v from 'valibot';

import { CREATION_RECORD } from './creationRecord';
import { getRecordKey } from './records';
import { createRecordSchema, PHOTO_SCHEMA, TIMESTAMP_SCHEMA } from './schemas';

/**
 * An edit that has not been exported. Its `id` is the tool's id for new work, or the id of the creation that is being
 * edited again. `creationId` is the id that its export gets, so an existing creation with that id marks it as finished.
 */
export const UNFINISHED_WORK_RECORD = {
    kind: 'unfinishedWork',
    schema: createRecordSchema({
        creationId: v.string(),
        photos: v.array(PHOTO_SCHEMA),
        params: v.object({}),
        updatedAt: TIMESTAMP_SCHEMA,
    }),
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
