const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];
// The cache stores the absolute path of a DOM component, so each checkout needs its own entries.
config.cacheVersion = __dirname;

module.exports = config;
