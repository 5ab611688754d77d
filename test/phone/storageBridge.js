let storageModule;

/** Sends the calls of AsyncStorage's JavaScript layer to `module`, whose methods return their callback's arguments. */
export function connectStorageModule(module) {
    storageModule = module;
}

function createBridgeMethod(methodName) {
    return (...args) => {
        const callback = args.pop();
        const results = storageModule[methodName](...args);
        Promise.resolve().then(() => callback(...results));
    };
}

export default Object.fromEntries(
    ['getAllKeys', 'multiGet', 'multiSet', 'multiRemove'].map(methodName => [methodName, createBridgeMethod(methodName)]),
);
