import { useState } from 'react';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import ScrollScreen from '~/components/layout/ScrollScreen';
import MissingLetter from '~/components/letters/MissingLetter';
import { useServices } from '~/global/ServicesContext';
import { selectLetterById } from '~/store/reducers/letters';

import { KEPT_COPY_WARNING } from '../deliveryMessages';
import RevokeDialog from '../RevokeDialog';
import { useLinkRefresh } from '../useLinkRefresh';
import { useLinkStatus } from '../useLinkStatus';
import ActiveLink from './ActiveLink';
import DeliveryDetails from './DeliveryDetails';
import InactiveLink from './InactiveLink';
import QueuedRevoke from './QueuedRevoke';

const CLOSED_LINK_BODY = msg`Nobody can open its link any more. Your own copy stays in Sent.`;
const MESSAGES_BY_LINK_STATE = {
    revoked: { title: msg`Letter revoked`, body: CLOSED_LINK_BODY },
    expired: { title: msg`The link has expired`, body: CLOSED_LINK_BODY },
    notConfigured: {
        title: msg`Delivery is not set up`,
        body: msg`This copy of Deckle can’t show or revoke the letter’s link.`,
    },
};
const REVOKE_MESSAGE = msg`Its link and QR code will stop working for everyone, for good. Your own copy stays in Sent.`;

function LetterLink({ letter }) {
    const { t } = useLingui();
    const { readerUrl } = useServices().sharedLetters;
    const linkStatus = useLinkStatus(letter);
    const [isRevokeDialogOpen, setIsRevokeDialogOpen] = useState(false);
    // The dialog stays open during the first attempt, so the pending state shows only once that has failed.
    const isFirstAttempt = isRevokeDialogOpen && linkStatus.deliveryState === 'revoking';
    const deliveryState = isFirstAttempt ? 'active' : linkStatus.deliveryState;
    const linkState = readerUrl ? deliveryState : 'notConfigured';

    return (
        <ScrollScreen>
            {linkState === 'active' && <ActiveLink letter={letter} />}
            {linkState === 'revoking' && <QueuedRevoke letter={letter} />}
            {linkState in MESSAGES_BY_LINK_STATE && <InactiveLink letter={letter} {...MESSAGES_BY_LINK_STATE[linkState]} />}
            <DeliveryDetails letter={letter} linkStatus={linkStatus} />
            {linkState === 'active' && (
                <AppButton
                    mode="text"
                    isDestructive
                    icon="link-variant-off"
                    label={t`Revoke`}
                    onPress={() => setIsRevokeDialogOpen(true)}
                />
            )}
            {isRevokeDialogOpen && (
                <RevokeDialog
                    reference={letter}
                    message={letter.canKeep ? `${t(REVOKE_MESSAGE)}\n\n${t(KEPT_COPY_WARNING)}` : t(REVOKE_MESSAGE)}
                    onDismiss={() => setIsRevokeDialogOpen(false)}
                />
            )}
        </ScrollScreen>
    );
}

/** The link, open count, expiry and revoke of the sent letter `route.params.letterId`. */
export default function LetterShare({ route }) {
    const letter = useSelector(state => selectLetterById(state, route.params.letterId));
    useLinkRefresh();

    return letter ? <LetterLink letter={letter} /> : <MissingLetter />;
}
