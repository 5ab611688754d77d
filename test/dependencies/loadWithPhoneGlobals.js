import vm from 'node:vm';
import { build } from 'esbuild';

import { linguiMacroPlugin } from '../../config/linguiMacroPlugin';
import { MISSING_GLOBALS, MISSING_METHODS, MISSING_STATIC_MEMBERS } from '../../config/missingBuiltIns';

// Metro picks a package's entry by these fields and conditions.
const METRO_RESOLUTION = { mainFields: ['react-native', 'browser', 'main'], conditions: ['react-native'] };

function listMemberPaths(namesByOwner, infix) {
    return Object.entries(namesByOwner).flatMap(([owner, names]) => names.map(name => `${owner}${infix}${name}`));
}

const SETUP_SCRIPT = [
    ...MISSING_GLOBALS,
    ...listMemberPaths(MISSING_STATIC_MEMBERS, '.'),
    ...listMemberPaths(MISSING_METHODS, '.prototype.'),
]
    .map(path => `delete globalThis.${path};`)
    .concat('globalThis.global = globalThis.window = globalThis.self = globalThis;')
    .join('\n');

// Under the phone presets, TextDecoder and URL are Expo's. That TextDecoder decodes only UTF-8.
function createPhoneGlobals() {
    // React Native installs this polyfill, whose signals have no reason.
    const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller');
    const timers = { setTimeout, clearTimeout, setInterval, clearInterval, queueMicrotask };
    const textApis = { atob, btoa, TextDecoder, TextEncoder, URL, URLSearchParams };
    const requestApis = { AbortController, AbortSignal, DOMException, Headers, ReadableStream };
    // Binary types are shared with the test, so that instanceof holds for its arguments.
    const binaryTypes = { ArrayBuffer, DataView, Uint8Array };
    return {
        ...timers,
        ...textApis,
        ...requestApis,
        ...binaryTypes,
        console,
        performance,
        navigator: { product: 'ReactNative' },
    };
}

/** Runs the modules without any global of Node or of a browser but `extraGlobals`, and resolves with their exports. */
export async function loadWithPhoneGlobals(moduleNames, extraGlobals) {
    const requireCalls = moduleNames.map(moduleName => `require('${moduleName}')`);
    const { outputFiles } = await build({
        ...METRO_RESOLUTION,
        stdin: { contents: `module.exports = Object.assign({}, ${requireCalls.join(', ')});`, resolveDir: __dirname },
        bundle: true,
        plugins: [linguiMacroPlugin],
        write: false,
        globalName: 'moduleExports',
        tsconfig: require.resolve('../../jsconfig.json'),
    });
    const context = vm.createContext({ ...createPhoneGlobals(), process: { env: {} }, ...extraGlobals });
    vm.runInContext(SETUP_SCRIPT, context);
    return vm.runInContext(`${outputFiles[0].text}; moduleExports`, context);
}
