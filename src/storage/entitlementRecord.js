import * as v from 'valibot';

import { createRecordSchema, TIMESTAMP_SCHEMA } from './schemas';

/** The last entitlement that the server confirmed for an account. Its `id` is the account's uid. */
export const ENTITLEMENT_RECORD = {
    kind: 'entitlement',
    schema: createRecordSchema({
        userId: v.string(),
        pro: v.boolean(),
        purchaseId: v.nullish(v.string()),
        verifiedAt: TIMESTAMP_SCHEMA,
    }),
    migrations: [],
};
