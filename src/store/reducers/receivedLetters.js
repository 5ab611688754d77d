import { createSelector } from '@reduxjs/toolkit';

import { keptLetterCollection, openedLetterCollection } from './collections';

export const RECEIVED_COLLECTIONS = [keptLetterCollection, openedLetterCollection];

/** Returns whether a record is one of selectReceivedLetters, and not a letter that the user wrote. */
export function isReceivedLetter(record) {
    return 'openedAt' in record;
}

/** Returns whether one of selectReceivedLetters is a kept copy, and not only a link. */
export function isKeptLetter(receivedLetter) {
    return 'pages' in receivedLetter;
}

/** Returns one record for each received letter, newest first: its kept copy, or else its link. */
export const selectReceivedLetters = createSelector(
    [openedLetterCollection.selectAll, keptLetterCollection.selectAll],
    (openedLetters, keptLetters) => {
        const recordsById = new Map([...openedLetters, ...keptLetters].map(record => [record.id, record]));
        return [...recordsById.values()].sort((first, second) => (first.openedAt < second.openedAt ? 1 : -1));
    },
);
