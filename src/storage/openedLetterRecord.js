import * as v from 'valibot';

import { createRecordSchema, TIMESTAMP_SCHEMA } from './schemas';

/** A received letter's link and the theme ids of its envelope. It holds no content, so the sender can still revoke it. */
export const OPENED_LETTER_RECORD = {
    kind: 'openedLetter',
    schema: createRecordSchema({
        link: v.string(),
        envelopeId: v.string(),
        paletteId: v.string(),
        openedAt: TIMESTAMP_SCHEMA,
    }),
    migrations: [],
};
