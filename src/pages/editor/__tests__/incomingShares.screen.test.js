import { act, screen, waitFor } from '@testing-library/react-native';

import { instantJournalTool } from '~/tools/instantJournal';

import { getEditor, getEditorState, openTool, waitForEditor } from '../../../../test/editor/editorActions';
import { limitRenderSize } from '../../../../test/editor/limitRenderSize';
import { createScenePhoto } from '../../../../test/pixels/photoFactories';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { createTestServices } from '../../../../test/services/createTestServices';

const SHARED_WIDTHS = [40, 50, 60];
const SHARED_FILES = SHARED_WIDTHS.map(width => ({ bytes: createScenePhoto({ width }).image.encodeToBytes() }));
const TEXT_FILE = { bytes: new TextEncoder().encode('This is not an image.'), fileName: 'notes.jpg' };
const FILE_COUNT_PER_PHOTO = 2;

async function launchWithShare(files) {
    const services = createTestServices();
    limitRenderSize(32);
    services.incomingShares.sharePhotos(files);
    const { user } = await renderApp({ services });
    await screen.findByText('Shared to Deckle');
    return { user, services };
}

async function shareOverEditor(files, editedParams) {
    const { user, services } = await openTool(instantJournalTool);
    if (editedParams) {
        act(() => getEditor().session.updateParams(editedParams));
        await waitFor(async () =>
            expect(await services.keyValueStore.listKeys()).toContain('unfinishedWork:instantJournal'),
        );
    }
    services.incomingShares.sharePhotos(files);
    await act(async () => services.links.emitUrl('deckle://expo-sharing'));
    await screen.findByText('Shared to Deckle');
    await pressControl(user, 'Instant Journal');
    return { user, services };
}

async function waitForNewEditor() {
    await waitFor(() =>
        expect(screen.queryByText('Shared to Deckle', { includeHiddenElements: true })).not.toBeOnTheScreen(),
    );
    await waitForEditor();
}

function listItemWidths() {
    return getEditorState().document.items.map(item => item.photos[0].width);
}

test('photos that start the app open as a batch, and no shared copy remains', async () => {
    const { user, services } = await launchWithShare(SHARED_FILES);

    await pressControl(user, 'Instant Journal');

    await waitForNewEditor();
    expect(listItemWidths()).toEqual(SHARED_WIDTHS);
    expect(services.fileSystem.externalFiles.size).toBe(0);
});

test('a tool for one photo receives the first selected one', async () => {
    const { user } = await launchWithShare(SHARED_FILES);

    await pressControl(user, 'Photo 1', 'checkbox');
    await pressControl(user, 'Spectrum Wallpaper');

    await waitForNewEditor();
    expect(listItemWidths()).toEqual([SHARED_WIDTHS[1]]);
});

test('going back without a tool leaves no shared copy', async () => {
    const { user, services } = await launchWithShare(SHARED_FILES);

    await pressControl(user, 'Back');

    await waitFor(() => expect(services.fileSystem.externalFiles.size).toBe(0));
});

describe('a share to the tool whose editor is open', () => {
    test('leaves the edit when the user keeps it', async () => {
        const { user } = await shareOverEditor(SHARED_FILES, { caption: 'Low tide' });

        await pressControl(user, 'Keep it');
        await pressControl(user, 'Back');

        expect(getEditorState().params.caption).toBe('Low tide');
    });

    test('replaces the edit and its working copies when the user discards it', async () => {
        const { user, services } = await shareOverEditor([SHARED_FILES[0]], { caption: 'Low tide' });

        await pressControl(user, 'Discard it');

        await waitForNewEditor();
        expect(getEditorState().params.caption).toBe('');
        expect(services.cacheStore.files.size).toBe(FILE_COUNT_PER_PHOTO);
    });

    test('keeps the draft when the shared file does not open', async () => {
        const { user, services } = await shareOverEditor([TEXT_FILE], { caption: 'Low tide' });

        await pressControl(user, 'Discard it');
        await pressControl(user, 'OK');

        expect(await services.keyValueStore.listKeys()).toContain('unfinishedWork:instantJournal');
    });

    test('replaces an unedited document and its working copies without a confirmation', async () => {
        const { services } = await shareOverEditor([SHARED_FILES[0]]);

        await waitForNewEditor();

        expect(listItemWidths()).toEqual([SHARED_WIDTHS[0]]);
        expect(services.cacheStore.files.size).toBe(FILE_COUNT_PER_PHOTO);
    });
});
