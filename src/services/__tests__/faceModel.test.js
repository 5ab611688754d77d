import { Asset } from 'expo-asset';
import { NitroModules } from 'react-native-nitro-modules';

import { createFaceModel } from '../createFaceModel';

jest.mock('@mediapipe/face_detection/face_detection_full_range.tflite', () => 1);
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

// The library's JavaScript runs over this mock of its native objects.
jest.mock('react-native-nitro-modules', () => {
    function createModel() {
        const inputTensor = new Float32Array(1);
        const outputTensors = [new Float32Array(1), new Float32Array(1)];
        return {
            async run([inputBuffer]) {
                inputTensor.set(new Float32Array(inputBuffer));
                await new Promise(setImmediate);
                outputTensors[0][0] = inputTensor[0];
                outputTensors[1][0] = -inputTensor[0];
                return outputTensors.map(tensor => tensor.buffer);
            },
        };
    }
    async function loadAsset(url) {
        if (!url.includes(':')) {
            throw new Error(`java.net.MalformedURLException: no protocol: ${url}`);
        }
        return new ArrayBuffer(8);
    }
    const objectsByName = { AssetLoader: { loadAsset: jest.fn(loadAsset) }, TfliteModule: { createModel } };
    return { NitroModules: { createHybridObject: name => objectsByName[name] } };
});

const MODEL_FILE_URI = 'file:///cache/ExponentAsset-1.tflite';
const { loadAsset } = NitroModules.createHybridObject('AssetLoader');

beforeEach(() => {
    loadAsset.mockClear();
    const releaseAsset = { uri: 'face_detection_full_range', downloadAsync: async () => ({ localUri: MODEL_FILE_URI }) };
    Asset.fromModule.mockReturnValue(releaseAsset);
});

test('loads the model once, from a local file', async () => {
    const { runModel } = createFaceModel();

    await Promise.all([1, 2].map(value => runModel(Float32Array.of(value))));

    expect(loadAsset.mock.calls).toEqual([[MODEL_FILE_URI]]);
});

test('concurrent runs each resolve with their own outputs', async () => {
    const { runModel } = createFaceModel();

    const outputs = await Promise.all([1, 2].map(value => runModel(Float32Array.of(value))));

    expect(outputs).toEqual([1, 2].map(value => ({ regressors: Float32Array.of(value), logits: Float32Array.of(-value) })));
});

test('the next run retries a failed load', async () => {
    const { runModel } = createFaceModel();
    loadAsset.mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(runModel(Float32Array.of(1))).rejects.toThrow('ENOSPC');

    await expect(runModel(Float32Array.of(1))).resolves.toHaveProperty('logits', Float32Array.of(-1));
});
