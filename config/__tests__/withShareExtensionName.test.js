const { mkdtempSync, readFileSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { withPlugins } = require('expo/config-plugins');

const appConfig = require('../../app.config');

const projectRoot = path.join(__dirname, '../..');
const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'deckle-ios-'));

afterAll(() => rmSync(platformProjectRoot, { recursive: true }));

test("the share extension that expo-sharing writes has the app's name", async () => {
    const plugins = appConfig.plugins.filter(plugin => /expo-sharing|withShareExtensionName/.test([plugin].flat()[0]));
    const config = withPlugins({ ...appConfig, _internal: { projectRoot } }, plugins);

    for (const modName of ['dangerous', 'finalized']) {
        await config.mods.ios[modName]({ ...config, modRequest: { platformProjectRoot } });
    }

    expect(readFileSync(path.join(platformProjectRoot, 'expo-sharing-extension/Info.plist'), 'utf8')).toMatch(
        /<key>CFBundleDisplayName<\/key>\s*<string>Deckle<\/string>/,
    );
});
