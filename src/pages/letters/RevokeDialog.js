import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useDispatch, useStore } from 'react-redux';

import ConfirmDialog from '~/components/overlays/ConfirmDialog';
import { logError } from '~/global/logger';
import { showErrorToast } from '~/global/toast';
import { revokeLink } from '~/store/actions/letterDelivery';
import { refreshSentLetters } from '~/store/actions/letterListing';
import { selectDeliveryRequest } from '~/store/reducers/letters';

import { getFailureCause } from './deliveryMessages';

// The screen under the dialog already shows these as the cause of a queued revoke.
const SUPPRESSED_ERROR_CODES = ['offline', 'wrong-account'];

/** Asks before the link of `reference`, a `{ remoteId, ownerId }`, is revoked. */
export default function RevokeDialog({ reference, message, onDismiss }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const store = useStore();

    async function confirmRevoke() {
        try {
            await dispatch(revokeLink(reference));
            // The listing has the final open count.
            dispatch(refreshSentLetters()).catch(error => logError('refreshSentLetters', error));
        } catch (error) {
            logError('revokeLink', error);
            const cause = getFailureCause(error);
            if (!selectDeliveryRequest(store.getState(), reference.remoteId)) {
                showErrorToast(msg`${cause} The letter was not revoked, so please try again.`);
            } else if (!SUPPRESSED_ERROR_CODES.includes(error.code)) {
                showErrorToast(msg`${cause} Deckle will keep trying.`);
            }
        }
        onDismiss();
    }

    return (
        <ConfirmDialog
            title={t`Revoke this letter?`}
            message={message}
            confirmLabel={t`Revoke letter`}
            onConfirm={confirmRevoke}
            onDismiss={onDismiss}
        />
    );
}
