import { doc, getDoc } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import { runAccountRequest } from './runAccountRequest';

const DELETE_ACCOUNT_TIMEOUT_MS = 60_000;

/** Returns the server operations on the signed-in account. */
export function createAccountFunctions({ firestore, functions }) {
    async function callFunction(functionName, data, timeoutMs) {
        const response = await runAccountRequest(() => httpsCallable(functions, functionName)(data), timeoutMs);
        return response.data;
    }

    return {
        /** Resolves to `{ userId, pro, purchaseId, verifiedAt }`, or null for an account without a purchase. */
        async getEntitlement(userId) {
            const snapshot = await runAccountRequest(() => getDoc(doc(firestore, 'entitlements', userId)));
            if (!snapshot.exists()) {
                return null;
            }
            const { pro, purchaseId, verifiedAt } = snapshot.data();
            return { userId, pro, purchaseId, verifiedAt: verifiedAt.toDate().toISOString() };
        },
        /** Resolves to `{ entitlement, isRefunded, appAccountToken }`. A null `transactionId` selects the stored purchase. */
        verifyPurchase: transactionId => callFunction('verifyPurchase', { transactionId }),
        /** `request` is `{ userId, requestId }`. Once the server has accepted it, it can be repeated without a session. */
        deleteAccount: request => callFunction('deleteAccount', request, DELETE_ACCOUNT_TIMEOUT_MS),
    };
}
