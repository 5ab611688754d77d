import { Platform } from 'react-native';
import { requireNativeModule } from 'expo';

import { AppError } from '~/errors/AppError';

const PRO_PRODUCT_ID = 'app.deckle.pro';

async function runStoreRequest(request) {
    try {
        return await request;
    } catch (error) {
        throw new AppError('store-failed', `StoreKit request failed: ${error.message}`, { cause: error });
    }
}

function createStoreKitBilling(storeBilling) {
    return {
        async getStatus() {
            const displayPrice = await runStoreRequest(storeBilling.getDisplayPrice(PRO_PRODUCT_ID));
            return { isAvailable: true, displayPrice };
        },
        /** Resolves to `{ outcome: 'purchased', transactionId }`, `{ outcome: 'pending' }` or `{ outcome: 'cancelled' }`. */
        buyProduct: appAccountToken => runStoreRequest(storeBilling.purchaseProduct(PRO_PRODUCT_ID, appAccountToken)),
        /** Resolves to the id of the transaction by which the store account owns the product, or null. */
        restorePurchase: async () => (await runStoreRequest(storeBilling.restoreTransactionId(PRO_PRODUCT_ID))) ?? null,
        listUnfinishedTransactionIds: () => runStoreRequest(storeBilling.listUnfinishedTransactionIds()),
        finishTransaction: transactionId => runStoreRequest(storeBilling.finishTransaction(transactionId)),
        /** Calls `listener(transactionId)` for a transaction that completes outside buyProduct, or is refunded. */
        subscribeToTransactions(listener) {
            const subscription = storeBilling.addListener('onTransactionUpdated', event => listener(event.transactionId));
            return () => subscription.remove();
        },
    };
}

// Google Play sells only through its Billing Library, which the app does not include.
function createUnavailableBilling() {
    return {
        getStatus: async () => ({ isAvailable: false, displayPrice: null }),
        async buyProduct() {
            throw new AppError('store-failed', 'this platform has no StoreBilling module');
        },
        restorePurchase: async () => null,
        listUnfinishedTransactionIds: async () => [],
        finishTransaction: async () => {},
        subscribeToTransactions: () => () => {},
    };
}

/** Returns the Billing service: StoreKit 2 on iOS, and one that reports buying as unavailable on Android. */
export function createBilling() {
    return Platform.OS === 'ios' ? createStoreKitBilling(requireNativeModule('StoreBilling')) : createUnavailableBilling();
}
