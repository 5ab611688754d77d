import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEFAULT_LOCALE, runWithBrowser } from './lib/browser.mjs';
import { CommandError, runCommand } from './lib/command.mjs';
import { openGallery } from './lib/galleryPage.mjs';
import { ensurePreview } from './lib/metro.mjs';
import { runWithProcessCleanup } from './lib/processes.mjs';

const USAGE =
    'Usage: npm run gallery -- --photo FILE... --output-directory DIR [--tool ID]... [--style ID]... [--max-edge PX] [--locale TAG]';

function parseOptions() {
    const { values } = parseArgs({
        options: {
            photo: { type: 'string', multiple: true },
            'output-directory': { type: 'string' },
            tool: { type: 'string', multiple: true },
            style: { type: 'string', multiple: true },
            locale: { type: 'string', default: DEFAULT_LOCALE },
            'max-edge': { type: 'string' },
        },
    });
    const maxEdgePx = values['max-edge'] === undefined ? null : Number(values['max-edge']);
    if (!values.photo || !values['output-directory'] || (maxEdgePx !== null && !(maxEdgePx >= 1))) {
        throw new CommandError(USAGE);
    }
    return {
        photoPaths: values.photo,
        outputDirectory: values['output-directory'],
        toolIds: values.tool,
        styleIds: values.style,
        locale: values.locale,
        maxEdgePx,
    };
}

function filterEntries(entries, property, selectedValues, optionName) {
    const knownValues = [...new Set(entries.map(entry => entry[property]))];
    const unknownValue = selectedValues?.find(value => !knownValues.includes(value));
    if (unknownValue !== undefined) {
        throw new CommandError(`${optionName} ${unknownValue} is not one of: ${knownValues.join(', ')}.`);
    }
    return entries.filter(entry => selectedValues?.includes(entry[property]) ?? true);
}

async function writeGallery(browser, { photoPaths, outputDirectory, toolIds, styleIds, locale, maxEdgePx }) {
    const { callGallery, importPhoto } = await openGallery(browser, 'gallery', { locale });
    const toolEntries = filterEntries(await callGallery('listEntries'), 'toolId', toolIds, '--tool');
    const entries = filterEntries(toolEntries, 'name', styleIds, '--style');
    const photos = await Promise.all(photoPaths.map(importPhoto));

    await mkdir(outputDirectory, { recursive: true });
    const cells = [];
    for (const entry of entries) {
        const startTimeMs = performance.now();
        const output = await callGallery(maxEdgePx ? 'previewEntry' : 'exportEntry', { entry, photos, maxEdgePx });
        const fileName = `${entry.toolId}-${entry.name}.${output.extension}`;
        await writeFile(path.join(outputDirectory, fileName), output.bytes);
        cells.push({ fileName, thumbnailBytes: output.thumbnailBytes });
        console.log(`${fileName} (${Math.round(performance.now() - startTimeMs)} ms)`);
    }
    await writeFile(path.join(outputDirectory, 'contact-sheet.png'), await callGallery('renderThumbnailGrid', cells));
}

async function runGallery() {
    const options = parseOptions();
    await ensurePreview();
    await runWithBrowser(browser => writeGallery(browser, options));
}

runCommand(() => runWithProcessCleanup(runGallery));
