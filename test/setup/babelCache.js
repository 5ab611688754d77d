const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync } = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const writeFileAtomic = require('write-file-atomic');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const CONFIG_FILES = [
    'babel.config.js',
    'jest.config.js',
    'lingui.config.js',
    'package-lock.json',
    'test/setup/babelTransformer.js',
];

// Compiled code holds absolute paths, so each checkout has its own hash.
function hashConfig() {
    const hash = createHash('sha1').update(ROOT_DIRECTORY);
    CONFIG_FILES.forEach(filePath => hash.update(readFileSync(path.join(ROOT_DIRECTORY, filePath))));
    return hash.digest('hex');
}

/** Changes with everything that can change Babel's output for an unchanged file. */
const CONFIG_HASH = hashConfig();
const CACHE_DIRECTORY = path.join(os.tmpdir(), `deckle-babel-${CONFIG_HASH}`);

/** Returns whether no file has been compiled with the current configuration. */
function isBabelCacheEmpty() {
    return !existsSync(CACHE_DIRECTORY);
}

/** Returns the result that any project has stored under `cacheKey`, or else stores and returns that of `runBabel`. */
function getCompiledFile(cacheKey, runBabel) {
    const cachePath = path.join(CACHE_DIRECTORY, `${cacheKey}.json`);
    if (existsSync(cachePath)) {
        return JSON.parse(readFileSync(cachePath, 'utf8'));
    }
    const result = runBabel();
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileAtomic.sync(cachePath, JSON.stringify(result), { fsync: false });
    return result;
}

module.exports = { CONFIG_HASH, getCompiledFile, isBabelCacheEmpty };
