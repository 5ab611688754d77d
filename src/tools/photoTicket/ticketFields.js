import { msg } from '@lingui/core/macro';

export const MAX_GUEST_COUNT = 200;
// The paper grain makes a PNG several times as large, and as slow to encode.
export const BATCH_OUTPUT_FORMAT = 'jpeg';

export const TICKET_TEXT_FIELDS = {
    title: { label: msg`Title`, maxLength: 40, isRequired: true },
    guest: { label: msg`Guest`, maxLength: 60 },
    seat: { label: msg`Seat`, maxLength: 16 },
    venue: { label: msg`Venue`, maxLength: 40 },
    banner: { label: msg`Banner`, maxLength: 24 },
};

/** Returns the item parameters of the ticket for one guest of parseGuestList. */
export function createGuestParams({ name, seat }) {
    return { guest: name, seat: seat ?? '' };
}
