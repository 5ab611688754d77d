import { setImmediate as waitForIdle } from 'node:timers/promises';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CREATION_RECORD } from '~/storage/creationRecord';
import { EDITOR_DRAFT_RECORD } from '~/storage/editorDraftRecord';
import { readRecord } from '~/storage/records';
import { TOOLS } from '~/tools/registry';

import { createTestDraft } from '../../../../test/editor/createTestDraft';
import {
    addLibraryPhotos,
    choosePhotos,
    dragSlider,
    getEditorState,
    openTab,
    openTool,
    saveCreation,
    waitForEditor,
} from '../../../../test/editor/editorActions';
import { emitAppState } from '../../../../test/emitAppState';
import { listDataKeys } from '../../../../test/listDataKeys';
import { getPixel } from '../../../../test/pixels/measurePixels';
import { createScenePhoto, createSolidPhoto } from '../../../../test/pixels/photoFactories';
import { decodePixels } from '../../../../test/pixels/renderPixels';
import { pressControl, renderApp, restartApp } from '../../../../test/renderApp';

jest.mock('~/tools/registry', () => jest.requireActual('../../../../test/editor/createTestRegistry').createTestRegistry());

const [tool] = TOOLS;

function countCreations({ keyValueStore }) {
    return [...keyValueStore.items.keys()].filter(key => key.startsWith('creation:')).length;
}

async function startExport(user, buttonName = 'Save to Photos and Album') {
    await pressControl(user, 'Export');
    await pressControl(user, buttonName);
}

async function resumeDraft(user) {
    await pressControl(user, tool.title);
    await pressControl(user, 'Carry on editing');
}

describe('export', () => {
    test('Save adds the page on screen to Photos', async () => {
        const { user, services } = await openTool(tool, {
            photos: ['white', 'blue'].map(color => createSolidPhoto({ color })),
        });
        await pressControl(user, 'Next page');

        await saveCreation(user, services);

        expect(getPixel(decodePixels(services.photoLibrary.savedImages[0].bytes), 9, 9)).toEqual([0, 0, 255, 255]);
    });

    test('Share sends the chosen format and keeps it in the Album', async () => {
        const { user, services } = await openTool(tool);
        await pressControl(user, 'Export');

        await pressControl(user, 'PDF', 'radio');
        await pressControl(user, 'Share or print');

        await waitFor(() => expect(services.sharing.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]));
        expect(countCreations(services)).toBe(1);
    });

    test('the creation contains the parameters derived from the last edit', async () => {
        const { user, services } = await openTool(tool);
        await user.type(screen.getByLabelText('Caption'), 'hi');

        expect((await saveCreation(user, services)).params.heading).toBe('HI');
    });

    test('a double tap saves once', async () => {
        const { user, services } = await openTool(tool);
        await pressControl(user, 'Export');
        const saveButton = await screen.findByLabelText('Save to Photos and Album');

        act(() => [1, 2].forEach(() => fireEvent.press(saveButton)));

        await screen.findByText('Saved to Photos');
        expect(services.photoLibrary.savedImages).toHaveLength(1);
    });

    test('a denied photo library permission keeps the creation in the Album', async () => {
        const { user, services } = await openTool(tool);
        services.photoLibrary.setPermission('denied');

        await startExport(user);

        expect(await screen.findByText(/isn’t allowed to add to Photos/)).toBeOnTheScreen();
        expect(countCreations(services)).toBe(1);
    });

    test('an export that failed on a full disk can be retried', async () => {
        const { user, services } = await openTool(tool);
        services.mediaStore.setDiskFull(true);
        await startExport(user);
        await screen.findByText(/out of storage/);

        services.mediaStore.setDiskFull(false);
        await pressControl(user, 'Save to Photos and Album');

        await screen.findByLabelText('Edit again');
        expect(countCreations(services)).toBe(1);
    });

    test('a cancelled export saves nothing', async () => {
        const { user, services } = await openTool(tool);
        let resumeRendering;
        const pause = new Promise(resolve => (resumeRendering = resolve));
        services.graphics.waitUntilGpuAvailable = () => pause;
        await startExport(user);
        await screen.findByRole('progressbar');

        await pressControl(user, 'Cancel');
        resumeRendering();

        await screen.findByLabelText('Save to Photos and Album');
        expect(services.mediaStore.files.size).toBe(0);
    });

    test('an export that ends behind the reader of an incoming link opens its viewer after Back', async () => {
        const { user, services } = await openTool(tool);
        services.graphics.waitUntilGpuAvailable = async () => services.links.emitUrl('deckle://l/truncated');
        await startExport(user);
        await waitFor(() => expect(services.photoLibrary.savedImages).toHaveLength(1));
        await screen.findByText('This link is incomplete');

        await pressControl(user, 'Back');

        expect(await screen.findByLabelText('Edit again')).toBeOnTheScreen();
    });

    test('text over its limit is kept and blocks the export', async () => {
        const { user } = await openTool(tool);
        await user.type(screen.getByLabelText('Caption'), 'abcdefg');

        await pressControl(user, 'Export');

        expect(screen.getByRole('alert')).toHaveTextContent('Caption: 2 characters too many.');
        expect(getEditorState().params.caption).toBe('abcdefg');
        expect(screen.queryByLabelText('Share')).toBeNull();
    });

    test('a PRO style in a restored draft opens Support for a free user', async () => {
        const record = createTestDraft({ id: tool.id, params: { styleId: 'gold' } });
        const { user, services } = await renderApp({ records: [{ recordType: EDITOR_DRAFT_RECORD, record }] });
        addLibraryPhotos(services, [createScenePhoto()]);
        await resumeDraft(user);
        await choosePhotos(user, 1);

        await startExport(user);

        expect(await screen.findByLabelText(/^Restore purchase/)).toBeOnTheScreen();
        expect(countCreations(services)).toBe(0);
    });

    test('the export after Edit again is a second creation with the same sources and params', async () => {
        const { user, services } = await openTool(tool);
        await dragSlider('Tint', 40);
        const { sourceUris } = await saveCreation(user, services);

        await pressControl(user, 'Edit again');
        await waitForEditor();

        expect(await saveCreation(user, services)).toMatchObject({ sourceUris, params: { tint: 40 } });
        expect(countCreations(services)).toBe(2);
    });
});

