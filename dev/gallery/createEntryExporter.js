import { exportCreation, resolveArtwork } from '~/editor/export/exportCreation';
import { getFileFormat } from '~/graphics/outputFormats';
import { createStore } from '~/store/createStore';
import { entitlementChanged, userChanged } from '~/store/reducers/account';

import { createMemoryKeyValueStore } from '../../test/services/createMemoryKeyValueStore';
import { createMemoryMediaStore } from '../../test/services/createMemoryMediaStore';
import { createEntryRequest } from './galleryEntries';

const USER_ID = 'gallery';
// A constant device key, so that a sample ticket has the same QR code in every run.
const SECURE_STORE = { getSecret: async () => `gallery:${'A'.repeat(43)}=` };

/** Creates the functions that take gallery entries through the app's own export, as a PRO user with stores in memory. */
export function createEntryExporter({ cacheStore, crypto }) {
    const services = { cacheStore, crypto, secureStore: SECURE_STORE };
    const createRequest = (entry, photos) => ({ ...createEntryRequest(entry, photos), readFile: cacheStore.readFile });

    function runThunk(thunk, mediaStore) {
        const store = createStore({ ...services, mediaStore, keyValueStore: createMemoryKeyValueStore() });
        store.dispatch(userChanged({ uid: USER_ID }));
        store.dispatch(entitlementChanged({ userId: USER_ID, entitlement: { pro: true } }));
        return store.dispatch(thunk);
    }

    /** Resolves with the entry's `creation`, and the `{ bytes, format }` of its `output` and its `thumbnail`. */
    async function exportEntry(entry, photos) {
        const mediaStore = createMemoryMediaStore();
        const creation = await runThunk(exportCreation(createRequest(entry, photos)), mediaStore);
        const getFile = fileName => ({ bytes: mediaStore.files.get(fileName).bytes, format: getFileFormat(fileName) });
        return { creation, output: getFile(creation.outputUri), thumbnail: getFile(creation.thumbnailUri) };
    }

    return {
        createRequest,
        runThunk,
        exportEntry,
        resolveEntry: (entry, photos) => resolveArtwork(createRequest(entry, photos), services),
    };
}
