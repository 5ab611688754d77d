import RecordLoader from '~/components/status/RecordLoader';
import { doorListCollection, ticketStubCollection } from '~/store/reducers/collections';

import LinkedRecordLoader from './LinkedRecordLoader';

/** Renders `children` once the records that make up events are loaded. */
export default function TicketLoader({ children }) {
    return (
        <LinkedRecordLoader collection={ticketStubCollection}>
            <RecordLoader collection={doorListCollection}>{children}</RecordLoader>
        </LinkedRecordLoader>
    );
}
