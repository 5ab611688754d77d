import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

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

function SaveProgress({ index, count, onCancel }) {
    const { t } = useLingui();
    const itemNumber = index + 1;
    const label = t`Saving ${itemNumber} of ${count}…`;
    return <ProgressSheet title={t`Save to Photos`} label={label} fraction={index / count} onCancel={onCancel} />;
}

/** The header and the actions of the Album while `creations` are selected. */
export default function SelectionActions({ creations, onSelectAll, onEnd }) {
    const { t } = useLingui();
    const { shareCreations } = useCreationActions();
    const { saveCreations, cancelSave, progress } = useSelectionSave();
    const creationIds = creations.map(({ id }) => id);
    const { startDelete, deleteDialog } = useCreationDeletion(creationIds, onEnd);
    const selectedCount = creations.length;
    const bindToast = useToastScope(selectedCount);
    const isEmpty = selectedCount === 0;

    useBackListener(event => {
        event.preventDefault();
        onEnd();
    });

    function shareSelection() {
        if (selectedCount > MAX_SHARED_FILE_COUNT) {
            bindToast(showErrorToast(msg`You can share up to ${MAX_SHARED_FILE_COUNT} at a time.`));
        } else {
            shareCreations(creations);
        }
    }

    return (
        <BottomBar>
            <ScreenHeader title={t`${selectedCount} selected`}>
                <AppButton isInHeader mode="text" label={t`Done`} onPress={onEnd} />
            </ScreenHeader>
            <ControlRow>
                <ControlButton icon="checkbox-multiple-marked-outline" label={t`Select all`} onPress={onSelectAll} />
                <ControlButton
                    icon="export-variant"
                    label={t`Share`}
                    aria-label={t`Share selected`}
                    isDisabled={isEmpty}
                    onPress={shareSelection}
                />
                <ControlButton
                    icon="tray-arrow-down"
                    label={t`Save`}
                    aria-label={t`Save selected to Photos`}
                    isDisabled={isEmpty}
                    onPress={() => saveCreations(creations)}
                />
                <ControlButton
                    icon="trash-can-outline"
                    label={t`Delete`}
                    aria-label={t`Delete selected`}
                    isDisabled={isEmpty}
                    onPress={startDelete}
                />
            </ControlRow>
            <ContinueButton creations={creations} />
            {progress && <SaveProgress {...progress} onCancel={cancelSave} />}
            {deleteDialog}
        </BottomBar>
    );
}
