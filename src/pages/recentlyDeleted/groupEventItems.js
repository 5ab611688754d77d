import { getEventId, groupItems } from '~/tickets/events';

function getGroupKey({ id, kind, deletedAt, recordsByKind }) {
    return kind === 'ticketStub' ? `${deletedAt}|${getEventId(recordsByKind.ticketStub)}` : id;
}

/** Replaces the tickets of an event that were deleted together by one item of the kind 'event', with them as `members`. */
export function groupEventItems(items) {
    return groupItems(items, getGroupKey).map(members => {
        const [firstItem] = members;
        if (members.length === 1) {
            return firstItem;
        }
        const event = { ...firstItem.recordsByKind.ticketStub, ticketCount: members.length };
        return { ...firstItem, kind: 'event', members, recordsByKind: { ...firstItem.recordsByKind, event } };
    });
}
