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
 * Loads the `edit` that the editor opens with. New work starts with `initialPhotos`, if given. `isDraftOffered` holds until the
 * user resumes or discards a draft; with `shouldResume`, only for a draft that has lost photos.
 */
export function useEdit(tool, sourceCreation, { initialPhotos, shouldResume }) {
    const dispatch = useDispatch();
    const { crypto } = useServices();
    const [request, setRequest] = useState({ photos: initialPhotos });
    const [{ edit, isDraftOffered, error }, setResult] = useState({});

    useEffect(() => {
        function openEdit(loadedEdit) {
            if (loadedEdit.draft) {
                setResult({ edit: loadedEdit, isDraftOffered: !shouldResume || loadedEdit.draft.missingPhotoCount > 0 });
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
        isDraftOffered,
        error,
        reloadEdit: () => requestEdit(request.photos),
        discardDraft,
        resumeDraft: () => setResult({ edit }),
        addPhotos,
    };
}
