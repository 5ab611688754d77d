import { useState } from 'react';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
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

const PRO_ROW = { icon: 'heart', title: msg`PRO is unlocked`, description: msg`Thank you for supporting Deckle` };
const UNCONFIRMED_ROW = {
    icon: 'clock-outline',
    title: msg`Confirming your purchase`,
    description: msg`PRO unlocks by itself`,
};
const FREE_ROW = {
    icon: 'heart-outline',
    title: msg`Support us and unlock PRO`,
    description: msg`You have the free version`,
};
const SIGN_OUT_MESSAGE = msg`Your letters and creations stay on this phone. You’ll need to sign in again to send or revoke letters, or to use PRO.`;
const QUEUED_REQUESTS_WARNING = msg`A letter you revoked or deleted is waiting for a connection. Its link may keep working until you sign in again.`;

function selectProRow(state) {
    if (selectHasPro(state)) {
        return PRO_ROW;
    }
    return selectIsPurchaseUnconfirmed(state) ? UNCONFIRMED_ROW : FREE_ROW;
}

export default function AccountSettings() {
    const { t } = useLingui();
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
        <SettingsSection title={t`Account`}>
            {user ? (
                <SettingsRow icon="account-circle-outline" title={t`Signed in`} description={user.email} />
            ) : (
                <SettingsRow
                    icon="account-circle-outline"
                    title={t`Sign in`}
                    description={t`To send letters and keep PRO`}
                    onPress={() => navigation.navigate(ROUTES.signIn)}
                />
            )}
            <SettingsRow
                icon={proRow.icon}
                title={t(proRow.title)}
                description={t(proRow.description)}
                onPress={() => navigation.navigate(ROUTES.support)}
            />
            {user && (
                <>
                    <SettingsRow icon="logout" title={t`Sign out`} onPress={() => setIsConfirmingSignOut(true)} />
                    <SettingsRow
                        isDestructive
                        icon="account-remove-outline"
                        title={t`Delete account`}
                        description={isDeletionUnconfirmed && t`Waiting for the server to confirm it`}
                        onPress={() => navigation.navigate(ROUTES.deleteAccount)}
                    />
                </>
            )}
            {isConfirmingSignOut && (
                <ConfirmDialog
                    title={t`Sign out?`}
                    message={
                        hasQueuedRequests ? `${t(QUEUED_REQUESTS_WARNING)}\n\n${t(SIGN_OUT_MESSAGE)}` : t(SIGN_OUT_MESSAGE)
                    }
                    confirmLabel={t`Yes, sign out`}
                    onConfirm={signOut}
                    onDismiss={() => setIsConfirmingSignOut(false)}
                />
            )}
        </SettingsSection>
    );
}
