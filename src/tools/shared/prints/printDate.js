import { formatIsoDate } from '~/global/dates';

/** `date` is null until the user chooses one, so that it follows a replaced photo. */
export const DEFAULT_DATE_PARAMS = { date: null, isDateShown: true };

/** Returns the chosen date, or else the day on which the photo was taken, or else today. */
export function selectPrintDate({ photos, params }) {
    return params.date ?? photos[0].capturedOn ?? formatIsoDate(new Date());
}

/** The `deriveParams` of a tool that prints a date. */
export function deriveDateParams(document) {
    return { date: selectPrintDate(document) };
}

/** Returns the date to print, or null when the user has hidden it. */
export function getShownDate({ date, isDateShown }) {
    return isDateShown ? date : null;
}
