import { lruMemoize } from '@reduxjs/toolkit';
import { monthsInYear } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { getLunarDate } from '~/color/lunarDates';
import { getSolarTermIndex } from '~/color/solarTerms';
import { formatIsoDate } from '~/global/dates';

import { formatLunarDay, getSolarTermName } from './calendarText';
import { listOccurrences } from './yearlyDates/occurrences';

function findStartingTermName(isoDate, previousIsoDate) {
    const termIndex = getSolarTermIndex(isoDate);
    return termIndex === getSolarTermIndex(previousIsoDate) ? null : getSolarTermName(termIndex);
}

function createMonthDays(year, monthIndex, yearlyDates, hasLunarDates, hasSolarTerms) {
    const formatDay = day => formatIsoDate(new Date(year, monthIndex, day));
    const occurrences = yearlyDates.map(yearlyDate => ({ ...yearlyDate, isoDates: listOccurrences(yearlyDate, year) }));

    return Array.from({ length: getDaysInMonth(new Date(year, monthIndex)) }, (_, dayIndex) => {
        const isoDate = formatDay(dayIndex + 1);
        return {
            isoDate,
            lunarLabel: hasLunarDates ? formatLunarDay(getLunarDate(isoDate)) : null,
            termName: hasSolarTerms ? findStartingTermName(isoDate, formatDay(dayIndex)) : null,
            dateTitles: occurrences.filter(({ isoDates }) => isoDates.includes(isoDate)).map(({ title }) => title),
        };
    });
}

// Memoised, because each frame of a drag asks for its page several times.
const getMonthDays = lruMemoize(createMonthDays, { maxSize: monthsInYear });

/** Returns `{ isoDate, lunarLabel, termName, dateTitles }` for each day of a month. What `params` leaves out is null. */
export function listMonthDays(monthStart, { yearlyDates, hasLunarDates, hasSolarTerms }) {
    return getMonthDays(monthStart.getFullYear(), monthStart.getMonth(), yearlyDates, hasLunarDates, hasSolarTerms);
}
