import { useState } from 'react';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useDispatch } from 'react-redux';

import { reportFailure, useAsyncAction } from '~/components/hooks/useAsyncAction';
import ConfirmDialog from '~/components/overlays/ConfirmDialog';
import { showToast } from '~/global/toast';
import { deleteReceivedLetterPermanently, removeReceivedLetter, undoReceivedRemoval } from '~/store/actions/receivedLetters';
import { isKeptLetter } from '~/store/reducers/receivedLetters';

/**
 * Returns `startRemoval(letter)`, which takes a letter out of Received with Undo on the toast, and a `removalDialog` to
 * render. That is null unless the disk is too full for Recently Deleted, when it prompts for a permanent delete.
 */
export function useReceivedRemoval() {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const [letterToConfirm, setLetterToConfirm] = useState(null);

    const [startRemoval] = useAsyncAction('removeReceivedLetter', async letter => {
        try {
            const undoWrites = await dispatch(removeReceivedLetter(letter.id));
            showToast(isKeptLetter(letter) ? msg`Moved to Recently Deleted` : msg`Link removed from this phone`, {
                label: msg`Undo`,
                shouldResume: !isKeptLetter(letter),
                onPress: () => dispatch(undoReceivedRemoval(undoWrites)).catch(error => reportFailure('undoRemoval', error)),
            });
        } catch (error) {
            if (error.code !== 'disk-full') {
                throw error;
            }
            setLetterToConfirm(letter);
        }
    });

    async function deletePermanently() {
        await dispatch(deleteReceivedLetterPermanently(letterToConfirm.id));
        setLetterToConfirm(null);
        showToast(msg`Letter deleted for good`);
    }

    const title = letterToConfirm?.title;
    const removalDialog = letterToConfirm && (
        <ConfirmDialog
            title={t`Delete it for good?`}
            message={t`Your phone is out of storage, so “${title}” can’t be moved to Recently Deleted.`}
            confirmLabel={t`Delete for good`}
            onConfirm={deletePermanently}
            onDismiss={() => setLetterToConfirm(null)}
        />
    );
    return { startRemoval, removalDialog };
}
