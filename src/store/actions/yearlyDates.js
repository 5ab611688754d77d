import { YEARLY_DATE_RECORD } from '~/storage/yearlyDateRecord';
import { yearlyDateCollection } from '~/store/reducers/collections';

import { deleteRecords, listRecords, saveRecords } from './collections';

/** Stores a new or changed yearly date. Stored calendars keep their own copies. */
export function saveYearlyDate(record) {
    return saveRecords([{ recordType: YEARLY_DATE_RECORD, record }]);
}

/** Removes a yearly date permanently. Resolves with its record for Undo, or with undefined when none was stored. */
export function deleteYearlyDate(id) {
    return async dispatch => {
        const records = await dispatch(listRecords(yearlyDateCollection));
        await dispatch(deleteRecords([{ recordType: YEARLY_DATE_RECORD, id }]));
        return records.find(record => record.id === id);
    };
}
