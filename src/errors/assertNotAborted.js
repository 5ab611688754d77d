import { AppError } from './AppError';

/** Throws the code 'cancelled' when the optional `signal` is aborted. React Native's signals have no throwIfAborted. */
export function assertNotAborted(signal) {
    if (signal?.aborted) {
        throw new AppError('cancelled', 'signal was aborted');
    }
}
