import { subHours } from 'date-fns/subHours';

import { createStore } from '~/store/createStore';
import { selectHasPro, userChanged } from '~/store/reducers/account';

import { createEmulatorServices } from '../../../../dev/createEmulatorServices';
import { createEmulatorAccount } from '../../../../test/services/createEmulatorAccount';
import { createFakeConnectivity } from '../../../../test/services/createFakeConnectivity';
import { TEST_ACCOUNT } from '../../../../test/services/createMemoryBackendServices';
import { createMemoryKeyValueStore } from '../../../../test/services/createMemoryKeyValueStore';
import { createMemorySecureStore } from '../../../../test/services/createMemorySecureStore';
import { createTestServices } from '../../../../test/services/createTestServices';
import { killAtCall } from '../../../../test/services/interceptCalls';
import { startAccountSync } from '../account';
import { loadEntitlement } from '../entitlement';
import { buyPro, restorePro, syncEntitlement } from '../purchases';

const STEP_METHODS = {
    accountFunctions: ['verifyPurchase'],
    billing: ['buyProduct', 'restorePurchase', 'finishTransaction'],
    keyValueStore: ['setItems', 'removeItems'],
};
// verifyPurchase, its record write, the store request, verifyPurchase, its record write, finishTransaction.
const STEP_NUMBERS = [1, 2, 3, 4, 5, 6];
const PAYMENT_STEP_NUMBER = 3;

afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
});

async function createDevice({ account, billing } = {}) {
    const keyValueStore = createMemoryKeyValueStore();
    const backend = createEmulatorServices({ keyValueStore, secureStore: createMemorySecureStore() });
    const deviceAccount = account ?? (await createEmulatorAccount());
    const user = await backend.auth.signIn(deviceAccount);
    const services = {
        ...backend,
        billing: billing ?? backend.billing,
        keyValueStore,
        connectivity: createFakeConnectivity(),
    };
    return { account: deviceAccount, user, services };
}

async function launchApp({ user, services }) {
    const store = createStore(services);
    store.dispatch(userChanged(user));
    // The app only logs a failed load or sync.
    await Promise.allSettled([store.dispatch(loadEntitlement(user.uid))]);
    await Promise.allSettled([store.dispatch(syncEntitlement())]);
    return { dispatch: store.dispatch, getHasPro: () => selectHasPro(store.getState()) };
}

async function createProDevice() {
    const device = await createDevice();
    const app = await launchApp(device);
    await app.dispatch(buyPro());
    return device;
}

function killAfterStep({ user, services }, thunk, stepNumber) {
    return killAtCall(services, STEP_METHODS, stepNumber, killedServices => {
        const store = createStore(killedServices);
        store.dispatch(userChanged(user));
        return store.dispatch(thunk);
    });
}

describe('a purchase', () => {
    test.each(STEP_NUMBERS)('interrupted at step %i unlocks PRO at the next launch if it was paid', async stepNumber => {
        const device = await createDevice();
        await killAfterStep(device, buyPro(), stepNumber);

        const app = await launchApp(device);

        expect(app.getHasPro()).toBe(stepNumber >= PAYMENT_STEP_NUMBER);
        expect(await device.services.billing.listUnfinishedTransactionIds()).toEqual([]);
    });

    test('unlocks PRO on a full disk', async () => {
        const device = await createDevice();
        const app = await launchApp(device);
        device.services.keyValueStore.setDiskFull(true);

        expect(await app.dispatch(buyPro())).toBe('purchased');
        expect(app.getHasPro()).toBe(true);
    });

    test('whose entitlement could not be stored unlocks PRO at the next launch', async () => {
        const services = createTestServices({ isPro: true });
        services.keyValueStore.setDiskFull(true);

        expect((await launchApp({ user: TEST_ACCOUNT, services })).getHasPro()).toBe(true);
    });

    test('takes no payment while the server is unreachable', async () => {
        const device = await createDevice();
        const app = await launchApp(device);
        jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

        await expect(app.dispatch(buyPro())).rejects.toMatchObject({ code: 'service-unavailable' });
        expect(await device.services.billing.restorePurchase()).toBeNull();
    });

    test('takes no payment from an account that has PRO', async () => {
        const secondDevice = await createDevice({ account: (await createProDevice()).account });
        const app = await launchApp(secondDevice);

        expect(await app.dispatch(buyPro())).toBe('already-owned');
        expect(await secondDevice.services.billing.restorePurchase()).toBeNull();
    });

    test('takes no payment on a second device of a deleted account, and signs it out', async () => {
        const device = await createDevice();
        const app = await launchApp(device);
        await (await createDevice({ account: device.account })).services.accountFunctions.deleteAccount();

        await expect(app.dispatch(buyPro())).rejects.toMatchObject({ code: 'account-deleted' });
        expect(await device.services.billing.restorePurchase()).toBeNull();
        expect(await new Promise(resolve => device.services.auth.subscribeToUser(resolve))).toBeNull();
    });

    test('that the server failed to confirm is submitted again after a minute', async () => {
        jest.useFakeTimers();
        const services = createTestServices({ isSignedIn: true });
        const { buyProduct } = services.billing;
        services.billing.buyProduct = token => buyProduct(token).finally(() => services.server.setFailureCode('timeout'));
        const { dispatch, getState } = createStore(services);
        dispatch(startAccountSync());
        expect(await dispatch(buyPro())).toBe('unconfirmed');
        await jest.advanceTimersByTimeAsync(1000);
        services.server.setFailureCode(null);

        await jest.advanceTimersByTimeAsync(60_000);

        expect(selectHasPro(getState())).toBe(true);
    });

    test('is not undone by an older entitlement read that returns after it', async () => {
        const device = await createDevice();
        const app = await launchApp(device);
        jest.spyOn(device.services.accountFunctions, 'getEntitlement').mockImplementation(async () => {
            await app.dispatch(buyPro());
            return null;
        });

        await app.dispatch(syncEntitlement());

        expect(app.getHasPro()).toBe(true);
    });

    test.each([
        ['Buy', buyPro],
        ['Restore', restorePro],
    ])('cannot be used by another account through %s', async (operationName, createThunk) => {
        const { billing } = (await createProDevice()).services;
        const app = await launchApp(await createDevice({ billing }));

        await expect(app.dispatch(createThunk())).rejects.toMatchObject({ code: 'purchase-claimed' });
        expect(app.getHasPro()).toBe(false);
    });
});

