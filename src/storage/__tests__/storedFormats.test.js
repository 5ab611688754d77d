import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createDocument } from '~/editor/document/openDocument';
import { findExportError } from '~/editor/export/exportChecks';
import { createEditor } from '~/editor/session/createEditor';
import { loadEdit } from '~/editor/session/loadEdit';
import { exportArtwork } from '~/graphics/exportArtwork';
import { getCreationFormat, getVideoFileName } from '~/pages/shared/creationDetails';
import { CREATION_RECORD, listOutputFileNames } from '~/storage/creationRecord';
import { loadDeviceKey } from '~/storage/deviceKey';
import { readAllRecords, readRecord } from '~/storage/records';
import { TICKET_STUB_RECORD } from '~/storage/ticketStubRecord';
import { verifyTicket } from '~/store/actions/admissions';
import { loadEntitlement } from '~/store/actions/entitlement';
import { deleteUnreferencedFiles } from '~/store/actions/fileCleanup';
import { restoreLetterBackup } from '~/store/actions/letterBackup';
import { sendLetter } from '~/store/actions/letterDelivery';
import { fetchReceivedLetter } from '~/store/actions/reader';
import { loadSettings } from '~/store/actions/settings';
import { createStore } from '~/store/createStore';
import { selectHasPro, userChanged } from '~/store/reducers/account';
import { selectSettings } from '~/store/reducers/settings';
import { createTicketSignature } from '~/tickets/signature';
import { verifyTicketPayload } from '~/tickets/verification';
import { findTool, TOOLS } from '~/tools/registry';

import { limitRenderSize } from '../../../test/editor/limitRenderSize';
import { openTestEditor, storeWorkingPhotos } from '../../../test/editor/openTestEditor';
import accountRecords from '../../../test/fixtures/version1/accountRecords.json';
import creationRecords from '../../../test/fixtures/version1/creationRecords.json';
import deliveryRequests from '../../../test/fixtures/version1/deliveryRequests.json';
import editorRecords from '../../../test/fixtures/version1/editorRecords.json';
import eventRecords from '../../../test/fixtures/version1/eventRecords.json';
import keptLetters from '../../../test/fixtures/version1/keptLetters.json';
import letterRecords from '../../../test/fixtures/version1/letterRecords.json';
import otherRecords from '../../../test/fixtures/version1/otherRecords.json';
import purgeSchedule from '../../../test/fixtures/version1/purgeSchedule.json';
import sentLetter from '../../../test/fixtures/version1/sentLetter.json';
import ticket from '../../../test/fixtures/version1/ticket.json';
import yearlyDates from '../../../test/fixtures/version1/yearlyDates.json';
import { startLetterStore } from '../../../test/letters/startLetterStore';
import { listDataKeys } from '../../../test/listDataKeys';
import { createScenePhoto } from '../../../test/pixels/photoFactories';
import { decodePixels } from '../../../test/pixels/renderPixels';
import { TEST_ACCOUNT } from '../../../test/services/createMemoryBackendServices';
import { createTestServices } from '../../../test/services/createTestServices';

// The fixtures represent data on users' phones. When one of these tests fails, add a migration; never edit a fixture.

const STORAGE_DIRECTORY = path.join(__dirname, '..');
const BACKUP_PATH = path.join(__dirname, '../../../test/fixtures/version1/letters.deckle');
const BACKUP_PASSPHRASE = 'four quiet paper boats';
const PHOTO_BYTES = createScenePhoto({ width: 48, height: 36 }).image.encodeToBytes();
const SCREEN_SIZE = { width: 1170, height: 2532 };
const EXPORT_EDGE_PX = 48;

const CREATIONS = Object.values(creationRecords);
const RECORD_TYPES = readdirSync(STORAGE_DIRECTORY)
    .filter(fileName => fileName.endsWith('.js'))
    .flatMap(fileName => Object.values(jest.requireActual(path.join(STORAGE_DIRECTORY, fileName))))
    .filter(exportedValue => exportedValue.migrations);

