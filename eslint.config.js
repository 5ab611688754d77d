const { readdirSync } = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const linguiPlugin = require('eslint-plugin-lingui');
const { defineConfig, globalIgnores } = require('eslint/config');

const { PHONE_RESTRICTIONS } = require('./config/phoneRestrictions');
const { FILES_WITHOUT_USER_TEXT, LOWER_CASE_TEXT_RESTRICTIONS, TRANSLATION_RULES } = require('./config/translationRules');

const NODE_GLOBALS = { __dirname: 'readonly', Buffer: 'readonly' };

const DEVELOPMENT_IMPORTS = {
    regex: '^\\.{1,2}/(.*/)?(dev|test|bench)/',
    message: 'Production code must not import dev/, test/ or bench/.',
};
const SERVICE_IMPORTS = {
    regex: '^(~|\\.{1,2})/(.*/)?services/',
    message: "Only an entry imports services. Use useServices() or a thunk's extra argument.",
};
const DEVICE_IMPORTS = {
    group: [
        'firebase/*',
        '@dr.pogodin/react-native-fs',
        '@react-native-async-storage/*',
        '@react-native-clipboard/*',
        '@react-native-community/datetimepicker',
        '@react-native-community/netinfo',
        '@react-native-documents/*',
        '@react-native-google-signin/*',
        'expo-apple-authentication',
        'expo-camera',
        'expo-document-picker',
        'expo-haptics',
        'expo-image-manipulator',
        'expo-linking',
        'expo-local-authentication',
        'expo-localization',
        'expo-media-library',
        'expo-print',
        'expo-screen-capture',
        'expo-secure-store',
        'expo-sharing',
        'expo-video',
        'react-native-create-thumbnail',
        'react-native-fast-tflite',
        'react-native-image-picker',
        'react-native-quick-*',
        'react-native-share',
    ],
    message: 'Only src/services imports device modules and Firebase.',
};
const EMULATOR_IMPORTS = {
    regex: '/(createEmulator|emulatorDelivery|createAdminClients)',
    message: '`npm test` starts the emulators only for a file with ".emulator." in its name.',
};
const PAGE_IMPORTS = { group: ['~/pages/*'], message: 'Only pages and navigation import pages.' };
const TOOL_IMPORTS = { group: ['~/tools/*'], message: 'This layer is below tools, and knows no tool by name.' };
const EDITOR_IMPORTS = { group: ['~/editor/*'], message: 'This layer is below the editor.' };
const INTERFACE_IMPORTS = {
    group: ['~/components/*', '~/editor/*', '~/navigation/*', '~/store/*', '~/tools/*'],
    message: 'This layer is below components, editor, navigation, store and tools.',
};
const IMPURE_IMPORTS = {
    group: ['react', 'react-*', 'expo', 'expo-*', '@shopify/*', '~/global/*', '~/graphics/*', '~/media/*', '~/storage/*'],
    message: 'color, letters and tickets are pure: no React, no React Native and no I/O.',
};

// CanvasKit does not implement these, so tests and the gallery could not render code that calls them.
const UNSUPPORTED_SKIA_PROPERTIES = [
    'measureText',
    'MakeFromText',
    'RuntimeShaderBuilder',
    'MakeRuntimeShader',
    'MakeArithmetic',
    'MakeMerge',
    'MakeSum',
].map(property => ({ property, message: 'CanvasKit does not implement it.' }));

