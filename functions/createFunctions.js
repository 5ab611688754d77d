const { initializeApp } = require('firebase-admin/app');
const { getAuth } = require('firebase-admin/auth');
const { getFirestore } = require('firebase-admin/firestore');
const { onCall, onRequest } = require('firebase-functions/https');

const { createDeleteAccountHandler } = require('./account/createDeleteAccountHandler');
const { createVerifyPurchaseHandler } = require('./purchases/createVerifyPurchaseHandler');
const { createReaderHandler } = require('./reader/createReaderHandler');

const READER_OPTIONS = { maxInstances: 10, timeoutSeconds: 30, invoker: 'public' };
const VERIFY_PURCHASE_OPTIONS = { maxInstances: 3, timeoutSeconds: 30 };
const DELETE_ACCOUNT_OPTIONS = { maxInstances: 3, timeoutSeconds: 300 };

/** Returns the Cloud Functions. `purchaseSecrets` are the secret parameters that `purchaseVerifier` reads. */
function createFunctions({ purchaseVerifier, purchaseSecrets, getAppLinkSettings }) {
    const app = initializeApp();
    const auth = getAuth(app);
    const firestore = getFirestore(app);

    return {
        serveReader: onRequest(READER_OPTIONS, createReaderHandler({ firestore, getAppLinkSettings })),
        verifyPurchase: onCall(
            { ...VERIFY_PURCHASE_OPTIONS, secrets: purchaseSecrets },
            createVerifyPurchaseHandler({ firestore, purchaseVerifier }),
        ),
        deleteAccount: onCall(DELETE_ACCOUNT_OPTIONS, createDeleteAccountHandler({ auth, firestore })),
    };
}

module.exports = { createFunctions };
