import { format } from 'date-fns/format';
import { getDay } from 'date-fns/getDay';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isWeekend } from 'date-fns/isWeekend';
import { setDay } from 'date-fns/setDay';

const WEEKDAY_COUNT = 7;

/**
 * Returns the seven columns of the month that begins on `monthStart`, from `firstWeekday` (0 is Sunday). A column is
 * `{ title, isWeekend, days }`, and `days` holds one day of the month per week, or null where the cell is empty.
 */
export function listWeekdayColumns(monthStart, firstWeekday) {
    const dayCount = getDaysInMonth(monthStart);
    const leadingCellCount = (getDay(monthStart) - firstWeekday + WEEKDAY_COUNT) % WEEKDAY_COUNT;
    const weekCount = Math.ceil((leadingCellCount + dayCount) / WEEKDAY_COUNT);

    return Array.from({ length: WEEKDAY_COUNT }, (_column, columnIndex) => {
        const weekdayDate = setDay(monthStart, (firstWeekday + columnIndex) % WEEKDAY_COUNT);
        const days = Array.from({ length: weekCount }, (_week, weekIndex) => {
            const day = weekIndex * WEEKDAY_COUNT + columnIndex - leadingCellCount + 1;
            return day >= 1 && day <= dayCount ? day : null;
        });
        return { title: format(weekdayDate, 'EEE'), isWeekend: isWeekend(weekdayDate), days };
    });
}
