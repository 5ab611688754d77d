import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { CommandError, runCommand } from './lib/command.mjs';
import { REPOSITORY_DIRECTORY, runProcess, runWithProcessCleanup } from './lib/processes.mjs';

const EXPORT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];
const APP_SOURCE = '/App.js';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|bench)\/|^\/src\/.*__tests__/;
const BYTES_PER_MEGABYTE = 1e6;

async function readExportedJson(relativePath) {
    return JSON.parse(await readFile(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

async function formatTotalSize(relativePaths) {
    const stats = await Promise.all(relativePaths.map(relativePath => stat(path.join(EXPORT_DIRECTORY, relativePath))));
    const totalBytes = stats.reduce((sum, { size }) => sum + size, 0);
    return `${(totalBytes / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

async function exportProductionBundles() {
    const platformArguments = PLATFORMS.flatMap(platform => ['--platform', platform]);
    // The Hermes compiler has no build for Linux on Arm.
    const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    const exitCode = await runProcess('expo', [
        'export',
        '--clear',
        '--source-maps',
        ...platformArguments,
        ...bytecodeArguments,
    ]);
    if (exitCode !== 0) {
        throw new CommandError(`expo export exited with code ${exitCode}.`);
    }
}

async function checkBundle(platform, { bundle, assets }) {
    const { sources } = await readExportedJson(`${bundle}.map`);
    if (!sources.includes(APP_SOURCE)) {
        throw new CommandError(`The ${platform} source map does not list ${APP_SOURCE}, so its paths cannot be checked.`);
    }
    const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
    if (developmentSources.length > 0) {
        throw new CommandError(`The ${platform} bundle holds development code: ${developmentSources.join(', ')}`);
    }

    const bundleSize = await formatTotalSize([bundle]);
    const assetSize = await formatTotalSize([...new Set(assets.map(asset => asset.path))]);
    console.log(`${platform}: bundle ${bundleSize}, assets ${assetSize}, ${sources.length} modules, none for development`);
}

async function checkBundles() {
    await exportProductionBundles();
    const { fileMetadata } = await readExportedJson('metadata.json');
    for (const platform of PLATFORMS) {
        await checkBundle(platform, fileMetadata[platform]);
    }
}

runCommand(() => runWithProcessCleanup(checkBundles));
