// Keeps Node's fetch, which reaches the emulators, in place of the native expo/fetch.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
