import {
    BufferTarget,
    EncodedAudioPacketSource,
    EncodedPacket,
    EncodedVideoPacketSource,
    MovOutputFormat,
    Output,
} from 'mediabunny';

const CLIP_FRAME_RATE = 30;
export const CLIP_LOCATION = '+51.5007-000.1246/';

const AVC_CONFIG_HEX = '0164000affe100186764000aacd9447b0110000003001000000303c0f122596001000668ebe3cb22c0fdf8f800';
const VIDEO_CONFIG = {
    codec: 'avc1.64000a',
    codedWidth: 64,
    codedHeight: 48,
    description: new Uint8Array(Buffer.from(AVC_CONFIG_HEX, 'hex')),
};
const AUDIO_CONFIG = { codec: 'mp4a.40.2', sampleRate: 48_000, numberOfChannels: 2, description: Uint8Array.of(0x11, 0x90) };
const AUDIO_PACKET_SECONDS = 1024 / AUDIO_CONFIG.sampleRate;
const NAL_HEADERS = { key: 0x65, delta: 0x41 };

// Between sync frames, each odd frame is a B-frame that is stored after the next frame: 0, 2, 1, 4, 3, …
function listDecodeOrder(frameCount, syncFrameInterval) {
    const isSwappable = index => index % syncFrameInterval !== 0 && index < frameCount;

    return Array.from({ length: frameCount }, (_, index) => {
        const partnerIndex = index % 2 === 1 ? index + 1 : index - 1;
        return isSwappable(index) && isSwappable(partnerIndex) ? partnerIndex : index;
    });
}

function createVideoPacket(frameIndex, type, sizeBytes) {
    const data = Buffer.alloc(sizeBytes, ' ');
    data.writeUInt32BE(sizeBytes - 4);
    data.writeUInt8(NAL_HEADERS[type], 4);
    data.write(`<frame ${frameIndex}>`, 5);
    return new EncodedPacket(new Uint8Array(data), type, frameIndex / CLIP_FRAME_RATE, 1 / CLIP_FRAME_RATE);
}

/**
 * Builds a MOV file of 64 × 48 px with B-frames, a 90° rotation and a location. It cannot be decoded: each frame holds its
 * index as text, for `listStoredFrameIndexes`.
 */
export async function createTestClip({ seconds = 6, syncIntervalSeconds = 1, frameSizeBytes = 32, hasAudio = true } = {}) {
    const output = new Output({ format: new MovOutputFormat(), target: new BufferTarget() });
    const videoSource = new EncodedVideoPacketSource('avc');
    const audioSource = new EncodedAudioPacketSource('aac');
    output.addVideoTrack(videoSource, { rotation: 90 });
    if (hasAudio) {
        output.addAudioTrack(audioSource);
    }
    output.setMetadataTags({ raw: { '©xyz': CLIP_LOCATION } });
    await output.start();

    const syncFrameInterval = syncIntervalSeconds * CLIP_FRAME_RATE;
    for (const frameIndex of listDecodeOrder(Math.round(seconds * CLIP_FRAME_RATE), syncFrameInterval)) {
        const type = frameIndex % syncFrameInterval === 0 ? 'key' : 'delta';
        await videoSource.add(createVideoPacket(frameIndex, type, frameSizeBytes), { decoderConfig: VIDEO_CONFIG });
    }
    for (let time = 0; hasAudio && time < seconds; time += AUDIO_PACKET_SECONDS) {
        const packet = new EncodedPacket(new Uint8Array(8), 'key', time, AUDIO_PACKET_SECONDS);
        await audioSource.add(packet, { decoderConfig: AUDIO_CONFIG });
    }
    await output.finalize();
    return new Uint8Array(output.target.buffer);
}

/** Returns the sorted indexes of a test clip's frames that occur anywhere in `bytes`, hidden or not. */
export function listStoredFrameIndexes(bytes) {
    const matches = Buffer.from(bytes)
        .toString('latin1')
        .matchAll(/<frame (\d+)>/g);
    return [...matches].map(match => Number(match[1])).sort((first, second) => first - second);
}

/** Returns the indexes of the frames that a test clip shows in `segment`. */
export function listExpectedFrameIndexes({ startTime, endTime }) {
    const frameCount = Math.round((endTime - startTime) * CLIP_FRAME_RATE);
    return Array.from({ length: frameCount }, (_, index) => Math.round(startTime * CLIP_FRAME_RATE) + index);
}
