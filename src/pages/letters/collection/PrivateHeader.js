import { Platform, StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import { useHasPasscode } from '~/components/lock/useHasPasscode';
import { useLockAction } from '~/components/lock/useLockAction';
import { RADII, SPACING } from '~/global/theme';
import { declinePrivateLock, enablePrivateLock } from '~/store/actions/privateLock';
import { privateLocked, selectLockState } from '~/store/reducers/privateLock';

const PROMPT_TEXT = Platform.select({
    ios: msg`Only your Face ID, Touch ID or passcode will open them.`,
    default: msg`Only your fingerprint, face or screen lock will open them.`,
});

function LockPrompt() {
    const { t } = useLingui();
    const { colors } = useTheme();
    const runLockAction = useLockAction();

    return (
        <View style={[styles.prompt, { backgroundColor: colors.surfaceVariant }]}>
            <Text variant="titleMedium" role="heading">{t`Lock your private letters?`}</Text>
            <Text variant="bodyMedium">{t(PROMPT_TEXT)}</Text>
            <View style={styles.promptActions}>
                <AppButton mode="text" label={t`No, thanks`} onPress={() => runLockAction(declinePrivateLock())} />
                <AppButton label={t`Turn on lock`} onPress={() => runLockAction(enablePrivateLock())} />
            </View>
        </View>
    );
}

/** The header of Private: the lock prompt until the user has chosen, and Lock now while they are unlocked. */
export default function PrivateHeader() {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const { colors } = useTheme();
    const lockState = useSelector(selectLockState);
    const hasPasscode = useHasPasscode();

    if (lockState !== 'unlocked') {
        return lockState === 'unset' && hasPasscode ? <LockPrompt /> : null;
    }
    return (
        <View style={styles.status}>
            <Text variant="bodyMedium" style={[styles.statusText, { color: colors.onSurfaceVariant }]}>
                {hasPasscode === false
                    ? t`This phone has no passcode, so anyone can unlock these.`
                    : t`Unlocked until you leave Deckle`}
            </Text>
            <AppButton mode="text" icon="lock-outline" label={t`Lock now`} onPress={() => dispatch(privateLocked())} />
        </View>
    );
}

const styles = StyleSheet.create({
    prompt: {
        gap: SPACING.xs,
        marginHorizontal: SPACING.lg,
        marginVertical: SPACING.sm,
        padding: SPACING.lg,
        borderRadius: RADII.md,
    },
    promptActions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: SPACING.xs,
        marginTop: SPACING.sm,
    },
    status: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg },
    statusText: { flex: 1 },
});
