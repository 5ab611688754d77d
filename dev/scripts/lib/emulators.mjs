import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { LOOPBACK_HOST, PORTS, PROJECT_ID, TEST_LOGIN } from '../../localConfig.js';
import { CommandError } from './command.mjs';
import { assertPortsFree, waitUntilReady } from './network.mjs';
import { findFirebaseCli, findJava } from './prerequisites.mjs';
import { REPOSITORY_DIRECTORY, runProcess, startProcess } from './processes.mjs';

const CLI_CONFIG_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.firebase', 'cli');
const FUNCTIONS_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev', 'functions');
const READY_MESSAGE = 'All emulators ready';
const STATUS_TIMEOUT_MS = 30_000;

// The Firebase CLI downloads a message of the day unless motd.fetched is recent.
async function writeCliConfig() {
    const storeDirectory = path.join(CLI_CONFIG_DIRECTORY, 'configstore');
    await mkdir(storeDirectory, { recursive: true });
    await writeFile(path.join(storeDirectory, 'firebase-tools.json'), JSON.stringify({ motd: { fetched: Date.now() } }));
}

/** Builds the page that serveReader serves. */
export async function buildReader() {
    const exitCode = await runProcess('node', ['reader/build.mjs']);
    if (exitCode !== 0) {
        throw new CommandError(`The web reader's build exited with code ${exitCode}.`);
    }
}

async function createTestLogin() {
    const url = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=demo`;
    const response = await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(TEST_LOGIN),
    });
    if (!response.ok) {
        throw new CommandError(`The Auth emulator rejected the test login with status ${response.status}.`);
    }
}

/** Starts the Auth, Firestore and Functions emulators and creates the test login. */
export async function startEmulators({ shouldPrintLog = false } = {}) {
    findJava();
    const firebasePath = findFirebaseCli();
    await assertPortsFree({ auth: PORTS.auth, firestore: PORTS.firestore, functions: PORTS.functions, hub: PORTS.hub });
    await Promise.all([writeCliConfig(), buildReader()]);

    const args = ['emulators:start', '--only', 'auth,firestore,functions', '--config', 'firebase.dev.json'];
    // The Functions emulator starts a process per concurrent call, by default up to 50 for a burst of Firestore events.
    const env = {
        XDG_CONFIG_HOME: CLI_CONFIG_DIRECTORY,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        FUNCTIONS_EMULATOR_PARALLEL: '3',
        // The Firestore emulator gets too few requests for Java's optimizing compiler to save the time that it takes.
        JAVA_TOOL_OPTIONS: `-XX:TieredStopAtLevel=1 ${process.env.JAVA_TOOL_OPTIONS ?? ''}`,
    };
    const child = startProcess(firebasePath, [...args, '--project', PROJECT_ID], { env, output: 'pipe' });

    let startupLog = '';
    // The CLI's startup output continues after READY_MESSAGE, and is complete once the CLI has answered a request.
    let isStarting = true;
    for (const stream of [child.stdout, child.stderr]) {
        stream.on('data', chunk => {
            if (isStarting) {
                startupLog += chunk;
            } else if (shouldPrintLog) {
                process.stdout.write(chunk);
            }
        });
    }
    try {
        await waitUntilReady('The Firebase CLI', child, () => startupLog.includes(READY_MESSAGE));
    } catch (error) {
        console.error(startupLog);
        throw error;
    }
    await createTestLogin();
    isStarting = false;
    return child;
}

async function areEmulatorsRunning() {
    try {
        const url = `http://${LOOPBACK_HOST}:${PORTS.functions}/backends`;
        const response = await fetch(url, { signal: AbortSignal.timeout(STATUS_TIMEOUT_MS) });
        const { backends } = await response.json();
        return backends.some(backend => backend.directory === FUNCTIONS_DIRECTORY);
    } catch {
        return false;
    }
}

/** Starts the emulators unless `npm run dev` already runs them for this checkout. */
export async function ensureEmulators() {
    if (!(await areEmulatorsRunning())) {
        await startEmulators();
    }
}
