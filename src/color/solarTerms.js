const FULL_CIRCLE_DEGREES = 360;
const TERM_SPAN_DEGREES = 15;
const FIRST_TERM_LONGITUDE_DEGREES = 315;
const DAY_MS = 24 * 60 * 60 * 1000;
// Printed calendars date a term by China Standard Time, UTC+8.
const CALENDAR_UTC_OFFSET_MS = 8 * 60 * 60 * 1000;
const YEAR_LENGTH_DAYS = 365.25;
const NEW_YEAR_LONGITUDE_DEGREES = 280;
// The Sun is never this many days away from where a constant speed would put it.
const SEARCH_MARGIN_DAYS = 7;

// Required on first use, so that the app does not build the library's tables at launch.
function loadAstronomy() {
    return require('astronomy-engine');
}

function normalizeDegrees(degrees) {
    return (degrees + FULL_CIRCLE_DEGREES) % FULL_CIRCLE_DEGREES;
}

/** Returns the Sun's ecliptic longitude, in degrees, at which the term starts. */
export function getSolarTermLongitude(termIndex) {
    return normalizeDegrees(FIRST_TERM_LONGITUDE_DEGREES + termIndex * TERM_SPAN_DEGREES);
}

/** Returns the term of a `YYYY-MM-DD` date, from 0 (Start of Spring) to 23. A term starts on its day in UTC+8. */
export function getSolarTermIndex(isoDate) {
    const endOfDay = new Date(Date.parse(isoDate) + DAY_MS - CALENDAR_UTC_OFFSET_MS);
    const longitudeDegrees = loadAstronomy().SunPosition(endOfDay).elon;
    return Math.floor(normalizeDegrees(longitudeDegrees - FIRST_TERM_LONGITUDE_DEGREES) / TERM_SPAN_DEGREES);
}

function findTermStartMs(termIndex, estimatedStartMs) {
    const searchStart = new Date(estimatedStartMs - SEARCH_MARGIN_DAYS * DAY_MS);
    const longitudeDegrees = getSolarTermLongitude(termIndex);
    return loadAstronomy()
        .SearchSunLongitude(longitudeDegrees, searchStart, 2 * SEARCH_MARGIN_DAYS)
        .date.getTime();
}

function estimateDurationMs(degrees) {
    return (degrees / FULL_CIRCLE_DEGREES) * YEAR_LENGTH_DAYS * DAY_MS;
}

function formatCalendarDate(instantMs) {
    return new Date(instantMs + CALENDAR_UTC_OFFSET_MS).toISOString().split('T')[0];
}

function findTermDatesInYear(termIndex, year) {
    const degreesSinceNewYear = normalizeDegrees(getSolarTermLongitude(termIndex) - NEW_YEAR_LONGITUDE_DEGREES);
    const startMs = findTermStartMs(termIndex, Date.UTC(year, 0, 1) + estimateDurationMs(degreesSinceNewYear));
    const nextStartMs = findTermStartMs(termIndex + 1, startMs + estimateDurationMs(TERM_SPAN_DEGREES));
    return { firstDate: formatCalendarDate(startMs), lastDate: formatCalendarDate(nextStartMs - DAY_MS) };
}

/** Returns the term's `{ firstDate, lastDate }` in the year of `isoDate`, or from the year before while that is running. */
export function getSolarTermDatesInYear(termIndex, isoDate) {
    const year = new Date(isoDate).getUTCFullYear();
    const previousDates = findTermDatesInYear(termIndex, year - 1);
    return previousDates.lastDate >= isoDate ? previousDates : findTermDatesInYear(termIndex, year);
}

/** Returns the dates of getSolarTermDatesInYear, or those of the next year once they are nearer to `isoDate`. */
export function getSolarTermDates(termIndex, isoDate) {
    const date = new Date(isoDate);
    const dates = getSolarTermDatesInYear(termIndex, isoDate);
    const nextDates = findTermDatesInYear(termIndex, date.getUTCFullYear() + 1);
    return new Date(nextDates.firstDate) - date < date - new Date(dates.lastDate) ? nextDates : dates;
}
