// An emulator closes a connection after 5 s of idleness. A worker that was busy for that long would still reuse it.
const nodeFetch = globalThis.fetch;

globalThis.fetch = (url, options) => {
    const headers = new Headers(options?.headers);
    headers.set('Connection', 'close');
    return nodeFetch(url, { ...options, headers });
};
