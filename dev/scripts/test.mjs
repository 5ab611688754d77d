import { spawnSync } from 'node:child_process';
import { mkdtemp, rmdir } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { openPreview, runWithBrowser } from './lib/browser.mjs';
import { CommandError, runCommand } from './lib/command.mjs';
import { ensureEmulators } from './lib/emulators.mjs';
import { ensurePreview } from './lib/metro.mjs';
import { findChromium } from './lib/prerequisites.mjs';
import { runProcess, runWithProcessCleanup } from './lib/processes.mjs';
import { isEmulatorTest, isPreviewTest } from './lib/testServers.js';

const jestArguments = process.argv.slice(2);
// Rendering allocates many short-lived objects, and a larger young generation collects them less often.
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

function listTestPaths() {
    const { status, stdout, stderr } = spawnSync('jest', ['--listTests', '--json=true', ...jestArguments], {
        encoding: 'utf8',
    });
    if (status !== 0) {
        throw new CommandError(stderr);
    }
    return JSON.parse(stdout);
}

// Metro builds a bundle on its first request, which takes longer than a test's timeout.
async function preparePreview() {
    findChromium();
    await ensurePreview();
    await runWithBrowser(openPreview);
}

async function startServers(testPaths, lockPath) {
    try {
        await Promise.all([
            testPaths.some(isEmulatorTest) && ensureEmulators(),
            testPaths.some(isPreviewTest) && preparePreview(),
        ]);
    } finally {
        await rmdir(lockPath);
    }
}

/** Runs Jest while the servers start. A file that needs them waits until `lockPath` is deleted. */
async function runTests() {
    const testPaths = listTestPaths();
    const lockPath = await mkdtemp(path.join(os.tmpdir(), 'deckle-server-startup-'));
    const [exitCode] = await Promise.all([
        runProcess('jest', jestArguments, { env: { NODE_OPTIONS, SERVER_STARTUP_LOCK_PATH: lockPath } }),
        startServers(testPaths, lockPath),
    ]);
    return exitCode;
}

runCommand(() => runWithProcessCleanup(runTests));
