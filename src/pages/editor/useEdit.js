import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { addMissingPhotos } from '~/editor/document/openDocument';
import { loadEdit } from '~/editor/session/loadEdit';
import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { listDocumentPhotos } from '~/storage/editorDraftRecord';
import { discardEditorDraft } from '~/store/actions/editorDrafts';

function addEditPhotos(tool, edit, photos, crypto) {
    return { ...edit, document: addMissingPhotos(tool, edit.document, photos, crypto.createUuid) };
}

/**
 * Loads the `edit` that the editor opens with. A new document starts with `initialPhotos`, if given.
 * `isResumePromptVisible` is true until the user resumes or discards a draft; with `shouldResume`, only for a draft with
 * missing photos.
 */
export function useEdit(tool, sourceCreation, { initialPhotos, shouldResume }) {
    const dispatch = useDispatch();
    const { crypto } = useServices();
    const [request, setRequest] = useState({ photos: initialPhotos });
    const [{ edit, isResumePromptVisible, error }, setResult] = useState({});

    useEffect(() => {
        function openEdit(loadedEdit) {
            if (loadedEdit.draft) {
                setResult({
                    edit: loadedEdit,
                    isResumePromptVisible: !shouldResume || loadedEdit.draft.missingPhotoCount > 0,
                });
            } else {
                setResult({ edit: request.photos ? addEditPhotos(tool, loadedEdit, request.photos, crypto) : loadedEdit });
            }
        }

        dispatch(loadEdit(tool, sourceCreation)).then(openEdit, loadError => {
            logError('loadEdit', loadError);
            setResult({ error: loadError });
        });
    }, [dispatch, tool, sourceCreation, shouldResume, crypto, request]);

    function requestEdit(photos) {
        setResult({});
        setRequest({ photos });
    }

    async function discardDraft() {
        await dispatch(discardEditorDraft(edit.draftId, listDocumentPhotos(edit.document)));
        requestEdit();
    }

    function addPhotos(photos) {
        setResult({ edit: addEditPhotos(tool, edit, photos, crypto) });
    }

    return {
        edit,
        isResumePromptVisible,
        error,
        reloadEdit: () => requestEdit(request.photos),
        discardDraft,
        resumeDraft: () => setResult({ edit }),
        addPhotos,
    };
}