test.each(STEP_NUMBERS)(
    "a restore of a deleted account's purchase can be repeated after an interruption at step %i",
    async stepNumber => {
        const { accountFunctions, billing } = (await createProDevice()).services;
        await accountFunctions.deleteAccount();
        const device = await createDevice({ billing });
        await killAfterStep(device, restorePro(), stepNumber);

        const app = await launchApp(device);

        expect(app.getHasPro()).toBe(stepNumber > PAYMENT_STEP_NUMBER);
        expect(await app.dispatch(restorePro())).toBe('restored');
    },
);

describe('the stored entitlement', () => {
    test('unlocks PRO offline after a restart', async () => {
        const device = await createProDevice();
        device.services.connectivity.setOnline(false);

        expect((await launchApp(device)).getHasPro()).toBe(true);
    });

    test('is kept when the server cannot be reached', async () => {
        const device = await createProDevice();
        jest.spyOn(device.services.accountFunctions, 'getEntitlement').mockRejectedValue(new Error('unreachable'));

        expect((await launchApp(device)).getHasPro()).toBe(true);
    });

    test('does not unlock PRO for the next account on the device', async () => {
        const { services } = await createProDevice();
        const user = await services.auth.signIn(await createEmulatorAccount());
        services.connectivity.setOnline(false);

        expect((await launchApp({ user, services })).getHasPro()).toBe(false);
    });

    test('is replaced from the server when it is corrupt', async () => {
        const device = await createProDevice();
        await device.services.keyValueStore.setItems([[`entitlement:${device.user.uid}`, '{"pro":']]);

        expect((await launchApp(device)).getHasPro()).toBe(true);
    });
});

describe('a refund that the store did not report to the app', () => {
    function createRefundedDevice(hoursSinceVerification) {
        const services = createTestServices({ isPro: true });
        const { entitlements, refundedUserIds } = services.server;
        entitlements.get(TEST_ACCOUNT.uid).verifiedAt = subHours(new Date(), hoursSinceVerification).toISOString();
        refundedUserIds.add(TEST_ACCOUNT.uid);
        return { user: TEST_ACCOUNT, services };
    }

    test.each([
        [23, true],
        [25, false],
    ])('%i hours after the last verification leaves hasPro %s', async (hoursSinceVerification, expectedHasPro) => {
        const app = await launchApp(createRefundedDevice(hoursSinceVerification));

        expect(app.getHasPro()).toBe(expectedHasPro);
    });

    test('leaves PRO unlocked while the store cannot be reached', async () => {
        const device = createRefundedDevice(25);
        jest.spyOn(device.services.accountFunctions, 'verifyPurchase').mockRejectedValue(new Error('unreachable'));

        expect((await launchApp(device)).getHasPro()).toBe(true);
    });
});
