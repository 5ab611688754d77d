const MONTH_KEY_LENGTH = 'yyyy-MM'.length;
// Sorts after every YYYY-MM-DD date.
const UNDATED_KEY = 'undated';

function getDateKey(photo) {
    return photo.capturedOn ?? UNDATED_KEY;
}

/** Returns the indices of `photos` from the earliest to the latest, followed by those without a date. */
export function sortPhotoIndices(photos) {
    const dateKeys = photos.map(getDateKey);
    return [...new Set(dateKeys)].sort().flatMap(dateKey => [...photos.keys()].filter(index => dateKeys[index] === dateKey));
}

/**
 * Groups photos into `[{ isoMonth, photoIndices, coverIndex }]` in date order. The photos without a date come last, with
 * `isoMonth` null. A month's cover is whichever of its photos is first in `photos`.
 */
export function listArchiveMonths(photos) {
    const photoIndicesByMonth = new Map();
    for (const photoIndex of sortPhotoIndices(photos)) {
        const isoMonth = photos[photoIndex].capturedOn?.slice(0, MONTH_KEY_LENGTH) ?? null;
        photoIndicesByMonth.set(isoMonth, [...(photoIndicesByMonth.get(isoMonth) ?? []), photoIndex]);
    }
    return [...photoIndicesByMonth].map(([isoMonth, photoIndices]) => ({
        isoMonth,
        photoIndices,
        coverIndex: Math.min(...photoIndices),
    }));
}

/** Returns the index of the page that shows the photo at `photoIndex`. */
export function findPageIndex(photos, photoIndex) {
    return listArchiveMonths(photos).findIndex(month => month.photoIndices.includes(photoIndex));
}