async function createVersion1Services() {
    const services = createTestServices({ isSignedIn: true });
    const entries = Object.entries({
        ...accountRecords,
        ...creationRecords,
        ...editorRecords,
        ...keptLetters,
        ...letterRecords,
        ...otherRecords,
        ...eventRecords,
        ...purgeSchedule,
        ...deliveryRequests,
        ...yearlyDates,
    });
    await services.keyValueStore.setItems(entries.map(([key, record]) => [key, JSON.stringify(record)]));
    await services.secureStore.setSecret('deviceKey', ticket.deviceKey);
    for (const fileName of CREATIONS.flatMap(creation => [...listOutputFileNames(creation), ...creation.sourceUris])) {
        await services.mediaStore.saveFile(fileName, PHOTO_BYTES);
    }
    return services;
}

let services;
let store;

beforeEach(async () => {
    services = await createVersion1Services();
    store = createStore(services);
    limitRenderSize(EXPORT_EDGE_PX);
});

function readCreation(toolId) {
    return readRecord(services.keyValueStore, CREATION_RECORD, CREATIONS.find(({ tool }) => tool === toolId).id);
}

async function openEditor(toolId, edit) {
    const editor = createEditor({ tool: findTool(toolId), edit, services, screenSize: SCREEN_SIZE });
    return { ...(await editor.resolveArtwork()), readFile: editor.readFile };
}

async function editAgain(toolId) {
    return openEditor(toolId, await store.dispatch(loadEdit(findTool(toolId), await readCreation(toolId))));
}

test.each(RECORD_TYPES)('the record kind $kind has a fixture, and it is readable', async recordType => {
    const { records, unreadableCount } = await readAllRecords(services.keyValueStore, recordType);

    expect(records).not.toEqual([]);
    expect(unreadableCount).toBe(0);
});

test('after launch, every stored kind has a record type', async () => {
    await startLetterStore(services);

    const storedKinds = listDataKeys(services.keyValueStore).map(key => key.split(':')[0]);

    expect(RECORD_TYPES.map(({ kind }) => kind)).toEqual(expect.arrayContaining(storedKinds));
});

test('every tool has a creation fixture', () => {
    expect(CREATIONS.map(({ tool }) => tool)).toEqual(expect.arrayContaining(TOOLS.map(({ id }) => id)));
});

describe.each(CREATIONS.map(({ tool }) => tool).filter(toolId => toolId !== 'livePhoto'))('a %s creation', toolId => {
    test('contains only parameters and a style that its tool still has', async () => {
        const { params } = await readCreation(toolId);
        const { tool, photos } = (await editAgain(toolId)).artwork;

        const { artwork: newArtwork } = await openEditor(toolId, { document: createDocument({ id: 'new', photos }) });

        expect(Object.keys(newArtwork.params)).toEqual(expect.arrayContaining(Object.keys(params)));
        expect(tool.styles?.find(({ id }) => id === params.styleId)?.id).toBe(params.styleId);
    });

    test('exports an image after Edit again', async () => {
        const { artwork, readFile } = await editAgain(toolId);

        const { bytes } = await exportArtwork({ ...artwork, outputFormat: 'jpeg' }, { readFile });

        expect(new Set(decodePixels(bytes).data).size).toBeGreaterThan(4);
    });
});

test('a live photo has its still, its video and its times', async () => {
    const creation = await readCreation('livePhoto');

    expect(getCreationFormat(creation)).toBe('jpeg');
    expect(await services.mediaStore.hasFile(getVideoFileName(creation))).toBe(true);
    expect(creation.params).toEqual({ startTime: 1, endTime: 3.5, stillTime: 2 });
});

