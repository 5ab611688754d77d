import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { useSelector } from 'react-redux';

import { SPACING } from '~/global/theme';

import CollectionLoader from './CollectionLoader';
import Notice from './Notice';
import { RECORD_MESSAGES } from './recordMessages';

/** A CollectionLoader for one `collection` that also reports its unreadable records. */
export default function RecordLoader({ collection, children }) {
    const { t } = useLingui();
    const collections = useMemo(() => [collection], [collection]);
    const unreadableCount = useSelector(collection.selectUnreadableCount);
    const { failureTitle, describeUnreadable } = RECORD_MESSAGES[collection.recordType.kind];

    return (
        <CollectionLoader collections={collections} failureTitle={t(failureTitle)}>
            {unreadableCount > 0 && (
                <Notice icon="alert-outline" message={t(describeUnreadable(unreadableCount))} style={styles.notice} />
            )}
            {children}
        </CollectionLoader>
    );
}

const styles = StyleSheet.create({
    notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
