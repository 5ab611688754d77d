import { spawnSync } from 'node:child_process';
import { mkdtemp, rmdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';

import { isBabelCacheEmpty } from '../../test/setup/babelCache.js';
import { openPreview, runWithBrowser } from './lib/browser.mjs';
import { CommandError, runCommand } from './lib/command.mjs';
import { ensureEmulators } from './lib/emulators.mjs';
import { ensurePreview } from './lib/metro.mjs';
import { findChromium } from './lib/prerequisites.mjs';
import { runProcess, runWithProcessCleanup } from './lib/processes.mjs';
import { isEmulatorTest, isPreviewTest } from './lib/testServers.js';

const jestArguments = process.argv.slice(2);
const require = createRequire(import.meta.url);
const JEST_PATH = require.resolve('jest/bin/jest');
// A short file that loads the modules that most tests share: React Native, Skia, the app and its editor.
const WARM_UP_TEST_PATH = require.resolve('../../src/pages/editor/__tests__/crop.screen.test.js');
// Jest's workers inherit these.
const V8_FLAGS = [
    // Rendering allocates many short-lived objects, and a larger young generation collects them less often.
    '--max-semi-space-size=64',
    // Frees a finished file's sandbox at the next collection. A smaller heap also lets a worker exit within Jest's 500 ms.
    '--retain-maps-for-n-gc=0',
    // Optimized code lasts for one file, which is too short for inlining to save the time that it takes to compile.
    '--no-turbo-inlining',
];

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

async function runJest(env) {
    // Workers that start together would each compile the same modules. The full run repeats this file and reports it.
    if (jestArguments.length === 0 && isBabelCacheEmpty()) {
        await runProcess(process.execPath, [...V8_FLAGS, JEST_PATH, WARM_UP_TEST_PATH], { output: 'ignore' });
    }
    return runProcess(process.execPath, [...V8_FLAGS, JEST_PATH, ...jestArguments], { env });
}

/** Runs Jest while the servers start. A file that needs them waits until `lockPath` is deleted. */
async function runTests() {
    const testPaths = listTestPaths();
    const lockPath = await mkdtemp(path.join(os.tmpdir(), 'deckle-server-startup-'));
    const env = { SERVER_STARTUP_LOCK_PATH: lockPath };
    const [exitCode] = await Promise.all([runJest(env), startServers(testPaths, lockPath)]);
    return exitCode;
}

runCommand(() => runWithProcessCleanup(runTests));
