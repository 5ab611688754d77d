import { formatIsoDate } from '~/global/dates';
import { doorListCollection, ticketStubCollection } from '~/store/reducers/collections';
import { selectTicketById, selectTickets } from '~/store/reducers/tickets';
import { addEntry, listActiveTimes, undoEntries } from '~/tickets/admission';
import { matchScannedText, matchTypedCode } from '~/tickets/verification';

import { listRecords, updateRecords } from './collections';
import { runExclusively } from './runExclusively';

// A ticket dated yesterday counts as today's for this long after midnight.
const OVERNIGHT_GRACE_MS = 5 * 60 * 60 * 1000;

/** Runs `thunk` with the stubs and door lists loaded, while nothing else changes an admission. */
export function runWithTicketLock(thunk) {
    return runExclusively('tickets', async dispatch => {
        await Promise.all([ticketStubCollection, doorListCollection].map(collection => dispatch(listRecords(collection))));
        return dispatch(thunk);
    });
}

function saveAdmissionLog(ticket, logName, isActive) {
    return (dispatch, getState) => {
        const changes = { [logName]: isActive ? addEntry(ticket[logName], Date.now()) : undoEntries(ticket[logName]) };
        if (ticket.stub) {
            const stubs = ticketStubCollection.selectAllStored(getState()).filter(stub => stub.code === ticket.stub.code);
            const stubIds = stubs.map(stub => stub.id);
            return dispatch(updateRecords(ticketStubCollection, stubIds, changes));
        }
        const doorList = doorListCollection.selectById(getState(), ticket.doorListId);
        const tickets = doorList.tickets.map(entry => (entry.payloadHash === ticket.id ? { ...entry, ...changes } : entry));
        return dispatch(updateRecords(doorListCollection, [doorList.id], { tickets }));
    };
}

function changeAdmission(ticketId, logName, isActive) {
    return runWithTicketLock((dispatch, getState) =>
        dispatch(saveAdmissionLog(selectTicketById(getState(), ticketId), logName, isActive)),
    );
}

/** Records that a ticket was checked in now, or undoes each of its check-ins. */
export function setTicketCheckedIn(ticketId, isCheckedIn) {
    return changeAdmission(ticketId, 'checkIns', isCheckedIn);
}

/** Cancels a ticket, or makes it valid again. */
export function setTicketCancelled(ticketId, isCancelled) {
    return changeAdmission(ticketId, 'cancellations', isCancelled);
}

/** Returns whether the YYYY-MM-DD `date` is today, or yesterday within OVERNIGHT_GRACE_MS of midnight. */
export function isEventDay(date) {
    return [0, OVERNIGHT_GRACE_MS].some(offsetMs => formatIsoDate(new Date(Date.now() - offsetMs)) === date);
}

/**
 * Verifies scanned `text` or a typed `code`, and resolves with `{ status, ticketId, usedAt, otherDate, checkInError }`.
 * A match that does not admit has the status 'used' or 'cancelled'. `shouldCheckIn` checks in one that admits today.
 */
export function verifyTicket({ text, code, shouldCheckIn }) {
    return runWithTicketLock(async (dispatch, getState, { crypto }) => {
        const tickets = selectTickets(getState());
        const { status, ticket } = await (code
            ? matchTypedCode(crypto, code, tickets)
            : matchScannedText(crypto, text, tickets));
        if (!ticket) {
            return { status };
        }
        if (ticket.state === 'cancelled') {
            return { status: 'cancelled', ticketId: ticket.id };
        }
        if (ticket.state === 'checkedIn') {
            return { status: 'used', ticketId: ticket.id, usedAt: listActiveTimes(ticket.checkIns)[0] };
        }
        const result = { status, ticketId: ticket.id, otherDate: isEventDay(ticket.date) ? null : ticket.date };
        try {
            if (shouldCheckIn && !result.otherDate) {
                await dispatch(saveAdmissionLog(ticket, 'checkIns', true));
            }
            return result;
        } catch (checkInError) {
            return { ...result, checkInError };
        }
    });
}
