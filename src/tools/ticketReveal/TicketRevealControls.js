import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import AppButton from '~/components/controls/AppButton';
import ControlHint from '~/editor/controls/ControlHint';
import ControlRow from '~/editor/controls/ControlRow';
import ControlTabs from '~/editor/controls/ControlTabs';
import { CROP_TAB, STYLE_TAB } from '~/editor/controls/standardTabs';
import TextControl from '~/editor/controls/TextControl';
import { useEditor, useEditorState } from '~/editor/session/editorContext';

import { selectFoilState } from './foilState';
import { getRevealLayout } from './revealLayout';
import { createZigzagStroke } from './scratches';

function PictureControls() {
    const { t } = useLingui();
    const { session, pickPhotos } = useEditor();
    const hasPhoto = useEditorState(state => state.photos.length > 0);

    async function choosePicture(albumToolId) {
        const photos = await pickPhotos({ maxCount: 1, albumToolId });
        if (photos.length > 0) {
            session.updateDocument({ photos, params: { strokes: [] } });
            session.updateView({ tabId: 'scratch' });
        }
    }

    return (
        <>
            <ControlHint text={hasPhoto ? t`Hide something else under the foil.` : t`Choose what to hide under the foil.`} />
            <ControlRow>
                <AppButton mode="tonal" label={t`A saved ticket`} onPress={() => choosePicture('photoTicket')} />
                <AppButton mode="tonal" label={t`A photo`} onPress={() => choosePicture()} />
            </ControlRow>
        </>
    );
}

function ScratchControls() {
    const { t } = useLingui();
    const { session } = useEditor();
    const foilState = useEditorState(selectFoilState);

    function revealPicture() {
        const { photos, params } = session.getState();
        session.updateParams({ strokes: [...params.strokes, createZigzagStroke(getRevealLayout(photos[0]))] });
    }

    return (
        <>
            <ControlHint text={t`Scratch with your finger. The GIF replays it.`} />
            <ControlRow>
                <AppButton
                    mode="tonal"
                    label={t`Scratch for me`}
                    isDisabled={foilState === 'cleared'}
                    onPress={revealPicture}
                />
                <AppButton
                    mode="tonal"
                    label={t`Cover again`}
                    isDisabled={foilState === 'covered'}
                    onPress={() => session.updateParams({ strokes: [] })}
                />
            </ControlRow>
        </>
    );
}

const TABS = [
    { id: 'surprise', title: msg`Surprise`, icon: 'gift-outline', content: <PictureControls /> },
    { id: 'scratch', title: msg`Scratch`, icon: 'gesture', content: <ScratchControls /> },
    { ...STYLE_TAB, title: msg`Foil` },
    { id: 'text', title: msg`Text`, icon: 'format-text', content: <TextControl name="coverText" /> },
    CROP_TAB,
];

/** The controls of Ticket Reveal. */
export default function TicketRevealControls() {
    return <ControlTabs tabs={TABS} />;
}
