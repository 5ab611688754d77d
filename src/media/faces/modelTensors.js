import { createSquare } from '~/graphics/geometry';

// The tensors of MediaPipe's full-range BlazeFace model.

export const MODEL_INPUT_EDGE_PX = 192;
export const ANCHORS_PER_EDGE = 48;
// The offset of the box's centre from its anchor, its width and height, and six key points.
export const REGRESSORS_PER_ANCHOR = 16;

const INPUT_VALUES_BY_LEVEL = Float32Array.from({ length: 256 }, (_, level) => level / 127.5 - 1);

/** Converts the RGBA bytes of a tile to the model's input: RGB from -1 to 1. */
export function encodeModelInput(rgbaBytes) {
    const input = new Float32Array(3 * MODEL_INPUT_EDGE_PX ** 2);
    for (let inputIndex = 0, byteIndex = 0; inputIndex < input.length; inputIndex += 3, byteIndex += 4) {
        input[inputIndex] = INPUT_VALUES_BY_LEVEL[rgbaBytes[byteIndex]];
        input[inputIndex + 1] = INPUT_VALUES_BY_LEVEL[rgbaBytes[byteIndex + 1]];
        input[inputIndex + 2] = INPUT_VALUES_BY_LEVEL[rgbaBytes[byteIndex + 2]];
    }
    return input;
}

/** Returns `{ rect, logit }` for each anchor above `minLogit`, with `rect` in the coordinates of the square `tile`. */
export function decodeModelOutput({ regressors, logits }, { tile, minLogit, isMirrored }) {
    const anchorSpacing = tile.width / ANCHORS_PER_EDGE;
    const scale = tile.width / MODEL_INPUT_EDGE_PX;
    const detections = [];

    logits.forEach((logit, anchorIndex) => {
        if (logit > minLogit) {
            const [offsetX, offsetY, width] = regressors.subarray(anchorIndex * REGRESSORS_PER_ANCHOR);
            const x = ((anchorIndex % ANCHORS_PER_EDGE) + 0.5) * anchorSpacing + offsetX * scale;
            const y = (Math.floor(anchorIndex / ANCHORS_PER_EDGE) + 0.5) * anchorSpacing + offsetY * scale;
            const center = { x: tile.x + (isMirrored ? tile.width - x : x), y: tile.y + y };
            detections.push({ rect: createSquare(center, (width * scale) / 2), logit });
        }
    });
    return detections;
}
