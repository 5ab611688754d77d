import path from 'node:path';

import { createTransformer } from '../babelTransformer';

const FILE_PATH = path.join(__dirname, 'example.js');
const TRANSFORM_OPTIONS = { config: { rootDir: __dirname }, instrument: false };

function listCacheKeys(source) {
    return ['ios', 'android'].map(platform =>
        createTransformer({ caller: { platform } }).getCacheKey(source, FILE_PATH, TRANSFORM_OPTIONS),
    );
}

test('iOS and Android share the compiled code of a file that names no platform', () => {
    const [iosKey, androidKey] = listCacheKeys('export default 1;');

    expect(iosKey).toBe(androidKey);
});

test.each(['process.env.EXPO_OS', 'Platform.OS'])('each platform compiles a file that reads %s', expression => {
    const [iosKey, androidKey] = listCacheKeys(`export default ${expression};`);

    expect(iosKey).not.toBe(androidKey);
});
