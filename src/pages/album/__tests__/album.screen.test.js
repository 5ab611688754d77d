import { ImageFormat } from '@shopify/react-native-skia';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { SPACING } from '~/global/theme';
import { encodePdf } from '~/graphics/formats/encodePdf';
import { CREATION_RECORD } from '~/storage/creationRecord';
import { STAMP_RECORD } from '~/storage/stampRecord';
import { TICKET_STUB_RECORD } from '~/storage/ticketStubRecord';

import { createTestCreation, storeTestCreation } from '../../../../test/editor/createTestCreation';
import { createSolidPhoto } from '../../../../test/pixels/photoFactories';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';

const TILE_LABEL_PATTERN = /, \d+ Jun 2026$/;
const CREATED_AT = '2026-06-15T12:00:00.000Z';

async function openAlbum(creationFields, { services = createTestServices(), records } = {}) {
    for (const fields of creationFields) {
        await storeTestCreation(services, fields);
    }
    const { user } = await renderApp({ services, records });
    await pressControl(user, 'Album');
    return { user, services };
}

async function listTileTitles() {
    const tiles = await screen.findAllByLabelText(TILE_LABEL_PATTERN);
    return tiles.map(tile => tile.props.accessibilityLabel.replace(TILE_LABEL_PATTERN, ''));
}

async function openViewer(fields) {
    const app = await openAlbum([fields]);
    await pressControl(app.user, TILE_LABEL_PATTERN);
    await screen.findByTestId('creation-image');
    return app;
}

function encodeJpegPage(color) {
    return createSolidPhoto({ color }).image.encodeToBytes(ImageFormat.JPEG);
}

async function openPdfViewer(jpegPages) {
    return openViewer({ outputUri: 'year.pdf', bytes: await encodePdf(jpegPages), pageCount: jpegPages.length });
}

function getViewerImageProps() {
    return within(screen.getByTestId('creation-image')).UNSAFE_getByType(Image).props;
}

describe('grid', () => {
    test('the empty Album navigates to the tools', async () => {
        const { user } = await openAlbum([]);

        await pressControl(user, 'Make something');

        expect(await screen.findByLabelText('Privacy Mosaic')).toBeOnTheScreen();
    });

    test('lists the newest creation first', async () => {
        await openAlbum([{ tool: 'privacyMosaic' }, { tool: 'postcard' }]);

        expect(await listTileTitles()).toEqual(['Postcard', 'Privacy Mosaic']);
    });

    test('filters by tool', async () => {
        const { user } = await openAlbum([{ tool: 'privacyMosaic' }, { tool: 'postcard' }]);

        await pressControl(user, 'Postcard', 'radio');

        expect(await listTileTitles()).toEqual(['Postcard']);
    });

    test('mounts only the tiles near the screen', async () => {
        const records = Array.from({ length: 1000 }, () => ({ recordType: CREATION_RECORD, record: createTestCreation() }));

        await openAlbum([], { records });

        expect((await listTileTitles()).length).toBeLessThan(120);
    });

    test('finds thumbnails after the app’s container has moved', async () => {
        const services = createTestServices();
        const { thumbnailUri } = await storeTestCreation(services);
        services.mediaStore.setDirectoryUri('file:///moved/media');

        await openAlbum([], { services });

        const tile = await screen.findByLabelText(TILE_LABEL_PATTERN);
        expect(within(tile).UNSAFE_getByType(Image).props.source).toBe(`file:///moved/media/${thumbnailUri}`);
    });
});

