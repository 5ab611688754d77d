const path = require('node:path');
const createCacheKeyFunction = require('@jest/create-cache-key-function').default;
const babelJest = require('babel-jest');

const { CONFIG_HASH, getCompiledFile } = require('./babelCache');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
// Babel can inline the platform only for these names, so any other file compiles to the same code for iOS and Android.
const PLATFORM_NAME_PATTERN = /EXPO_OS|Platform/;

const LAZY_FILE_PATTERNS = [
    // Test files and services keep their import order, because a library's mock can install a native module when it loads.
    /^src\/(?!services\/|.*__tests__)/,
    /^test\/services\//,
    /^node_modules\/(@react-navigation|@shopify|react-native-(paper|reanimated|screens|svg|toast-message))\//,
];

function isLazyFile(filePath) {
    return LAZY_FILE_PATTERNS.some(pattern => pattern.test(path.relative(ROOT_DIRECTORY, filePath)));
}

const OVERRIDES = [
    // A module loads at its first use, so a test loads only the screens, tools and libraries that it runs.
    { test: isLazyFile, presets: [['babel-preset-expo', { lazyImports: () => true }]] },
    // Jest parses the source map of each file in a stack trace, and jest-expo takes a trace for each native module.
    { test: /node_modules/, sourceMaps: false },
];

/** Creates babel-jest with a cache that all projects share, and whose keys do not need Babel's configuration loaded. */
function createTransformer(babelOptions) {
    const transformer = babelJest.createTransformer({ ...babelOptions, overrides: OVERRIDES });
    const getPlatformKey = createCacheKeyFunction([], [CONFIG_HASH, babelOptions.caller.platform]);
    const getSharedKey = createCacheKeyFunction([], [CONFIG_HASH]);

    function getCacheKey(source, filePath, options) {
        const getKey = PLATFORM_NAME_PATTERN.test(source) ? getPlatformKey : getSharedKey;
        return getKey(source, filePath, options);
    }

    // Jest calls this for a file that is not in the project's own cache.
    function transformFile(source, filePath, options) {
        const runBabel = () => transformer.process(source, filePath, options);
        return options.config.cache ? getCompiledFile(getCacheKey(source, filePath, options), runBabel) : runBabel();
    }

    return { canInstrument: true, getCacheKey, process: transformFile };
}

module.exports = { createTransformer };
