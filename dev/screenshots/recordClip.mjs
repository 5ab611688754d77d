import { BufferTarget, EncodedPacket, EncodedVideoPacketSource, Mp4OutputFormat, Output } from 'mediabunny';

const CLIP_FORMAT = { codec: 'avc1.42001f', width: 720, height: 900, framerate: 10, bitrate: 4_000_000 };

// Runs in the page. The camera zooms into the photo.
async function encodeFrames({ photoBase64, seconds, syncIntervalSeconds, format }) {
    const { width, height, framerate } = format;
    const photo = await createImageBitmap(await (await fetch(`data:;base64,${photoBase64}`)).blob());
    const context = new OffscreenCanvas(width, height).getContext('2d');
    const chunks = [];
    const encoder = new VideoEncoder({ output: chunk => chunks.push(chunk), error: reportError });
    encoder.configure({ ...format, avc: { format: 'annexb' } });

    for (let frameIndex = 0; frameIndex < seconds * framerate; frameIndex += 1) {
        const scale = Math.max(width / photo.width, height / photo.height) * (1 + frameIndex / (seconds * framerate));
        context.setTransform(scale, 0, 0, scale, width / 2, height / 2);
        context.drawImage(photo, -photo.width / 2, -photo.height / 2);
        const frame = new VideoFrame(context.canvas, { timestamp: (frameIndex * 1e6) / framerate });
        encoder.encode(frame, { keyFrame: frameIndex % (syncIntervalSeconds * framerate) === 0 });
        frame.close();
    }
    await encoder.flush();

    return chunks.map(chunk => {
        const bytes = new Uint8Array(chunk.byteLength);
        chunk.copyTo(bytes);
        return { bytes, type: chunk.type, time: chunk.timestamp / 1e6 };
    });
}

/** Returns an MP4 file of `seconds` that is made from an encoded `photo`. WebCodecs needs a `page` on a secure origin. */
export async function recordClip(page, photo, seconds, { syncIntervalSeconds = 1 } = {}) {
    const frames = await page.evaluate(encodeFrames, {
        photoBase64: photo.toString('base64'),
        seconds,
        syncIntervalSeconds,
        format: CLIP_FORMAT,
    });
    const decoderConfig = { codec: CLIP_FORMAT.codec, codedWidth: CLIP_FORMAT.width, codedHeight: CLIP_FORMAT.height };
    const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
    const source = new EncodedVideoPacketSource('avc');
    output.addVideoTrack(source);

    await output.start();
    for (const { bytes, type, time } of frames) {
        await source.add(new EncodedPacket(bytes, type, time, 1 / CLIP_FORMAT.framerate), { decoderConfig });
    }
    await output.finalize();
    return Buffer.from(output.target.buffer);
}
