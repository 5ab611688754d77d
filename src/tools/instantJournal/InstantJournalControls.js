import ControlTabs from '~/components/editor/ControlTabs';
import { CROP_TAB, PHOTOS_TAB, STYLE_TAB } from '~/components/editor/standardTabs';
import TextControl from '~/components/editor/TextControl';
import { DATE_TAB } from '~/tools/shared/prints/dateTab';

const CAPTION_CONTROL = <TextControl name="caption" placeholder="A few words to remember it by" />;

const TABS = [
    STYLE_TAB,
    { id: 'caption', title: 'Caption', icon: 'format-text', content: CAPTION_CONTROL },
    DATE_TAB,
    CROP_TAB,
    PHOTOS_TAB,
];

/** The controls of Instant Journal. */
export default function InstantJournalControls() {
    return <ControlTabs tabs={TABS} />;
}
