/** Stands in for Auth's getReactNativePersistence: returns a persistence class on the asynchronous `storage`. */
export function createBrowserAuthPersistence(storage) {
    return class BrowserAuthPersistence {
        type = 'LOCAL';
        _isAvailable = async () => true;
        _get = async key => JSON.parse(await storage.getItem(key));
        _set = (key, value) => storage.setItem(key, JSON.stringify(value));
        _remove = storage.removeItem;
        _addListener() {}
        _removeListener() {}
    };
}
