import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { Text } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import AppDialog from '~/components/overlays/AppDialog';
import { useEditor } from '~/editor/session/editorContext';
import { useBackListener } from '~/navigation/useBackListener';

/** Asks whether to keep edited work when the user goes back. Untouched new work is discarded without a question. */
export default function LeaveGuard({ autosave, isRestored }) {
    const navigation = useNavigation();
    const { session } = useEditor();
    const [blockedAction, setBlockedAction] = useState(null);

    useBackListener(event => {
        if (isRestored || session.getState().undoStack.length > 0) {
            event.preventDefault();
            setBlockedAction(event.data.action);
        } else {
            autosave.discardWork();
        }
    });

    const [leaveEditor] = useAsyncAction('leaveEditor', async closeWork => {
        await closeWork();
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
    });

    if (!blockedAction) {
        return null;
    }
    const actions = (
        <>
            <AppButton isDestructive mode="text" label="Discard" onPress={() => leaveEditor(autosave.discardWork)} />
            <AppButton label="Keep for later" onPress={() => leaveEditor(autosave.keepWork)} />
        </>
    );
    return (
        <AppDialog title="Keep this edit?" actions={actions} onDismiss={() => setBlockedAction(null)}>
            <Text variant="bodyLarge">It isn’t in your Album yet. Keep it, and you can carry on next time.</Text>
        </AppDialog>
    );
}
