import ChoiceControl from '~/components/editor/ChoiceControl';
import ControlHint from '~/components/editor/ControlHint';
import ControlRow from '~/components/editor/ControlRow';
import ControlTabs from '~/components/editor/ControlTabs';
import { useEditorState } from '~/components/editor/editorContext';
import { CROP_TAB, PHOTOS_TAB, STYLE_TAB } from '~/components/editor/standardTabs';
import StepperControl from '~/components/editor/StepperControl';
import { useViewOverride } from '~/components/editor/useViewOverride';

import { formatMonthName } from './calendarPage';
import MonthPhotoControls from './MonthPhotoControls';
import { getMonthPhotoIndex, MONTH_INDICES } from './monthPhotos';
import { useShownMonth } from './useShownMonth';

const YEAR_RANGE = { min: 1900, max: 2200 };
const FIRST_WEEKDAYS = [
    { id: 1, title: 'Mon' },
    { id: 0, title: 'Sun' },
    { id: 6, title: 'Sat' },
];
const PAPER_SIZES = [
    { id: 'a4', title: 'A4' },
    { id: 'letter', title: 'US Letter' },
];

function MonthStepper() {
    const { monthIndex, showMonth } = useShownMonth();

    return (
        <StepperControl
            label="Month"
            min={0}
            max={MONTH_INDICES.at(-1)}
            formatValue={index => formatMonthName(index, 'MMM')}
            selectValue={() => monthIndex}
            onChange={showMonth}
        />
    );
}

const DATE_CONTROLS = (
    <>
        <ControlRow>
            <MonthStepper />
            <StepperControl name="year" label="Year" {...YEAR_RANGE} />
        </ControlRow>
        <ChoiceControl name="firstWeekday" label="Week starts" options={FIRST_WEEKDAYS} />
    </>
);

const PAPER_CONTROLS = (
    <>
        <ChoiceControl name="paperSize" label="Paper" options={PAPER_SIZES} />
        <ControlHint text="Export this month as a picture, or the whole year as a PDF to print." />
    </>
);

const TABS = [
    { id: 'month', title: 'Month', icon: 'calendar-month-outline', content: DATE_CONTROLS },
    { ...PHOTOS_TAB, title: 'Photos', content: <MonthPhotoControls /> },
    CROP_TAB,
    STYLE_TAB,
    { id: 'paper', title: 'Paper', icon: 'printer-outline', content: PAPER_CONTROLS },
];

export default function CalendarControls() {
    const { monthIndex } = useShownMonth();
    const photoIndex = useEditorState(state => getMonthPhotoIndex(state.photos, monthIndex));

    // "Hold to compare" shows the selected photo.
    useViewOverride('selectedPhotoIndex', photoIndex);

    return <ControlTabs tabs={TABS} />;
}
