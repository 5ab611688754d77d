const { readFileSync } = require('node:fs');
const path = require('node:path');
const { XML } = require('expo/config-plugins');

const LIBRARY_MANIFEST_PATH = path.join(
    __dirname,
    '../../node_modules/react-native-share/android/src/main/AndroidManifest.xml',
);

test('the resource that the file provider of react-native-share reads includes the media directory', async () => {
    const [, resourceName] = /android:resource="@(xml\/\w+)"/.exec(readFileSync(LIBRARY_MANIFEST_PATH, 'utf8'));

    const { paths } = await XML.readXMLAsync({ path: path.join(__dirname, '../androidResources', `${resourceName}.xml`) });

    expect(paths['files-path'].map(({ $: entry }) => entry.path)).toEqual(['media/']);
});
