const Sequencer = require('@jest/test-sequencer').default;

// In descending order of duration: the suites over every tool, browser tests and screen tests.
const LONG_FILE_PATTERNS = [/src\/tools\/__tests__\//, /test\/browser\//, /\.screen\.test\.js$/];

function getRank({ path }) {
    const index = LONG_FILE_PATTERNS.findIndex(pattern => pattern.test(path));
    return index === -1 ? LONG_FILE_PATTERNS.length : index;
}

/** Starts the longest kinds of file first. Without cached durations Jest orders by file size, and these files are small. */
class LongestFirstSequencer extends Sequencer {
    sort(tests) {
        return super.sort(tests).sort((first, second) => getRank(first) - getRank(second));
    }
}

module.exports = LongestFirstSequencer;
