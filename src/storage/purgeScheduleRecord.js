import * as v from 'valibot';

import { readRecord } from './records';
import { createRecordSchema, TIMESTAMP_SCHEMA } from './schemas';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

export const RETENTION_DAYS = 30;
export const RETENTION_MS = RETENTION_DAYS * MS_PER_DAY;
export const PURGE_SCHEDULE_ID = 'app';

/**
 * Exists while Recently Deleted holds a record, so that a launch before `dueAt` reads no collection. `isPostponed` is set
 * when `dueAt` was moved because the clock may have jumped.
 */
export const PURGE_SCHEDULE_RECORD = {
    kind: 'purgeSchedule',
    schema: createRecordSchema({ dueAt: TIMESTAMP_SCHEMA, isPostponed: v.boolean() }),
    migrations: [],
};

/** Returns the time in milliseconds from which a deleted record can be purged. */
export function getPurgeTimeMs({ deletedAt }) {
    return Date.parse(deletedAt) + RETENTION_MS;
}

/** Returns the earliest getPurgeTimeMs of `records`. */
export function getFirstPurgeTimeMs(records) {
    return records.reduce((timeMs, record) => Math.min(timeMs, getPurgeTimeMs(record)), Infinity);
}

/** Returns the days, from 1 to RETENTION_DAYS, until a deleted record is purged under the optional `schedule`. */
export function getRemainingDayCount(record, schedule) {
    const purgeTimeMs = Math.max(getPurgeTimeMs(record), schedule?.isPostponed ? Date.parse(schedule.dueAt) : 0);
    return Math.min(Math.max(Math.ceil((purgeTimeMs - Date.now()) / MS_PER_DAY), 1), RETENTION_DAYS);
}

/** Returns the write that schedules the next purge. */
export function createScheduleWrite(dueTimeMs, { isPostponed = false } = {}) {
    const record = { id: PURGE_SCHEDULE_ID, dueAt: new Date(dueTimeMs).toISOString(), isPostponed };
    return { recordType: PURGE_SCHEDULE_RECORD, record };
}

/** Resolves with the schedule, or null. A damaged one is due now, and the purge then replaces it. */
export function readPurgeSchedule(keyValueStore) {
    return readRecord(keyValueStore, PURGE_SCHEDULE_RECORD, PURGE_SCHEDULE_ID).catch(
        () => createScheduleWrite(Date.now()).record,
    );
}

/** Resolves with `writes`, preceded by a new schedule when they delete a record that is due before the stored one. */
export async function addScheduleWrite(keyValueStore, writes) {
    const deletedRecords = writes.map(({ record }) => record).filter(record => record.deletedAt);
    if (deletedRecords.length === 0) {
        return writes;
    }
    const dueTimeMs = getFirstPurgeTimeMs(deletedRecords);
    const schedule = await readPurgeSchedule(keyValueStore);
    return schedule && Date.parse(schedule.dueAt) <= dueTimeMs ? writes : [createScheduleWrite(dueTimeMs), ...writes];
}
