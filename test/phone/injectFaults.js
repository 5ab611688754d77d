import { createSimulatedPhone } from './createSimulatedPhone';

/** Every `{ platform, fault }`, for `test.each`. */
export const FAULT_CASES = ['ios', 'android'].flatMap(platform => ['kill', 'full disk'].map(fault => ({ platform, fault })));

function runWithFault(phone, fault, faultStepIndex, runTask) {
    return new Promise(resolve => {
        let stepCount = 0;
        const finishRun = outcome => resolve({ ...outcome, hasFaultOccurred: stepCount > faultStepIndex });

        phone.onStep = () => {
            if (stepCount++ !== faultStepIndex) {
                return;
            }
            if (fault === 'kill') {
                phone.killApp();
                finishRun({ hasSucceeded: false });
            } else {
                phone.setDiskFull(true);
            }
        };
        runTask().then(
            () => finishRun({ hasSucceeded: true }),
            error => finishRun({ hasSucceeded: false, error }),
        );
    });
}

/**
 * Runs a task once for each of its steps with `fault` at that step, each time on a new phone, and then once without a fault.
 *   createServices()           optional: the phone's `baseServices`
 *   setUp(services)            prepares the phone, and resolves with a `context`
 *   runTask(services, context)
 *   verifyState(services, { hasSucceeded, error, context })  runs after a restart, with free space again
 */
export async function injectFaultAtEachStep({ platform, fault }, { createServices, setUp, runTask, verifyState }) {
    for (let faultStepIndex = 0; ; faultStepIndex++) {
        const phone = await createSimulatedPhone(platform, createServices?.());
        const context = await setUp?.(phone.services);

        const outcome = await runWithFault(phone, fault, faultStepIndex, async () => runTask(phone.services, context));

        phone.onStep = () => {};
        phone.killApp();
        phone.setDiskFull(false);
        try {
            await verifyState(await phone.restartApp(), { ...outcome, context });
        } catch (error) {
            error.message = `${fault} at faultStepIndex ${faultStepIndex}: ${error.message}`;
            throw error;
        }
        if (!outcome.hasFaultOccurred) {
            expect(outcome.error).toBeUndefined();
            expect(faultStepIndex).toBeGreaterThan(0);
            return;
        }
    }
}
