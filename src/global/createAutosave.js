import { AppState } from 'react-native';

import { logError } from './logger';

const SAVE_DELAY_MS = 500;

/**
 * Calls `save` at most SAVE_DELAY_MS after `scheduleSave`, also during continuous editing. `onResult` receives the error of
 * each attempt, or null. Changes stay unsaved after a failure, so the next attempt includes them.
 */
export function createAutosave({ save, onResult }) {
    let revision = 0;
    let savedRevision = 0;
    let timer = null;
    let lastAttempt;

    const hasUnsavedChanges = () => savedRevision < revision;

    async function attemptSave() {
        const attemptedRevision = revision;
        try {
            await save();
        } catch (error) {
            logError('autosave', error);
            onResult(error);
            return false;
        }
        savedRevision = Math.max(savedRevision, attemptedRevision);
        onResult(null);
        return true;
    }

    /** Saves now, and resolves to whether it succeeded. */
    async function flushChanges() {
        clearTimeout(timer);
        timer = null;
        if (!hasUnsavedChanges()) {
            return true;
        }
        lastAttempt = attemptSave();
        return lastAttempt;
    }

    function scheduleSave() {
        revision++;
        timer ??= setTimeout(flushChanges, SAVE_DELAY_MS);
        // An edit can arrive after the app has left the foreground, where timers stop.
        if (AppState.currentState === 'background' || AppState.currentState === 'inactive') {
            flushChanges();
        }
    }

    /** Drops the unsaved changes, and resolves once no save is running. */
    async function discardChanges() {
        savedRevision = revision;
        await lastAttempt;
    }

    /** Also saves when the app leaves the foreground. Returns the function that stops that and saves a last time. */
    function startSaving() {
        const subscription = AppState.addEventListener('change', flushChanges);
        return () => {
            subscription.remove();
            flushChanges();
        };
    }

    return { hasUnsavedChanges, flushChanges, scheduleSave, discardChanges, startSaving };
}
