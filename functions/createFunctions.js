const { initializeApp } = require('firebase-admin/app');
const { getAuth } = require('firebase-admin/auth');
const { getFirestore } = require('firebase-admin/firestore');
const { onDocumentCreated } = require('firebase-functions/firestore');
const { onCall, onRequest } = require('firebase-functions/https');
const { runWith } = require('firebase-functions/v1');

const { createDeleteAccountHandler } = require('./account/createDeleteAccountHandler');
const { deleteAccountData } = require('./account/deleteAccountData');
const { createCountLetterUsageHandler } = require('./letters/createCountLetterUsageHandler');
const { createListSharedLettersHandler } = require('./letters/createListSharedLettersHandler');
const { createVerifyPurchaseHandler } = require('./purchases/createVerifyPurchaseHandler');
const { createReaderHandler } = require('./reader/createReaderHandler');

// The readerMemory benchmark checks that `concurrency` requests for the largest letter fit in `memory`.
const READER_OPTIONS = { maxInstances: 10, concurrency: 80, memory: '512MiB', timeoutSeconds: 30, invoker: 'public' };
const LIST_LETTERS_OPTIONS = { maxInstances: 3, timeoutSeconds: 30 };
const COUNT_USAGE_OPTIONS = { maxInstances: 10, timeoutSeconds: 60, failurePolicy: true };
const VERIFY_PURCHASE_OPTIONS = { maxInstances: 3, timeoutSeconds: 30 };
const DELETE_ACCOUNT_OPTIONS = { maxInstances: 3, timeoutSeconds: 300 };

/** Returns the Cloud Functions. `purchaseSecrets` are the secret parameters that `purchaseVerifier` reads. */
function createFunctions({ purchaseVerifier, purchaseSecrets, getAppLinkSettings, getSiteSettings }) {
    const app = initializeApp();
    const auth = getAuth(app);
    const firestore = getFirestore(app);

    return {
        serveReader: onRequest(READER_OPTIONS, createReaderHandler({ firestore, getAppLinkSettings, getSiteSettings })),
        listSharedLetters: onCall(LIST_LETTERS_OPTIONS, createListSharedLettersHandler({ firestore })),
        // A 1st gen trigger, because a 2nd gen event is limited to 512 KB, which the largest letters exceed.
        countLetterUsage: runWith(COUNT_USAGE_OPTIONS)
            .firestore.document('sharedLetters/{letterId}')
            .onCreate(createCountLetterUsageHandler({ firestore })),
        verifyPurchase: onCall(
            { ...VERIFY_PURCHASE_OPTIONS, secrets: purchaseSecrets },
            createVerifyPurchaseHandler({ firestore, purchaseVerifier }),
        ),
        deleteAccount: onCall(DELETE_ACCOUNT_OPTIONS, createDeleteAccountHandler({ auth, firestore })),
        // The phone may never call again after a deleteAccount call was interrupted.
        finishAccountDeletion: onDocumentCreated(
            { ...DELETE_ACCOUNT_OPTIONS, document: 'deletedAccounts/{uid}', retry: true },
            event => deleteAccountData({ auth, firestore }, event.params.uid),
        ),
    };
}

module.exports = { createFunctions, READER_OPTIONS };
