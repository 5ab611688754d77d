import { layoutTicketPages } from '../pageLayout';

const TALL_TICKET = { width: 1080, height: 2320 };
const WIDE_TICKET = { width: 2400, height: 1000 };
const MIN_MARGIN_PT = 34;

describe.each(['a4', 'letter'])('on %s paper', paperId => {
    const pages = layoutTicketPages([...Array(7).fill(TALL_TICKET), ...Array(6).fill(WIDE_TICKET)], paperId);

    test('a page contains six tickets of one size', () => {
        expect(pages.map(page => page.cells.length)).toEqual([6, 1, 6]);
    });

    test('every ticket leaves a margin for the cut marks', () => {
        const margins = pages.flatMap(({ size, cells }) =>
            cells.flatMap(({ rect: { x, y, width, height } }) => [x, y, size.width - x - width, size.height - y - height]),
        );

        expect(Math.min(...margins)).toBeGreaterThanOrEqual(MIN_MARGIN_PT);
    });
});
