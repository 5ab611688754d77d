import { EncodedPacketSink } from 'mediabunny';

import { AppError } from '~/errors/AppError';

import { runWithInput } from './runWithInput';
import { createTimeline, MIN_SEGMENT_SECONDS, TIME_TOLERANCE_SECONDS } from './timeline';

export const MAX_VIDEO_SECONDS = 30;
export const MAX_VIDEO_GIGABYTES = 1;

// A recording that the photo library lists as 0:30 is usually a few frames longer.
const DURATION_TOLERANCE_SECONDS = 0.5;
const LIVE_PHOTO_CODECS = ['avc', 'hevc'];
// A segment is assembled in memory. At this rate, above that of 4K at 60 fps, 3 s take 45 MB.
const MAX_BYTES_PER_SECOND = 15e6;

function assertDuration(duration) {
    if (duration >= MAX_VIDEO_SECONDS + DURATION_TOLERANCE_SECONDS) {
        throw new AppError('video-too-long', `duration ${duration} exceeds MAX_VIDEO_SECONDS ${MAX_VIDEO_SECONDS}`);
    }
    if (duration < MIN_SEGMENT_SECONDS - TIME_TOLERANCE_SECONDS) {
        throw new AppError('video-too-short', `duration ${duration} is below MIN_SEGMENT_SECONDS ${MIN_SEGMENT_SECONDS}`);
    }
}

async function listPackets(track) {
    const sink = new EncodedPacketSink(track);
    const packets = [];
    for await (const packet of sink.packets(undefined, undefined, { metadataOnly: true })) {
        packets.push(packet);
    }
    return packets;
}

async function inspectInput(input) {
    const track = await input.getPrimaryVideoTrack();
    if (!track) {
        throw new AppError('video-unreadable', 'the file has no video track');
    }
    const duration = await track.computeDuration();
    assertDuration(duration);

    const packets = await listPackets(track);
    const timeline = createTimeline(packets, duration);
    const bytesPerSecond = packets.reduce((sum, packet) => sum + packet.byteLength, 0) / duration;
    const hasSupportedCodec = LIVE_PHOTO_CODECS.includes(await track.getCodec());
    return {
        width: await track.getDisplayWidth(),
        height: await track.getDisplayHeight(),
        timeline,
        isTrimmable: hasSupportedCodec && bytesPerSecond <= MAX_BYTES_PER_SECOND && timeline.startTimes.length > 0,
    };
}

/**
 * Reads the index of a picked video and returns `{ asset, width, height, timeline, isTrimmable }`, with its upright size.
 * Rejects with 'video-too-large', 'video-too-long', 'video-too-short' or 'video-unreadable'.
 */
export async function inspectVideo(videoService, asset) {
    if (asset.sizeBytes > MAX_VIDEO_GIGABYTES * 1e9) {
        throw new AppError('video-too-large', `sizeBytes ${asset.sizeBytes} exceeds ${MAX_VIDEO_GIGABYTES} GB`);
    }
    return { asset, ...(await runWithInput(videoService, asset, inspectInput)) };
}
