import { msg, t } from '@lingui/core/macro';

import { findLengthError } from '~/editor/controls/textLimits';
import { getAppLocale } from '~/global/locale';

import { getCalendarPage, listPageSlotIndices } from './calendarPage';
import { formatMonthName } from './calendarText';
import { listMonthIndices, listSlotPhotos } from './monthPhotos';

export const CAPTION_FIELD = { label: msg`Caption`, maxLength: 60 };
export const COVER_TITLE_FIELD = { label: msg`Cover title`, maxLength: 40 };

/** Returns the error message for too long a cover title, or null. Without a cover the title is not validated. */
export function findCoverError({ params }) {
    return params.hasCover ? findLengthError(params.coverTitle, COVER_TITLE_FIELD) : null;
}

/** Returns the error message for the first month that has no photo or too long a caption, or null. */
export function findMonthError({ photos, params }) {
    const slotPhotos = listSlotPhotos({ photos, params });
    for (const monthIndex of listMonthIndices(params)) {
        const photo = slotPhotos[monthIndex];
        const month = formatMonthName(getAppLocale(), monthIndex);
        if (!photo) {
            return t`${month} has no photo. Choose one in Photos.`;
        }
        if (findLengthError(photo.caption ?? '', CAPTION_FIELD)) {
            return t`The caption for ${month} is too long.`;
        }
    }
    return null;
}

/** Returns the error message for the first month whose yearly dates `style` cannot print legibly, or null. */
export function findLegibilityError({ photos, params }, style) {
    const crowdedPage = listPageSlotIndices(params)
        .map((_, pageIndex) => getCalendarPage({ photos, params, pageIndex }))
        .find(page => !style.isLegible(page));
    if (!crowdedPage) {
        return null;
    }
    const month = formatMonthName(getAppLocale(), crowdedPage.slotIndex);
    return t`${month} has too many dates to print clearly. Shorten or untick some in Dates.`;
}
