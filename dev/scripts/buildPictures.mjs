import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildAppIcons } from '../pictures/appIcons.mjs';
import { buildTilePictures } from '../pictures/tilePictures.mjs';
import { runWithBrowser } from './lib/browser.mjs';
import { CommandError, runCommand } from './lib/command.mjs';
import { ensurePreview } from './lib/metro.mjs';
import { REPOSITORY_DIRECTORY, runWithProcessCleanup } from './lib/processes.mjs';

const ASSET_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'assets');
const OPTIONS = {
    'sample-directory': { type: 'string' },
    tile: { type: 'string', multiple: true },
    language: { type: 'string' },
};

async function buildPictures() {
    const { values } = parseArgs({ options: OPTIONS });
    if (!values['sample-directory']) {
        throw new CommandError(
            "--sample-directory is required: scikit-image's data directory, with chelsea.png and coffee.png.",
        );
    }
    await ensurePreview();

    await runWithBrowser(async browser => {
        await buildAppIcons(browser, ASSET_DIRECTORY);
        await buildTilePictures(browser, {
            sampleDirectory: values['sample-directory'],
            outputDirectory: path.join(ASSET_DIRECTORY, 'tiles'),
            tileIds: values.tile,
            languageId: values.language,
        });
    });
}

runCommand(() => runWithProcessCleanup(buildPictures));
