import { Platform } from 'react-native';

import { AppError } from '~/errors/AppError';

import { createEmitter } from './createEmitter';
import { createFakePermission } from './createFakePermission';

/** Creates a photo library that lists what `addPhoto` added, newest first, and records `savedImages` and `savedLivePhotos`. */
export function createFakePhotoLibrary(fileSystem) {
    const permission = createFakePermission();
    const changes = createEmitter();
    const assets = [];
    const savedImages = [];
    const savedLivePhotos = [];
    let selectMoreCount = 0;

    async function assertWriteAccess() {
        if ((await permission.requestPermission()) === 'denied') {
            throw new AppError('permission-denied', 'photo library write permission is denied');
        }
    }

    return {
        ...permission,
        listPhotos: async ({ offset, limit }) => assets.slice(offset, offset + limit),
        subscribeToPhotoChanges: changes.subscribe,
        async selectMorePhotos() {
            selectMoreCount += 1;
        },
        async saveImage(fileUri) {
            await assertWriteAccess();
            savedImages.push({ fileUri, bytes: await fileSystem.readFile(fileUri) });
        },
        livePhotoFormat: Platform.OS === 'ios' ? 'pairedMovie' : 'motionPhoto',
        async saveLivePhoto(photoUri, movieUri) {
            await assertWriteAccess();
            const [photoBytes, movieBytes] = await Promise.all([photoUri, movieUri].map(fileSystem.readFile));
            savedLivePhotos.push({ photoBytes, movieBytes });
        },

        savedImages,
        savedLivePhotos,
        getSelectMoreCount: () => selectMoreCount,
        addPhoto({ bytes, width, height, capturedOn = null }) {
            const asset = { id: `photo-${assets.length + 1}`, uri: fileSystem.addFile(bytes), width, height, capturedOn };
            assets.unshift(asset);
            changes.emit();
            return asset;
        },
    };
}
