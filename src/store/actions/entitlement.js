import { createAsyncThunk } from '@reduxjs/toolkit';

import { AppError } from '~/errors/AppError';
import { logError } from '~/global/logger';
import { ENTITLEMENT_RECORD } from '~/storage/entitlementRecord';
import { readRecord, removeRecords, writeRecords } from '~/storage/records';
import { entitlementChanged, selectEntitlement, selectUser } from '~/store/reducers/account';

const VERIFICATION_INTERVAL_MS = 24 * 60 * 60 * 1000;

// Callers do not unwrap this thunk: the server holds the entitlement, so a failed write must not fail a purchase.
export const saveEntitlement = createAsyncThunk('entitlement/save', async ({ userId, entitlement }, { dispatch, extra }) => {
    dispatch(entitlementChanged({ userId, entitlement }));

    if (entitlement) {
        await writeRecords(extra.keyValueStore, [
            { recordType: ENTITLEMENT_RECORD, record: { ...entitlement, id: userId } },
        ]);
    } else {
        await removeRecords(extra.keyValueStore, [{ recordType: ENTITLEMENT_RECORD, id: userId }]);
    }
});

/** Loads the account's stored entitlement, which is what keeps PRO unlocked offline. */
export const loadEntitlement = createAsyncThunk('entitlement/load', async (userId, { dispatch, extra }) => {
    dispatch(entitlementChanged({ userId, entitlement: await readRecord(extra.keyValueStore, ENTITLEMENT_RECORD, userId) }));
});

function verifyPurchase(transactionId) {
    return async (dispatch, getState, { accountFunctions, connectivity }) => {
        if (!(await connectivity.getIsOnline())) {
            throw new AppError('offline', 'verifyPurchase requires a connection');
        }
        const userId = selectUser(getState()).uid;
        const { entitlement, isRefunded, appAccountToken } = await accountFunctions.verifyPurchase(transactionId);
        await dispatch(saveEntitlement({ userId, entitlement }));
        return { hasPro: entitlement?.pro === true, isRefunded, appAccountToken };
    };
}

/** Sends a store transaction to the server, then finishes it. The store keeps an unfinished one across launches. */
export const submitTransaction = createAsyncThunk(
    'entitlement/submitTransaction',
    async (transactionId, { dispatch, extra }) => {
        const { hasPro } = await dispatch(verifyPurchase(transactionId));
        await extra.billing.finishTransaction(transactionId).catch(error => logError('finishTransaction', error));
        return { hasPro };
    },
);

function isVerificationDue(entitlement) {
    return entitlement?.pro === true && Date.now() - Date.parse(entitlement.verifiedAt) > VERIFICATION_INTERVAL_MS;
}

/** Submits unfinished store transactions and refreshes the entitlement. Does nothing offline or signed out. */
export const syncEntitlement = createAsyncThunk('entitlement/sync', async (_, { dispatch, getState, extra }) => {
    const userId = selectUser(getState())?.uid;
    if (!userId || !(await extra.connectivity.getIsOnline())) {
        return;
    }
    for (const transactionId of await extra.billing.listUnfinishedTransactionIds()) {
        await dispatch(submitTransaction(transactionId));
    }

    const previousEntitlement = selectEntitlement(getState());
    const entitlement = await extra.accountFunctions.getEntitlement(userId);
    // A purchase that was verified during the read is newer than its result.
    if (selectEntitlement(getState()) === previousEntitlement) {
        await dispatch(saveEntitlement({ userId, entitlement }));
    }
    // The server learns of a refund only when it asks the store.
    if (isVerificationDue(selectEntitlement(getState()))) {
        await dispatch(verifyPurchase(null));
    }
});

/** Buys PRO. Resolves to 'purchased', 'already-owned', 'cancelled', 'pending', 'refunded' or 'unverified'. */
export const buyPro = createAsyncThunk('entitlement/buy', async (_, { dispatch, extra }) => {
    // The server is asked first, so nobody pays twice or pays while it is unreachable.
    const account = await dispatch(verifyPurchase(null));
    if (account.hasPro) {
        return 'already-owned';
    }
    const { outcome, transactionId } = await extra.billing.buyProduct(account.appAccountToken);
    if (outcome !== 'purchased') {
        return outcome;
    }

    try {
        const { hasPro } = await dispatch(submitTransaction(transactionId)).unwrap();
        return hasPro ? 'purchased' : 'refunded';
    } catch (error) {
        if (error.code === 'purchase-claimed') {
            throw error;
        }
        return 'unverified';
    }
});

/** Verifies the account's purchase, or else the store account's. Resolves to 'restored', 'refunded' or 'nothing-to-restore'. */
export const restorePro = createAsyncThunk('entitlement/restore', async (_, { dispatch, extra }) => {
    const account = await dispatch(verifyPurchase(null));
    if (account.hasPro) {
        return 'restored';
    }
    const transactionId = await extra.billing.restorePurchase();
    if (!transactionId) {
        return account.isRefunded ? 'refunded' : 'nothing-to-restore';
    }

    const { hasPro } = await dispatch(submitTransaction(transactionId)).unwrap();
    return hasPro ? 'restored' : 'refunded';
});