describe('selection', () => {
    async function requestDeleteOfAll(user) {
        await pressControl(user, 'Select');
        await pressControl(user, 'Select all');
        await pressControl(user, 'Delete selected');
    }

    async function selectAll(creationFields) {
        const app = await openAlbum(creationFields);
        await pressControl(app.user, 'Select');
        await pressControl(app.user, 'Select all');
        return app;
    }

    test('Share passes every selected file to one share sheet', async () => {
        const { user, services } = await selectAll([{}, { outputUri: 'year.pdf' }]);

        await pressControl(user, 'Share selected');

        expect(services.sharing.sharedFileGroups).toEqual([[expect.stringMatching(/pdf$/), expect.stringMatching(/png$/)]]);
    });

    test('Save adds the selected images to Photos, and reports a skipped PDF', async () => {
        const { user, services } = await selectAll([{}, { outputUri: 'year.pdf' }, {}]);

        await pressControl(user, 'Save selected to Photos');

        expect(await screen.findByText(/^2 of 3 saved to Photos. Photos can’t hold a PDF/)).toBeOnTheScreen();
        expect(services.photoLibrary.savedImages).toHaveLength(2);
    });

    test('a delete skips the creations that the filter hides', async () => {
        const { user } = await openAlbum([{ tool: 'privacyMosaic' }, { tool: 'postcard' }, { tool: 'postcard' }]);
        await pressControl(user, 'Postcard', 'radio');

        await requestDeleteOfAll(user);
        await screen.findByText('2 creations moved to Recently Deleted.');

        expect(await listTileTitles()).toEqual(['Privacy Mosaic']);
    });

    test('a delete confirmation names the linked stub and stamp', async () => {
        const stub = {
            id: 'ticket',
            creationId: 'ticket',
            title: 'Gig',
            date: '2026-06-15',
            code: 'A',
            signature: 'A',
            createdAt: CREATED_AT,
        };
        const stamp = {
            id: 'stamp',
            creationId: 'stamp',
            denomination: '1st',
            postmarkDate: '2026-06-15',
            createdAt: CREATED_AT,
        };
        const records = [
            { recordType: TICKET_STUB_RECORD, record: stub },
            { recordType: STAMP_RECORD, record: stamp },
        ];
        const { user } = await openAlbum([{ id: 'ticket' }, { id: 'stamp' }], { records });

        await requestDeleteOfAll(user);

        expect(await screen.findByText(/1 ticket stub went too.*1 stamp left/)).toBeOnTheScreen();
    });

    test('Undo restores a deleted creation', async () => {
        const { user } = await openAlbum([{}]);

        await requestDeleteOfAll(user);
        await pressControl(user, 'Undo');

        expect(await listTileTitles()).toHaveLength(1);
    });

    test('Back ends a selection that a long press started', async () => {
        const { user } = await openAlbum([{}]);
        fireEvent(await screen.findByLabelText(TILE_LABEL_PATTERN), 'longPress');
        await screen.findByText('1 selected');

        await pressControl(user, 'Back');

        expect(await screen.findByLabelText('Select')).toBeOnTheScreen();
    });
});

describe('viewer', () => {
    test('Save adds the output to Photos under its title, and leaves no copy', async () => {
        const { user, services } = await openViewer({ outputUri: 'output.png', fileTitle: 'Low tide' });

        await pressControl(user, 'Save to Photos');

        await screen.findByText('Saved to Photos');
        expect(services.photoLibrary.savedImages).toEqual([
            {
                fileUri: expect.stringMatching(/\/Low%20tide\.png$/),
                bytes: await services.mediaStore.readFile('output.png'),
            },
        ]);
        expect(services.mediaStore.namedCopies.size).toBe(0);
    });

    async function openZoomedViewer() {
        const { user } = await openViewer({});
        const imageArea = screen.getByTestId('creation-image');
        fireEvent(imageArea, 'layout', {
            nativeEvent: { layout: { x: 0, y: 0, width: 300 + 2 * SPACING.md, height: 600 } },
        });
        const gestures = within(imageArea).UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();
        fireGestureHandler(gestures.find(({ config }) => config.numberOfTaps === 2));
        return { user, getTransform: () => getAnimatedStyle(screen.getByTestId('zoomable')).transform };
    }

    test('after a double tap zooms in, a button pans by a third of the view', async () => {
        const { user, getTransform } = await openZoomedViewer();
        await waitFor(() => expect(getTransform()).toContainEqual({ scale: 2.5 }));

        await pressControl(user, 'Look left');

        await waitFor(() => expect(getTransform()).toContainEqual({ translateX: expect.closeTo(100) }));
        expect(getTransform()).toContainEqual({ scale: 2.5 });
    });

    test('a PDF is shared with its MIME type', async () => {
        const { user, services } = await openPdfViewer([encodeJpegPage('red')]);

        await pressControl(user, 'Share');

        expect(services.sharing.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
    });

    test('a PDF has no Save to Photos button', async () => {
        await openPdfViewer([encodeJpegPage('red')]);

        expect(screen.queryByLabelText('Save to Photos')).toBeNull();
    });

    test('Next page shows the JPEG of the second page of the PDF', async () => {
        const jpegPages = ['red', 'blue'].map(encodeJpegPage);
        const { user, services } = await openPdfViewer(jpegPages);

        await pressControl(user, 'Next page');

        expect(getViewerImageProps().source).toBe(`data:image/jpeg;base64,${services.crypto.encodeBase64(jpegPages[1])}`);
    });

    test('with Reduce Motion a GIF starts only after Play', async () => {
        const { user } = await openViewer({ outputUri: 'card.gif', thumbnailUri: 'still.jpg' });
        expect(getViewerImageProps().source).toMatch(/still\.jpg$/);

        await pressControl(user, 'Play');

        expect(getViewerImageProps().source).toMatch(/card\.gif$/);
    });

    test('a creation whose file is missing can be deleted', async () => {
        const { user, services } = await openAlbum([{}]);
        services.mediaStore.files.clear();

        await pressControl(user, TILE_LABEL_PATTERN);
        await screen.findByText('This file is missing');
        await pressControl(user, 'Delete creation');

        expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
    });

    test('Edit again shows an error when the source photos are missing', async () => {
        const { user } = await openViewer({
            tool: 'postcard',
            photos: [{ fileName: 'a.jpg', previewFileName: 'b.jpg', width: 4, height: 3 }],
        });

        await pressControl(user, 'Edit again');

        expect(await screen.findByText('This can’t be edited again')).toBeOnTheScreen();
    });
});
