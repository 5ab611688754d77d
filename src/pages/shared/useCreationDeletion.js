import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { reportFailure, useAsyncAction } from '~/components/hooks/useAsyncAction';
import ConfirmDialog from '~/components/overlays/ConfirmDialog';
import { showToast } from '~/global/toast';
import { deleteCreations } from '~/store/actions/creations';
import { restoreItems, softDeleteCreations } from '~/store/actions/recentlyDeleted';

const SINGLE_ITEM_MESSAGES = {
    creation: 'Moved to Recently Deleted',
    ticketStub: 'Ticket and stub moved to Recently Deleted. The ticket no longer verifies.',
    stamp: 'Stamp moved from your collection and Album to Recently Deleted',
};

function describeDeletion(items) {
    if (items.length === 1) {
        return SINGLE_ITEM_MESSAGES[items[0].kind];
    }
    const stubCount = items.filter(item => item.kind === 'ticketStub').length;
    if (stubCount === items.length) {
        return `${stubCount} tickets moved to Recently Deleted. They no longer verify.`;
    }
    const stampCount = items.filter(item => item.kind === 'stamp').length;
    const sentences = [
        `${items.length} creations moved to Recently Deleted.`,
        stubCount === 1 && '1 ticket stub went too, and no longer verifies.',
        stubCount > 1 && `${stubCount} ticket stubs went too, and no longer verify.`,
        stampCount === 1 && '1 stamp left your collection.',
        stampCount > 1 && `${stampCount} stamps left your collection.`,
    ];
    return sentences.filter(Boolean).join(' ');
}

/**
 * Returns `startDelete`, which moves creations to Recently Deleted with Undo on the toast, and a `deleteDialog` to render.
 * That is null unless the disk is too full for the move, when it offers a permanent delete.
 */
export function useCreationDeletion(creationIds, onDeleted) {
    const dispatch = useDispatch();
    const [isDiskFull, setIsDiskFull] = useState(false);

    const [startDelete] = useAsyncAction('softDeleteCreations', async () => {
        try {
            const items = await dispatch(softDeleteCreations(creationIds));
            const undoDelete = () => dispatch(restoreItems(items)).catch(error => reportFailure('restoreItems', error));
            showToast(describeDeletion(items), { label: 'Undo', onPress: undoDelete });
            onDeleted();
        } catch (error) {
            if (error.code !== 'disk-full') {
                throw error;
            }
            setIsDiskFull(true);
        }
    });

    async function deletePermanently() {
        await dispatch(deleteCreations(creationIds));
        showToast('Deleted for good');
        onDeleted();
    }

    const deleteDialog = isDiskFull ? (
        <ConfirmDialog
            title={creationIds.length === 1 ? 'Delete it for good?' : `Delete ${creationIds.length} creations for good?`}
            message="Your phone is out of storage, so nothing can be moved to Recently Deleted. Any ticket stub or stamp goes too. This can’t be undone."
            confirmLabel="Delete for good"
            onConfirm={deletePermanently}
            onDismiss={() => setIsDiskFull(false)}
        />
    ) : null;
    return { startDelete, deleteDialog };
}
