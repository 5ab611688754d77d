import vm from 'node:vm';
import { buildSync } from 'esbuild';

// V8 has these built-ins, and not every Hermes release does.
const REMOVE_BUILT_INS_SCRIPT = `
    for (const name of ['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer', 'WebAssembly']) delete globalThis[name];
    delete Intl.Segmenter;
`;

// Under the phone presets TextDecoder is Expo's, which decodes only UTF-8.
function createPhoneGlobals() {
    const timers = { setTimeout, clearTimeout, setInterval, clearInterval, queueMicrotask };
    const webApis = { AbortController, AbortSignal, DOMException, ReadableStream, TextDecoder, TextEncoder, URL };
    // Binary types are shared with the test, so that instanceof holds for its arguments.
    const binaryTypes = { ArrayBuffer, DataView, Uint8Array };
    return { ...timers, ...webApis, ...binaryTypes, console, performance, navigator: { product: 'ReactNative' } };
}

/** Returns the exports of a module that runs, with its dependencies, without any global of Node or of a browser. */
export function loadWithPhoneGlobals(modulePath) {
    const { outputFiles } = buildSync({
        entryPoints: [modulePath],
        bundle: true,
        write: false,
        globalName: 'moduleExports',
        tsconfig: require.resolve('../jsconfig.json'),
    });
    const context = vm.createContext(createPhoneGlobals());
    vm.runInContext(`globalThis.window = globalThis.self = globalThis; ${REMOVE_BUILT_INS_SCRIPT}`, context);
    return vm.runInContext(`${outputFiles[0].text}; moduleExports`, context);
}
