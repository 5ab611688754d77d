module.exports = {
    presets: ['babel-preset-expo'],
    overrides: [{ exclude: filePath => filePath?.includes('node_modules'), plugins: ['@lingui/babel-plugin-lingui-macro'] }],
    // Rewrites Paper's imports, so that a release holds only the components that the app uses.
    env: { production: { plugins: ['react-native-paper/babel'] } },
};
