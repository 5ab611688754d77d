import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import DoubleTapGuard from '~/components/controls/DoubleTapGuard';
import { reportFailure, useAsyncAction } from '~/components/hooks/useAsyncAction';
import AppList from '~/components/layout/AppList';
import BottomBar from '~/components/layout/BottomBar';
import LockedMessage from '~/components/lock/LockedMessage';
import ConfirmDialog from '~/components/overlays/ConfirmDialog';
import CollectionLoader from '~/components/status/CollectionLoader';
import StatusMessage from '~/components/status/StatusMessage';
import ControlRow from '~/editor/controls/ControlRow';
import { SPACING } from '~/global/theme';
import { showToast } from '~/global/toast';
import { getRemainingDayCount, RETENTION_DAYS } from '~/storage/purgeScheduleRecord';
import { purgeItems, restoreItems } from '~/store/actions/recentlyDeleted';
import {
    purgeScheduleCollection,
    RECOVERABLE_COLLECTIONS,
    selectDeletedItems,
    selectHasLockedItems,
    selectPurgeSchedule,
} from '~/store/reducers/recentlyDeleted';

import DeletedItemRow from './DeletedItemRow';
import DeletedItemSheet from './DeletedItemSheet';
import { describeItem } from './describeItem';
import { groupEventItems } from './groupEventItems';
import LockedItemsNotice from './LockedItemsNotice';

const COLLECTIONS = [...RECOVERABLE_COLLECTIONS, purgeScheduleCollection];

function PurgeDialog({ items, onDismiss }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const itemCount = items.length;

    async function handleConfirm() {
        await dispatch(purgeItems(items));
        showToast(msg`Deleted for good`);
        onDismiss();
    }

    return (
        <ConfirmDialog
            title={t({ message: plural(itemCount, { one: 'Delete it for good?', other: 'Delete # items for good?' }) })}
            message={t`This can’t be undone. Copies that you saved or shared stay where they are.`}
            confirmLabel={t`Delete for good`}
            onConfirm={handleConfirm}
            onDismiss={onDismiss}
        />
    );
}

function DeletedItemList({ items }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const { colors } = useTheme();
    const schedule = useSelector(selectPurgeSchedule);
    const [openItemId, setOpenItemId] = useState(null);
    const [itemsToPurge, setItemsToPurge] = useState(null);
    const [restoreAll, isRestoringAll] = useAsyncAction('restoreItems', () => handleRestore(items));
    const openItem = items.find(item => item.id === openItemId);

    async function handleRestore(restoredItems) {
        setOpenItemId(null);
        try {
            await dispatch(restoreItems(restoredItems));
            const itemCount = restoredItems.length;
            showToast(
                itemCount === 1
                    ? describeItem(restoredItems[0]).restoredMessage
                    : msg({ message: plural(itemCount, { one: '# item restored', other: '# items restored' }) }),
            );
        } catch (error) {
            reportFailure('restoreItems', error);
        }
    }

    function requestPurge(purgedItems) {
        setOpenItemId(null);
        setItemsToPurge(purgedItems);
    }

    return (
        <>
            <AppList
                data={items}
                renderItem={({ item }) => (
                    <DeletedItemRow
                        item={item}
                        remainingDayCount={getRemainingDayCount(item, schedule)}
                        onOpen={() => setOpenItemId(item.id)}
                        onRestore={() => handleRestore([item])}
                    />
                )}
                ListHeaderComponent={
                    <Text variant="bodyMedium" style={[styles.introduction, { color: colors.onSurfaceVariant }]}>
                        {t`Items are deleted for good after ${RETENTION_DAYS} days.`}
                    </Text>
                }
                contentContainerStyle={styles.list}
            />
            <DoubleTapGuard key={items.length} />
            <BottomBar>
                <ControlRow>
                    <AppButton mode="text" isDestructive label={t`Delete all`} onPress={() => requestPurge(items)} />
                    <AppButton mode="tonal" label={t`Restore all`} isBusy={isRestoringAll} onPress={restoreAll} />
                </ControlRow>
            </BottomBar>
            {openItem && (
                <DeletedItemSheet
                    item={openItem}
                    remainingDayCount={getRemainingDayCount(openItem, schedule)}
                    onRestore={() => handleRestore([openItem])}
                    onDelete={() => requestPurge([openItem])}
                    onDismiss={() => setOpenItemId(null)}
                />
            )}
            {itemsToPurge && <PurgeDialog items={itemsToPurge} onDismiss={() => setItemsToPurge(null)} />}
        </>
    );
}

function VisibleItems() {
    const { t } = useLingui();
    const items = useSelector(selectDeletedItems);
    const hasLockedItems = useSelector(selectHasLockedItems);

    if (items.length > 0) {
        return (
            <>
                {hasLockedItems && <LockedItemsNotice />}
                {/* Locking closes an open dialog, which could include a letter that is now hidden. */}
                <DeletedItemList key={hasLockedItems} items={groupEventItems(items)} />
            </>
        );
    }
    if (hasLockedItems) {
        return <LockedMessage body={t`Unlock to see the private letters that you deleted.`} />;
    }
    return (
        <StatusMessage
            icon="delete-clock-outline"
            title={t`Nothing deleted`}
            body={t`Letters, creations, tickets and stamps that you delete wait here for ${RETENTION_DAYS} days, in case you change your mind.`}
        />
    );
}

export default function RecentlyDeleted() {
    const { t } = useLingui();
    return (
        <CollectionLoader collections={COLLECTIONS} failureTitle={t`Recently Deleted didn’t load`}>
            <VisibleItems />
        </CollectionLoader>
    );
}

const styles = StyleSheet.create({
    list: { paddingVertical: SPACING.sm },
    introduction: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
