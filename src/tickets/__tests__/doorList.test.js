import * as fc from 'fast-check';

import { addEntry, getAdmissionState, mergeAdmissions, undoEntries } from '../admission';
import { mergeDoorListEntries } from '../doorList';

const TIME = fc.integer({ min: 0, max: 3 }).map(timeMs => new Date(timeMs).toISOString());
const LOG = fc.array(fc.record({ at: TIME, isUndone: fc.boolean() }), { maxLength: 3 });
const ENTRIES = fc.array(
    fc.record({
        payloadHash: fc.constantFrom('a', 'b'),
        guest: fc.constantFrom('Ada', 'Grace', null),
        createdAt: TIME,
        checkIns: LOG,
        cancellations: LOG,
    }),
);

function mergeLists(first, second) {
    return mergeDoorListEntries([...first, ...second]);
}

function getMergedState(...checkInLogs) {
    return getAdmissionState(mergeAdmissions(checkInLogs.map(checkIns => ({ checkIns }))));
}

test('a merge is commutative', () => {
    fc.assert(
        fc.property(ENTRIES, ENTRIES, (first, second) =>
            expect(mergeLists(first, second)).toEqual(mergeLists(second, first)),
        ),
    );
});

test('a merge is associative', () => {
    fc.assert(
        fc.property(ENTRIES, ENTRIES, ENTRIES, (first, second, third) =>
            expect(mergeLists(mergeLists(first, second), third)).toEqual(mergeLists(first, mergeLists(second, third))),
        ),
    );
});

test('a merge is idempotent', () => {
    fc.assert(
        fc.property(ENTRIES, ENTRIES, (first, second) =>
            expect(mergeLists(mergeLists(first, second), second)).toEqual(mergeLists(first, second)),
        ),
    );
});

test('an undo overrides an older copy of its check-in', () => {
    const checkIns = addEntry([], 1000);

    expect(getMergedState(undoEntries(checkIns), checkIns)).toBe('expected');
});

test('an undo keeps a check-in that its device has not received', () => {
    expect(getMergedState(undoEntries(addEntry([], 2000)), addEntry([], 1000))).toBe('checkedIn');
});

test.each([500, 1000])('a check-in at %d ms follows an undone one at 1000 ms', nowMs => {
    const undoneCheckIns = undoEntries(addEntry([], 1000));

    expect(getMergedState(undoneCheckIns, addEntry(undoneCheckIns, nowMs))).toBe('checkedIn');
});
