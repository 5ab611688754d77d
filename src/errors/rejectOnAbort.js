import { AppError } from './AppError';

/** Settles like `promise`, or rejects with the code 'cancelled' as soon as the optional `signal` is aborted. */
export function rejectOnAbort(promise, signal) {
    return new Promise((resolve, reject) => {
        const rejectAsCancelled = () => reject(new AppError('cancelled', 'signal was aborted'));
        if (signal?.aborted) {
            rejectAsCancelled();
        }
        signal?.addEventListener('abort', rejectAsCancelled);
        promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', rejectAsCancelled));
    });
}
