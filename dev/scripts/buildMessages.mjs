import path from 'node:path';
import { parseArgs } from 'node:util';
import { createCompiledCatalog, getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';

import { listCatalogErrors } from '../../config/catalogErrors.js';
import { CommandError, runCommand } from './lib/command.mjs';
import { assertOutputCurrent, writeOutput } from './lib/generatedFiles.mjs';
import { REPOSITORY_DIRECTORY } from './lib/processes.mjs';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'src', 'locales', 'generated');

async function assertCatalogsCurrent(catalog) {
    const sourceMessages = await catalog.collect();
    const errors = Object.entries(await catalog.readAll()).flatMap(([locale, entries]) =>
        listCatalogErrors(sourceMessages, entries).map(error => `${locale}.po: ${error}`),
    );
    if (errors.length > 0) {
        throw new CommandError(`${errors.join('\n')}\nSee docs/languages.md.`);
    }
}

async function compileCatalog(catalog, locale, { sourceLocale }) {
    const { messages } = await catalog.getTranslations(locale, { sourceLocale, fallbackLocales: {} });
    const { source, errors } = createCompiledCatalog(locale, messages, { namespace: 'json' });
    if (errors.length > 0) {
        throw new CommandError(errors.map(({ error }) => `${locale}.po: ${error.message}`).join('\n'));
    }
    return JSON.parse(source).messages;
}

async function buildMessages() {
    const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
    const config = getConfig({ cwd: REPOSITORY_DIRECTORY });
    const [catalog] = await getCatalogs(config);
    const processOutput = values.check ? assertOutputCurrent : writeOutput;

    await (values.check
        ? assertCatalogsCurrent(catalog)
        : catalog.make({ clean: true, overwrite: true, orderBy: 'message' }));
    for (const locale of config.locales) {
        await processOutput(
            path.join(OUTPUT_DIRECTORY, `${locale}.json`),
            await compileCatalog(catalog, locale, config),
            'build:messages',
        );
    }
}

runCommand(buildMessages);
