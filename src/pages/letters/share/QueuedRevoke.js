import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { logError } from '~/global/logger';
import { showErrorToast } from '~/global/toast';
import { ROUTES } from '~/navigation/routes';
import { revokeLink } from '~/store/actions/letterDelivery';
import { refreshSentLetters } from '~/store/actions/letterListing';
import { selectUser } from '~/store/reducers/account';

import { returnToTab } from '../collection/letterTabs';
import { getFailureCause } from '../deliveryMessages';
import { getSenderName } from '../letterLabels';
import InactiveLink from './InactiveLink';

/** Shows that a letter's revoke is still queued, with the action that unblocks it. */
export default function QueuedRevoke({ letter }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const user = useSelector(selectUser);
    const isOwner = user?.uid === letter.ownerId;
    const senderName = getSenderName(letter);
    const body = isOwner
        ? t`It will be revoked as soon as Deckle is open and can connect.`
        : t`Sign in as ${senderName} to finish revoking it.`;

    const [retryRevoke, isRetrying] = useAsyncAction('retryRevoke', async () => {
        try {
            await dispatch(revokeLink(letter));
            dispatch(refreshSentLetters()).catch(error => logError('refreshSentLetters', error));
        } catch (error) {
            logError('retryRevoke', error);
            const cause = getFailureCause(error);
            showErrorToast(msg`${cause} Deckle will keep trying.`);
        }
    });

    // Settings can delete every local letter, so the screens that show this one are closed first.
    function openSettings() {
        returnToTab(navigation, 'sent', { name: ROUTES.settings });
    }

    return (
        <>
            <InactiveLink letter={letter} title={t`The link still works`} body={body} />
            {isOwner ? (
                <AppButton label={t`Try now`} isBusy={isRetrying} onPress={retryRevoke} />
            ) : (
                <AppButton
                    label={user ? t`Switch account` : t`Sign in`}
                    onPress={user ? openSettings : () => navigation.navigate(ROUTES.signIn)}
                />
            )}
        </>
    );
}
