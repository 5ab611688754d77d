import { msg } from '@lingui/core/macro';

import { createAutosave } from '~/global/createAutosave';
import { logError } from '~/global/logger';
import { showErrorToast } from '~/global/toast';
import { listDocumentPhotos } from '~/storage/editorDraftRecord';
import { deleteWorkingPhotos, discardEditorDraft, lockEditorDraft, saveEditorDraft } from '~/store/actions/editorDrafts';

/** Keeps the editor's document on disk as the draft `draftId` once it has changed, and owns its photos' working copies. */
export function createDraftAutosave({ editor: { tool, session }, draftId, dispatch }) {
    // Undo can bring a removed photo back, so its files stay until the editor closes.
    const ownedPhotosByFileName = new Map();
    const autosave = createAutosave({ save: saveDraft, onResult: reportFirstFailure });
    let document = session.getState().document;
    let hideFailureToast = null;
    let isDiscarded = false;

    function saveDraft() {
        const { pageIndex } = session.getState().view;
        return dispatch(saveEditorDraft({ id: draftId, document, pageIndex, isSensitive: tool.shouldDiscardSources }));
    }

    function reportFirstFailure(error) {
        if (error) {
            hideFailureToast ??= showErrorToast(msg`Your changes can’t be kept for later. Check your phone’s storage.`);
        } else {
            hideFailureToast?.();
            hideFailureToast = null;
        }
    }

    function trackPhotos() {
        listDocumentPhotos(document).forEach(photo => ownedPhotosByFileName.set(photo.fileName, photo));
    }

    function handleStateChange() {
        if (!isDiscarded && session.getState().document !== document) {
            document = session.getState().document;
            trackPhotos();
            autosave.scheduleSave();
        }
    }

    /** Saves after each change and when the app leaves the foreground. Returns the function that stops it. */
    function startSaving() {
        trackPhotos();
        // The effects of a tool's components run first, and can edit the document.
        handleStateChange();
        const stopFunctions = [
            session.subscribe(handleStateChange),
            autosave.startSaving(),
            dispatch(lockEditorDraft(draftId)),
        ];
        return () => stopFunctions.forEach(stop => stop());
    }

    /** Saves the draft now, changed or not. A failure is reported like that of any autosave. */
    function flushDraft() {
        autosave.scheduleSave();
        return autosave.flushChanges();
    }

    /** Deletes the working copies that only the history uses. Call it when Undo is no longer possible. */
    async function deleteUnusedPhotos() {
        listDocumentPhotos(document).forEach(photo => ownedPhotosByFileName.delete(photo.fileName));
        const unusedPhotos = [...ownedPhotosByFileName.values()];
        ownedPhotosByFileName.clear();
        trackPhotos();
        await dispatch(deleteWorkingPhotos(unusedPhotos)).catch(error => logError('deleteWorkingPhotos', error));
    }

    /** Saves the draft for later, and rejects when that fails. */
    async function keepDraft() {
        await saveDraft();
        await deleteUnusedPhotos();
    }

    /** Removes the draft and every working copy. A failure is only logged, because the next launch cleans up too. */
    async function discardDraft() {
        isDiscarded = true;
        await autosave.discardChanges();
        await dispatch(discardEditorDraft(draftId, [...ownedPhotosByFileName.values()])).catch(error =>
            logError('discardEditorDraft', error),
        );
    }

    return { startSaving, flushDraft, deleteUnusedPhotos, keepDraft, discardDraft };
}
