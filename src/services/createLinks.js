import { addEventListener, getInitialURL, openSettings, openURL } from 'expo-linking';

/** Creates the links service. URLs are passed on unparsed, because Linking.parse drops the fragment with a letter's key. */
export function createLinks() {
    return {
        getInitialUrl: getInitialURL,
        subscribeToUrls(listener) {
            const subscription = addEventListener('url', ({ url }) => listener(url));
            return () => subscription.remove();
        },
        openSettings,
        openUrl: openURL,
    };
}
