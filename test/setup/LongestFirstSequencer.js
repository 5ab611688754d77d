const Sequencer = require('@jest/test-sequencer').default;

// Jest has no durations on a first run, and none for a file's second project. The first match applies.
const DURATION_ESTIMATES = [
    { pattern: /src\/tools\/__tests__\/|test\/browser\/ticketEvent/, durationMs: 16_000 },
    { pattern: /src\/tools\/|test\/browser\/(letterEditor|ticket|gallery|fullSize)/, durationMs: 6000 },
    { pattern: /./, durationMs: 2000 },
];
// Screen tests and browser tests are often idle, and the other files each fill a core.
const GROUP_PATTERNS = [/\.screen\.test\.js$/, /test\/browser\//, /./];

function estimateDurationMs({ path }) {
    return DURATION_ESTIMATES.find(({ pattern }) => pattern.test(path)).durationMs;
}

function getGroupIndex({ path }) {
    return GROUP_PATTERNS.findIndex(pattern => pattern.test(path));
}

function sumDurations(tests) {
    return tests.reduce((sum, test) => sum + estimateDurationMs(test), 0);
}

// Pairs each test with the fraction of the total duration of `tests` that precedes it.
function addStartFractions(tests) {
    return tests.map((test, index) => ({ test, startFraction: sumDurations(tests.slice(0, index)) / sumDurations(tests) }));
}

/** Starts the longest files of each group first, and spreads each group evenly over the run. */
class LongestFirstSequencer extends Sequencer {
    sort(tests) {
        const sortedTests = super
            .sort(tests)
            .sort((first, second) => estimateDurationMs(second) - estimateDurationMs(first));
        return GROUP_PATTERNS.map((_, groupIndex) => sortedTests.filter(test => getGroupIndex(test) === groupIndex))
            .flatMap(addStartFractions)
            .sort((first, second) => first.startFraction - second.startFraction)
            .map(({ test }) => test);
    }
}

module.exports = LongestFirstSequencer;
