import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import ControlTabs from '~/editor/controls/ControlTabs';
import { CROP_TAB, PHOTOS_TAB, STYLE_TAB } from '~/editor/controls/standardTabs';
import StylePicker from '~/editor/controls/StylePicker';
import TextControl from '~/editor/controls/TextControl';
import { useParam } from '~/editor/session/editorContext';

import CardControls from './CardControls';
import StampControls from './StampControls';

const FRONT_ONLY_PARAMS = { isBackShown: false };
const ADDRESS_CONTROL = (
    <TextControl name="address" placeholder={msg`Name, street and town`} autoCapitalize="words" multiline />
);

function WordControls() {
    const { t } = useLingui();
    const isBackShown = useParam('isBackShown');

    return (
        <>
            <TextControl name="caption" placeholder={t`A place or a title for the front`} autoCapitalize="words" />
            {isBackShown && <TextControl name="message" placeholder={t`Wish you were here`} multiline />}
        </>
    );
}

const TABS = [
    { ...STYLE_TAB, content: <StylePicker thumbnailParams={FRONT_ONLY_PARAMS} thumbnailFit="contain" /> },
    { id: 'card', title: msg`Card`, icon: 'card-outline', content: <CardControls />, shouldFitContent: true },
    { id: 'words', title: msg`Words`, icon: 'format-text', content: <WordControls />, isTall: true },
    { id: 'address', title: msg`Address`, icon: 'map-marker-outline', content: ADDRESS_CONTROL },
    { id: 'stamp', title: msg`Stamp`, icon: 'postage-stamp', content: <StampControls /> },
    CROP_TAB,
    PHOTOS_TAB,
];
const FRONT_TABS = TABS.filter(({ id }) => id !== 'address' && id !== 'stamp');

/** The controls of Postcard. */
export default function PostcardControls() {
    const isBackShown = useParam('isBackShown');

    return <ControlTabs tabs={isBackShown ? TABS : FRONT_TABS} />;
}
