import { ticketStubCollection } from '~/store/reducers/collections';

import { runWithTicketLock } from './admissions';
import { updateRecords } from './collections';

/** Sets the `displayName` of a ticket stub or a stamp, and no printed field. A blank `name` removes it. */
export function renameRecord(collection, id, name) {
    return updateRecords(collection, [id], { displayName: name.trim() || null, updatedAt: new Date().toISOString() });
}

/** Records that the picture of a stub's ticket was shared now. */
export function markTicketShared(stubId) {
    return runWithTicketLock(updateRecords(ticketStubCollection, [stubId], { sharedAt: new Date().toISOString() }));
}
