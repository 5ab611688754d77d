const { FieldValue } = require('firebase-admin/firestore');
const { HttpsError } = require('firebase-functions/https');
const v = require('valibot');

const { deriveAppAccountToken } = require('../purchases/deriveAppAccountToken');
const { deleteAccountData } = require('./deleteAccountData');
const { getCallerUid } = require('./getCallerUid');

const MAX_SIGN_IN_AGE_SECONDS = 300;
const REQUEST_SCHEMA = v.nullish(
    v.strictObject({
        userId: v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,128}$/)),
        requestId: v.pipe(v.string(), v.uuid()),
    }),
);

function parseRequest(request) {
    if (!v.is(REQUEST_SCHEMA, request.data)) {
        throw new HttpsError('invalid-argument', 'data must be null, or hold a userId and a UUID as requestId');
    }
    return request.data ?? { userId: getCallerUid(request) };
}

function assertCallerIsUser(request, userId) {
    if (getCallerUid(request) !== userId) {
        throw new HttpsError('permission-denied', 'userId is not the uid of request.auth', { reason: 'wrong-account' });
    }
}

function assertRecentSignIn(token) {
    const signInAgeSeconds = Math.round(Date.now() / 1000 - token.auth_time);
    if (signInAgeSeconds > MAX_SIGN_IN_AGE_SECONDS) {
        const message = `signInAgeSeconds ${signInAgeSeconds} exceeds MAX_SIGN_IN_AGE_SECONDS ${MAX_SIGN_IN_AGE_SECONDS}`;
        throw new HttpsError('failed-precondition', message, { reason: 'recent-sign-in-required' });
    }
}

/**
 * Returns the handler of deleteAccount. Its optional data is `{ userId, requestId }`. A call that repeats an accepted
 * requestId needs no session, because a client that lost the response no longer has one.
 */
function createDeleteAccountHandler({ auth, firestore }) {
    // From this write on, the rules and verifyPurchase reject the account, and a trigger retries its deletion.
    async function markAccountDeleted(request, { marker, requestId }) {
        assertCallerIsUser(request, marker.id);
        if (!marker.exists) {
            assertRecentSignIn(request.auth.token);
        }
        const fields = {
            appAccountToken: deriveAppAccountToken(marker.id),
            deletedAt: FieldValue.serverTimestamp(),
            ...(requestId && { requestIds: FieldValue.arrayUnion(requestId) }),
        };
        await marker.ref.set(fields, { merge: true });
    }

    return async function deleteAccount(request) {
        const { userId, requestId } = parseRequest(request);
        const marker = await firestore.collection('deletedAccounts').doc(userId).get();

        if (!marker.get('requestIds')?.includes(requestId)) {
            await markAccountDeleted(request, { marker, requestId });
        }
        await deleteAccountData({ auth, firestore }, userId);
    };
}

module.exports = { createDeleteAccountHandler };
