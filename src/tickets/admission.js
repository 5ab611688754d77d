/*
 * A ticket's admission is `{ checkIns, cancellations }`. Each is a list of `{ at, isUndone }`, sorted by `at`, which
 * identifies the entry. An undo marks only the entries that its phone has seen, so a merge compares no clocks.
 */

const LOG_NAMES = ['checkIns', 'cancellations'];

function mergeEntries(entries) {
    const undoneTimes = new Set(entries.filter(entry => entry.isUndone).map(entry => entry.at));
    return [...new Set(entries.map(entry => entry.at))].sort().map(at => ({ at, isUndone: undoneTimes.has(at) }));
}

/** Returns the admission that holds every entry of `admissions`. The merge is commutative, associative and idempotent. */
export function mergeAdmissions(admissions) {
    return Object.fromEntries(
        LOG_NAMES.map(logName => [logName, mergeEntries(admissions.flatMap(admission => admission[logName] ?? []))]),
    );
}

/** Returns the times of the `entries` that have not been undone, earliest first. */
export function listActiveTimes(entries = []) {
    return entries.filter(entry => !entry.isUndone).map(entry => entry.at);
}

/** Returns `entries` with a new one at `nowMs`, unless one is active. */
export function addEntry(entries, nowMs) {
    if (listActiveTimes(entries).length > 0) {
        return entries;
    }
    const at = new Date(nowMs).toISOString();
    return entries.some(entry => entry.at === at) ? addEntry(entries, nowMs + 1) : mergeEntries([...entries, { at }]);
}

/** Returns `entries` with each one undone. */
export function undoEntries(entries) {
    return entries.map(({ at }) => ({ at, isUndone: true }));
}

/** Returns 'cancelled', 'checkedIn' or 'expected'. */
export function getAdmissionState({ checkIns, cancellations }) {
    if (listActiveTimes(cancellations).length > 0) {
        return 'cancelled';
    }
    return listActiveTimes(checkIns).length > 0 ? 'checkedIn' : 'expected';
}
