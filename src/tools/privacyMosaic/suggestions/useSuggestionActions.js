import { useMemo } from 'react';

import { useEditor } from '~/editor/session/editorContext';
import { selectItem } from '~/editor/session/sessionReducer';
import { assertNotAborted } from '~/errors/assertNotAborted';
import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';

import { findSuggestions } from './findSuggestions';
import { getSearchKey, listUncovered } from './suggestionSelectors';

function createSuggestionActions({ tool, session, readFile }, faceModel) {
    async function loadSuggestions(kind, photo, options) {
        const key = getSearchKey(kind, photo);
        if (!session.getState().toolView[key]?.isComplete) {
            // This clears an earlier error, and keeps the partial result of an interrupted search.
            session.updateToolView({ [key]: { regions: session.getState().toolView[key]?.regions } });
            const regions = await findSuggestions(kind, photo, { readFile, faceModel, ...options });
            session.updateToolView({ [key]: { regions, isComplete: true } });
        }
        return session.getState().toolView[key].regions;
    }

    /** Searches `photo` unless that is done, and keeps a failure for the controls to show. */
    async function searchPhoto(kind, photo, signal) {
        const key = getSearchKey(kind, photo);
        const onPartialResult = regions => session.updateToolView({ [key]: { regions } });
        try {
            await loadSuggestions(kind, photo, { onPartialResult, signal });
        } catch (error) {
            if (!signal?.aborted) {
                logError('findSuggestions', error);
                session.updateToolView({ [key]: { error } });
            }
        }
    }

    /** Covers every suggestion of `kind` in every item, as one undo step. Resolves with their number. */
    async function coverBatch(kind, { onProgress, signal }) {
        const regionsByItemIndex = new Map();
        let suggestionCount = 0;
        for (const itemIndex of session.getState().document.items.keys()) {
            onProgress(itemIndex);
            const { photos, params } = selectItem(tool, session.getState(), itemIndex);
            const suggestions = await loadSuggestions(kind, photos[0], { signal });
            suggestionCount += suggestions.length;
            const addedRegions = listUncovered(suggestions, params.regions);
            if (addedRegions.length > 0) {
                regionsByItemIndex.set(itemIndex, [...params.regions, ...addedRegions]);
            }
        }
        assertNotAborted(signal);
        session
            .createStep()
            .run(() =>
                regionsByItemIndex.forEach((regions, itemIndex) => session.updateItem(itemIndex, { params: { regions } })),
            );
        return suggestionCount;
    }

    return { searchPhoto, coverBatch };
}

/** Returns the open editor's `{ searchPhoto, coverBatch }`. Their `kind` is 'faces' or 'lines'. */
export function useSuggestionActions() {
    const editor = useEditor();
    const { faceModel } = useServices();

    return useMemo(() => createSuggestionActions(editor, faceModel), [editor, faceModel]);
}
