import { createPngHeader } from '../../../test/pixels/imageFiles';
import { createMemoryDeviceServices } from '../../../test/services/createMemoryDeviceServices';
import { createDenseClip } from '../../../test/video/createDenseClip';
import { createTestClip } from '../../../test/video/createTestClip';
import { closeVideo, openVideo } from '../video/openVideo';

let services;

function pickVideo(bytes, fields) {
    services.mediaPicker.queueVideo({ bytes, ...fields });
    return services.mediaPicker.pickVideo();
}

async function openClip(clipOptions, taskOptions) {
    return openVideo(services, await pickVideo(await createTestClip(clipOptions)), taskOptions);
}

beforeEach(() => {
    services = createMemoryDeviceServices();
});

test.each([1, 30, 30.2])('accepts a video of %f s', async seconds => {
    expect((await openClip({ seconds })).timeline.duration).toBeCloseTo(seconds);
});

test.each([
    ['a video of 0.9 s', 'video-too-short', () => createTestClip({ seconds: 0.9 })],
    ['a video of 31 s', 'video-too-long', () => createTestClip({ seconds: 31 })],
    ['an empty file', 'video-unreadable', () => new Uint8Array(0)],
    ['a photo', 'video-unreadable', () => createPngHeader({ width: 4, height: 3 })],
    ['a video that ends within its index', 'video-unreadable', async () => (await createTestClip()).slice(0, 300)],
    ['a video of over 120 Mbit/s', 'video-unsupported', () => createTestClip({ seconds: 1, frameSizeBytes: 510_000 })],
    ['20,000 sync frames', 'video-unsupported', () => createDenseClip({ trackIndex: 0, packetCount: 20_000 })],
    ['10 million frames', 'video-unsupported', () => createDenseClip({ trackIndex: 0, packetCount: 10_000_000 })],
    ['10 million audio packets', 'video-unsupported', () => createDenseClip({ trackIndex: 1, packetCount: 10_000_000 })],
])('rejects %s with %s and deletes its copy', async (_, code, createBytes) => {
    const asset = await pickVideo(await createBytes());

    await expect(openVideo(services, asset)).rejects.toMatchObject({ code });
    expect(services.fileSystem.externalFiles.size).toBe(0);
});

test('rejects a video over 1 GB without reading it', async () => {
    const asset = await pickVideo(await createTestClip(), { sizeBytes: 1e9 + 1 });

    await expect(openVideo(services, asset)).rejects.toMatchObject({ code: 'video-too-large' });
    expect(services.video.readRanges).toEqual([]);
});

test('accepts 30 s of sync frames at 240 fps', async () => {
    const asset = await pickVideo(await createDenseClip({ trackIndex: 0, packetCount: 7200, seconds: 30 }));

    expect((await openVideo(services, asset)).timeline.startTimes).toHaveLength(29 * 240 + 1);
});

test('rejects ten minutes at 30 fps as too long, not for its frame count', async () => {
    const asset = await pickVideo(await createDenseClip({ trackIndex: 0, packetCount: 18_000, seconds: 600 }));

    await expect(openVideo(services, asset)).rejects.toMatchObject({ code: 'video-too-long' });
});

test('startTimes are the sync frames of a video that has few', async () => {
    expect((await openClip({ seconds: 10, syncIntervalSeconds: 8 })).timeline.startTimes).toEqual([0, 8]);
});

test('leaves no file when it is cancelled', async () => {
    await expect(openClip({}, { signal: AbortSignal.abort() })).rejects.toMatchObject({ code: 'cancelled' });

    expect(services.fileSystem.externalFiles.size).toBe(0);
});

test('closeVideo leaves no file', async () => {
    await closeVideo(services, await openClip());

    expect(services.fileSystem.externalFiles.size).toBe(0);
});
