import { createHash, randomUUID } from 'node:crypto';

import { getFrameDelaysMs, getOutputSize } from '~/graphics/artwork';
import { exportArtwork } from '~/graphics/exportArtwork';

import { limitRenderSize } from '../../../test/editor/limitRenderSize';
import { loadToolSample } from '../../../test/editor/toolSamples';
import { countUndisposedObjects } from '../../../test/pixels/countUndisposedObjects';
import { drawPreview } from '../../../test/pixels/drawPreview';
import { readPhotoFile } from '../../../test/pixels/photoFactories';
import { createTestArtwork } from '../../../test/pixels/renderPixels';
import { createTestServices } from '../../../test/services/createTestServices';
import { TOOLS } from '../registry';

jest.mock('~/graphics/noise', () => require('../../../test/pixels/sawtoothNoise'));

// Files that differ at this size also differ at any larger one.
const FILE_EDGE_PX = 32;
const REPEATED_EXPORT_EDGE_PX = 64;
const GIF_FRAME_COUNT = 5;
const DERIVE_CONTEXT = { creationId: randomUUID(), services: createTestServices(), readFile: readPhotoFile };

// Keeps the animation's duration with fewer frames, because each frame costs as much as a still.
function reduceFrameCount(artwork) {
    const durationMs = getFrameDelaysMs(artwork).reduce((sum, delayMs) => sum + delayMs, 0);
    const delaysMs = Array(GIF_FRAME_COUNT).fill(durationMs / GIF_FRAME_COUNT);
    return { ...artwork, tool: { ...artwork.tool, getFrameDelaysMs: () => delaysMs } };
}

async function hashExportedFile(artwork, pageIndex) {
    const derivedParams = await artwork.tool.deriveParams?.({ ...artwork, ...DERIVE_CONTEXT });
    const params = { ...derivedParams, ...artwork.params };
    const { bytes } = await exportArtwork(reduceFrameCount({ ...artwork, params }), { readFile: readPhotoFile, pageIndex });
    return createHash('sha256').update(bytes).digest('hex');
}

beforeEach(() => limitRenderSize(FILE_EDGE_PX));

describe.each(TOOLS.map(tool => [tool.id, tool]))('%s', (toolId, tool) => {
    const { photos, params: sampleParams, changes = [] } = loadToolSample(tool);
    const createArtwork = ({ params, outputFormat } = {}) =>
        createTestArtwork(tool, { photos, params: { ...sampleParams, ...params }, outputFormat });

    test('its sample changes every parameter', () => {
        const changedNames = ['styleId', ...changes.flatMap(change => Object.keys(change.params))];

        expect(changedNames).toEqual(expect.arrayContaining(Object.keys(tool.createDefaultParams({ photos }))));
    });

    test('each parameter changes the exported file', async () => {
        const sampleHash = await hashExportedFile(createArtwork());
        const ineffectiveChanges = [];
        for (const { params, given } of changes) {
            const baseHash = given ? await hashExportedFile(createArtwork(given), given.pageIndex) : sampleHash;
            const changedArtwork = createArtwork({ ...given, params: { ...given?.params, ...params } });
            if ((await hashExportedFile(changedArtwork, given?.pageIndex)) === baseHash) {
                ineffectiveChanges.push(params);
            }
        }

        expect(ineffectiveChanges).toEqual([]);
    });

    test('a second export has the same bytes', async () => {
        limitRenderSize(REPEATED_EXPORT_EDGE_PX);
        const firstHash = await hashExportedFile(createArtwork());

        expect(await hashExportedFile(createArtwork())).toBe(firstHash);
    });

    test('a preview and an export dispose every Skia object', async () => {
        const undisposedCount = await countUndisposedObjects(async () => {
            await drawPreview(createArtwork(), { width: 1, height: 1 });
            await hashExportedFile(createArtwork());
        });

        expect(undisposedCount).toBe(0);
    });
});

test.each(TOOLS.filter(tool => tool.getPhotoFrame).map(tool => [tool.id, tool]))(
    '%s draws the crop of the photo in its frame',
    async (toolId, tool) => {
        const artwork = createTestArtwork(tool, { ...loadToolSample(tool), outputFormat: tool.outputFormats[0] });
        const { photoIndex } = tool.getPhotoFrame({
            ...artwork,
            outputSize: getOutputSize(artwork),
            pageIndex: 0,
            selectedPhotoIndex: 0,
        });
        const photos = artwork.photos.with(photoIndex, {
            ...artwork.photos[photoIndex],
            crop: { centerX: 0.7, centerY: 0.3, zoom: 3 },
        });

        expect(await hashExportedFile({ ...artwork, photos })).not.toBe(await hashExportedFile(artwork));
    },
);

test.each(TOOLS.filter(tool => tool.styles?.length > 1).map(tool => [tool.id, tool]))(
    '%s exports a different file in each style',
    async (toolId, tool) => {
        const { photos, params } = loadToolSample(tool);
        const hashes = new Set();
        for (const { id: styleId } of tool.styles) {
            hashes.add(await hashExportedFile(createTestArtwork(tool, { photos, params: { ...params, styleId } })));
        }

        expect(hashes.size).toBe(tool.styles.length);
    },
);
