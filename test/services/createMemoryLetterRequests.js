import { AppError } from '~/errors/AppError';

const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_CIPHERTEXT_LENGTH = 524_288;
const MAX_DAILY_LETTER_COUNT = 200;
const MAX_DAILY_BYTE_COUNT = 20_000_000;
const MAX_OPEN_COUNT = 1000;
const MAX_PAGE_SIZE = 500;

function assertAllowed(isAllowed, ruleDescription) {
    if (!isAllowed) {
        throw new AppError('permission-denied', `the rules require ${ruleDescription}`);
    }
}

/** Returns the sharedLetters requests on an in-memory `server`. They fail where the rules and the functions do. */
export function createMemoryLetterRequests(server, session) {
    const { letters, usage } = server;
    const isOwner = letter => letter.ownerId === session.getUser()?.uid;
    const hasPassed = isoTime => Date.parse(isoTime) <= server.getTimeMs();
    const getServerTime = () => new Date(server.getTimeMs()).toISOString();

    function getState(letter) {
        if (letter.revoked) {
            return 'revoked';
        }
        if (hasPassed(letter.expiresAt)) {
            return 'expired';
        }
        return letter.opensAt && !hasPassed(letter.opensAt) ? 'scheduled' : 'active';
    }

    function getUsage(ownerId) {
        const resetsAt = new Date((Math.floor(server.getTimeMs() / DAY_MS) + 1) * DAY_MS).toISOString();
        const storedUsage = usage.get(ownerId);
        return storedUsage && !hasPassed(storedUsage.resetsAt) ? storedUsage : { letterCount: 0, byteCount: 0, resetsAt };
    }

    function getQuotaResetTime(ownerId) {
        const { letterCount, byteCount, resetsAt } = getUsage(ownerId);
        return letterCount >= MAX_DAILY_LETTER_COUNT || byteCount >= MAX_DAILY_BYTE_COUNT ? resetsAt : null;
    }

    function updateLetter(id, getChanges) {
        if (letters.has(id)) {
            letters.set(id, { ...letters.get(id), ...getChanges(letters.get(id)) });
        }
    }

    function getSharedLetter(id) {
        const letter = letters.get(id) ?? null;
        assertAllowed(!hasPassed(letter?.expiresAt), 'a future expiresAt');
        assertAllowed(!letter?.opensAt || hasPassed(letter.opensAt) || isOwner(letter), 'the owner before opensAt');
        return letter;
    }

    function createSharedLetter(id, { expiresAt = null, opensAt = null, ...fields }) {
        const storedLetter = getSharedLetter(id);
        if (storedLetter?.revoked) {
            throw new AppError('revoked', 'the stored document has revoked true');
        }
        if (storedLetter) {
            return;
        }
        const { ownerId, ciphertext } = fields;
        assertAllowed(isOwner(fields), 'the owner');
        assertAllowed(server.hasAccount(ownerId), 'an account that is not deleted');
        assertAllowed(ciphertext.length <= MAX_CIPHERTEXT_LENGTH, 'a ciphertext within MAX_CIPHERTEXT_LENGTH');
        assertAllowed(!hasPassed(expiresAt), 'a future expiresAt');
        assertAllowed(!expiresAt || !opensAt || expiresAt > opensAt, 'expiresAt after opensAt');
        assertAllowed(getQuotaResetTime(ownerId) === null, 'usage within the quota');

        const { letterCount, byteCount, resetsAt } = getUsage(ownerId);
        usage.set(ownerId, { letterCount: letterCount + 1, byteCount: byteCount + ciphertext.length, resetsAt });
        letters.set(id, { ...fields, expiresAt, opensAt, createdAt: getServerTime(), revoked: false, openCount: 0 });
    }

    function getReaderData(id) {
        const state = letters.has(id) ? getState(letters.get(id)) : 'not-found';
        if (state !== 'active' && state !== 'scheduled') {
            throw new AppError(state, `the letter's state is ${state}`);
        }
        const { ciphertext, nonce, opensAt, envelopeId, paletteId } = letters.get(id);
        return state === 'active' ? { ciphertext, nonce } : { opensAt, serverTime: getServerTime(), envelopeId, paletteId };
    }

    function describeLetter(id) {
        const { envelopeId, paletteId, createdAt, opensAt = null, expiresAt = null, openCount } = letters.get(id);
        return { id, state: getState(letters.get(id)), envelopeId, paletteId, createdAt, opensAt, expiresAt, openCount };
    }

    function listSharedLetters({ pageToken, pageSize = MAX_PAGE_SIZE } = {}) {
        if (!session.getUser()) {
            throw new AppError('session-expired', 'no user is signed in');
        }
        const ids = [...letters.keys()].filter(id => isOwner(letters.get(id)) && id > (pageToken ?? '')).sort();
        return {
            letters: ids.slice(0, pageSize).map(describeLetter),
            nextPageToken: ids.length > pageSize ? ids[pageSize - 1] : null,
            serverTime: getServerTime(),
            quotaResetsAt: getQuotaResetTime(session.getUser().uid),
        };
    }

    return {
        createSharedLetter,
        getSharedLetter,
        getReaderData,
        listSharedLetters,
        revokeSharedLetter(id) {
            assertAllowed(!letters.has(id) || isOwner(letters.get(id)), 'the owner');
            updateLetter(id, () => ({ revoked: true, ciphertext: '' }));
        },
        deleteSharedLetter(id) {
            assertAllowed(letters.has(id) ? isOwner(letters.get(id)) : session.getUser(), 'the owner');
            letters.delete(id);
        },
        recordLetterOpen: id => updateLetter(id, letter => ({ openCount: Math.min(letter.openCount + 1, MAX_OPEN_COUNT) })),
    };
}
