const { HttpsError } = require('firebase-functions/https');
const logger = require('firebase-functions/logger');
const v = require('valibot');

const { getCallerUid } = require('../account/getCallerUid');
const { createEntitlementStore } = require('./createEntitlementStore');
const { deriveAppAccountToken } = require('./deriveAppAccountToken');

const TRANSACTION_ID_PATTERN = /^[\w-]{1,128}$/;
const REQUEST_SCHEMA = v.nullish(
    v.strictObject({ transactionId: v.nullish(v.pipe(v.string(), v.regex(TRANSACTION_ID_PATTERN))) }),
    {},
);

function parseTransactionId(data) {
    const result = v.safeParse(REQUEST_SCHEMA, data);
    if (!result.success) {
        throw new HttpsError(
            'invalid-argument',
            `data may hold only a transactionId that matches ${TRANSACTION_ID_PATTERN}`,
        );
    }
    return result.output.transactionId;
}

function createResponse(uid, { entitlement, isRefunded }) {
    return {
        entitlement: entitlement && {
            ...entitlement,
            userId: uid,
            verifiedAt: entitlement.verifiedAt.toDate().toISOString(),
        },
        isRefunded,
        appAccountToken: deriveAppAccountToken(uid),
    };
}

/** Returns the handler of verifyPurchase. Without a transactionId it verifies the account's stored transaction again. */
function createVerifyPurchaseHandler({ firestore, purchaseVerifier }) {
    const entitlementStore = createEntitlementStore(firestore);

    async function getStoreTransaction(transactionId) {
        const storeTransaction = await purchaseVerifier.findTransaction(transactionId).catch(error => {
            logger.error(`findTransaction failed: ${error.message}`);
            throw new HttpsError('unavailable', 'the store returned no result for transactionId');
        });
        if (!storeTransaction) {
            throw new HttpsError('not-found', 'transactionId is not a purchase of PRO', { reason: 'purchase-not-found' });
        }
        return storeTransaction;
    }

    return async function verifyPurchase(request) {
        const uid = getCallerUid(request);
        const transactionId = parseTransactionId(request.data) ?? (await entitlementStore.findTransactionId(uid));
        if (!transactionId) {
            return createResponse(uid, { entitlement: null, isRefunded: false });
        }

        const storeTransaction = await getStoreTransaction(transactionId);
        const entitlement = await entitlementStore.applyStoreTransaction(uid, storeTransaction);
        return createResponse(uid, { entitlement, isRefunded: storeTransaction.isRefunded });
    };
}

module.exports = { createVerifyPurchaseHandler };
