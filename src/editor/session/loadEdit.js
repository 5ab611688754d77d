import { convertCreationToDocument, createDocument } from '~/editor/document/openDocument';
import { getFileFormat } from '~/graphics/outputFormats';
import { loadEditorDraft } from '~/store/actions/editorDrafts';
import { loadCreationPhotos } from '~/store/actions/loadCreationPhotos';

import { loadToolPreset } from './toolPreset';

function loadDocument(tool, sourceCreation) {
    return async (dispatch, getState, { crypto }) => {
        const id = crypto.createUuid();
        if (!sourceCreation) {
            return createDocument({ id, params: await dispatch(loadToolPreset(tool)) });
        }
        const photos = await dispatch(loadCreationPhotos(sourceCreation));
        const outputFormat = getFileFormat(sourceCreation.outputUri);
        return sourceCreation.photos
            ? convertCreationToDocument(tool, sourceCreation, { id, outputFormat })
            : createDocument({ id, photos, outputFormat });
    };
}

/** Resolves as loadEdit does, but without a `document` when no draft is stored. */
export function loadDraftEdit(tool, sourceCreation) {
    return async (dispatch, getState, services) => {
        const draftId = sourceCreation?.id ?? tool.id;
        const initialParams = await tool.loadInitialParams?.({ services });
        const draft = await dispatch(loadEditorDraft(draftId, sourceCreation));
        return { draftId, draft, document: draft?.document, pageIndex: draft?.pageIndex, initialParams, sourceCreation };
    };
}

/**
 * Resolves with what the editor opens: `{ draftId, draft, document, pageIndex, initialParams, sourceCreation }`. The
 * document is that of the stored `draft` if there is one, or else of `sourceCreation`, or else a new one without photos.
 */
export function loadEdit(tool, sourceCreation) {
    return async dispatch => {
        const edit = await dispatch(loadDraftEdit(tool, sourceCreation));
        return edit.draft ? edit : { ...edit, document: await dispatch(loadDocument(tool, sourceCreation)) };
    };
}
