const { TestEnvironment } = require('jest-environment-node');

const { isEmulatorTest, waitForServers } = require('../../dev/scripts/lib/testServers');
const { readBarcodes } = require('./zxing');

// Jest gives a worker 500 ms to exit. Once nothing keeps the worker alive, this skips V8's slow disposal of its heap.
process.once('beforeExit', () => process.exit());

// An emulator closes a connection after 5 s of idleness. A worker that was busy for that long would still reuse it.
function fetchWithoutKeepAlive(url, options) {
    const headers = new Headers(options?.headers);
    headers.set('Connection', 'close');
    return fetch(url, { ...options, headers });
}

/** Jest's Node environment, in which each fetch opens its own connection and a file waits for the servers that it needs. */
class NodeEnvironment extends TestEnvironment {
    constructor(config, context) {
        super(config, context);
        this.testPath = context.testPath;
    }

    async setup() {
        await super.setup();
        this.global.fetch = fetchWithoutKeepAlive;
        this.global.readBarcodes = readBarcodes;
        if (isEmulatorTest(this.testPath)) {
            await waitForServers();
        }
    }
}

module.exports = NodeEnvironment;
