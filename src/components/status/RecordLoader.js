import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import { SPACING } from '~/global/theme';
import { loadCollection } from '~/store/actions/collections';

import LoadingIndicator from './LoadingIndicator';
import Notice from './Notice';
import StatusMessage from './StatusMessage';

/**
 * Loads a record `collection` on first use and renders `children` once it is in the store. It reports a failed load and
 * unreadable records. `itemName` is the user's word for one record, such as "letter".
 */
export default function RecordLoader({ collection, itemName, children }) {
    const dispatch = useDispatch();
    const loadStatus = useSelector(collection.selectLoadStatus);
    const unreadableCount = useSelector(collection.selectUnreadableCount);

    useEffect(() => {
        dispatch(loadCollection(collection));
    }, [dispatch, collection]);

    if (loadStatus === 'pending') {
        return <LoadingIndicator />;
    }
    if (loadStatus === 'failed') {
        return (
            <StatusMessage
                icon="alert-circle-outline"
                title={`Your ${itemName}s didn’t load`}
                body="Nothing has been deleted."
            >
                <AppButton label="Retry" onPress={() => dispatch(loadCollection(collection))} />
            </StatusMessage>
        );
    }

    const unreadableMessage =
        unreadableCount === 1
            ? `1 ${itemName} can’t be opened. It is still kept on this phone.`
            : `${unreadableCount} ${itemName}s can’t be opened. They are still kept on this phone.`;

    return (
        <>
            {unreadableCount > 0 && <Notice icon="alert-outline" message={unreadableMessage} style={styles.notice} />}
            {children}
        </>
    );
}

const styles = StyleSheet.create({
    notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
