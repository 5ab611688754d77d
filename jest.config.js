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
const EXTRA_WORKER_COUNT = Math.min(4, CORE_COUNT);
// A global is slow to look up from Jest's sandbox. React and the pixel loops use these the most.
const INJECTED_GLOBALS = ['Array', 'Error', 'Float32Array', 'Map', 'Math', 'Number', 'Object', 'Set', 'Uint8Array'];
const PURE_DIRECTORIES = ['color', 'letters', 'tickets'];
// Without these, Jest lists every file of node_modules at each start.
const ROOTS = ['config', 'dev', 'functions', 'src', 'test'].map(directory => `<rootDir>/${directory}`);
const SCRIPT_PATTERN = '\\.[jt]sx?$';

function createNodeProject(displayName, testMatch) {
    return {
        displayName,
        roots: ROOTS,
        testMatch,
        testEnvironment: '<rootDir>/test/setup/NodeEnvironment.js',
        sandboxInjectedGlobals: INJECTED_GLOBALS,
        moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
        transform: { '\\.m?js$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }] },
    };
}

function createPhoneProject(displayName, preset, testMatch, testPathIgnorePatterns = []) {
    const [, babelOptions] = preset.transform[SCRIPT_PATTERN];
    // Metro names the engine too. Without it, Babel compiles classes, destructuring and async functions to slower helpers.
    const caller = { ...babelOptions.caller, engine: 'hermes' };
    const transformer = ['<rootDir>/test/setup/babelTransformer.js', { ...babelOptions, caller }];
    return {
        displayName,
        roots: ROOTS,
        testMatch,
        testPathIgnorePatterns: ['/node_modules/', ...testPathIgnorePatterns],
        testEnvironment: '<rootDir>/test/setup/PhoneEnvironment.js',
        testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
        sandboxInjectedGlobals: INJECTED_GLOBALS,
        resolver: '<rootDir>/test/setup/resolver.js',
        haste: preset.haste,
        // `haste` adds the platform's variants. The preset's list has them too, which would triple each lookup.
        moduleFileExtensions: ['js', 'ts', 'tsx', 'json'],
        moduleNameMapper: { '\\.(ttf|png|jpg|webp)$': '<rootDir>/test/setup/assetId.js' },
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
    const setupPaths = ['<rootDir>/test/setup/renderOverhead.js', '<rootDir>/test/setup/screenTests.js'];
    return { ...project, setupFilesAfterEnv: [...project.setupFilesAfterEnv, ...setupPaths] };
}

module.exports = {
    // A screen test is idle for the 130 ms of each press, so extra workers fill the cores.
    maxWorkers: CORE_COUNT + EXTRA_WORKER_COUNT,
    // Restarts a worker whose heap Babel has grown. It would be slow to collect, and too slow to exit for Jest.
    workerIdleMemoryLimit: '1500MB',
    testTimeout: 180_000,
    testSequencer: '<rootDir>/test/setup/LongestFirstSequencer.js',
    projects: [
        createNodeProject('pure', [`<rootDir>/src/{${PURE_DIRECTORIES}}/**/*.test.js`, '<rootDir>/config/**/*.test.js']),
        createPhoneProject(
            'logic',
            iosPreset,
            ['<rootDir>/{src,dev,test}/**/*.test.js'],
            ['\\.screen\\.test\\.js$', `<rootDir>/src/(${PURE_DIRECTORIES.join('|')})/`, '<rootDir>/test/(rules|browser)/'],
        ),
        createScreenProject('ios', iosPreset, ['<rootDir>/{src,dev,test}/**/*.screen.test.js']),
        createScreenProject('android', androidPreset, [`<rootDir>/src/**/{${PLATFORM_SCREEN_TESTS}}.screen.test.js`]),
        createNodeProject('server', ['<rootDir>/test/rules/**/*.test.js', '<rootDir>/functions/**/*.test.js']),
        createNodeProject('browser', ['<rootDir>/test/browser/**/*.test.js']),
    ],
};
