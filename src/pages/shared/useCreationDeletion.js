import { useState } from 'react';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useDispatch } from 'react-redux';

import { reportFailure, useAsyncAction } from '~/components/hooks/useAsyncAction';
import ConfirmDialog from '~/components/overlays/ConfirmDialog';
import { translateText } from '~/global/locale';
import { showToast } from '~/global/toast';
import { deleteCreations } from '~/store/actions/creations';
import { restoreItems, softDeleteCreations } from '~/store/actions/recentlyDeleted';

const SINGLE_ITEM_MESSAGES = {
    creation: msg`Moved to Recently Deleted`,
    ticketStub: msg`Ticket and stub moved to Recently Deleted. The ticket no longer verifies.`,
    stamp: msg`Stamp moved from your collection and Album to Recently Deleted`,
};

function describeDeletion(items) {
    const itemCount = items.length;
    if (itemCount === 1) {
        return SINGLE_ITEM_MESSAGES[items[0].kind];
    }
    const stubCount = items.filter(item => item.kind === 'ticketStub').length;
    if (stubCount === itemCount) {
        return msg`${stubCount} tickets moved to Recently Deleted. They no longer verify.`;
    }
    const stampCount = items.filter(item => item.kind === 'stamp').length;
    const sentences = [
        msg`${itemCount} creations moved to Recently Deleted.`,
        stubCount > 0 &&
            msg`${plural(stubCount, {
                one: '# ticket stub went too, and no longer verifies.',
                other: '# ticket stubs went too, and no longer verify.',
            })}`,
        stampCount > 0 &&
            msg`${plural(stampCount, { one: '# stamp left your collection.', other: '# stamps left your collection.' })}`,
    ];
    return sentences.filter(Boolean).map(translateText).join(' ');
}

/**
 * Returns `startDelete`, which moves creations to Recently Deleted with Undo on the toast, and a `deleteDialog` to render.
 * That is null unless the disk is too full for the move, when it prompts for a permanent delete.
 */
export function useCreationDeletion(creationIds, onDeleted) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const [isDiskFull, setIsDiskFull] = useState(false);
    const creationCount = creationIds.length;

    const [startDelete] = useAsyncAction('softDeleteCreations', async () => {
        try {
            const items = await dispatch(softDeleteCreations(creationIds));
            const undoDelete = () => dispatch(restoreItems(items)).catch(error => reportFailure('restoreItems', error));
            showToast(describeDeletion(items), { label: msg`Undo`, onPress: undoDelete });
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
        showToast(msg`Deleted for good`);
        onDeleted();
    }

    const deleteDialog = isDiskFull ? (
        <ConfirmDialog
            title={creationCount === 1 ? t`Delete it for good?` : t`Delete ${creationCount} creations for good?`}
            message={t`Your phone is out of storage, so nothing can be moved to Recently Deleted. Any ticket stub or stamp goes too. This can’t be undone.`}
            confirmLabel={t`Delete for good`}
            onConfirm={deletePermanently}
            onDismiss={() => setIsDiskFull(false)}
        />
    ) : null;
    return { startDelete, deleteDialog };
}
