const path = require('node:path');

const { assertReleaseSettings, getLetterLinkLocation } = require('./config/buildSettings');
const { createPermissionLocales, PERMISSION_TEXTS } = require('./config/permissionTexts');
const { PRIVACY_MANIFEST } = require('./config/privacyManifest');
const { version } = require('./package.json');
const { LANGUAGES } = require('./src/locales/languages');

const APPLICATION_ID = 'app.deckle';
const COLORS = { accent: '#A8322A', darkAccent: '#F2867A', background: '#FAF6EE', darkBackground: '#161413' };

// The most that any tool takes.
const MAX_SHARED_PHOTO_COUNT = 60;

// The template and the libraries declare these for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = ['android.permission.ACCESS_WIFI_STATE', 'android.permission.SYSTEM_ALERT_WINDOW'];

assertReleaseSettings(process.env);
const letterLinkLocation = getLetterLinkLocation(process.env.EXPO_PUBLIC_READER_URL);
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

// Paths are absolute, because dev/ and dev/preview/ are project roots that share this file.
function getAssetPath(fileName) {
    return path.join(__dirname, 'assets', fileName);
}

module.exports = {
    name: 'Deckle',
    slug: 'deckle',
    scheme: 'deckle',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: COLORS.accent,
    icon: getAssetPath('icon.png'),
    locales: createPermissionLocales(),
    ios: {
        bundleIdentifier: APPLICATION_ID,
        usesAppleSignIn: true,
        associatedDomains: letterLinkLocation ? [`applinks:${letterLinkLocation.host}`] : undefined,
        privacyManifests: PRIVACY_MANIFEST,
        // By default AsyncStorage keeps its records out of iCloud and device backups.
        infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
        package: APPLICATION_ID,
        adaptiveIcon: {
            foregroundImage: getAssetPath('adaptive-icon.png'),
            monochromeImage: getAssetPath('adaptive-icon-monochrome.png'),
            backgroundColor: COLORS.accent,
        },
        blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
        intentFilters: letterLinkLocation
            ? [
                  {
                      action: 'VIEW',
                      autoVerify: true,
                      category: ['BROWSABLE', 'DEFAULT'],
                      data: { scheme: 'https', ...letterLinkLocation },
                  },
              ]
            : undefined,
    },
    plugins: [
        // An app that is built with the iOS 27 SDK traps at launch without a scene manifest.
        ['expo-build-properties', { ios: { enableSceneSupport: true } }],
        [
            'expo-splash-screen',
            {
                image: getAssetPath('splash-icon.png'),
                imageWidth: 160,
                backgroundColor: COLORS.background,
                dark: { backgroundColor: COLORS.darkBackground },
            },
        ],
        [
            'expo-camera',
            {
                cameraPermission: PERMISSION_TEXTS.camera.message,
                microphonePermission: false,
                recordAudioAndroid: false,
            },
        ],
        [
            'expo-media-library',
            {
                photosPermission: PERMISSION_TEXTS.photos.message,
                savePhotosPermission: PERMISSION_TEXTS.savePhotos.message,
                preventAutomaticLimitedAccessAlert: true,
                granularPermissions: ['photo'],
            },
        ],
        ['expo-local-authentication', { faceIDPermission: PERMISSION_TEXTS.faceId.message }],
        ['expo-localization', { supportedLocales: LANGUAGES.map(language => language.id), supportsRTL: false }],
        ['expo-secure-store', { configureAndroidBackup: false }],
        [
            'expo-sharing',
            {
                ios: {
                    enabled: true,
                    appGroupId: `group.${APPLICATION_ID}`,
                    activationRule: { supportsImageWithMaxCount: MAX_SHARED_PHOTO_COUNT },
                },
                android: { enabled: true, singleShareMimeTypes: ['image/*'], multipleShareMimeTypes: ['image/*'] },
            },
        ],
        'expo-apple-authentication',
        googleIosClientId && [
            '@react-native-google-signin/google-signin',
            { iosUrlScheme: googleIosClientId.split('.').reverse().join('.') },
        ],
        'react-native-quick-crypto',
        [require.resolve('./config/withAndroidAccentColor'), { light: COLORS.accent, dark: COLORS.darkAccent }],
        require.resolve('./config/withAndroidPhotoPermission'),
        require.resolve('./config/withAndroidStorage'),
        require.resolve('./config/withShareExtensionName'),
    ].filter(Boolean),
};
