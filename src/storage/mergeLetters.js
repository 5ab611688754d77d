// Version 1 of the app appended '-unsent' and '-restored' to the ids of its copies, also repeatedly.
const COPY_SUFFIX_PATTERN = /-(copy\d+|unsent|restored)(-.*)?$/;

function getOriginalId(letter) {
    return letter.id.replace(COPY_SUFFIX_PATTERN, '');
}

function createVersionKey(scopeId, { title, to, from, pages }) {
    return JSON.stringify([scopeId, title, to || null, from || null, pages]);
}

// Finds the letter that holds the same version as another: the same text under the same link, or of the same original.
function createVersionIndex() {
    const lettersByKey = new Map();
    const addedIds = new Set();

    return {
        addLetter(letter) {
            const textKey = createVersionKey(getOriginalId(letter), letter);
            // An updated letter does not displace another with its text, which the rest of the backup must still find.
            if (!addedIds.has(letter.id) || lettersByKey.get(textKey).id === letter.id) {
                lettersByKey.set(textKey, letter);
            }
            addedIds.add(letter.id);
            if (letter.status === 'sent') {
                lettersByKey.set(createVersionKey(letter.remoteId, letter), letter);
            }
        },
        findLetter(letter) {
            const textMatch = lettersByKey.get(createVersionKey(getOriginalId(letter), letter));
            if (letter.status !== 'sent') {
                return textMatch;
            }
            // One text that was sent twice has two links, and each needs its own record.
            const linkMatch = lettersByKey.get(createVersionKey(letter.remoteId, letter));
            return linkMatch ?? (textMatch?.status === 'sent' ? undefined : textMatch);
        },
    };
}

// A letter only moves from draft to private, sent and revoked, so the copy that is further along decides its state.
function mergeStates(localLetter, backupLetter) {
    if (backupLetter.status === 'sent' && localLetter.status !== 'sent') {
        return { ...backupLetter, id: localLetter.id };
    }
    const changes = {
        ...(backupLetter.status === 'private' && localLetter.status === 'draft' && { status: 'private' }),
        ...(backupLetter.revoked && !localLetter.revoked && { revoked: true }),
        ...(localLetter.deletedAt && { deletedAt: null }),
    };
    return Object.keys(changes).length > 0 ? { ...localLetter, ...changes } : localLetter;
}

/**
 * Returns the letter records that a restore must write. It replaces no text: a version that the device lacks is added, as
 * a copy when its id is taken or in `reservedIds`. A version that is in Recently Deleted leaves it.
 */
export function mergeLetters(localLetters, backupLetters, reservedIds = []) {
    const usedIds = new Set([...reservedIds, ...localLetters.map(letter => letter.id)]);
    const privateIds = new Set(localLetters.filter(letter => letter.status === 'private').map(getOriginalId));
    const revokedRemoteIds = new Set(localLetters.filter(letter => letter.revoked).map(letter => letter.remoteId));
    const versionIndex = createVersionIndex();
    const writesById = new Map();
    let copyNumber = 0;

    // A copy shows no more than its original: it stays out of Drafts when that is private, and has no link when revoked.
    function createRecord(backupLetter) {
        const originalId = getOriginalId(backupLetter);
        let { id } = backupLetter;
        while (usedIds.has(id)) {
            id = `${originalId}-copy${++copyNumber}`;
        }
        usedIds.add(id);
        return backupLetter.status === 'sent'
            ? { ...backupLetter, id, revoked: backupLetter.revoked || revokedRemoteIds.has(backupLetter.remoteId) }
            : { ...backupLetter, id, status: privateIds.has(originalId) ? 'private' : backupLetter.status };
    }

    // A deleted letter is found only when no other has its text.
    localLetters.filter(letter => letter.deletedAt).forEach(versionIndex.addLetter);
    localLetters.filter(letter => !letter.deletedAt).forEach(versionIndex.addLetter);

    for (const backupLetter of backupLetters) {
        const localLetter = versionIndex.findLetter(backupLetter);
        const letter = localLetter ? mergeStates(localLetter, backupLetter) : createRecord(backupLetter);
        if (letter !== localLetter) {
            versionIndex.addLetter(letter);
            writesById.set(letter.id, letter);
        }
    }
    return [...writesById.values()];
}
