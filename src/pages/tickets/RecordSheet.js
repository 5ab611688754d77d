import { useState } from 'react';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useDispatch } from 'react-redux';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import BottomSheet from '~/components/overlays/BottomSheet';
import ControlButton from '~/editor/controls/ControlButton';
import ControlRow from '~/editor/controls/ControlRow';
import { useCreationActions } from '~/pages/shared/useCreationActions';
import { useCreationDeletion } from '~/pages/shared/useCreationDeletion';
import { renameRecord } from '~/store/actions/stubsAndStamps';

import RecordPreview from './RecordPreview';
import TextPromptDialog from './TextPromptDialog';
import { useLinkedCreation } from './useLinkedCreation';

const MAX_NAME_LENGTH = 40;
const NAME_RULE = {
    isValid: name => countGraphemes(name.trim()) <= MAX_NAME_LENGTH,
    errorMessage: msg`Shorten the name to ${MAX_NAME_LENGTH} characters.`,
};

/** Shows a ticket stub or a stamp of `collection`, with rename, share, save and delete. `children` are its details. */
export default function RecordSheet({
    collection,
    record,
    creationIds = [record.creationId],
    name,
    onShare,
    onDismiss,
    children,
}) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const creation = useLinkedCreation(record);
    const namedCreation = creation && { ...creation, fileTitle: record.displayName ?? creation.fileTitle };
    const { saveToPhotos, shareCreation } = useCreationActions();
    const { startDelete, deleteDialog } = useCreationDeletion(creationIds, onDismiss);
    const [isRenaming, setIsRenaming] = useState(false);
    const closeDialog = () => setIsRenaming(false);

    async function saveName(newName) {
        await dispatch(renameRecord(collection, record.id, newName));
        closeDialog();
    }

    if (isRenaming) {
        return (
            <TextPromptDialog
                title={t`Rename`}
                label={t({ message: 'Name', context: 'of a stub or stamp' })}
                submitLabel={t`Save name`}
                initialText={name}
                selectTextOnFocus
                rule={NAME_RULE}
                onSubmit={saveName}
                onDismiss={closeDialog}
            />
        );
    }
    if (deleteDialog) {
        return deleteDialog;
    }
    return (
        <BottomSheet title={name} onDismiss={onDismiss}>
            <RecordPreview record={record} name={name} />
            {children}
            <ControlRow>
                <ControlButton icon="pencil-outline" label={t`Rename`} onPress={() => setIsRenaming(true)} />
                <ControlButton
                    icon="export-variant"
                    label={t`Share`}
                    isDisabled={!creation}
                    onPress={onShare ?? (() => shareCreation(namedCreation))}
                />
                <ControlButton
                    icon="tray-arrow-down"
                    label={t`Save`}
                    aria-label={t`Save to Photos`}
                    isDisabled={!creation}
                    onPress={() => saveToPhotos(namedCreation)}
                />
                <ControlButton
                    icon="trash-can-outline"
                    label={t`Delete`}
                    aria-label={t`Delete ${name}`}
                    onPress={startDelete}
                />
            </ControlRow>
        </BottomSheet>
    );
}
