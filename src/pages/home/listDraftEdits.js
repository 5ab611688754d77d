import { loadDraftEdit } from '~/editor/session/loadEdit';
import { logError } from '~/global/logger';
import { CREATION_RECORD } from '~/storage/creationRecord';
import { EDITOR_DRAFT_RECORD } from '~/storage/editorDraftRecord';
import { readAllRecords, readRecord } from '~/storage/records';
import { findTool } from '~/tools/registry';

// It reads one creation at most, so that Home never loads the Album.
function loadEntry(draftId) {
    return async (dispatch, getState, { keyValueStore }) => {
        const sourceCreation = findTool(draftId) ? null : await readRecord(keyValueStore, CREATION_RECORD, draftId);
        const tool = findTool(sourceCreation?.tool ?? draftId);
        if (!tool || sourceCreation?.deletedAt) {
            return null;
        }
        const edit = await dispatch(loadDraftEdit(tool, sourceCreation));
        return edit.draft && { tool, edit };
    };
}

/** Resolves with `{ tool, edit }` for each draft that can be resumed, the most recent first. */
export function listDraftEdits() {
    return async (dispatch, getState, { keyValueStore }) => {
        const { records } = await readAllRecords(keyValueStore, EDITOR_DRAFT_RECORD);
        const entries = await Promise.all(
            records
                .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
                .map(({ id }) => dispatch(loadEntry(id)).catch(error => logError('loadDraftEdit', error))),
        );
        return entries.filter(Boolean);
    };
}
