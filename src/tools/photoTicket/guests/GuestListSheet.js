import { useState } from 'react';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import AppButton from '~/components/controls/AppButton';
import SegmentedControl from '~/components/controls/SegmentedControl';
import TextField from '~/components/forms/TextField';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import BottomSheet from '~/components/overlays/BottomSheet';
import ConfirmDialog from '~/components/overlays/ConfirmDialog';
import { useServices } from '~/global/ServicesContext';

import GuestPreview from './GuestPreview';
import { readNames, readQuantity } from './readGuestInput';

const MODES = [
    { id: 'names', title: msg`By name` },
    { id: 'quantity', title: msg`By quantity` },
];

function NamesField({ text, errorMessage, onChangeText }) {
    const { t } = useLingui();
    const { clipboard } = useServices();
    // A sheet's props arrive one render after its own state, so the remounted input cannot start from `text`.
    const [input, setInput] = useState({ key: 0, initialText: text });
    const [pasteList] = useAsyncAction('pasteGuestList', async () => {
        const pastedText = await clipboard.readText();
        setInput({ key: input.key + 1, initialText: pastedText });
        onChangeText(pastedText);
    });

    return (
        <>
            <TextField
                key={input.key}
                multiline
                label={t`Guest list`}
                placeholder={t`One guest a line, or spreadsheet columns.\nA seat can follow: Ada Lovelace, F12`}
                autoCapitalize="words"
                autoCorrect={false}
                initialValue={input.initialText}
                errorMessage={errorMessage}
                onChangeText={onChangeText}
            />
            {text === '' && <AppButton mode="tonal" icon="content-paste" label={t`Paste`} onPress={pasteList} />}
        </>
    );
}

function getSubmitLabel(guestCount) {
    return msg`${plural(guestCount, { 0: 'Add tickets', one: 'Add # ticket', other: 'Add # tickets' })}`;
}

/** Takes a list of names, which it shows as it was read, or a quantity. `onSubmit` receives `[{ name, seat }]`. */
export default function GuestListSheet({ maxGuestCount, onSubmit, onDismiss }) {
    const { t } = useLingui();
    const [modeId, setModeId] = useState('names');
    const [listText, setListText] = useState('');
    const [quantityText, setQuantityText] = useState('');
    const [isDiscarding, setIsDiscarding] = useState(false);
    const hasNames = modeId === 'names';
    const { guests, errorMessage } = hasNames
        ? readNames(listText, maxGuestCount)
        : readQuantity(quantityText, maxGuestCount);

    if (isDiscarding) {
        return (
            <ConfirmDialog
                title={t`Discard this list?`}
                message={t`No tickets have been added for these guests.`}
                confirmLabel={t`Discard`}
                onConfirm={onDismiss}
                onDismiss={() => setIsDiscarding(false)}
            />
        );
    }
    const submitButton = (
        <AppButton
            label={t(getSubmitLabel(guests.length))}
            isDisabled={guests.length === 0 || Boolean(errorMessage)}
            onPress={() => onSubmit(guests)}
        />
    );
    return (
        <BottomSheet
            title={t`Add guests`}
            footer={submitButton}
            onDismiss={listText.trim() ? () => setIsDiscarding(true) : onDismiss}
        >
            <SegmentedControl label={t`Add guests`} options={MODES} selectedId={modeId} onSelect={setModeId} />
            {hasNames ? (
                <NamesField text={listText} errorMessage={errorMessage} onChangeText={setListText} />
            ) : (
                <TextField
                    autoFocus
                    label={t`Number of tickets`}
                    placeholder={t`Up to ${maxGuestCount}`}
                    inputMode="numeric"
                    initialValue={quantityText}
                    errorMessage={errorMessage}
                    onChangeText={setQuantityText}
                />
            )}
            {hasNames && guests.length > 0 && <GuestPreview guests={guests} />}
        </BottomSheet>
    );
}
