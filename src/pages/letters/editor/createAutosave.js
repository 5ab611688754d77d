const SAVE_DELAY_MS = 500;

/**
 * Calls `save` at most SAVE_DELAY_MS after a change, also during continuous typing. `onResult` receives the error of each
 * attempt, or null. Changes stay unsaved after a failure, so the next attempt includes them.
 */
export function createAutosave({ save, onResult }) {
    let revision = 0;
    let savedRevision = 0;
    let timer = null;

    const hasUnsavedChanges = () => savedRevision < revision;

    /** Saves now, and resolves to whether it succeeded. */
    async function flushChanges() {
        clearTimeout(timer);
        timer = null;
        if (!hasUnsavedChanges()) {
            return true;
        }
        const flushedRevision = revision;
        try {
            await save();
        } catch (error) {
            onResult(error);
            return false;
        }
        savedRevision = Math.max(savedRevision, flushedRevision);
        onResult(null);
        return true;
    }

    function scheduleSave() {
        revision++;
        timer ??= setTimeout(flushChanges, SAVE_DELAY_MS);
    }

    function discardChanges() {
        savedRevision = revision;
    }

    return { hasUnsavedChanges, flushChanges, scheduleSave, discardChanges };
}
