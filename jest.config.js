const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Packages that are published as ES modules or with JSX.
const TRANSFORMED_PACKAGE_PREFIXES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    '@shopify',
    '@likashefqet',
    '@reduxjs',
    'react-redux',
    'immer',
    'mediabunny',
    'firebase',
    '@firebase',
];

const PURE_DIRECTORIES = ['color', 'letters', 'tickets'];
const SOURCE_ALIAS = { '^~/(.*)$': '<rootDir>/src/$1' };

function createNodeProject(displayName, testMatch) {
    return {
        displayName,
        testMatch,
        testEnvironment: 'node',
        moduleNameMapper: SOURCE_ALIAS,
        transform: { '\\.m?js$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }] },
    };
}

function createPhoneProject(displayName, preset, testMatch, testPathIgnorePatterns = []) {
    return {
        displayName,
        testMatch,
        testPathIgnorePatterns: ['/node_modules/', ...testPathIgnorePatterns],
        testEnvironment: '@shopify/react-native-skia/jestEnv.js',
        testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
        resolver: 'react-native-worklets/jest/resolver.js',
        haste: preset.haste,
        moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
        moduleNameMapper: { ...SOURCE_ALIAS, ...preset.moduleNameMapper },
        transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
        transformIgnorePatterns: [
            `/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))`,
            '/node_modules/@react-native/babel-preset/',
        ],
        setupFiles: [
            '<rootDir>/test/setup/environment.js',
            ...preset.setupFiles,
            '@shopify/react-native-skia/jestSetup.js',
            'react-native-gesture-handler/jestSetup.js',
        ],
        setupFilesAfterEnv: ['<rootDir>/test/setup/libraryMocks.js', '<rootDir>/test/setup/locale.js'],
    };
}

function createScreenProject(displayName, preset) {
    const project = createPhoneProject(displayName, preset, ['<rootDir>/{src,dev,test}/**/*.screen.test.js']);
    return { ...project, setupFilesAfterEnv: [...project.setupFilesAfterEnv, '<rootDir>/test/setup/screenTests.js'] };
}

module.exports = {
    testTimeout: 180_000,
    workerIdleMemoryLimit: '1500MB',
    projects: [
        createNodeProject('pure', [`<rootDir>/src/{${PURE_DIRECTORIES}}/**/*.test.js`, '<rootDir>/config/**/*.test.js']),
        createPhoneProject(
            'logic',
            iosPreset,
            ['<rootDir>/{src,dev,test}/**/*.test.js'],
            ['\\.screen\\.test\\.js$', `<rootDir>/src/(${PURE_DIRECTORIES.join('|')})/`, '<rootDir>/test/(rules|browser)/'],
        ),
        createScreenProject('ios', iosPreset),
        createScreenProject('android', androidPreset),
        createNodeProject('server', ['<rootDir>/test/rules/**/*.test.js', '<rootDir>/functions/**/*.test.js']),
        createNodeProject('browser', ['<rootDir>/test/browser/**/*.test.js']),
    ],
};
