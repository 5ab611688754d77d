import { useLingui } from '@lingui/react/macro';

import AppButton from '~/components/controls/AppButton';
import StatusMessage from '~/components/status/StatusMessage';
import { unlockPrivate } from '~/store/actions/privateLock';

import { useLockAction } from './useLockAction';

/** Fills a screen in place of private letters, with Unlock. `children` are further buttons. */
export default function LockedMessage({ body, children }) {
    const { t } = useLingui();
    const runLockAction = useLockAction();

    return (
        <StatusMessage icon="lock" title={t`Private is locked`} body={body ?? t`Unlock it to carry on where you left off.`}>
            <AppButton icon="lock-open-variant-outline" label={t`Unlock`} onPress={() => runLockAction(unlockPrivate())} />
            {children}
        </StatusMessage>
    );
}
