import { ticketStubCollection } from '~/store/reducers/collections';

import { updateRecords } from './collections';

/** Sets the `displayName` of a ticket stub or a stamp, and no printed field. A blank `name` removes it. */
export function renameRecord(collection, id, name) {
    return updateRecords(collection, [id], { displayName: name.trim() || null });
}

/** Records that a ticket was checked in now, or undoes that. */
export function setTicketCheckedIn(stubId, isCheckedIn) {
    return updateRecords(ticketStubCollection, [stubId], { checkedInAt: isCheckedIn ? new Date().toISOString() : null });
}
