import { useState } from 'react';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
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
    'pro-required': msg`This ticket’s style needs PRO. Sign in or restore your purchase, then try again.`,
    'file-missing': msg`This ticket’s photo is no longer on this phone.`,
    'export-blocked': msg`These tickets can’t be signed, because the phone’s secure storage isn’t available. Try again.`,
};

/** Makes tickets for further guests in the design of `templateCreation`. An interrupted run can be resumed. */
export default function AddGuestsSheet({ templateCreation, onDismiss }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const { createSignal, abortTask } = useAbortableTask();
    const [guests, setGuests] = useState(null);
    const [madeCount, setMadeCount] = useState(0);

    async function createTickets(allGuests) {
        setGuests(allGuests);
        const options = { signal: createSignal(), onCreation: () => setMadeCount(count => count + 1) };
        await dispatch(addGuestTickets(templateCreation, allGuests.slice(madeCount), options));
        const ticketCount = allGuests.length;
        showToast(msg`${plural(ticketCount, { one: '# ticket added', other: '# tickets added' })}`);
        onDismiss();
    }

    const [startCreation, isCreating] = useAsyncAction('addGuestTickets', createTickets, MESSAGES_BY_CODE);

    if (!guests) {
        return <GuestListSheet maxGuestCount={MAX_GUEST_COUNT} onSubmit={startCreation} onDismiss={onDismiss} />;
    }
    const guestCount = guests.length;
    if (isCreating) {
        const ticketNumber = Math.min(madeCount + 1, guestCount);
        const label = t`Making ticket ${ticketNumber} of ${guestCount}…`;
        return <ProgressSheet title={t`Add guests`} label={label} fraction={madeCount / guestCount} onCancel={abortTask} />;
    }
    const actions = (
        <>
            <AppButton mode="tonal" label={t`Stop here`} onPress={onDismiss} />
            <AppButton label={t`Make the rest`} onPress={() => startCreation(guests)} />
        </>
    );
    return (
        <AppDialog title={t`Not all tickets are made`} actions={actions} onDismiss={onDismiss}>
            <Text variant="bodyLarge">{t`Made so far: ${madeCount} of ${guestCount}.`}</Text>
        </AppDialog>
    );
}
