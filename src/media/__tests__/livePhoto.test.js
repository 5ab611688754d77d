import * as exifr from 'exifr';
import * as fc from 'fast-check';
import { createFile, MP4BoxBuffer } from 'mp4box';

import { createMemoryDeviceServices } from '../../../test/services/createMemoryDeviceServices';
import {
    CLIP_LOCATION,
    createTestClip,
    listExpectedFrameIndexes,
    listStoredFrameIndexes,
} from '../../../test/video/createTestClip';
import { createLivePhotoFiles } from '../livePhoto/livePhotoFiles';
import { openVideo } from '../video/openVideo';
import { createTimeline, moveSegment, resolveStillTime, snapSegment } from '../video/timeline';

const SEGMENT = { startTime: 2, endTime: 4.5 };
const STILL_TIME = 0.5;
// The start marker, a JFIF segment, a scan without data and the end marker.
const JPEG_BYTES = new Uint8Array(Buffer.from('ffd8ffe000104a46494600010100000100010000ffda0002ffd9', 'hex'));

function createServices(livePhotoFormat) {
    const services = createMemoryDeviceServices();
    return { ...services, photoLibrary: { livePhotoFormat } };
}

function pickVideo({ mediaPicker }, bytes, fields) {
    mediaPicker.queueVideo({ bytes, ...fields });
    return mediaPicker.pickVideo();
}

async function createFiles(format, { clipOptions, ...requestFields } = {}) {
    const services = createServices(format);
    const asset = await pickVideo(services, await createTestClip(clipOptions));
    const request = { asset, segment: SEGMENT, jpegBytes: JPEG_BYTES, stillTime: STILL_TIME, ...requestFields };
    return { ...(await createLivePhotoFiles(services, request)), asset, services };
}

function parseMovie(bytes) {
    const file = createFile();
    file.appendBuffer(MP4BoxBuffer.fromArrayBuffer(bytes.slice().buffer, 0));
    return { file, ...file.getInfo() };
}

function decodeLatin1(bytes) {
    return Buffer.from(bytes).toString('latin1');
}

describe.each(['pairedMovie', 'motionPhoto'])('the movie of format %s', format => {
    test('lasts as long as the segment', async () => {
        const { duration, timescale } = parseMovie((await createFiles(format)).movie.bytes);

        expect(duration / timescale).toBe(2.5);
    });

    test('contains every frame of the segment and no other', async () => {
        const { movie } = await createFiles(format);

        expect(listStoredFrameIndexes(movie.bytes)).toEqual(listExpectedFrameIndexes(SEGMENT));
    });

    test('keeps the rotation', async () => {
        const [{ matrix }] = parseMovie((await createFiles(format)).movie.bytes).videoTracks;

        expect(Math.atan2(matrix[1], matrix[0])).toBe(Math.PI / 2);
    });

    test('keeps the audio track', async () => {
        const [audioTrack] = parseMovie((await createFiles(format)).movie.bytes).audioTracks;

        expect(audioTrack.samples_duration / audioTrack.timescale).toBeCloseTo(2.5, 1);
    });

    test('has no audio track when the video has none', async () => {
        const { movie } = await createFiles(format, { clipOptions: { hasAudio: false } });

        expect(parseMovie(movie.bytes)).toMatchObject({ audioTracks: [], videoTracks: [{ nb_samples: 75 }] });
    });

    test('and its photo contain no location', async () => {
        const { photo, movie } = await createFiles(format);

        expect(decodeLatin1(await createTestClip())).toContain(CLIP_LOCATION);
        expect(decodeLatin1(photo.bytes) + decodeLatin1(movie.bytes)).not.toContain(CLIP_LOCATION);
    });
});

describe('Apple Live Photo', () => {
    function findMetadataTrack(movieBytes) {
        const { file, tracks, timescale } = parseMovie(movieBytes);
        const { id, edits } = tracks.find(track => track.codec === 'mebx');
        const delay = edits.find(edit => edit.media_time === -1)?.segment_duration ?? 0;
        return { samples: file.getTrackSamplesInfo(id), startTime: delay / timescale };
    }

    test('the MakerNote and the movie have one content identifier', async () => {
        const { photo, movie } = await createFiles('pairedMovie');

        const makerNote = Buffer.from((await exifr.parse(photo.bytes, { makerNote: true })).makerNote);
        const identifier = makerNote.toString('ascii', makerNote.readUInt32BE(24), makerNote.length - 1);
        const { keys, ilst } = parseMovie(movie.bytes).file.moov.meta;

        expect(makerNote.toString('latin1', 0, 18)).toBe('Apple iOS\0\0\x01MM\0\x01\0\x11');
        expect(identifier).toMatch(/^[\dA-F-]{36}$/);
        expect([keys.keys[1], ilst.list[1].value]).toEqual(['mdtacom.apple.quicktime.content.identifier', identifier]);
    });

    test.each([0, STILL_TIME, 2.4])('the still-image-time track starts at a stillTime of %f s', async stillTime => {
        const { movie } = await createFiles('pairedMovie', { stillTime });

        expect(findMetadataTrack(movie.bytes).startTime).toBe(stillTime);
    });

    test('the still-image-time track has one sample with the value -1', async () => {
        const { movie } = await createFiles('pairedMovie');

        const { samples } = findMetadataTrack(movie.bytes);

        expect(samples.map(({ offset, size }) => [...movie.bytes.subarray(offset, offset + size)])).toEqual([
            [0, 0, 0, 9, 0, 0, 0, 1, 0xff],
        ]);
        expect(decodeLatin1(movie.bytes)).toContain('keydmdtacom.apple.quicktime.still-image-time');
    });
});

