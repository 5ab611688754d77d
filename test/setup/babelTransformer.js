const { readFileSync } = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest');

// Test files and services keep their import order, because a library's mock can install a native module when it loads.
const LAZY_FILE_PATTERN = /^(src\/(?!services\/|.*__tests__)|test\/services\/)/;

// A module loads at its first use, so a test loads only the tools and libraries that it runs.
const LAZY_IMPORTS = {
    test: filePath => LAZY_FILE_PATTERN.test(path.relative(process.cwd(), filePath)),
    presets: [['babel-preset-expo', { lazyImports: () => true }]],
};

// Lingui's macros read this file when Babel compiles the app's code, so it is part of that code's cache key.
const LINGUI_CONFIG_SOURCE = readFileSync(require.resolve('../../lingui.config.js'), 'utf8');

/** Creates babel-jest with a cache key that omits the project's settings, so that projects share compiled files. */
function createTransformer({ hasLazyImports, ...babelOptions }) {
    const transformer = babelJest.createTransformer({ ...babelOptions, overrides: hasLazyImports ? [LAZY_IMPORTS] : [] });
    return {
        ...transformer,
        getCacheKey(source, filePath, options) {
            const configString = filePath.includes('node_modules') ? '' : LINGUI_CONFIG_SOURCE;
            return transformer.getCacheKey(source, filePath, { ...options, configString });
        },
    };
}

module.exports = { createTransformer };
