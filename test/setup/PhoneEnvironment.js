const { readFileSync } = require('node:fs');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const NodeEnvironment = require('./NodeEnvironment');

// V8 reuses the machine code of a WebAssembly module while the module is referenced, so a worker compiles CanvasKit once.
let compiledModule;
// CanvasKit never frees what a test leaves undisposed, so only an instance that no file has used passes to the next file.
let unusedCanvasKit;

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

/** NodeEnvironment with CanvasKit, on which Skia's mock draws. A file's timers and requests end with it. */
class PhoneEnvironment extends NodeEnvironment {
    timers = [];
    isFinished = false;

    async setup() {
        await super.setup();
        await this.provideCanvasKit();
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

    async provideCanvasKit() {
        const canvasKit = (unusedCanvasKit ??= await createCanvasKit());
        Object.defineProperty(this.global, 'CanvasKit', {
            get() {
                unusedCanvasKit = undefined;
                return canvasKit;
            },
        });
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
