import { readLines } from './guestParsing/readLines';
import { readTable } from './guestParsing/readTable';

// Mail programs copy recipients on one line, as `Name <address>, Name <address>`.
const RECIPIENT_END_PATTERN = / ?<[^\s<>@]+@[^\s<>@]+>[,;] /g;
const EMAIL_ADDRESS_PATTERN = /(?: [-–—] )?[<(]?\b[\w.+'-]{1,64}@[\w-]+\.[\w.-]+[>)]?/g;

// An address without a name stays, so that its guest still gets a ticket.
function removeEmailAddresses(line) {
    const remainingText = line.replace(RECIPIENT_END_PATTERN, '\n').replace(EMAIL_ADDRESS_PATTERN, '');
    return /\p{L}/u.test(remainingText) ? remainingText : line;
}

/** Returns the `[{ name, seat }]` of a typed list or of spreadsheet columns, in order. `seat` is null when it is absent. */
export function parseGuestList(pastedText) {
    const lines = pastedText.normalize('NFC').split(/\r\n?|[\n\u2028\u2029\v]/);
    const text = lines.map(removeEmailAddresses).join('\n');
    return (readTable(text) ?? readLines(text))
        .filter(({ name }) => name !== '')
        .map(({ name, seat }) => ({ name, seat: seat || null }));
}
