import { shallowEqual } from 'react-redux';

import { logError } from '~/global/logger';
import { applyListedLink, applyMissingLink } from '~/letters/delivery';
import { selectUser } from '~/store/reducers/account';
import { letterCollection } from '~/store/reducers/collections';
import { listingFailed, listingReceived } from '~/store/reducers/letterListing';

import { assertDeliveryAvailable, sendDeliveryRequests } from './deliveryRequests';
import { listStoredLetters, runWithLetterLock, saveServerChanges } from './letterChanges';
import { runExclusively } from './runExclusively';

async function fetchListing(sharedLetters) {
    const linksById = {};
    let page = { nextPageToken: null };
    do {
        page = await sharedLetters.listSharedLetters({ pageToken: page.nextPageToken });
        page.letters.forEach(link => (linksById[link.id] = link));
    } while (page.nextPageToken);
    return { linksById, serverTime: page.serverTime };
}

function applyListing(letterIds, { linksById, serverTime }) {
    return runWithLetterLock((dispatch, getState) => {
        const letters = letterIds.map(id => letterCollection.selectById(getState(), id)).filter(Boolean);
        const changedLetters = letters.flatMap(letter => {
            const link = linksById[letter.remoteId];
            const listedLetter = link ? applyListedLink(letter, link) : applyMissingLink(letter, serverTime);
            return shallowEqual(letter, listedLetter) ? [] : listedLetter;
        });
        return dispatch(saveServerChanges(changedLetters)).catch(error => logError('applyListing', error));
    });
}

function refreshAccountLetters(ownerId) {
    return async (dispatch, getState, { sharedLetters }) => {
        await dispatch(assertDeliveryAvailable());
        // A request that the server denies must not hide the state of every link.
        await dispatch(sendDeliveryRequests()).catch(error => logError('sendDeliveryRequests', error));
        // A letter that is sent after this point can be missing from the listing although its link works.
        const letters = await dispatch(listStoredLetters());
        const letterIds = letters.filter(letter => letter.ownerId === ownerId).map(letter => letter.id);
        const listing = await fetchListing(sharedLetters);

        // After a change of account, the pages can be the other account's.
        if (ownerId === selectUser(getState())?.uid) {
            await dispatch(applyListing(letterIds, listing));
            dispatch(listingReceived({ ownerId, linksById: listing.linksById }));
        }
    };
}

/**
 * Sends the signed-in account's stored requests, then reads the state and open count of each of its links from the
 * server. The code of a failure is also kept in the store, where Sent shows it.
 */
export function refreshSentLetters() {
    return runExclusively('letterListing', async (dispatch, getState) => {
        const user = selectUser(getState());
        if (!user) {
            return;
        }
        try {
            await dispatch(refreshAccountLetters(user.uid));
        } catch (error) {
            dispatch(listingFailed(error.code ?? 'unknown'));
            throw error;
        }
    });
}
