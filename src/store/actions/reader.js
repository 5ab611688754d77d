import { AppError } from '~/errors/AppError';
import { logError } from '~/global/logger';
import { decryptLetter } from '~/letters/cipher';
import { createLetterLink, parseLetterLink } from '~/letters/link';
import { resolveLetterTheme } from '~/letters/themes';
import { OPENED_LETTER_RECORD } from '~/storage/openedLetterRecord';
import { openedLetterCollection } from '~/store/reducers/collections';

import { deleteAllRecords, deleteRecords, saveRecords } from './collections';

/** Resolves with the decrypted letter at `link`. The content is returned to the caller and never enters the store. */
export function fetchReceivedLetter(link) {
    return async (dispatch, getState, { connectivity, crypto, sharedLetters }) => {
        const { id, key } = parseLetterLink(link) ?? {};
        if (!key) {
            throw new AppError('incomplete-link', `link has no ${id ? 'key' : 'id'} of the expected length`);
        }
        if (!(await connectivity.getIsOnline())) {
            throw new AppError('offline', 'the device has no connection');
        }

        const sharedLetter = await sharedLetters.getSharedLetter(id);
        if (!sharedLetter) {
            throw new AppError('not-found', 'no shared letter has the id in link');
        }
        if (sharedLetter.revoked) {
            throw new AppError('revoked', 'the shared letter has revoked true');
        }
        return decryptLetter(crypto, sharedLetter, key);
    };
}

/** Counts an open on the server and adds `link` to the recently opened. A failure of either is only logged. */
export function recordReceivedLetterOpen(link, letter) {
    return (dispatch, getState, { sharedLetters }) => {
        const { id, key } = parseLetterLink(link);
        const { envelope, palette } = resolveLetterTheme(letter);
        const record = {
            id,
            // Rebuilt, because `link` can be a whole pasted message.
            link: createLetterLink({ readerUrl: sharedLetters.readerUrl, id, shareKey: key }),
            envelopeId: envelope.id,
            paletteId: palette.id,
            openedAt: new Date().toISOString(),
        };
        sharedLetters.recordLetterOpen(id).catch(error => logError('recordLetterOpen', error));
        dispatch(saveRecords([{ recordType: OPENED_LETTER_RECORD, record }])).catch(error =>
            logError('saveOpenedLetter', error),
        );
    };
}

/** Removes the letters with `ids` from the recently opened. */
export function removeOpenedLetters(ids) {
    return deleteRecords(ids.map(id => ({ recordType: OPENED_LETTER_RECORD, id })));
}

/** Removes every recently opened letter, unreadable ones too. */
export function clearOpenedLetters() {
    return deleteAllRecords(openedLetterCollection);
}
