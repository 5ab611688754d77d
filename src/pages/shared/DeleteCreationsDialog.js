import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import ConfirmDialog from '~/components/overlays/ConfirmDialog';
import { formatCount } from '~/global/formatCount';
import { loadCollection } from '~/store/actions/collections';
import { deleteCreations, filterLinkedRecords } from '~/store/actions/creations';
import { stampCollection, ticketStubCollection } from '~/store/reducers/collections';

// Returns null until the collection has been read.
function useLinkedRecordCount(collection, creationIds) {
    const dispatch = useDispatch();

    useEffect(() => {
        dispatch(loadCollection(collection));
    }, [dispatch, collection]);

    return useSelector(state =>
        collection.selectLoadStatus(state) === 'pending'
            ? null
            : filterLinkedRecords(collection.selectAll(state), creationIds).length,
    );
}

function describeDeletion(stubCount, stampCount) {
    const sentences = [
        stubCount === 1 && 'This also deletes 1 ticket stub, so that ticket will no longer verify.',
        stubCount > 1 && `This also deletes ${stubCount} ticket stubs, so those tickets will no longer verify.`,
        stampCount > 0 && `This also removes ${formatCount(stampCount, 'stamp')} from your collection.`,
        'Copies that you saved to Photos stay there. This can’t be undone.',
    ];
    return sentences.filter(Boolean).join(' ');
}

/** Asks before deleting creations, and says which ticket stubs and stamps go with them. Render it while it is open. */
export default function DeleteCreationsDialog({ creationIds, onDeleted, onDismiss }) {
    const dispatch = useDispatch();
    const stubCount = useLinkedRecordCount(ticketStubCollection, creationIds);
    const stampCount = useLinkedRecordCount(stampCollection, creationIds);

    async function handleConfirm() {
        await dispatch(deleteCreations(creationIds));
        onDeleted();
    }

    if (stubCount === null || stampCount === null) {
        return null;
    }
    return (
        <ConfirmDialog
            title={creationIds.length === 1 ? 'Delete this creation?' : `Delete ${creationIds.length} creations?`}
            message={describeDeletion(stubCount, stampCount)}
            confirmLabel="Delete"
            onConfirm={handleConfirm}
            onDismiss={onDismiss}
        />
    );
}
