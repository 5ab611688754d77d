import { monthsInYear } from 'date-fns/constants';

import ChoiceControl from '~/editor/controls/ChoiceControl';
import ControlHint from '~/editor/controls/ControlHint';
import ControlRow from '~/editor/controls/ControlRow';
import ControlTabs from '~/editor/controls/ControlTabs';
import { CROP_TAB, PHOTOS_TAB, STYLE_TAB } from '~/editor/controls/standardTabs';
import StepperControl from '~/editor/controls/StepperControl';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { useViewOverride } from '~/editor/session/useViewOverride';

import { formatMonthName } from './calendarPage';
import MonthPhotoControls from './MonthPhotoControls';
import { getMonthPhotoIndex } from './monthPhotos';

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

// The value counts months from the year 0, so a step from December leads to January of the next year.
function MonthStepper() {
    const { session } = useEditor();

    return (
        <StepperControl
            label="Month"
            min={YEAR_RANGE.min * monthsInYear}
            max={(YEAR_RANGE.max + 1) * monthsInYear - 1}
            formatValue={monthCount => formatMonthName(monthCount % monthsInYear, 'MMM')}
            selectValue={({ params }) => params.year * monthsInYear + params.monthIndex}
            onChange={monthCount =>
                session.updateParams({ year: Math.floor(monthCount / monthsInYear), monthIndex: monthCount % monthsInYear })
            }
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
        <ControlHint text="A month exports as a picture, a year as a PDF." />
    </>
);

const TABS = [
    { id: 'month', title: 'Month', icon: 'calendar-month-outline', content: DATE_CONTROLS },
    { ...PHOTOS_TAB, title: 'Photos', content: <MonthPhotoControls /> },
    CROP_TAB,
    STYLE_TAB,
    { id: 'paper', title: 'Paper', icon: 'printer-outline', content: PAPER_CONTROLS },
];

/** The controls of Photo Calendar and Glass Calendar. */
export default function CalendarControls() {
    const photoIndex = useEditorState(({ photos, params }) => getMonthPhotoIndex(photos, params.monthIndex));

    // "Hold to compare" shows the selected photo.
    useViewOverride('selectedPhotoIndex', photoIndex);

    return <ControlTabs tabs={TABS} />;
}
