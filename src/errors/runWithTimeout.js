import { AppError } from './AppError';

/**
 * Runs `task(abortSignal)`. After `timeoutMs` it aborts the signal and rejects with the code 'timeout'.
 */
export async function runWithTimeout(task, timeoutMs) {
    const abortController = new AbortController();
    let timer;
    const timeout = new Promise((resolve, reject) => {
        timer = setTimeout(() => {
            reject(new AppError('timeout', `no result within timeoutMs ${timeoutMs}`));
            abortController.abort();
        }, timeoutMs);
    });

    try {
        return await Promise.race([task(abortController.signal), timeout]);
    } finally {
        clearTimeout(timer);
    }
}
