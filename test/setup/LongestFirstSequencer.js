const Sequencer = require('@jest/test-sequencer').default;

// Without cached durations Jest orders by file size, and these long files are small.
const LONG_FILE_PATTERNS = [/src\/tools\/__tests__\//, /src\/tools\/|test\/browser\/(ticket|gallery|fullSize)/];
// Screen tests and browser tests are often idle, and the other files each fill a core.
const GROUP_PATTERNS = [/\.screen\.test\.js$/, /test\/browser\//, /./];

function getRank({ path }) {
    const index = LONG_FILE_PATTERNS.findIndex(pattern => pattern.test(path));
    return index === -1 ? LONG_FILE_PATTERNS.length : index;
}

function getGroupIndex({ path }) {
    return GROUP_PATTERNS.findIndex(pattern => pattern.test(path));
}

function sumDurations(tests) {
    return tests.reduce((sum, { duration = 1 }) => sum + duration, 0);
}

// Pairs each test with the fraction of the total duration of `tests` that precedes it.
function addStartFractions(tests) {
    return tests.map((test, index) => ({ test, startFraction: sumDurations(tests.slice(0, index)) / sumDurations(tests) }));
}

/** Starts the longest files of each group first, and spreads each group evenly over the run. */
class LongestFirstSequencer extends Sequencer {
    sort(tests) {
        const sortedTests = super.sort(tests).sort((first, second) => getRank(first) - getRank(second));
        return GROUP_PATTERNS.map((_, groupIndex) => sortedTests.filter(test => getGroupIndex(test) === groupIndex))
            .flatMap(addStartFractions)
            .sort((first, second) => first.startFraction - second.startFraction)
            .map(({ test }) => test);
    }
}

module.exports = LongestFirstSequencer;
