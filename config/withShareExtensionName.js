const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withFinalizedMod } = require('expo/config-plugins');

const INFO_PLIST_PATH = 'expo-sharing-extension/Info.plist';
const DISPLAY_NAME_PATTERN = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;

/** Names the iOS share extension after the app. expo-sharing names it after its Xcode target, and has no option for that. */
module.exports = function withShareExtensionName(config) {
    async function writeDisplayName(modConfig) {
        const filePath = path.join(modConfig.modRequest.platformProjectRoot, INFO_PLIST_PATH);
        const text = await readFile(filePath, 'utf8');
        await writeFile(filePath, text.replace(DISPLAY_NAME_PATTERN, modConfig.name));
        return modConfig;
    }

    return withFinalizedMod(config, ['ios', writeDisplayName]);
};
