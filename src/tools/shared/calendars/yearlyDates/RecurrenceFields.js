import SegmentedControl from '~/components/controls/SegmentedControl';
import ControlHint from '~/editor/controls/ControlHint';
import { formatDisplayDate } from '~/global/dates';

import { formatMonthName } from '../calendarText';
import ChipScroller from '../controls/ChipScroller';
import { MONTH_INDICES } from '../monthPhotos';
import { createRecurrence, findNextOccurrence, getMaxDay } from './occurrences';

const CALENDAR_SYSTEMS = [
    { id: 'solar', title: 'Same date' },
    { id: 'lunar', title: 'Same lunar date' },
];

/** Chooses when a yearly date falls. A change of calendar system keeps its day in the calendar from `startDate`. */
export default function RecurrenceFields({ recurrence, startDate, onChange }) {
    const isLunar = recurrence.calendarSystem === 'lunar';
    const isoDate = findNextOccurrence(recurrence, startDate);

    function changeCalendarSystem(calendarSystem) {
        if (calendarSystem !== recurrence.calendarSystem) {
            onChange(createRecurrence(isoDate, calendarSystem));
        }
    }

    function changeMonth(month) {
        const day = Math.min(recurrence.day, getMaxDay({ ...recurrence, month }));
        onChange({ ...recurrence, month, day, isLeapMonth: false });
    }

    return (
        <>
            <SegmentedControl
                label="Every year on"
                options={CALENDAR_SYSTEMS}
                selectedId={recurrence.calendarSystem}
                onSelect={changeCalendarSystem}
            />
            <ChipScroller
                label={isLunar ? 'Lunar month' : 'Month'}
                titles={MONTH_INDICES.map(index => (isLunar ? String(index + 1) : formatMonthName(index, 'LLL')))}
                selectedIndex={recurrence.month - 1}
                onSelect={index => changeMonth(index + 1)}
            />
            <ChipScroller
                label="Day"
                titles={Array.from({ length: getMaxDay(recurrence) }, (_, index) => String(index + 1))}
                selectedIndex={recurrence.day - 1}
                onSelect={index => onChange({ ...recurrence, day: index + 1 })}
            />
            <ControlHint text={`Repeats every year, from ${formatDisplayDate(isoDate, 'EEE d MMMM yyyy')}.`} />
            {recurrence.isLeapMonth && (
                <ControlHint text="This is a leap month. A year without it uses the ordinary month." />
            )}
        </>
    );
}
