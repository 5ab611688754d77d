// Removes work that only Jest and React's development build add to each rendered element.

// React Native's preset makes this a jest.fn, which would record each of React's calls.
performance.now = Date.now;

// React's development build captures a stack trace for each element. Errors that a component or a test throws keep theirs.
jest.mock('react', () => {
    const react = jest.requireActual('react');
    function createElement(...args) {
        const { stackTraceLimit } = Error;
        Error.stackTraceLimit = 0;
        try {
            return react.createElement(...args);
        } finally {
            Error.stackTraceLimit = stackTraceLimit;
        }
    }
    return { ...react, createElement };
});

// The production JSX runtime neither freezes props nor warns of a missing key. ESLint's react/jsx-key checks keys.
jest.mock('react/jsx-runtime', () => {
    const replacedProperty = jest.replaceProperty(process.env, 'NODE_ENV', 'production');
    const runtime = jest.requireActual('react/jsx-runtime');
    replacedProperty.restore();
    return runtime;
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
