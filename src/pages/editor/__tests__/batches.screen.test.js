import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CREATION_RECORD } from '~/storage/creationRecord';
import { readAllRecords } from '~/storage/records';

import { addLibraryPhotos, choosePhotos, fireGesture, getEditorState, openTab } from '../../../../test/editor/editorActions';
import { limitRenderSize } from '../../../../test/editor/limitRenderSize';
import { createSolidPhoto } from '../../../../test/pixels/photoFactories';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';

const RENDER_EDGE_PX = 16;

async function openBatch(toolTitle, photoCount) {
    const services = createTestServices();
    const colors = Array.from({ length: photoCount }, (_, index) => `rgb(${index * 12}, 90, ${240 - index * 12})`);
    const photos = colors.map(color => createSolidPhoto({ color, width: 16, height: 12 }));
    addLibraryPhotos(services, photos);
    limitRenderSize(RENDER_EDGE_PX);
    const { user } = await renderApp({ services });
    const pressSpy = jest.spyOn(user, 'press');

    await pressControl(user, toolTitle);
    await choosePhotos(user, photoCount);
    return { user, services, getTapCount: () => pressSpy.mock.calls.length };
}

async function exportAll(user, buttonName = 'Save to Photos and Album') {
    await pressControl(user, /^Export( all)?$/);
    await pressControl(user, buttonName);
}

async function listCreationParams({ keyValueStore }) {
    return (await readAllRecords(keyValueStore, CREATION_RECORD)).records.map(creation => creation.params);
}

describe('from Home to Photos', () => {
    test('one print takes 4 taps', async () => {
        const { user, getTapCount } = await openBatch('Instant Journal', 1);

        await exportAll(user);

        await screen.findByText('Saved to Photos');
        expect(getTapCount()).toBe(4);
    });

    test('nine matching prints in a chosen style take at most 16 taps', async () => {
        const { user, services, getTapCount } = await openBatch('Instant Journal', 9);
        await pressControl(user, 'Wide', 'radio');

        await exportAll(user);

        await screen.findByText('9 saved to Photos');
        const params = await listCreationParams(services);
        expect(params).toMatchObject(Array(9).fill({ styleId: 'wide', tintHex: params[0].tintHex }));
        expect(getTapCount()).toBeLessThanOrEqual(16);
    });

    test('20 signed photos take at most 26 taps', async () => {
        const { user, services, getTapCount } = await openBatch('Custom Signature', 20);
        fireEvent(screen.getByLabelText('Signature pad'), 'layout', {
            nativeEvent: { layout: { width: 300, height: 150 } },
        });
        await fireGesture(
            'signature-stroke',
            [20, 220].map(x => ({ x, y: 40 })),
        );

        await exportAll(user);

        await screen.findByText('20 saved to Photos');
        expect(services.photoLibrary.savedImages).toHaveLength(20);
        expect(getTapCount()).toBeLessThanOrEqual(26);
    });
});

test('each photo of the filmstrip has its own caption', async () => {
    const { user, services } = await openBatch('Instant Journal', 2);
    await openTab(user, 'Caption');
    await user.paste(screen.getByPlaceholderText(/^A few words/), 'One');
    await pressControl(user, 'Photo 2', 'radio');
    await user.type(screen.getByPlaceholderText(/^A few words/), 'Two');

    await exportAll(user);

    await screen.findByText('2 saved to Photos');
    expect(await listCreationParams(services)).toMatchObject([{ caption: 'One' }, { caption: 'Two' }]);
});

describe('after a failure that names its photo', () => {
    async function retryWithReplacedPhoto(buttonName) {
        const { user, services } = await openBatch('Instant Journal', 3);
        services.cacheStore.files.delete(getEditorState().document.items[1].photos[0].fileName);
        await exportAll(user, buttonName);
        await screen.findByText('Photo 2 of 3 wasn’t exported');
        await pressControl(user, 'OK');
        await openTab(user, 'Photo');
        await pressControl(user, 'Replace');
        await choosePhotos(user, 1);
        await exportAll(user, buttonName);
        return services;
    }

    test('Share includes the files of both runs', async () => {
        const { sharing } = await retryWithReplacedPhoto('Share');

        await waitFor(() => expect(sharing.sharedFileGroups.map(fileUris => fileUris.length)).toEqual([3]));
    });

    test('Photos gets each file once', async () => {
        const { photoLibrary } = await retryWithReplacedPhoto('Save to Photos and Album');

        await screen.findByText('3 saved to Photos');
        expect(photoLibrary.savedImages).toHaveLength(3);
    });
});

test('a denied photo library permission keeps the whole batch in the Album', async () => {
    const { user, services } = await openBatch('Instant Journal', 2);
    services.photoLibrary.setPermission('denied');

    await exportAll(user);

    expect(await screen.findByText(/^They’re in your Album/)).toBeOnTheScreen();
    expect(await listCreationParams(services)).toHaveLength(2);
});
