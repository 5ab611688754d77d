import { createRect, limitSize, scaleSize } from '~/graphics/geometry';
import { PRINT_DPI } from '~/graphics/outputFormats';
import { renderPass } from '~/graphics/passes';
import { createImageShader, drawShader } from '~/graphics/shaders';
import { TICKET_LENGTH_INCHES } from '~/tickets/pageLayout';
import { getOption } from '~/tools/shared/getOption';

import { photoTicketTool } from '.';
import { drawUncutTicket, getTicketFaceRect, TICKET_STYLES } from './drawPhotoTicket';

const TICKET_LENGTH_PX = TICKET_LENGTH_INCHES * PRINT_DPI;

// The shader repeats the ticket's edge pixels across the bleed.
function drawTicketPage(canvas, { photos, params, pageIndex, outputSize, bleedRect }) {
    const creation = params.creations[pageIndex];
    const ticketParams = { ...photoTicketTool.createDefaultParams(), ...creation.params };
    const drawTicket = passCanvas => drawUncutTicket(passCanvas, photos[pageIndex], ticketParams);
    const image = renderPass(getTicketFaceRect(creation), drawTicket, { maxEdgePx: TICKET_LENGTH_PX });
    drawShader(canvas, createImageShader(image, createRect(outputSize)), bleedRect);
}

function getPhotoFrame({ params, pageIndex, outputSize }) {
    const { photoRect, size } = getOption(TICKET_STYLES, params.creations[pageIndex].params.styleId);
    // Only the frame's size matters, for the photo's resolution in print.
    return { photoIndex: pageIndex, rect: createRect(scaleSize(photoRect, outputSize.width / size.width)) };
}

const TICKET_PAGES_TOOL = {
    outputFormats: ['pdf'],
    getPageCount: ({ params }) => params.creations.length,
    getOutputSize: ({ params, pageIndex }) => limitSize(getTicketFaceRect(params.creations[pageIndex]), TICKET_LENGTH_PX),
    getPhotoRequests: ({ pageIndex }) => [{ photoIndex: pageIndex }],
    getPhotoFrame,
    drawArtwork: drawTicketPage,
};

/** Creates the artwork of a PDF with one ticket of `creations` on each page, as a print shop takes them. */
export function createPrintShopArtwork(creations, isPrintShop) {
    return {
        tool: TICKET_PAGES_TOOL,
        photos: creations.map(creation => creation.photos[0]),
        params: { creations, isPrintShop },
        outputFormat: 'pdf',
    };
}
