import { useEffect, useState } from 'react';

import { logError } from '~/global/logger';
import { pollUntilOpen } from '~/letters/pollUntilOpen';

const TRANSIENT_ERROR_CODES = ['offline', 'timeout', 'server-error'];

function ignoreTransientError(error) {
    if (!TRANSIENT_ERROR_CODES.includes(error.code)) {
        throw error;
    }
    return null;
}

/**
 * Calls the stable function `loadLetter`, which settles like fetchReceivedLetter, and again at the letter's opening time.
 * Returns `{}`, then `{ schedule, remainingMs }` until that time, then `{ letter }` or `{ error }`.
 */
export function useLetterLoader(loadLetter) {
    const [result, setResult] = useState({});

    useEffect(() => {
        const controller = new AbortController();
        const { signal } = controller;
        const updateResult = newResult => !signal.aborted && setResult(newResult);

        async function loadOpenLetter() {
            const firstData = await loadLetter();
            return pollUntilOpen(firstData, {
                fetchData: () => loadLetter().catch(ignoreTransientError),
                onTick: remainingMs => updateResult({ schedule: firstData, remainingMs }),
                signal,
            });
        }

        loadOpenLetter().then(
            letter => updateResult({ letter }),
            error => {
                logError('loadLetter', error);
                updateResult({ error });
            },
        );
        return () => controller.abort();
    }, [loadLetter]);

    return result;
}
