import { AppError } from '~/errors/AppError';
import { getPlainText, parseLetterContent } from '~/letters/document';
import { resolveLetterTheme } from '~/letters/themes';
import { KEPT_LETTER_RECORD } from '~/storage/keptLetterRecord';
import { LINK_END_REASONS, OPENED_LETTER_RECORD } from '~/storage/openedLetterRecord';
import { keptLetterCollection, openedLetterCollection } from '~/store/reducers/collections';
import { isKeptLetter, RECEIVED_COLLECTIONS, selectReceivedLetters } from '~/store/reducers/receivedLetters';

import { deleteAllRecords, deleteRecords, listRecords, loadCollection, saveRecords, updateRecords } from './collections';
import { runExclusively } from './runExclusively';

// Each check downloads the letter's ciphertext. An older link is checked when it is opened.
export const MAX_CHECKED_LINK_COUNT = 20;

/** Reads the links and the kept letters into the store. */
export function loadReceivedLetters() {
    return dispatch => Promise.all(RECEIVED_COLLECTIONS.map(collection => dispatch(loadCollection(collection))));
}

// The lock keeps a late response of the server from storing a link again after its removal.
function runWithReceivedLock(thunk) {
    return runExclusively('receivedLetters', async dispatch => {
        await dispatch(listRecords(openedLetterCollection));
        return dispatch(thunk);
    });
}

/** Lists `link` in Received with the envelope, From and `opensAt` of `letter`. */
export function saveReceivedLink({ id, link, letter }) {
    return runWithReceivedLock((dispatch, getState) => {
        const { envelope, palette } = resolveLetterTheme(letter);
        const { from, opensAt } = letter;
        const openedAt = selectOpenedAt(getState(), id);
        const record = { id, link, envelopeId: envelope.id, paletteId: palette.id, openedAt, from, opensAt };
        return dispatch(saveRecords([{ recordType: OPENED_LETTER_RECORD, record }]));
    });
}

function selectOpenedAt(state, id) {
    return openedLetterCollection.selectById(state, id)?.openedAt ?? new Date().toISOString();
}

/** Marks the listed link `id` as ended if that is what `error` reports. */
export function markLinkEnded(id, error) {
    const ids = LINK_END_REASONS.includes(error.code) ? [id] : [];
    return runWithReceivedLock(updateRecords(openedLetterCollection, ids, { endReason: error.code }));
}

function checkLink({ id, opensAt }) {
    return async (dispatch, getState, { sharedLetters }) => {
        try {
            const data = await sharedLetters.getReaderData(id);
            if (data.opensAt !== opensAt) {
                await dispatch(runWithReceivedLock(updateRecords(openedLetterCollection, [id], { opensAt: data.opensAt })));
            }
        } catch (error) {
            await dispatch(markLinkEnded(id, error));
        }
    };
}

/** Asks the server whether the newest links without a kept copy have ended or opened. It counts no open. */
export function checkReceivedLinks() {
    return async (dispatch, getState) => {
        await dispatch(loadReceivedLetters());
        const records = selectReceivedLetters(getState()).filter(record => !isKeptLetter(record) && !record.endReason);
        await Promise.all(records.slice(0, MAX_CHECKED_LINK_COUNT).map(record => dispatch(checkLink(record))));
    };
}

/** Stores a copy of `letter`, the decrypted content of the link `id`. Rejects unless the sender allowed it. */
export function keepLetter(id, letter) {
    return runWithReceivedLock((dispatch, getState) => {
        if (letter.canKeep !== true) {
            throw new AppError('keep-not-allowed', `canKeep is ${letter.canKeep}`);
        }
        const content = parseLetterContent(letter);
        const record = { id, ...content, plainText: getPlainText(content.pages), openedAt: selectOpenedAt(getState(), id) };
        return dispatch(saveRecords([{ recordType: KEPT_LETTER_RECORD, record }]));
    });
}

/**
 * Moves the kept copy of a letter, if any, to Recently Deleted, then removes its link. Resolves with the argument of
 * undoReceivedRemoval.
 */
export function removeReceivedLetter(id) {
    return runWithReceivedLock(async (dispatch, getState) => {
        await dispatch(listRecords(keptLetterCollection));
        const undoWrites = RECEIVED_COLLECTIONS.map(({ recordType, selectById }) => ({
            recordType,
            record: selectById(getState(), id),
        })).filter(({ record }) => record);

        await dispatch(updateRecords(keptLetterCollection, [id], { deletedAt: new Date().toISOString() }));
        await dispatch(deleteRecords([{ recordType: OPENED_LETTER_RECORD, id }]));
        return undoWrites;
    });
}

/** Stores the records that removeReceivedLetter removed. */
export function undoReceivedRemoval(undoWrites) {
    return runWithReceivedLock(saveRecords(undoWrites));
}

/** Removes the kept copy and the link of a letter. It needs no free space. */
export function deleteReceivedLetterPermanently(id) {
    return runWithReceivedLock(deleteRecords(RECEIVED_COLLECTIONS.map(({ recordType }) => ({ recordType, id }))));
}

/** Removes the links and kept letters received by `requestedAt`, those in Recently Deleted and the unreadable ones too. */
export function deleteAllReceivedLetters(requestedAt) {
    return runWithReceivedLock(async (dispatch, getState) => {
        await dispatch(listRecords(keptLetterCollection));
        for (const collection of RECEIVED_COLLECTIONS) {
            const laterRecords = collection.selectAllStored(getState()).filter(record => record.openedAt > requestedAt);
            await dispatch(deleteAllRecords(collection, laterRecords));
        }
    });
}

/** Stores those kept letters of a backup that are not in Received, and resolves to their count. A copy never changes. */
export function restoreKeptLetters(backupLetters) {
    return async (dispatch, getState) => {
        await dispatch(listRecords(keptLetterCollection));
        const records = backupLetters.filter(({ id }) => !keptLetterCollection.selectById(getState(), id));
        await dispatch(saveRecords(records.map(record => ({ recordType: KEPT_LETTER_RECORD, record }))));
        return records.length;
    };
}
