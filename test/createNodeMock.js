import MockNativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';

/** Returns what a ref to a host element holds. Animated needs the tag. */
export function createNodeMock() {
    return { ...MockNativeMethods, _nativeTag: 1 };
}
