/** Creates a key-value store on the localStorage keys that start with `prefix`. */
export function createBrowserKeyValueStore(prefix) {
    return {
        getItem: async key => localStorage.getItem(prefix + key),
        getItems: async keys => keys.map(key => [key, localStorage.getItem(prefix + key)]),
        listKeys: async () =>
            Object.keys(localStorage)
                .filter(key => key.startsWith(prefix))
                .map(key => key.slice(prefix.length)),
        setItems: async entries => entries.forEach(([key, value]) => localStorage.setItem(prefix + key, value)),
        removeItems: async keys => keys.forEach(key => localStorage.removeItem(prefix + key)),
    };
}
