import { TEST_LOGIN } from '../../localConfig.js';
import { pressControl } from '../previewActions.mjs';

async function failSignIn(page) {
    await page.route(/accounts:signInWithPassword/, route => route.abort());
    await pressControl(page, 'Sign in');
    await page.getByLabel('Email', { exact: true }).fill(TEST_LOGIN.email);
    await page.getByLabel('Password', { exact: true }).fill(TEST_LOGIN.password);
    await pressControl(page, 'Sign in');
    await page.getByText('No connection').waitFor();
}

export async function captureFlow({ page, captureScreen }) {
    await pressControl(page, 'Settings');
    await captureScreen('top');

    await pressControl(page, 'Privacy policy');
    await captureScreen('privacy-policy');
    await pressControl(page, 'Back');

    await pressControl(page, 'Open-source notices');
    await captureScreen('notices');
    await pressControl(page, '@babel/runtime, MIT');
    await captureScreen('licence');
    await pressControl(page, 'Close');
    await pressControl(page, 'Back');

    await pressControl(page, 'App log');
    await captureScreen('log-empty');
    await pressControl(page, 'Back');
    await page.getByText(/^Deckle \d/).scrollIntoViewIfNeeded();
    await captureScreen('bottom');

    await failSignIn(page);
    await captureScreen('sign-in-offline');
    await pressControl(page, 'App log');
    await captureScreen('log');
}
