import { getSolarTermDates } from '~/color/solarTerms';
import { formatDisplayDate } from '~/global/dates';

/** Formats the term's dates in the year of `referenceDate` , as in "5 – 19 January 2027". */
export function formatTermDates(termIndex, referenceDate) {
    const { firstDate, lastDate } = getSolarTermDates(termIndex, referenceDate);
    const differingFields = ['MMMM', 'yyyy'].filter(
        field => formatDisplayDate(firstDate, field) !== formatDisplayDate(lastDate, field),
    );
    return `${formatDisplayDate(firstDate, ['d', ...differingFields].join(' '))} – ${formatDisplayDate(lastDate, 'd MMMM yyyy')}`;
}
