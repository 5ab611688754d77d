import path from 'node:path';
import { parseArgs } from 'node:util';

import { readPolicyBlocks } from '../../config/privacyPolicy.js';
import { LANGUAGES } from '../../src/locales/languages.js';
import { runCommand } from './lib/command.mjs';
import { assertOutputCurrent, writeOutput } from './lib/generatedFiles.mjs';
import { collectLicenses } from './lib/licenses.mjs';
import { REPOSITORY_DIRECTORY } from './lib/processes.mjs';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'src', 'pages', 'settings', 'generated');

async function buildNotices() {
    const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
    const processOutput = values.check ? assertOutputCurrent : writeOutput;
    const policiesByLanguageId = Object.fromEntries(LANGUAGES.map(({ id }) => [id, readPolicyBlocks(id)]));

    await processOutput(path.join(OUTPUT_DIRECTORY, 'licenses.json'), await collectLicenses(), 'build:notices');
    await processOutput(path.join(OUTPUT_DIRECTORY, 'privacyPolicy.json'), policiesByLanguageId, 'build:notices');
}

runCommand(buildNotices);
