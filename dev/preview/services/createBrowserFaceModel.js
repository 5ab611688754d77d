import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import { Asset } from 'expo-asset';

import { MODEL_INPUT_EDGE_PX } from '~/media/faces/modelTensors';

const MODEL_ASSET = require('@mediapipe/face_detection/face_detection_full_range.tflite');

const INPUT_SHAPE = [1, MODEL_INPUT_EDGE_PX, MODEL_INPUT_EDGE_PX, 3];

async function loadModel() {
    // LiteRT reads Emscripten's options from this global. By default it reports its progress with console.error.
    globalThis.Module = { printErr() {} };
    await loadLiteRt('/litert_wasm_compat_internal.js');
    return loadAndCompile(Asset.fromModule(MODEL_ASSET).uri, { accelerator: 'wasm' });
}

/** Creates the face model of the preview: the phone's model file, on LiteRT's WebAssembly build from the preview's server. */
export function createBrowserFaceModel() {
    let modelPromise = null;

    async function runModel(input) {
        const model = await (modelPromise ??= loadModel());
        // WebAssembly blocks the page, so each run starts in its own task.
        await new Promise(resolve => setTimeout(resolve, 0));
        const inputTensor = new Tensor(input, INPUT_SHAPE);
        const outputTensors = await model.run(inputTensor);
        const [regressors, logits] = outputTensors.map(tensor => tensor.toTypedArray());
        [inputTensor, ...outputTensors].forEach(tensor => tensor.delete());
        return { regressors, logits };
    }

    return { runModel };
}
