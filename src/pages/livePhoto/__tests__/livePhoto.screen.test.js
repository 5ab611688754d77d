import { Dimensions, Platform } from 'react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressControl, renderApp, restartApp } from '../../../../test/renderApp';
import { createTestClip, listExpectedFrameIndexes, listStoredFrameIndexes } from '../../../../test/video/createTestClip';

const CLIP_SECONDS = 10;
const STRIP_INSET = 32;

async function chooseVideo(asset) {
    const app = await renderApp();
    app.services.mediaPicker.queueVideo(asset);
    await pressControl(app.user, 'Video to Live Photo');
    await pressControl(app.user, 'Choose a video');
    return app;
}

async function openEditor() {
    const app = await chooseVideo({ bytes: await createTestClip({ seconds: CLIP_SECONDS }) });
    await screen.findByRole('button', { name: 'Choose another video', disabled: false });
    return app;
}

async function saveAndOpenViewer(app) {
    await pressControl(app.user, 'Save live photo');
    await screen.findByText('Saved to Photos');
    return app;
}

function dragFilmstrip(fromTime, toTime) {
    const pointsPerSecond = (Dimensions.get('window').width - 2 * STRIP_INSET) / CLIP_SECONDS;
    const [fromX, toX] = [fromTime, toTime].map(time => STRIP_INSET + time * pointsPerSecond);
    fireGestureHandler(getByGestureTestId('trim-pan'), [
        { state: State.BEGAN, x: fromX },
        { state: State.ACTIVE, x: fromX },
        { state: State.ACTIVE, x: toX },
    ]);
}

function expectPlayerProps(expectedProps) {
    return waitFor(() => expect(screen.getByTestId('video-player').props).toMatchObject(expectedProps));
}

// On Android the movie is inside the saved image.
function listLibraryMovies({ photoLibrary }) {
    return Platform.OS === 'ios'
        ? photoLibrary.savedLivePhotos.map(livePhoto => livePhoto.movieBytes)
        : photoLibrary.savedImages.filter(image => image.fileUri.endsWith('_MP.jpg')).map(image => image.bytes);
}

function expectNoCreation({ keyValueStore, mediaStore }) {
    const creationKeys = [...keyValueStore.items.keys()].filter(key => key.startsWith('creation:'));
    expect([...creationKeys, ...mediaStore.files.keys()]).toEqual([]);
}

test('a rejected video shows its error', async () => {
    await chooseVideo({ bytes: await createTestClip({ seconds: 0.5 }) });

    expect(await screen.findByRole('heading', { name: 'That video is too short' })).toBeOnTheScreen();
});

test('a video with sparse sync frames shows a notice about its start times', async () => {
    const { user } = await chooseVideo({ bytes: await createTestClip({ seconds: CLIP_SECONDS, syncIntervalSeconds: 8 }) });

    await pressControl(user, 'Start later');

    expect(await screen.findByLabelText('Start 8.0 s')).toBeOnTheScreen();
    expect(screen.getByText(/can only start at a mark/)).toBeOnTheScreen();
});

test('a rejected second video keeps the first one open', async () => {
    const app = await openEditor();
    app.services.mediaPicker.queueVideo({ bytes: new Uint8Array(100) });

    await pressControl(app.user, 'Choose another video');
    await screen.findByText(/That video can’t be read/);
    await saveAndOpenViewer(app);

    expect(listLibraryMovies(app.services)).toHaveLength(1);
});

test.each([
    ['the start handle snaps to a sync frame', -0.1, 1.2, { startTime: 1, endTime: 3 }],
    ['the end handle stops at 1 s', 3.1, 0.2, { startTime: 0, endTime: 1 }],
    ['the selection moves both ends', 1.5, 5.6, { startTime: 4, endTime: 7 }],
])('dragging %s', async (_, fromTime, toTime, expectedSegment) => {
    await openEditor();

    dragFilmstrip(fromTime, toTime);

    await expectPlayerProps({ segment: expectedSegment });
});

