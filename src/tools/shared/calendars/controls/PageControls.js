import ChoiceControl from '~/editor/controls/ChoiceControl';
import ControlHint from '~/editor/controls/ControlHint';
import ControlRow from '~/editor/controls/ControlRow';
import SwitchControl from '~/editor/controls/SwitchControl';
import { useEditor, useEditorState, useParam } from '~/editor/session/editorContext';

import CoverTitleControl from './CoverTitleControl';

const PAPER_SIZES = [
    { id: 'a4', title: 'A4' },
    { id: 'a3', title: 'A3' },
    { id: 'letter', title: 'US Letter' },
];

/** Chooses the paper and the optional parts of the calendar. */
export default function PageControls() {
    const { session } = useEditor();
    const hasCover = useParam('hasCover');
    const hasChineseDates = useEditorState(({ params }) => params.hasLunarDates || params.hasSolarTerms);

    // A new cover is shown. Without it each month is one page earlier, and the month on screen stays.
    function toggleCover(isOn) {
        session.updateParams({ hasCover: isOn });
        session.updateView({ pageIndex: isOn ? 0 : Math.max(0, session.getState().view.pageIndex - 1) });
    }

    return (
        <>
            <ChoiceControl name="paperSize" label="Paper" options={PAPER_SIZES} />
            <ControlRow>
                <SwitchControl name="hasCover" label="Cover" onChange={toggleCover} />
                <SwitchControl name="hasWeekNumbers" label="Week numbers" />
            </ControlRow>
            <ControlRow>
                <SwitchControl name="hasLunarDates" label="Lunar dates" />
                <SwitchControl name="hasSolarTerms" label="Solar terms" />
            </ControlRow>
            {hasChineseDates && <ControlHint text="Lunar dates and solar terms are China’s." />}
            {hasCover && <CoverTitleControl />}
        </>
    );
}
