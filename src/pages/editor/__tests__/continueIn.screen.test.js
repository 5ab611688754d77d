import { screen } from '@testing-library/react-native';

import { translateText } from '~/global/locale';
import { instantJournalTool } from '~/tools/instantJournal';
import { postcardTool } from '~/tools/postcard';
import { stampStudioTool } from '~/tools/stampStudio';

import {
    addLibraryPhotos,
    choosePhotos,
    getEditorState,
    saveCreation,
    waitForEditor,
} from '../../../../test/editor/editorActions';
import { limitRenderSize } from '../../../../test/editor/limitRenderSize';
import { createScenePhoto } from '../../../../test/pixels/photoFactories';
import { pressControl, renderApp } from '../../../../test/renderApp';

const CAPTURE_DATES = ['2026-03-01', '2026-03-02'];

async function openSmallTool(tool, photoCount = 1) {
    const { user, services } = await renderApp();
    limitRenderSize(32);
    addLibraryPhotos(
        services,
        CAPTURE_DATES.map(capturedOn => createScenePhoto({ capturedOn })),
    );
    await pressControl(user, translateText(tool.title));
    await choosePhotos(user, photoCount);
    return { user, services };
}

async function continueInTool(user, toolTitle) {
    await pressControl(user, 'Continue in…');
    await screen.findByText(/^(Choose a tool|With both photos)$/);
    await pressControl(user, toolTitle);
}

test('a batch continues from the export sheet as a batch, without a copy in Photos', async () => {
    const { user, services } = await openSmallTool(instantJournalTool, CAPTURE_DATES.length);
    const saveImageSpy = jest.spyOn(services.photoLibrary, 'saveImage');

    await pressControl(user, 'Export all');
    await continueInTool(user, 'Photo Backs');

    await waitForEditor();
    expect(screen.getByLabelText('Photo Backs preview')).toBeOnTheScreen();
    expect(getEditorState().document.items.map(item => item.photos[0].capturedOn)).toEqual(CAPTURE_DATES);
    expect(saveImageSpy).not.toHaveBeenCalled();
});

test('Back from a continued creation returns to its viewer and leaves no working copy', async () => {
    const { user, services } = await openSmallTool(instantJournalTool);
    await saveCreation(user, services);
    await continueInTool(user, 'Photo Backs');
    await waitForEditor();

    await pressControl(user, 'Back');

    expect(await screen.findByLabelText('Edit again')).toBeOnTheScreen();
    expect(services.cacheStore.files.size).toBe(0);
});

test('a stamp continues as the stamp of a postcard', async () => {
    const { user } = await openSmallTool(stampStudioTool);
    await pressControl(user, 'Export');

    await continueInTool(user, 'Postcard');
    await choosePhotos(user, 1);

    expect(getEditorState().photos.map(photo => photo.role)).toEqual([undefined, 'stamp']);
});

test('a PDF cannot be continued', async () => {
    const { user } = await openSmallTool(postcardTool);
    await pressControl(user, 'Export');

    await pressControl(user, 'PDF to print', 'radio');

    expect(screen.queryByLabelText('Continue in…')).toBeNull();
});
