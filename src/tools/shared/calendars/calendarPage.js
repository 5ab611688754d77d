import { format } from 'date-fns/format';

import { getMonthPhotoIndex, MONTH_INDICES } from './monthPhotos';

const ANY_YEAR = 2000;

/** Formats the name of a month, by default in full. */
export function formatMonthName(monthIndex, pattern = 'MMMM') {
    return format(new Date(ANY_YEAR, monthIndex), pattern);
}

/** Returns what a page shows. A PDF has a page for each month of the year, and an image has the chosen month. */
export function getCalendarPage({ photos, params, outputFormat, pageIndex }) {
    const monthIndex = outputFormat === 'pdf' ? pageIndex : params.monthIndex;
    const photoIndex = getMonthPhotoIndex(photos, monthIndex);
    return {
        monthIndex,
        monthStart: new Date(params.year, monthIndex),
        firstWeekday: params.firstWeekday,
        photoIndex,
        photo: photos[photoIndex],
        repeatIndex: MONTH_INDICES.filter(index => getMonthPhotoIndex(photos, index) === photoIndex).indexOf(monthIndex),
    };
}
