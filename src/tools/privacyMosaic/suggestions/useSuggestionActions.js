import { useMemo } from 'react';

import { useEditor } from '~/editor/session/editorContext';
import { selectItem } from '~/editor/session/sessionReducer';
import { assertNotAborted } from '~/errors/assertNotAborted';
import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';

import { findSuggestions } from './findSuggestions';
import { getSearchKey, listUncovered } from './suggestionSelectors';

function createSuggestionActions({ tool, session, readFile }, faceModel) {
    async function loadSuggestions(kind, photo, signal) {
        const key = getSearchKey(kind, photo);
        if (!session.getState().toolView[key]?.regions) {
            session.updateToolView({ [key]: undefined });
            session.updateToolView({
                [key]: { regions: await findSuggestions(kind, photo, { readFile, faceModel, signal }) },
            });
        }
        return session.getState().toolView[key].regions;
    }

    /** Searches `photo` unless that is done, and keeps a failure for the controls to show. */
    async function searchPhoto(kind, photo, signal) {
        try {
            await loadSuggestions(kind, photo, signal);
        } catch (error) {
            if (!signal?.aborted) {
                logError('findSuggestions', error);
                session.updateToolView({ [getSearchKey(kind, photo)]: { error } });
            }
        }
    }

    /** Covers every suggestion of `kind` in the items at `itemIndexes`, as one undo step. Resolves with their number. */
    async function coverSuggestions(kind, itemIndexes, { onProgress, signal } = {}) {
        const regionsByItemIndex = new Map();
        let suggestionCount = 0;
        for (const [searchedCount, itemIndex] of itemIndexes.entries()) {
            onProgress?.(searchedCount);
            const { photos, params } = selectItem(tool, session.getState(), itemIndex);
            const suggestions = await loadSuggestions(kind, photos[0], signal);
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

    return { searchPhoto, coverSuggestions };
}

/** Returns the open editor's `{ searchPhoto, coverSuggestions }`. Their `kind` is 'faces' or 'lines'. */
export function useSuggestionActions() {
    const editor = useEditor();
    const { faceModel } = useServices();

    return useMemo(() => createSuggestionActions(editor, faceModel), [editor, faceModel]);
}
