import { CustomSource, Input, MP4, QTFF } from 'mediabunny';

import { AppError } from '~/errors/AppError';

/**
 * Runs `task(input)` on an MP4 or MOV file, of which only the byte ranges in use are read. A failure without a code of
 * its own rejects with 'video-unreadable'.
 */
export async function runWithInput(videoService, { uri, sizeBytes }, task) {
    const source = new CustomSource({
        getSize: () => sizeBytes,
        read: (start, end) => videoService.readRange(uri, start, end),
        prefetchProfile: 'fileSystem',
    });
    const input = new Input({ source, formats: [MP4, QTFF] });
    try {
        return await task(input);
    } catch (error) {
        throw error instanceof AppError ? error : new AppError('video-unreadable', error.message, { cause: error });
    } finally {
        input.dispose();
    }
}
