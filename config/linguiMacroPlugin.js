const { readFile } = require('node:fs/promises');
const { transformSync } = require('@babel/core');
const macroBabelPlugin = require('@lingui/babel-plugin-lingui-macro');

const MACRO_IMPORT_PATTERN = /from '@lingui\/\w+\/macro'/;

async function expandMacros({ path: filename }) {
    const source = await readFile(filename, 'utf8');
    if (!MACRO_IMPORT_PATTERN.test(source)) {
        return undefined;
    }
    const { code } = transformSync(source, {
        filename,
        configFile: false,
        plugins: [macroBabelPlugin],
    });
    return { contents: code };
}

/** An esbuild plugin that expands Lingui's macros, as babel.config.js does for Metro and Jest. */
const linguiMacroPlugin = {
    name: 'lingui-macro',
    setup: build => build.onLoad({ filter: /[\\/]src[\\/].*\.js$/ }, expandMacros),
};

module.exports = { linguiMacroPlugin };
