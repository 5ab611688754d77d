import { useLingui } from '@lingui/react/macro';

import AppButton from '~/components/controls/AppButton';
import ControlHint from '~/editor/controls/ControlHint';
import ControlRow from '~/editor/controls/ControlRow';
import { useEditor, useEditorState } from '~/editor/session/editorContext';

/** Adds a stamp from the user's collection to the back of the card, or removes it. */
export default function StampControls() {
    const { t } = useLingui();
    const { session, pickPhotos } = useEditor();
    const [frontPhoto, stamp] = useEditorState(state => state.photos);

    async function chooseStamp() {
        const [pickedStamp] = await pickPhotos({ maxCount: 1, albumToolId: 'stampStudio' });
        if (pickedStamp) {
            session.updateDocument({ photos: [frontPhoto, { ...pickedStamp, role: 'stamp' }] });
        }
    }

    return (
        <>
            <ControlRow>
                <AppButton mode="tonal" label={stamp ? t`Change stamp` : t`Choose a stamp`} onPress={chooseStamp} />
                {stamp && (
                    <AppButton
                        mode="tonal"
                        label={t`Remove stamp`}
                        onPress={() => session.updateDocument({ photos: [frontPhoto] })}
                    />
                )}
            </ControlRow>
            <ControlHint text={t`Posting a printed card? Leave the corner free for real postage.`} />
        </>
    );
}
