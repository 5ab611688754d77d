const { LANGUAGES } = require('../src/locales/languages');

// Each id is an Info.plist key. The i18n comment makes Lingui extract a message without a macro.
const PERMISSION_TEXTS = {
    camera: /* i18n */ {
        id: 'NSCameraUsageDescription',
        message: 'Deckle uses the camera to scan the QR codes on tickets and letters.',
    },
    photos: /* i18n */ {
        id: 'NSPhotoLibraryUsageDescription',
        message: 'Deckle shows your photos so that you can choose one to create with. They stay on your phone.',
    },
    savePhotos: /* i18n */ {
        id: 'NSPhotoLibraryAddUsageDescription',
        message: 'Deckle saves the pictures that you make to your photo library.',
    },
    faceId: /* i18n */ { id: 'NSFaceIDUsageDescription', message: 'Deckle uses Face ID to unlock your private letters.' },
};

function translatePermissionTexts(language) {
    const [messages] = language.load();
    return Object.fromEntries(Object.values(PERMISSION_TEXTS).map(({ id }) => [id, messages[id].join('')]));
}

/** Creates the `locales` of app.config.js. Android writes its own permission prompts. */
function createPermissionLocales() {
    return Object.fromEntries(LANGUAGES.map(language => [language.id, { ios: translatePermissionTexts(language) }]));
}

module.exports = { PERMISSION_TEXTS, createPermissionLocales };
