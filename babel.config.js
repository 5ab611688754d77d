module.exports = {
    presets: ['babel-preset-expo'],
    // Rewrites Paper's imports, so that a release holds only the components that the app uses.
    env: { production: { plugins: ['react-native-paper/babel'] } },
};
