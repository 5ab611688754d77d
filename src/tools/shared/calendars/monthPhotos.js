import { monthsInYear } from 'date-fns/constants';

export const MONTH_INDICES = Array.from({ length: monthsInYear }, (_, monthIndex) => monthIndex);

/** Returns the index of a month's photo. Until the user assigns `monthIndices`, the photos repeat in their order. */
export function getMonthPhotoIndex(photos, monthIndex) {
    const assignedIndex = photos.findIndex(photo => photo.monthIndices?.includes(monthIndex));
    return assignedIndex === -1 ? monthIndex % photos.length : assignedIndex;
}

/** Returns the photo of a month. */
export function getMonthPhoto(photos, monthIndex) {
    return photos[getMonthPhotoIndex(photos, monthIndex)];
}

/** Gives the months in `photosByMonthIndex` those photos. Other months keep theirs, and a photo with no month is dropped. */
export function assignMonthPhotos(photos, photosByMonthIndex) {
    const monthPhotos = MONTH_INDICES.map(monthIndex => photosByMonthIndex[monthIndex] ?? getMonthPhoto(photos, monthIndex));
    return [...new Set(monthPhotos)].map(photo => ({
        ...photo,
        monthIndices: MONTH_INDICES.filter(monthIndex => monthPhotos[monthIndex] === photo),
    }));
}
