import { msg } from '@lingui/core/macro';

import ControlTabs from '~/editor/controls/ControlTabs';
import { CROP_TAB, PHOTOS_TAB, STYLE_TAB } from '~/editor/controls/standardTabs';
import TextControl from '~/editor/controls/TextControl';
import { useParam } from '~/editor/session/editorContext';
import ColorValues from '~/tools/shared/colorCards/ColorValues';

import { suggestTitle } from './cardContent';
import SwatchPicker from './SwatchPicker';
import { useCardColors, useFrozenPalette } from './useCardColors';

function PhotoColorValues() {
    return <ColorValues namedColors={useCardColors()} />;
}

function TitleControl() {
    return <TextControl name="title" placeholder={suggestTitle(useCardColors(), useParam('locale'))} />;
}

const TABS = [
    STYLE_TAB,
    { id: 'pick', title: msg`Pick`, icon: 'eyedropper', content: <SwatchPicker /> },
    { id: 'values', title: msg`Values`, icon: 'content-copy', content: <PhotoColorValues /> },
    { id: 'title', title: msg`Title`, icon: 'format-text', content: <TitleControl /> },
    CROP_TAB,
    PHOTOS_TAB,
];

/** The controls of Palette Card. */
export default function PaletteCardControls() {
    useFrozenPalette();

    return <ControlTabs tabs={TABS} />;
}
