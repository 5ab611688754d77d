import { createFakeAppSwitcher } from './createFakeAppSwitcher';
import { createFakeCamera } from './createFakeCamera';
import { createFakeClipboard } from './createFakeClipboard';
import { createFakeConnectivity } from './createFakeConnectivity';
import { createFakeDatePicker } from './createFakeDatePicker';
import { createFakeDocumentPicker } from './createFakeDocumentPicker';
import { createFakeDocumentViewer } from './createFakeDocumentViewer';
import { createFakeFaceModel } from './createFakeFaceModel';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeIncomingShares } from './createFakeIncomingShares';
import { createFakeLinks } from './createFakeLinks';
import { createFakeLocalAuthentication } from './createFakeLocalAuthentication';
import { createFakeLocalization } from './createFakeLocalization';
import { createFakeMediaPicker } from './createFakeMediaPicker';
import { createFakePhotoDecoder } from './createFakePhotoDecoder';
import { createFakePhotoLibrary } from './createFakePhotoLibrary';
import { createFakePrinter } from './createFakePrinter';
import { createFakeSharing } from './createFakeSharing';
import { createFakeVideo } from './createFakeVideo';
import { createMemoryFileSystem } from './createMemoryFileSystem';
import { createMemoryKeyValueStore } from './createMemoryKeyValueStore';
import { createMemoryMediaStore } from './createMemoryMediaStore';
import { createMemorySecureStore } from './createMemorySecureStore';
import { createNodeCrypto } from './createNodeCrypto';

/** Creates every device service in memory, with Android's storage limits. `fileSystem` exists only in tests. */
export function createMemoryDeviceServices() {
    const mediaStore = createMemoryMediaStore();
    const cacheStore = createMemoryMediaStore('file:///container/cache');
    const fileSystem = createMemoryFileSystem([mediaStore, cacheStore]);

    return {
        keyValueStore: createMemoryKeyValueStore({ hasAndroidLimits: true }),
        secureStore: createMemorySecureStore(),
        mediaStore,
        cacheStore,
        crypto: createNodeCrypto(),
        photoDecoder: createFakePhotoDecoder(fileSystem),
        faceModel: createFakeFaceModel(),
        mediaPicker: createFakeMediaPicker(fileSystem),
        photoLibrary: createFakePhotoLibrary(fileSystem),
        video: createFakeVideo(fileSystem),
        camera: createFakeCamera(),
        printer: createFakePrinter(cacheStore, fileSystem),
        sharing: createFakeSharing(fileSystem),
        incomingShares: createFakeIncomingShares(fileSystem),
        clipboard: createFakeClipboard(),
        documentPicker: createFakeDocumentPicker(),
        documentViewer: createFakeDocumentViewer(fileSystem),
        connectivity: createFakeConnectivity(),
        haptics: createFakeHaptics(),
        links: createFakeLinks(),
        localAuthentication: createFakeLocalAuthentication(),
        localization: createFakeLocalization(),
        appSwitcher: createFakeAppSwitcher(),
        datePicker: createFakeDatePicker(),
        fileSystem,
    };
}
