const { readFileSync } = require('node:fs');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const NodeEnvironment = require('./NodeEnvironment');

const MAX_CANVASKIT_MEMORY_BYTES = 200 * 1024 * 1024;

// V8 reuses the machine code of a WebAssembly module while the module is referenced, so a worker compiles CanvasKit once.
let compiledModule;
// The 128 MB of a new instance start a full garbage collection, so a worker's files share one.
let sharedCanvasKit;

async function createCanvasKit() {
    compiledModule ??= await WebAssembly.compile(readFileSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm')));
    const canvasKit = await initializeCanvasKit();
    // CanvasKit checks gradient colours with `instanceof Array`, which is false for an array from Jest's sandbox.
    for (const name of Object.keys(canvasKit.Shader).filter(key => key.endsWith('Gradient'))) {
        const createGradient = canvasKit.Shader[name];
        canvasKit.Shader[name] = (...args) =>
            createGradient(...args.map(value => (Array.isArray(value) ? [...value] : value)));
    }
    return canvasKit;
}

// CanvasKit never frees what a test leaves undisposed, so an instance is replaced once its memory has grown.
async function getCanvasKit() {
    if (!sharedCanvasKit || sharedCanvasKit.HEAPU8.length > MAX_CANVASKIT_MEMORY_BYTES) {
        sharedCanvasKit = await createCanvasKit();
    }
    return sharedCanvasKit;
}

/** NodeEnvironment with CanvasKit, on which Skia's mock draws. A file's timers and requests end with it. */
class PhoneEnvironment extends NodeEnvironment {
    timers = [];
    isFinished = false;

    async setup() {
        await super.setup();
        this.global.CanvasKit = await getCanvasKit();
        this.trackTimers('setTimeout');
        this.trackTimers('setInterval');
        this.dropLateResponses();
    }

    handleTestEvent({ name }) {
        this.isFinished ||= name === 'run_finish';
    }

    async teardown() {
        this.timers.forEach(timer => clearTimeout(timer.deref()));
        await super.teardown();
    }

    // A background request that settled after the last test would run the app's code in a closed sandbox.
    dropLateResponses() {
        const sendRequest = this.global.fetch;
        this.global.fetch = (...args) => sendRequest(...args).finally(() => this.isFinished && new Promise(() => {}));
    }

    trackTimers(functionName) {
        const startTimer = this.global[functionName];
        this.global[functionName] = (...args) => {
            const timer = startTimer(...args);
            this.timers.push(new WeakRef(timer));
            return timer;
        };
    }
}

module.exports = PhoneEnvironment;
