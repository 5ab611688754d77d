import { t } from '@lingui/core/macro';

import { DATE_FORMATS, formatDisplayDate } from '~/global/dates';

import { listMonthDays } from './monthDays';
import { COVER_SLOT_INDEX, listMonthIndices, listSlotPhotoIndices } from './monthPhotos';
import { GAP_PHOTO } from './photoGap';

/** Returns the first day of the calendar. */
export function getStartDate({ year, startMonthIndex }) {
    return new Date(year, startMonthIndex);
}

/** Returns the slot index of each page. */
export function listPageSlotIndices(params) {
    return [...(params.hasCover ? [COVER_SLOT_INDEX] : []), ...listMonthIndices(params)];
}

/** Returns what the page at `pageIndex` shows. The cover has the first month's `monthStart`, and no `days`. */
export function getCalendarPage({ photos, params, pageIndex = 0 }) {
    const { year, startMonthIndex, firstWeekday, hasWeekNumbers, hasLunarDates, locale } = params;
    const slotIndices = listPageSlotIndices(params);
    const slotIndex = slotIndices[Math.min(pageIndex, slotIndices.length - 1)];
    const isCover = slotIndex === COVER_SLOT_INDEX;
    const monthIndex = isCover ? startMonthIndex : slotIndex;
    const monthStart = new Date(monthIndex < startMonthIndex ? year + 1 : year, monthIndex);
    const photoIndices = listSlotPhotoIndices({ photos, params });
    const photoIndex = photoIndices[slotIndex];
    const photo = photos[photoIndex] ?? GAP_PHOTO;
    const photoMonthIndices = listMonthIndices(params).filter(index => photoIndices[index] === photoIndex);

    return {
        slotIndex,
        isCover,
        monthStart,
        firstWeekday,
        hasWeekNumbers,
        hasLunarDates,
        locale,
        days: isCover ? [] : listMonthDays(monthStart, params),
        photoIndex,
        photo,
        repeatIndex: isCover ? 0 : photoMonthIndices.indexOf(monthIndex),
        caption: photo.caption?.trim() ?? '',
        coverTitle: params.coverTitle.trim(),
    };
}

/** Returns the page on screen in an editor session. */
export function selectShownPage({ photos, params, view }) {
    return getCalendarPage({ photos, params, pageIndex: view.pageIndex });
}

/** Returns the user's name for a page. */
export function formatPageTitle({ isCover, monthStart }) {
    return isCover ? t({ message: 'Cover', context: 'first page' }) : formatDisplayDate(monthStart, DATE_FORMATS.monthYear);
}
