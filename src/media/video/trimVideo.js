import { BufferTarget, Conversion, Output } from 'mediabunny';

import { assertNotAborted } from '~/errors/assertNotAborted';

import { runWithInput } from './runWithInput';

/**
 * Copies the picture and sound of `segment` into a file of mediabunny's `format`, and returns its bytes. The rotation is
 * kept. Every tag and every other track is left out, and with them the location.
 */
export function trimVideo(videoService, asset, { segment, format, onProgress, signal }) {
    return runWithInput(videoService, asset, async input => {
        const target = new BufferTarget();
        const conversion = await Conversion.init({
            input,
            output: new Output({ format, target }),
            tracks: 'primary',
            trim: { start: segment.startTime, end: segment.endTime },
            // The default policy keeps packets from outside the segment and hides them behind an edit list.
            copy: { mode: 'forced', boundaryPolicy: 'shrink' },
            tags: {},
            showWarnings: false,
        });
        assertNotAborted(signal);
        conversion.onProgress = fraction => onProgress?.(fraction);
        signal?.addEventListener('abort', () => conversion.cancel());
        await conversion.execute().finally(() => assertNotAborted(signal));
        return new Uint8Array(target.buffer);
    });
}
