// CommonJS, because Jest requires its environment, which imports this file.
const { existsSync } = require('node:fs');
const path = require('node:path');
const { setTimeout } = require('node:timers/promises');

const PREVIEW_TEST_PATTERN = /^test\/browser\//;
const EMULATOR_TEST_PATTERN = /\.emulator\.|^functions\/|^test\/(acceptance|browser|rules)\//;
const POLL_INTERVAL_MS = 300;

function isPreviewTest(testPath) {
    return PREVIEW_TEST_PATTERN.test(path.relative(process.cwd(), testPath));
}

function isEmulatorTest(testPath) {
    return EMULATOR_TEST_PATTERN.test(path.relative(process.cwd(), testPath));
}

/** Resolves once `npm test` has started its servers, or at once when Jest runs by itself. */
async function waitForServers() {
    const lockPath = process.env.SERVER_STARTUP_LOCK_PATH;
    while (lockPath && existsSync(lockPath)) {
        await setTimeout(POLL_INTERVAL_MS);
    }
}

module.exports = { isEmulatorTest, isPreviewTest, waitForServers };
