const path = require('node:path');
const { XML } = require('expo/config-plugins');

async function readRules(fileName) {
    const document = await XML.readXMLAsync({ path: path.join(__dirname, '../androidResources', fileName) });
    return Object.values(document)[0];
}

test('Android 12 and later disable a cloud backup that is not end-to-end encrypted', async () => {
    const rules = await readRules('xml/data_extraction_rules.xml');

    expect(rules['cloud-backup'][0].$).toEqual({ disableIfNoEncryptionCapabilities: 'true' });
});

test('Android 9 to 11 include data only in an end-to-end encrypted backup or a transfer', async () => {
    const rules = await readRules('xml-v28/backup_rules.xml');

    expect(rules.include.map(({ $: rule }) => [rule.domain, rule.requireFlags])).toEqual([
        ['database', 'clientSideEncryption'],
        ['database', 'deviceToDeviceTransfer'],
        ['file', 'deviceToDeviceTransfer'],
    ]);
});

test('Android 8 and earlier exclude every domain', async () => {
    const rules = await readRules('xml/backup_rules.xml');

    expect(rules).toEqual({
        exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({ $: { domain, path: '.' } })),
    });
});
