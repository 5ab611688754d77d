const Sequencer = require('@jest/test-sequencer').default;

// The suites over every tool need no server, so they run while the servers start. The other long files share one rank,
// so that those that are often idle run beside those that fill a core.
const LONG_FILE_PATTERNS = [/src\/tools\/__tests__\//, /src\/tools\/|test\/browser\/|\.screen\.test\.js$/];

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
