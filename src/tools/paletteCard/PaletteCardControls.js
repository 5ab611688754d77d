import ControlTabs from '~/editor/controls/ControlTabs';
import { CROP_TAB, PHOTOS_TAB, STYLE_TAB } from '~/editor/controls/standardTabs';
import TextControl from '~/editor/controls/TextControl';
import { useEditorState } from '~/editor/session/editorContext';
import ColorValues from '~/tools/shared/colorCards/ColorValues';

import { listCardColors, suggestTitle } from './cardContent';

function PhotoColorValues() {
    const photo = useEditorState(state => state.photos[0]);

    return <ColorValues namedColors={listCardColors(photo)} />;
}

function TitleControl() {
    const photo = useEditorState(state => state.photos[0]);

    return <TextControl name="title" placeholder={suggestTitle(photo, listCardColors(photo))} />;
}

const TABS = [
    STYLE_TAB,
    { id: 'values', title: 'Values', icon: 'content-copy', content: <PhotoColorValues /> },
    { id: 'title', title: 'Title', icon: 'format-text', content: <TitleControl /> },
    CROP_TAB,
    PHOTOS_TAB,
];

/** The controls of Palette Card. */
export default function PaletteCardControls() {
    return <ControlTabs tabs={TABS} />;
}
