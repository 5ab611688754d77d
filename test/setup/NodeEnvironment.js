const { TestEnvironment } = require('jest-environment-node');

// An emulator closes a connection after 5 s of idleness. A worker that was busy for that long would still reuse it.
function fetchWithoutKeepAlive(url, options) {
    const headers = new Headers(options?.headers);
    headers.set('Connection', 'close');
    return fetch(url, { ...options, headers });
}

/** Jest's Node environment, in which each fetch opens its own connection. */
class NodeEnvironment extends TestEnvironment {
    async setup() {
        await super.setup();
        this.global.fetch = fetchWithoutKeepAlive;
    }
}

module.exports = NodeEnvironment;
