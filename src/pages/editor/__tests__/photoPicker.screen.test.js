import { act, screen, waitFor } from '@testing-library/react-native';

import { TOOLS } from '~/tools/registry';

import { storeTestCreation } from '../../../../test/editor/createTestCreation';
import { addLibraryPhotos, getEditorState, waitForEditor } from '../../../../test/editor/editorActions';
import { createScenePhoto } from '../../../../test/pixels/photoFactories';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';

jest.mock('~/tools/registry', () => jest.requireActual('../../../../test/editor/createTestRegistry').createTestRegistry());

const PHOTOS = ['01', '02', '03', '04'].map(day => createScenePhoto({ capturedOn: `2026-03-${day}` }));
const TEXT_FILE = { bytes: new TextEncoder().encode('This is not an image.') };

function createPhotoFile(photoIndex) {
    return { bytes: PHOTOS[photoIndex].image.encodeToBytes(), capturedOn: PHOTOS[photoIndex].capturedOn };
}

async function openPicker(prepareServices) {
    const services = createTestServices();
    await prepareServices(services);
    const { user } = await renderApp({ services });
    await pressControl(user, TOOLS[0].title);
    return { user, services };
}

test('it requests permission, and then shows the library', async () => {
    await openPicker(services => {
        services.photoLibrary.setPermission('undetermined');
        addLibraryPhotos(services, PHOTOS);
    });

    expect(await screen.findAllByLabelText(/^Library photo/)).toHaveLength(PHOTOS.length);
});

test('denied access shows a message and a link to Settings', async () => {
    const { user, services } = await openPicker(({ photoLibrary }) => photoLibrary.setPermission('denied'));
    const openSettingsSpy = jest.spyOn(services.links, 'openSettings');

    await pressControl(user, 'Open Settings');

    expect(screen.getByText('Deckle can’t see your photos')).toBeOnTheScreen();
    expect(openSettingsSpy).toHaveBeenCalledTimes(1);
});

test('Browse works without access, and leaves no temporary copy', async () => {
    const { user, services } = await openPicker(({ photoLibrary }) => photoLibrary.setPermission('denied'));
    services.mediaPicker.queuePhotos([{ bytes: PHOTOS[0].image.encodeToBytes() }]);

    await pressControl(user, 'Browse for a photo');

    await waitForEditor();
    expect(services.fileSystem.externalFiles.size).toBe(0);
});

test('with limited access, newly selected photos replace the empty state', async () => {
    const { user, services } = await openPicker(({ photoLibrary }) => photoLibrary.setPermission('limited'));
    await screen.findByText('No photos to show');

    await pressControl(user, 'Select more photos');
    act(() => addLibraryPhotos(services, [PHOTOS[0]]));

    expect(await screen.findByLabelText('Library photo, 1 Mar 2026')).toBeOnTheScreen();
    expect(services.photoLibrary.getSelectMoreCount()).toBe(1);
});

test('a listing that fails after a newer one has succeeded does not hide the photos', async () => {
    let failFirstListing;
    const firstListing = new Promise((resolve, reject) => (failFirstListing = reject));
    const { services } = await openPicker(({ photoLibrary }) => {
        jest.spyOn(photoLibrary, 'listPhotos').mockReturnValueOnce(firstListing);
    });
    await waitFor(() => expect(services.photoLibrary.listPhotos).toHaveBeenCalled());
    act(() => addLibraryPhotos(services, PHOTOS));
    await screen.findAllByLabelText(/^Library photo/);

    await act(async () => failFirstListing(new Error('query failed')));

    expect(screen.getAllByLabelText(/^Library photo/)).toHaveLength(PHOTOS.length);
});

test('photos open in the order of their selection, up to the tool’s limit', async () => {
    const { user } = await openPicker(services => addLibraryPhotos(services, PHOTOS));

    for (const day of [3, 1, 2, 4]) {
        await pressControl(user, `Library photo, ${day} Mar 2026`, 'checkbox');
    }
    await pressControl(user, 'Use 3 photos');

    await waitForEditor();
    expect(getEditorState().photos.map(photo => photo.capturedOn)).toEqual(['2026-03-03', '2026-03-01', '2026-03-02']);
});

test('a file that is not an image shows an error, and nothing is saved', async () => {
    const { user, services } = await openPicker(({ mediaPicker }) => mediaPicker.queuePhotos([TEXT_FILE]));

    await pressControl(user, 'Browse');

    expect(await screen.findByText(/isn’t a photo/)).toBeOnTheScreen();
    expect(services.cacheStore.files.size).toBe(0);
});

test('the rest of a selection opens after a prompt that names its unreadable file', async () => {
    const files = [createPhotoFile(0), { ...TEXT_FILE, fileName: 'notes.jpg' }, createPhotoFile(1)];
    const { user } = await openPicker(({ mediaPicker }) => mediaPicker.queuePhotos(files));

    await pressControl(user, 'Browse');

    expect(await screen.findByText('Photo 2 · notes.jpg')).toBeOnTheScreen();
    await pressControl(user, 'Continue with the rest');
    await waitForEditor();
    expect(getEditorState().photos).toHaveLength(2);
});

test('the tool receives the index of a photo that the system did not deliver', async () => {
    const mapPickedPhotosSpy = jest.spyOn(TOOLS[0], 'mapPickedPhotos');
    const files = [createPhotoFile(0), { ...createPhotoFile(1), isUnavailable: true }, createPhotoFile(2)];
    const { user } = await openPicker(({ mediaPicker }) => mediaPicker.queuePhotos(files));

    await pressControl(user, 'Browse');
    await pressControl(user, 'Continue with the rest');

    await waitForEditor();
    expect(mapPickedPhotosSpy).toHaveBeenLastCalledWith(expect.objectContaining({ failedIndices: [1] }));
});

test('Browse adds to the selected photos, up to the tool’s limit', async () => {
    const { user, services } = await openPicker(testServices => addLibraryPhotos(testServices, PHOTOS));
    services.mediaPicker.queuePhotos([0, 1, 2].map(createPhotoFile));
    await pressControl(user, 'Library photo, 4 Mar 2026', 'checkbox');

    await pressControl(user, 'Browse');

    await waitForEditor();
    expect(getEditorState().photos.map(photo => photo.capturedOn)).toEqual(['2026-03-04', '2026-03-01', '2026-03-02']);
});

test('cancelling Browse keeps the selection in the picker', async () => {
    const { user } = await openPicker(services => addLibraryPhotos(services, PHOTOS));
    await pressControl(user, 'Library photo, 4 Mar 2026', 'checkbox');

    await pressControl(user, 'Browse');

    expect(screen.getByRole('button', { name: 'Use 1 photo' })).toBeEnabled();
});

test('an image from the Album can be the source, unlike a PDF', async () => {
    const { user } = await openPicker(async services => {
        await storeTestCreation(services, { tool: 'tint' });
        await storeTestCreation(services, { tool: 'tint', outputUri: 'year.pdf' });
    });

    await pressControl(user, 'From Album', 'radio');
    await pressControl(user, /^Tinted Card, /, 'checkbox');
    await pressControl(user, 'Use 1 photo');

    await waitForEditor();
    expect(getEditorState().photos).toMatchObject([{ width: 96, height: 72 }]);
});
