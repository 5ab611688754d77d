import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Text } from 'react-native-paper';
import { useDispatch } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import BottomSheet from '~/components/overlays/BottomSheet';
import Notice from '~/components/status/Notice';
import { shareDoorList } from '~/store/actions/doorLists';

import { useDoorListImport } from '../useDoorListImport';

const MESSAGES_BY_CODE = { 'file-too-large': msg`This event has too many tickets for one door list.` };

/** Explains that phones share check-ins only through door lists. */
export function SyncNotice() {
    const { t } = useLingui();
    return (
        <Notice
            icon="sync-off"
            message={t`Two phones don’t see each other’s check-ins until one opens the other’s latest door list.`}
        />
    );
}

/** Shares the door list of `event`, or merges one from another phone. */
export default function DoorListSheet({ event, onDismiss }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const [shareList, isSharing] = useAsyncAction('shareDoorList', () => dispatch(shareDoorList(event)), MESSAGES_BY_CODE);
    const [openDoorList, isOpening] = useDoorListImport(onDismiss);

    return (
        <BottomSheet title={t`A second phone at the door`} onDismiss={onDismiss}>
            <Text variant="bodyLarge">
                {t`Send your helper the door list. They save the file, open it in Deckle’s Ticket Stubs, and can then check guests in offline. It shows names and seats, and can’t be used to make a ticket.`}
            </Text>
            <SyncNotice />
            <AppButton icon="export-variant" label={t`Share door list`} isBusy={isSharing} onPress={shareList} />
            <AppButton
                mode="tonal"
                icon="call-merge"
                label={t`Open the other phone’s list`}
                isBusy={isOpening}
                onPress={openDoorList}
            />
        </BottomSheet>
    );
}
