import path from 'node:path';
import { build } from 'esbuild';

import { linguiMacroPlugin } from '../../../config/linguiMacroPlugin.js';
import { REPOSITORY_DIRECTORY } from './processes.mjs';

/** Imports a module without React Native imports. Node alone resolves neither `~/` nor paths without an extension. */
export async function importSource(repositoryPath) {
    const { outputFiles } = await build({
        entryPoints: [path.join(REPOSITORY_DIRECTORY, repositoryPath)],
        bundle: true,
        plugins: [linguiMacroPlugin],
        format: 'esm',
        platform: 'node',
        write: false,
    });
    return import(`data:text/javascript;base64,${Buffer.from(outputFiles[0].contents).toString('base64')}`);
}
