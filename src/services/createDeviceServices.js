import { logError } from '~/global/logger';

import { createAppSwitcher } from './createAppSwitcher';
import { createCamera } from './createCamera';
import { createClipboard } from './createClipboard';
import { createConnectivity } from './createConnectivity';
import { createCrypto } from './createCrypto';
import { createDatePicker } from './createDatePicker';
import { createDocumentPicker } from './createDocumentPicker';
import { createDocumentViewer } from './createDocumentViewer';
import { createFaceModel } from './createFaceModel';
import { createHaptics } from './createHaptics';
import { createIncomingShares } from './createIncomingShares';
import { createKeyValueStore } from './createKeyValueStore';
import { createLinks } from './createLinks';
import { createLocalAuthentication } from './createLocalAuthentication';
import { createLocalization } from './createLocalization';
import { createMediaPicker } from './createMediaPicker';
import { createMediaStore } from './createMediaStore';
import { createPhotoDecoder } from './createPhotoDecoder';
import { createPhotoLibrary } from './createPhotoLibrary';
import { createPrinter } from './createPrinter';
import { createSecureStore } from './createSecureStore';
import { createSharing } from './createSharing';
import { createVideo } from './createVideo';
import { MEDIA_DIRECTORY, WORKING_DIRECTORY } from './files/directories';
import { deleteTemporaryCopies } from './files/temporaryCopies';

/** Creates every service that uses the phone, and deletes the last run's temporary copies. Call it once, at launch. */
export function createDeviceServices() {
    deleteTemporaryCopies().catch(error => logError('deleteTemporaryCopies', error));
    const photoLibrary = createPhotoLibrary();

    return {
        keyValueStore: createKeyValueStore(),
        secureStore: createSecureStore(),
        mediaStore: createMediaStore(MEDIA_DIRECTORY),
        cacheStore: createMediaStore(WORKING_DIRECTORY),
        crypto: createCrypto(),
        photoDecoder: createPhotoDecoder(),
        faceModel: createFaceModel(),
        mediaPicker: createMediaPicker(photoLibrary),
        photoLibrary,
        video: createVideo(),
        camera: createCamera(),
        printer: createPrinter(),
        sharing: createSharing(),
        incomingShares: createIncomingShares(),
        clipboard: createClipboard(),
        documentPicker: createDocumentPicker(),
        documentViewer: createDocumentViewer(),
        connectivity: createConnectivity(),
        haptics: createHaptics(),
        links: createLinks(),
        localAuthentication: createLocalAuthentication(),
        localization: createLocalization(),
        appSwitcher: createAppSwitcher(),
        datePicker: createDatePicker(),
    };
}
