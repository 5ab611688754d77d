import { useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { createAutosave } from '~/global/createAutosave';

/**
 * Runs `save`, which is read once, after each change, before the screen closes and when the app leaves the foreground.
 * If the save before closing fails, the screen stays open with `isExitBlocked` set.
 */
export function useAutosave(save) {
    const navigation = useNavigation();
    const [failureCode, setFailureCode] = useState(null);
    const [blockedExitAction, setBlockedExitAction] = useState(null);
    const [autosave] = useState(() =>
        createAutosave({ save, onResult: error => setFailureCode(error && (error.code ?? 'unknown')) }),
    );

    useEffect(() => autosave.startSaving(), [autosave]);

    useEffect(() => {
        async function saveBeforeExit(event) {
            if (autosave.hasUnsavedChanges()) {
                event.preventDefault();
                if (await autosave.flushChanges()) {
                    navigation.dispatch(event.data.action);
                } else {
                    setBlockedExitAction(event.data.action);
                }
            }
        }

        return navigation.addListener('beforeRemove', saveBeforeExit);
    }, [autosave, navigation]);

    function exitWithoutSaving() {
        autosave.discardChanges();
        setBlockedExitAction(null);
        navigation.dispatch(blockedExitAction);
    }

    return {
        ...autosave,
        failureCode,
        isExitBlocked: blockedExitAction !== null,
        exitWithoutSaving,
        cancelExit: () => setBlockedExitAction(null),
    };
}
