import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACING } from '~/global/theme';

import CollectionLoader from './CollectionLoader';
import Notice from './Notice';

/**
 * A CollectionLoader for one `collection` that also reports its unreadable records. `itemName` is the user's word for one
 * record, such as "letter".
 */
export default function RecordLoader({ collection, itemName, children }) {
    const collections = useMemo(() => [collection], [collection]);
    const unreadableCount = useSelector(collection.selectUnreadableCount);
    const unreadableMessage =
        unreadableCount === 1
            ? `1 ${itemName} can’t be opened. It is still kept on this phone.`
            : `${unreadableCount} ${itemName}s can’t be opened. They are still kept on this phone.`;

    return (
        <CollectionLoader collections={collections} failureTitle={`Your ${itemName}s didn’t load`}>
            {unreadableCount > 0 && <Notice icon="alert-outline" message={unreadableMessage} style={styles.notice} />}
            {children}
        </CollectionLoader>
    );
}

const styles = StyleSheet.create({
    notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
