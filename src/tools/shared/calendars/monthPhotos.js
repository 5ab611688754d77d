import { monthsInYear } from 'date-fns/constants';
import { getMonth } from 'date-fns/getMonth';
import { parseISO } from 'date-fns/parseISO';

import { findMaximum } from '~/color/findMaximum';

/*
 * A slot holds one photo: slots 0 to 11 are January to December, and the last is the cover. A slot whose photo could not be
 * read is a gap, with the photo index GAP_INDEX.
 */

export const MONTH_INDICES = Array.from({ length: monthsInYear }, (_, monthIndex) => monthIndex);
export const COVER_SLOT_INDEX = monthsInYear;
export const GAP_INDEX = -1;

/** Returns the twelve month indices in the order of the calendar's pages. */
export function listMonthIndices({ startMonthIndex }) {
    return MONTH_INDICES.map(offset => (startMonthIndex + offset) % monthsInYear);
}

/** Returns whether the user has moved or replaced a photo. From then on, each photo lists its `monthIndices`. */
function hasAssignedMonths(photos) {
    return photos.some(photo => photo.monthIndices);
}

/** Adds to each picked photo the `failedIndices` of its selection, at which the calendar leaves gaps. */
export function addFailedIndices({ photos, failedIndices }) {
    return failedIndices.length > 0 ? photos.map(photo => ({ ...photo, failedIndices })) : photos;
}

// Returns the photo index of each picked file, in the order of the selection.
function listPickedIndices(photos) {
    const photoIndices = [...photos.keys()];
    photos[0].failedIndices?.forEach(failedIndex => photoIndices.splice(failedIndex, 0, GAP_INDEX));
    return photoIndices;
}

// Prefers a photo that neither adjacent month shows, and then the least used.
function selectRepeatedIndex(photos, photoIndices, adjacentIndices) {
    const countUses = photoIndex => photoIndices.filter(other => other === photoIndex).length;
    const getCost = photoIndex => countUses(photoIndex) + (adjacentIndices.includes(photoIndex) ? monthsInYear : 0);
    return findMaximum([...photos.keys()], photoIndex => -getCost(photoIndex));
}

// Photos that are all from one month, such as those of one holiday, keep the order picked.
function listCaptureMonthIndices(photos, { shouldMatchCaptureMonths }) {
    const monthIndices = photos.map(({ capturedOn }) => (capturedOn ? getMonth(parseISO(capturedOn)) : null));
    return shouldMatchCaptureMonths && new Set(monthIndices).size > 1 ? monthIndices : [];
}

function distributePhotos(photos, params) {
    const captureMonthIndices = listCaptureMonthIndices(photos, params);
    const photoIndices = MONTH_INDICES.map(() => null);
    const remainingIndices = [];
    for (const photoIndex of listPickedIndices(photos)) {
        const monthIndex = captureMonthIndices[photoIndex] ?? null;
        if (monthIndex !== null && photoIndices[monthIndex] === null) {
            photoIndices[monthIndex] = photoIndex;
        } else {
            remainingIndices.push(photoIndex);
        }
    }
    listMonthIndices(params).forEach((monthIndex, offset, monthIndices) => {
        const adjacentIndices = [offset - 1, offset + 1].map(adjacentOffset => photoIndices[monthIndices[adjacentOffset]]);
        photoIndices[monthIndex] ??= remainingIndices.shift() ?? selectRepeatedIndex(photos, photoIndices, adjacentIndices);
    });
    return photoIndices;
}

/**
 * Returns the photo index of each slot. Until the user assigns months, a photo goes to the month of its `capturedOn` if that
 * is free, the others fill the free months in the order picked, and then photos repeat.
 */
export function listSlotPhotoIndices({ photos, params }) {
    const monthPhotoIndices = hasAssignedMonths(photos)
        ? MONTH_INDICES.map(monthIndex => photos.findIndex(photo => photo.monthIndices?.includes(monthIndex)))
        : distributePhotos(photos, params);
    const coverPhotoIndex = photos.findIndex(photo => photo.isCover);
    return [...monthPhotoIndices, Math.max(0, coverPhotoIndex)];
}

/** Returns the photo of each slot, or null for a gap. */
export function listSlotPhotos({ photos, params }) {
    return listSlotPhotoIndices({ photos, params }).map(photoIndex => photos[photoIndex] ?? null);
}

/** Returns the photos after the changes in `photosBySlotIndex`. Other slots keep theirs, and an unused photo is dropped. */
export function assignSlotPhotos({ photos, params }, photosBySlotIndex) {
    const slotPhotos = Object.assign(listSlotPhotos({ photos, params }), photosBySlotIndex);
    const hasCoverPhoto = params.hasCover || photos.some(photo => photo.isCover);
    const usedPhotos = hasCoverPhoto ? slotPhotos : slotPhotos.slice(0, COVER_SLOT_INDEX);
    return [...new Set(usedPhotos.filter(Boolean))].map(photo => ({
        ...photo,
        monthIndices: MONTH_INDICES.filter(monthIndex => usedPhotos[monthIndex] === photo),
        isCover: usedPhotos[COVER_SLOT_INDEX] === photo,
    }));
}
