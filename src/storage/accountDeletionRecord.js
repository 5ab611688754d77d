import * as v from 'valibot';

import { createRecordSchema, TIMESTAMP_SCHEMA } from './schemas';

/** An account deletion that the user has confirmed and that has not finished. Its `id` is the account's uid. */
export const ACCOUNT_DELETION_RECORD = {
    kind: 'accountDeletion',
    schema: createRecordSchema({
        requestId: v.string(),
        shouldDeleteLocalLetters: v.boolean(),
        requestedAt: TIMESTAMP_SCHEMA,
    }),
    migrations: [],
};
