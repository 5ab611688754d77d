import { getPlainText, parseLetterContent } from '~/letters/document';
import { LETTER_RECORD } from '~/storage/letterRecord';
import { letterCollection } from '~/store/reducers/collections';
import { selectLetterById } from '~/store/reducers/letters';

import { deleteAllRecords, deleteRecords, listRecords } from './collections';
import { commitLetterChanges, createRequest, runWithLetterLock } from './letterChanges';

function createDraft(id, content) {
    const now = new Date().toISOString();
    const plainText = getPlainText(content.pages);
    return { id, ...content, plainText, status: 'draft', revoked: false, createdAt: now, updatedAt: now };
}

// An edited letter has no pendingSend, so its next upload gets a new key and nonce.
function applyContent(letter, content) {
    const isUnchanged = Object.keys(content).every(name => JSON.stringify(content[name]) === JSON.stringify(letter[name]));
    return isUnchanged ? letter : { ...createDraft(letter.id, content), status: letter.status, createdAt: letter.createdAt };
}

/**
 * Stores the editor's `values` without validating them. The status changes only with `shouldKeepPrivate`. A new letter
 * without text is not stored, and a sent letter is never changed.
 */
export function saveLetter({ letterId, values, shouldKeepPrivate = false }) {
    return runWithLetterLock(async (dispatch, getState) => {
        const storedLetter = selectLetterById(getState(), letterId);
        if (storedLetter?.status === 'sent') {
            return;
        }
        const content = parseLetterContent({ ...values, title: values.title.trim() });
        const editedLetter = storedLetter ? applyContent(storedLetter, content) : createDraft(letterId, content);
        // Dropping pendingSend deletes the upload of a cancelled or unconfirmed send.
        const letter = shouldKeepPrivate ? { ...editedLetter, status: 'private', pendingSend: null } : editedLetter;

        const isNewAndEmpty = !storedLetter && letter.title === '' && letter.plainText.trim() === '';
        if (letter !== storedLetter && !isNewAndEmpty) {
            await dispatch(commitLetterChanges({ letters: [letter] }));
        }
    });
}

/** Stores a new draft with the content of a letter and none of its delivery fields. Resolves to the draft's id. */
export function copyLetterToDraft(letterId) {
    return async (dispatch, getState, { crypto }) => {
        const draftId = crypto.createUuid();
        await dispatch(saveLetter({ letterId: draftId, values: selectLetterById(getState(), letterId) }));
        return draftId;
    };
}

// The requests are stored before the records go, because a record holds the only reference to its server document.
function queueServerDeletes(letters) {
    const addedRequests = letters.flatMap(letter => {
        const upload = letter.pendingSend ?? letter;
        return upload.ownerId ? [createRequest('delete', upload, letter.id)] : [];
    });
    return commitLetterChanges({ addedRequests });
}

/** Deletes a letter from this device, and queues the delete of its server document. */
export function deleteLetter(letterId) {
    return runWithLetterLock(async (dispatch, getState) => {
        const letter = selectLetterById(getState(), letterId);
        if (letter) {
            await dispatch(queueServerDeletes([letter]));
            await dispatch(deleteRecords([{ recordType: LETTER_RECORD, id: letterId }]));
        }
    });
}

/** Deletes every letter from this device, unreadable ones too, and queues the deletes of their server documents. */
export function deleteAllLetters() {
    return runWithLetterLock(async dispatch => {
        await dispatch(queueServerDeletes(await dispatch(listRecords(letterCollection))));
        await dispatch(deleteAllRecords(letterCollection));
    });
}

/** Records that the server has deleted the account `ownerId`: its sent letters are revoked and its requests dropped. */
export function markAccountLettersRevoked(ownerId) {
    return runWithLetterLock(async dispatch => {
        const storedLetters = await dispatch(listRecords(letterCollection));
        // Without an ownerId, a later delete of the letter queues no request.
        const letters = storedLetters
            .filter(letter => (letter.pendingSend ?? letter).ownerId === ownerId)
            .map(letter => ({
                ...letter,
                revoked: letter.status === 'sent',
                ownerId: null,
                ownerEmail: null,
                pendingSend: null,
            }));
        await dispatch(commitLetterChanges({ letters, shouldDropRequest: request => request.ownerId === ownerId }));
    });
}
