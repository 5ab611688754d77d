// Removes work that only Jest and React's development build add to each rendered element.

// React Native's preset makes this a jest.fn, which would record each of React's calls.
performance.now = Date.now;

// React captures a stack trace for each element that it creates. Errors that a component or a test throws keep theirs.
function mockOmitStackTrace(createElement) {
    return (...args) => {
        const { stackTraceLimit } = Error;
        Error.stackTraceLimit = 0;
        try {
            return createElement(...args);
        } finally {
            Error.stackTraceLimit = stackTraceLimit;
        }
    };
}

jest.mock('react', () => {
    const react = jest.requireActual('react');
    return { ...react, createElement: mockOmitStackTrace(react.createElement) };
});

jest.mock('react/jsx-runtime', () => {
    const runtime = jest.requireActual('react/jsx-runtime');
    return { ...runtime, jsx: mockOmitStackTrace(runtime.jsx), jsxs: mockOmitStackTrace(runtime.jsxs) };
});

// Each export is a getter that calls `require`, and Jest resolves the path again on every call.
jest.mock('react-native', () => {
    const exportsByName = Object.create(null);
    return new Proxy(jest.requireActual('react-native'), {
        get: (reactNative, name) => (exportsByName[name] ??= reactNative[name]),
    });
});

// The preset wraps each of these host elements in a class that only passes its props on.
jest.mock('react-native/Libraries/Components/View/View', () => ({ __esModule: true, default: 'View' }));
jest.mock('react-native/Libraries/Text/Text', () => ({ __esModule: true, default: 'Text' }));
