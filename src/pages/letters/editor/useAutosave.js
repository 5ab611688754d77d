import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { logError } from '~/global/logger';

import { createAutosave } from './createAutosave';

/**
 * Runs `save`, which is read once, after each change, before the screen closes and when the app leaves the foreground.
 * If the save before closing fails, the screen stays open with `isExitBlocked` set.
 */
export function useAutosave(save) {
    const navigation = useNavigation();
    const [failureCode, setFailureCode] = useState(null);
    const [blockedExitAction, setBlockedExitAction] = useState(null);
    const [autosave] = useState(() =>
        createAutosave({
            save,
            onResult(error) {
                setFailureCode(error && (error.code ?? 'unknown'));
                if (error) {
                    logError('autosave', error);
                }
            },
        }),
    );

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

        const appStateSubscription = AppState.addEventListener('change', autosave.flushChanges);
        const removeExitListener = navigation.addListener('beforeRemove', saveBeforeExit);
        return () => {
            appStateSubscription.remove();
            removeExitListener();
            autosave.flushChanges();
        };
    }, [autosave, navigation]);

    function scheduleSave() {
        autosave.scheduleSave();
        // The web view's last edit can arrive after the app has left the foreground, where timers stop.
        if (AppState.currentState === 'background' || AppState.currentState === 'inactive') {
            autosave.flushChanges();
        }
    }

    function exitWithoutSaving() {
        autosave.discardChanges();
        setBlockedExitAction(null);
        navigation.dispatch(blockedExitAction);
    }

    return {
        ...autosave,
        scheduleSave,
        failureCode,
        isExitBlocked: blockedExitAction !== null,
        exitWithoutSaving,
        cancelExit: () => setBlockedExitAction(null),
    };
}
