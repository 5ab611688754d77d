import { useMemo } from 'react';
import { useLingui } from '@lingui/react/macro';
import { useStore } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import ScreenHeader from '~/components/layout/ScreenHeader';
import LoadingIndicator from '~/components/status/LoadingIndicator';
import StatusMessage from '~/components/status/StatusMessage';
import { isPhotoBatchTool } from '~/editor/document/items';
import { getMissingPhotoRange } from '~/editor/document/openDocument';
import { creationCollection } from '~/store/reducers/collections';
import { findTool } from '~/tools/registry';

import PhotoPicker from './picker/PhotoPicker';
import ResumePrompt from './ResumePrompt';
import { useEdit } from './useEdit';
import Workspace from './Workspace';

function LoadFailure({ error, onRetry }) {
    const { t } = useLingui();
    if (error.code === 'file-missing') {
        return (
            <StatusMessage
                icon="image-off-outline"
                title={t`This can’t be edited again`}
                body={t`The photos it was made from are no longer on this phone.`}
            />
        );
    }
    return (
        <StatusMessage
            icon="alert-circle-outline"
            title={t`The editor didn’t open`}
            body={t`Nothing has been deleted. Check your phone’s storage and try again.`}
        >
            <AppButton label={t`Retry`} onPress={onRetry} />
        </StatusMessage>
    );
}

/** Opens the tool `toolId` on a new document, with the imported `photos` if given, or on `creationId` for Edit again. */
export default function ToolEditor({ route }) {
    const translateText = useTranslateText();
    const { toolId, creationId, photos, shouldResume } = route.params;
    const tool = findTool(toolId);
    const store = useStore();
    // It is read once, because an export that replaces the creation deletes it while the editor is still mounted.
    const sourceCreation = useMemo(() => creationCollection.selectById(store.getState(), creationId), [store, creationId]);
    const { edit, isResumePromptVisible, error, reloadEdit, resumeDraft, discardDraft, addPhotos } = useEdit(
        tool,
        sourceCreation,
        {
            initialPhotos: photos,
            shouldResume,
        },
    );

    if (!edit || isResumePromptVisible) {
        return (
            <>
                <ScreenHeader title={translateText(tool.title)} />
                {!edit && !error && <LoadingIndicator />}
                {error && <LoadFailure error={error} onRetry={reloadEdit} />}
                {edit && <ResumePrompt tool={tool} edit={edit} onResume={resumeDraft} onDiscard={discardDraft} />}
            </>
        );
    }

    const photoRange = getMissingPhotoRange(tool, edit.document);
    if (photoRange) {
        const isSingleByDefault = isPhotoBatchTool(tool) && edit.document.items.length === 1;
        return <PhotoPicker {...photoRange} isSingleByDefault={isSingleByDefault} tool={tool} onPick={addPhotos} />;
    }
    return <Workspace tool={tool} edit={edit} />;
}
