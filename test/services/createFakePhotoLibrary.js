import { AppError } from '~/errors/AppError';

import { createEmitter } from './createEmitter';
import { createFakePermission } from './createFakePermission';

/** Creates a photo library that lists what `addPhoto` added, newest first, and records `savedImages`. */
export function createFakePhotoLibrary(fileSystem) {
    const permission = createFakePermission();
    const changes = createEmitter();
    const assets = [];
    const savedImages = [];
    let selectMoreCount = 0;

    return {
        ...permission,
        listPhotos: async ({ offset, limit }) => assets.slice(offset, offset + limit),
        subscribeToPhotoChanges: changes.subscribe,
        async selectMorePhotos() {
            selectMoreCount += 1;
        },
        async saveImage(fileUri) {
            if ((await permission.requestPermission()) === 'denied') {
                throw new AppError('permission-denied', 'photo library write permission is denied');
            }
            savedImages.push({ fileUri, bytes: await fileSystem.readFile(fileUri) });
        },

        savedImages,
        getSelectMoreCount: () => selectMoreCount,
        addPhoto({ bytes, width, height, capturedOn = null }) {
            const asset = { id: `photo-${assets.length + 1}`, uri: fileSystem.addFile(bytes), width, height, capturedOn };
            assets.unshift(asset);
            changes.emit();
            return asset;
        },
    };
}
