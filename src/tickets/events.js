import { getAdmissionState, mergeAdmissions } from './admission';

/*
 * An event is the tickets with one title and date. Both are signed, so a ticket never changes its event, and two phones
 * agree on it. A ticket is `{ id, eventId, title, date, time, venue, guest, seat, number, state, checkIns, cancellations }`,
 * with a `stub` and `creationIds` if this phone issued it, or else with the `doorListId` of the list that holds it.
 */

/** Returns the id of the event of a stub, a ticket or a door list. */
export function getEventId({ date, title }) {
    return `${date}|${title}`;
}

function groupByKey(items, getKey) {
    const groupsByKey = new Map();
    for (const item of items) {
        const key = getKey(item);
        const group = groupsByKey.get(key) ?? [];
        group.push(item);
        groupsByKey.set(key, group);
    }
    return groupsByKey;
}

/** Returns the lists of `items` that have the same `getKey(item)`. */
export function groupItems(items, getKey) {
    return [...groupByKey(items, getKey).values()];
}

/** Returns a copy of `items` in ascending order of the string `getKey(item)`, whatever the locale. */
export function sortItems(items, getKey) {
    // Sorting the keys needs no comparator, which an interpreter would call n log n times.
    const groupsByKey = groupByKey(items, getKey);
    return [...groupsByKey.keys()].sort().flatMap(key => groupsByKey.get(key));
}

/** Returns the newest of one ticket's `stubs` that is not deleted, or undefined. Edit again adds a stub with the same code. */
export function findCurrentStub(stubs) {
    return sortItems(stubs, ({ createdAt }) => createdAt).findLast(({ deletedAt }) => !deletedAt);
}

// Each stub, deleted or not, can hold part of the ticket's admission.
function convertStubsToTicket(stubs) {
    const stub = findCurrentStub(stubs);
    if (!stub) {
        return [];
    }
    const creationIds = stubs.filter(({ deletedAt }) => !deletedAt).map(({ creationId }) => creationId);
    return { ...stub, ...mergeAdmissions(stubs), id: stub.code, guest: stub.displayName ?? stub.guest, stub, creationIds };
}

function listImportedTickets({ id: doorListId, title, date, tickets }) {
    return tickets
        .filter(entry => !entry.isDeleted || getAdmissionState(entry) === 'cancelled')
        .map(entry => ({ ...entry, id: entry.payloadHash, title, date, doorListId }));
}

function createEvent(unsortedTickets) {
    const id = getEventId(unsortedTickets[0]);
    const tickets = sortItems(unsortedTickets, ({ createdAt }) => createdAt).map((ticket, index) => ({
        ...ticket,
        eventId: id,
        number: unsortedTickets.length > 1 ? index + 1 : null,
        state: getAdmissionState(ticket),
    }));
    const { title, date, time, venue } = tickets.at(-1);
    return {
        id,
        title,
        date,
        time,
        venue,
        tickets,
        latestStub: tickets.findLast(ticket => ticket.stub)?.stub,
        guestCount: tickets.filter(ticket => ticket.state !== 'cancelled').length,
        arrivedCount: tickets.filter(ticket => ticket.state === 'checkedIn').length,
    };
}

/** Returns the events of `storedStubs`, which include those in Recently Deleted, and of `doorLists`, earliest first. */
export function listEvents(storedStubs, doorLists) {
    const tickets = [
        ...groupItems(storedStubs, stub => stub.code).flatMap(convertStubsToTicket),
        ...doorLists.flatMap(listImportedTickets),
    ];
    return sortItems(groupItems(tickets, getEventId).map(createEvent), event => event.id);
}
