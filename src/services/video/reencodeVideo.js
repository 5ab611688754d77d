import { Video } from 'react-native-compressor';

import { assertNotAborted } from '~/errors/assertNotAborted';
import { createSerialQueue } from '~/global/createSerialQueue';

import { classifyWriteError, convertUriToPath, getFileSize } from '../files/fileSystem';
import { deleteEncoderOutputs, movePickerCopy } from '../files/temporaryCopies';

// The library's defaults are for chat: 640 px at a low bitrate. It has no option for the sync frame interval, which is
// 1 s on Android and the encoder's own choice on iOS.
const ENCODER_OPTIONS = { compressionMethod: 'manual', maxSize: 1920, bitrate: 12_000_000, progressDivider: 2 };

// Jobs run one at a time, because the end of each deletes every encoder output.
const enqueueJob = createSerialQueue();

async function runEncoder(uri, { onProgress, signal }) {
    assertNotAborted(signal);
    try {
        const outputUri = await Video.compress(uri, ENCODER_OPTIONS, fraction => !signal?.aborted && onProgress?.(fraction));
        assertNotAborted(signal);
        const sizeBytes = await getFileSize(convertUriToPath(outputUri));
        return { uri: await movePickerCopy(outputUri), sizeBytes };
    } catch (error) {
        throw await classifyWriteError(error);
    } finally {
        await deleteEncoderOutputs();
    }
}

/**
 * Re-encodes a video as H.264 and returns a temporary asset, which the media picker's `releaseAsset` deletes. An aborted
 * `signal` rejects at once with 'cancelled', and the output is deleted when the encoder has finished.
 */
export function reencodeVideo(uri, { onProgress, signal }) {
    const job = enqueueJob(() => runEncoder(uri, { onProgress, signal }));
    // On iOS cancelCompression can reject the native promise twice, which is a fatal error in Nitro.
    const abort = new Promise(resolve => signal?.addEventListener('abort', resolve));
    return Promise.race([job, abort]).finally(() => assertNotAborted(signal));
}
