import { msg } from '@lingui/core/macro';

import ControlTabs from '~/editor/controls/ControlTabs';
import { CROP_TAB, PHOTOS_TAB, STYLE_TAB } from '~/editor/controls/standardTabs';
import TextControl from '~/editor/controls/TextControl';
import { DATE_TAB } from '~/tools/shared/prints/dateTab';

import LayoutControls from './LayoutControls';

const NOTES_CONTROL = <TextControl name="notes" placeholder={msg`Who, where and what happened`} multiline />;

const TABS = [
    STYLE_TAB,
    { id: 'notes', title: msg`Notes`, icon: 'format-text', content: NOTES_CONTROL },
    DATE_TAB,
    { id: 'layout', title: msg`Layout`, icon: 'view-agenda-outline', content: <LayoutControls /> },
    CROP_TAB,
    PHOTOS_TAB,
];

/** The controls of Photo Backs. */
export default function PhotoBackControls() {
    return <ControlTabs tabs={TABS} />;
}
