import * as v from 'valibot';

import { createRecordSchema } from './schemas';

/**
 * Exists while media files and their records may disagree. `creationIds` are the creations whose export or delete has
 * started and not finished, which distinguishes their leftover files from those of a creation whose record was lost.
 * `fileNames` are the files that those exports add and those deletes remove.
 */
export const PENDING_CLEANUP_RECORD = {
    kind: 'pendingCleanup',
    schema: createRecordSchema({ creationIds: v.array(v.string()), fileNames: v.optional(v.array(v.string())) }),
    migrations: [],
};

export const PENDING_CLEANUP_ID = 'media';
