import * as logger from 'firebase-functions/logger';

import { createAdminClients } from '../../../test/services/createAdminClients';
import { createDeleteAccountHandler } from '../../account/createDeleteAccountHandler';
import { createAppStoreVerifier } from '../createAppStoreVerifier';
import { createVerifyPurchaseHandler } from '../createVerifyPurchaseHandler';
import { startAppStoreServer } from './startAppStoreServer';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));

const { auth, firestore, closeClients } = createAdminClients();
let appStore;
let handleVerifyPurchase;

beforeAll(async () => {
    appStore = await startAppStoreServer();
    handleVerifyPurchase = createVerifyPurchaseHandler({ firestore, purchaseVerifier: createAppStoreVerifier(appStore) });
});
afterEach(() => {
    appStore.setProductionReply(null);
    logger.error.mockClear();
});
afterAll(async () => {
    appStore.stopServer();
    await closeClients();
});

async function createAccount() {
    const { uid } = await auth.createUser({});
    const requestAuth = { uid, token: { auth_time: Date.now() / 1000 } };
    const verifyPurchase = transactionId => handleVerifyPurchase({ auth: requestAuth, data: { transactionId } });

    return {
        uid,
        verifyPurchase,
        buyProduct: async fields =>
            appStore.addTransaction({ appAccountToken: (await verifyPurchase()).appAccountToken, ...fields }),
        deleteAccount: () => createDeleteAccountHandler({ auth, firestore })({ auth: requestAuth }),
        readIsPro: async () => (await firestore.doc(`entitlements/${uid}`).get()).get('pro') ?? false,
    };
}

async function createProAccount() {
    const account = await createAccount();
    const transactionId = await account.buyProduct();
    await account.verifyPurchase(transactionId);
    return { ...account, transactionId };
}

