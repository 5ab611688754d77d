import { Platform } from 'react-native';
import { requireNativeModule } from 'expo';
import {
    addListener,
    Asset,
    AssetField,
    getPermissionsAsync,
    MediaType,
    presentPermissionsPicker,
    Query,
    requestPermissionsAsync,
} from 'expo-media-library';

import { AppError } from '~/errors/AppError';
import { formatIsoDate } from '~/global/dates';

import { createPermission } from './createPermission';
import { classifyWriteError } from './files/fileSystem';

// Android throws when a call's default includes video, whose permission the manifest does not declare.
const MEDIA_TYPES = ['photo'];
const ANDROID_SCOPED_STORAGE_API_LEVEL = 30;

// The id is a ph: URI on iOS and a content: URI on Android.
function createAsset({ id, filename, width, height, creationTime }) {
    const capturedOn = creationTime ? formatIsoDate(new Date(creationTime)) : null;
    return { id, uri: id, fileName: filename, width: width ?? 0, height: height ?? 0, capturedOn };
}

async function listPhotos({ offset, limit }) {
    // Android has no creation time for a download or a chat photo, which would sort those behind the oldest photo.
    const sortKey = Platform.OS === 'android' ? AssetField.MODIFICATION_TIME : AssetField.CREATION_TIME;
    const rows = await new Query()
        .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
        .orderBy({ key: sortKey, ascending: false })
        .offset(offset)
        .limit(limit)
        .exeForMetadata();
    return rows.map(createAsset);
}

async function requestWriteAccess() {
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_SCOPED_STORAGE_API_LEVEL) {
        return true;
    }
    const readResponse = await getPermissionsAsync(false, MEDIA_TYPES);
    return readResponse.granted || (await requestPermissionsAsync(true, MEDIA_TYPES)).granted;
}

async function saveAsset(writeAsset) {
    if (!(await requestWriteAccess())) {
        throw new AppError('permission-denied', 'photo library write permission is denied');
    }
    try {
        await writeAsset();
    } catch (error) {
        throw await classifyWriteError(error);
    }
}

// The module exists only on iOS. Android's Motion Photo is one file, which saveImage saves.
function saveLivePhoto(photoUri, movieUri) {
    return saveAsset(() => requireNativeModule('LivePhotoLibrary').saveLivePhoto(photoUri, movieUri));
}

/** Creates the photo library. On iOS `selectMorePhotos` resolves at once, and its result arrives as a photo change. */
export function createPhotoLibrary() {
    return {
        ...createPermission({
            getResponse: () => getPermissionsAsync(false, MEDIA_TYPES),
            requestResponse: () => requestPermissionsAsync(false, MEDIA_TYPES),
        }),
        listPhotos,
        saveImage: fileUri => saveAsset(() => Asset.create(fileUri)),
        livePhotoFormat: Platform.OS === 'ios' ? 'pairedMovie' : 'motionPhoto',
        saveLivePhoto,
        selectMorePhotos: () => presentPermissionsPicker(MEDIA_TYPES),
        subscribeToPhotoChanges(listener) {
            const subscription = addListener(() => listener());
            return () => subscription.remove();
        },
    };
}
