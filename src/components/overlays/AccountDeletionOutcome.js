import { useEffect } from 'react';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Text } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import { showToast } from '~/global/toast';
import { deletionOutcomeChanged, selectDeletionOutcome } from '~/store/reducers/account';

import AppDialog from './AppDialog';

/** Shows the outcome of an account deletion, on whichever screen is open by then. */
export default function AccountDeletionOutcome() {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const outcome = useSelector(selectDeletionOutcome);
    const clearOutcome = () => dispatch(deletionOutcomeChanged(null));

    useEffect(() => {
        if (outcome === 'deleted') {
            showToast(msg`Your account has been deleted.`);
            dispatch(deletionOutcomeChanged(null));
        }
    }, [dispatch, outcome]);

    if (outcome !== 'rejected') {
        return null;
    }
    return (
        <AppDialog
            title={t`Your account wasn’t deleted`}
            actions={<AppButton label={t`OK`} onPress={clearOutcome} />}
            onDismiss={clearOutcome}
        >
            <Text variant="bodyLarge">{t`Your request didn’t reach us in time, so we need to check it’s you again. Go to Settings and choose Delete account.`}</Text>
        </AppDialog>
    );
}
