import * as v from 'valibot';

import { createRecordSchema, DATE_SCHEMA, TIMESTAMP_SCHEMA } from './schemas';

const ADMISSION_LOG_SCHEMA = v.optional(v.array(v.object({ at: TIMESTAMP_SCHEMA, isUndone: v.boolean() })));

/** The fields that a stub and an entry of a door list share. None of them is signed. */
export const TICKET_DETAIL_SCHEMAS = {
    guest: v.nullish(v.string()),
    seat: v.nullish(v.string()),
    venue: v.nullish(v.string()),
    time: v.nullish(v.pipe(v.string(), v.isoTime())),
    checkIns: ADMISSION_LOG_SCHEMA,
    cancellations: ADMISSION_LOG_SCHEMA,
    createdAt: TIMESTAMP_SCHEMA,
    updatedAt: v.nullish(TIMESTAMP_SCHEMA),
};

/** What a scan is verified against. It has its creation's `id`, which is also the ticket's unless it has a `ticketId`. */
export const TICKET_STUB_RECORD = {
    kind: 'ticketStub',
    schema: createRecordSchema({
        ...TICKET_DETAIL_SCHEMAS,
        creationId: v.string(),
        ticketId: v.nullish(v.string()),
        title: v.string(),
        date: DATE_SCHEMA,
        code: v.string(),
        signature: v.string(),
        displayName: v.nullish(v.string()),
        sharedAt: v.nullish(TIMESTAMP_SCHEMA),
    }),
    migrations: [
        ({ checkedInAt, ...stub }) => ({ ...stub, checkIns: checkedInAt ? [{ at: checkedInAt, isUndone: false }] : [] }),
    ],
};
