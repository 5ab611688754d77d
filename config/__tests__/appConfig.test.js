const { execFileSync } = require('node:child_process');
const path = require('node:path');

const { assertReleaseSettings, getLetterLinkLocation } = require('../buildSettings');
const { ANDROID_DATABASE_SIZE_MB } = require('../storageLimits');

const RELEASE_ENVIRONMENT = {
    EAS_BUILD_PROFILE: 'production',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-deckle',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
    EXPO_PUBLIC_READER_URL: 'https://letters.example.com',
    EXPO_PUBLIC_PUBLISHER_NAME: 'Example Publisher',
    EXPO_PUBLIC_PUBLISHER_EMAIL: 'privacy@example.com',
};

describe('build settings', () => {
    test.each(['EXPO_PUBLIC_FIREBASE_APP_ID', 'EXPO_PUBLIC_PUBLISHER_NAME', 'EXPO_PUBLIC_PUBLISHER_EMAIL'])(
        'a release profile without %s fails and names it',
        name => {
            const environment = { ...RELEASE_ENVIRONMENT, [name]: '' };

            expect(() => assertReleaseSettings(environment)).toThrow(`needs ${name}.`);
        },
    );

    test('a development build needs no setting', () => {
        expect(() => assertReleaseSettings({ EAS_BUILD_PROFILE: 'development' })).not.toThrow();
    });

    test.each(['letters.example.com', 'http://letters.example.com'])('the reader URL %s is rejected', readerUrl => {
        expect(() => getLetterLinkLocation(readerUrl)).toThrow('EXPO_PUBLIC_READER_URL must be an https URL');
    });

    test("the reader URL's path is part of the link prefix", () => {
        expect(getLetterLinkLocation('https://example.com/reader/')).toEqual({
            host: 'example.com',
            pathPrefix: '/reader/l/',
        });
    });
});

describe('native projects', () => {
    let android;
    let ios;

    // Introspection runs every config plugin, as prebuild does, but writes no file.
    beforeAll(() => {
        const output = execFileSync(
            process.execPath,
            [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
            {
                cwd: path.join(__dirname, '../..'),
                env: {
                    ...process.env,
                    ...RELEASE_ENVIRONMENT,
                    EXPO_OFFLINE: '1',
                    EXPO_NO_TELEMETRY: '1',
                    EXPO_NO_DOTENV: '1',
                },
            },
        );
        ({ android, ios } = JSON.parse(output)._internal.modResults);
    });

    test('Android requests only the permissions that the app uses', () => {
        const permissionNames = android.manifest.manifest['uses-permission']
            .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
            .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

        expect(permissionNames.sort()).toEqual([
            'CAMERA',
            'INTERNET',
            'READ_EXTERNAL_STORAGE',
            'READ_MEDIA_IMAGES',
            'READ_MEDIA_VISUAL_USER_SELECTED',
            'USE_BIOMETRIC',
            'USE_FINGERPRINT',
            'VIBRATE',
            'WRITE_EXTERNAL_STORAGE',
        ]);
    });

    test('iOS has usage descriptions only for the permissions that the app uses', () => {
        const usageKeys = Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription'));

        expect(usageKeys.sort()).toEqual([
            'NSCameraUsageDescription',
            'NSFaceIDUsageDescription',
            // The development client adds this one, and removes it from a release build.
            'NSLocalNetworkUsageDescription',
            'NSPhotoLibraryAddUsageDescription',
            'NSPhotoLibraryUsageDescription',
        ]);
    });

    test("the iOS scene manifest names Expo's scene delegate", () => {
        expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
            UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
        });
    });

    test('iOS names the purpose of Face ID', () => {
        expect(ios.infoPlist.NSFaceIDUsageDescription).toContain('private letters');
    });

    test("Android's photo permission drops the maxSdkVersion of a library's manifest", () => {
        const permissions = android.manifest.manifest['uses-permission'].map(({ $: attributes }) => attributes);

        expect(permissions).toContainEqual({
            'android:name': 'android.permission.READ_MEDIA_IMAGES',
            'tools:remove': 'android:maxSdkVersion',
        });
    });

    test('iOS opens links on the reader host', () => {
        expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:letters.example.com']);
    });

    test('Android opens letter links on the reader host', () => {
        const intentFilters = android.manifest.manifest.application[0].activity[0]['intent-filter'];

        expect(intentFilters.find(filter => filter.$?.['android:autoVerify'] === 'true').data).toEqual([
            { $: { 'android:scheme': 'https', 'android:host': 'letters.example.com', 'android:pathPrefix': '/l/' } },
        ]);
    });

    test.each(['SEND', 'SEND_MULTIPLE'])('Android receives images through %s', actionName => {
        const intentFilters = android.manifest.manifest.application[0].activity[0]['intent-filter'];
        const filter = intentFilters.find(
            ({ action }) => action[0].$['android:name'] === `android.intent.action.${actionName}`,
        );

        expect(filter.data).toEqual([{ $: { 'android:mimeType': 'image/*' } }]);
    });

    test('iOS has the app group through which its share extension transfers photos', () => {
        expect(ios.entitlements['com.apple.security.application-groups']).toEqual(['group.app.deckle']);
    });

    test('iOS backups include the records', () => {
        expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
    });

    test("Android uses the app's backup rules, not the secure store's, which exclude the records", () => {
        expect(android.manifest.manifest.application[0].$).toMatchObject({
            'android:allowBackup': 'true',
            'android:fullBackupContent': '@xml/backup_rules',
            'android:dataExtractionRules': '@xml/data_extraction_rules',
        });
    });

    test("Android's record database has the capacity that the storage tests assume", () => {
        const property = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');

        expect(Number(property.value)).toBe(ANDROID_DATABASE_SIZE_MB);
    });
});
