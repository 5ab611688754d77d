import * as v from 'valibot';

import { createRecordSchema } from './schemas';

export const LAST_SIGNATURE_ID = 'last';

/** The signature of the latest signed export. `signatureMode` is 'drawn' or 'typed'; a stroke is a list of [x, y, pressure]. */
export const SIGNATURE_RECORD = {
    kind: 'signature',
    schema: createRecordSchema({
        signatureMode: v.picklist(['drawn', 'typed']),
        strokes: v.array(v.array(v.array(v.number()))),
        signatureText: v.string(),
        fontId: v.string(),
    }),
    migrations: [],
};
