import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { format, resolveConfig } from 'prettier';

import { CommandError } from './command.mjs';

/** Writes `data` as formatted JSON. */
export async function writeOutput(filePath, data) {
    await writeFile(filePath, await format(JSON.stringify(data), { ...(await resolveConfig(filePath)), parser: 'json' }));
}

/** Throws unless the JSON file holds `data`. `scriptName` is the npm script that writes it. */
export async function assertOutputCurrent(filePath, data, scriptName) {
    if (!isDeepStrictEqual(JSON.parse(await readFile(filePath, 'utf8')), data)) {
        throw new CommandError(`${path.basename(filePath)} is out of date. Run npm run ${scriptName}.`);
    }
}