test('a mosaic draft resumes with its regions', async () => {
    await services.cacheStore.saveFile('photo-1.png', PHOTO_BYTES);
    await services.cacheStore.saveFile('photo-1-preview.png', PHOTO_BYTES);
    const { artwork, readFile } = await openEditor(
        'privacyMosaic',
        await store.dispatch(loadEdit(findTool('privacyMosaic'))),
    );

    const { bytes } = await exportArtwork({ ...artwork, outputFormat: 'png' }, { readFile });

    expect(findExportError(artwork)).toBeNull();
    expect(decodePixels(bytes)).not.toEqual(decodePixels(PHOTO_BYTES));
});

test('a print draft resumes with its style, caption and crop, and the date of its photo', async () => {
    const { photos } = editorRecords['unfinishedWork:instantJournal'];
    await storeWorkingPhotos(services, photos);

    const { session } = await openTestEditor(services, findTool('instantJournal'));

    const expectedParams = { styleId: 'wide', caption: 'Low tide', date: photos[0].capturedOn };
    expect(session.getState()).toMatchObject({ photos, params: expectedParams });
    expect(session.getState().document.params).not.toHaveProperty('caption');
});

test('a pending cleanup deletes the interrupted export and no other file', async () => {
    const expectedFileNames = [...services.mediaStore.files.keys()];
    await services.mediaStore.saveFile('deckle-interrupted.png', PHOTO_BYTES);

    await store.dispatch(deleteUnreferencedFiles());

    expect([...services.mediaStore.files.keys()]).toEqual(expectedFileNames);
});

test('the settings apply', async () => {
    await store.dispatch(loadSettings());

    expect(selectSettings(store.getState())).toMatchObject({ colorScheme: 'dark', accentId: 'moss' });
});

test('the entitlement unlocks PRO', async () => {
    store.dispatch(userChanged(TEST_ACCOUNT));

    await store.dispatch(loadEntitlement(TEST_ACCOUNT.uid));

    expect(selectHasPro(store.getState())).toBe(true);
});

test('a queued revoke completes', async () => {
    const { listLetters } = await startLetterStore(services);

    expect(listLetters().filter(letter => letter.revoked)).toMatchObject([{ title: 'Spring' }]);
});

test('an unconfirmed send completes under its stored id', async () => {
    const { dispatch } = await startLetterStore(services);

    await dispatch(sendLetter({ letterId: 'draft' }));

    expect([...services.server.letters.keys()]).toEqual([letterRecords['letter:draft'].pendingSend.remoteId]);
});

test('a backup file restores', async () => {
    const { dispatch, listLetters } = await startLetterStore(createTestServices());

    await dispatch(restoreLetterBackup({ bytes: new Uint8Array(readFileSync(BACKUP_PATH)), passphrase: BACKUP_PASSPHRASE }));

    expect(listLetters()).toMatchObject([
        { title: 'Summer', status: 'draft', plainText: 'The garden is in bloom.' },
        { title: 'Spring', status: 'sent', shareKey: letterRecords['letter:sent'].shareKey },
    ]);
});

test('the link of a sent letter decrypts its server document', async () => {
    services.server.letters.set(sentLetter.id, sentLetter.sharedLetter);

    expect(await store.dispatch(fetchReceivedLetter(sentLetter.link))).toEqual(sentLetter.content);
});

test('a ticket payload is valid for its stub', async () => {
    const { records: stubs } = await readAllRecords(services.keyValueStore, TICKET_STUB_RECORD);

    expect(verifyTicketPayload(services.crypto, ticket.payload, stubs).status).toBe('valid');
});

test('a check-in of a version 1 stub still rejects its ticket', async () => {
    const result = await store.dispatch(verifyTicket({ text: ticket.payload }));

    expect(result).toMatchObject({ status: 'used', usedAt: '2027-01-07T23:46:52.968Z' });
});

test('the device key gives the signature of the stub that it signed', async () => {
    const [stub] = (await readAllRecords(services.keyValueStore, TICKET_STUB_RECORD)).records;

    const { secret } = await loadDeviceKey(services);

    expect(await createTicketSignature(services.crypto, secret, stub)).toBe(stub.signature);
});
