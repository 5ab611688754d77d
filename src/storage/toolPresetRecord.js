import * as v from 'valibot';

import { createRecordSchema } from './schemas';

/** The `params` with which a new document in the tool `id` starts. */
export const TOOL_PRESET_RECORD = {
    kind: 'toolPreset',
    schema: createRecordSchema({ params: v.object({}) }),
    migrations: [],
};
