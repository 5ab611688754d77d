import { useState } from 'react';

import AppButton from '~/components/controls/AppButton';
import ControlRow from '~/editor/controls/ControlRow';
import TextControl from '~/editor/controls/TextControl';
import { selectItemCount } from '~/editor/session/createEditorSession';
import { useEditor, useEditorState } from '~/editor/session/editorContext';

import { addGuestItems, selectFreeGuestCount } from './guestItems';
import GuestListSheet from './GuestListSheet';

/** The guest and seat of the ticket on screen, and the buttons that add and remove guests. */
export default function GuestControls() {
    const { session } = useEditor();
    const isBatch = useEditorState(state => selectItemCount(state) > 1);
    const freeGuestCount = useEditorState(selectFreeGuestCount);
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function handleSubmit(guests) {
        setIsSheetOpen(false);
        addGuestItems(session, guests);
    }

    return (
        <>
            <TextControl name="guest" placeholder="Optional" autoCapitalize="words" autoCorrect={false} />
            <ControlRow>
                {isBatch && (
                    <AppButton
                        mode="text"
                        label="Remove guest"
                        onPress={() => session.spliceItems(session.getState().itemIndex, 1)}
                    />
                )}
                <AppButton
                    mode="tonal"
                    icon="account-multiple-plus-outline"
                    label={isBatch ? 'Add more' : 'Add a guest list'}
                    isDisabled={freeGuestCount === 0}
                    onPress={() => setIsSheetOpen(true)}
                />
            </ControlRow>
            {isSheetOpen && (
                <GuestListSheet
                    maxGuestCount={freeGuestCount}
                    onSubmit={handleSubmit}
                    onDismiss={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}
