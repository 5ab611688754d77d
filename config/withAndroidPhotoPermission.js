const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.READ_MEDIA_IMAGES';

/** Keeps expo-screen-capture's maxSdkVersion 33 out of the merged permission, which the photo grid needs on Android 14 too. */
module.exports = function withAndroidPhotoPermission(config) {
    return withAndroidManifest(config, modConfig => {
        const androidManifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
        AndroidConfig.Permissions.ensurePermission(androidManifest, PERMISSION_NAME);
        const permission = androidManifest.manifest['uses-permission'].find(
            ({ $ }) => $['android:name'] === PERMISSION_NAME,
        );
        permission.$['tools:remove'] = 'android:maxSdkVersion';
        return modConfig;
    });
};
