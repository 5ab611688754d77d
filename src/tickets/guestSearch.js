import { normalizeSearchText } from '../letters/search';

/** Returns the `tickets` whose guest, or number if it has none, and seat hold every word of `query`. */
export function filterTickets(tickets, query) {
    const words = normalizeSearchText(query).split(/[\s,]+/);
    return tickets.filter(({ guest, number, seat }) => {
        const text = normalizeSearchText([guest ?? number, seat].join('\n'));
        return words.every(word => text.includes(word));
    });
}
