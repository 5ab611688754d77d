import { AppError } from '~/errors/AppError';
import { logError } from '~/global/logger';
import { createCalendarEvent } from '~/letters/calendarEvent';
import { decryptLetter } from '~/letters/cipher';
import { createLetterLink, parseLetterLink } from '~/letters/link';

import { markLinkEnded, saveReceivedLink } from './receivedLetters';

const CALENDAR_FILE_NAME = 'letter.ics';

// The text can be a whole pasted message, and can name any host.
function createCanonicalLink({ readerUrl }, text) {
    const { id, key } = parseLetterLink(text);
    return createLetterLink({ readerUrl, id, shareKey: key });
}

// serveReader explains a denied read, and needs no session. It also applies `opensAt` to the owner, whom the rules exempt.
async function readSharedLetter(sharedLetters, id) {
    let sharedLetter;
    try {
        sharedLetter = await sharedLetters.getSharedLetter(id);
    } catch (error) {
        if (error.code !== 'permission-denied' && error.code !== 'session-expired') {
            throw error;
        }
        return sharedLetters.getReaderData(id);
    }
    if (!sharedLetter) {
        throw new AppError('not-found', 'no shared letter has the id in link');
    }
    if (sharedLetter.revoked) {
        throw new AppError('revoked', 'the shared letter has revoked true');
    }
    return sharedLetter.opensAt ? sharedLetters.getReaderData(id) : sharedLetter;
}

/**
 * Asks the server for the letter at `link`, and lists the link in Received. Resolves with the result of decryptLetter, or
 * with `{ opensAt, serverTime, envelopeId, paletteId }` before the letter opens. The content never enters the store.
 */
export function fetchReceivedLetter(link) {
    return async (dispatch, getState, { connectivity, crypto, sharedLetters }) => {
        const { id, key } = parseLetterLink(link) ?? {};
        if (!key) {
            throw new AppError('incomplete-link', `link has no ${id ? 'key' : 'id'} of the expected length`);
        }
        if (!(await connectivity.getIsOnline())) {
            throw new AppError('offline', 'the device has no connection');
        }

        // A letter is readable without its link record, as on a full disk.
        const logWriteError = error => logError('saveLinkRecord', error);
        const data = await readSharedLetter(sharedLetters, id).catch(async error => {
            await dispatch(markLinkEnded(id, error)).catch(logWriteError);
            throw error;
        });
        const letter = data.opensAt ? data : await decryptLetter(crypto, data, key);
        await dispatch(saveReceivedLink({ id, link: createCanonicalLink(sharedLetters, link), letter })).catch(
            logWriteError,
        );
        return letter;
    };
}

/** Counts an open of the letter at `link` on the server. */
export function recordReceivedLetterOpen(link) {
    return (dispatch, getState, { sharedLetters }) => sharedLetters.recordLetterOpen(parseLetterLink(link).id);
}

/** Opens an event at `opensAt` that holds `link`, for the user to add to a calendar. It needs no permission. */
export function addLetterToCalendar({ title, opensAt, link }) {
    return async (dispatch, getState, { cacheStore, documentViewer, sharedLetters }) => {
        const calendarEvent = createCalendarEvent({ title, opensAt, link: createCanonicalLink(sharedLetters, link) });
        await cacheStore.saveFile(CALENDAR_FILE_NAME, new TextEncoder().encode(calendarEvent));
        await documentViewer.openFile(cacheStore.getFileUri(CALENDAR_FILE_NAME), 'text/calendar');
    };
}
