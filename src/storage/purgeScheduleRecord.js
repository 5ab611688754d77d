import * as v from 'valibot';

import { readRecord } from './records';
import { createRecordSchema, TIMESTAMP_SCHEMA } from './schemas';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

export const RETENTION_DAYS = 30;
export const PURGE_SCHEDULE_ID = 'app';

const RETENTION_MS = RETENTION_DAYS * MS_PER_DAY;

/**
 * Exists while Recently Deleted holds a record, so that a launch reads no collection until one has expired. `dueAt` is
 * RETENTION_DAYS after the oldest deletion. `clockSamples` are ascending times at which the app ran, a day or more apart.
 */
export const PURGE_SCHEDULE_RECORD = {
    kind: 'purgeSchedule',
    schema: createRecordSchema({ dueAt: TIMESTAMP_SCHEMA, clockSamples: v.optional(v.array(TIMESTAMP_SCHEMA)) }),
    migrations: [],
};

// A sample lies in the future after the clock has been set back.
function listPastSamplesMs(schedule) {
    return (schedule?.clockSamples ?? []).map(Date.parse).filter(timeMs => timeMs <= Date.now());
}

// Offline, a clock that jumps forward looks like a time in which the app was closed. The longest interval between two
// samples therefore does not count towards the retention, and no jump, of whatever length, can shorten it.
function getExpiryTimeMs(deletedTimeMs, schedule) {
    const timesMs = [deletedTimeMs, ...listPastSamplesMs(schedule).filter(timeMs => timeMs > deletedTimeMs), Date.now()];
    const intervalsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
    return deletedTimeMs + RETENTION_MS + Math.max(...intervalsMs);
}

/** Returns whether a deleted record can be purged now. */
export function isRecordExpired({ deletedAt }, schedule) {
    return getExpiryTimeMs(Date.parse(deletedAt), schedule) <= Date.now();
}

/** Returns whether the oldest deleted record can be purged now. */
export function isPurgeDue(schedule) {
    return getExpiryTimeMs(Date.parse(schedule.dueAt) - RETENTION_MS, schedule) <= Date.now();
}

/** Returns the days that are left of a deleted record's RETENTION_DAYS, and after those, until it expires. At least 1. */
export function getRemainingDayCount({ deletedAt }, schedule) {
    const deletedTimeMs = Date.parse(deletedAt);
    const dueTimeMs = deletedTimeMs + RETENTION_MS;
    const endTimeMs = dueTimeMs > Date.now() ? dueTimeMs : getExpiryTimeMs(deletedTimeMs, schedule);
    return Math.min(Math.max(Math.ceil((endTimeMs - Date.now()) / MS_PER_DAY), 1), RETENTION_DAYS);
}

/** Returns the `dueAt` of a schedule for the deleted `records`. */
export function getDueAt(records) {
    const deletedTimeMs = records.reduce((timeMs, record) => Math.min(timeMs, Date.parse(record.deletedAt)), Infinity);
    return new Date(deletedTimeMs + RETENTION_MS).toISOString();
}

/** Returns the write of `schedule` with `dueAt`, and with a sample of the clock unless it has one from the last day. */
export function createScheduleWrite(schedule, dueAt = schedule.dueAt) {
    const deletedTimeMs = Date.parse(dueAt) - RETENTION_MS;
    const samplesMs = listPastSamplesMs(schedule).filter(timeMs => timeMs > deletedTimeMs);
    if (Date.now() - (samplesMs.at(-1) ?? deletedTimeMs) >= MS_PER_DAY) {
        samplesMs.push(Date.now());
    }
    const clockSamples = samplesMs.map(timeMs => new Date(timeMs).toISOString());
    return { recordType: PURGE_SCHEDULE_RECORD, record: { id: PURGE_SCHEDULE_ID, dueAt, clockSamples } };
}

/** Resolves with the schedule, or null. A damaged one reads as due now and without samples, and the purge replaces it. */
export function readPurgeSchedule(keyValueStore) {
    return readRecord(keyValueStore, PURGE_SCHEDULE_RECORD, PURGE_SCHEDULE_ID).catch(() => ({
        dueAt: new Date().toISOString(),
    }));
}

/** Resolves with `writes`, preceded by a new schedule when they delete a record that is due before the stored one. */
export async function addScheduleWrite(keyValueStore, writes) {
    const deletedRecords = writes.map(({ record }) => record).filter(record => record.deletedAt);
    if (deletedRecords.length === 0) {
        return writes;
    }
    const dueAt = getDueAt(deletedRecords);
    const schedule = await readPurgeSchedule(keyValueStore);
    return schedule && schedule.dueAt <= dueAt ? writes : [createScheduleWrite(schedule, dueAt), ...writes];
}
