import { setImmediate as waitForIdle } from 'node:timers/promises';
import { Platform } from 'react-native';

import { disk, DocumentDirectoryPath, resetDisk } from '~/services/__tests__/mocks/fileSystemMock';
import { createKeyValueStore } from '~/services/createKeyValueStore';
import { createMediaStore } from '~/services/createMediaStore';
import { MEDIA_DIRECTORY, WORKING_DIRECTORY } from '~/services/files/directories';

import { createTestServices } from '../services/createTestServices';
import { interceptCalls } from '../services/interceptCalls';
import { createAndroidStorageModule } from './createAndroidStorageModule';
import { createIosStorageModule } from './createIosStorageModule';
import { connectStorageModule } from './storageBridge';

jest.mock('@react-native-async-storage/async-storage', () => {
    require('react-native').NativeModules.RNCAsyncStorage = require('./storageBridge').default;
    return jest.requireActual('@react-native-async-storage/async-storage');
});
jest.mock('@dr.pogodin/react-native-fs', () => require('~/services/__tests__/mocks/fileSystemMock'));
jest.mock('react-native-quick-base64', () => require('~/services/__tests__/mocks/base64Mock'));
jest.mock('react-native-quick-crypto', () => require('node:crypto'));

const FREE_DISK_BYTES = 10e9;
const STORAGE_MODULE_FACTORIES = { ios: createIosStorageModule, android: createAndroidStorageModule };
// The calls that change something outside the simulated disk. A kill can come before each of them too.
const EXTERNAL_METHOD_NAMES = {
    secureStore: ['setSecret', 'deleteSecret'],
    sharedLetters: ['createSharedLetter', 'revokeSharedLetter', 'deleteSharedLetter'],
};

function startProcess(baseServices, onStep) {
    const stores = {
        keyValueStore: createKeyValueStore(),
        mediaStore: createMediaStore(MEDIA_DIRECTORY),
        cacheStore: createMediaStore(WORKING_DIRECTORY),
    };
    const storeMethodNames = Object.fromEntries(
        Object.entries(stores).map(([name, store]) => [name, Object.keys(store).filter(key => key !== 'getFileUri')]),
    );
    const appProcess = { isKilled: false };

    // A call of a killed process never settles, so none of the app's error handling runs.
    async function runUnlessKilled(callIndex, runCall) {
        const suspendIfKilled = () => appProcess.isKilled && new Promise(() => {});
        return suspendIfKilled() || runCall().finally(suspendIfKilled);
    }

    const services = interceptCalls({ ...baseServices, ...stores }, EXTERNAL_METHOD_NAMES, async (callIndex, runCall) => {
        onStep();
        return runCall();
    });
    appProcess.services = interceptCalls(services, { ...storeMethodNames, ...EXTERNAL_METHOD_NAMES }, runUnlessKilled);
    return appProcess;
}

/**
 * Resolves with a phone whose `services` hold the production key-value store and file stores, over AsyncStorage's own
 * JavaScript and one simulated disk. The other services are `baseServices`. One such phone exists at a time.
 *
 * `onStep` runs before each change to the disk, the secure store or the server's letters. `storage` holds
 * `writtenByteCount`, and an `unreadableKey` to set.
 */
export async function createSimulatedPhone(platform, baseServices = createTestServices({ isSignedIn: true })) {
    let appProcess;

    const phone = {
        storage: { entries: new Map(), writtenByteCount: 0, unreadableKey: null },
        onStep() {},
        get services() {
            return appProcess.services;
        },
        setDiskFull(isDiskFull) {
            disk.freeBytes = isDiskFull ? 0 : FREE_DISK_BYTES;
        },
        deleteReservedSpace() {
            disk.files.delete(`${DocumentDirectoryPath}/reserved-space`);
        },
        killApp() {
            appProcess.isKilled = true;
        },
        /** Starts a new process on the same disk, and resolves with its services. */
        async restartApp() {
            phone.killApp();
            await waitForIdle();
            return launchApp();
        },
    };

    function runStep() {
        phone.onStep();
        if (appProcess.isKilled) {
            throw new Error('the process was killed');
        }
    }

    async function launchApp() {
        connectStorageModule(STORAGE_MODULE_FACTORIES[platform](disk, phone.storage));
        appProcess = startProcess(baseServices, runStep);
        await appProcess.services.keyValueStore.listKeys();
        await waitForIdle();
        return appProcess.services;
    }

    jest.replaceProperty(Platform, 'OS', platform);
    resetDisk();
    disk.directories.add(DocumentDirectoryPath);
    disk.onChange = runStep;
    await launchApp();
    return phone;
}