describe('the old version after Edit again', () => {
    afterEach(() => delete tool.shouldDiscardSources);

    async function exportAgain(choiceTitle) {
        const { user, services } = await openTool(tool);
        const { id } = await saveCreation(user, services);
        await pressControl(user, 'Edit again');
        await waitForEditor();
        await saveCreation(user, services, choiceTitle);
        return readRecord(services.keyValueStore, CREATION_RECORD, id);
    }

    test('is not deleted by default', async () => {
        expect(await exportAgain()).not.toHaveProperty('deletedAt');
    });

    test('moves to Recently Deleted when it is replaced', async () => {
        expect(await exportAgain('Replace old version')).toHaveProperty('deletedAt');
    });

    test('is by default deleted permanently when its tool discards sources', async () => {
        tool.shouldDiscardSources = true;

        expect(await exportAgain()).toBeNull();
    });
});

describe('a draft', () => {
    test('that was autosaved is restored after a restart', async () => {
        const { services } = await openTool(tool);
        await dragSlider('Tint', 40);
        await waitFor(() => expect(services.keyValueStore.items.get('unfinishedWork:tint')).toContain('"tint":40'));

        const { user } = await restartApp(services);
        await resumeDraft(user);
        await waitForEditor();

        expect(getEditorState().params.tint).toBe(40);
    });

    test('is written immediately when the app enters the background', async () => {
        const { services } = await openTool(tool);
        await dragSlider('Tint', 40);

        emitAppState('background');
        await waitForIdle();

        expect(services.keyValueStore.items.get('unfinishedWork:tint')).toContain('"tint":40');
    });

    test('Keep for later deletes the photos that the edit no longer uses', async () => {
        const { user, services } = await openTool(tool, { photos: [createScenePhoto(), createScenePhoto()] });
        await openTab(user, 'Photo');
        await pressControl(user, 'Remove');
        const [{ fileName, previewFileName }] = getEditorState().photos;

        await pressControl(user, 'Back');
        await pressControl(user, 'Keep for later');

        expect([...services.cacheStore.files.keys()]).toEqual([fileName, previewFileName]);
    });

    test('can be discarded from the resume prompt, after a confirmation', async () => {
        const { services } = await openTool(tool);
        await dragSlider('Tint', 40);
        const { user } = await restartApp(services);
        await pressControl(user, tool.title);

        await pressControl(user, 'Discard and start again');
        expect(services.cacheStore.files.size).toBe(2);
        await pressControl(user, 'Discard');

        expect(await screen.findByLabelText('Library photo')).toBeOnTheScreen();
        expect(services.cacheStore.files.size).toBe(0);
    });

    test('is not stored for a tool that was only opened', async () => {
        const { services } = await openTool(tool);
        const { user } = await restartApp(services);

        await pressControl(user, tool.title);

        expect(await screen.findByLabelText('Library photo')).toBeOnTheScreen();
        expect(services.cacheStore.files.size).toBe(0);
    });

    test('an unedited document is discarded without a confirmation', async () => {
        const { user, services } = await openTool(tool);

        await pressControl(user, 'Back');

        expect(await screen.findByLabelText('Mode')).toBeOnTheScreen();
        expect([...services.cacheStore.files.keys(), ...listDataKeys(services.keyValueStore)]).toEqual([]);
    });

    test('a failed autosave shows an error', async () => {
        const { services } = await openTool(tool);
        services.keyValueStore.setDiskFull(true);

        await dragSlider('Tint', 40);

        expect(await screen.findByText(/can’t be kept for later/)).toBeOnTheScreen();
    });
});
