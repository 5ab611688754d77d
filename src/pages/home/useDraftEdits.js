import { useCallback, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { logError } from '~/global/logger';
import { subscribeToForeground } from '~/global/subscribeToForeground';
import { listDocumentPhotos } from '~/storage/editorDraftRecord';
import { discardEditorDraft } from '~/store/actions/editorDrafts';

import { listDraftEdits } from './listDraftEdits';

function getRevision({ edit: { draftId, draft, document } }) {
    return [draftId, draft.updatedAt, draft.missingPhotoCount, document.items.length].join();
}

// An unchanged entry keeps its identity, so its thumbnail is not rendered again.
function mergeEntries(currentEntries, loadedEntries) {
    return loadedEntries.map(entry => currentEntries.find(current => getRevision(current) === getRevision(entry)) ?? entry);
}

/** Returns `{ entries, discardEntry }`. The entries of listDraftEdits are read whenever the screen comes into view. */
export function useDraftEdits() {
    const dispatch = useDispatch();
    const [entries, setEntries] = useState([]);

    useFocusEffect(
        useCallback(() => {
            function loadEntries() {
                dispatch(listDraftEdits()).then(
                    loadedEntries => setEntries(currentEntries => mergeEntries(currentEntries, loadedEntries)),
                    error => logError('listDraftEdits', error),
                );
            }
            loadEntries();
            return subscribeToForeground(loadEntries);
        }, [dispatch]),
    );

    async function discardEntry({ edit: { draftId, document } }) {
        await dispatch(discardEditorDraft(draftId, listDocumentPhotos(document)));
        setEntries(currentEntries => currentEntries.filter(entry => entry.edit.draftId !== draftId));
    }

    return { entries, discardEntry };
}
