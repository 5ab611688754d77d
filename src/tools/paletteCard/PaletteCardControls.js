import ControlTabs from '~/editor/controls/ControlTabs';
import { CROP_TAB, PHOTOS_TAB, STYLE_TAB } from '~/editor/controls/standardTabs';
import TextControl from '~/editor/controls/TextControl';
import ColorValues from '~/tools/shared/colorCards/ColorValues';

import { suggestTitle } from './cardContent';
import SwatchPicker from './SwatchPicker';
import { useCardColors, useHeldPalette } from './useCardColors';

function PhotoColorValues() {
    return <ColorValues namedColors={useCardColors()} />;
}

function TitleControl() {
    return <TextControl name="title" placeholder={suggestTitle(useCardColors())} />;
}

const TABS = [
    STYLE_TAB,
    { id: 'pick', title: 'Pick', icon: 'eyedropper', content: <SwatchPicker /> },
    { id: 'values', title: 'Values', icon: 'content-copy', content: <PhotoColorValues /> },
    { id: 'title', title: 'Title', icon: 'format-text', content: <TitleControl /> },
    CROP_TAB,
    PHOTOS_TAB,
];

/** The controls of Palette Card. */
export default function PaletteCardControls() {
    useHeldPalette();

    return <ControlTabs tabs={TABS} />;
}
