import { createTestClip } from './createTestClip';

// A field's index counts 32-bit words from the one after the box's version and flags.
function writeFields(track, boxType, firstFieldIndex, values) {
    const offset = track.indexOf(boxType) + 8 + firstFieldIndex * 4;
    values.forEach((value, index) => track.writeUInt32BE(value, offset + index * 4));
}

/**
 * Builds a clip in which one track (0 is the video, 1 the audio) declares `packetCount` sync packets of one byte. Its index
 * has one entry per table, whatever the count.
 */
export async function createDenseClip({ trackIndex, packetCount, seconds = 20 }) {
    const clip = Buffer.from(await createTestClip({ seconds: 2 }));
    const track = clip.subarray(trackIndex === 0 ? clip.indexOf('trak') : clip.lastIndexOf('trak'));

    writeFields(track, 'mdhd', 2, [packetCount / seconds, packetCount]);
    writeFields(track, 'stts', 0, [1, packetCount, 1]);
    writeFields(track, 'stsc', 0, [1, 1, packetCount, 1]);
    writeFields(track, 'stsz', 0, [1, packetCount]);
    writeFields(track, 'stco', 0, [1, clip.length]);
    for (const boxType of ['ctts', 'stss', 'edts'].filter(type => track.includes(type))) {
        track.write('free', track.indexOf(boxType));
    }
    return new Uint8Array(Buffer.concat([clip], clip.length + packetCount));
}
