// Keeps Node's fetch, which reaches the emulators, in place of the native expo/fetch.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Jest's context on Node 20 lacks this symbol. mediabunny would define it after Skia's web classes have used it as a key.
Symbol.dispose ??= Symbol('Symbol.dispose');

// Jest raises this to 100, and each query and assertion captures a stack trace.
Error.stackTraceLimit = 20;
