import { t } from '@lingui/core/macro';

import { assertNotAborted } from '~/errors/assertNotAborted';
import { rejectOnAbort } from '~/errors/rejectOnAbort';
import { formatIsoDate } from '~/global/dates';
import { createFileName } from '~/global/fileNames';
import { logError } from '~/global/logger';
import { decryptBackup, encryptBackup, MAX_BACKUP_SIZE_BYTES, verifyBackup } from '~/storage/letterBackup';
import { LETTER_RECORD } from '~/storage/letterRecord';
import { mergeLetters } from '~/storage/mergeLetters';
import { getRecordKey, listRecordKeys } from '~/storage/records';
import { keptLetterCollection, letterCollection } from '~/store/reducers/collections';
import { selectDeliveryRequest, selectDeliveryRequests } from '~/store/reducers/letters';

import { listRecords } from './collections';
import { listStoredLetters, runWithLetterLock, saveDeliveryRequests, saveLetters } from './letterChanges';
import { refreshSentLetters } from './letterListing';
import { unlockPrivate } from './privateLock';
import { restoreKeptLetters } from './receivedLetters';

const BACKUP_EXTENSION = '.deckle';
const BACKUP_MIME_TYPE = 'application/octet-stream';

// Letters in Recently Deleted are left out, and the requests that end their links are not.
async function listBackupRecords(dispatch, getState) {
    return {
        letter: await dispatch(listRecords(letterCollection)),
        keptLetter: await dispatch(listRecords(keptLetterCollection)),
        deliveryRequest: selectDeliveryRequests(getState()),
    };
}

/**
 * Encrypts the letters under `passphrase` into a cache file, and resolves to `{ fileName, letterCount }`. The file stays until
 * the next launch, because the receiving app can read it after the share sheet has closed.
 */
export function createLetterBackup({ passphrase, signal }) {
    return async (dispatch, getState, { cacheStore, crypto }) => {
        // A backup always holds the private letters.
        await dispatch(unlockPrivate());
        const recordsByKind = await dispatch(runWithLetterLock(listBackupRecords));
        const bytes = await rejectOnAbort(encryptBackup(crypto, recordsByKind, passphrase, signal), signal);

        const date = formatIsoDate(new Date());
        const fileName = createFileName(t`Deckle Letters ${date}`, BACKUP_EXTENSION);
        await cacheStore.saveFile(fileName, bytes);
        assertNotAborted(signal);
        return { fileName, letterCount: recordsByKind.letter.length + recordsByKind.keptLetter.length };
    };
}

/** Opens the share sheet with a file that createLetterBackup wrote. */
export function shareLetterBackup(fileName) {
    return (dispatch, getState, { cacheStore, sharing }) =>
        sharing.shareFile(cacheStore.getFileUri(fileName), BACKUP_MIME_TYPE);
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

function storeBackupRecords({ letter: backupLetters, deliveryRequest: backupRequests }) {
    return runWithLetterLock(async (dispatch, getState, { keyValueStore }) => {
        const storedLetters = await dispatch(listStoredLetters());
        // These include the unreadable letters, which can be newer than their backup and must not be replaced.
        const storedKeys = await listRecordKeys(keyValueStore, LETTER_RECORD);
        const storedIds = storedKeys.map(key => key.replace(getRecordKey(LETTER_RECORD, ''), ''));
        const letters = mergeLetters(storedLetters, backupLetters, storedIds);

        // The requests are first, so that an interrupted restore shows no revoked link as working.
        await dispatch(saveDeliveryRequests(backupRequests.filter(({ id }) => !selectDeliveryRequest(getState(), id))));
        await dispatch(saveLetters(letters));

        const knownIds = new Set([...storedIds, ...backupLetters.map(letter => letter.id)]);
        return { restoredCount: letters.length, copyCount: letters.filter(letter => !knownIds.has(letter.id)).length };
    });
}

/**
 * Merges a backup into this device's letters, and resolves to `{ restoredCount, copyCount, skippedCount }`. No write replaces
 * text, so a second call completes an interrupted one. A `signal` that is aborted before the writes changes nothing.
 */
export function restoreLetterBackup({ bytes, passphrase, signal }) {
    return async (dispatch, getState, { crypto }) => {
        const { recordsByKind, skippedCount } = await decryptBackup(crypto, bytes, passphrase, signal);
        const { restoredCount, copyCount } = await dispatch(storeBackupRecords(recordsByKind));
        const keptCount = await dispatch(restoreKeptLetters(recordsByKind.keptLetter));
        dispatch(refreshSentLetters()).catch(error => logError('refreshSentLetters', error));
        return { restoredCount: restoredCount + keptCount, copyCount, skippedCount };
    };
}
