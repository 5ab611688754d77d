import * as v from 'valibot';

import { LETTER_CONTENT_SCHEMAS } from './letterRecord';
import { createRecordSchema, TIMESTAMP_SCHEMA } from './schemas';

/** The recipient's copy of a letter whose sender allowed one. Its id is the one in the letter's link. */
export const KEPT_LETTER_RECORD = {
    kind: 'keptLetter',
    schema: createRecordSchema({ ...LETTER_CONTENT_SCHEMAS, canKeep: v.literal(true), openedAt: TIMESTAMP_SCHEMA }),
    migrations: [],
};
