import { useState } from 'react';
import { useLingui } from '@lingui/react/macro';
import { useDispatch } from 'react-redux';

import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import ProgressSheet from '~/components/overlays/ProgressSheet';
import { useServices } from '~/global/ServicesContext';
import { releaseImportedImages } from '~/graphics/importedImages';
import { deleteWorkingPhotos } from '~/store/actions/editorDrafts';

import { importAssets } from './importAssets';
import ImportFailureDialog from './ImportFailureDialog';
import SplitDialog from './SplitDialog';

function ImportProgress({ index, count, fraction, onCancel }) {
    const { t } = useLingui();
    const photoNumber = index + 1;
    const label = count === 1 ? t`Opening your photo…` : t`Opening photo ${photoNumber} of ${count}…`;

    return <ProgressSheet title={t`One moment`} label={label} fraction={fraction} onCancel={onCancel} />;
}

/**
 * Returns `{ importPhotos, importOverlay }`. `importPhotos(tool, assets, options)` resolves with the photos once the user has
 * seen which assets failed, or with null when the user cancels or fewer than `minCount` open. Render `importOverlay`.
 */
export function usePhotoImport() {
    const dispatch = useDispatch();
    const services = useServices();
    const [progress, setProgress] = useState(null);
    const [dialog, setDialog] = useState(null);
    const { createSignal, abortTask } = useAbortableTask();

    function waitForDialogResult(Dialog, signal, dialogProps) {
        return new Promise(resolve => {
            signal.addEventListener('abort', () => resolve(false));
            setDialog(<Dialog {...dialogProps} onResult={resolve} onCancel={abortTask} />);
        }).finally(() => setDialog(null));
    }

    async function importPhotos(tool, assets, { minCount = 1, ...options }) {
        const signal = createSignal();
        const { photos, failures } = await importAssets(services, assets, {
            ...options,
            isForRedaction: tool.shouldDiscardSources,
            confirmSplit: () => waitForDialogResult(SplitDialog, signal),
            onProgress: setProgress,
            signal,
        });
        const hasMinPhotoCount = photos.length >= minCount;
        setProgress(null);
        if (failures.length > 0 && !signal.aborted) {
            await waitForDialogResult(ImportFailureDialog, signal, {
                failures,
                assetCount: assets.length,
                hasMinPhotoCount,
            });
        }
        if (signal.aborted || !hasMinPhotoCount) {
            releaseImportedImages();
            await dispatch(deleteWorkingPhotos(photos));
            return null;
        }
        return tool.mapPickedPhotos?.({ photos, failedIndices: failures.map(failure => failure.index) }) ?? photos;
    }

    return { importPhotos, importOverlay: dialog ?? (progress && <ImportProgress {...progress} onCancel={abortTask} />) };
}
