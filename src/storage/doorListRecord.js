import * as v from 'valibot';

import { createRecordSchema, DATE_SCHEMA } from './schemas';
import { TICKET_DETAIL_SCHEMAS } from './ticketStubRecord';

const HASH_SCHEMA = v.pipe(v.string(), v.regex(/^[\w-]{43}$/));

/** The fields that a door list's file and its record share. */
export const DOOR_LIST_SCHEMAS = {
    title: v.string(),
    date: DATE_SCHEMA,
    tickets: v.pipe(
        v.array(
            v.object({
                ...TICKET_DETAIL_SCHEMAS,
                payloadHash: HASH_SCHEMA,
                codeHash: HASH_SCHEMA,
                isDeleted: v.optional(v.boolean()),
            }),
        ),
        v.nonEmpty(),
    ),
};

/** The tickets of one event that other phones issued. */
export const DOOR_LIST_RECORD = { kind: 'doorList', schema: createRecordSchema(DOOR_LIST_SCHEMAS), migrations: [] };
