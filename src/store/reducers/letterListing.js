import { createSelector, createSlice } from '@reduxjs/toolkit';

import { getDocumentReference } from '~/letters/delivery';

import { selectUser } from './account';
import { letterCollection } from './collections';
import { selectDeliveryRequests, selectDeliveryState } from './letters';

const NO_LINKS = {};

/** The latest reply of listSharedLetters, and `errorCode` if a later refresh has failed. It is not stored on disk. */
export const letterListingSlice = createSlice({
    name: 'letterListing',
    initialState: { ownerId: null, linksById: NO_LINKS, endedIds: [], errorCode: null },
    reducers: {
        listingReceived: (state, { payload: { ownerId, linksById } }) => ({ ...state, ownerId, linksById, errorCode: null }),
        listingFailed: (state, { payload: errorCode }) => ({ ...state, errorCode }),
        // A listing that was in flight can still report the link as active.
        linkEnded: (state, { payload: remoteId }) => ({ ...state, endedIds: [...state.endedIds, remoteId] }),
    },
});

export const { listingReceived, listingFailed, linkEnded } = letterListingSlice.actions;

function selectLinksById(state) {
    return state.letterListing.ownerId === selectUser(state)?.uid ? state.letterListing.linksById : NO_LINKS;
}

/** Returns the error code of the latest refresh, or null. */
export function selectListingErrorCode(state) {
    return selectUser(state) ? state.letterListing.errorCode : null;
}

/**
 * Returns `{ deliveryState, isScheduled, isOpenCountKnown }` of a sent letter. Without `isOpenCountKnown`, its `openCount`
 * is only a lower bound.
 */
export function selectLinkStatus(state, letter) {
    const deliveryState = selectDeliveryState(state, letter);
    const listedLink = selectListingErrorCode(state) ? undefined : selectLinksById(state)[letter.remoteId];
    const isActive = deliveryState === 'active';

    return {
        deliveryState,
        isScheduled: isActive && (listedLink ? listedLink.state === 'scheduled' : Date.parse(letter.opensAt) > Date.now()),
        isOpenCountKnown: Boolean(letter.isOpenCountFinal || (isActive && listedLink)),
    };
}

/** Returns the account's working links that have neither a letter nor a queued delete on this phone, newest first. */
export const selectUnmatchedLinks = createSelector(
    [selectLinksById, state => state.letterListing.endedIds, letterCollection.selectAll, selectDeliveryRequests],
    (linksById, endedIds, letters, requests) => {
        const excludedIds = new Set([
            ...endedIds,
            ...requests.filter(request => request.type === 'delete').map(request => request.id),
            ...letters.map(letter => getDocumentReference(letter)?.remoteId),
        ]);
        return Object.values(linksById)
            .filter(link => ['active', 'scheduled'].includes(link.state) && !excludedIds.has(link.id))
            .sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1));
    },
);
