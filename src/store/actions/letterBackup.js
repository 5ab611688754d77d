import { formatIsoDate } from '~/global/dates';
import { decryptBackup, encryptBackup, MAX_BACKUP_SIZE_BYTES, verifyBackup } from '~/storage/letterBackup';
import { mergeLetters } from '~/storage/mergeLetters';
import { letterCollection } from '~/store/reducers/collections';
import { selectLetters, selectQueuedRequests } from '~/store/reducers/letters';

import { listRecords } from './collections';
import { commitLetterChanges, createRequest, runWithLetterLock } from './letterChanges';

const BACKUP_MIME_TYPE = 'application/octet-stream';

async function listLetters(dispatch, getState) {
    await dispatch(listRecords(letterCollection));
    return selectLetters(getState());
}

/** Encrypts every letter under `passphrase` and opens the share sheet with the file. */
export function shareLetterBackup(passphrase) {
    return async (dispatch, getState, { cacheStore, crypto, sharing }) => {
        const letters = await dispatch(runWithLetterLock(listLetters));
        const fileName = `deckle-letters-${formatIsoDate(new Date())}.deckle`;

        // The file stays in the cache, because the receiving app can read it after the share sheet has closed.
        await cacheStore.saveFile(fileName, await encryptBackup(crypto, letters, passphrase));
        await sharing.shareFile(cacheStore.getFileUri(fileName), BACKUP_MIME_TYPE);
    };
}

/** Lets the user pick a file and verifies it. Resolves to `{ fileName, bytes }`, or to null on cancel. */
export function pickLetterBackup() {
    return async (dispatch, getState, { crypto, documentPicker }) => {
        const file = await documentPicker.pickDocument({ maxSizeBytes: MAX_BACKUP_SIZE_BYTES });
        if (file) {
            await verifyBackup(crypto, file.bytes);
        }
        return file;
    };
}

// A queued delete would remove the restored letter again. Its replacement ends the link and leaves the letter.
function replaceQueuedDeletes(requests, restoredLetters) {
    return requests.flatMap(request => {
        const letter = request.type === 'delete' && restoredLetters.find(({ id }) => id === request.letterId);
        if (!letter) {
            return [];
        }
        return letter.remoteId === request.remoteId
            ? createRequest('revoke', request, letter.id)
            : createRequest('delete', request);
    });
}

/** Merges a backup into this device's letters in one write. Resolves to `{ restoredCount, unchangedCount }`. */
export function restoreLetterBackup({ bytes, passphrase }) {
    return runWithLetterLock(async (dispatch, getState, { crypto }) => {
        const backupLetters = await decryptBackup(crypto, bytes, passphrase);
        const letters = mergeLetters(await dispatch(listLetters), backupLetters);
        const addedRequests = replaceQueuedDeletes(selectQueuedRequests(getState()), letters);

        await dispatch(commitLetterChanges({ letters, addedRequests }));
        return { restoredCount: letters.length, unchangedCount: backupLetters.length - letters.length };
    });
}
