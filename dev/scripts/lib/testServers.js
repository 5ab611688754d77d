// CommonJS, because Jest requires filterTestStage.js, which imports this file.
const path = require('node:path');

const PREVIEW_TEST_PATTERN = /^test\/browser\//;
const EMULATOR_TEST_PATTERN = /\.emulator\.|^functions\/|^test\/(acceptance|browser|rules)\//;

function needsPreview(testPath) {
    return PREVIEW_TEST_PATTERN.test(path.relative(process.cwd(), testPath));
}

function needsEmulators(testPath) {
    return EMULATOR_TEST_PATTERN.test(path.relative(process.cwd(), testPath));
}

module.exports = { needsEmulators, needsPreview };
