import { areValuesEqual } from '~/editor/document/params';
import { readAllRecords } from '~/storage/records';
import { YEARLY_DATE_RECORD } from '~/storage/yearlyDateRecord';

import { getStartDate } from '../calendarPage';
import { findNextOccurrence } from './occurrences';

/** Returns the copy of a record that a calendar keeps in `params.yearlyDates`, so that later edits leave it as it was. */
export function copyYearlyDate({ id, title, calendarSystem, month, day, isLeapMonth }) {
    return { id, title, calendarSystem, month, day, isLeapMonth };
}

/** Resolves with the parameters that put every stored yearly date on a new calendar. */
export async function loadYearlyDateParams({ services }) {
    const { records } = await readAllRecords(services.keyValueStore, YEARLY_DATE_RECORD);
    return { yearlyDates: records.map(copyYearlyDate) };
}

/**
 * Returns `{ yearlyDate, isIncluded, isStored }` for each of a calendar's copies and each other record, in the order of its
 * pages. A copy is not stored once its record has been changed or removed.
 */
export function listSelectableDates(records, params) {
    const storedDates = new Map(records.map(record => [record.id, copyYearlyDate(record)]));
    const includedDates = new Map(params.yearlyDates.map(copy => [copy.id, copy]));

    return [...new Map([...storedDates, ...includedDates]).values()]
        .map(yearlyDate => ({ yearlyDate, timeMs: Date.parse(findNextOccurrence(yearlyDate, getStartDate(params))) }))
        .sort((first, second) => first.timeMs - second.timeMs)
        .map(({ yearlyDate }) => ({
            yearlyDate,
            isIncluded: includedDates.has(yearlyDate.id),
            isStored: areValuesEqual(yearlyDate, storedDates.get(yearlyDate.id)),
        }));
}
