import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Text } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import AppDialog from '~/components/overlays/AppDialog';
import Notice from '~/components/status/Notice';

function getCopyMessage(copyCount) {
    return msg({
        message: plural(copyCount, {
            one: '# letter differs from the one on this phone, so you now have both versions.',
            other: '# letters differ from the ones on this phone, so you now have both versions of each.',
        }),
    });
}

function getSkippedMessage(skippedCount) {
    return msg({
        message: plural(skippedCount, {
            one: '# item in the backup couldn’t be read and was skipped.',
            other: '# items in the backup couldn’t be read and were skipped.',
        }),
    });
}

/** Lists what a restore added, kept in two versions and skipped. */
export default function RestoreResult({ result: { restoredCount, copyCount, skippedCount }, onDismiss }) {
    const { t } = useLingui();
    return (
        <AppDialog
            title={
                restoredCount > 0
                    ? t({ message: plural(restoredCount, { one: '# letter restored', other: '# letters restored' }) })
                    : t`Nothing new to restore`
            }
            actions={<AppButton label={t`Done`} onPress={onDismiss} />}
            onDismiss={onDismiss}
        >
            <Text variant="bodyLarge">
                {restoredCount > 0
                    ? t`Nothing you wrote on this phone was replaced.`
                    : t`These letters are already on this phone.`}
            </Text>
            {copyCount > 0 && <Notice icon="content-copy" message={t(getCopyMessage(copyCount))} />}
            {skippedCount > 0 && <Notice icon="alert-outline" message={t(getSkippedMessage(skippedCount))} />}
        </AppDialog>
    );
}
