import * as v from 'valibot';

import { createRecordSchema } from './schemas';

/**
 * The revokes and deletes that the server has not confirmed, each `{ type, remoteId, ownerId, letterId }`. `letterId` is
 * null in the delete of an abandoned upload. The queue is one record, so that launch reads it without listing any keys.
 */
export const REQUEST_QUEUE_RECORD = {
    kind: 'requestQueue',
    schema: createRecordSchema({
        requests: v.array(v.object({ type: v.picklist(['revoke', 'delete']), remoteId: v.string(), ownerId: v.string() })),
    }),
    migrations: [],
};

export const EMPTY_REQUEST_QUEUE = { id: 'letters', requests: [] };
