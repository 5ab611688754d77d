import { findBlockedItem } from '~/editor/export/exportBatch';
import { getOutputSize, getPageCount } from '~/graphics/artwork';
import { getFileFormat } from '~/graphics/outputFormats';
import { listRecords } from '~/store/actions/collections';
import { stampCollection } from '~/store/reducers/collections';

import { limitRenderSize } from '../../../test/editor/limitRenderSize';
import { openTestEditor, storeWorkingPhotos } from '../../../test/editor/openTestEditor';
import creationRecords from '../../../test/fixtures/version1/creationRecords.json';
import otherRecords from '../../../test/fixtures/version1/otherRecords.json';
import { createScenePhoto } from '../../../test/pixels/photoFactories';
import { startTicketStore } from '../../../test/tickets/startTicketStore';
import { findTool } from '../registry';
import { listSlotPhotoIndices, MONTH_INDICES } from '../shared/calendars/monthPhotos';

const CREATIONS = Object.values(creationRecords).filter(creation => creation.photos);
const PHOTO_BYTES = createScenePhoto({ width: 48, height: 36 }).image.encodeToBytes();

let phone;

beforeEach(async () => {
    limitRenderSize(32);
    phone = startTicketStore();
    const { keyValueStore, mediaStore } = phone.services;
    for (const [key, record] of Object.entries({ ...creationRecords, ...otherRecords })) {
        keyValueStore.items.set(key, JSON.stringify(record));
    }
    for (const fileName of new Set(CREATIONS.flatMap(creation => creation.sourceUris))) {
        await mediaStore.saveFile(fileName, PHOTO_BYTES);
    }
});

function findCreation(toolId) {
    return CREATIONS.find(creation => creation.tool === toolId);
}

function openCreation(sourceCreation) {
    return openTestEditor(phone.services, findTool(sourceCreation.tool), { sourceCreation, store: phone.store });
}

async function openDraft({ tool: toolId, photos, params, updatedAt }) {
    const record = { id: toolId, creationId: 'unexported', photos, params, updatedAt, schemaVersion: 1 };
    phone.services.keyValueStore.items.set(`unfinishedWork:${toolId}`, JSON.stringify(record));
    await storeWorkingPhotos(phone.services, photos);
    return openTestEditor(phone.services, findTool(toolId));
}

describe.each([
    ['creation', openCreation],
    ['draft', openDraft],
])('a version 1 %s', (_, openDocument) => {
    test.each(CREATIONS)('of $tool opens with its photos, parameters and page', async creation => {
        const { photos, params } = creation;

        const { editor, session } = await openDocument(creation);

        expect(session.getState()).toMatchObject({ photos, params, view: { pageIndex: params.monthIndex ?? 0 } });
        expect(await findBlockedItem(editor.listExportRequests(), phone.services)).toBeNull();
    });
});

test.each(CREATIONS)('Edit again in $tool keeps the format, size and page count', async creation => {
    const { width, height, pageCount, outputUri } = creation;

    const { artwork, pageIndex } = await (await openCreation(creation)).editor.resolveArtwork();

    expect(artwork.outputFormat).toBe(getFileFormat(outputUri));
    expect(getOutputSize({ ...artwork, screenSize: { width, height } }, pageIndex)).toEqual({ width, height });
    expect(artwork.outputFormat === 'pdf' ? getPageCount(artwork) : 1).toBe(pageCount);
});

test.each([2, 5, 7])('the %i photos of a calendar still repeat in their order from January', async photoCount => {
    const creation = findCreation('photoCalendar');
    const { monthIndices, ...photo } = creation.photos[0];
    const photos = Array.from({ length: photoCount }, (_, index) => ({ ...photo, capturedOn: `2026-0${9 - index}-01` }));

    const { session } = await openCreation({ ...creation, photos });

    expect(listSlotPhotoIndices(session.getState()).slice(0, -1)).toEqual(MONTH_INDICES.map(index => index % photoCount));
});

test('a ticket that is exported again keeps its code and its check-in', async () => {
    const sourceCreation = findCreation('photoTicket');
    const { session, exportAll } = await openCreation(sourceCreation);
    session.updateParams({ styleId: 'cinema' });

    const [{ params }] = await exportAll();

    expect(params.identity).toEqual(sourceCreation.params.identity);
    expect((await phone.scanTicket(params.identity)).status).toBe('used');
});

test.each([
    [{}, 'Sunrise'],
    [{ inscription: 'Winter Post' }, 'Winter Post'],
])('a renamed stamp that is exported again with %j is named %s', async (changes, expectedName) => {
    const { session, exportAll } = await openCreation(findCreation('stampStudio'));
    session.updateParams({ styleId: 'classic', ...changes });

    const [{ id }] = await exportAll();

    const stamps = await phone.dispatch(listRecords(stampCollection));
    expect(stamps.find(stamp => stamp.id === id).displayName).toBe(expectedName);
});
