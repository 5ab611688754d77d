import { msg } from '@lingui/core/macro';

import ControlTabs from '~/editor/controls/ControlTabs';
import { CROP_TAB, PHOTOS_TAB, STYLE_TAB } from '~/editor/controls/standardTabs';
import TextControl from '~/editor/controls/TextControl';
import { DATE_TAB } from '~/tools/shared/prints/dateTab';

import BackdropControls from './BackdropControls';

const CAPTION_CONTROL = <TextControl name="caption" placeholder={msg`A few words to remember it by`} />;

const TABS = [
    STYLE_TAB,
    { id: 'caption', title: msg`Caption`, icon: 'format-text', content: CAPTION_CONTROL },
    DATE_TAB,
    { id: 'backdrop', title: msg`Backdrop`, icon: 'texture-box', content: <BackdropControls />, shouldFitContent: true },
    CROP_TAB,
    PHOTOS_TAB,
];

/** The controls of Instant Journal. */
export default function InstantJournalControls() {
    return <ControlTabs tabs={TABS} />;
}
