import { createMemoryMediaStore } from '../../../../test/services/createMemoryMediaStore';
import { createNamedOutputs } from '../namedFiles';

const CREATION = { tool: 'photoSketch', outputUri: 'deckle-1.jpg', createdAt: '2027-03-01T12:00:00' };

async function createStoreWithOutputs(creations) {
    const mediaStore = createMemoryMediaStore();
    await Promise.all(creations.map(({ outputUri }) => mediaStore.saveFile(outputUri, Uint8Array.of(1))));
    return mediaStore;
}

async function listCopyNames(creations) {
    const uris = await createNamedOutputs(await createStoreWithOutputs(creations), creations);
    return uris.map(uri => decodeURIComponent(uri.split('/').at(-1)));
}

test('a copy is named after fileTitle', async () => {
    expect(await listCopyNames([{ ...CREATION, fileTitle: 'Postcard: St Ives' }])).toEqual(['Postcard St Ives.jpg']);
});

test('a creation without fileTitle is named after its tool and day', async () => {
    expect(await listCopyNames([CREATION])).toEqual(['Photo Sketch 2027-03-01.jpg']);
});

test('Motion Photos get distinct names that keep their suffix', async () => {
    const creations = ['deckle-1_MP.jpg', 'deckle-2_MP.jpg'].map(outputUri => ({
        ...CREATION,
        tool: 'livePhoto',
        outputUri,
    }));

    expect(await listCopyNames(creations)).toEqual(['Live Photo 2027-03-01_MP.jpg', 'Live Photo 2027-03-01 (2)_MP.jpg']);
});

test('a full disk gives the stored file', async () => {
    const mediaStore = await createStoreWithOutputs([CREATION]);
    mediaStore.setDiskFull(true);

    expect(await createNamedOutputs(mediaStore, [CREATION])).toEqual([mediaStore.getFileUri(CREATION.outputUri)]);
});
