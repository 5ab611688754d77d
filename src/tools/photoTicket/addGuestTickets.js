import { exportBatch } from '~/editor/export/exportBatch';

import { photoTicketTool } from '.';
import { BATCH_OUTPUT_FORMAT, createGuestParams } from './ticketFields';

/** Makes a ticket for each of `guests` with the design and event of `templateCreation`. `options` are exportBatch's. */
export function addGuestTickets(templateCreation, guests, options) {
    return (dispatch, getState, { crypto, mediaStore }) => {
        const { photos, params, explicitParamNames } = templateCreation;
        const sharedParams = { ...photoTicketTool.createDefaultParams(), ...params };
        const items = guests.map(guest => ({
            id: crypto.createUuid(),
            photos,
            params: { ...sharedParams, ...createGuestParams(guest) },
            explicitParamNames,
            outputFormat: BATCH_OUTPUT_FORMAT,
        }));
        const requests = items.map(item => ({ tool: photoTicketTool, item, readFile: mediaStore.readFile }));
        return dispatch(exportBatch(requests, options));
    };
}
