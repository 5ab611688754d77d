import { addWeeks } from 'date-fns/addWeeks';
import { getDay } from 'date-fns/getDay';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISOWeek } from 'date-fns/getISOWeek';
import { isWeekend } from 'date-fns/isWeekend';
import { setDay } from 'date-fns/setDay';

import { formatWeekday } from './calendarText';

const WEEKDAY_COUNT = 7;
const THURSDAY = 4;

function countLeadingCells(monthStart, firstWeekday) {
    return (getDay(monthStart) - firstWeekday + WEEKDAY_COUNT) % WEEKDAY_COUNT;
}

/** Returns the number of rows in a month's grid. */
export function countWeeks(monthStart, firstWeekday) {
    return Math.ceil((countLeadingCells(monthStart, firstWeekday) + getDaysInMonth(monthStart)) / WEEKDAY_COUNT);
}

/**
 * Returns the seven columns of the month that begins on `monthStart`, from `firstWeekday` (0 is Sunday). A column is
 * `{ title, narrowTitle, isWeekend, days }`, and `days` holds one day of the month per week, or null for an empty cell.
 */
export function listWeekdayColumns(monthStart, firstWeekday, locale) {
    const dayCount = getDaysInMonth(monthStart);
    const leadingCellCount = countLeadingCells(monthStart, firstWeekday);
    const weekCount = countWeeks(monthStart, firstWeekday);

    return Array.from({ length: WEEKDAY_COUNT }, (_column, columnIndex) => {
        const weekdayDate = setDay(monthStart, (firstWeekday + columnIndex) % WEEKDAY_COUNT);
        const days = Array.from({ length: weekCount }, (_week, weekIndex) => {
            const day = weekIndex * WEEKDAY_COUNT + columnIndex - leadingCellCount + 1;
            return day >= 1 && day <= dayCount ? day : null;
        });
        return { ...formatWeekday(locale, weekdayDate), isWeekend: isWeekend(weekdayDate), days };
    });
}

/** Returns the ISO 8601 week number of each row. A row that starts on a weekend has the number of its Monday to Friday. */
export function listWeekNumbers(monthStart, firstWeekday) {
    const firstThursday = setDay(monthStart, THURSDAY, { weekStartsOn: firstWeekday });
    return Array.from({ length: countWeeks(monthStart, firstWeekday) }, (_, weekIndex) =>
        getISOWeek(addWeeks(firstThursday, weekIndex)),
    );
}

/** Returns each of a page's `days` with the `rect` of its cell, in a grid that fills `cellsRect`. */
export function listDayCells({ monthStart, firstWeekday, days }, cellsRect) {
    const leadingCellCount = countLeadingCells(monthStart, firstWeekday);
    const width = cellsRect.width / WEEKDAY_COUNT;
    const height = cellsRect.height / countWeeks(monthStart, firstWeekday);

    return days.map((day, dayIndex) => {
        const cellIndex = leadingCellCount + dayIndex;
        const x = cellsRect.x + (cellIndex % WEEKDAY_COUNT) * width;
        const y = cellsRect.y + Math.floor(cellIndex / WEEKDAY_COUNT) * height;
        return { ...day, rect: { x, y, width, height } };
    });
}
