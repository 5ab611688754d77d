// CommonJS, because Jest requires filterTestStage.js, which imports this file.
const path = require('node:path');

const PREVIEW_TEST_PATTERN = /^test\/browser\//;
const EMULATOR_TEST_PATTERN = /\.emulator\.|^functions\/|^test\/(acceptance|browser|rules)\//;

function isPreviewTest(testPath) {
    return PREVIEW_TEST_PATTERN.test(path.relative(process.cwd(), testPath));
}

function isEmulatorTest(testPath) {
    return EMULATOR_TEST_PATTERN.test(path.relative(process.cwd(), testPath));
}

module.exports = { isEmulatorTest, isPreviewTest };
