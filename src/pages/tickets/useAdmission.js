import { useDispatch } from 'react-redux';

import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { setTicketCancelled, setTicketCheckedIn } from '~/store/actions/admissions';

/** Returns `{ setCheckedIn, setCancelled }` for a ticket. Each takes a boolean and reports its failure. */
export function useAdmission(ticketId) {
    const dispatch = useDispatch();
    const [setCheckedIn] = useAsyncAction('setTicketCheckedIn', isCheckedIn =>
        dispatch(setTicketCheckedIn(ticketId, isCheckedIn)),
    );
    const [setCancelled] = useAsyncAction('setTicketCancelled', isCancelled =>
        dispatch(setTicketCancelled(ticketId, isCancelled)),
    );
    return { setCheckedIn, setCancelled };
}
