import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import AppList from '~/components/layout/AppList';
import Notice from '~/components/status/Notice';
import StatusMessage from '~/components/status/StatusMessage';
import { SPACING } from '~/global/theme';
import { describeCheckIn, getStubName } from '~/pages/shared/recordDescriptions';
import { setTicketCheckedIn } from '~/store/actions/stubsAndStamps';
import { ticketStubCollection } from '~/store/reducers/collections';

import LinkedRecordLoader from './LinkedRecordLoader';
import NewCreationButton from './NewCreationButton';
import RecordSheet from './RecordSheet';
import StubDetails from './StubDetails';
import WalletPocket from './WalletPocket';

function StubSheet({ stub, onDismiss }) {
    const dispatch = useDispatch();
    const [undoCheckIn] = useAsyncAction('undoCheckIn', () => dispatch(setTicketCheckedIn(stub.id, false)));

    return (
        <RecordSheet collection={ticketStubCollection} record={stub} name={getStubName(stub)} onDismiss={onDismiss}>
            <StubDetails stub={stub} />
            {stub.checkedInAt && (
                <>
                    <Notice icon="check-decagram" message={describeCheckIn(stub)} />
                    <AppButton mode="text" label="Undo check-in" onPress={undoCheckIn} />
                </>
            )}
        </RecordSheet>
    );
}

function Wallet({ stubs }) {
    const insets = useSafeAreaInsets();
    const [openStubId, setOpenStubId] = useState(null);
    const openStub = stubs.find(stub => stub.id === openStubId);

    return (
        <>
            <AppList
                data={stubs}
                renderItem={({ item }) => <WalletPocket stub={item} onPress={() => setOpenStubId(item.id)} />}
                contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xl }}
            />
            {openStub && <StubSheet stub={openStub} onDismiss={() => setOpenStubId(null)} />}
        </>
    );
}

export default function TicketStubs() {
    const stubs = useSelector(ticketStubCollection.selectAll);

    return (
        <LinkedRecordLoader collection={ticketStubCollection} itemName="ticket stub">
            {stubs.length > 0 ? (
                <Wallet stubs={stubs} />
            ) : (
                <StatusMessage
                    icon="ticket-outline"
                    title="Your wallet is empty"
                    body="Each ticket you make leaves its stub here, so you can check it at the door."
                >
                    <NewCreationButton toolId="photoTicket" label="Make a ticket" />
                </StatusMessage>
            )}
        </LinkedRecordLoader>
    );
}
