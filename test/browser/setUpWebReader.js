import axe from 'axe-core';

import { LOCAL_SITE_SETTINGS } from '../../dev/functions/siteSettings';
import { pressControl } from '../../dev/screenshots/previewActions.mjs';
import { createPhonePage, launchBrowser } from '../../dev/scripts/lib/browser.mjs';
import { startReaderServer } from '../letters/startReaderServer';
import { createAdminClients } from '../services/createAdminClients';

/**
 * Registers the hooks that give a test file serveReader in this process, and each test a new 320 px page.
 * `onReady({ page, server, firestore })` runs before each test.
 */
export function setUpWebReader(onReady, contextOptions) {
    let browser;
    let clients;
    let server;
    let page;

    beforeAll(async () => {
        clients = createAdminClients();
        [browser, server] = await Promise.all([
            launchBrowser(),
            startReaderServer({ firestore: clients.firestore, getSiteSettings: () => LOCAL_SITE_SETTINGS }),
        ]);
    });

    afterAll(async () => {
        await Promise.all([browser.close(), server.closeServer()]);
        await clients.closeClients();
    });

    beforeEach(async () => {
        page = await createPhonePage(browser, {
            viewport: { width: 320, height: 568 },
            reducedMotion: 'reduce',
            ...contextOptions,
        });
        onReady({ page, server, firestore: clients.firestore });
    });

    afterEach(() => page.close());
}

/** Runs `activateEnvelope`, and waits for the letter and for the reply to its open count. */
export async function openEnvelope(page, activateEnvelope = () => pressControl(page, 'Open the letter')) {
    await Promise.all([page.waitForResponse(/\/open$/), activateEnvelope()]);
    await page.getByRole('article').waitFor();
}

/** Returns the text of the page's heading. */
export function getHeading(page) {
    return page.getByRole('heading').textContent();
}

/** Returns the accessibility violations that axe finds on `page`. */
export async function listAxeViolations(page) {
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate('axe.run({ preload: false })');
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}
