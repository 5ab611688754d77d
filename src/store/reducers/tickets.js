import { createSelector } from '@reduxjs/toolkit';

import { listEvents } from '~/tickets/events';

import { doorListCollection, ticketStubCollection } from './collections';

/** Returns the events of the loaded stubs and door lists, earliest first. */
export const selectEvents = createSelector([ticketStubCollection.selectAllStored, doorListCollection.selectAll], listEvents);

export const selectTickets = createSelector([selectEvents], events => events.flatMap(event => event.tickets));

export const selectEventById = (state, eventId) => selectEvents(state).find(event => event.id === eventId);

export const selectTicketById = (state, ticketId) => selectTickets(state).find(ticket => ticket.id === ticketId);
