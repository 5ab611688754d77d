const path = require('node:path');
const createCacheKeyFunction = require('@jest/create-cache-key-function').default;
const babelJest = require('babel-jest');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const CONFIG_FILES = ['babel.config.js', 'lingui.config.js', 'package-lock.json', 'test/setup/babelTransformer.js'];
const CONFIG_PATHS = CONFIG_FILES.map(filePath => path.join(ROOT_DIRECTORY, filePath));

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

/** Creates babel-jest with a cache key that projects share, and that does not load Babel's configuration for each file. */
function createTransformer(babelOptions) {
    const transformer = babelJest.createTransformer({ ...babelOptions, overrides: OVERRIDES });
    return { ...transformer, getCacheKey: createCacheKeyFunction(CONFIG_PATHS, [JSON.stringify(babelOptions)]) };
}

module.exports = { createTransformer };
