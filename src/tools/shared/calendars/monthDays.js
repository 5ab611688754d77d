import { lruMemoize } from '@reduxjs/toolkit';
import { monthsInYear } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { getLunarDate } from '~/color/lunarDates';
import { SOLAR_TERMS } from '~/color/solarTermPalettes';
import { getSolarTermIndex } from '~/color/solarTerms';
import { formatIsoDate } from '~/global/dates';
import { getI18n } from '~/global/locale';

import { describeLunarDay } from './calendarText';
import { listOccurrences } from './yearlyDates/occurrences';

function findStartingTermName(isoDate, previousIsoDate, i18n) {
    const termIndex = getSolarTermIndex(isoDate);
    return termIndex === getSolarTermIndex(previousIsoDate) ? null : i18n._(SOLAR_TERMS[termIndex].name);
}

function createMonthDays(year, monthIndex, yearlyDates, hasLunarDates, hasSolarTerms, locale) {
    const i18n = getI18n(locale);
    const formatDay = day => formatIsoDate(new Date(year, monthIndex, day));
    const occurrences = yearlyDates.map(yearlyDate => ({ ...yearlyDate, isoDates: listOccurrences(yearlyDate, year) }));

    return Array.from({ length: getDaysInMonth(new Date(year, monthIndex)) }, (_, dayIndex) => {
        const isoDate = formatDay(dayIndex + 1);
        return {
            isoDate,
            lunarLabel: hasLunarDates ? i18n._(describeLunarDay(getLunarDate(isoDate))) : null,
            termName: hasSolarTerms ? findStartingTermName(isoDate, formatDay(dayIndex), i18n) : null,
            dateTitles: occurrences.filter(({ isoDates }) => isoDates.includes(isoDate)).map(({ title }) => title),
        };
    });
}

// Memoised, because each frame of a drag asks for its page several times.
const getMonthDays = lruMemoize(createMonthDays, { maxSize: monthsInYear });

/** Returns `{ isoDate, lunarLabel, termName, dateTitles }` for each day of a month. What `params` leaves out is null. */
export function listMonthDays(monthStart, { yearlyDates, hasLunarDates, hasSolarTerms, locale }) {
    return getMonthDays(monthStart.getFullYear(), monthStart.getMonth(), yearlyDates, hasLunarDates, hasSolarTerms, locale);
}
