import * as fc from 'fast-check';

import { containsPoint, createSquare, getOverlapShare, getRectCenter } from '~/graphics/geometry';
import { initializeGraphics } from '~/graphics/graphicsService';

import { createGroupPhoto } from '../../../test/pixels/createGroupPhoto';
import { createTestServices } from '../../../test/services/createTestServices';
import { findHeads } from '../faces/findHeads';
import { listTiles } from '../faces/listTiles';
import { ANCHORS_PER_EDGE } from '../faces/modelTensors';
import { importPhoto } from '../importPhoto';

const SIZE = { width: 800, height: 500 };
let services;

beforeEach(() => {
    services = createTestServices();
    initializeGraphics(services.graphics);
});

function convertToPixels({ x, y, width, height }) {
    return { x: x * SIZE.width, y: y * SIZE.height, width: width * SIZE.width, height: height * SIZE.height };
}

async function findHeadRects(faceRects, options) {
    const heads = await findHeads(services.faceModel, createGroupPhoto(SIZE, faceRects).image, options);
    return heads.map(convertToPixels);
}

function importGroupPhoto(faceRects) {
    return importPhoto(services, {
        uri: services.fileSystem.addFile(createGroupPhoto(SIZE, faceRects).image.encodeToBytes()),
    });
}

// Makes each run of the model score its faces with the next of `faceLogits`.
function queueFaceLogits(...faceLogits) {
    const { runModel } = services.faceModel;
    services.faceModel.runModel = async input => {
        const { regressors, logits } = await runModel(input);
        const faceLogit = faceLogits.shift();
        return { regressors, logits: logits.map(logit => (logit > 0 ? faceLogit : logit)) };
    };
}

test('every face of 48 px or more is contained in a tile that is at most 11 times as wide', () => {
    const edgeArbitrary = fc.integer({ min: 600, max: 4096 });
    const fractionArbitrary = fc.double({ min: 0, max: 1, noNaN: true });

    fc.assert(
        fc.property(
            edgeArbitrary,
            edgeArbitrary,
            fc.integer({ min: 48, max: 600 }),
            fractionArbitrary,
            fractionArbitrary,
            (width, height, faceWidth, x, y) => {
                const face = {
                    x: x * (width - faceWidth),
                    y: y * (height - faceWidth),
                    width: faceWidth,
                    height: faceWidth,
                };
                const tiles = listTiles({ width, height }, 480).filter(tile => getOverlapShare(face, tile) > 0.999);
                expect(Math.min(...tiles.map(tile => Math.round(tile.width)))).toBeLessThanOrEqual(11 * faceWidth);
            },
        ),
    );
});

test('finds each of several large and small faces once', async () => {
    const faces = [createSquare({ x: 200, y: 250 }, 90), ...[400, 560, 770].map(x => createSquare({ x, y: x / 2 }, 18))];

    const heads = await findHeadRects(faces);

    expect(heads).toHaveLength(faces.length);
    expect(faces.map(face => heads.filter(head => containsPoint(head, getRectCenter(face))).length)).toEqual([1, 1, 1, 1]);
});

test('a head extends above the brow and below the chin', async () => {
    const [head] = await findHeadRects([{ x: 300, y: 200, width: 100, height: 100 }]);

    expect(head.y).toBeLessThan(140);
    expect(head.y + head.height).toBeGreaterThan(315);
});

test.each([
    ['keeps', [-0.5, 1, 1], 1],
    ['drops', [0.5, -2, -2], 0],
])('%s a low-confidence face, given the logits %j of its three views', async (_, faceLogits, expectedCount) => {
    queueFaceLogits(...faceLogits);

    const heads = await findHeadRects([createSquare({ x: 200, y: 250 }, 60)], { minTileEdgePx: SIZE.width });

    expect(heads).toHaveLength(expectedCount);
});

test.each([
    ['keeps', 'beside', { x: 600, y: 100 }, 2],
    ['drops', 'far below', { x: 600, y: 400 }, 1],
])('%s a low-confidence face %s a high-confidence one', async (verb, position, center, expectedCount) => {
    const { runModel } = services.faceModel;
    const isOnLeft = anchorIndex => anchorIndex % ANCHORS_PER_EDGE < ANCHORS_PER_EDGE / 4;
    services.faceModel.runModel = async input => {
        const { regressors, logits } = await runModel(input);
        return {
            regressors,
            logits: logits.map((logit, anchorIndex) => (isOnLeft(anchorIndex) ? logit : Math.min(logit, -0.8))),
        };
    };

    const heads = await findHeadRects(
        [{ x: 100, y: 100 }, center].map(point => createSquare(point, 50)),
        { minTileEdgePx: SIZE.width },
    );

    expect(heads).toHaveLength(expectedCount);
});

test('an aborted search rejects', async () => {
    const controller = new AbortController();
    const search = findHeadRects([], { signal: controller.signal });

    controller.abort();

    await expect(search).rejects.toMatchObject({ code: 'cancelled' });
});

test('the subject of an imported photo spans its prominent heads', async () => {
    const faces = [100, 700].map(x => createSquare({ x, y: 120 }, 50));

    const { subject } = await importGroupPhoto(faces);

    expect(faces.map(face => getOverlapShare(face, convertToPixels(subject)))).toEqual([1, 1]);
    expect(subject.height).toBeLessThan(0.5);
});

test('a photo is imported with a subject although the face model fails', async () => {
    services.faceModel.runModel = () => Promise.reject(new Error('TFLite: Failed to run TFLite Model!'));

    expect((await importGroupPhoto([])).subject.width).toBeGreaterThan(0);
});
