import { getSolarTermDates, getSolarTermDatesInYear, getSolarTermLongitude } from '~/color/solarTerms';
import { formatTermCaption } from '~/tools/shared/calendars/calendarText';

/** Returns the line above a term's name. A stored card that `hasLegacyCaption` keeps the line that it was exported with. */
export function getTermCaption({ termIndex, referenceDate, hasLegacyCaption }) {
    const getDates = hasLegacyCaption ? getSolarTermDatesInYear : getSolarTermDates;
    return formatTermCaption({
        dates: getDates(termIndex, referenceDate),
        longitudeDegrees: getSolarTermLongitude(termIndex),
        isCountryNamed: !hasLegacyCaption,
    });
}
