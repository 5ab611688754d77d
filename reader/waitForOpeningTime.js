import { runWithTimeout } from '~/errors/runWithTimeout';

import { showView } from './page';
import { createCountdown } from './views/countdown';
import { createEnvelopeView } from './views/envelopeView';

const TICK_INTERVAL_MS = 1000;
const RETRY_INTERVAL_MS = 5000;
const REQUEST_TIMEOUT_MS = 15_000;
// A larger step between two ticks means that the device slept or its clock was set, so the server is asked for the time.
const MAX_CLOCK_STEP_MS = 90_000;

function waitForDelay(delayMs) {
    return new Promise(resolve => setTimeout(resolve, delayMs));
}

/** Resolves to the current page data of the letter, or to null when the server gives no answer about it. */
async function fetchPageData(letterUrl) {
    const fetchJson = async signal => (await fetch(`${letterUrl}/data`, { signal })).json();
    const pageData = await runWithTimeout(fetchJson, REQUEST_TIMEOUT_MS).catch(() => null);
    return pageData?.errorCode === 'server-error' ? null : pageData;
}

/** Ticks until `opensAt` or a step of the clock. The device's clock measures only the time since `serverTime`. */
async function runCountdown(countdown, { opensAt, serverTime }) {
    const endMs = Date.now() + Date.parse(opensAt) - Date.parse(serverTime);
    let tickMs;
    do {
        tickMs = Date.now();
        countdown.setRemainingTime(endMs - tickMs);
        await waitForDelay((endMs - tickMs) % TICK_INTERVAL_MS || TICK_INTERVAL_MS);
    } while (tickMs < endMs && Math.abs(Date.now() - tickMs) < MAX_CLOCK_STEP_MS);
}

/** Shows a scheduled letter's envelope and countdown. Resolves to the first page data of it that has no `opensAt`. */
export async function waitForOpeningTime(initialPageData, { letterUrl, key }) {
    const countdown = createCountdown({ opensAt: initialPageData.opensAt, link: `${letterUrl}#k=${key}` });
    showView(createEnvelopeView(initialPageData, { caption: countdown.element }));

    let pageData = initialPageData;
    while (!pageData || pageData.opensAt) {
        countdown.setIsReconnecting(!pageData);
        await (pageData ? runCountdown(countdown, pageData) : waitForDelay(RETRY_INTERVAL_MS));
        pageData = await fetchPageData(letterUrl);
    }
    return pageData;
}
