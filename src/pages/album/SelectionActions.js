import AppButton from '~/components/controls/AppButton';
import { useToastScope } from '~/components/hooks/useToastScope';
import BottomBar from '~/components/layout/BottomBar';
import ScreenHeader from '~/components/layout/ScreenHeader';
import ProgressSheet from '~/components/overlays/ProgressSheet';
import ControlButton from '~/editor/controls/ControlButton';
import ControlRow from '~/editor/controls/ControlRow';
import { showErrorToast } from '~/global/toast';
import { useBackListener } from '~/navigation/useBackListener';
import { useCreationActions } from '~/pages/shared/useCreationActions';
import { useCreationDeletion } from '~/pages/shared/useCreationDeletion';

import ContinueButton from './ContinueButton';
import { useSelectionSave } from './useSelectionSave';

// Android passes every URI twice in one Binder transaction, whose buffer is 1 MB.
const MAX_SHARED_FILE_COUNT = 200;

/** The header and the actions of the Album while `creations` are selected. */
export default function SelectionActions({ creations, onSelectAll, onEnd }) {
    const { shareCreations } = useCreationActions();
    const { saveCreations, cancelSave, progress } = useSelectionSave();
    const creationIds = creations.map(({ id }) => id);
    const { startDelete, deleteDialog } = useCreationDeletion(creationIds, onEnd);
    const bindToast = useToastScope(creations.length);
    const isEmpty = creations.length === 0;

    useBackListener(event => {
        event.preventDefault();
        onEnd();
    });

    function shareSelection() {
        if (creations.length > MAX_SHARED_FILE_COUNT) {
            bindToast(showErrorToast(`You can share up to ${MAX_SHARED_FILE_COUNT} at a time.`));
        } else {
            shareCreations(creations);
        }
    }

    return (
        <BottomBar>
            <ScreenHeader title={`${creations.length} selected`}>
                <AppButton isInHeader mode="text" label="Done" onPress={onEnd} />
            </ScreenHeader>
            <ControlRow>
                <ControlButton icon="checkbox-multiple-marked-outline" label="Select all" onPress={onSelectAll} />
                <ControlButton
                    icon="export-variant"
                    label="Share"
                    aria-label="Share selected"
                    isDisabled={isEmpty}
                    onPress={shareSelection}
                />
                <ControlButton
                    icon="tray-arrow-down"
                    label="Save"
                    aria-label="Save selected to Photos"
                    isDisabled={isEmpty}
                    onPress={() => saveCreations(creations)}
                />
                <ControlButton
                    icon="trash-can-outline"
                    label="Delete"
                    aria-label="Delete selected"
                    isDisabled={isEmpty}
                    onPress={startDelete}
                />
            </ControlRow>
            <ContinueButton creations={creations} />
            {progress && (
                <ProgressSheet
                    title="Save to Photos"
                    label={`Saving ${progress.index + 1} of ${progress.count}…`}
                    fraction={progress.index / progress.count}
                    onCancel={cancelSave}
                />
            )}
            {deleteDialog}
        </BottomBar>
    );
}
