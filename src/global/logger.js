export const MAX_LOG_ENTRY_COUNT = 500;

// URLs, email addresses, and base64 runs with a digit that are as long as a letter id or longer.
const SENSITIVE_TEXT_PATTERN = /\b[a-z]+:\/\/\S+|[\w.+-]+@[\w.-]+|(?=[A-Za-z_+/-]*\d)[\w+/-]{22,}=*|[\w+/-]{43,}=*/g;
const MAX_MESSAGE_LENGTH = 1000;

let entries = [];
const listeners = new Set();

function appendEntry(level, text) {
    const message = text.slice(0, MAX_MESSAGE_LENGTH).replace(SENSITIVE_TEXT_PATTERN, '[redacted]');
    const entry = { level, message, loggedAt: new Date().toISOString() };
    entries = [...entries, entry].slice(-MAX_LOG_ENTRY_COUNT);
    listeners.forEach(listener => listener(entry));
}

/** Adds a warning to the in-memory log. `message` must not hold text that the user wrote. */
export function logWarning(message) {
    appendEntry('warning', message);
}

/** Adds the failure of the operation `operationName` to the in-memory log. A cancellation is not a failure. */
export function logError(operationName, error) {
    if (error.code !== 'cancelled') {
        appendEntry('error', `${operationName}: ${error.code ?? error.name}: ${error.message}`);
    }
}

/** Returns the log's entries, oldest first. The array is replaced on each change. */
export function getLogEntries() {
    return entries;
}

/** Calls `listener` with each new entry, and returns the function that unsubscribes it. */
export function subscribeToLog(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
}
