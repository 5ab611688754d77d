import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

// Stops Expo, the Firebase CLI and the Admin SDK from contacting any host but loopback.
const OFFLINE_ENVIRONMENT = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
};
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const STOP_TIMEOUT_MS = 20_000;
const INTERRUPTED_EXIT_CODE = 130;

const runningProcesses = new Set();

/** Starts `command` in the repository, in its own process group so that stopProcesses reaches its children too. */
export function startProcess(command, args, { env = {}, output = 'inherit' } = {}) {
    const child = spawn(command, args, {
        cwd: REPOSITORY_DIRECTORY,
        env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
        stdio: ['ignore', output, output],
        detached: true,
    });
    runningProcesses.add(child);
    child.once('exit', () => runningProcesses.delete(child));
    return child;
}

/** Runs `command` to its end and returns its exit code. */
export async function runProcess(command, args, options) {
    const [exitCode] = await once(startProcess(command, args, options), 'exit');
    return exitCode ?? 1;
}

async function stopProcess(child) {
    runningProcesses.delete(child);
    const killTimer = setTimeout(() => process.kill(-child.pid, 'SIGKILL'), STOP_TIMEOUT_MS);
    process.kill(-child.pid, 'SIGINT');
    await once(child, 'exit');
    clearTimeout(killTimer);
}

function waitForStopSignal() {
    return new Promise(resolve => STOP_SIGNALS.forEach(signal => process.on(signal, () => resolve(INTERRUPTED_EXIT_CODE))));
}

/** Runs `task` until it ends or Ctrl-C is pressed, then stops every process that it started. */
export async function runWithProcessCleanup(task) {
    try {
        return await Promise.race([waitForStopSignal(), task()]);
    } finally {
        await Promise.all([...runningProcesses].map(stopProcess));
    }
}
