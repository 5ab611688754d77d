import { msg, t } from '@lingui/core/macro';

import { ROUTES } from '~/navigation/routes';

import NewCreationButton from './NewCreationButton';

export const TICKET_SCREENS = [
    {
        name: ROUTES.scanAndVerify,
        getComponent: () => require('./ScanAndVerify').default,
        options: { title: msg`Scan & Verify` },
    },
    {
        name: ROUTES.ticketStubs,
        getComponent: () => require('./TicketStubs').default,
        options: {
            title: msg`Ticket Stubs`,
            headerRight: () => (
                <NewCreationButton isInHeader mode="text" toolId="photoTicket" label={t`New`} aria-label={t`New ticket`} />
            ),
        },
    },
    { name: ROUTES.ticketEvent, getComponent: () => require('./event/TicketEvent').default, options: { title: msg`Event` } },
    {
        name: ROUTES.stampCollection,
        getComponent: () => require('./StampCollection').default,
        options: {
            title: msg`Stamp Collection`,
            headerRight: () => (
                <NewCreationButton isInHeader mode="text" toolId="stampStudio" label={t`New`} aria-label={t`New stamp`} />
            ),
        },
    },
];
