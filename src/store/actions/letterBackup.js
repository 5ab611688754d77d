import { createAsyncThunk } from '@reduxjs/toolkit';

import { assertNotAborted } from '~/errors/assertNotAborted';
import { formatIsoDate } from '~/global/dates';
import { decryptBackup, encryptBackup, MAX_BACKUP_SIZE_BYTES, verifyBackup } from '~/storage/letterBackup';
import { LETTER_RECORD } from '~/storage/letterRecord';
import { mergeLetters } from '~/storage/mergeLetters';
import { getRecordKey } from '~/storage/records';
import { letterCollection } from '~/store/reducers/collections';
import { selectLetterById, selectLetters } from '~/store/reducers/letters';

import { listRecords } from './collections';
import { runWithLetterLock, saveLetters } from './letterChanges';

const BACKUP_MIME_TYPE = 'application/octet-stream';

async function listLetters(dispatch, getState) {
    await dispatch(listRecords(letterCollection));
    return selectLetters(getState());
}

/** Encrypts every letter under `passphrase` and opens the share sheet with the file, unless it is aborted first. */
export const shareLetterBackup = createAsyncThunk('letters/shareBackup', async (passphrase, { dispatch, extra, signal }) => {
    const letters = await dispatch(runWithLetterLock(listLetters));
    const bytes = await encryptBackup(extra.crypto, letters, passphrase);
    assertNotAborted(signal);

    // The file stays in the cache, because the receiving app can read it after the share sheet has closed.
    const fileName = `deckle-letters-${formatIsoDate(new Date())}.deckle`;
    await extra.cacheStore.saveFile(fileName, bytes);
    assertNotAborted(signal);
    await extra.sharing.shareFile(extra.cacheStore.getFileUri(fileName), BACKUP_MIME_TYPE);
});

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

// An unreadable letter can be newer than its backup, so the backup is stored beside it.
function renameUnreadableLetters(backupLetters) {
    return async (dispatch, getState, { keyValueStore }) => {
        const storedKeys = new Set(await keyValueStore.listKeys());
        const isUnreadable = id => storedKeys.has(getRecordKey(LETTER_RECORD, id)) && !selectLetterById(getState(), id);
        return backupLetters.map(letter => (isUnreadable(letter.id) ? { ...letter, id: `${letter.id}-restored` } : letter));
    };
}

function storeBackupLetters(backupLetters) {
    return runWithLetterLock(async (dispatch, getState) => {
        const localLetters = await dispatch(listLetters);
        const letters = mergeLetters(localLetters, await dispatch(renameUnreadableLetters(backupLetters)));

        await dispatch(saveLetters(letters));
        return { restoredCount: letters.length, unchangedCount: backupLetters.length - letters.length };
    });
}

/**
 * Merges a backup into this device's letters in one write, and resolves to `{ restoredCount, unchangedCount }`. A `signal`
 * that is aborted during decryption rejects with 'cancelled' and changes nothing.
 */
export function restoreLetterBackup({ bytes, passphrase, signal }) {
    return async (dispatch, getState, { crypto }) => {
        const backupLetters = await decryptBackup(crypto, bytes, passphrase);
        assertNotAborted(signal);
        return dispatch(storeBackupLetters(backupLetters));
    };
}
