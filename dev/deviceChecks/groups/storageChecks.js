import { assertEqual, assertRejects } from '../assertions';

const CHECK_NAME = 'deviceCheck';
const LARGE_FILE_SIZE_BYTES = 8_000_000;
const MAX_SECRET_SIZE_BYTES = 2048;

// Together these exceed Android's default database size of 6 MB.
const LARGE_RECORD_COUNT = 8;
const LARGE_RECORD_TEXT = '好'.repeat(330_000);

async function checkLargeRecords({ keyValueStore }) {
    const keys = Array.from({ length: LARGE_RECORD_COUNT }, (_, index) => `${CHECK_NAME}:${index}`);
    try {
        await keyValueStore.setItems(keys.map(key => [key, LARGE_RECORD_TEXT]));
        const intactEntries = (await keyValueStore.getItems(keys)).filter(([, value]) => value === LARGE_RECORD_TEXT);
        assertEqual('intact record count', intactEntries.length, LARGE_RECORD_COUNT);
    } finally {
        await keyValueStore.removeItems(keys);
    }
    assertEqual('presence of a removed key', (await keyValueStore.listKeys()).includes(keys[0]), false);
}

async function checkSecret({ secureStore, crypto }) {
    const secret = crypto.createUuid().padEnd(MAX_SECRET_SIZE_BYTES, '0');
    await secureStore.setSecret(CHECK_NAME, secret);
    assertEqual('secret', await secureStore.getSecret(CHECK_NAME), secret);
    await secureStore.deleteSecret(CHECK_NAME);
    assertEqual('deleted secret', await secureStore.getSecret(CHECK_NAME), null);
}

async function checkFileStore(store, crypto) {
    const fileName = `${CHECK_NAME} 1.bin`;
    const bytes = new TextEncoder().encode(''.padEnd(LARGE_FILE_SIZE_BYTES, '1234567'));
    try {
        await store.saveFile(fileName, Uint8Array.of(1));
        await store.saveFile(fileName, bytes);
        assertEqual('content equality', crypto.areBytesEqual(await store.readFile(fileName), bytes), true);
        const listedFile = (await store.listFiles()).find(file => file.fileName === fileName);
        assertEqual('sizeBytes', listedFile?.sizeBytes, LARGE_FILE_SIZE_BYTES);
    } finally {
        await store.deleteFile(fileName);
    }
    assertEqual('hasFile after deleteFile', await store.hasFile(fileName), false);
}

async function checkMissingFile({ mediaStore }) {
    await mediaStore.deleteFile(CHECK_NAME);
    await assertRejects(mediaStore.readFile(CHECK_NAME), 'file-missing');
}

export const STORAGE_CHECKS = [
    { title: '8 MB of records', run: checkLargeRecords },
    { title: 'Secure store', run: checkSecret },
    { title: 'An 8 MB media file', run: ({ mediaStore, crypto }) => checkFileStore(mediaStore, crypto) },
    { title: 'An 8 MB cache file', run: ({ cacheStore, crypto }) => checkFileStore(cacheStore, crypto) },
    { title: 'A missing file', run: checkMissingFile },
];