test('the segment chosen with the buttons is saved to the photo library', async () => {
    const app = await openEditor();
    await pressControl(app.user, 'Start later');
    await pressControl(app.user, 'Shorter');
    await screen.findByLabelText('Length 2.8 s');

    await saveAndOpenViewer(app);

    const expectedIndexes = listExpectedFrameIndexes({ startTime: 1, endTime: 3.77 });
    expect(listLibraryMovies(app.services).map(listStoredFrameIndexes)).toEqual([expectedIndexes]);
});

test('the key frame that the preview shows is the one that is saved', async () => {
    const app = await openEditor();
    await pressControl(app.user, 'Play');

    fireEvent(screen.getByLabelText('Key frame'), 'valueChange', 16);
    await expectPlayerProps({ pausedTime: 0.5 });
    await saveAndOpenViewer(app);

    expect(app.services.video.extractedTimes).toEqual([0.5]);
});

test('leaving the screen deletes the copy of the video and its thumbnails', async () => {
    const { user, services } = await openEditor();

    await pressControl(user, 'Back');

    await waitFor(() => expect(services.fileSystem.externalFiles.size).toBe(0));
});

test('Cancel during a save stores nothing', async () => {
    const { user, services } = await openEditor();
    const frameBytes = await services.video.extractFrame();
    let finishExtraction;
    services.video.extractFrame = () => new Promise(resolve => (finishExtraction = resolve));

    await pressControl(user, 'Save live photo');
    await pressControl(user, 'Cancel');
    finishExtraction(frameBytes);

    await screen.findByRole('button', { name: 'Save live photo', disabled: false });
    expectNoCreation(services);
});

describe('when the movie, the last file of a save, is not written', () => {
    function interceptMovieWrite({ mediaStore }, beforeWrite) {
        const { saveFile } = mediaStore;
        mediaStore.saveFile = async (fileName, bytes) => {
            if (fileName.includes('-video.')) {
                await beforeWrite();
            }
            await saveFile(fileName, bytes);
        };
    }

    test('a full disk is reported and leaves no record or file', async () => {
        const { user, services } = await openEditor();
        interceptMovieWrite(services, () => services.mediaStore.setDiskFull(true));

        await pressControl(user, 'Save live photo');

        await screen.findByText(/out of storage/);
        expectNoCreation(services);
    });

    test('the launch after a kill deletes the other files', async () => {
        const { user, services } = await openEditor();
        interceptMovieWrite(services, () => new Promise(() => {}));
        await pressControl(user, 'Save live photo');
        await waitFor(() => expect(services.mediaStore.files.size).toBe(2));

        await restartApp(services);

        await waitFor(() => expectNoCreation(services));
    });
});

describe('a saved live photo', () => {
    test('plays in the Album after a restart', async () => {
        const { user } = await restartApp((await saveAndOpenViewer(await openEditor())).services);
        await pressControl(user, 'Your creations');
        await pressControl(user, /^Live Photo, /);

        await pressControl(user, 'Play');

        await expectPlayerProps({ uri: expect.stringMatching(/\/media\/.+-video\./), pausedTime: null });
    });

    test('can be saved again after the photo library rejected it', async () => {
        const { user, services } = await openEditor();
        services.photoLibrary.setPermission('denied');
        await pressControl(user, 'Save live photo');
        await screen.findByText(/It’s in your Album/);
        services.photoLibrary.setPermission('granted');

        await pressControl(user, 'Save to Photos');

        await waitFor(() => expect(listLibraryMovies(services)).toHaveLength(1));
    });

    test.each([
        ['Share as video', Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4'],
        [/^Share as (still|motion) photo$/, 'image/jpeg'],
    ])('is shared by %s as %s', async (buttonName, mimeType) => {
        const { user, services } = await saveAndOpenViewer(await openEditor());

        await pressControl(user, 'Share');
        await pressControl(user, buttonName);

        await waitFor(() => expect(services.sharing.sharedFiles).toMatchObject([{ mimeType }]));
    });
});
