import { msg } from '@lingui/core/macro';

import ControlTabs from '~/editor/controls/ControlTabs';
import { CROP_TAB, PHOTOS_TAB, STYLE_TAB } from '~/editor/controls/standardTabs';

import GuestControls from './guests/GuestControls';
import TicketForm from './TicketForm';

const TABS = [
    { id: 'details', title: msg`Details`, icon: 'ticket-outline', content: <TicketForm />, isTall: true },
    { id: 'guests', title: msg`Guests`, icon: 'account-multiple-outline', content: <GuestControls /> },
    STYLE_TAB,
    CROP_TAB,
    PHOTOS_TAB,
];

/** The controls of Photo Ticket. */
export default function PhotoTicketControls() {
    return <ControlTabs tabs={TABS} />;
}
