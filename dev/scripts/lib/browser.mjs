import { chromium } from 'playwright-core';

import { PREVIEW_URL } from '../../localConfig.js';
import { findChromium } from './prerequisites.mjs';

export const DEFAULT_LOCALE = 'en-GB';

const OFFLINE_FLAGS = ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--no-first-run'];
// Only WebGL needs the software GPU. Chromium's CPU compositor draws the rest of a page faster.
const SOFTWARE_GPU_FLAGS = ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', '--disable-gpu-compositing'];
const DISABLED_FEATURES = [
    // Each new page would also render the address bar's pop-ups, which costs more than most pages do.
    ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'],
    // Each new page would also start a second renderer process, which it never uses.
    'SpareRendererForSitePerProcess',
    // This list replaces Playwright's, so it repeats the features that send requests or that interfere with automation.
    ...['AimEnabled', 'MediaRouter', 'NetworkTimeServiceQuerying', 'OptimizationHints', 'PreconnectToSearch'],
    ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose', 'HttpsUpgrades', 'PaintHolding'],
];
const ACTION_TIMEOUT_MS = 60_000;
const NAVIGATION_TIMEOUT_MS = 300_000;

/** Launches headless Chromium with WebGL on the software GPU and no background requests. */
export function launchBrowser() {
    const args = [...OFFLINE_FLAGS, ...SOFTWARE_GPU_FLAGS, `--disable-features=${DISABLED_FEATURES.join(',')}`];
    return chromium.launch({ executablePath: findChromium(), args });
}

/** Runs `task(browser)` in a new Chromium, and closes it afterwards. */
export async function runWithBrowser(task) {
    const browser = await launchBrowser();
    try {
        return await task(browser);
    } finally {
        await browser.close();
    }
}

/** Opens a blank phone-sized page with its own storage. `contextOptions` are Playwright's. */
export async function createPhonePage(browser, contextOptions = {}) {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: DEFAULT_LOCALE, ...contextOptions });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
    // Metro's sockets stay unconnected, so that saving a file does not reload the page during a run.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    return page;
}

async function loadHome(page) {
    await page.goto(PREVIEW_URL);
    await page.getByRole('button', { name: 'Settings' }).waitFor({ timeout: NAVIGATION_TIMEOUT_MS });
}

/** Loads the browser preview in `page` and waits for Home. Rejects at once when the app throws. */
export async function loadPreview(page) {
    const startupError = new Promise((resolve, reject) => page.once('pageerror', reject));
    await Promise.race([startupError, loadHome(page)]);
}

/** Opens the browser preview as a fresh install, on Home. */
export async function openPreview(browser, contextOptions) {
    const page = await createPhonePage(browser, contextOptions);
    await loadPreview(page);
    return page;
}
