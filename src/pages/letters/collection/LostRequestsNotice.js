import { StyleSheet } from 'react-native';

import { useQuarantinedKinds } from '~/components/hooks/useQuarantinedKinds';
import Notice from '~/components/status/Notice';
import { SPACING } from '~/global/theme';
import { REQUEST_QUEUE_RECORD } from '~/storage/requestQueueRecord';

/** Warns that links may still work when a queue of revokes and deletes could not be read. */
export default function LostRequestsNotice() {
    if (!useQuarantinedKinds().includes(REQUEST_QUEUE_RECORD.kind)) {
        return null;
    }
    return (
        <Notice
            icon="alert-outline"
            message="Some saved data can’t be read, so links you revoked or deleted offline may still work. Check those listed here, or delete your account to end them all."
            style={styles.notice}
        />
    );
}

const styles = StyleSheet.create({
    notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
