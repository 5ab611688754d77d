import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import SegmentedControl from '~/components/controls/SegmentedControl';
import ControlHint from '~/editor/controls/ControlHint';
import { DATE_FORMATS, formatDisplayDate } from '~/global/dates';
import { getAppLocale } from '~/global/locale';

import { formatMonthName } from '../calendarText';
import ChipScroller from '../controls/ChipScroller';
import { MONTH_INDICES } from '../monthPhotos';
import { createRecurrence, findNextOccurrence, getMaxDay } from './occurrences';

const CALENDAR_SYSTEMS = [
    { id: 'solar', title: msg`Same date` },
    { id: 'lunar', title: msg`Same lunar date` },
];

/** Chooses when a yearly date falls. A change of calendar system keeps its day in the calendar from `startDate`. */
export default function RecurrenceFields({ recurrence, startDate, onChange }) {
    const { t } = useLingui();
    const isLunar = recurrence.calendarSystem === 'lunar';
    const isoDate = findNextOccurrence(recurrence, startDate);
    const date = formatDisplayDate(isoDate, DATE_FORMATS.mediumWithWeekday);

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
                label={t`Every year on`}
                options={CALENDAR_SYSTEMS}
                selectedId={recurrence.calendarSystem}
                onSelect={changeCalendarSystem}
            />
            <ChipScroller
                label={isLunar ? t`Lunar month` : t`Month`}
                titles={MONTH_INDICES.map(index =>
                    isLunar ? String(index + 1) : formatMonthName(getAppLocale(), index, 'LLL'),
                )}
                selectedIndex={recurrence.month - 1}
                onSelect={index => changeMonth(index + 1)}
            />
            <ChipScroller
                label={t`Day`}
                titles={Array.from({ length: getMaxDay(recurrence) }, (_, index) => String(index + 1))}
                selectedIndex={recurrence.day - 1}
                onSelect={index => onChange({ ...recurrence, day: index + 1 })}
            />
            <ControlHint text={t`Repeats every year, from ${date}.`} />
            {recurrence.isLeapMonth && (
                <ControlHint text={t`This is a leap month. A year without it uses the ordinary month.`} />
            )}
        </>
    );
}
