import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { requireNativeModule } from 'expo';
import { signInAsync } from 'expo-apple-authentication';

import { createNodeCrypto } from '../../../test/services/createNodeCrypto';
import { createBilling } from '../createBilling';
import { createFederatedSignIn } from '../createFederatedSignIn';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({ AppleAuthenticationScope: { EMAIL: 1 }, signInAsync: jest.fn() }));
jest.mock('@react-native-google-signin/google-signin', () => ({
    GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn(), signOut: jest.fn() },
    isSuccessResponse: response => response.type === 'success',
}));

const createCodedError = code => Object.assign(new Error(code), { code });

afterEach(() => jest.restoreAllMocks());

describe('billing', () => {
    function createBillingOnModule(nativeModule) {
        requireNativeModule.mockReturnValueOnce(nativeModule);
        return createBilling();
    }

    test("reports the store's price for the PRO product", async () => {
        const billing = createBillingOnModule({
            getDisplayPrice: async productId => ({ 'app.deckle.pro': '8,99 €' })[productId],
        });

        expect(await billing.getStatus()).toEqual({ isAvailable: true, displayPrice: '8,99 €' });
    });

    test("rejects as 'store-failed' when StoreKit throws", async () => {
        const billing = createBillingOnModule({ purchaseProduct: () => Promise.reject(createCodedError('ERR_UNEXPECTED')) });

        await expect(billing.buyProduct('token')).rejects.toMatchObject({ code: 'store-failed' });
    });

    test('forwards the id of an updated transaction', () => {
        const addListener = jest.fn();
        const listener = jest.fn();
        createBillingOnModule({ addListener }).subscribeToTransactions(listener);
        const [, emitEvent] = addListener.mock.calls[0];

        emitEvent({ transactionId: '42' });

        expect(listener).toHaveBeenCalledWith('42');
    });

    test('is unavailable on Android', async () => {
        jest.replaceProperty(Platform, 'OS', 'android');

        expect(await createBilling().getStatus()).toMatchObject({ isAvailable: false });
    });

    test('has no purchase to restore on Android', async () => {
        jest.replaceProperty(Platform, 'OS', 'android');

        expect(await createBilling().restorePurchase()).toBeNull();
    });
});

describe('federated sign-in', () => {
    const ALL_CLIENT_IDS = { apple: 'app.deckle', googleWeb: 'web-client', googleIos: 'ios-client' };
    const createService = (clientIds = ALL_CLIENT_IDS) => createFederatedSignIn({ clientIds, crypto: createNodeCrypto() });

    test.each([
        ['ios', ALL_CLIENT_IDS, ['apple.com', 'google.com']],
        ['android', ALL_CLIENT_IDS, ['google.com']],
        ['ios', { googleWeb: 'web-client' }, []],
        ['android', {}, []],
    ])('on %s with %j has the providerIds %j', (platformName, clientIds, expectedProviderIds) => {
        jest.replaceProperty(Platform, 'OS', platformName);

        expect(createService(clientIds).providerIds).toEqual(expectedProviderIds);
    });

    test("gives Apple the SHA-256 hash of the credential's nonce", async () => {
        signInAsync.mockImplementationOnce(async ({ nonce }) => ({ identityToken: `signed:${nonce}` }));

        const { idToken, rawNonce } = await createService().requestCredential('apple.com');

        expect(idToken).toBe(`signed:${createHash('sha256').update(rawNonce).digest('hex')}`);
    });

    test("returns Google's ID token", async () => {
        GoogleSignin.signIn.mockResolvedValueOnce({ type: 'success', data: { idToken: 'google-token' } });

        expect(await createService().requestCredential('google.com')).toEqual({
            providerId: 'google.com',
            idToken: 'google-token',
        });
    });

    test("resolves to null when Apple's prompt is dismissed", async () => {
        signInAsync.mockRejectedValueOnce(createCodedError('ERR_REQUEST_CANCELED'));

        expect(await createService().requestCredential('apple.com')).toBeNull();
    });

    test("resolves to null when Google's prompt is dismissed", async () => {
        GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });

        expect(await createService().requestCredential('google.com')).toBeNull();
    });

    test("rejects as 'provider-failed' without Play services", async () => {
        GoogleSignin.hasPlayServices.mockRejectedValueOnce(createCodedError('PLAY_SERVICES_NOT_AVAILABLE'));

        await expect(createService().requestCredential('google.com')).rejects.toMatchObject({ code: 'provider-failed' });
    });
});
