import { renderDraftThumbnail } from '~/editor/session/renderDraftThumbnail';
import { createPaint } from '~/graphics/paint';
import { lockEditorDraft, pruneEditorDrafts } from '~/store/actions/editorDrafts';
import { deleteUnreferencedFiles } from '~/store/actions/fileCleanup';
import { createStore } from '~/store/createStore';
import { entitlementChanged, userChanged } from '~/store/reducers/account';

import { createBatchTool, createDatedPhoto } from '../../../test/editor/createBatchTool';
import { openTestEditor, storeWorkingPhotos } from '../../../test/editor/openTestEditor';
import otherRecords from '../../../test/fixtures/version1/otherRecords.json';
import { getPixel } from '../../../test/pixels/measurePixels';
import { decodePixels } from '../../../test/pixels/renderPixels';
import { createTestServices } from '../../../test/services/createTestServices';

const TOOL = createBatchTool();
const HOUR_MS = 3_600_000;

let services;

beforeEach(() => {
    services = createTestServices();
});

afterEach(() => jest.restoreAllMocks());

function openNewDocument(tool = TOOL, store = undefined) {
    return openTestEditor(services, tool, { photos: [createDatedPhoto(2001)], store });
}

async function exportDocument(changes, store) {
    const { session, exportAll } = await openNewDocument(TOOL, store);
    session.updateDocument(changes);
    const [creation] = await exportAll();
    return creation;
}

async function getInitialParams() {
    return (await openNewDocument()).session.getState().params;
}

describe('Edit again', () => {
    test('keeps the output format', async () => {
        const sourceCreation = await exportDocument({ outputFormat: 'png' });

        const { session } = await openTestEditor(services, TOOL, { sourceCreation });

        expect(session.getState().outputFormat).toBe('png');
    });

    test('keeps a default that the tool has since changed', async () => {
        const sourceCreation = await exportDocument({});
        const laterTool = createBatchTool({ createDefaultParams: () => ({ styleId: 'wide', caption: '' }) });

        const { session } = await openTestEditor(services, laterTool, { sourceCreation });

        expect(session.getState().params).toEqual(sourceCreation.params);
    });

    test.each([
        ['with', {}],
        ['without', { explicitParamNames: undefined }],
    ])('%s explicitParamNames, lets only unset values follow a replaced photo', async (_, fields) => {
        const sourceCreation = { ...(await exportDocument({ params: { ink: 'red' } })), ...fields };
        const { session } = await openTestEditor(services, TOOL, { sourceCreation });

        session.updateDocument({ photos: [createDatedPhoto(2002)] });

        expect(session.getState().params).toMatchObject({ ink: 'red', date: '2002-01-01' });
    });
});

describe('the preset', () => {
    test('contains the style of the last export, but not its text or its date', async () => {
        await exportDocument({ params: { styleId: 'wide', caption: 'Hello', date: '1999-01-01' } });

        expect(await getInitialParams()).toMatchObject({ styleId: 'wide', caption: '', date: '2001-01-01' });
    });

    test('omits a PRO style for a user without PRO', async () => {
        const proStore = createStore(services);
        proStore.dispatch(userChanged({ uid: 'user' }));
        proStore.dispatch(entitlementChanged({ userId: 'user', entitlement: { pro: true } }));
        await exportDocument({ params: { styleId: 'gold', ink: 'red' } }, proStore);

        expect(await getInitialParams()).toMatchObject({ styleId: 'plain', ink: 'red' });
    });

    test('is cleared by an export after Reset', async () => {
        await exportDocument({ params: { styleId: 'wide' } });
        const { session, exportAll } = await openNewDocument();

        session.resetDocument();
        await exportAll();

        expect((await getInitialParams()).styleId).toBe('plain');
    });

    test('is not replaced by the export of an old creation', async () => {
        const sourceCreation = await exportDocument({ params: { ink: 'red' } });
        await exportDocument({ params: { ink: 'blue' } });

        await (await openTestEditor(services, TOOL, { sourceCreation })).exportAll();

        expect((await getInitialParams()).ink).toBe('blue');
    });
});

