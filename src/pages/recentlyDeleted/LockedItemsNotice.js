import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';

import AppButton from '~/components/controls/AppButton';
import { useLockAction } from '~/components/lock/useLockAction';
import Notice from '~/components/status/Notice';
import { SPACING } from '~/global/theme';
import { unlockPrivate } from '~/store/actions/privateLock';

/** Stands in for the deleted private letters while Private is locked. */
export default function LockedItemsNotice() {
    const { t } = useLingui();
    const runLockAction = useLockAction();

    return (
        <View style={styles.row}>
            <Notice icon="lock-outline" message={t`Private letters are hidden.`} style={styles.notice} />
            <AppButton mode="text" label={t`Unlock`} onPress={() => runLockAction(unlockPrivate())} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.lg, paddingLeft: SPACING.lg },
    notice: { flex: 1 },
});
