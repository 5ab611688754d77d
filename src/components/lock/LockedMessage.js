import AppButton from '~/components/controls/AppButton';
import StatusMessage from '~/components/status/StatusMessage';
import { unlockPrivate } from '~/store/actions/privateLock';

import { useLockAction } from './useLockAction';

/** Fills a screen in place of private letters, with Unlock. `children` are further buttons. */
export default function LockedMessage({ body = 'Unlock it to carry on where you left off.', children }) {
    const runLockAction = useLockAction();

    return (
        <StatusMessage icon="lock" title="Private is locked" body={body}>
            <AppButton icon="lock-open-variant-outline" label="Unlock" onPress={() => runLockAction(unlockPrivate())} />
            {children}
        </StatusMessage>
    );
}