describe('Motion Photo', () => {
    test('the XMP marks the file and the time of the still', async () => {
        const { photo } = await createFiles('motionPhoto');

        expect(await exifr.parse(photo.bytes, { xmp: true })).toMatchObject({
            MotionPhoto: 1,
            MotionPhotoVersion: 1,
            MotionPhotoPresentationTimestampUs: 500_000,
        });
    });

    test('the container directory locates the movie at the end of the file', async () => {
        const { photo, movie } = await createFiles('motionPhoto');

        const [, { Item: movieItem }] = (await exifr.parse(photo.bytes, { xmp: true })).Directory;

        expect(movieItem).toMatchObject({ Mime: 'video/mp4', Semantic: 'MotionPhoto' });
        expect(photo.bytes.slice(-movieItem.Length)).toEqual(movie.bytes);
    });
});

describe('trimming', () => {
    test('reads less than a fifth of a 30 s video', async () => {
        const { asset, services } = await createFiles('motionPhoto', {
            clipOptions: { seconds: 30, frameSizeBytes: 20_000, hasAudio: false },
        });

        const readByteCount = services.video.readRanges.reduce((sum, { start, end }) => sum + end - start, 0);

        expect(readByteCount / asset.sizeBytes).toBeLessThan(0.2);
    });

    test('stops when it is cancelled', async () => {
        const controller = new AbortController();
        const onProgress = jest.fn(fraction => fraction > 0.2 && controller.abort());

        const result = createFiles('motionPhoto', { onProgress, signal: controller.signal });

        await expect(result).rejects.toMatchObject({ code: 'cancelled' });
        expect(onProgress.mock.lastCall[0]).toBeLessThan(0.5);
    });
});

describe('timeline', () => {
    let timeline;

    beforeAll(async () => {
        const services = createServices();
        ({ timeline } = await openVideo(services, await pickVideo(services, await createTestClip())));
    });

    test('any requested segment becomes one of 1 to 3 s that is cut exactly', async () => {
        const time = fc.integer({ min: -1000, max: 8000 }).map(milliseconds => milliseconds / 1000);

        await fc.assert(
            fc.asyncProperty(time, time, async (startTime, endTime) => {
                const segment = snapSegment(timeline, { startTime, endTime });
                const frameIndexes = listStoredFrameIndexes((await createFiles('motionPhoto', { segment })).movie.bytes);

                expect(frameIndexes).toEqual(listExpectedFrameIndexes(segment));
                expect(frameIndexes.length).toBeGreaterThanOrEqual(30);
                expect(frameIndexes.length).toBeLessThanOrEqual(90);
            }),
            { seed: 1, numRuns: 12 },
        );
    });

    test('a moved segment starts at a sync frame and keeps its length', () => {
        expect(moveSegment(timeline, { startTime: 0, endTime: 1.5 }, 2.7)).toEqual({ startTime: 3, endTime: 4.5 });
    });

    test('a key frame outside the segment is replaced by its middle frame', () => {
        expect(resolveStillTime(timeline, { startTime: 2, endTime: 4 }, 0.5)).toBe(3);
    });

    test('a segment can end within a frame that lasts for seconds', () => {
        const staticTimeline = createTimeline([{ type: 'key', timestamp: 0 }], 5);

        expect(snapSegment(staticTimeline, { startTime: 0, endTime: 5 })).toEqual({ startTime: 0, endTime: 3 });
    });

    test('no segment starts at a frame that an edit list hides', () => {
        const packets = [-0.5, 0.5, 1.5].map(timestamp => ({ type: 'key', timestamp }));

        expect(createTimeline(packets, 2.5).startTimes).toEqual([0.5, 1.5]);
    });

    test('a frame that an edit list hides for years adds no end time', () => {
        const packets = [-1e9, 0].map(timestamp => ({ type: 'key', timestamp }));

        expect(createTimeline(packets, 1).endTimes).toEqual([0.25, 0.5, 0.75, 1]);
    });
});
