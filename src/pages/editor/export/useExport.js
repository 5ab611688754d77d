import { useRef, useState } from 'react';
import { msg } from '@lingui/core/macro';
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { exportEdit } from '~/editor/export/exportBatch';
import { getReplaceChoice, replaceSourceCreation } from '~/editor/export/replaceChoice';
import { selectItemCount } from '~/editor/session/createEditorSession';
import { useEditor } from '~/editor/session/editorContext';
import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { showErrorToast, showToast } from '~/global/toast';
import { ROUTES } from '~/navigation/routes';
import { waitForFocus } from '~/navigation/waitForFocus';
import { createLibraryWriter } from '~/pages/shared/createLibraryWriter';
import { useCreationActions } from '~/pages/shared/useCreationActions';
import { useToolChooser } from '~/pages/shared/useToolChooser';

export const EXPORT_MESSAGES_BY_CODE = {
    'file-missing': msg`A photo in this edit is no longer on this phone. Replace it and try again.`,
    'out-of-memory': msg`Your phone ran out of memory. Close some other apps and try again.`,
};

function showCreations(navigation, tool, creations) {
    if (creations.length === 1) {
        navigation.popTo(ROUTES.creationViewer, { creationId: creations[0].id });
    } else {
        const { name, params } = tool.getBatchRoute?.(creations.at(-1)) ?? { name: ROUTES.album };
        navigation.popTo(ROUTES.home);
        navigation.navigate(name, params);
    }
}

// goBack would make ExitGuard ask whether to keep the edit that has just been exported.
function returnToPreviousScreen(navigation) {
    navigation.dispatch(state =>
        CommonActions.reset({ ...state, index: state.index - 1, routes: state.routes.slice(0, -1) }),
    );
}

/**
 * Returns `{ startExport, cancelExport, progress, failure, clearFailure }`. `startExport({ destination, shouldReplaceSource })`
 * saves each item to the Album before the `destination` ('photos', 'share', 'tool' or 'album') gets it, so a failure there
 * loses nothing. `progress` is set during an export, and `failure` after an item of a batch has failed.
 */
export function useExport(autosave) {
    const editor = useEditor();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { shouldReturn } = useRoute().params;
    const services = useServices();
    const { shareCreations } = useCreationActions();
    const openToolChooser = useToolChooser();
    const { createSignal, abortTask } = useAbortableTask();
    const [progress, setProgress] = useState(null);
    const [failure, setFailure] = useState(null);
    // Both span the runs of an interrupted batch, so that the last run's destination gets every item.
    const creationsRef = useRef([]);
    const libraryIdsRef = useRef(new Set());

    // Resolves with whether it succeeded.
    async function replaceSource() {
        try {
            await dispatch(replaceSourceCreation(editor));
            return true;
        } catch (error) {
            logError('replaceSourceCreation', error);
            return false;
        }
    }

    async function finishExport({ destination, shouldReplaceSource }, libraryWriter) {
        const creations = creationsRef.current;
        const hasReplaceFailed = shouldReplaceSource && !(await replaceSource());
        for (const creation of creations) {
            await libraryWriter?.addCreation(creation);
        }
        await waitForFocus(navigation);
        services.haptics.playSuccess();
        if (shouldReturn) {
            returnToPreviousScreen(navigation);
        } else {
            showCreations(navigation, editor.tool, creations);
        }
        if (hasReplaceFailed) {
            showErrorToast(getReplaceChoice(editor).failureMessage);
        } else if (destination === 'photos') {
            libraryWriter.reportOutcome();
        } else if (destination !== 'share') {
            showToast(msg`Saved to your Album`);
        }
        if (destination === 'share') {
            await shareCreations(creations);
        } else if (destination === 'tool') {
            openToolChooser(creations);
        }
    }

    async function runExport(options) {
        const itemCount = selectItemCount(editor.session.getState());
        const libraryWriter = options.destination === 'photos' ? createLibraryWriter(services, libraryIdsRef.current) : null;
        const onProgress = batchProgress => setProgress({ ...batchProgress, itemCount });
        let exportedCount = 0;

        function onCreation(creation) {
            exportedCount++;
            creationsRef.current.push(creation);
            return libraryWriter?.addCreation(creation);
        }

        try {
            onProgress({ itemIndex: 0, fraction: 0 });
            await dispatch(exportEdit(editor, autosave, { onCreation, onProgress, signal: createSignal() }));
        } catch (error) {
            setProgress(null);
            if (error.code === 'cancelled') {
                if (exportedCount > 0) {
                    showToast(msg`${exportedCount} of ${itemCount} saved to your Album. The rest are still here.`);
                }
            } else if (itemCount > 1) {
                logError('exportBatch', error);
                setFailure({ error, itemIndex: exportedCount, itemCount });
            } else {
                throw error;
            }
            return;
        }
        await finishExport(options, libraryWriter);
    }

    const [startExport] = useAsyncAction('export', runExport, EXPORT_MESSAGES_BY_CODE);
    return { startExport, cancelExport: abortTask, progress, failure, clearFailure: () => setFailure(null) };
}
