import * as v from 'valibot';

import { createRecordSchema, DATE_SCHEMA, TIMESTAMP_SCHEMA } from './schemas';

/** A stamp in the collection. Its picture is its creation's output, and `displayName` is optional. */
export const STAMP_RECORD = {
    kind: 'stamp',
    schema: createRecordSchema({
        creationId: v.string(),
        denomination: v.string(),
        postmarkDate: DATE_SCHEMA,
        displayName: v.nullish(v.string()),
        createdAt: TIMESTAMP_SCHEMA,
    }),
    migrations: [],
};
