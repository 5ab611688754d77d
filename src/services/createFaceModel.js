import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { createSerialQueue } from '~/global/createSerialQueue';

const MODEL_ASSET = require('@mediapipe/face_detection/face_detection_full_range.tflite');

// In an Android release build an asset resolves to a resource name, which the library's URL loader rejects. expo-asset
// copies that resource to a file.
async function loadModel() {
    const { localUri } = await Asset.fromModule(MODEL_ASSET).downloadAsync();
    return loadTensorflowModel({ url: localUri }, []);
}

/** Creates the service that runs the bundled face model on the CPU, off the JavaScript thread. It loads on first use. */
export function createFaceModel() {
    const enqueueTask = createSerialQueue();
    let model = null;

    // The interpreter has one input tensor and reuses its output buffers, so runs are serialised and copy their results.
    async function runModel(input) {
        model ??= await loadModel();
        const outputBuffers = await model.run([input.buffer]);
        const [regressors, logits] = outputBuffers.map(buffer => new Float32Array(buffer.slice(0)));
        return { regressors, logits };
    }

    return { runModel: input => enqueueTask(() => runModel(input)) };
}
