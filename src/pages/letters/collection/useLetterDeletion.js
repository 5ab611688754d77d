import { useState } from 'react';
import { msg } from '@lingui/core/macro';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { reportFailure, useAsyncAction } from '~/components/hooks/useAsyncAction';
import { logError } from '~/global/logger';
import { showToast } from '~/global/toast';
import { getDeliveryState } from '~/letters/delivery';
import { sendDeliveryRequests } from '~/store/actions/deliveryRequests';
import { deleteLetter, deleteLetterPermanently, restoreLetters } from '~/store/actions/letterDeletion';
import { selectUser } from '~/store/reducers/account';
import { selectDeliveryState, selectIsLetterLocked, selectLetterById } from '~/store/reducers/letters';

import { getSenderName } from '../letterLabels';

/**
 * Returns `startDelete(letter)`, and the `dialogProps` of a DeleteLetterDialog while one is needed. A letter without a
 * working link is deleted at once, with Undo on the toast.
 */
export function useLetterDeletion() {
    const dispatch = useDispatch();
    const store = useStore();
    const [confirmation, setConfirmation] = useState(null);
    const isLetterLocked = useSelector(state => selectIsLetterLocked(state, confirmation?.letter.id));

    function showUndoToast(message, letterId) {
        const undoDelete = () => dispatch(restoreLetters([letterId])).catch(error => reportFailure('restoreLetters', error));
        showToast(message, { label: msg`Undo`, onPress: undoDelete });
    }

    async function endLink(letter) {
        await dispatch(sendDeliveryRequests()).catch(error => logError('sendDeliveryRequests', error));

        const state = store.getState();
        if (selectDeliveryState(state, letter) === 'revoking' && !selectLetterById(state, letter.id)) {
            const senderName = getSenderName(letter);
            const message =
                selectUser(state)?.uid === letter.ownerId
                    ? msg`Letter deleted. Its link still works until Deckle can connect.`
                    : msg`Letter deleted. Its link still works until you sign in as ${senderName}.`;
            showUndoToast(message, letter.id);
        }
    }

    const [runDelete] = useAsyncAction('deleteLetter', async ({ letter, isPermanent = false }) => {
        try {
            await dispatch(isPermanent ? deleteLetterPermanently(letter.id) : deleteLetter(letter.id));
        } catch (error) {
            if (error.code !== 'disk-full' || isPermanent) {
                throw error;
            }
            setConfirmation({ letter, isPermanent: true });
            return;
        }
        setConfirmation(null);
        if (isPermanent) {
            showToast(msg`Letter deleted for good`);
        } else {
            showUndoToast(msg`Moved to Recently Deleted`, letter.id);
        }
        endLink(letter);
    });

    return {
        startDelete: letter => (getDeliveryState(letter) === 'active' ? setConfirmation({ letter }) : runDelete({ letter })),
        dialogProps: confirmation &&
            !isLetterLocked && {
                ...confirmation,
                onConfirm: () => runDelete(confirmation),
                onDismiss: () => setConfirmation(null),
            },
    };
}
