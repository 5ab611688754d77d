import { Text } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import AppDialog from '~/components/overlays/AppDialog';
import Notice from '~/components/status/Notice';
import { formatCount } from '~/global/formatCount';

function formatCopyMessage(copyCount) {
    return copyCount === 1
        ? '1 letter differs from the one on this phone, so you now have both versions.'
        : `${copyCount} letters differ from the ones on this phone, so you now have both versions of each.`;
}

function formatSkippedMessage(skippedCount) {
    return skippedCount === 1
        ? '1 item in the backup couldn’t be read and was skipped.'
        : `${skippedCount} items in the backup couldn’t be read and were skipped.`;
}

/** Says what a restore added, kept in two versions and skipped. */
export default function RestoreResult({ result: { restoredCount, copyCount, skippedCount }, onDismiss }) {
    return (
        <AppDialog
            title={restoredCount > 0 ? `${formatCount(restoredCount, 'letter')} restored` : 'Nothing new to restore'}
            actions={<AppButton label="Done" onPress={onDismiss} />}
            onDismiss={onDismiss}
        >
            <Text variant="bodyLarge">
                {restoredCount > 0
                    ? 'Nothing you wrote on this phone was replaced.'
                    : 'These letters are already on this phone.'}
            </Text>
            {copyCount > 0 && <Notice icon="content-copy" message={formatCopyMessage(copyCount)} />}
            {skippedCount > 0 && <Notice icon="alert-outline" message={formatSkippedMessage(skippedCount)} />}
        </AppDialog>
    );
}
