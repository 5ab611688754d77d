import { useEffect } from 'react';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { LOCK_ERROR_MESSAGES } from '~/components/lock/useLockAction';
import StatusMessage from '~/components/status/StatusMessage';
import { finishAccountDeletions } from '~/store/actions/accountDeletion';
import { selectIsDeletionUnconfirmed, selectUser } from '~/store/reducers/account';

import { ACCOUNT_ERROR_MESSAGES } from './accountErrors';
import DeletionForm from './DeletionForm';

const ERROR_MESSAGES = {
    ...ACCOUNT_ERROR_MESSAGES,
    ...LOCK_ERROR_MESSAGES,
    'wrong-account': msg`That’s a different account. Choose the one you’re signed in with.`,
};

/** Asks the user to confirm the deletion of their account, and then shows its progress. */
export default function DeleteAccount({ navigation }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const isFocused = useIsFocused();
    const user = useSelector(selectUser);
    const isUnconfirmed = useSelector(selectIsDeletionUnconfirmed);
    const [runRequest, isRunning] = useAsyncAction('deleteAccount', request => request(), ERROR_MESSAGES);

    useEffect(() => {
        if (!user && isFocused) {
            navigation.goBack();
        }
    }, [navigation, user, isFocused]);

    if (!user) {
        return null;
    }
    if (!isUnconfirmed) {
        return <DeletionForm user={user} isRunning={isRunning} runRequest={runRequest} />;
    }
    return (
        <StatusMessage
            icon="account-clock-outline"
            title={t`Deleting your account`}
            body={
                isRunning
                    ? t`This can take a minute. You don’t have to wait here.`
                    : t`We couldn’t confirm that it’s gone yet. Deckle keeps trying, and will tell you how it ends.`
            }
        >
            <AppButton
                label={isRunning ? t({ message: 'Deleting…', context: 'account' }) : t`Try again now`}
                isBusy={isRunning}
                onPress={() => runRequest(() => dispatch(finishAccountDeletions()))}
            />
        </StatusMessage>
    );
}
