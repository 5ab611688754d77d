import { formatMonthName } from '../calendarText';

/** Describes when a yearly date falls, as in "14 March" or "Lunar month 8, day 15". */
export function describeRecurrence({ calendarSystem, month, day, isLeapMonth }) {
    if (calendarSystem === 'solar') {
        return `${day} ${formatMonthName(month - 1)}`;
    }
    return isLeapMonth ? `Lunar leap month ${month}, day ${day}` : `Lunar month ${month}, day ${day}`;
}
