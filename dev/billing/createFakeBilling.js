import { createFakeTransactionId } from './fakeTransactionId';

const DISPLAY_PRICE = '£7.99';

/** Returns a Billing service for one store account that charges nothing. Like StoreKit, it sells the product once. */
export function createFakeBilling() {
    let ownedTransactionId = null;
    let isFinished = false;

    return {
        getStatus: async () => ({ isAvailable: true, displayPrice: DISPLAY_PRICE }),
        async buyProduct(appAccountToken) {
            ownedTransactionId ??= createFakeTransactionId(appAccountToken);
            return { outcome: 'purchased', transactionId: ownedTransactionId };
        },
        restorePurchase: async () => ownedTransactionId,
        listUnfinishedTransactionIds: async () => (ownedTransactionId && !isFinished ? [ownedTransactionId] : []),
        async finishTransaction(transactionId) {
            isFinished ||= transactionId === ownedTransactionId;
        },
        subscribeToTransactions: () => () => {},
    };
}
