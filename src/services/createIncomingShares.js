import { Platform } from 'react-native';
import { CachesDirectoryPath, exists, mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { randomUUID } from 'react-native-quick-crypto';

import { createSerialQueue } from '~/global/createSerialQueue';
import { logError } from '~/global/logger';

import { convertPathToUri, convertUriToPath, deletePath } from './files/fileSystem';

// deleteTemporaryCopies does not own it, because at a cold start that could delete the share that started the app.
const INCOMING_DIRECTORY = `${CachesDirectoryPath}/incoming`;

function isImagePayload({ shareType }) {
    return shareType === 'image';
}

async function createAsset({ contentUri, originalName }) {
    // Android reports a java.net.URI, which has one slash after the scheme.
    const sourcePath = convertUriToPath(contentUri.replace(/^file:\/+/, 'file:///'));
    const id = randomUUID();
    const targetPath = `${INCOMING_DIRECTORY}/${id}`;
    // Android also lists a file that it failed to copy.
    const isUnavailable = !(await exists(sourcePath));
    if (!isUnavailable) {
        await moveFile(sourcePath, targetPath);
    }
    return { id, uri: convertPathToUri(targetPath), fileName: originalName, isUnavailable };
}

// The library resolves a whole share, and requests any web address in it. iOS can mix one with photos, but its payloads are
// already files. Android never mixes them, and copies each content: URI only while it resolves.
async function resolveImagePayloads(imagePayloads) {
    if (Platform.OS === 'android' && imagePayloads.length > 0) {
        return (await getResolvedSharedPayloadsAsync()).filter(isImagePayload);
    }
    return imagePayloads.map(({ value }) => ({
        contentUri: value,
        originalName: convertUriToPath(value).split('/').at(-1),
    }));
}

async function takePhotos() {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) {
        return [];
    }
    try {
        const resolvedPayloads = await resolveImagePayloads(payloads.filter(isImagePayload));
        await mkdir(INCOMING_DIRECTORY);
        return await Promise.all(resolvedPayloads.map(createAsset));
    } finally {
        clearSharedPayloads();
    }
}

/**
 * Creates the service for photos that other apps share to this one, and deletes the last run's copies. `takePhotos` resolves
 * with the assets of the pending share, once. They are temporary copies: pass them to `releasePhotos`.
 */
export function createIncomingShares() {
    const enqueueTask = createSerialQueue();
    enqueueTask(() => deletePath(INCOMING_DIRECTORY)).catch(error => logError('deleteIncomingCopies', error));

    return {
        takePhotos: () => enqueueTask(takePhotos),
        releasePhotos: assets => Promise.all(assets.map(({ uri }) => deletePath(convertUriToPath(uri)))),
    };
}
