const { FieldValue } = require('firebase-admin/firestore');
const { HttpsError } = require('firebase-functions/https');

const { deriveAppAccountToken } = require('../purchases/deriveAppAccountToken');
const { getCallerUid } = require('./getCallerUid');

const MAX_SIGN_IN_AGE_SECONDS = 300;
const DELETE_BATCH_SIZE = 250;

function assertRecentSignIn(token) {
    const signInAgeSeconds = Math.round(Date.now() / 1000 - token.auth_time);
    if (signInAgeSeconds > MAX_SIGN_IN_AGE_SECONDS) {
        const message = `signInAgeSeconds ${signInAgeSeconds} exceeds MAX_SIGN_IN_AGE_SECONDS ${MAX_SIGN_IN_AGE_SECONDS}`;
        throw new HttpsError('failed-precondition', message, { reason: 'recent-sign-in-required' });
    }
}

/** Returns the handler of deleteAccount. Every step is idempotent, so a second call completes an interrupted one. */
function createDeleteAccountHandler({ auth, firestore }) {
    async function deleteOwnedDocuments(collectionName, uid) {
        // select() without fields keeps the ciphertext out of memory.
        const query = firestore.collection(collectionName).where('ownerId', '==', uid).select().limit(DELETE_BATCH_SIZE);

        for (let page = await query.get(); !page.empty; page = await query.get()) {
            const batch = firestore.batch();
            page.docs.forEach(document => batch.delete(document.ref));
            await batch.commit();
        }
    }

    async function deleteAuthUser(uid) {
        try {
            await auth.deleteUser(uid);
        } catch (error) {
            if (error.code !== 'auth/user-not-found') {
                throw error;
            }
        }
    }

    return async function deleteAccount(request) {
        const uid = getCallerUid(request);
        const markerReference = firestore.collection('deletedAccounts').doc(uid);

        // The marker is written first: from then on the rules and verifyPurchase refuse this account's writes.
        if (!(await markerReference.get()).exists) {
            assertRecentSignIn(request.auth.token);
            await markerReference.set({
                appAccountToken: deriveAppAccountToken(uid),
                deletedAt: FieldValue.serverTimestamp(),
            });
        }
        await deleteOwnedDocuments('sharedLetters', uid);
        await firestore.collection('entitlements').doc(uid).delete();
        await deleteOwnedDocuments('purchases', uid);
        await deleteAuthUser(uid);
    };
}

module.exports = { createDeleteAccountHandler };
