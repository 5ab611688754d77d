import { Skia } from '@shopify/react-native-skia';

import { yieldToEventLoop } from '~/global/yieldToEventLoop';
import { createRect, scaleSize } from '~/graphics/geometry';
import { getGraphicsService } from '~/graphics/graphicsService';
import { decodeImage, encodeImage } from '~/graphics/images';
import { renderImage } from '~/graphics/passes';
import { runInResourceScope } from '~/graphics/resourceScope';
import { drawImage } from '~/graphics/shaders';
import { layoutTicketPages } from '~/tickets/pageLayout';

import { getTicketFaceRect } from './drawPhotoTicket';

// 240 dpi, because the PDF of a whole event is built in memory.
const PIXELS_PER_POINT = 240 / 72;
const CUT_MARK = { gap: 4, length: 16, thickness: 0.5 };
const CUT_LINE = { thickness: 0.25, grayLevel: 0.6 };

/** Returns the pages on which the tickets of `creations` are printed. `paperId` is 'a4' or 'letter'. */
export function layoutTickets(creations, paperId) {
    const tickets = creations.map(creation => ({ ...getTicketFaceRect(creation), creation }));
    return layoutTicketPages(tickets, paperId);
}

function encodeFace(fileBytes, { ticket, rect }) {
    const pixelSize = scaleSize(rect, PIXELS_PER_POINT);
    const scale = pixelSize.width / ticket.width;
    const fileRect = { ...createRect(scaleSize(ticket.creation, scale)), x: -ticket.x * scale, y: -ticket.y * scale };
    const image = renderImage(pixelSize, canvas => {
        canvas.clear(Skia.Color('white'));
        drawImage(canvas, decodeImage(fileBytes), fileRect);
    });
    return encodeImage(image, 'jpeg');
}

// A cut is a pale line across the tickets, with a black mark in the margin at each end.
function listCutSegments(cutOffsets, crossingEdges, createPoint) {
    const { gap, length, thickness } = CUT_MARK;
    const [first, last] = [crossingEdges[0], crossingEdges.at(-1)];
    const spans = [
        { from: first, to: last, ...CUT_LINE },
        { from: first - gap - length, to: first - gap, thickness, grayLevel: 0 },
        { from: last + gap, to: last + gap + length, thickness, grayLevel: 0 },
    ];
    return cutOffsets.flatMap(offset =>
        spans.map(({ from, to, ...stroke }) => ({
            start: createPoint(offset, from),
            end: createPoint(offset, to),
            ...stroke,
        })),
    );
}

// A PDF's origin is at the bottom left.
function listPageCuts({ size, columnEdges, rowEdges }) {
    return [
        ...listCutSegments(columnEdges, rowEdges, (x, y) => ({ x, y: size.height - y })),
        ...listCutSegments(rowEdges, columnEdges, (y, x) => ({ x, y: size.height - y })),
    ];
}

/** Resolves with a PDF of the tickets of `creations`, with cut marks. It decodes one ticket at a time. */
export async function encodeTicketPdf(creations, { paperId, readFile, onProgress, signal }) {
    // Required here, so that the app does not evaluate this large library at launch.
    const { grayscale, PDFDocument } = require('@cantoo/pdf-lib');
    const document = await PDFDocument.create({ updateMetadata: false });
    let ticketCount = 0;

    for (const pageLayout of layoutTickets(creations, paperId)) {
        const page = document.addPage([pageLayout.size.width, pageLayout.size.height]);
        for (const cell of pageLayout.cells) {
            onProgress?.(ticketCount++ / creations.length);
            await yieldToEventLoop(signal);
            const fileBytes = await readFile(cell.ticket.creation.outputUri);
            await getGraphicsService().waitUntilGpuAvailable();
            const image = await document.embedJpg(runInResourceScope(() => encodeFace(fileBytes, cell)));
            page.drawImage(image, { ...cell.rect, y: pageLayout.size.height - cell.rect.y - cell.rect.height });
        }
        for (const { grayLevel, ...line } of listPageCuts(pageLayout)) {
            page.drawLine({ ...line, color: grayscale(grayLevel) });
        }
    }
    return document.save();
}
