import { abandonUpload } from '~/letters/delivery';
import { getPlainText, parseLetterContent } from '~/letters/document';
import { pickSendOptions } from '~/letters/sendOptions';
import { letterCollection } from '~/store/reducers/collections';

import { listStoredLetters, runWithLetterLock, saveLetters } from './letterChanges';

function createDraft(id, content) {
    const now = new Date().toISOString();
    const plainText = getPlainText(content.pages);
    return { id, ...content, plainText, status: 'draft', revoked: false, createdAt: now, updatedAt: now };
}

function applyEdits(letter, edits) {
    if (Object.keys(edits).every(name => JSON.stringify(edits[name]) === JSON.stringify(letter[name]))) {
        return letter;
    }
    const editedLetter = { ...abandonUpload(letter), ...edits };
    return { ...editedLetter, plainText: getPlainText(editedLetter.pages), updatedAt: new Date().toISOString() };
}

// The lock on Private would otherwise leave them readable in Recently Deleted.
function markRemovedPagesPrivate(letterId) {
    return async dispatch => {
        const storedLetters = await dispatch(listStoredLetters());
        const removedPages = storedLetters.filter(
            letter => letter.deletedAt && letter.status === 'draft' && letter.sourceLetterId === letterId,
        );
        await dispatch(saveLetters(removedPages.map(letter => ({ ...letter, status: 'private' }))));
    };
}

/**
 * Stores the editor's `values` without validating them. The status changes only with `shouldKeepPrivate`. A new letter
 * starts with the optional `values.initialNames`, and is not stored without text. A sent letter is never changed.
 */
export function saveLetter({ letterId, values, shouldKeepPrivate = false }) {
    return runWithLetterLock(async (dispatch, getState) => {
        const storedLetter = letterCollection.selectStoredById(getState(), letterId);
        if (storedLetter?.status === 'sent') {
            return;
        }
        if (shouldKeepPrivate) {
            await dispatch(markRemovedPagesPrivate(letterId));
        }

        const content = parseLetterContent({ ...values, title: values.title.trim() });
        const editedLetter = storedLetter
            ? applyEdits(storedLetter, content)
            : createDraft(letterId, { ...content, ...pickSendOptions(values.initialNames ?? {}) });
        const letter = shouldKeepPrivate ? { ...abandonUpload(editedLetter), status: 'private' } : editedLetter;

        const isNewAndEmpty = !storedLetter && letter.title === '' && letter.plainText.trim() === '';
        if (letter !== storedLetter && !isNewAndEmpty) {
            await dispatch(saveLetters([letter]));
        }
    });
}

/** Stores the send options in `options` on a letter that is not sent yet. */
export function saveSendOptions(letterId, options) {
    return runWithLetterLock(async (dispatch, getState) => {
        const storedLetter = letterCollection.selectStoredById(getState(), letterId);
        const letter = applyEdits(storedLetter, pickSendOptions(options));
        if (letter !== storedLetter && storedLetter.status !== 'sent') {
            await dispatch(saveLetters([letter]));
        }
    });
}

/** Stores a new draft with a letter's content and send options, but not its link or opening date. Resolves to its id. */
export function copyLetterToDraft(letterId) {
    return runWithLetterLock(async (dispatch, getState, { crypto }) => {
        const letter = letterCollection.selectStoredById(getState(), letterId);
        const content = { ...parseLetterContent(letter), ...pickSendOptions(letter), opensAt: null };
        const draft = createDraft(crypto.createUuid(), content);
        await dispatch(saveLetters([draft]));
        return draft.id;
    });
}

/**
 * Stores `content`, a page that is about to be removed from the letter `letterId`, as a letter in Recently Deleted. The
 * page of a private letter stays private. Resolves to the new letter's id.
 */
export function saveRemovedPage(letterId, content) {
    return runWithLetterLock(async (dispatch, getState, { crypto }) => {
        const isPrivate = letterCollection.selectStoredById(getState(), letterId)?.status === 'private';
        const draft = createDraft(crypto.createUuid(), parseLetterContent(content));
        const status = isPrivate ? 'private' : 'draft';
        await dispatch(saveLetters([{ ...draft, status, sourceLetterId: letterId, deletedAt: draft.createdAt }]));
        return draft.id;
    });
}
