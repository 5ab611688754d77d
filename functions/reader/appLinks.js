/** Returns the apple-app-site-association document, which lets iOS open letter links in the app. */
function createAppleAppSiteAssociation({ appleAppId }) {
    return { applinks: { details: [{ appIDs: [appleAppId], components: [{ '/': '/l/*' }] }] } };
}

/** Returns the assetlinks.json document, which lets Android open letter links in the app. */
function createAndroidAssetLinks({ androidPackageName, androidCertificateFingerprints }) {
    return [
        {
            relation: ['delegate_permission/common.handle_all_urls'],
            target: {
                namespace: 'android_app',
                package_name: androidPackageName,
                sha256_cert_fingerprints: androidCertificateFingerprints,
            },
        },
    ];
}

module.exports = { createAndroidAssetLinks, createAppleAppSiteAssociation };
