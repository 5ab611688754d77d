import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual, parseArgs } from 'node:util';
import { format, resolveConfig } from 'prettier';

import { readPolicyBlocks } from '../../config/privacyPolicy.js';
import { CommandError, runCommand } from './lib/command.mjs';
import { collectLicenses } from './lib/licenses.mjs';
import { REPOSITORY_DIRECTORY } from './lib/processes.mjs';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'src', 'pages', 'settings', 'generated');

async function writeOutput(filePath, data) {
    await writeFile(filePath, await format(JSON.stringify(data), { ...(await resolveConfig(filePath)), parser: 'json' }));
}

async function assertOutputCurrent(filePath, data) {
    if (!isDeepStrictEqual(JSON.parse(await readFile(filePath, 'utf8')), data)) {
        throw new CommandError(`${path.basename(filePath)} is out of date. Run npm run build:notices.`);
    }
}

async function buildNotices() {
    const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
    const processOutput = values.check ? assertOutputCurrent : writeOutput;

    await processOutput(path.join(OUTPUT_DIRECTORY, 'licenses.json'), await collectLicenses());
    await processOutput(path.join(OUTPUT_DIRECTORY, 'privacyPolicy.json'), readPolicyBlocks());
}

runCommand(buildNotices);
