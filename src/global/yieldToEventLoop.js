import { assertNotAborted } from '~/errors/assertNotAborted';

/** Lets the JavaScript thread render and handle input, then rejects with 'cancelled' if the optional `signal` is aborted. */
export async function yieldToEventLoop(signal) {
    await new Promise(resolve => setTimeout(resolve, 0));
    assertNotAborted(signal);
}
