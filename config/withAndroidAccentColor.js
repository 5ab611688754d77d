const {
    AndroidConfig,
    withAndroidColors,
    withAndroidColorsNight,
    withAndroidStyles,
    withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function createColorMod(value) {
    return modConfig => {
        modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value });
        return modConfig;
    };
}

function addThemeItem(modConfig) {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
        add: true,
        parent: AndroidConfig.Styles.getAppThemeGroup(),
        name: COLOR_NAME,
        value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
}

/** Replaces the default teal of Android's date dialog and text selection handles. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
    return withPlugins(config, [
        [withAndroidColors, createColorMod(light)],
        [withAndroidColorsNight, createColorMod(dark)],
        [withAndroidStyles, addThemeItem],
    ]);
};
