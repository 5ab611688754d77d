const path = require('node:path');
const babelJest = require('babel-jest');

// Test files and services keep their import order, because a library's mock can install a native module when it loads.
const LAZY_FILE_PATTERN = /^(src\/(?!services\/|.*__tests__)|test\/services\/)/;

// A module loads at its first use, so a test loads only the screens, tools and libraries that it runs.
const LAZY_IMPORTS = {
    test: filePath => LAZY_FILE_PATTERN.test(path.relative(process.cwd(), filePath)),
    presets: [['babel-preset-expo', { lazyImports: () => true }]],
};

/** Creates babel-jest with lazy imports, and with a cache key that omits the project's settings, so projects share it. */
function createTransformer(babelOptions) {
    const transformer = babelJest.createTransformer({ ...babelOptions, overrides: [LAZY_IMPORTS] });
    return {
        ...transformer,
        getCacheKey: (source, filePath, options) =>
            transformer.getCacheKey(source, filePath, { ...options, configString: '' }),
    };
}

module.exports = { createTransformer };
