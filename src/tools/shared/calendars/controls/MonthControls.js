import ChoiceControl from '~/editor/controls/ChoiceControl';
import StepperControl from '~/editor/controls/StepperControl';
import { useEditor, useParam } from '~/editor/session/editorContext';

import { getStartDate } from '../calendarPage';
import { formatMonthName, formatMonthRange } from '../calendarText';
import { MONTH_INDICES } from '../monthPhotos';
import ChipScroller from './ChipScroller';

const YEAR_RANGE = { min: 1900, max: 2200 };
const FIRST_WEEKDAYS = [
    { id: 1, title: 'Mon' },
    { id: 0, title: 'Sun' },
    { id: 6, title: 'Sat' },
];

/** Chooses the calendar's twelve months and its first weekday. */
export default function MonthControls() {
    const { session } = useEditor();
    const startMonthIndex = useParam('startMonthIndex');

    return (
        <>
            <ChipScroller
                label="First month"
                titles={MONTH_INDICES.map(monthIndex => formatMonthName(monthIndex, 'LLL'))}
                selectedIndex={startMonthIndex}
                onSelect={monthIndex => session.updateParams({ startMonthIndex: monthIndex })}
            />
            <StepperControl
                name="year"
                label="Year"
                formatValue={year => formatMonthRange(getStartDate({ year, startMonthIndex }))}
                {...YEAR_RANGE}
            />
            <ChoiceControl name="firstWeekday" label="Week starts" options={FIRST_WEEKDAYS} />
        </>
    );
}
