import { useDispatch, useSelector, useStore } from 'react-redux';

import ConfirmDialog from '~/components/overlays/ConfirmDialog';
import { showErrorToast, showToast } from '~/global/toast';
import { flushRequestQueue } from '~/store/actions/letterQueue';
import { deleteLetter } from '~/store/actions/letters';
import { selectUser } from '~/store/reducers/account';
import { selectQueuedRequests } from '~/store/reducers/letters';

import { getDisplayTitle, getLinkState, getSenderName } from '../letterLabels';

/** Asks before a letter is deleted, and says what happens to its link. */
export default function DeleteLetterDialog({ letter, onDismiss }) {
    const dispatch = useDispatch();
    const store = useStore();
    const isOwner = useSelector(selectUser)?.uid === letter.ownerId;
    const hasWorkingLink = letter.status === 'sent' && getLinkState(letter) === 'active';
    const linkCondition = isOwner ? 'Deckle can connect' : `you sign in as ${getSenderName(letter)}`;
    const linkWarning = isOwner ? ' Its link will stop working too.' : ` Its link keeps working until ${linkCondition}.`;

    async function confirmDelete() {
        await dispatch(deleteLetter(letter.id));
        showToast('Letter deleted');
        onDismiss();

        await dispatch(flushRequestQueue());
        if (hasWorkingLink && selectQueuedRequests(store.getState()).some(request => request.letterId === letter.id)) {
            showErrorToast(`Letter deleted. Its link still works until ${linkCondition}.`);
        }
    }

    return (
        <ConfirmDialog
            title="Delete this letter?"
            message={`“${getDisplayTitle(letter)}” will be deleted from this phone for good.${hasWorkingLink ? linkWarning : ''}`}
            confirmLabel="Delete"
            onConfirm={confirmDelete}
            onDismiss={onDismiss}
        />
    );
}
