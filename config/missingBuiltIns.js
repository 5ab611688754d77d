// Node and Chromium have these built-ins. Hermes 250829098, which React Native 0.86 ships, and Expo's runtime do not.

const MISSING_GLOBALS = [
    'Atomics',
    'FinalizationRegistry',
    'Float16Array',
    'Iterator',
    'SharedArrayBuffer',
    'WebAssembly',
    'crypto',
];

const MISSING_STATIC_MEMBERS = {
    Array: ['fromAsync'],
    Intl: ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
    Map: ['groupBy'],
    Object: ['groupBy'],
    RegExp: ['escape'],
};

const MISSING_METHODS = {
    AbortSignal: ['throwIfAborted'],
    Array: ['toSorted'],
};

module.exports = { MISSING_GLOBALS, MISSING_STATIC_MEMBERS, MISSING_METHODS };
