import { useLingui } from '@lingui/react/macro';

import { selectItemCount } from '~/editor/session/createEditorSession';
import { useEditor, useEditorState } from '~/editor/session/editorContext';

import ControlButton from './ControlButton';
import ControlRow from './ControlRow';
import SwitchControl from './SwitchControl';

function selectIsDetached({ document, itemIndex }) {
    return Boolean(document.items[itemIndex].isDetached);
}

/** Returns the function that opens the picker and adds an item for each picked photo. */
export function useAddItems() {
    const { tool, session, pickPhotos } = useEditor();

    return async () => {
        const itemCount = selectItemCount(session.getState());
        const photos = await pickPhotos({ maxCount: tool.maxItemCount - itemCount });
        if (photos.length > 0) {
            session.spliceItems(
                itemCount,
                0,
                photos.map(photo => ({ photos: [photo] })),
            );
        }
    };
}

/** Adds photos to a batch, and replaces, removes or detaches the one on screen. */
export default function BatchPhotoControls({ onReplace }) {
    const { t } = useLingui();
    const { tool, session } = useEditor();
    const isFull = useEditorState(state => selectItemCount(state) === tool.maxItemCount);
    const addItems = useAddItems();

    return (
        <>
            <ControlRow>
                <ControlButton icon="image-plus-outline" label={t`Add more`} isDisabled={isFull} onPress={addItems} />
                <ControlButton icon="image-refresh-outline" label={t`Replace`} onPress={onReplace} />
                <ControlButton
                    icon="trash-can-outline"
                    label={t`Remove`}
                    onPress={() => session.spliceItems(session.getState().itemIndex, 1)}
                />
            </ControlRow>
            <SwitchControl
                label={t`Style this photo separately`}
                selectValue={selectIsDetached}
                onChange={session.setItemDetached}
            />
        </>
    );
}
