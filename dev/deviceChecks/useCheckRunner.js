import { useState } from 'react';

import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { useServices } from '~/global/ServicesContext';

async function getCheckResult(check, services, showDialog) {
    const startTimeMs = performance.now();
    try {
        const report = await check.run(services, showDialog);
        return report === null ? undefined : { status: 'passed', durationMs: performance.now() - startTimeMs, ...report };
    } catch (error) {
        return { status: 'failed', detail: error.message };
    }
}

/** Runs checks one at a time, so that their durations are comparable. `dialog` is the element that a check is showing. */
export function useCheckRunner() {
    const services = useServices();
    const [resultsByTitle, setResultsByTitle] = useState({});
    const [dialog, setDialog] = useState(null);

    function setResult({ title }, result) {
        setResultsByTitle(previousResults => ({ ...previousResults, [title]: result }));
    }

    function showDialog(renderDialog) {
        return new Promise(resolve => setDialog(renderDialog(resolve))).finally(() => setDialog(null));
    }

    const [runChecks, isRunning] = useAsyncAction('runChecks', async checks => {
        for (const check of checks) {
            setResult(check, { status: 'running' });
            // A synchronous check would otherwise block the frame that shows it as running.
            await new Promise(resolve => requestAnimationFrame(resolve));
            setResult(check, await getCheckResult(check, services, showDialog));
        }
    });

    return { resultsByTitle, dialog, runChecks, isRunning };
}
