import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import ScrollScreen from '~/components/layout/ScrollScreen';
import ConfirmDialog from '~/components/overlays/ConfirmDialog';
import { useServices } from '~/global/ServicesContext';
import { subscribeToForeground } from '~/global/subscribeToForeground';
import { refreshSentLetter, revokeLetter } from '~/store/actions/letterDelivery';
import { selectIsRevokeQueued, selectLetterById } from '~/store/reducers/letters';

import { getLinkState } from '../letterLabels';
import ActiveLink from './ActiveLink';
import DeliveryDetails from './DeliveryDetails';
import InactiveLink from './InactiveLink';
import QueuedRevoke from './QueuedRevoke';

const CLOSED_LINK_BODY = 'Nobody can open it any more. Your own copy stays in Sent.';
const MESSAGES_BY_LINK_STATE = {
    revoked: { title: 'Letter revoked', body: CLOSED_LINK_BODY },
    expired: { title: 'The link has expired', body: CLOSED_LINK_BODY },
    notConfigured: { title: 'Delivery is not set up', body: 'This copy of Deckle can’t show or revoke the letter’s link.' },
};

/** The link, open count, expiry and revoke of the sent letter `route.params.letterId`. */
export default function LetterShare({ route }) {
    const { letterId } = route.params;
    const dispatch = useDispatch();
    const { readerUrl } = useServices().sharedLetters;
    const letter = useSelector(state => selectLetterById(state, letterId));
    const isRevokeQueued = useSelector(state => selectIsRevokeQueued(state, letterId));
    const [isRevokeDialogOpen, setIsRevokeDialogOpen] = useState(false);
    // The dialog stays open during the first attempt, so the pending state shows only once that has failed.
    const linkState = readerUrl ? getLinkState(letter, isRevokeQueued && !isRevokeDialogOpen) : 'notConfigured';

    useEffect(() => {
        const refreshLetter = () => dispatch(refreshSentLetter(letterId));
        refreshLetter();
        return subscribeToForeground(refreshLetter);
    }, [dispatch, letterId]);

    async function confirmRevoke() {
        await dispatch(revokeLetter(letterId));
        setIsRevokeDialogOpen(false);
    }

    return (
        <ScrollScreen>
            {linkState === 'active' && <ActiveLink letter={letter} />}
            {linkState === 'revokeQueued' && <QueuedRevoke letter={letter} />}
            {linkState in MESSAGES_BY_LINK_STATE && <InactiveLink letter={letter} {...MESSAGES_BY_LINK_STATE[linkState]} />}
            <DeliveryDetails letter={letter} />
            {linkState === 'active' && (
                <AppButton
                    mode="text"
                    isDestructive
                    icon="link-variant-off"
                    label="Revoke"
                    onPress={() => setIsRevokeDialogOpen(true)}
                />
            )}
            {isRevokeDialogOpen && (
                <ConfirmDialog
                    title="Revoke this letter?"
                    message="Its link and QR code will stop working for everyone, for good. Your own copy stays in Sent."
                    confirmLabel="Revoke letter"
                    onConfirm={confirmRevoke}
                    onDismiss={() => setIsRevokeDialogOpen(false)}
                />
            )}
        </ScrollScreen>
    );
}
