import { groupItems } from './events';

const POINTS_PER_INCH = 72;
const PAPER_SIZES_PT = { a4: { width: 595.28, height: 841.89 }, letter: { width: 612, height: 792 } };
// At this length, a module of the smallest QR code is three pixels of a 150 dpi print.
export const TICKET_LENGTH_INCHES = 5;
const TICKET_LENGTH_PT = TICKET_LENGTH_INCHES * POINTS_PER_INCH;
const MIN_MARGIN_PT = 34;

function listGridEdges(pageLength, cellLength) {
    const cellCount = Math.floor((pageLength - 2 * MIN_MARGIN_PT) / cellLength);
    const start = (pageLength - cellCount * cellLength) / 2;
    return Array.from({ length: cellCount + 1 }, (_, index) => start + index * cellLength);
}

function layoutEqualTickets(tickets, paperSize) {
    const scale = TICKET_LENGTH_PT / Math.max(tickets[0].width, tickets[0].height);
    const [width, height] = [tickets[0].width * scale, tickets[0].height * scale];
    const size = width > height ? { width: paperSize.height, height: paperSize.width } : paperSize;
    const [columnEdges, rowEdges] = [listGridEdges(size.width, width), listGridEdges(size.height, height)];
    const rects = rowEdges.slice(0, -1).flatMap(y => columnEdges.slice(0, -1).map(x => ({ x, y, width, height })));

    return Array.from({ length: Math.ceil(tickets.length / rects.length) }, (_, pageIndex) => {
        const pageTickets = tickets.slice(pageIndex * rects.length, (pageIndex + 1) * rects.length);
        return { size, columnEdges, rowEdges, cells: pageTickets.map((ticket, index) => ({ ticket, rect: rects[index] })) };
    });
}

/**
 * Returns the pages of `tickets`, each of which has a `width` and a `height`, as `{ size, columnEdges, rowEdges, cells }` in
 * points from the top left. Tickets on a page have one size and touch, so one cut separates two.
 */
export function layoutTicketPages(tickets, paperId) {
    return groupItems(tickets, ({ width, height }) => `${width}x${height}`).flatMap(equalTickets =>
        layoutEqualTickets(equalTickets, PAPER_SIZES_PT[paperId]),
    );
}