describe('a new purchase', () => {
    test.each(['Production', 'Sandbox'])('in the %s environment unlocks PRO', async environment => {
        const account = await createAccount();

        const { entitlement } = await account.verifyPurchase(await account.buyProduct({ environment }));

        expect(entitlement).toEqual({
            userId: account.uid,
            pro: true,
            purchaseId: expect.any(String),
            verifiedAt: expect.any(String),
        });
        expect(await account.readIsPro()).toBe(true);
    });

    test('in the sandbox unlocks PRO before the first release, when production returns 401', async () => {
        const account = await createAccount();
        appStore.setProductionReply({ status: 401, body: '' });

        await account.verifyPurchase(await account.buyProduct({ environment: 'Sandbox' }));

        expect(await account.readIsPro()).toBe(true);
    });

    test('gets a UUID as its appAccountToken', async () => {
        const { appAccountToken } = await (await createAccount()).verifyPurchase();

        expect(appAccountToken).toMatch(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
    });

    test('can be verified twice', async () => {
        const account = await createProAccount();

        const { entitlement } = await account.verifyPurchase(account.transactionId);

        expect(entitlement.pro).toBe(true);
    });

    test.each([
        ['another app', { bundleId: 'app.other' }, 'purchase-not-found'],
        ['another product', { productId: 'app.deckle.other' }, 'purchase-not-found'],
        ['no account', { appAccountToken: undefined }, 'purchase-claimed'],
    ])('for %s is rejected', async (description, fields, expectedReason) => {
        const account = await createAccount();

        await expect(account.verifyPurchase(await account.buyProduct(fields))).rejects.toMatchObject({
            details: { reason: expectedReason },
        });
        expect(await account.readIsPro()).toBe(false);
    });

    test.each(['1', 'fake_00000000-0000-8000-8000-000000000000_1'])(
        'with the unknown id %s is rejected',
        async transactionId => {
            const account = await createAccount();

            await expect(account.verifyPurchase(transactionId)).rejects.toMatchObject({
                details: { reason: 'purchase-not-found' },
            });
        },
    );
});

describe('another account', () => {
    const CLAIMED_ERROR = { details: { reason: 'purchase-claimed' } };

    test('cannot use a verified purchase', async () => {
        const [buyer, otherAccount] = [await createProAccount(), await createAccount()];

        await expect(otherAccount.verifyPurchase(buyer.transactionId)).rejects.toMatchObject(CLAIMED_ERROR);
    });

    test('cannot claim a purchase before its buyer does', async () => {
        const [buyer, otherAccount] = [await createAccount(), await createAccount()];

        await expect(otherAccount.verifyPurchase(await buyer.buyProduct())).rejects.toMatchObject(CLAIMED_ERROR);
    });

    test("can claim a purchase after the buyer's account is deleted", async () => {
        const [buyer, otherAccount] = [await createProAccount(), await createAccount()];
        await buyer.deleteAccount();

        await otherAccount.verifyPurchase(buyer.transactionId);

        expect(await otherAccount.readIsPro()).toBe(true);
    });

    test('can claim a purchase that a deleted account paid for but never verified', async () => {
        const [buyer, otherAccount] = [await createAccount(), await createAccount()];
        const transactionId = await buyer.buyProduct();
        await buyer.deleteAccount();

        await otherAccount.verifyPurchase(transactionId);

        expect(await otherAccount.readIsPro()).toBe(true);
    });

    test('cannot claim a restored transaction of a purchase that a second account has claimed', async () => {
        const [buyer, secondAccount, thirdAccount] = [
            await createProAccount(),
            await createAccount(),
            await createAccount(),
        ];
        const restoredTransactionId = await buyer.buyProduct({ originalTransactionId: buyer.transactionId });
        await buyer.deleteAccount();
        await secondAccount.verifyPurchase(buyer.transactionId);

        await expect(thirdAccount.verifyPurchase(restoredTransactionId)).rejects.toMatchObject(CLAIMED_ERROR);
    });
});

describe('a call without a transaction', () => {
    test('returns no entitlement for an account that bought nothing', async () => {
        const account = await createAccount();

        expect(await account.verifyPurchase()).toMatchObject({ entitlement: null, isRefunded: false });
    });

    test("restores the account's purchase", async () => {
        const account = await createProAccount();

        expect(await account.verifyPurchase()).toMatchObject({ entitlement: { pro: true } });
    });

    test('locks PRO after a refund', async () => {
        const account = await createProAccount();
        appStore.refundTransaction(account.transactionId);

        expect(await account.verifyPurchase()).toMatchObject({ entitlement: { pro: false }, isRefunded: true });
        expect(await account.readIsPro()).toBe(false);
    });

    test.each([
        [401, 'Unauthenticated', undefined],
        [429, '{"errorCode":4290000}', 4290000],
        [500, '{"errorCode":5000001}', 5000001],
    ])('keeps PRO and logs only the status when Apple returns %i', async (status, body, errorCode) => {
        const account = await createProAccount();
        appStore.setProductionReply({ status, body });

        await expect(account.verifyPurchase()).rejects.toMatchObject({ code: 'unavailable' });
        expect(await account.readIsPro()).toBe(true);
        expect(logger.error.mock.calls).toEqual([
            [`findTransaction failed: App Store Server API returned status ${status}, errorCode ${errorCode}`],
        ]);
    });
});

test('the refund of an earlier purchase does not lock a later one', async () => {
    const account = await createProAccount();
    appStore.refundTransaction(account.transactionId);
    await account.verifyPurchase(await account.buyProduct({ originalTransactionId: account.transactionId }));

    await account.verifyPurchase(account.transactionId);

    expect(await account.readIsPro()).toBe(true);
});

test("a deleted account's token creates no entitlement", async () => {
    const account = await createProAccount();
    await account.deleteAccount();

    await expect(account.verifyPurchase(account.transactionId)).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(await account.readIsPro()).toBe(false);
});

test("a deleted account's token gets no appAccountToken", async () => {
    const account = await createAccount();
    await account.deleteAccount();

    await expect(account.verifyPurchase()).rejects.toMatchObject({ details: { reason: 'account-deleted' } });
});

test('a signed-out call is rejected', async () => {
    await expect(handleVerifyPurchase({ data: {} })).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each([['text'], [{ transactionId: 1 }], [{ transactionId: '' }], [{ transactionId: '../history/1' }], [{ pro: true }]])(
    'the data %j is rejected',
    async data => {
        await expect(handleVerifyPurchase({ auth: { uid: 'uid' }, data })).rejects.toMatchObject({
            code: 'invalid-argument',
        });
    },
);
