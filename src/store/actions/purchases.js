import { AppError } from '~/errors/AppError';
import { logError } from '~/global/logger';
import {
    selectEntitlement,
    selectHasPro,
    selectUnconfirmedTransactionIds,
    selectUser,
    transactionSettled,
    transactionsReceived,
} from '~/store/reducers/account';

import { removeDeletedAccount } from './accountDeletion';
import { saveEntitlement } from './entitlement';

const VERIFICATION_INTERVAL_MS = 24 * 60 * 60 * 1000;

function verifyPurchase(transactionId) {
    return async (dispatch, getState, { accountFunctions, connectivity }) => {
        const userId = selectUser(getState())?.uid;
        if (!(await connectivity.getIsOnline())) {
            throw new AppError('offline', 'verifyPurchase requires a connection');
        }
        try {
            const { entitlement, isRefunded, appAccountToken } = await accountFunctions.verifyPurchase(transactionId);
            // The server holds the entitlement too, so a purchase succeeds on a full disk.
            await dispatch(saveEntitlement({ userId, entitlement })).catch(error => logError('saveEntitlement', error));
            return { hasPro: entitlement?.pro === true, isRefunded, appAccountToken };
        } catch (error) {
            if (error.code === 'account-deleted') {
                await dispatch(removeDeletedAccount(userId));
            }
            throw error;
        }
    };
}

/** Sends a store transaction to the server, then finishes it. The store keeps an unfinished one across launches. */
export function submitTransaction(transactionId) {
    return async (dispatch, getState, { billing }) => {
        dispatch(transactionsReceived([transactionId]));
        try {
            await dispatch(verifyPurchase(transactionId));
        } catch (error) {
            // It stays unfinished in the store, for the account that it belongs to.
            if (error.code === 'purchase-claimed') {
                dispatch(transactionSettled(transactionId));
            }
            throw error;
        }
        await billing.finishTransaction(transactionId).catch(error => logError('finishTransaction', error));
        dispatch(transactionSettled(transactionId));
    };
}

/** Submits every paid transaction that the server has not confirmed. Resolves to 'purchased' or 'refunded'. */
export function confirmPurchase() {
    return async (dispatch, getState) => {
        await Promise.all(selectUnconfirmedTransactionIds(getState()).map(id => dispatch(submitTransaction(id))));
        return selectHasPro(getState()) ? 'purchased' : 'refunded';
    };
}

function isVerificationDue(entitlement) {
    return entitlement?.pro === true && Date.now() - Date.parse(entitlement.verifiedAt) > VERIFICATION_INTERVAL_MS;
}

function refreshEntitlement(userId) {
    return async (dispatch, getState, { accountFunctions }) => {
        const previousEntitlement = selectEntitlement(getState());
        const entitlement = await accountFunctions.getEntitlement(userId);
        // A purchase that was verified during the read is newer than its result.
        if (selectEntitlement(getState()) === previousEntitlement) {
            await dispatch(saveEntitlement({ userId, entitlement }));
        }
        // The server detects a refund only when it queries the store.
        if (isVerificationDue(selectEntitlement(getState()))) {
            await dispatch(verifyPurchase(null));
        }
    };
}

/** Reads the store's unfinished transactions. Online, it submits them and refreshes the entitlement. */
export function syncEntitlement() {
    return async (dispatch, getState, { billing, connectivity }) => {
        const userId = selectUser(getState())?.uid;
        if (!userId) {
            return;
        }
        dispatch(transactionsReceived(await billing.listUnfinishedTransactionIds()));
        if (!(await connectivity.getIsOnline())) {
            return;
        }
        try {
            await dispatch(confirmPurchase());
        } finally {
            await dispatch(refreshEntitlement(userId));
        }
    };
}

/** Buys PRO. Resolves to 'purchased', 'already-owned', 'cancelled', 'pending', 'refunded' or 'unconfirmed'. */
export function buyPro() {
    return async (dispatch, getState, { billing }) => {
        // This request prevents a payment when the account has PRO or is deleted, or the server is unreachable.
        const account = await dispatch(verifyPurchase(null));
        if (account.hasPro) {
            return 'already-owned';
        }
        const { outcome, transactionId } = await billing.buyProduct(account.appAccountToken);
        if (outcome !== 'purchased') {
            return outcome;
        }

        try {
            await dispatch(submitTransaction(transactionId));
        } catch (error) {
            if (!selectUnconfirmedTransactionIds(getState()).includes(transactionId)) {
                throw error;
            }
            logError('submitTransaction', error);
            return 'unconfirmed';
        }
        return selectHasPro(getState()) ? 'purchased' : 'refunded';
    };
}

/** Verifies the account's purchase, or else the store account's. Resolves to 'restored', 'refunded' or 'nothing-to-restore'. */
export function restorePro() {
    return async (dispatch, getState, { billing }) => {
        const account = await dispatch(verifyPurchase(null));
        if (account.hasPro) {
            return 'restored';
        }
        const transactionId = await billing.restorePurchase();
        if (!transactionId) {
            return account.isRefunded ? 'refunded' : 'nothing-to-restore';
        }

        await dispatch(submitTransaction(transactionId));
        return selectHasPro(getState()) ? 'restored' : 'refunded';
    };
}
