import { useEffect, useState } from 'react';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { Text } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import AppDialog from '~/components/overlays/AppDialog';
import { useEditor } from '~/editor/session/editorContext';
import { useBackListener } from '~/navigation/useBackListener';

const KEEP_MESSAGE = msg`It isn’t in your Album yet. Keep it, and you can carry on next time.`;
const SENSITIVE_KEEP_MESSAGE = msg`It isn’t in your Album yet. It holds an uncovered copy of your photo, so Deckle keeps it for one day and then deletes it.`;

/** Prompts to keep an edited document when the user goes back. An unedited new one is discarded without a prompt. */
export default function ExitGuard({ autosave, isResumed }) {
    const { t } = useLingui();
    const navigation = useNavigation();
    const { tool, session } = useEditor();
    const [blockedAction, setBlockedAction] = useState(null);

    useBackListener(event => {
        if (isResumed || session.hasChanges()) {
            event.preventDefault();
            setBlockedAction(event.data.action);
        } else {
            autosave.discardDraft();
        }
    });

    // A reset closes the editor from another screen. An edited document keeps its draft, and an unedited one has none.
    useEffect(
        () =>
            navigation.addListener('beforeRemove', event => {
                if (event.data.action.type === 'RESET' && !isResumed && !session.hasChanges()) {
                    autosave.discardDraft();
                }
            }),
        [navigation, session, autosave, isResumed],
    );

    const [exitEditor] = useAsyncAction('exitEditor', async closeDraft => {
        await closeDraft();
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
    });

    if (!blockedAction) {
        return null;
    }
    const actions = (
        <>
            <AppButton isDestructive mode="text" label={t`Discard`} onPress={() => exitEditor(autosave.discardDraft)} />
            <AppButton label={t`Keep for later`} onPress={() => exitEditor(autosave.keepDraft)} />
        </>
    );
    return (
        <AppDialog title={t`Keep this edit?`} actions={actions} onDismiss={() => setBlockedAction(null)}>
            <Text variant="bodyLarge">{t(tool.shouldDiscardSources ? SENSITIVE_KEEP_MESSAGE : KEEP_MESSAGE)}</Text>
        </AppDialog>
    );
}
