import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSerialQueue } from '~/global/createSerialQueue';
import { logError } from '~/global/logger';

import { writeEntries } from './asyncStorage';

export const JOURNAL_KEY = 'rollbackJournal';

// From this length a value has its own file. Deleting that file then commits a write, even when the manifest has no space.
const MIN_JOURNAL_LENGTH = 1025;

/**
 * Makes writes atomic on iOS. There AsyncStorage keeps each long value in its own file and the rest in a manifest, goes on
 * after one of them fails, and then serves the unsaved values from memory. The journal holds the previous values until a
 * write has finished. They are restored after a failure, or at the next launch after a kill.
 */
export function createRollbackJournal() {
    let previousEntries = null;

    async function rollBack() {
        if (previousEntries) {
            await writeEntries(previousEntries);
            await clearJournal();
        }
    }

    async function clearJournal() {
        await AsyncStorage.removeItem(JOURNAL_KEY).catch(error => logError('clearJournal', error));
        previousEntries = null;
    }

    async function rollBackInterruptedWrite() {
        previousEntries = JSON.parse(await AsyncStorage.getItem(JOURNAL_KEY));
        await rollBack();
    }

    async function commitEntries(entries) {
        // An earlier rollback can have failed on a full disk. It must finish before the journal is replaced.
        await rollBack();
        previousEntries = await AsyncStorage.multiGet(entries.map(([key]) => key));
        try {
            await AsyncStorage.setItem(JOURNAL_KEY, JSON.stringify(previousEntries).padEnd(MIN_JOURNAL_LENGTH));
            await writeEntries(entries);
        } catch (error) {
            await rollBack().catch(rollbackError => logError('rollBack', rollbackError));
            throw error;
        }
        await clearJournal();
    }

    const enqueueOperation = createSerialQueue();
    enqueueOperation(rollBackInterruptedWrite).catch(error => logError('rollBackInterruptedWrite', error));

    return {
        runRead: enqueueOperation,
        writeEntries: entries => enqueueOperation(() => commitEntries(entries)),
    };
}
