import { t } from '@lingui/core/macro';

import { findLengthError } from '~/editor/controls/textLimits';
import { parseGuestList } from '~/tickets/guestList';

import { TICKET_TEXT_FIELDS } from '../ticketFields';

const MAX_LIST_LENGTH = 200_000;

function rejectInput(errorMessage) {
    return { guests: [], errorMessage };
}

function findGuestError({ name, seat }, index) {
    const { guest: guestField, seat: seatField } = TICKET_TEXT_FIELDS;
    const [maxNameLength, maxSeatLength] = [guestField.maxLength, seatField.maxLength];
    const guestNumber = index + 1;
    if (findLengthError(name, guestField)) {
        return t`The name of guest ${guestNumber} is over ${maxNameLength} characters. Put one guest on each line.`;
    }
    return (
        findLengthError(seat ?? '', seatField) && t`The seat of guest ${guestNumber} is over ${maxSeatLength} characters.`
    );
}

/** Returns `{ guests, errorMessage }` for a typed or pasted list. The message is undefined for a list that can be used. */
export function readNames(text, maxGuestCount) {
    if (text.length > MAX_LIST_LENGTH) {
        return rejectInput(t`That is too much text for a guest list.`);
    }
    const guests = parseGuestList(text);
    const guestCount = guests.length;
    if (guestCount > maxGuestCount) {
        return rejectInput(
            t`That is ${guestCount} guests, and there is room for ${maxGuestCount}. Add the rest afterwards.`,
        );
    }
    return { guests, errorMessage: guests.map(findGuestError).find(Boolean) };
}

/** Like readNames, for a typed number of guests without names. */
export function readQuantity(text, maxGuestCount) {
    const digits = text.normalize('NFKC').trim();
    const quantity = Number(digits);
    if (digits !== '' && !(/^\d+$/.test(digits) && quantity >= 1 && quantity <= maxGuestCount)) {
        return rejectInput(t`Enter a number from 1 to ${maxGuestCount}.`);
    }
    return { guests: Array.from({ length: quantity }, () => ({ name: '', seat: null })) };
}
