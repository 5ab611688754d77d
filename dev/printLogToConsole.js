import { subscribeToLog } from '~/global/logger';

/** Prints each entry of the app's in-memory log to Metro's terminal or the browser console. */
export function printLogToConsole() {
    subscribeToLog(({ level, message }) => console.log(`[${level}] ${message}`));
}
