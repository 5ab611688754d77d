import { useDispatch } from 'react-redux';

import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { useServices } from '~/global/ServicesContext';
import { createNamedOutputs } from '~/pages/shared/namedFiles';
import { markTicketShared } from '~/store/actions/stubsAndStamps';

import { useLinkedCreation } from './useLinkedCreation';

/** Returns the action that shares a ticket's picture and marks it as shared, or null when this phone has no picture. */
export function useTicketSharing(ticket) {
    const dispatch = useDispatch();
    const { mediaStore, sharing } = useServices();
    const creation = useLinkedCreation(ticket);

    const [shareTicket] = useAsyncAction('shareTicket', async () => {
        if (await sharing.shareFiles(await createNamedOutputs(mediaStore, [creation]))) {
            await dispatch(markTicketShared(ticket.stub.id));
        }
    });
    return creation ? shareTicket : null;
}
