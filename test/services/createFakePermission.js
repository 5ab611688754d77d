/** Creates a granted permission. As on a phone, a request changes only the state 'undetermined'. */
export function createFakePermission() {
    let permission = 'granted';
    let promptResult = 'granted';

    return {
        getPermission: async () => permission,
        async requestPermission() {
            if (permission === 'undetermined') {
                permission = promptResult;
            }
            return permission;
        },

        setPermission(value) {
            permission = value;
        },
        setPromptResult(value) {
            promptResult = value;
        },
    };
}
