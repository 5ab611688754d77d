import { ROUTES } from '~/navigation/routes';

import NewCreationButton from './NewCreationButton';

export const TICKET_SCREENS = [
    {
        name: ROUTES.scanAndVerify,
        getComponent: () => require('./ScanAndVerify').default,
        options: { title: 'Scan & Verify' },
    },
    {
        name: ROUTES.ticketStubs,
        getComponent: () => require('./TicketStubs').default,
        options: {
            title: 'Ticket Stubs',
            headerRight: () => (
                <NewCreationButton isInHeader mode="text" toolId="photoTicket" label="New" aria-label="New ticket" />
            ),
        },
    },
    { name: ROUTES.ticketEvent, getComponent: () => require('./event/TicketEvent').default, options: { title: 'Event' } },
    {
        name: ROUTES.stampCollection,
        getComponent: () => require('./StampCollection').default,
        options: {
            title: 'Stamp Collection',
            headerRight: () => (
                <NewCreationButton isInHeader mode="text" toolId="stampStudio" label="New" aria-label="New stamp" />
            ),
        },
    },
];
