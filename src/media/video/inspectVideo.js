import { EncodedPacketSink } from 'mediabunny';

import { AppError } from '~/errors/AppError';

import { runWithInput } from './runWithInput';
import { createTimeline, MIN_SEGMENT_SECONDS, TIME_TOLERANCE_SECONDS } from './timeline';

export const MAX_VIDEO_SECONDS = 30;
export const MAX_VIDEO_GIGABYTES = 1;

// A recording that the photo library lists as 0:30 is usually a few frames longer.
const DURATION_LIMIT_SECONDS = MAX_VIDEO_SECONDS + 0.5;
// Slow motion at 240 fps has 7,320 frames in DURATION_LIMIT_SECONDS. A few bytes of an index can declare millions.
const MAX_PACKET_COUNT = 8000;
const LIVE_PHOTO_CODECS = ['avc', 'hevc'];
// A segment is assembled in memory. At this rate, above that of 4K at 60 fps, 3 s take 45 MB.
const MAX_BYTES_PER_SECOND = 15e6;

// Lists the packets before DURATION_LIMIT_SECONDS, without their data.
async function listPackets(track) {
    const sink = new EncodedPacketSink(track);
    const packets = [];
    for await (const packet of sink.packets(undefined, undefined, { metadataOnly: true })) {
        if (packet.timestamp >= DURATION_LIMIT_SECONDS) {
            break;
        }
        if (packets.length === MAX_PACKET_COUNT) {
            throw new AppError('video-unsupported', `the ${track.type} track exceeds MAX_PACKET_COUNT ${MAX_PACKET_COUNT}`);
        }
        packets.push(packet);
    }
    return packets;
}

function assertDuration(duration) {
    if (duration >= DURATION_LIMIT_SECONDS) {
        throw new AppError('video-too-long', `duration ${duration} exceeds MAX_VIDEO_SECONDS ${MAX_VIDEO_SECONDS}`);
    }
    if (duration < MIN_SEGMENT_SECONDS - TIME_TOLERANCE_SECONDS) {
        throw new AppError('video-too-short', `duration ${duration} is below MIN_SEGMENT_SECONDS ${MIN_SEGMENT_SECONDS}`);
    }
}

function assertEncoding(codec, bytesPerSecond) {
    if (!LIVE_PHOTO_CODECS.includes(codec) || bytesPerSecond > MAX_BYTES_PER_SECOND) {
        throw new AppError('video-unsupported', `codec ${codec} at bytesPerSecond ${bytesPerSecond} cannot be copied`);
    }
}

async function inspectInput(input) {
    const track = await input.getPrimaryVideoTrack();
    if (!track) {
        throw new AppError('video-unreadable', 'the file has no video track');
    }
    // The audio packets are listed only for the limit on their count, which bounds the time of a trim.
    const audioTrack = await input.getPrimaryAudioTrack();
    const [packets] = await Promise.all([listPackets(track), audioTrack && listPackets(audioTrack)]);
    const duration = await track.computeDuration();
    assertDuration(duration);
    assertEncoding(await track.getCodec(), packets.reduce((sum, packet) => sum + packet.byteLength, 0) / duration);

    const timeline = createTimeline(packets, duration);
    if (timeline.startTimes.length === 0) {
        throw new AppError('video-untrimmable', `no sync frame starts a segment within duration ${duration}`);
    }
    return { width: await track.getDisplayWidth(), height: await track.getDisplayHeight(), timeline };
}

/**
 * Reads the index of a picked video and returns `{ asset, width, height, timeline }`, with its upright size. Rejects with
 * 'video-too-large', 'video-too-long', 'video-too-short', 'video-unsupported', 'video-untrimmable' or 'video-unreadable'.
 */
export async function inspectVideo(videoService, asset) {
    if (asset.sizeBytes > MAX_VIDEO_GIGABYTES * 1e9) {
        throw new AppError('video-too-large', `sizeBytes ${asset.sizeBytes} exceeds ${MAX_VIDEO_GIGABYTES} GB`);
    }
    return { asset, ...(await runWithInput(videoService, asset, inspectInput)) };
}
