import { ROUTES } from '~/navigation/routes';

import NewCreationButton from './NewCreationButton';
import ScanAndVerify from './ScanAndVerify';
import StampCollection from './StampCollection';
import TicketStubs from './TicketStubs';

export const TICKET_SCREENS = [
    { name: ROUTES.scanAndVerify, component: ScanAndVerify, options: { title: 'Scan & Verify' } },
    {
        name: ROUTES.ticketStubs,
        component: TicketStubs,
        options: {
            title: 'Ticket Stubs',
            headerRight: () => <NewCreationButton mode="text" toolId="photoTicket" label="New" aria-label="New ticket" />,
        },
    },
    {
        name: ROUTES.stampCollection,
        component: StampCollection,
        options: {
            title: 'Stamp Collection',
            headerRight: () => <NewCreationButton mode="text" toolId="stampStudio" label="New" aria-label="New stamp" />,
        },
    },
];
