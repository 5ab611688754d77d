import { Platform } from 'react-native';
import { render, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer, useVideoPlayer } from 'expo-video';
import { createThumbnail } from 'react-native-create-thumbnail';

import { createVideo } from '../createVideo';
import { deleteTemporaryCopies } from '../files/temporaryCopies';
import { addFile, CachesDirectoryPath, disk, resetDisk } from './mocks/fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fileSystemMock'));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn(), useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));
jest.mock('react-native-create-thumbnail', () => ({ createThumbnail: jest.fn() }));
jest.mock('react-native-quick-base64', () => require('./mocks/base64Mock'));
jest.mock('react-native-quick-crypto', () => require('node:crypto'));

const VIDEO_URI = 'file:///app%20data/clip.mov';
const video = createVideo();

// As on iOS, the item loads after replaceAsync has resolved, and until then there is no thumbnail.
function createPlayerMock({ loadError } = {}) {
    const listeners = {};
    let isLoaded = false;

    function finishLoading() {
        isLoaded = !loadError;
        listeners[loadError ? 'statusChange' : 'sourceLoad']({ error: loadError });
    }

    return {
        addListener(eventName, listener) {
            listeners[eventName] = listener;
            return { remove: () => delete listeners[eventName] };
        },
        emit: (eventName, event) => listeners[eventName](event),
        replaceAsync: async () => setImmediate(finishLoading),
        generateThumbnailsAsync: async times => (isLoaded ? times.map(time => ({ time, release: jest.fn() })) : []),
        play: jest.fn(),
        pause: jest.fn(),
        release: jest.fn(),
    };
}

// A frame is encoded as its index at 30 fps. A file, which iOS writes in 4K, is encoded as its size after any resize.
function createManipulatorContext(source) {
    const isFile = typeof source === 'string';
    let size = isFile ? { width: 3840, height: 2160 } : { width: 64, height: 48 };

    async function saveAsync() {
        const contents = isFile ? `${size.width}x${size.height}` : [Math.floor(source.time * 30)];
        return { uri: addFile(`${CachesDirectoryPath}/ImageManipulator/${disk.files.size}.jpg`, contents) };
    }

    return {
        resize(targetSize) {
            size = targetSize;
            return this;
        },
        renderAsync: async () => ({ ...size, saveAsync, release() {} }),
        release() {},
    };
}

async function writeThumbnail({ timeStamp }) {
    const path = `${CachesDirectoryPath}/thumbnails/${timeStamp}.jpeg`;
    addFile(path, 'thumbnail');
    return { path: Platform.OS === 'ios' ? path : `file://${path}` };
}

beforeEach(() => {
    jest.restoreAllMocks();
    resetDisk();
    createVideoPlayer.mockImplementation(() => createPlayerMock());
    createThumbnail.mockReset().mockImplementation(writeThumbnail);
    ImageManipulator.manipulate.mockImplementation(createManipulatorContext);
});

test('readRange returns the requested bytes when the system reads fewer at a time', async () => {
    const uri = addFile(`${CachesDirectoryPath}/clip.mov`, [0, 1, 2, 3, 4, 5, 6, 7]);
    disk.maxReadBytes = 2;

    expect([...(await video.readRange(uri, 2, 7))]).toEqual([2, 3, 4, 5, 6]);
});

test('the next launch deletes the thumbnails of a killed process', async () => {
    await video.createThumbnails(VIDEO_URI, [0]);

    await deleteTemporaryCopies();

    expect(disk.files.size).toBe(0);
});

describe('extractFrame', () => {
    test('returns the frame that starts at the given time', async () => {
        // 123 / 30 × 30 is slightly less than 123 in floating point.
        expect([...(await video.extractFrame(VIDEO_URI, 123 / 30))]).toEqual([123]);
    });

    test('deletes its temporary file', async () => {
        await video.extractFrame(VIDEO_URI, 0);

        expect(disk.files.size).toBe(0);
    });

    test('rejects with video-unreadable and releases the player when the video does not load', async () => {
        const player = createPlayerMock({ loadError: { message: 'Cannot Open' } });
        createVideoPlayer.mockReturnValue(player);

        await expect(video.extractFrame(VIDEO_URI, 0)).rejects.toMatchObject({ code: 'video-unreadable' });
        expect(player.release).toHaveBeenCalled();
    });
});

describe.each([
    ['ios', '/app data/clip.mov'],
    ['android', VIDEO_URI],
])('thumbnails on %s', (platform, expectedUrl) => {
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', platform);
    });

    test('are requested by the location and unit that the native module expects', async () => {
        await video.createThumbnails(VIDEO_URI, [1.5]);

        expect(createThumbnail).toHaveBeenCalledWith(expect.objectContaining({ url: expectedUrl, timeStamp: 1500 }));
    });

    test('are stored only at 320 px', async () => {
        await video.createThumbnails(VIDEO_URI, [0, 1]);

        expect([...disk.files.values()].map(String)).toEqual(['320x180', '320x180']);
    });

    test('can be deleted', async () => {
        await video.deleteThumbnails(await video.createThumbnails(VIDEO_URI, [0, 1]));

        expect(disk.files.size).toBe(0);
    });

    test('leave no file on a disk that fills', async () => {
        disk.freeBytes = 10;

        await expect(video.createThumbnails(VIDEO_URI, [0, 1])).rejects.toMatchObject({ code: 'disk-full' });
        expect(disk.files.size).toBe(0);
    });

    test('are not requested for a video that the system cannot open', async () => {
        createVideoPlayer.mockReturnValue(createPlayerMock({ loadError: { message: 'Source error' } }));

        await expect(video.createThumbnails(VIDEO_URI, [0])).rejects.toMatchObject({ code: 'video-unreadable' });
        expect(createThumbnail).not.toHaveBeenCalled();
    });
});

describe('VideoPlayer', () => {
    const props = { uri: VIDEO_URI, segment: { startTime: 2, endTime: 4 }, isMuted: true, pausedTime: null };
    let player;

    beforeEach(() => {
        player = createPlayerMock();
        useVideoPlayer.mockReturnValue(player);
        render(<video.VideoPlayer {...props} />);
    });

    test('plays from the start of the segment', () => {
        expect(player).toMatchObject({ currentTime: expect.closeTo(2), muted: true });
        expect(player.play).toHaveBeenCalled();
    });

    test.each(['timeUpdate', 'playToEnd'])('returns to the start when %s reports the end', eventName => {
        player.currentTime = 4;

        player.emit(eventName, { currentTime: 4 });

        expect(player.currentTime).toBeCloseTo(2);
    });

    test('stays on the last frame while it is paused there', () => {
        screen.rerender(<video.VideoPlayer {...props} pausedTime={3.99} />);

        player.emit('timeUpdate', { currentTime: 3.99 });

        expect(player.currentTime).toBeCloseTo(3.99);
        expect(player.pause).toHaveBeenCalled();
    });
});
