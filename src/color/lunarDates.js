// Required on first use, so that the app does not build the library's tables at launch.
function loadTyme() {
    return require('tyme4ts');
}

/** Returns the `{ month, day, isLeapMonth }` of a `YYYY-MM-DD` date in the Chinese calendar. */
export function getLunarDate(isoDate) {
    const lunarDay = loadTyme()
        .SolarDay.fromYmd(...isoDate.split('-').map(Number))
        .getLunarDay();
    const lunarMonth = lunarDay.getLunarMonth();
    return { month: lunarMonth.getMonth(), day: lunarDay.getDay(), isLeapMonth: lunarMonth.isLeap() };
}

/**
 * Returns the `YYYY-MM-DD` of a lunar date in the Chinese year that starts in `year`. Day 30 of a month of 29 days is its
 * last day, and a leap month that the year lacks is the ordinary month of that number.
 */
export function convertLunarToIsoDate({ month, day, isLeapMonth }, year) {
    const { LunarDay, LunarMonth, LunarYear } = loadTyme();
    // The library writes a leap month as a negative number.
    const signedMonth = isLeapMonth && LunarYear.fromYear(year).getLeapMonth() === month ? -month : month;
    const dayCount = LunarMonth.fromYm(year, signedMonth).getDayCount();
    const solarDay = LunarDay.fromYmd(year, signedMonth, Math.min(day, dayCount)).getSolarDay();
    return new Date(Date.UTC(solarDay.getYear(), solarDay.getMonth() - 1, solarDay.getDay())).toISOString().split('T')[0];
}
