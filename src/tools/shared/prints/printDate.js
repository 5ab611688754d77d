import { formatIsoDate } from '~/global/dates';

/** Returns the defaults of a tool that prints a date: the day on which the photo was taken, or else today. */
export function createDateParams([photo]) {
    return { date: photo.capturedOn ?? formatIsoDate(new Date()), isDateShown: true };
}

/** Returns the date to print, or null when the user has hidden it. */
export function getShownDate({ date, isDateShown }) {
    return isDateShown ? date : null;
}
