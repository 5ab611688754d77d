import os from 'node:os';

import { openPreview, runWithBrowser } from './lib/browser.mjs';
import { runCommand } from './lib/command.mjs';
import { ensureEmulators } from './lib/emulators.mjs';
import { ensurePreview } from './lib/metro.mjs';
import { findChromium } from './lib/prerequisites.mjs';
import { runProcess, runWithProcessCleanup } from './lib/processes.mjs';

const CORE_COUNT = os.availableParallelism();
const jestArguments = process.argv.slice(2);

function runJestProjects(projectNames, workerCount) {
    const filterArguments = jestArguments.length > 0 ? [...jestArguments, '--passWithNoTests'] : [];
    return runProcess('jest', [...filterArguments, `--maxWorkers=${workerCount}`, '--selectProjects', ...projectNames]);
}

// Metro builds a bundle on its first request, which takes longer than a test's timeout.
async function buildPreviewBundle() {
    await runWithBrowser(openPreview);
}

async function runTests() {
    findChromium();
    await ensureEmulators();
    const appExitCode = await runJestProjects(['pure', 'logic', 'ios', 'android', 'server'], CORE_COUNT);

    await ensurePreview();
    await buildPreviewBundle();
    // Chromium renders on several threads, so each browser worker gets two cores.
    const browserExitCode = await runJestProjects(['browser'], Math.ceil(CORE_COUNT / 2));

    return appExitCode || browserExitCode;
}

runCommand(() => runWithProcessCleanup(runTests));
