const Sequencer = require('@jest/test-sequencer').default;

const { isEmulatorTest, isPreviewTest } = require('../../dev/scripts/lib/testServers');

const isScreenTest = testPath => testPath.endsWith('.screen.test.js');

// The long kinds of file. The first two need no server, so they run while the servers start.
const RANK_PREDICATES = [
    testPath => testPath.includes('/src/tools/__tests__/'),
    testPath => isScreenTest(testPath) && !isEmulatorTest(testPath),
    isPreviewTest,
    isScreenTest,
    testPath => testPath.includes('/src/tools/'),
];

function getRank({ path }) {
    const index = RANK_PREDICATES.findIndex(isMatch => isMatch(path));
    return index === -1 ? RANK_PREDICATES.length : index;
}

/** Starts the longest kinds of file first. Without cached durations Jest orders by file size, and these files are small. */
class LongestFirstSequencer extends Sequencer {
    sort(tests) {
        return super.sort(tests).sort((first, second) => getRank(first) - getRank(second));
    }
}

module.exports = LongestFirstSequencer;
