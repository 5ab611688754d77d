const { formatter } = require('@lingui/format-po');

const { LANGUAGES } = require('./src/locales/languages');

module.exports = {
    sourceLocale: LANGUAGES[0].id,
    locales: LANGUAGES.map(language => language.id),
    catalogs: [
        {
            path: '<rootDir>/src/locales/{locale}',
            include: ['<rootDir>/src', '<rootDir>/config/permissionTexts.js'],
            exclude: ['**/__tests__/**'],
        },
    ],
    format: formatter({ origins: false, printPlaceholdersInComments: false }),
    runtimeConfigModule: ['~/global/i18n', 'i18n'],
};
