import * as v from 'valibot';

import { formatIsoDate } from '~/global/dates';

import {
    createRecordSchema,
    DATE_SCHEMA,
    DIMENSION_SCHEMA,
    FILE_NAME_SCHEMA,
    PHOTO_SCHEMA,
    TIMESTAMP_SCHEMA,
} from './schemas';

/**
 * An exported artwork. Each `…Uri` is a file name in the media store. Optional fields: `photos` (what Edit again
 * opens), `pageCount`, `fileTitle` (what a shared copy is named after) and `extraUris` (further output files by name, such as
 * a live photo's video).
 */
export const CREATION_RECORD = {
    kind: 'creation',
    schema: createRecordSchema({
        tool: v.string(),
        sourceUris: v.array(FILE_NAME_SCHEMA),
        photos: v.nullish(v.array(PHOTO_SCHEMA)),
        params: v.object({}),
        explicitParamNames: v.nullish(v.array(v.string())),
        capturedOn: v.nullish(DATE_SCHEMA),
        fileTitle: v.nullish(v.string()),
        outputUri: FILE_NAME_SCHEMA,
        thumbnailUri: FILE_NAME_SCHEMA,
        extraUris: v.optional(v.record(v.string(), FILE_NAME_SCHEMA)),
        width: DIMENSION_SCHEMA,
        height: DIMENSION_SCHEMA,
        pageCount: v.nullish(v.number()),
        createdAt: TIMESTAMP_SCHEMA,
        updatedAt: TIMESTAMP_SCHEMA,
    }),
    migrations: [],
};

/** Returns the files that belong to this creation alone. Its `sourceUris` are shared with the creations edited from it. */
export function listOutputFileNames({ outputUri, thumbnailUri, extraUris = {} }) {
    return [outputUri, thumbnailUri, ...Object.values(extraUris)];
}

/** Returns every file that a creation refers to. */
export function listFileNames(creation) {
    return [...listOutputFileNames(creation), ...creation.sourceUris];
}

/** Returns the day on which a creation's photo was taken, or else the day on which the creation was made. */
export function getCaptureDate({ capturedOn, photos, createdAt }) {
    return capturedOn ?? photos?.[0]?.capturedOn ?? formatIsoDate(new Date(createdAt));
}
