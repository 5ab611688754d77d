import { copyFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { PORTS, PREVIEW_URL } from '../../localConfig.js';
import { assertPortsFree, isPortInUse, waitUntilReady } from './network.mjs';
import { REPOSITORY_DIRECTORY, startProcess } from './processes.mjs';

const PREVIEW_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev', 'preview');
const WEBASSEMBLY_PATHS = [
    'canvaskit-wasm/bin/full/canvaskit.wasm',
    '@litertjs/core/wasm/litert_wasm_compat_internal.js',
    '@litertjs/core/wasm/litert_wasm_compat_internal.wasm',
    'zxing-wasm/reader/zxing_reader.wasm',
].map(specifier => createRequire(import.meta.url).resolve(specifier));
const STATUS_TIMEOUT_MS = 30_000;

/** Starts Metro for a development build. `host` is the address at which the phone reaches the emulators. */
export async function startPhoneBundler({ host, isLan }) {
    const args = ['start', 'dev', '--dev-client', '--port', String(PORTS.metro), isLan ? '--lan' : '--localhost'];
    const child = startProcess('expo', args, { env: { EXPO_PUBLIC_EMULATOR_HOST: host } });
    await waitUntilReady('Metro', child, () => isPortInUse(PORTS.metro));
    return child;
}

/** Starts the server of the browser preview. */
export async function startPreview({ env, output } = {}) {
    await assertPortsFree({ preview: PORTS.preview });
    for (const filePath of WEBASSEMBLY_PATHS) {
        await copyFile(filePath, path.join(PREVIEW_DIRECTORY, 'public', path.basename(filePath)));
    }
    const args = ['start', 'dev/preview', '--web', '--port', String(PORTS.preview), '--localhost'];
    const child = startProcess('expo', args, { env: { BROWSER: 'none', ...env }, output });
    await waitUntilReady('The preview server', child, isPreviewRunning);
    return child;
}

async function isPreviewRunning() {
    try {
        const response = await fetch(`${PREVIEW_URL}/status`, { signal: AbortSignal.timeout(STATUS_TIMEOUT_MS) });
        return decodeURI(response.headers.get('x-react-native-project-root')) === PREVIEW_DIRECTORY;
    } catch {
        return false;
    }
}

/** Starts the preview server unless `npm run dev` already serves this checkout. */
export async function ensurePreview() {
    if (!(await isPreviewRunning())) {
        // CI=1 disables Metro's file watcher, which is slow to start. This server stops when its command exits.
        await startPreview({ env: { CI: '1' }, output: 'ignore' });
    }
}
