const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Creates Metro's configuration for the Expo project in `projectDirectory`: the app, dev or dev/preview. */
function createMetroConfig(projectDirectory) {
    const config = getDefaultConfig(projectDirectory);
    config.watchFolders = [path.resolve(__dirname, '..')];
    // The cache stores the absolute path of a DOM component, so each checkout needs its own entries.
    config.cacheVersion = projectDirectory;
    config.resolver.assetExts.push('tflite');
    return config;
}

module.exports = { createMetroConfig };
