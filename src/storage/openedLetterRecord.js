import * as v from 'valibot';

import { createRecordSchema, TIMESTAMP_SCHEMA } from './schemas';

/** The error codes with which the server reports a link that no longer works. */
export const LINK_END_REASONS = ['revoked', 'expired', 'not-found'];

/** A received letter's link, envelope and From name. It holds no content, so the sender can still revoke it. */
export const OPENED_LETTER_RECORD = {
    kind: 'openedLetter',
    schema: createRecordSchema({
        link: v.string(),
        envelopeId: v.string(),
        paletteId: v.string(),
        openedAt: TIMESTAMP_SCHEMA,
        from: v.optional(v.string()),
        opensAt: v.optional(TIMESTAMP_SCHEMA),
        endReason: v.optional(v.picklist(LINK_END_REASONS)),
    }),
    migrations: [],
};
