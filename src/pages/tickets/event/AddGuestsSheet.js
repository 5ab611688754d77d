import { useState } from 'react';
import { Text } from 'react-native-paper';
import { useDispatch } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import AppDialog from '~/components/overlays/AppDialog';
import ProgressSheet from '~/components/overlays/ProgressSheet';
import { showToast } from '~/global/toast';
import { addGuestTickets } from '~/tools/photoTicket/addGuestTickets';
import GuestListSheet from '~/tools/photoTicket/guests/GuestListSheet';
import { MAX_GUEST_COUNT } from '~/tools/photoTicket/ticketFields';

const MESSAGES_BY_CODE = {
    'pro-required': 'This ticket’s style needs PRO. Sign in or restore your purchase, then try again.',
    'file-missing': 'This ticket’s photo is no longer on this phone.',
    'export-blocked': 'These tickets can’t be signed, because the phone’s secure storage isn’t available. Try again.',
};

/** Makes tickets for further guests in the design of `templateCreation`. After an interruption it offers the rest. */
export default function AddGuestsSheet({ templateCreation, onDismiss }) {
    const dispatch = useDispatch();
    const { createSignal, abortTask } = useAbortableTask();
    const [guests, setGuests] = useState(null);
    const [madeCount, setMadeCount] = useState(0);

    async function makeTickets(allGuests) {
        setGuests(allGuests);
        const options = { signal: createSignal(), onCreation: () => setMadeCount(count => count + 1) };
        await dispatch(addGuestTickets(templateCreation, allGuests.slice(madeCount), options));
        showToast(allGuests.length === 1 ? '1 ticket added' : `${allGuests.length} tickets added`);
        onDismiss();
    }

    const [startMaking, isMaking] = useAsyncAction('addGuestTickets', makeTickets, MESSAGES_BY_CODE);

    if (!guests) {
        return <GuestListSheet maxGuestCount={MAX_GUEST_COUNT} onSubmit={startMaking} onDismiss={onDismiss} />;
    }
    if (isMaking) {
        const label = `Making ticket ${Math.min(madeCount + 1, guests.length)} of ${guests.length}…`;
        return <ProgressSheet title="Add guests" label={label} fraction={madeCount / guests.length} onCancel={abortTask} />;
    }
    const actions = (
        <>
            <AppButton mode="tonal" label="Stop here" onPress={onDismiss} />
            <AppButton label="Make the rest" onPress={() => startMaking(guests)} />
        </>
    );
    return (
        <AppDialog title="Not all tickets are made" actions={actions} onDismiss={onDismiss}>
            <Text variant="bodyLarge">{`Made so far: ${madeCount} of ${guests.length}.`}</Text>
        </AppDialog>
    );
}
