import { useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import ScreenHeader from '~/components/layout/ScreenHeader';
import LoadingIndicator from '~/components/status/LoadingIndicator';
import StatusMessage from '~/components/status/StatusMessage';
import { selectStripPhotoCount } from '~/editor/session/photoSelectors';
import { creationCollection } from '~/store/reducers/collections';
import { findTool } from '~/tools/registry';

import PhotoPicker from './picker/PhotoPicker';
import ResumePrompt from './ResumePrompt';
import { useEditorWork } from './useEditorWork';
import Workspace from './Workspace';

function LoadFailure({ error, onRetry }) {
    if (error.code === 'file-missing') {
        return (
            <StatusMessage
                icon="image-off-outline"
                title="This can’t be edited again"
                body="The photos it was made from are no longer on this phone."
            />
        );
    }
    return (
        <StatusMessage
            icon="alert-circle-outline"
            title="The editor didn’t open"
            body="Nothing has been deleted. Check your phone’s storage and try again."
        >
            <AppButton label="Retry" onPress={onRetry} />
        </StatusMessage>
    );
}

/** Opens the tool `toolId` for new work, or with the creation `creationId` for Edit again. */
export default function ToolEditor({ route }) {
    const { toolId, creationId } = route.params;
    const tool = findTool(toolId);
    const sourceCreation = useSelector(state => creationCollection.selectById(state, creationId));
    const { work, unfinishedWork, error, reloadWork, resumeWork, discardWork, addPhotos } = useEditorWork(
        tool,
        sourceCreation,
    );

    if (!work || unfinishedWork) {
        return (
            <>
                <ScreenHeader title={tool.title} />
                {!work && !error && <LoadingIndicator />}
                {error && <LoadFailure error={error} onRetry={reloadWork} />}
                {unfinishedWork && (
                    <ResumePrompt
                        unfinishedWork={unfinishedWork}
                        sourceCreation={sourceCreation}
                        onResume={resumeWork}
                        onDiscard={discardWork}
                    />
                )}
            </>
        );
    }

    const photoCount = selectStripPhotoCount(work);
    const { min, max } = tool.photoCount;
    if (photoCount < min) {
        return <PhotoPicker minCount={min - photoCount} maxCount={max - photoCount} onPick={addPhotos} />;
    }
    return <Workspace tool={tool} work={work} />;
}
