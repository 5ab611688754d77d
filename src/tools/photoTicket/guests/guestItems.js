import { selectItemCount } from '~/editor/session/createEditorSession';

import { BATCH_OUTPUT_FORMAT, createGuestParams, MAX_GUEST_COUNT } from '../ticketFields';

// A list replaces the only ticket if that has no guest and has never been issued.
function selectRetainedItemCount(state) {
    const { guest, identity } = state.params;
    const itemCount = selectItemCount(state);
    return itemCount === 1 && guest.trim() === '' && !identity ? 0 : itemCount;
}

/** Returns how many guests can still be added to the document. */
export function selectFreeGuestCount(state) {
    return MAX_GUEST_COUNT - selectRetainedItemCount(state);
}

/** Adds an item for each of `guests`, in one undo step. */
export function addGuestItems(session, guests) {
    const state = session.getState();
    const startIndex = selectRetainedItemCount(state);
    const items = guests.map(guest => ({ params: createGuestParams(guest) }));

    session.createStep().run(() => {
        session.spliceItems(startIndex, selectItemCount(state) - startIndex, items);
        session.updateDocument({ outputFormat: state.document.outputFormat ?? BATCH_OUTPUT_FORMAT });
    });
}
