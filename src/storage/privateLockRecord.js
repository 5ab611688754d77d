import * as v from 'valibot';

import { createRecordSchema } from './schemas';

export const PRIVATE_LOCK_ID = 'app';

/** The user's choice for the lock on Private. It is apart from the settings, whose damage resets them to their defaults. */
export const PRIVATE_LOCK_RECORD = {
    kind: 'privateLock',
    schema: createRecordSchema({ isEnabled: v.boolean() }),
    migrations: [],
};
