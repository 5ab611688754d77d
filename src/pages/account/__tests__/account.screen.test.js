import { screen } from '@testing-library/react-native';

import { AppError } from '~/errors/AppError';

import { pressButtonTwice, pressControl, renderApp, restartApp } from '../../../../test/renderApp';
import { TEST_ACCOUNT } from '../../../../test/services/createMemoryBackendServices';
import { createTestServices } from '../../../../test/services/createTestServices';
import { signInThroughForm } from '../../../../test/signInThroughForm';

const FREE_ROW_NAME = 'Support us and unlock PRO';
const PRO_ROW_NAME = 'PRO is unlocked';
const BUY_BUTTON_NAME = 'Buy PRO for £7.99';

async function openSettingsRow(rowName, services = createTestServices()) {
    const { user } = await renderApp({ services });
    await pressControl(user, 'Settings');
    await pressControl(user, rowName);
    return { user, services };
}

describe('Sign in', () => {
    test('accepts an address with surrounding spaces and returns to the calling screen', async () => {
        const { user } = await openSettingsRow('Sign in');

        await signInThroughForm(user, { ...TEST_ACCOUNT, email: ` ${TEST_ACCOUNT.email} ` });

        expect(await screen.findByText(TEST_ACCOUNT.email)).toBeOnTheScreen();
    });

    test('shows an error for each empty field', async () => {
        const { user } = await openSettingsRow('Sign in');

        await pressControl(user, 'Sign in');

        expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
        expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    });

    test('accepts a corrected password after a wrong one', async () => {
        const { user } = await openSettingsRow('Sign in');
        await signInThroughForm(user, { ...TEST_ACCOUNT, password: 'wrong-password' });
        await screen.findByText('That email and password don’t match.');

        await signInThroughForm(user, TEST_ACCOUNT);

        expect(await screen.findByText('Signed in')).toBeOnTheScreen();
    });

    test.each([
        ['offline', /^No connection/],
        ['account-disabled', /has been disabled/],
        ['not-configured', /not set up/],
    ])('returns to the calling screen with an error on %s', async (failureCode, expectedMessage) => {
        const { user, services } = await openSettingsRow('Sign in');
        services.server.setFailureCode(failureCode);

        await signInThroughForm(user, TEST_ACCOUNT);

        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
        expect(await screen.findByRole('heading', { name: 'Appearance' })).toBeOnTheScreen();
    });

    test('prefills the address of a failed attempt', async () => {
        const { user, services } = await openSettingsRow('Sign in');
        services.server.setFailureCode('offline');
        await signInThroughForm(user, TEST_ACCOUNT);
        await screen.findByRole('heading', { name: 'Appearance' });

        await pressControl(user, 'Sign in');

        expect(await screen.findByLabelText('Email')).toHaveDisplayValue(TEST_ACCOUNT.email);
    });

    test.each(['Cancel', 'Back'])('aborts a slow request on %s', async buttonName => {
        const { user, services } = await openSettingsRow('Sign in');
        const signInMock = jest.spyOn(services.auth, 'signIn').mockReturnValue(new Promise(() => {}));
        await signInThroughForm(user, TEST_ACCOUNT);
        await screen.findByRole('button', { name: 'Signing in…', busy: true });

        await pressControl(user, buttonName);

        expect(await screen.findByRole('button', { name: 'Sign in' })).toBeEnabled();
        expect(signInMock.mock.calls[0][1].aborted).toBe(true);
    });

    test('creates an account', async () => {
        const { user } = await openSettingsRow('Sign in');
        await pressControl(user, 'Create an account');
        await user.paste(screen.getByLabelText('Email'), "o'neill+letters@example.com");
        await user.paste(screen.getByLabelText('Password'), '12345678');

        await pressControl(user, 'Create account');

        expect(await screen.findByText("o'neill+letters@example.com")).toBeOnTheScreen();
    });

    test('rejects a short password for a new account', async () => {
        const { user } = await openSettingsRow('Sign in');
        await pressControl(user, 'Create an account');
        await user.paste(screen.getByLabelText('Password'), '1234567');

        await pressControl(user, 'Create account');

        expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
    });

    test('requests a password reset link', async () => {
        const { user, services } = await openSettingsRow('Sign in');
        const resetSpy = jest.spyOn(services.auth, 'sendPasswordReset');
        await pressControl(user, 'Forgot password?');
        await user.paste(screen.getByLabelText('Email'), TEST_ACCOUNT.email);

        await pressControl(user, 'Send reset link');

        expect(await screen.findByText(/a reset link is on its way/)).toBeOnTheScreen();
        expect(resetSpy).toHaveBeenCalledWith(TEST_ACCOUNT.email);
    });
});

