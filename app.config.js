const { version } = require('./package.json');

module.exports = {
    name: 'Deckle',
    slug: 'deckle',
    scheme: 'deckle',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: 'app.deckle' },
    android: { package: 'app.deckle' },
};
