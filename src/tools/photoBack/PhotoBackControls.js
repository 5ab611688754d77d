import ControlTabs from '~/components/editor/ControlTabs';
import { PHOTOS_TAB, STYLE_TAB } from '~/components/editor/standardTabs';
import TextControl from '~/components/editor/TextControl';
import { DATE_TAB } from '~/tools/shared/prints/dateTab';

import LayoutControls from './LayoutControls';

const NOTES_CONTROL = <TextControl name="notes" placeholder="Who, where and what happened" multiline />;

const TABS = [
    STYLE_TAB,
    { id: 'notes', title: 'Notes', icon: 'format-text', content: NOTES_CONTROL },
    DATE_TAB,
    { id: 'layout', title: 'Layout', icon: 'view-agenda-outline', content: <LayoutControls /> },
    PHOTOS_TAB,
];

/** The controls of Photo Backs. */
export default function PhotoBackControls() {
    return <ControlTabs tabs={TABS} />;
}
