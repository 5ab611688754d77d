import { useState } from 'react';
import { useLingui } from '@lingui/react/macro';

import AppButton from '~/components/controls/AppButton';
import ControlRow from '~/editor/controls/ControlRow';
import TextControl from '~/editor/controls/TextControl';
import { selectItemCount } from '~/editor/session/createEditorSession';
import { useEditor, useEditorState } from '~/editor/session/editorContext';

import { addGuestItems, selectFreeGuestCount } from './guestItems';
import GuestListSheet from './GuestListSheet';

/** The guest and seat of the ticket on screen, and the buttons that add and remove guests. */
export default function GuestControls() {
    const { t } = useLingui();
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
            <TextControl name="guest" placeholder={t`Optional`} autoCapitalize="words" autoCorrect={false} />
            <ControlRow>
                {isBatch && (
                    <AppButton
                        mode="text"
                        label={t`Remove guest`}
                        onPress={() => session.spliceItems(session.getState().itemIndex, 1)}
                    />
                )}
                <AppButton
                    mode="tonal"
                    icon="account-multiple-plus-outline"
                    label={isBatch ? t`Add more` : t`Add a guest list`}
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
