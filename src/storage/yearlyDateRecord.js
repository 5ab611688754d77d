import * as v from 'valibot';

import { createRecordSchema } from './schemas';

const createOrdinalSchema = max => v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(max));

/** A birthday or another date that calendars print every year. `month` and `day` count from 1. */
export const YEARLY_DATE_RECORD = {
    kind: 'yearlyDate',
    schema: createRecordSchema({
        title: v.string(),
        calendarSystem: v.picklist(['solar', 'lunar']),
        month: createOrdinalSchema(12),
        day: createOrdinalSchema(31),
        isLeapMonth: v.boolean(),
    }),
    migrations: [],
};
