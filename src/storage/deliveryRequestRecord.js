import * as v from 'valibot';

import { createRecordSchema } from './schemas';

/** A revoke or delete that the server has not confirmed. Its `id` is that of the server document. */
export const DELIVERY_REQUEST_RECORD = {
    kind: 'deliveryRequest',
    schema: createRecordSchema({ type: v.picklist(['revoke', 'delete']), ownerId: v.string() }),
    migrations: [],
};

/** Returns the record of a 'revoke' or 'delete' of the server document `remoteId`. */
export function createDeliveryRequest(type, { remoteId, ownerId }) {
    return { id: remoteId, type, ownerId };
}
