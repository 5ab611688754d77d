import { createEmitter } from './createEmitter';

/** Creates the links service. `openedUrls` records the system settings as 'app-settings:'. */
export function createFakeLinks() {
    const incomingUrls = createEmitter();
    const openedUrls = [];
    let initialUrl = null;

    async function openUrl(url) {
        openedUrls.push(url);
    }

    return {
        getInitialUrl: async () => initialUrl,
        subscribeToUrls: incomingUrls.subscribe,
        openSettings: () => openUrl('app-settings:'),
        openUrl,

        openedUrls,
        emitUrl: incomingUrls.emit,
        setInitialUrl(url) {
            initialUrl = url;
        },
    };
}
