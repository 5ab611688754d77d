import * as v from 'valibot';

import { createRecordSchema, DATE_SCHEMA, TIMESTAMP_SCHEMA } from './schemas';

/** What a scan is verified against. `seat`, `venue`, `displayName` and `checkedInAt` are optional, and are not signed. */
export const TICKET_STUB_RECORD = {
    kind: 'ticketStub',
    schema: createRecordSchema({
        creationId: v.string(),
        title: v.string(),
        date: DATE_SCHEMA,
        code: v.string(),
        signature: v.string(),
        seat: v.nullish(v.string()),
        venue: v.nullish(v.string()),
        displayName: v.nullish(v.string()),
        checkedInAt: v.nullish(TIMESTAMP_SCHEMA),
        createdAt: TIMESTAMP_SCHEMA,
    }),
    migrations: [],
};
