import { spawnSync } from 'node:child_process';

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

function runTestStage(stageName) {
    const env = { NODE_OPTIONS, TEST_STAGE: stageName };
    return runProcess('jest', ['--filter=./dev/scripts/lib/filterTestStage.js', ...jestArguments], { env });
}

// Metro builds a bundle on its first request, which takes longer than a test's timeout.
async function preparePreview() {
    findChromium();
    await ensurePreview();
    await runWithBrowser(openPreview);
}

/** Runs the files that need no server while the servers start, then the rest. */
async function runTests() {
    const testPaths = listTestPaths();
    if (!testPaths.some(isEmulatorTest)) {
        return runTestStage('standalone');
    }
    const [standaloneExitCode] = await Promise.all([
        testPaths.every(isEmulatorTest) ? 0 : runTestStage('standalone'),
        ensureEmulators(),
        testPaths.some(isPreviewTest) && preparePreview(),
    ]);
    const serverExitCode = await runTestStage('servers');
    return standaloneExitCode || serverExitCode;
}

runCommand(() => runWithProcessCleanup(runTests));
