// Jest has no layout engine, so the libraries that measure views get the size of a phone.
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// The test device has Reduce Motion on, so no test waits for a transition.
jest.mock('react-native-reanimated', () =>
    // A spread would load the module of every export.
    Object.create(jest.requireActual('react-native-reanimated'), { useReducedMotion: { value: () => true } }),
);

jest.mock('expo-font', () => ({ useFonts: () => [true, null], loadAsync: async () => {} }));
