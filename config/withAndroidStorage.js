const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, withGradleProperties } = require('expo/config-plugins');

const { ANDROID_DATABASE_SIZE_MB } = require('./storageLimits');

function withDatabaseSize(config) {
    return withGradleProperties(config, modConfig => {
        modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            modConfig.modResults,
            'AsyncStorage_db_size_in_MB',
            String(ANDROID_DATABASE_SIZE_MB),
        );
        return modConfig;
    });
}

function withBackupRuleFiles(config) {
    return withDangerousMod(config, [
        'android',
        async modConfig => {
            const resourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res');
            await cp(path.join(__dirname, 'androidResources'), resourceDirectory, { recursive: true });
            return modConfig;
        },
    ]);
}

function withBackupRuleReferences(config) {
    return withAndroidManifest(config, modConfig => {
        const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$;
        attributes['android:fullBackupContent'] = '@xml/backup_rules';
        attributes['android:dataExtractionRules'] = '@xml/data_extraction_rules';
        return modConfig;
    });
}

/**
 * Raises AsyncStorage's capacity and sets what reaches a new phone. Android skips an app's whole cloud backup above 25 MB,
 * so that takes the records alone, and only when it is end-to-end encrypted. A transfer adds the media directory. Secrets
 * and caches are excluded.
 */
module.exports = function withAndroidStorage(config) {
    return withBackupRuleReferences(withBackupRuleFiles(withDatabaseSize(config)));
};
