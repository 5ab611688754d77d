function mergeLetter(backupLetter, lettersById) {
    const localLetter = lettersById.get(backupLetter.id);
    if (!localLetter) {
        return backupLetter;
    }
    if (backupLetter.status === 'sent' && backupLetter.remoteId === localLetter.remoteId) {
        return backupLetter.revoked && !localLetter.revoked ? { ...localLetter, revoked: true } : null;
    }

    const isBackupNewer = backupLetter.updatedAt > localLetter.updatedAt;
    if (isBackupNewer && localLetter.status !== 'sent') {
        return backupLetter;
    }
    if (isBackupNewer || backupLetter.status === 'sent') {
        // The two have diverged and one holds the key of a link, so both are kept. The copy's id is derived, so that a
        // second restore finds it.
        return mergeLetter({ ...backupLetter, id: `${backupLetter.id}-${backupLetter.remoteId ?? 'unsent'}` }, lettersById);
    }
    return null;
}

/** Returns the records that a restore must write. It replaces no newer or sent letter, and undoes no revoke. */
export function mergeLetters(localLetters, backupLetters) {
    const lettersById = new Map(localLetters.map(letter => [letter.id, letter]));
    const changedIds = new Set();
    for (const backupLetter of backupLetters) {
        const letter = mergeLetter(backupLetter, lettersById);
        if (letter) {
            lettersById.set(letter.id, letter);
            changedIds.add(letter.id);
        }
    }
    return [...changedIds].map(id => lettersById.get(id));
}
