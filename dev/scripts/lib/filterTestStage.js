const { isEmulatorTest } = require('./testServers');

/** Jest's --filter. Keeps the files that need a server when TEST_STAGE is `servers`, and the other files otherwise. */
module.exports = function filterTestStage(testPaths) {
    const isServerStage = process.env.TEST_STAGE === 'servers';
    return { filtered: testPaths.filter(testPath => isEmulatorTest(testPath) === isServerStage).map(test => ({ test })) };
};
