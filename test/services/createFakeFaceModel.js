import { ANCHORS_PER_EDGE, MODEL_INPUT_EDGE_PX, REGRESSORS_PER_ANCHOR } from '~/media/faces/modelTensors';

/** The fake model takes a square of this colour for a face. */
export const FACE_COLOR = [255, 0, 255];

const ANCHOR_COUNT = ANCHORS_PER_EDGE ** 2;
const ANCHOR_SPACING_PX = MODEL_INPUT_EDGE_PX / ANCHORS_PER_EDGE;
// Like the real model, the fake misses a face that is small in its input.
const MIN_FACE_WIDTH_PX = 14;
const FACE_LOGIT = 2;
const BACKGROUND_LOGIT = -10;

function isFacePixel(input, x, y) {
    const offset = 3 * (y * MODEL_INPUT_EDGE_PX + x);
    return x >= 0 && x < MODEL_INPUT_EDGE_PX && input[offset] > 0.8 && input[offset + 1] < -0.8 && input[offset + 2] > 0.8;
}

function countSteps(isMatch) {
    let stepCount = 0;
    while (isMatch(stepCount)) {
        stepCount++;
    }
    return stepCount;
}

// Returns the regressors of the face under an anchor, or null.
function measureFace(input, x, y) {
    const right = countSteps(step => isFacePixel(input, x + step, y));
    const left = countSteps(step => isFacePixel(input, x - 1 - step, y));
    const down = countSteps(step => isFacePixel(input, x, y + step));
    const up = countSteps(step => isFacePixel(input, x, y - 1 - step));
    const [width, height] = [left + right, up + down];
    const isWholeFace = width >= MIN_FACE_WIDTH_PX && Math.abs(width - height) <= 2;
    return isWholeFace ? [(right - left) / 2, (down - up) / 2, width, height] : null;
}

/** Creates a face model that has the real one's tensors and detects squares of FACE_COLOR. */
export function createFakeFaceModel() {
    async function runModel(input) {
        const logits = new Float32Array(ANCHOR_COUNT).fill(BACKGROUND_LOGIT);
        const regressors = new Float32Array(ANCHOR_COUNT * REGRESSORS_PER_ANCHOR);

        for (let anchorIndex = 0; anchorIndex < ANCHOR_COUNT; anchorIndex++) {
            const x = ((anchorIndex % ANCHORS_PER_EDGE) + 0.5) * ANCHOR_SPACING_PX;
            const y = (Math.floor(anchorIndex / ANCHORS_PER_EDGE) + 0.5) * ANCHOR_SPACING_PX;
            const faceRegressors = isFacePixel(input, x, y) && measureFace(input, x, y);
            if (faceRegressors) {
                logits[anchorIndex] = FACE_LOGIT;
                regressors.set(faceRegressors, anchorIndex * REGRESSORS_PER_ANCHOR);
            }
        }
        return { regressors, logits };
    }

    return { runModel };
}
