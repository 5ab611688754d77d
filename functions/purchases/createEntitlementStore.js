const { createHash } = require('node:crypto');
const { Timestamp } = require('firebase-admin/firestore');
const { HttpsError } = require('firebase-functions/https');

const { deriveAppAccountToken } = require('./deriveAppAccountToken');

// A restored transaction has a new transactionId, and a purchase after a refund can reuse the originalTransactionId.
// The pair below is the same for every copy of one payment and differs between buyers.
function derivePurchaseId({ originalTransactionId, appAccountToken }) {
    return createHash('sha256').update(`${originalTransactionId}:${appAccountToken}`).digest('hex');
}

// An ID token stays valid for up to an hour after its account is deleted.
function assertAccountExists(deletionMarker) {
    if (deletionMarker.exists) {
        throw new HttpsError('unauthenticated', 'the account of request.auth is deleted', { reason: 'account-deleted' });
    }
}

/** Returns the reads and writes of the entitlements and purchases collections. */
function createEntitlementStore(firestore) {
    const entitlements = firestore.collection('entitlements');
    const purchases = firestore.collection('purchases');
    const deletedAccounts = firestore.collection('deletedAccounts');

    /** Resolves to the transactionId behind the account's entitlement, or null. Rejects for a deleted account. */
    async function findTransactionId(uid) {
        const [deletionMarker, entitlement] = await firestore.getAll(deletedAccounts.doc(uid), entitlements.doc(uid));
        assertAccountExists(deletionMarker);
        if (!entitlement.exists) {
            return null;
        }
        const purchase = await purchases.doc(entitlement.get('purchaseId')).get();
        return purchase.get('transactionId') ?? null;
    }

    async function isClaimAllowed(transaction, { uid, purchase, appAccountToken }) {
        if (purchase.exists) {
            return purchase.get('ownerId') === uid;
        }
        if (appAccountToken === deriveAppAccountToken(uid)) {
            return true;
        }
        const deletedBuyers = await transaction.get(deletedAccounts.where('appAccountToken', '==', appAccountToken));
        return !deletedBuyers.empty;
    }

    /** Links a verified store transaction to the account and resolves to the account's entitlement, or null. */
    function applyStoreTransaction(uid, storeTransaction) {
        const { transactionId, appAccountToken, isRefunded } = storeTransaction;
        const purchaseId = derivePurchaseId(storeTransaction);

        return firestore.runTransaction(async transaction => {
            const references = [deletedAccounts.doc(uid), purchases.doc(purchaseId), entitlements.doc(uid)];
            const [deletionMarker, purchase, storedEntitlement] = await transaction.getAll(...references);
            assertAccountExists(deletionMarker);

            // The refund of an earlier purchase, or of another account's, must not revoke this account's entitlement.
            const isLinked =
                storedEntitlement.get('purchaseId') === purchaseId && purchase.get('transactionId') === transactionId;
            if (isRefunded && !isLinked) {
                return storedEntitlement.data() ?? null;
            }
            if (!(await isClaimAllowed(transaction, { uid, purchase, appAccountToken }))) {
                throw new HttpsError('permission-denied', 'transactionId belongs to another account', {
                    reason: 'purchase-claimed',
                });
            }

            const entitlement = { pro: !isRefunded, purchaseId, verifiedAt: Timestamp.now() };
            transaction.set(purchase.ref, { ownerId: uid, transactionId });
            transaction.set(storedEntitlement.ref, entitlement);
            return entitlement;
        });
    }

    return { findTransactionId, applyStoreTransaction };
}

module.exports = { createEntitlementStore };
