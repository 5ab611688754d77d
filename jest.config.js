const { availableParallelism } = require('node:os');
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

// The screen tests of code that branches on the platform. `accessibility` opens every route.
const PLATFORM_SCREEN_TESTS = [
    'accessibility',
    'editorPaper',
    'letterSpans',
    'livePhoto',
    'nativeBehavior',
    'overlays',
    'privateLock',
];

const CORE_COUNT = availableParallelism();
const EXTRA_WORKER_COUNT = Math.min(2, CORE_COUNT - 1);
const PURE_DIRECTORIES = ['color', 'letters', 'tickets'];
const SCRIPT_PATTERN = '\\.[jt]sx?$';
const SOURCE_ALIAS = { '^~/(.*)$': '<rootDir>/src/$1' };

function createNodeProject(displayName, testMatch) {
    return {
        displayName,
        testMatch,
        testEnvironment: '<rootDir>/test/setup/NodeEnvironment.js',
        moduleNameMapper: SOURCE_ALIAS,
        transform: { '\\.m?js$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }] },
    };
}

function createPhoneProject(displayName, preset, testMatch, { testPathIgnorePatterns = [], hasLazyImports = false } = {}) {
    const [, babelOptions] = preset.transform[SCRIPT_PATTERN];
    const transformer = ['<rootDir>/test/setup/babelTransformer.js', { ...babelOptions, hasLazyImports }];
    return {
        // Projects with one id share their caches, so Babel compiles each file once per platform.
        id: `deckle-${preset.haste.defaultPlatform}`,
        displayName,
        testMatch,
        testPathIgnorePatterns: ['/node_modules/', ...testPathIgnorePatterns],
        testEnvironment: '<rootDir>/test/setup/PhoneEnvironment.js',
        testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
        // A global is slow to look up from Jest's sandbox, and pixel loops use this one.
        sandboxInjectedGlobals: ['Math'],
        resolver: 'react-native-worklets/jest/resolver.js',
        haste: preset.haste,
        moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
        moduleNameMapper: { ...SOURCE_ALIAS, ...preset.moduleNameMapper },
        transform: { ...preset.transform, [SCRIPT_PATTERN]: transformer, '\\.mjs$': transformer },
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

function createScreenProject(displayName, preset, testMatch) {
    const project = createPhoneProject(displayName, preset, testMatch);
    return { ...project, setupFilesAfterEnv: [...project.setupFilesAfterEnv, '<rootDir>/test/setup/screenTests.js'] };
}

module.exports = {
    // A screen test is idle for the 130 ms of each press, so extra workers fill the cores. Chromium fills them itself.
    maxWorkers: CORE_COUNT + (process.env.TEST_STAGE === 'standalone' ? EXTRA_WORKER_COUNT : 0),
    testTimeout: 180_000,
    testSequencer: '<rootDir>/test/setup/LongestFirstSequencer.js',
    projects: [
        createNodeProject('pure', [`<rootDir>/src/{${PURE_DIRECTORIES}}/**/*.test.js`, '<rootDir>/config/**/*.test.js']),
        createPhoneProject('logic', iosPreset, ['<rootDir>/{src,dev,test}/**/*.test.js'], {
            testPathIgnorePatterns: [
                '\\.screen\\.test\\.js$',
                `<rootDir>/src/(${PURE_DIRECTORIES.join('|')})/`,
                '<rootDir>/test/(rules|browser)/',
            ],
            hasLazyImports: true,
        }),
        createScreenProject('ios', iosPreset, ['<rootDir>/{src,dev,test}/**/*.screen.test.js']),
        createScreenProject('android', androidPreset, [
            '<rootDir>/test/acceptance/*.screen.test.js',
            `<rootDir>/src/**/{${PLATFORM_SCREEN_TESTS}}.screen.test.js`,
        ]),
        createNodeProject('server', ['<rootDir>/test/rules/**/*.test.js', '<rootDir>/functions/**/*.test.js']),
        createNodeProject('browser', ['<rootDir>/test/browser/**/*.test.js']),
    ],
};
