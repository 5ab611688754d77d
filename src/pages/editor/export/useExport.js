import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { findExportError } from '~/editor/export/exportChecks';
import { useEditor } from '~/editor/session/editorContext';
import { useServices } from '~/global/ServicesContext';
import { showErrorToast } from '~/global/toast';
import { getPageCount } from '~/graphics/artwork';
import { exportArtwork } from '~/graphics/exportArtwork';
import { ROUTES } from '~/navigation/routes';
import { saveCreation } from '~/store/actions/creations';

const MESSAGES_BY_CODE = {
    'file-missing': 'A photo in this edit is no longer on this phone. Replace it and try again.',
    'out-of-memory': 'Your phone ran out of memory. Close some other apps and try again.',
};

/** Resolves with the editor's `{ artwork, pageIndex }`, or tells the user what blocks the export and resolves with null. */
export async function resolveExportableArtwork(editor) {
    const page = await editor.resolveArtwork();
    const errorSentence = findExportError(page.artwork);
    if (errorSentence) {
        showErrorToast(errorSentence);
        return null;
    }
    return page;
}

/**
 * Returns `{ startExport, cancelExport, isExporting, progress }`. `startExport(deliverCreation)` saves the work to the
 * Album, opens it in the viewer, and then passes it on, so a refusal by the photo library or share sheet loses nothing.
 */
export function useExport(autosave) {
    const editor = useEditor();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const services = useServices();
    const [progress, setProgress] = useState(0);
    const { createSignal, abortTask } = useAbortableTask();

    async function saveArtwork({ artwork, pageIndex }, signal) {
        const { tool, photos, params } = artwork;
        const output = await exportArtwork(artwork, {
            readFile: editor.readFile,
            pageIndex,
            onProgress: setProgress,
            signal,
        });
        return dispatch(
            saveCreation({
                id: editor.creationId,
                toolId: tool.id,
                params,
                photos: tool.shouldDiscardSources ? undefined : photos,
                output: { ...output, pageCount: output.format === 'pdf' ? getPageCount(artwork) : 1 },
                createRecords: creation => tool.createRecords?.({ creation, params, services }),
            }),
        );
    }

    async function runExport(deliverCreation) {
        const signal = createSignal();
        setProgress(0);
        try {
            const page = await resolveExportableArtwork(editor);
            if (page) {
                const creation = await saveArtwork(page, signal);
                await autosave.discardWork();
                services.haptics.playSuccess();
                navigation.popTo(ROUTES.creationViewer, { creationId: creation.id });
                await deliverCreation(creation);
            }
        } catch (error) {
            if (error.code !== 'cancelled') {
                throw error;
            }
        }
    }

    const [startExport, isExporting] = useAsyncAction('export', runExport, MESSAGES_BY_CODE);
    return { startExport, cancelExport: abortTask, isExporting, progress };
}
