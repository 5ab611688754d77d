import { ticketStubCollection } from '~/store/reducers/collections';

import { saveRecords } from './collections';

function updateRecord(collection, id, changes) {
    return (dispatch, getState) => {
        const record = { ...collection.selectById(getState(), id), ...changes };
        return dispatch(saveRecords([{ recordType: collection.recordType, record }]));
    };
}

/** Sets the `displayName` of a ticket stub or a stamp, and no printed field. A blank `name` removes it. */
export function renameRecord(collection, id, name) {
    return updateRecord(collection, id, { displayName: name.trim() || null });
}

/** Records that a ticket was checked in now, or undoes that. */
export function setTicketCheckedIn(stubId, isCheckedIn) {
    return updateRecord(ticketStubCollection, stubId, { checkedInAt: isCheckedIn ? new Date().toISOString() : null });
}
