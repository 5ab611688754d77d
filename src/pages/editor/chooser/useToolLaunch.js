import { useState } from 'react';
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { getMaxPhotoCount } from '~/editor/document/items';
import { loadDraftEdit } from '~/editor/session/loadEdit';
import { ROUTES } from '~/navigation/routes';
import { listDocumentPhotos } from '~/storage/editorDraftRecord';
import { deleteWorkingPhotos, discardEditorDraft } from '~/store/actions/editorDrafts';

import { usePhotoImport } from '../picker/usePhotoImport';
import ReplaceDraftDialog from './ReplaceDraftDialog';

// Two editors of new documents in one tool would write the same draft, so an open one closes with the chooser.
function createEditorAction(state, chooserKey, params) {
    const isSameEditor = route =>
        route.name === ROUTES.toolEditor && route.params.toolId === params.toolId && !route.params.creationId;
    const retainedRoutes = state.routes.filter(route => route.key !== chooserKey && !isSameEditor(route));
    const routes = [...retainedRoutes, { name: ROUTES.toolEditor, params }];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

/**
 * Returns `{ launchTool, launchOverlay }`. `launchTool(tool)` replaces the screen with that tool's editor, on as many of
 * `assets` as it takes. The tool's draft is discarded only after the user has agreed and the import has succeeded.
 */
export function useToolLaunch(assets) {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const route = useRoute();
    const { importPhotos, importOverlay } = usePhotoImport();
    const [conflict, setConflict] = useState(null);

    async function importToolPhotos(tool) {
        const maxImportCount = getMaxPhotoCount(tool);
        const cutoutFields = tool.cutoutFieldsByToolId?.[assets[0].toolId];
        const options = { maxImportCount, shouldKeepTransparency: Boolean(cutoutFields) };
        const photos = await importPhotos(tool, assets.slice(0, maxImportCount), options);
        return photos?.map(photo => ({ ...photo, ...cutoutFields }));
    }

    async function discardDraft({ draftId, document }, importedPhotos) {
        try {
            await dispatch(discardEditorDraft(draftId, listDocumentPhotos(document)));
        } catch (error) {
            await dispatch(deleteWorkingPhotos(importedPhotos));
            throw error;
        }
    }

    const [launchTool] = useAsyncAction('launchTool', async (tool, { shouldReplaceDraft = false } = {}) => {
        const edit = await dispatch(loadDraftEdit(tool));
        if (edit.draft && !shouldReplaceDraft) {
            setConflict({ tool, edit });
            return;
        }
        setConflict(null);
        const photos = await importToolPhotos(tool);
        if (!photos) {
            return;
        }
        if (edit.draft) {
            await discardDraft(edit, photos);
        }
        navigation.dispatch(state => createEditorAction(state, route.key, { toolId: tool.id, photos }));
    });

    const conflictDialog = conflict && (
        <ReplaceDraftDialog
            {...conflict}
            onReplace={() => launchTool(conflict.tool, { shouldReplaceDraft: true })}
            onDismiss={() => setConflict(null)}
        />
    );
    return { launchTool, launchOverlay: conflictDialog ?? importOverlay };
}
