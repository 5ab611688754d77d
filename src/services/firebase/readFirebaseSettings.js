/** Returns the build's Firebase options and reader URL, or null when one of them is missing. */
export function readFirebaseSettings() {
    const firebaseOptions = {
        apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
        projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
        appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    };
    const readerUrl = process.env.EXPO_PUBLIC_READER_URL?.replace(/\/+$/, '');

    return [readerUrl, ...Object.values(firebaseOptions)].every(Boolean) ? { firebaseOptions, readerUrl } : null;
}
