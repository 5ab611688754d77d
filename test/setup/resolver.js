const path = require('node:path');
const resolveWithWorklets = require('react-native-worklets/jest/resolver');

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');
// Their `main` is CommonJS that loads every component. Their `react-native` entry, which Metro uses, can load lazily.
const SOURCE_ENTRY_PACKAGES = ['react-native-paper', 'react-native-screens', 'react-native-svg'];

function selectEntry(manifest) {
    return SOURCE_ENTRY_PACKAGES.includes(manifest.name) ? { ...manifest, main: manifest['react-native'] } : manifest;
}

/** Resolves `~/` too, because Jest caches a resolver's results but repeats the lookup of a `moduleNameMapper` entry. */
function resolveModule(request, options) {
    const modulePath = request.startsWith('~/') ? path.join(SOURCE_DIRECTORY, request.slice(2)) : request;
    return resolveWithWorklets(modulePath, { ...options, packageFilter: selectEntry });
}

module.exports = resolveModule;
