import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import ConfirmDialog from '~/components/overlays/ConfirmDialog';
import { useServices } from '~/global/ServicesContext';
import { ROUTES } from '~/navigation/routes';
import {
    selectHasPro,
    selectIsDeletionUnconfirmed,
    selectIsPurchaseUnconfirmed,
    selectUser,
} from '~/store/reducers/account';
import { selectOwnDeliveryRequests } from '~/store/reducers/letters';

import SettingsRow from './SettingsRow';
import SettingsSection from './SettingsSection';

const PRO_ROW = { icon: 'heart', title: 'PRO is unlocked', description: 'Thank you for supporting Deckle' };
const UNCONFIRMED_ROW = { icon: 'clock-outline', title: 'Confirming your purchase', description: 'PRO unlocks by itself' };
const FREE_ROW = { icon: 'heart-outline', title: 'Support us and unlock PRO', description: 'You have the free version' };
const SIGN_OUT_MESSAGE =
    'Your letters and creations stay on this phone. You’ll need to sign in again to send or revoke letters, or to use PRO.';
const QUEUED_REQUESTS_WARNING =
    'A letter you revoked or deleted is waiting for a connection. Its link may keep working until you sign in again.';

function selectProRow(state) {
    if (selectHasPro(state)) {
        return PRO_ROW;
    }
    return selectIsPurchaseUnconfirmed(state) ? UNCONFIRMED_ROW : FREE_ROW;
}

export default function AccountSettings() {
    const navigation = useNavigation();
    const { auth } = useServices();
    const user = useSelector(selectUser);
    const proRow = useSelector(selectProRow);
    const isDeletionUnconfirmed = useSelector(selectIsDeletionUnconfirmed);
    const hasQueuedRequests = useSelector(selectOwnDeliveryRequests).length > 0;
    const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

    async function signOut() {
        await auth.signOut();
        setIsConfirmingSignOut(false);
    }

    return (
        <SettingsSection title="Account">
            {user ? (
                <SettingsRow icon="account-circle-outline" title="Signed in" description={user.email} />
            ) : (
                <SettingsRow
                    icon="account-circle-outline"
                    title="Sign in"
                    description="To send letters and keep PRO"
                    onPress={() => navigation.navigate(ROUTES.signIn)}
                />
            )}
            <SettingsRow {...proRow} onPress={() => navigation.navigate(ROUTES.support)} />
            {user && (
                <>
                    <SettingsRow icon="logout" title="Sign out" onPress={() => setIsConfirmingSignOut(true)} />
                    <SettingsRow
                        isDestructive
                        icon="account-remove-outline"
                        title="Delete account"
                        description={isDeletionUnconfirmed && 'Waiting for the server to confirm it'}
                        onPress={() => navigation.navigate(ROUTES.deleteAccount)}
                    />
                </>
            )}
            {isConfirmingSignOut && (
                <ConfirmDialog
                    title="Sign out?"
                    message={hasQueuedRequests ? `${QUEUED_REQUESTS_WARNING}\n\n${SIGN_OUT_MESSAGE}` : SIGN_OUT_MESSAGE}
                    confirmLabel="Yes, sign out"
                    onConfirm={signOut}
                    onDismiss={() => setIsConfirmingSignOut(false)}
                />
            )}
        </SettingsSection>
    );
}
