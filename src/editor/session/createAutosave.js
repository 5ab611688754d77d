import { AppState } from 'react-native';

import { logError } from '~/global/logger';
import { showErrorToast } from '~/global/toast';
import { deleteWorkingPhotos, discardUnfinishedWork, saveUnfinishedWork } from '~/store/actions/unfinishedWork';

const SAVE_DELAY_MS = 400;

/** Keeps the editor's document on disk as the unfinished work `workId`, and owns the working copies of its photos. */
export function createAutosave({ editor: { session, creationId }, workId, dispatch }) {
    // Undo can bring a removed photo back, so its files stay until the editor closes.
    const usedPhotosByFileName = new Map();
    let document = {};
    let saveTimer = null;
    let lastSave;
    let hasLastSaveFailed = false;
    let isDiscarded = false;

    function saveDocument() {
        return dispatch(saveUnfinishedWork({ id: workId, creationId, ...document }));
    }

    async function saveInBackground() {
        try {
            await saveDocument();
            hasLastSaveFailed = false;
        } catch (error) {
            logError('saveUnfinishedWork', error);
            if (!hasLastSaveFailed) {
                showErrorToast('Your changes can’t be kept for later. Check your phone’s storage.');
            }
            hasLastSaveFailed = true;
        }
    }

    function flushSave() {
        if (!isDiscarded && (saveTimer !== null || hasLastSaveFailed)) {
            lastSave = saveInBackground();
        }
        clearTimeout(saveTimer);
        saveTimer = null;
    }

    function scheduleSave() {
        const { photos, params } = session.getState();
        if (photos !== document.photos || params !== document.params) {
            document = { photos, params };
            photos.forEach(photo => usedPhotosByFileName.set(photo.fileName, photo));
            clearTimeout(saveTimer);
            saveTimer = setTimeout(flushSave, SAVE_DELAY_MS);
        }
    }

    /** Saves now, after each pause in editing and when the app leaves the foreground. Returns the function that stops it. */
    function startSaving() {
        const unsubscribe = session.subscribe(scheduleSave);
        const appStateSubscription = AppState.addEventListener('change', flushSave);
        scheduleSave();
        flushSave();

        return () => {
            unsubscribe();
            appStateSubscription.remove();
            flushSave();
        };
    }

    /** Saves the work for later, and deletes the photos that it no longer uses. */
    async function keepWork() {
        await saveDocument();
        document.photos.forEach(photo => usedPhotosByFileName.delete(photo.fileName));
        await dispatch(deleteWorkingPhotos([...usedPhotosByFileName.values()]));
    }

    /** Removes the work and every working copy. A failure is only logged, because the next launch cleans up too. */
    async function discardWork() {
        isDiscarded = true;
        await lastSave;
        await dispatch(discardUnfinishedWork(workId, [...usedPhotosByFileName.values()])).catch(error =>
            logError('discardUnfinishedWork', error),
        );
    }

    return { startSaving, keepWork, discardWork };
}
