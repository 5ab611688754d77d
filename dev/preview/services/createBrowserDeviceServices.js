import { createFakeAppSwitcher } from '../../../test/services/createFakeAppSwitcher';
import { createFakeClipboard } from '../../../test/services/createFakeClipboard';
import { createFakeConnectivity } from '../../../test/services/createFakeConnectivity';
import { createFakeHaptics } from '../../../test/services/createFakeHaptics';
import { createFakeIncomingShares } from '../../../test/services/createFakeIncomingShares';
import { createFakeLinks } from '../../../test/services/createFakeLinks';
import { createFakeLocalAuthentication } from '../../../test/services/createFakeLocalAuthentication';
import { createFakePhotoLibrary } from '../../../test/services/createFakePhotoLibrary';
import { browserFileSystem, downloadFile } from './browserFiles';
import { createBrowserCamera } from './createBrowserCamera';
import { createBrowserCrypto } from './createBrowserCrypto';
import { createBrowserDatePicker } from './createBrowserDatePicker';
import { createBrowserFaceModel } from './createBrowserFaceModel';
import { createBrowserKeyValueStore } from './createBrowserKeyValueStore';
import { createBrowserLocalization } from './createBrowserLocalization';
import { createBrowserMediaStore } from './createBrowserMediaStore';
import { createBrowserPhotoDecoder } from './createBrowserPhotoDecoder';
import { createBrowserDocumentPicker, createBrowserMediaPicker } from './createBrowserPickers';
import { createBrowserPrinter } from './createBrowserPrinter';
import { createBrowserVideo } from './createBrowserVideo';

function createBrowserSecureStore() {
    const store = createBrowserKeyValueStore('deckle-secret/');
    return {
        getSecret: store.getItem,
        setSecret: (name, value) => store.setItems([[name, value]]),
        deleteSecret: name => store.removeItems([name]),
    };
}

function createBrowserPhotoLibrary() {
    const photoLibrary = createFakePhotoLibrary(browserFileSystem);

    return {
        ...photoLibrary,
        async saveImage(fileUri) {
            await photoLibrary.saveImage(fileUri);
            downloadFile(fileUri);
        },
    };
}

function createBrowserClipboard() {
    const clipboard = createFakeClipboard();

    // A browser can deny clipboard access, as headless Chromium does. The text then stays within the page.
    return {
        ...clipboard,
        async copyText(text) {
            await Promise.allSettled([clipboard.copyText(text), navigator.clipboard.writeText(text)]);
        },
        readText: () => navigator.clipboard.readText().catch(clipboard.readText),
    };
}

function createBrowserConnectivity() {
    const connectivity = createFakeConnectivity();
    window.addEventListener('online', () => connectivity.setOnline(true));
    window.addEventListener('offline', () => connectivity.setOnline(false));
    return connectivity;
}

/** Creates the browser's stand-in for every device service. Saving and sharing download the file. */
export async function createBrowserDeviceServices() {
    const clipboard = createBrowserClipboard();

    return {
        keyValueStore: createBrowserKeyValueStore('deckle/'),
        secureStore: createBrowserSecureStore(),
        mediaStore: await createBrowserMediaStore('deckle-media'),
        cacheStore: await createBrowserMediaStore('deckle-cache'),
        crypto: createBrowserCrypto(),
        photoDecoder: createBrowserPhotoDecoder(),
        faceModel: createBrowserFaceModel(),
        mediaPicker: createBrowserMediaPicker(),
        photoLibrary: createBrowserPhotoLibrary(),
        video: createBrowserVideo(),
        camera: createBrowserCamera(),
        printer: createBrowserPrinter(),
        sharing: {
            shareFile: async fileUri => downloadFile(fileUri),
            async shareFiles(fileUris) {
                fileUris.forEach(fileUri => downloadFile(fileUri));
                return true;
            },
            shareText: clipboard.copyText,
        },
        incomingShares: createFakeIncomingShares(browserFileSystem),
        clipboard,
        documentPicker: createBrowserDocumentPicker(),
        documentViewer: { openFile: async fileUri => downloadFile(fileUri) },
        connectivity: createBrowserConnectivity(),
        haptics: createFakeHaptics(),
        links: createFakeLinks(),
        localAuthentication: createFakeLocalAuthentication(),
        localization: createBrowserLocalization(),
        appSwitcher: createFakeAppSwitcher(),
        datePicker: createBrowserDatePicker(),
    };
}
