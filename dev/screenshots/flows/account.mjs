import { randomInt } from 'node:crypto';

import { pressControl } from '../previewActions.mjs';

const PASSWORD = 'correct-password';
const SIGN_IN_URL_PATTERN = /accounts:signInWithPassword/;
const PURCHASE_URL_PATTERN = /verifyPurchase$/;
const DELETION_URL_PATTERN = /deleteAccount$/;

async function captureSignIn(page, captureScreen) {
    await pressControl(page, 'Sign in');
    await captureScreen('sign-in');

    await page.getByLabel('Email', { exact: true }).fill(`writer${randomInt(1e6)}@example.com`);
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await page.route(SIGN_IN_URL_PATTERN, () => {}, { times: 1 });
    await pressControl(page, 'Sign in');
    await captureScreen('sign-in-slow');
    await pressControl(page, 'Cancel');

    await pressControl(page, 'Sign in');
    await page.getByText('don’t match').waitFor();
    await captureScreen('sign-in-error');

    await pressControl(page, 'Forgot password?');
    await captureScreen('password-reset');
    await pressControl(page, 'Send reset link');
    await page.getByText('on its way').waitFor();
    await captureScreen('password-reset-sent');

    await pressControl(page, 'Create an account');
    await captureScreen('sign-up');
    await pressControl(page, 'Create account');
}

async function captureSupport(page, captureScreen) {
    await pressControl(page, 'Support us and unlock PRO');
    await captureScreen('support');
    for (const [stateName, name] of [
        ['support-letters', /envelopes/],
        ['support-styles', /more styles/],
    ]) {
        await page.getByRole('heading', { name }).evaluate(heading => heading.scrollIntoView());
        await captureScreen(stateName);
    }

    await pressControl(page, 'Restore purchase');
    await page.getByText('No purchase was found').waitFor();
    await captureScreen('support-nothing-to-restore');

    await page.route(PURCHASE_URL_PATTERN, route =>
        route.request().postDataJSON()?.data.transactionId ? route.abort() : route.fallback(),
    );
    await pressControl(page, /^Buy PRO/);
    await page.getByRole('button', { name: 'Try again now' }).waitFor();
    await captureScreen('support-unconfirmed');
    await page.unroute(PURCHASE_URL_PATTERN);

    await pressControl(page, 'Try again now');
    await pressControl(page, 'PRO is unlocked');
    await captureScreen('support-owned');
    await pressControl(page, 'Back');
}

async function captureDeletion(page, captureScreen) {
    await pressControl(page, 'Delete account');
    await captureScreen('delete');
    await pressControl(page, 'Delete local letters too', 'checkbox');
    await captureScreen('delete-local');

    await page.route(DELETION_URL_PATTERN, route => route.abort(), { times: 1 });
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await pressControl(page, 'Delete my account');
    await page.getByText('keeps trying').waitFor();
    await captureScreen('delete-unconfirmed');

    await page.reload();
    await page.getByText('Your account has been deleted.').waitFor();
    await captureScreen('deleted');
}

export async function captureFlow({ page, captureScreen }) {
    await pressControl(page, 'Settings');
    await captureSignIn(page, captureScreen);
    await captureSupport(page, captureScreen);
    await captureScreen('signed-in');

    await pressControl(page, 'Sign out');
    await captureScreen('sign-out');
    await pressControl(page, 'Cancel');

    await captureDeletion(page, captureScreen);
}
