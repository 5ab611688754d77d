import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Switch } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { useHasPasscode } from '~/components/lock/useHasPasscode';
import { useLockAction } from '~/components/lock/useLockAction';
import { SPACING } from '~/global/theme';
import { disablePrivateLock, enablePrivateLock } from '~/store/actions/privateLock';
import { selectIsLockEnabled } from '~/store/reducers/privateLock';

import SettingsRow from './SettingsRow';

const TITLE = msg`Lock private letters`;

export default function PrivateLockRow() {
    const { t } = useLingui();
    const isEnabled = useSelector(selectIsLockEnabled);
    const hasPasscode = useHasPasscode();
    const runLockAction = useLockAction();

    return (
        <SettingsRow
            icon="lock-outline"
            title={t(TITLE)}
            description={hasPasscode === false ? t`Needs a passcode on this phone` : t`With your phone’s screen lock`}
            control={
                <Switch
                    accessibilityLabel={t(TITLE)}
                    value={isEnabled}
                    hitSlop={SPACING.md}
                    onValueChange={shouldEnable => runLockAction(shouldEnable ? enablePrivateLock() : disablePrivateLock())}
                />
            }
        />
    );
}
