import { runWithTimeout } from '~/errors/runWithTimeout';
import { pollUntilOpen } from '~/letters/pollUntilOpen';

import { showView } from './page';
import { createCountdown } from './views/countdown';
import { createEnvelopeView } from './views/envelopeView';

const REQUEST_TIMEOUT_MS = 15_000;

/** Resolves to the current page data of the letter, or to null when the request fails. */
async function fetchPageData(letterUrl) {
    const fetchJson = async signal => (await fetch(`${letterUrl}/data`, { signal })).json();
    const pageData = await runWithTimeout(fetchJson, REQUEST_TIMEOUT_MS).catch(() => null);
    return pageData?.errorCode === 'server-error' ? null : pageData;
}

/** Shows a scheduled letter's envelope and countdown. Resolves to the first page data of it that has no `opensAt`. */
export function waitForOpeningTime(initialPageData, { letterUrl, key }) {
    const countdown = createCountdown({ opensAt: initialPageData.opensAt, link: `${letterUrl}#k=${key}` });
    showView(createEnvelopeView(initialPageData, { caption: countdown.element }));

    function updateCountdown(remainingMs) {
        countdown.setIsReconnecting(remainingMs === null);
        countdown.setRemainingTime(remainingMs ?? 0);
    }
    return pollUntilOpen(initialPageData, { fetchData: () => fetchPageData(letterUrl), onTick: updateCountdown });
}