function restrictImports(files, patterns) {
    return { files, ignores: ['**/__tests__/**'], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const APP_RESTRICTIONS = [DEVELOPMENT_IMPORTS, SERVICE_IMPORTS, DEVICE_IMPORTS];

const PAGES_DIRECTORY = path.join(__dirname, 'src', 'pages');
const PAGE_AREA_ZONES = readdirSync(PAGES_DIRECTORY).map(areaName => ({
    target: path.join(PAGES_DIRECTORY, areaName),
    from: PAGES_DIRECTORY,
    except: [...new Set([areaName, 'shared'])],
    message: 'A page area imports no other. Move the module to src/components, or to src/pages/shared if it needs a tool.',
}));

module.exports = defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'coverage/', 'functions/generated/', 'dev/preview/public/']),
    expoConfig,
    {
        languageOptions: { ecmaVersion: 'latest' },
        settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
        rules: {
            curly: 'error',
            'no-nested-ternary': 'error',
            'no-shadow': 'error',
            'prefer-const': 'error',
            'no-restricted-properties': ['error', ...UNSUPPORTED_SKIA_PROPERTIES],
        },
    },
    { files: ['src/**', 'App.js'], rules: { 'no-console': 'error' } },
    {
        files: ['App.js', 'index.js', 'src/**', 'dev/*.js', 'dev/{billing,deviceChecks,samples}/**'],
        ignores: ['**/__tests__/**', '**/dom/**'],
        rules: {
            'no-restricted-globals': ['error', ...PHONE_RESTRICTIONS.globals],
            'no-restricted-properties': ['error', ...UNSUPPORTED_SKIA_PROPERTIES, ...PHONE_RESTRICTIONS.properties],
            'no-restricted-syntax': ['error', ...PHONE_RESTRICTIONS.syntax],
        },
    },
    {
        files: ['App.js', 'src/**'],
        ignores: ['**/__tests__/**', ...FILES_WITHOUT_USER_TEXT],
        plugins: { lingui: linguiPlugin },
        rules: TRANSLATION_RULES,
    },
    {
        files: ['src/**'],
        ignores: ['**/__tests__/**', '**/dom/**', ...FILES_WITHOUT_USER_TEXT],
        rules: { 'no-restricted-syntax': ['error', ...PHONE_RESTRICTIONS.syntax, ...LOWER_CASE_TEXT_RESTRICTIONS] },
    },
    restrictImports(['index.js', 'src/services/**', 'functions/**'], [DEVELOPMENT_IMPORTS]),
    restrictImports(['reader/**'], [DEVELOPMENT_IMPORTS, PAGE_IMPORTS, INTERFACE_IMPORTS]),
    { files: ['src/pages/**'], rules: { 'import/no-restricted-paths': ['error', { zones: PAGE_AREA_ZONES }] } },
    restrictImports(['App.js', 'src/{pages,navigation}/**'], APP_RESTRICTIONS),
    restrictImports(['src/tools/**'], [...APP_RESTRICTIONS, PAGE_IMPORTS]),
    restrictImports(['src/editor/**'], [...APP_RESTRICTIONS, PAGE_IMPORTS, TOOL_IMPORTS]),
    restrictImports(['src/{components,store}/**'], [...APP_RESTRICTIONS, PAGE_IMPORTS, TOOL_IMPORTS, EDITOR_IMPORTS]),
    restrictImports(['src/{global,graphics,storage,media}/**'], [...APP_RESTRICTIONS, PAGE_IMPORTS, INTERFACE_IMPORTS]),
    restrictImports(
        ['src/{color,letters,tickets}/**'],
        [...APP_RESTRICTIONS, PAGE_IMPORTS, INTERFACE_IMPORTS, IMPURE_IMPORTS],
    ),
    {
        files: ['**/*.mjs', '**/*.config.js', '**/__tests__/**', '{bench,config,functions,test}/**', 'dev/functions/**'],
        languageOptions: { globals: NODE_GLOBALS },
    },
    {
        files: ['**/__tests__/**/*.js', 'test/**/*.js'],
        extends: [jestPlugin.configs['flat/recommended']],
        rules: {
            'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assertFails', 'assertSucceeds'] }],
        },
    },
    {
        files: ['{src,dev}/**/*.test.js'],
        ignores: ['**/*.emulator.*'],
        rules: { 'no-restricted-imports': ['error', { patterns: [EMULATOR_IMPORTS] }] },
    },
]);
