import * as v from 'valibot';

import { TEXT_SCALES } from '~/letters/textScales';

import { createRecordSchema } from './schemas';

export const SETTINGS_RECORD = {
    kind: 'settings',
    schema: createRecordSchema({
        homeMode: v.picklist(['creative', 'letters']),
        colorScheme: v.picklist(['system', 'light', 'dark']),
        accentId: v.string(),
        languageId: v.nullish(v.string()),
        shouldCheckInOnScan: v.optional(v.boolean()),
        lastFrom: v.optional(v.string()),
        letterTextScale: v.optional(v.picklist(TEXT_SCALES)),
    }),
    migrations: [],
};

export const DEFAULT_SETTINGS = { id: 'app', homeMode: 'creative', colorScheme: 'system', accentId: 'wax' };
