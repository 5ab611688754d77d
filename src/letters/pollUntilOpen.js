const TICK_INTERVAL_MS = 1000;
const RETRY_INTERVAL_MS = 5000;
// A larger step between two ticks means that the device slept or its clock was set, so the server is asked for the time.
const MAX_CLOCK_STEP_MS = 90_000;

function waitForDelay(delayMs) {
    return new Promise(resolve => setTimeout(resolve, delayMs));
}

/** Ticks until `opensAt` or a step of the clock. The device's clock measures only the time since `serverTime`. */
async function runCountdown({ opensAt, serverTime }, { onTick, signal }) {
    const endMs = Date.now() + Date.parse(opensAt) - Date.parse(serverTime);
    let tickMs;
    do {
        tickMs = Date.now();
        onTick(endMs - tickMs);
        await waitForDelay((endMs - tickMs) % TICK_INTERVAL_MS || TICK_INTERVAL_MS);
    } while (!signal?.aborted && tickMs < endMs && Math.abs(Date.now() - tickMs) < MAX_CLOCK_STEP_MS);
}

/**
 * Resolves to the first of `initialData` and the results of `fetchData` that has no `opensAt`, or to null once `signal` is
 * aborted. `fetchData` resolves to null without a response; `onTick(remainingMs)` then gets null too.
 */
export async function pollUntilOpen(initialData, { fetchData, onTick, signal }) {
    let data = initialData;
    while (!data || data.opensAt) {
        if (data) {
            await runCountdown(data, { onTick, signal });
        } else {
            onTick(null);
            await waitForDelay(RETRY_INTERVAL_MS);
        }
        if (signal?.aborted) {
            return null;
        }
        data = await fetchData();
    }
    return data;
}
