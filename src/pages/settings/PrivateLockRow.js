import { Switch } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { useHasPasscode } from '~/components/lock/useHasPasscode';
import { useLockAction } from '~/components/lock/useLockAction';
import { SPACING } from '~/global/theme';
import { disablePrivateLock, enablePrivateLock } from '~/store/actions/privateLock';
import { selectIsLockEnabled } from '~/store/reducers/privateLock';

import SettingsRow from './SettingsRow';

const TITLE = 'Lock private letters';

export default function PrivateLockRow() {
    const isEnabled = useSelector(selectIsLockEnabled);
    const hasPasscode = useHasPasscode();
    const runLockAction = useLockAction();

    return (
        <SettingsRow
            icon="lock-outline"
            title={TITLE}
            description={hasPasscode === false ? 'Needs a passcode on this phone' : 'With your phone’s screen lock'}
            control={
                <Switch
                    accessibilityLabel={TITLE}
                    value={isEnabled}
                    hitSlop={SPACING.md}
                    onValueChange={shouldEnable => runLockAction(shouldEnable ? enablePrivateLock() : disablePrivateLock())}
                />
            }
        />
    );
}