describe('Support', () => {
    const openSupport = () => openSettingsRow(FREE_ROW_NAME, createTestServices({ isSignedIn: true }));

    test.each([
        ['cancelled', async () => ({ outcome: 'cancelled' }), /haven’t been charged/],
        ['pending', async () => ({ outcome: 'pending' }), /waiting for approval/],
        ['failed', () => Promise.reject(new AppError('store-failed', 'declined')), /store couldn’t complete/],
    ])('shows a message for a %s purchase and leaves PRO locked', async (outcomeName, buyProduct, expectedMessage) => {
        const { user, services } = await openSupport();
        services.billing.buyProduct = buyProduct;

        await pressControl(user, BUY_BUTTON_NAME);

        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: BUY_BUTTON_NAME })).toBeOnTheScreen();
    });

    test('shows an offline error for a purchase', async () => {
        const { user, services } = await openSupport();
        services.connectivity.setOnline(false);

        await pressControl(user, BUY_BUTTON_NAME);

        expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    });

    test('starts one purchase on a double tap', async () => {
        const { services } = await openSupport();
        const buyMock = jest.spyOn(services.billing, 'buyProduct').mockResolvedValue({ outcome: 'cancelled' });

        await pressButtonTwice(BUY_BUTTON_NAME);

        await screen.findByText(/haven’t been charged/);
        expect(buyMock).toHaveBeenCalledTimes(1);
    });

    test('shows that PRO is already owned after its owner signs in to buy', async () => {
        const { user } = await openSettingsRow(FREE_ROW_NAME, createTestServices({ isPro: true, isSignedIn: false }));

        await pressControl(user, BUY_BUTTON_NAME);
        await signInThroughForm(user, TEST_ACCOUNT);

        expect(await screen.findByText(/already own PRO/)).toBeOnTheScreen();
    });

    describe('a paid but unconfirmed purchase', () => {
        async function payWithoutConfirmation() {
            const { user, services } = await openSupport();
            const { buyProduct } = services.billing;
            services.billing.buyProduct = token =>
                buyProduct(token).finally(() => services.server.setFailureCode('timeout'));
            await pressControl(user, BUY_BUTTON_NAME);
            await screen.findByRole('button', { name: 'Try again now', disabled: false });
            services.server.setFailureCode(null);
            return { user, services };
        }

        test('replaces Buy after a restart', async () => {
            const { user, services } = await payWithoutConfirmation();
            services.connectivity.setOnline(false);

            await restartApp(services);
            await pressControl(user, 'Settings');
            await pressControl(user, 'Confirming your purchase');

            expect(await screen.findByText(/couldn’t confirm it yet/)).toBeOnTheScreen();
            expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
        });

        test('is confirmed by Try again now', async () => {
            const { user } = await payWithoutConfirmation();

            await pressControl(user, 'Try again now');

            expect(await screen.findByRole('button', { name: PRO_ROW_NAME })).toBeOnTheScreen();
        });

        test('is confirmed when the connection returns', async () => {
            const { services } = await payWithoutConfirmation();

            services.connectivity.setOnline(true);

            expect(await screen.findByRole('heading', { name: 'PRO is yours' })).toBeOnTheScreen();
        });
    });

    test('unlocks PRO when a pending purchase is approved', async () => {
        const services = createTestServices({ isSignedIn: true });
        const subscribeSpy = jest.spyOn(services.billing, 'subscribeToTransactions');
        await openSettingsRow(FREE_ROW_NAME, services);
        const [emitTransaction] = subscribeSpy.mock.calls[0];

        emitTransaction('approved-transaction');

        expect(await screen.findByRole('heading', { name: 'PRO is yours' })).toBeOnTheScreen();
    });

    test('shows a message when there is no purchase to restore', async () => {
        const { user } = await openSupport();

        await pressControl(user, 'Restore purchase');

        expect(await screen.findByText(/^No purchase was found/)).toBeOnTheScreen();
    });

    test('locks PRO on Restore after a refund', async () => {
        const { user, services } = await openSettingsRow(PRO_ROW_NAME, createTestServices({ isPro: true }));
        services.server.refundedUserIds.add(TEST_ACCOUNT.uid);

        await pressControl(user, 'Restore purchase');

        expect(await screen.findByText(/was refunded/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: BUY_BUTTON_NAME })).toBeOnTheScreen();
    });

    describe('where billing is unavailable', () => {
        async function openSupportWithoutBilling() {
            const services = createTestServices({ isPro: true, isSignedIn: false });
            services.billing.getStatus = async () => ({ isAvailable: false, displayPrice: null });
            const { user } = await openSettingsRow(FREE_ROW_NAME, services);
            await screen.findByText(/can’t be bought on this phone/);
            return user;
        }

        test('has no Buy button', async () => {
            await openSupportWithoutBilling();

            expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
        });

        test('restores PRO from the account', async () => {
            const user = await openSupportWithoutBilling();

            await pressControl(user, 'Restore purchase');
            await signInThroughForm(user, TEST_ACCOUNT);

            expect(await screen.findByRole('button', { name: PRO_ROW_NAME })).toBeOnTheScreen();
        });
    });
});
