import { findLengthError } from '~/editor/controls/textLimits';

import { formatMonthName } from './calendarText';
import { listMonthIndices, listSlotPhotos } from './monthPhotos';

export const CAPTION_FIELD = { label: 'Caption', maxLength: 60 };
export const COVER_TITLE_FIELD = { label: 'Cover title', maxLength: 40 };

/** Returns the sentence for too long a cover title, or null. Without a cover the title is hidden, and blocks nothing. */
export function findCoverError({ params }) {
    return params.hasCover ? findLengthError(params.coverTitle, COVER_TITLE_FIELD) : null;
}

/** Returns the sentence for the first month that has no photo or too long a caption, or null. */
export function findMonthError({ photos, params }) {
    const slotPhotos = listSlotPhotos({ photos, params });
    for (const monthIndex of listMonthIndices(params)) {
        const photo = slotPhotos[monthIndex];
        if (!photo) {
            return `${formatMonthName(monthIndex)} has no photo. Choose one in Photos.`;
        }
        if (findLengthError(photo.caption ?? '', CAPTION_FIELD)) {
            return `The caption for ${formatMonthName(monthIndex)} is too long.`;
        }
    }
    return null;
}
