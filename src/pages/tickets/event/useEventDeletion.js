import { msg } from '@lingui/core/macro';
import { useDispatch } from 'react-redux';

import { reportFailure, useAsyncAction } from '~/components/hooks/useAsyncAction';
import { showToast } from '~/global/toast';
import { useCreationDeletion } from '~/pages/shared/useCreationDeletion';
import { setDoorListDeleted } from '~/store/actions/doorLists';

/**
 * Returns `{ deleteEvent, deleteDialog }`. The action moves the event's door list to Recently Deleted, or, when it has none,
 * the tickets that this phone issued.
 */
export function useEventDeletion({ tickets }) {
    const dispatch = useDispatch();
    const doorListId = tickets.find(ticket => ticket.doorListId)?.doorListId;
    const creationIds = tickets.flatMap(ticket => ticket.creationIds ?? []);
    // The screen closes by itself once the event has no ticket.
    const { startDelete, deleteDialog } = useCreationDeletion(creationIds, () => {});

    const [deleteDoorList] = useAsyncAction('deleteDoorList', async () => {
        await dispatch(setDoorListDeleted(doorListId, true));
        const undoDelete = () =>
            dispatch(setDoorListDeleted(doorListId, false)).catch(error => reportFailure('restoreDoorList', error));
        showToast(msg`Door list moved to Recently Deleted`, { label: msg`Undo`, onPress: undoDelete });
    });

    return { deleteEvent: doorListId ? deleteDoorList : startDelete, deleteDialog };
}
