import { CREATION_RECORD } from '~/storage/creationRecord';
import { writeRecords } from '~/storage/records';

import { createScenePhoto } from '../pixels/photoFactories';

let creationCount = 0;

/** Creates a creation record. Each is newer than the one before. */
export function createTestCreation(fields) {
    creationCount += 1;
    const id = fields?.id ?? `creation-${creationCount}`;
    const createdAt = new Date(Date.UTC(2026, 5, 15, 12, 0, creationCount)).toISOString();
    return {
        id,
        tool: 'privacyMosaic',
        sourceUris: [],
        params: {},
        outputUri: `${id}.png`,
        thumbnailUri: `${id}-thumbnail.png`,
        width: 96,
        height: 72,
        createdAt,
        updatedAt: createdAt,
        ...fields,
    };
}

/** Stores a creation with its files, which hold `bytes` or else a small landscape, and resolves with its record. */
export async function storeTestCreation(services, { bytes = createScenePhoto().image.encodeToBytes(), ...fields } = {}) {
    const creation = createTestCreation(fields);
    for (const fileName of [creation.outputUri, creation.thumbnailUri, ...creation.sourceUris]) {
        await services.mediaStore.saveFile(fileName, bytes);
    }
    await writeRecords(services.keyValueStore, [{ recordType: CREATION_RECORD, record: creation }]);
    return creation;
}
