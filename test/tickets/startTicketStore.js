import { runWithTicketLock, verifyTicket } from '~/store/actions/admissions';
import { exportDoorList, importDoorList } from '~/store/actions/doorLists';
import { createStore } from '~/store/createStore';
import { selectEvents } from '~/store/reducers/tickets';
import { createTicketPayload } from '~/tickets/payload';

import { createTestServices } from '../services/createTestServices';

/** Starts a store on `services`, with the functions that one phone at the door needs. */
export function startTicketStore(services = createTestServices()) {
    const store = createStore(services);
    const { dispatch } = store;
    const listEvents = () => dispatch(runWithTicketLock((_, getState) => selectEvents(getState())));

    return {
        services,
        store,
        dispatch,
        listEvents,
        listStates: async () => (await listEvents()).flatMap(event => event.tickets.map(ticket => ticket.state)),
        scanTicket: (stub, options) => dispatch(verifyTicket({ text: createTicketPayload(stub), ...options })),
        exportList: async () => dispatch(exportDoorList((await listEvents())[0])),
        importList: bytes => dispatch(importDoorList(bytes)),
    };
}
