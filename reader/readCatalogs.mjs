import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { listCatalogErrors } from '../config/catalogErrors.js';

const SOURCE_LANGUAGE_ID = 'en';

function listMessages(value, keyPath = []) {
    return typeof value === 'string'
        ? [[keyPath.join('.'), value]]
        : Object.entries(value).flatMap(([key, child]) => listMessages(child, [...keyPath, key]));
}

function createEntries(catalog, fieldName) {
    return Object.fromEntries(listMessages(catalog).map(([id, text]) => [id, { [fieldName]: text }]));
}

/** Resolves with the catalogues of reader/locales/`catalogName` by language id. Rejects for a missing or stale translation. */
export async function readCatalogs(catalogName) {
    const directory = path.join(import.meta.dirname, 'locales', catalogName);
    const catalogs = {};
    for (const fileName of (await readdir(directory)).filter(name => name.endsWith('.json'))) {
        catalogs[path.basename(fileName, '.json')] = JSON.parse(await readFile(path.join(directory, fileName), 'utf8'));
    }

    const sourceMessages = createEntries(catalogs[SOURCE_LANGUAGE_ID], 'message');
    for (const [languageId, catalog] of Object.entries(catalogs)) {
        const errors = listCatalogErrors(sourceMessages, createEntries(catalog, 'translation'));
        if (errors.length > 0) {
            throw new Error(`${catalogName}/${languageId}.json: ${errors.join('; ')}`);
        }
    }
    return catalogs;
}
