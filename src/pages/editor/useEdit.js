import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { addMissingPhotos } from '~/editor/document/openDocument';
import { loadEdit } from '~/editor/session/loadEdit';
import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { listDocumentPhotos } from '~/storage/editorDraftRecord';
import { discardEditorDraft } from '~/store/actions/editorDrafts';

/** Loads the `edit` that the editor opens with. `isDraftOffered` holds until the user resumes or discards its draft. */
export function useEdit(tool, sourceCreation) {
    const dispatch = useDispatch();
    const { crypto } = useServices();
    const [loadCount, setLoadCount] = useState(0);
    const [{ edit, isDraftOffered, error }, setResult] = useState({});

    useEffect(() => {
        dispatch(loadEdit(tool, sourceCreation)).then(
            loadedEdit => setResult({ edit: loadedEdit, isDraftOffered: loadedEdit.draft !== null }),
            loadError => {
                logError('loadEdit', loadError);
                setResult({ error: loadError });
            },
        );
    }, [dispatch, tool, sourceCreation, loadCount]);

    function reloadEdit() {
        setResult({});
        setLoadCount(loadCount + 1);
    }

    async function discardDraft() {
        await dispatch(discardEditorDraft(edit.draftId, listDocumentPhotos(edit.document)));
        reloadEdit();
    }

    function addPhotos(photos) {
        setResult({ edit: { ...edit, document: addMissingPhotos(tool, edit.document, photos, crypto.createUuid) } });
    }

    return { edit, isDraftOffered, error, reloadEdit, discardDraft, resumeDraft: () => setResult({ edit }), addPhotos };
}
