import ControlTabs from '~/editor/controls/ControlTabs';
import { CROP_TAB, PHOTOS_TAB, STYLE_TAB } from '~/editor/controls/standardTabs';
import StylePicker from '~/editor/controls/StylePicker';
import TextControl from '~/editor/controls/TextControl';

import CardControls from './CardControls';
import StampControls from './StampControls';

const FRONT_ONLY_PARAMS = { isBackShown: false };
const TEXT_CONTROLS = (
    <>
        <TextControl name="caption" placeholder="A place or a title for the front" autoCapitalize="words" />
        <TextControl name="message" placeholder="Wish you were here" multiline />
    </>
);
const ADDRESS_CONTROL = <TextControl name="address" placeholder="Name, street and town" autoCapitalize="words" multiline />;

const TABS = [
    { ...STYLE_TAB, content: <StylePicker thumbnailParams={FRONT_ONLY_PARAMS} thumbnailFit="contain" /> },
    { id: 'card', title: 'Card', icon: 'card-outline', content: <CardControls />, shouldFitContent: true },
    { id: 'words', title: 'Words', icon: 'format-text', content: TEXT_CONTROLS, isTall: true },
    { id: 'address', title: 'Address', icon: 'map-marker-outline', content: ADDRESS_CONTROL },
    { id: 'stamp', title: 'Stamp', icon: 'postage-stamp', content: <StampControls /> },
    CROP_TAB,
    PHOTOS_TAB,
];

/** The controls of Postcard. */
export default function PostcardControls() {
    return <ControlTabs tabs={TABS} />;
}