test('a draft keeps the output format', async () => {
    const { session, keepDraft } = await openNewDocument();
    session.updateDocument({ outputFormat: 'png' });
    await keepDraft();

    expect((await openTestEditor(services, TOOL)).session.getState().outputFormat).toBe('png');
});

describe('the draft of 200 items with shared photos', () => {
    const tool = createBatchTool({ maxItemCount: 200, hasSharedPhotos: true, getItemTitle: () => 'Guest' });
    let expectedDocument;

    beforeEach(async () => {
        const { session, keepDraft } = await openNewDocument(tool);
        session.spliceItems(1, 0, Array(199).fill({ params: { caption: 'Guest' } }));
        await keepDraft();
        expectedDocument = session.getState().document;
    });

    test('stores each shared value once', () => {
        expect(services.keyValueStore.items.get('unfinishedWork:print').match(/2001\.png|plain/g)).toHaveLength(2);
    });

    test('restores the same document', async () => {
        expect((await openTestEditor(services, tool)).session.getState().document).toEqual(expectedDocument);
    });
});

describe('the draft of a tool that discards its sources', () => {
    const redactingTool = createBatchTool({
        shouldDiscardSources: true,
        drawArtwork: canvas => canvas.drawPaint(createPaint({ color: 'black' })),
        findExportError: ({ params }) => (params.caption ? null : 'Cover something first.'),
    });

    function advanceClock(hourCount) {
        jest.spyOn(Date, 'now').mockReturnValue(Date.now() + hourCount * HOUR_MS);
    }

    function runLaunchCleanup() {
        return createStore(services).dispatch(deleteUnreferencedFiles());
    }

    test.each([
        [23, 2],
        [25, 0],
    ])('after %i hours has %i working files', async (hourCount, expectedFileCount) => {
        await (await openNewDocument(redactingTool)).keepDraft();
        advanceClock(hourCount);

        await runLaunchCleanup();

        expect(services.cacheStore.files.size).toBe(expectedFileCount);
    });

    test('is the only kind that expires', async () => {
        await (await openNewDocument()).keepDraft();
        advanceClock(1000);

        await runLaunchCleanup();

        expect(services.cacheStore.files.size).toBe(2);
    });

    test('does not expire while its editor is open', async () => {
        await (await openNewDocument(redactingTool)).keepDraft();
        const { dispatch } = createStore(services);
        dispatch(lockEditorDraft(redactingTool.id));
        advanceClock(25);

        await dispatch(pruneEditorDrafts());

        expect(services.cacheStore.files.size).toBe(2);
    });

    test('of version 1 expires a day after the first launch, whatever its age', async () => {
        const record = { ...otherRecords['unfinishedWork:privacyMosaic'], updatedAt: '2026-01-01T00:00:00.000Z' };
        services.keyValueStore.items.set('unfinishedWork:privacyMosaic', JSON.stringify(record));
        await storeWorkingPhotos(services, record.photos);

        await runLaunchCleanup();
        expect(services.cacheStore.files.size).toBe(2);

        advanceClock(25);
        await runLaunchCleanup();
        expect(services.cacheStore.files.size).toBe(0);
    });

    test('has the artwork as its thumbnail, not the photo', async () => {
        const { session } = await openNewDocument(redactingTool);
        session.updateParams({ caption: 'Hide' });

        const uri = await renderDraftThumbnail({ tool: redactingTool, edit: session.getState(), services, maxEdgePx: 8 });

        expect(getPixel(decodePixels(services.crypto.decodeBase64(uri.split(',')[1])), 4, 4)).toEqual([0, 0, 0, 255]);
    });

    test('has no thumbnail while nothing is covered', async () => {
        const edit = (await openNewDocument(redactingTool)).session.getState();

        expect(await renderDraftThumbnail({ tool: redactingTool, edit, services, maxEdgePx: 8 })).toBeNull();
    });
});
