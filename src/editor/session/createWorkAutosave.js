import { createAutosave } from '~/global/createAutosave';
import { logError } from '~/global/logger';
import { showErrorToast } from '~/global/toast';
import { deleteWorkingPhotos, discardUnfinishedWork, saveUnfinishedWork } from '~/store/actions/unfinishedWork';

/** Keeps the editor's document on disk as the unfinished work `workId`, and owns the working copies of its photos. */
export function createWorkAutosave({ editor: { session, creationId }, workId, dispatch }) {
    // Undo can bring a removed photo back, so its files stay until the editor closes.
    const usedPhotosByFileName = new Map();
    const autosave = createAutosave({ save: saveDocument, onResult: reportFirstFailure });
    let document = {};
    let hasLastSaveFailed = false;
    let isDiscarded = false;

    function saveDocument() {
        return dispatch(saveUnfinishedWork({ id: workId, creationId, ...document }));
    }

    function reportFirstFailure(error) {
        if (error && !hasLastSaveFailed) {
            showErrorToast('Your changes can’t be kept for later. Check your phone’s storage.');
        }
        hasLastSaveFailed = error !== null;
    }

    function scheduleSave() {
        const { photos, params } = session.getState();
        if (!isDiscarded && (photos !== document.photos || params !== document.params)) {
            document = { photos, params };
            photos.forEach(photo => usedPhotosByFileName.set(photo.fileName, photo));
            autosave.scheduleSave();
        }
    }

    /** Saves now, after each change and when the app leaves the foreground. Returns the function that stops it. */
    function startSaving() {
        const unsubscribe = session.subscribe(scheduleSave);
        const stopSaving = autosave.startSaving();
        scheduleSave();
        autosave.flushChanges();

        return () => {
            unsubscribe();
            stopSaving();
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
        await autosave.discardChanges();
        await dispatch(discardUnfinishedWork(workId, [...usedPhotosByFileName.values()])).catch(error =>
            logError('discardUnfinishedWork', error),
        );
    }

    return { startSaving, keepWork, discardWork };
}
